import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { useFonts } from 'expo-font';
import { LATIN_FAMILIES, type FontFamilies } from '@/theme/fonts';

/** The current script's families, or null until the first have loaded. */
export function useLanguageFonts(languageKnown: boolean): FontFamilies | null {
  const [loaded, error] = useFonts({ NotoSans_400Regular, NotoSans_700Bold });
  return languageKnown && (loaded || error) ? LATIN_FAMILIES : null;
}
