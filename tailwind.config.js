const { PALETTES } = require('./src/theme/colors');
const { FONT_FAMILIES } = require('./src/theme/typography');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/**/*.tsx'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // ThemeProvider sets the variables.
    colors: Object.fromEntries(
      Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`])
    ),
    fontFamily: FONT_FAMILIES,
    // Each weight is a font family, and Android drops a custom family when a weight is set.
    fontWeight: {},
    extend: {
      borderRadius: { card: '18px' },
      // React Native 0.88 ignores the percentage basis of Tailwind's own flex-1.
      flex: { 1: '1 1 0px' },
    },
  },
};
