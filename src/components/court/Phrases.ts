/** Wording that several of the mock court's screens share. */

import type { Misfit } from '@core/court';
import { daysAfter, seoulDate } from '@core/deadlines/Dates';
import type { Story } from '@core/models/Case';
import type { Recess } from '@core/models/Court';
import type { Role, TrialKind } from '@core/models/Trial';
import { formatDate, formatNumber, formatTime } from '@i18n/Format';
import type { Words } from '@i18n/useWords';

const PARTIES = { prosecution: 'claimant', defense: 'respondent' } as const;

export function seatName({ t }: Words, kind: TrialKind, role: Role): string {
  return t(`court.seats.${kind === 'criminal' ? role : PARTIES[role]}`);
}

export function caseAndSeat(words: Words, { def, trial }: Story, role: Role): string {
  return `${def.title[words.language]} · ${seatName(words, trial.kind, role)}`;
}

export function misfitPhrase({ t }: Words, { kind, count }: Misfit): string {
  return t(`court.length.${kind}`, { count, amount: formatNumber(count) });
}

export function changePhrase({ t }: Words, change: number): string {
  if (change === 0) return t('court.trend.level');
  return t(change > 0 ? 'court.trend.up' : 'court.trend.down', { count: Math.abs(change) });
}

/** Names a time and not a wait, so that it stays true for as long as it is on screen. */
export function recessPhrase({ t, language }: Words, recess: Recess): string {
  if (recess.reason === 'budget_spent') {
    const nextDay = daysAfter(seoulDate(recess.at), 1);
    const date = formatDate(nextDay, language, { month: 'long', day: 'numeric' });
    return t('court.hearing.budgetSpent', { date });
  }
  const minute = Math.ceil((recess.at.getTime() + recess.waitSeconds * 1000) / 60_000);
  return t('court.hearing.rateLimited', { time: formatTime(new Date(minute * 60_000), language) });
}
