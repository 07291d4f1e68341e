/** Short phrases about a run that several screens share. */

import { shownDay, type TrailStep } from '@core/cases';
import type { Choice, Ending } from '@core/models/Case';
import type { Meters } from '@core/models/Run';
import { formatNumber } from '@i18n/Format';
import type { Words } from '@i18n/useWords';

export function dayPhrase({ t }: Words, meters: Meters): string {
  return t('cases.day', { day: formatNumber(shownDay(meters)) });
}

export function stepPhrase(words: Words, step: TrailStep): string {
  return `${dayPhrase(words, step.before)} · ${step.node.title[words.language]}`;
}

export function choicePhrase({ language }: Words, choice: Choice): string {
  return `${choice.label}. ${choice.text[language]}`;
}

/** A conviction says whose it is. */
export function outcomePhrase({ t }: Words, ending: Ending): string {
  return ending.convicted
    ? t(`cases.outcome.convicted.${ending.convicted}`)
    : t(`cases.outcome.${ending.outcome}`);
}
