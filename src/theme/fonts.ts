import { createContext } from 'react';

export interface FontFamilies {
  regular: string;
  bold: string;
}

export const LATIN_FAMILIES: FontFamilies = { regular: 'NotoSans_400Regular', bold: 'NotoSans_700Bold' };

/** The loaded families of the current script. Weight comes from the family: Android ignores it on bundled fonts. */
export const FontContext = createContext(LATIN_FAMILIES);
