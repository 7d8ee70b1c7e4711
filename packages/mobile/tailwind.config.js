const path = require('node:path');
const { FONTS, LIGHT_COLORS } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Each weight is its own font family, so `font-black` must select a family only.
    fontWeight: false,
    // A phone has no browser defaults to reset, and the reset overrides the tokens in a browser.
    preflight: false,
  },
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
      fontFamily: FONTS,
      borderRadius: { card: '16px', control: '24px', sheet: '32px' },
    },
  },
};
