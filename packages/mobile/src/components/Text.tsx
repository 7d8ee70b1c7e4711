import { Text as NativeText, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: { font: 'font-black text-[60px]', lineHeight: 'leading-[68px]' },
  title: { font: 'font-black text-[28px]', lineHeight: 'leading-[36px]' },
  heading: { font: 'font-black text-[20px]', lineHeight: 'leading-[26px]' },
  label: { font: 'font-extrabold text-[17px]', lineHeight: 'leading-[23px]' },
  control: { font: 'font-extrabold text-[15px]', lineHeight: 'leading-[21px]' },
  body: { font: 'font-semibold text-[15px]', lineHeight: 'leading-[21px]' },
  caption: { font: 'font-semibold text-[13px]', lineHeight: 'leading-[18px]' },
  overline: { font: 'font-extrabold text-[13px] uppercase tracking-[0.5px]', lineHeight: 'leading-[18px]' },
  chip: { font: 'font-extrabold text-[13px]', lineHeight: 'leading-[18px]' },
  tab: { font: 'font-extrabold text-[11px]', lineHeight: 'leading-[15px]' },
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  mutedForeground: 'text-mutedForeground',
  background: 'text-background',
  danger: 'text-danger',
  signal: 'text-signal',
  brake: 'text-brake',
  onAccent: 'text-onAccent',
  white: 'text-white',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export const MAX_FONT_SCALE = 2;
/** For text in controls of a fixed size, such as the tab bar and the Bike tab. */
export const CAPPED_FONT_SCALE = 1.2;

type Props = TextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  isScaleCapped?: boolean;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  isScaleCapped,
  className = '',
  ...textProps
}: Props) {
  const { font, lineHeight } = VARIANT_CLASSES[variant];
  // With a fixed line height, iOS can find no size that fits and shrinks the text to 4 pt.
  const lineHeightClass = textProps.adjustsFontSizeToFit ? '' : lineHeight;
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleCapped ? CAPPED_FONT_SCALE : MAX_FONT_SCALE}
      className={`${font} ${lineHeightClass} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
