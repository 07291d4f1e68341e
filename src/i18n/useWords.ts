/** The app's strings, and the language by which bundled text is picked: `title[language]`. */

import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Language } from '@core/models/Text';

import './I18n';

export interface Words {
  t: TFunction;
  language: Language;
}

export function useWords(): Words {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language as Language };
}
