import Slider from '@react-native-community/slider';
import type { NumberLimits } from '@seamlight/core';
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

export function SliderField({ icon, label, limits, value, valueText, onChange }: Props) {
  const colors = useColors();
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} size={20} />
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="control" color="mutedForeground">
          {valueText}
        </Text>
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={limits.min}
        aria-valuemax={limits.max}
        aria-valuenow={value}
        aria-valuetext={valueText}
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
  );
}
