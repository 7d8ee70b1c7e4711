import { clampValue, parseWholeNumber, type NumberLimits } from '@seamlight/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useDevices } from '~/store/context';
import { IconButton } from './IconButton';
import { CAPPED_FONT_SCALE } from './Text';
import { TextField } from './TextField';

type Props = {
  label: string;
  text: string;
  limits: NumberLimits;
  error?: string;
  onChangeText: (text: string) => void;
};

/** A whole number that can be typed or stepped. */
export function NumberField({ label, text, limits, error, onChangeText }: Props) {
  const { haptics } = useDevices();

  function stepValue(increment: number) {
    const { value } = parseWholeNumber(text.trim() || '0', { min: 0, max: Infinity });
    // Text that is no number stays as typed, with its error.
    if (value === undefined) return;
    haptics.play('selection');
    onChangeText(String(clampValue(value + increment, limits.min, limits.max)));
  }

  return (
    <TextField
      label={label}
      value={text}
      error={error}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={CAPPED_FONT_SCALE}
      className="text-center"
      onChangeText={onChangeText}
      leading={
        <IconButton icon={Minus} label={`Decrease ${label}`} variant="plain" onPress={() => stepValue(-1)} />
      }
      trailing={
        <IconButton icon={Plus} label={`Increase ${label}`} variant="plain" onPress={() => stepValue(1)} />
      }
    />
  );
}
