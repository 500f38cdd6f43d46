import type { DecimalMark } from '@/core/units/parseNumber';

export interface Language {
  /** The language's own name for itself. */
  name: string;
  /** A locale with the language's separators and Latin digits. */
  numberLocale: string;
  decimalMark: DecimalMark;
  direction: 'ltr' | 'rtl';
}

export const LANGUAGES = {
  en: { name: 'English', numberLocale: 'en-US', decimalMark: '.', direction: 'ltr' },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];
