import { describeRange, type TestOutput } from '@seamlight/core';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { Button } from '~/components/Button';
import { SceneCaption } from '~/features/preview/SceneCaption';
import { usePreviewLayout } from '~/features/preview/use-preview-layout';
import { useTestPattern } from '~/store/context';
import { TEST_NAMES } from './test-names';

export function TestCaption({ test }: { test: TestOutput }) {
  const stopTest = useTestPattern((state) => state.stopTest);
  const layout = usePreviewLayout();
  const stopButton = <Button label="Stop" icon={CircleStop} isSmall onPress={stopTest} />;

  if (test.pattern === 'white') {
    return (
      <SceneCaption title={TEST_NAMES.white} subtitle="Every lit zone should glow">
        {stopButton}
      </SceneCaption>
    );
  }

  const { first } = test.range;
  const zoneName = layout?.zones.find(({ start, count }) => first >= start && first < start + count)?.name;
  return (
    <SceneCaption
      title={describeRange(test.range)}
      subtitle={`${TEST_NAMES[test.pattern]} · ${zoneName ?? 'No zone'}`}
    >
      {stopButton}
    </SceneCaption>
  );
}
