import { PALETTES, TILE_COLORS } from './colors';

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('in the %s theme', (_name, palette) => {
  test.each([
    ...['text', 'muted', 'primary'].flatMap((token) =>
      ['background', 'card', 'tint'].map((surface) => [token, surface])
    ),
    ['onPrimary', 'primary'],
    ['live', 'background'],
    ['live', 'card'],
    ['onPrimary', 'live'],
  ])('%s on %s has a contrast of at least 4.5', (token, surface) => {
    expect(getContrast(palette[token], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(TILE_COLORS.backgrounds)(
  'tile text on %s has a contrast of at least 4.5',
  (background) => {
    expect(getContrast(TILE_COLORS.text, background)).toBeGreaterThanOrEqual(4.5);
  }
);
