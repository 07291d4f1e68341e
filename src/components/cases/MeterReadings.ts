/** The three meters in words, for Case Play, the Ending and a comparison alike. */

import { moodOf, shownCost } from '@core/cases';
import type { CaseDef, Ending } from '@core/models/Case';
import type { Meters } from '@core/models/Run';
import { formatNumber, formatWon } from '@i18n/Format';
import type { Words } from '@i18n/useWords';

export type MeterReadings = Record<keyof Meters, { label: string; value: string }>;

export function readMeters(
  { t, language }: Words,
  def: CaseDef,
  meters: Meters,
  ending?: Ending
): MeterReadings {
  return {
    cost: { label: t('cases.meters.cost'), value: formatWon(shownCost(meters)) },
    days: {
      label: t('cases.meters.elapsed'),
      value: t('cases.meters.days', { count: meters.days, days: formatNumber(meters.days) }),
    },
    emotion: { label: def.otherParty[language], value: t(`cases.mood.${moodOf(meters, ending)}`) },
  };
}
