import { SegmentedControl, type Option } from '~/components/SegmentedControl';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';

type Props<Value> = {
  title: string;
  explanation: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

export function ChoiceSheet<Value>({ title, explanation, onClose, ...controlProps }: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SegmentedControl label={title} {...controlProps} />
      <Text color="mutedForeground">{explanation}</Text>
    </Sheet>
  );
}
