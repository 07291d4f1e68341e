/** The i18next instance, with its keys typed from the English strings. */

import { createInstance } from 'i18next';

import * as en from './en';
import type * as laterEn from './en/Later';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof laterEn };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: { ...en } }, ko: { translation: { ...ko } } },
  lng: 'en',
  initAsync: false,
  // Strings go into Text elements, never into markup.
  interpolation: { escapeValue: false },
});
