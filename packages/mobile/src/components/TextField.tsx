import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '~/theme/ThemeScope';
import { FieldLabel } from './FieldLabel';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './use-announcement';

type Props = TextInputProps & {
  label: string;
  isLabelVisible?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelVisible = true,
  error,
  leading,
  trailing,
  className = '',
  ...inputProps
}: Props) {
  const appearance = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-foreground' : 'border-surface';
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {isLabelVisible && <FieldLabel>{label}</FieldLabel>}
      <View
        className={`flex-row items-center rounded-card border-2 bg-surface ${error ? 'border-danger' : validBorderClass}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={appearance}
          returnKeyType="done"
          className={`min-h-11 min-w-0 flex-1 py-0 font-extrabold text-[16px] text-foreground outline-none placeholder:text-mutedForeground ${leading ? '' : 'px-3.5'} ${className}`}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" className="px-1">
          {error}
        </Text>
      )}
    </View>
  );
}
