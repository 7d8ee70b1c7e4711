import { Text } from '~/components/Text';
import { ConnectionBar } from '~/features/connection/ConnectionBar';
import { StorageNotices } from '~/features/errors/StorageNotices';
import { LayoutsSection } from '~/features/layouts/LayoutsSection';
import { PreviewPanel } from '~/features/preview/PreviewPanel';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import { SheetToolbar } from '~/features/scene/SheetToolbar';
import { TestPatternsSection } from '~/features/test-patterns/TestPatternsSection';
import { useTestPattern } from '~/store/context';
import { GeneralSection } from './GeneralSection';

export function SettingsScreen() {
  const isTestRunning = useTestPattern(({ test }) => test !== null && test.pattern !== 'range');
  return (
    <SceneScreen header={<ConnectionBar />} scene={isTestRunning && <PreviewPanel />}>
      <SheetToolbar>
        <Text role="heading" variant="title" isScaleCapped>
          Settings
        </Text>
      </SheetToolbar>
      {/* The preview halves the sheet during a test, so the tests move to the top. */}
      <SheetScrollView resetKey={isTestRunning} className="gap-4">
        {isTestRunning && <TestPatternsSection />}
        <StorageNotices />
        <LayoutsSection />
        {!isTestRunning && <TestPatternsSection />}
        <GeneralSection />
      </SheetScrollView>
    </SceneScreen>
  );
}
