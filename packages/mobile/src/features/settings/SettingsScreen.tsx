import { Text } from '~/components/Text';
import { ConnectionBar } from '~/features/connection/ConnectionBar';
import { StorageNotices } from '~/features/errors/StorageNotices';
import { LayoutsSection } from '~/features/layouts/LayoutsSection';
import { PreviewPanel } from '~/features/preview/PreviewPanel';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import { TestPatternsSection } from '~/features/test-patterns/TestPatternsSection';
import { useTestPattern } from '~/store/context';
import { GeneralSection } from './GeneralSection';

export function SettingsScreen() {
  const isTestRunning = useTestPattern(({ test }) => test !== null && test.pattern !== 'range');
  return (
    <SceneScreen header={<ConnectionBar />} scene={isTestRunning && <PreviewPanel />}>
      <SheetScrollView className="gap-4 pt-5">
        <Text role="heading" variant="title">
          Settings
        </Text>
        <StorageNotices />
        <LayoutsSection />
        <TestPatternsSection />
        <GeneralSection />
      </SheetScrollView>
    </SceneScreen>
  );
}
