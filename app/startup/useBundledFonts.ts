import { MuktaMalar_400Regular } from '@expo-google-fonts/mukta-malar/400Regular';
import { MuktaMalar_600SemiBold } from '@expo-google-fonts/mukta-malar/600SemiBold';
import { MuktaMalar_700Bold } from '@expo-google-fonts/mukta-malar/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

/** Returns whether loading has ended. After a failure, text is drawn in the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: MuktaMalar_400Regular,
    [FONT_FAMILIES.semibold]: MuktaMalar_600SemiBold,
    [FONT_FAMILIES.bold]: MuktaMalar_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
