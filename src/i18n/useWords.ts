/** The app's strings, and the language by which bundled text is picked: `title[language]`. */

import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';

import type { Language } from '@core/models/Text';

import { i18n } from './I18n';

export interface Words {
  t: TFunction;
  language: Language;
}

function wordsIn(language: Language): Words {
  return { t: i18n.getFixedT(language), language };
}

// Not react-i18next, whose hook copies the i18next instance for every component that mounts.
export const useWords = create(() => wordsIn('en'));

export function speak(language: Language): void {
  useWords.setState(wordsIn(language));
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
