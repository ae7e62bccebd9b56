import './polyfills';
import { LANGUAGES, LOCALE_BY_LANGUAGE, type Language } from '@shiftlark/domain/enums';
import type { Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, pt: { translation: pt }, es: { translation: es } },
  // React renders text as text.
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return LANGUAGES.find((language) => LOCALE_BY_LANGUAGE[language] === i18n.language) ?? 'en';
}

/** `system` resolves to the first supported language of `deviceLocales`. */
export function resolveLanguage(choice: Language | 'system', deviceLocales: Locale[]): Language {
  if (choice !== 'system') return choice;
  const deviceLanguages = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return deviceLanguages[0] ?? 'en';
}

export function setCurrentLanguage(language: Language): void {
  void i18n.changeLanguage(LOCALE_BY_LANGUAGE[language]);
  // A browser's screen reader chooses its voice by this attribute.
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
