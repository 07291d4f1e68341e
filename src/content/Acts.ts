/** How statutes are named to a learner. */

import type { StatuteRef } from '@core/models/Case';
import type { Language, LocalizedText } from '@core/models/Text';

import acts from './acts.json';

export const ACT_NAMES: Readonly<Record<string, LocalizedText>> = acts;

/** `3의3` reads 제3조의3 in Korean and Article 3-3 in English. */
export function articleName(article: string, language: Language): string {
  return language === 'ko'
    ? article.replace(/^\d+/, '제$&조')
    : `Article ${article.replace('의', '-')}`;
}

export function citeStatute({ act, article }: StatuteRef, language: Language): string {
  const separator = language === 'ko' ? ' ' : ', ';
  return `${ACT_NAMES[act]?.[language] ?? act}${separator}${articleName(article, language)}`;
}
