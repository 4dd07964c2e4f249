import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** Returns true once loading has ended. After a failure the app uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: PlusJakartaSans_400Regular,
    [FONT_FAMILIES.semibold]: PlusJakartaSans_600SemiBold,
    [FONT_FAMILIES.extrabold]: PlusJakartaSans_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
