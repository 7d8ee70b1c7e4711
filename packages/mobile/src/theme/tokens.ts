const FIXED_COLORS = {
  previewBackground: '#0B0A18',
  accent: '#FFD23F',
  signal: '#FFB020',
  brake: '#D91F36',
  success: '#2FC268',
  white: '#FFFFFF',
  /** Text on `accent`, `signal` and `white`, in either appearance. */
  onAccent: '#14121F',
  tabBar: '#15131F',
  /** Controls that lie on the preview. */
  glass: '#FFFFFF17',
  glassBorder: '#FFFFFF29',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  foreground: '#14121F',
  mutedForeground: '#615E72',
  surface: '#F1F0F6',
  border: '#D9D7E4',
  inactive: '#B4B1C6',
  danger: '#B0112A',
  tintYellow: '#FFF1C2',
  tintOrange: '#FFDDD2',
  tintGreen: '#D5F5E6',
  tintPurple: '#EEDDFB',
  tintBlue: '#DBE7FF',
  tintRed: '#FFE1E5',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  ...FIXED_COLORS,
  background: '#1A1830',
  foreground: '#F6F4FF',
  mutedForeground: '#A9A5C6',
  surface: '#282545',
  border: '#45406B',
  inactive: '#5D5887',
  danger: '#FF9AA6',
  tintYellow: '#3B3626',
  tintOrange: '#432B31',
  tintGreen: '#1F3C3A',
  tintPurple: '#38285A',
  tintBlue: '#23325A',
  tintRed: '#4A1F30',
};

export const FONTS = {
  semibold: 'Nunito_600SemiBold',
  extrabold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
};

export const GUTTER = 20;

/** Reanimated skips the animation under Reduce Motion. */
export const SPRING = { duration: 260, dampingRatio: 1 };
