export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;
