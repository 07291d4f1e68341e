/** How dates, periods and countdowns are worded. */

import type { CalendarDate, Duration, Standing } from '@core/models/Deadline';
import type { Language } from '@core/models/Text';
import { formatDate } from '@i18n/Format';
import type { Words } from '@i18n/useWords';

/** Monday 25 Jan 2027. */
export function fullDate(date: CalendarDate, language: Language): string {
  return formatDate(date, language, {
    weekday: 'long',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** Mon 25 Jan 2027. */
export function briefDate(date: CalendarDate, language: Language): string {
  return formatDate(date, language, {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** Monday 25 January. */
export function dayAndMonth(date: CalendarDate, language: Language): string {
  return formatDate(date, language, { weekday: 'long', month: 'long', day: 'numeric' });
}

export function periodPhrase({ t }: Words, { periodValue, periodUnit }: Duration): string {
  return t(`deadlines.period.${periodUnit}`, { count: periodValue });
}

/** No standing means no time limit. */
export function standingPhrase({ t }: Words, standing: Standing | undefined): string {
  if (!standing) return t('deadlines.standing.unlimited');
  if (standing.state !== 'open') return t(`deadlines.standing.${standing.state}`);
  return standing.daysLeft === 0
    ? t('deadlines.standing.today')
    : t('deadlines.standing.left', { count: standing.daysLeft });
}
