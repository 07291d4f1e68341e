/** The i18next instance, with its keys typed from the English strings. */

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';

import type { Language } from '@core/models/Text';

import * as en from './en';
import type * as laterEn from './en/Later';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof laterEn };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, ko: { translation: { ...ko } } },
  lng: 'en',
  initAsync: false,
  // Strings go into Text elements, never into markup.
  interpolation: { escapeValue: false },
});

export function speak(language: Language): void {
  void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
