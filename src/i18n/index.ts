import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { loadDictionary } from './dictionary';
import type { LanguageCode } from './languages';
import en from './locales/en';
import { declareLanguage } from './pageLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: { translation: typeof en };
  }
}

export type { TextKey } from './dictionary';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  keySeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function applyLanguage(code: LanguageCode): void {
  if (!i18n.hasResourceBundle(code, 'translation')) i18n.addResourceBundle(code, 'translation', loadDictionary(code));
  void i18n.changeLanguage(code);
  declareLanguage(code);
}
