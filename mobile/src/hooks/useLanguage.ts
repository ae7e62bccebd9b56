import type { Language } from '@shiftlark/domain/enums';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentLanguage, resolveLanguage, setCurrentLanguage } from '../i18n/i18n';
import { useAppSelector } from '../store/hooks';

/** The language to pass to the `format*` functions. */
export function useLanguage(): Language {
  // Subscribes the component to language changes.
  useTranslation();
  return getCurrentLanguage();
}

/** Applies the language chosen in Profile, or else the device's first supported one. */
export function useLanguagePreference(): void {
  const choice = useAppSelector((state) => state.preferences.language);
  const language = resolveLanguage(choice, useLocales());
  useLayoutEffect(() => setCurrentLanguage(language), [language]);
}
