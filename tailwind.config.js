const { PALETTES } = require('./src/theme/colors');
const { FONT_FAMILIES, TEXT_SIZES } = require('./src/theme/typography');

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 11, 12, 14, 32, 36];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.tsx`],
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
    fontSize: Object.fromEntries(
      Object.entries(TEXT_SIZES).map(([name, sizes]) => [name, sizes.map((dp) => `${dp / 16}rem`)])
    ),
    // One step is 4 dp. Only text uses rem, so only text follows the system text size.
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    extend: {
      maxWidth: { content: '720px' },
      borderRadius: { card: '18px' },
      // React Native 0.88 ignores the percentage basis of Tailwind's own flex-1.
      flex: { 1: '1 1 0px' },
    },
  },
};
