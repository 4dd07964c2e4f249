const lightColors = {
  background: '#E4EFEC',
  card: '#FAFBF8',
  tint: '#C9E3DD',
  primary: '#0B4A45',
  onPrimary: '#F2FAF8',
  text: '#14201F',
  muted: '#4A5E5B',
  border: '#D3E0DC',
  star: '#A86400',
  live: '#BF2026',
};

export type ColorToken = keyof typeof lightColors;
export type Palette = Record<ColorToken, string>;

const darkColors: Palette = {
  background: '#101B1A',
  card: '#1B2A28',
  tint: '#24433F',
  primary: '#8FD3C7',
  onPrimary: '#06302C',
  text: '#EEF5F3',
  muted: '#A9BEBA',
  border: '#2B3E3B',
  star: '#F2B84B',
  live: '#FF6B63',
};

export const PALETTES = { light: lightColors, dark: darkColors };

/** Channel tiles have the same colours in both themes, as logos do. */
export const TILE_COLORS = {
  text: '#FFFFFF',
  /** A middle tone, because logos come in both white and black on a transparent ground. */
  logoBackground: '#BCCBC8',
  backgrounds: ['#A32638', '#B34D0B', '#3A4A63', '#0E6B7A', '#6B3FA0', '#1F4FA0', '#23683A'],
};
