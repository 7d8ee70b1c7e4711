import { Pressable, View } from 'react-native';
import { useDevices } from '~/store/context';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  /** Shows `label` above the control; otherwise only screen readers get it. */
  isLabelVisible?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, isLabelVisible, options, value, onChange }: Props<Value>) {
  const { haptics } = useDevices();
  return (
    <View className="gap-1.5">
      {isLabelVisible && <FieldLabel>{label}</FieldLabel>}
      <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-surface px-1">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              className="min-h-11 shrink grow py-1 active:opacity-70"
              onPress={() => {
                haptics.play('selection');
                onChange(option.value);
              }}
            >
              <View
                className={`grow items-center justify-center rounded-full px-1.5 ${isSelected ? 'bg-foreground' : 'bg-surface'}`}
              >
                <Text
                  variant="control"
                  color={isSelected ? 'background' : 'mutedForeground'}
                  isScaleCapped
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
