export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

/** The font size and line height in dp, at the default system text size. */
export const TEXT_SIZES = {
  title: [28, 36],
  heading: [20, 26],
  subheading: [17, 23],
  body: [15, 21],
  caption: [13, 18],
  badge: [10, 14],
} as const;

/** The largest scale of headings, and of the controls that stay above a scrolling schedule. */
export const LIMITED_FONT_SCALE = 1.3;
