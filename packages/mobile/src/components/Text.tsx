import { Text as NativeText, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-black text-[60px] leading-[68px]',
  title: 'font-black text-[28px] leading-[36px]',
  heading: 'font-black text-[20px] leading-[26px]',
  label: 'font-extrabold text-[17px] leading-[23px]',
  control: 'font-extrabold text-[15px] leading-[21px]',
  body: 'font-semibold text-[15px] leading-[21px]',
  caption: 'font-semibold text-[13px] leading-[18px]',
  overline: 'font-extrabold text-[13px] leading-[18px] uppercase tracking-[0.5px]',
  chip: 'font-extrabold text-[13px] leading-[18px]',
  tab: 'font-extrabold text-[11px] leading-[15px]',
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
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleCapped ? CAPPED_FONT_SCALE : MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
