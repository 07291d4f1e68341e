/** Counting a period under 민법 157 to 161, which 형사소송법 66 matches. */

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isWeekend } from 'date-fns/isWeekend';

import type { CalendarDate, Duration, Holidays, Period, PeriodCount } from '@core/models/Deadline';

import { fromLocalDay, toLocalDay } from './Dates';

function lastDay(first: Date, { periodValue, periodUnit }: Duration): Date {
  if (periodUnit !== 'month') {
    return addDays(first, periodValue * (periodUnit === 'week' ? 7 : 1) - 1);
  }
  // Where the final month lacks day 1's number, addMonths gives its last day, which is the end.
  const matching = addMonths(first, periodValue);
  return matching.getDate() === first.getDate() ? addDays(matching, -1) : matching;
}

export function countPeriod(
  eventOn: CalendarDate,
  period: Period,
  holidays: Holidays
): PeriodCount {
  const first = addDays(toLocalDay(eventOn), period.startsNextDay ? 1 : 0);
  const skipped: CalendarDate[] = [];
  let day = lastDay(first, period);
  let dueOn = fromLocalDay(day);
  while (isWeekend(day) || holidays.has(dueOn)) {
    skipped.push(dueOn);
    day = addDays(day, 1);
    dueOn = fromLocalDay(day);
  }
  return { startsOn: fromLocalDay(first), unshiftedOn: skipped[0] ?? dueOn, skipped, dueOn };
}
