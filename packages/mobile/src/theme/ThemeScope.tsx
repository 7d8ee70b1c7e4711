import { vars } from 'nativewind';
import { createContext, use, useMemo } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

export type Appearance = 'light' | 'dark';

function createTheme(colors: typeof DARK_COLORS) {
  const variables = Object.entries(colors).map(([name, color]) => [`--${name}`, color]);
  return { colors, variables: vars(Object.fromEntries(variables)) };
}

const THEMES = { light: createTheme(LIGHT_COLORS), dark: createTheme(DARK_COLORS) };

const AppearanceContext = createContext<Appearance>('light');

export function useSystemAppearance(): Appearance {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The appearance of the nearest `ThemeScope`. */
export function useAppearance(): Appearance {
  return use(AppearanceContext);
}

/** For props that take a color value and no class. */
export function useColors() {
  return getColors(useAppearance());
}

export function getColors(appearance: Appearance) {
  return THEMES[appearance].colors;
}

/** A view whose descendants resolve the color tokens for `appearance`. */
export function ThemeScope({ appearance, style, ...viewProps }: ViewProps & { appearance: Appearance }) {
  // A new `style` makes NativeWind restyle every descendant.
  const themedStyle = useMemo(() => [THEMES[appearance].variables, style], [appearance, style]);
  return (
    <AppearanceContext value={appearance}>
      <View {...viewProps} style={themedStyle} />
    </AppearanceContext>
  );
}
