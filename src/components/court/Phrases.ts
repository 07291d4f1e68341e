/** Wording that several of the mock court's screens share. */

import type { Misfit } from '@core/court';
import type { Story } from '@core/models/Case';
import type { Role, TrialKind } from '@core/models/Trial';
import { formatNumber } from '@i18n/Format';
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
