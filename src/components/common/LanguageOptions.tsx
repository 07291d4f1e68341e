/** The language switch. Each language is named in itself, so that anyone can find theirs. */

import type { ReactElement } from 'react';

import type { Language } from '@core/models/Text';
import { useWords } from '@i18n/useWords';

import { Options } from './Options';

const OPTIONS = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageOptions({
  onChange,
}: {
  onChange: (language: Language) => void;
}): ReactElement {
  const { t, language } = useWords();
  return (
    <Options
      inline
      label={t('common.language')}
      options={OPTIONS}
      value={language}
      onChange={onChange}
      testID="language"
    />
  );
}
