import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansGurmukhi_700Bold } from '@expo-google-fonts/noto-sans-gurmukhi/700Bold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansMalayalam_700Bold } from '@expo-google-fonts/noto-sans-malayalam/700Bold';
import { NotoSansOriya_400Regular } from '@expo-google-fonts/noto-sans-oriya/400Regular';
import { NotoSansOriya_700Bold } from '@expo-google-fonts/noto-sans-oriya/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';
import { createContext } from 'react';
import { Platform } from 'react-native';

/** Each script's regular and bold font files, by family name. Naming a file does not load it. */
export const FONT_FILES = {
  latin: { NotoSans_400Regular, NotoSans_700Bold },
  arabic: { NotoSansArabic_400Regular, NotoSansArabic_700Bold },
  bengali: { NotoSansBengali_400Regular, NotoSansBengali_700Bold },
  devanagari: { NotoSansDevanagari_400Regular, NotoSansDevanagari_700Bold },
  gujarati: { NotoSansGujarati_400Regular, NotoSansGujarati_700Bold },
  gurmukhi: { NotoSansGurmukhi_400Regular, NotoSansGurmukhi_700Bold },
  kannada: { NotoSansKannada_400Regular, NotoSansKannada_700Bold },
  malayalam: { NotoSansMalayalam_400Regular, NotoSansMalayalam_700Bold },
  oriya: { NotoSansOriya_400Regular, NotoSansOriya_700Bold },
  tamil: { NotoSansTamil_400Regular, NotoSansTamil_700Bold },
  telugu: { NotoSansTelugu_400Regular, NotoSansTelugu_700Bold },
};

export type Script = keyof typeof FONT_FILES;

export interface FontFamilies {
  regular: string;
  bold: string;
  /** A multiple of the font size, where the font's own is not used. */
  lineHeight?: number;
}

// Signs such as π and ≈ come from the system's font. A phone turns to it unasked, a browser to a serif.
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';

/** Noto Sans Arabic's own 2.1 leaves room for vowel marks, which Urdu does not write. */
const ARABIC_LINE_HEIGHT = 1.6;

export function familiesOf(script: Script): FontFamilies {
  const [regular, bold] = Object.keys(FONT_FILES[script]).map((family) => family + FALLBACK);
  return { regular, bold, lineHeight: script === 'arabic' ? ARABIC_LINE_HEIGHT : undefined };
}

/** The loaded families of the current script. Weight comes from the family: Android ignores it on bundled fonts. */
export const FontContext = createContext(familiesOf('latin'));
