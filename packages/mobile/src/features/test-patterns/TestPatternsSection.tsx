import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import { Icon } from '~/components/Icon';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Section } from '~/components/Section';
import { Text } from '~/components/Text';
import { usePreviewLayout } from '~/features/preview/use-preview-layout';
import { selectController } from '~/store/connection-store';
import { useConnection, useTestPattern } from '~/store/context';
import { getTestLimitation } from './test-limitation';
import { TEST_NAMES } from './test-names';

const TESTS = [
  { pattern: 'white', subtitle: 'Check the power', icon: Lightbulb, tint: 'yellow' },
  { pattern: 'zones', subtitle: 'Check the order', icon: Palette, tint: 'purple' },
  { pattern: 'chase', subtitle: 'Find each LED number', icon: Footprints, tint: 'green' },
] as const;

export function TestPatternsSection() {
  const runningPattern = useTestPattern((state) => state.test?.pattern);
  const startTest = useTestPattern((state) => state.startTest);
  const controller = useConnection(selectController);
  const layout = usePreviewLayout();
  const limitation =
    runningPattern && layout && getTestLimitation(controller, runningPattern, layout.totalLeds - 1);

  return (
    <Section title="Test patterns">
      <RowGroup>
        {TESTS.map(({ pattern, ...rowProps }) => (
          <Row
            key={pattern}
            title={TEST_NAMES[pattern]}
            trailing={
              pattern === runningPattern ? (
                <Text variant="control">Running</Text>
              ) : (
                <Icon icon={Play} size={18} color="mutedForeground" />
              )
            }
            onPress={() => startTest(pattern)}
            {...rowProps}
          />
        ))}
      </RowGroup>
      {limitation && <Notice kind="info" message={limitation} />}
    </Section>
  );
}
