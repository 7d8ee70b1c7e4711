import Slider from '@react-native-community/slider';
import { clampValue, type NumberLimits } from '@seamlight/core';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from '~/theme/ThemeScope';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  icon: LucideIcon;
  label: string;
  limits: NumberLimits;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 10;

/** Screen readers get the whole field as one control, because the native slider takes no label. */
export function SliderField({ icon, label, limits, value, valueText, onChange }: Props) {
  const colors = useColors();

  function stepValue(direction: 1 | -1) {
    const nextValue = value + (direction * limits.max) / ACCESSIBILITY_STEP_COUNT;
    onChange(clampValue(Math.round(nextValue), limits.min, limits.max));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={limits.min}
      aria-valuemax={limits.max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} size={20} />
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="control" color="mutedForeground">
          {valueText}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          minimumValue={limits.min}
          maximumValue={limits.max}
          step={1}
          value={value}
          tapToSeek
          thumbSize={28}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.foreground}
          maximumTrackTintColor={colors.border}
          style={{ height: 44 }}
          onValueChange={(nextValue) => onChange(Math.round(nextValue))}
        />
      </View>
    </View>
  );
}
