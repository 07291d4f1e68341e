/** A count laid out for showing: the days that explain it, and the weeks around them. */

import type { CalendarDate, Deadline } from '@core/models/Deadline';

import { daysAfter, daysBetween, toLocalDay } from './Dates';

/** `due` is the day to file by; `probable` is where a doubtful shift would end. */
export type DayMark = 'event' | 'start' | 'unshifted' | 'skipped' | 'due' | 'probable';

export interface CalendarWeek {
  /** Sunday to Saturday. A week is cut where its month ends, and the other days are null. */
  days: (CalendarDate | null)[];
  firstOn: CalendarDate;
  lastOn: CalendarDate;
  opensMonth: boolean;
  /** The days left out between the week above and this one. */
  omitted: number;
}

/** A stretch with nothing to mark is left out when it is longer than this. */
const LONGEST_PLAIN_DAYS = 14;

/** In order of date. A day that plays two parts takes the later one's mark. */
export function markedDays({
  eventOn,
  count,
  fileBy,
  openUntil,
}: Deadline): Map<CalendarDate, DayMark> {
  return new Map<CalendarDate, DayMark>([
    [eventOn, 'event'],
    [count.startsOn, 'start'],
    ...count.skipped.filter((date) => date < openUntil).map((date) => [date, 'skipped'] as const),
    [count.unshiftedOn, 'unshifted'],
    [openUntil, 'probable'],
    [fileBy, 'due'],
  ]);
}

function weekOf(date: CalendarDate, above: CalendarWeek | undefined): CalendarWeek {
  const month = date.slice(0, 7);
  const weekday = toLocalDay(date).getDay();
  const days = Array.from({ length: 7 }, (_, column) => daysAfter(date, column - weekday));
  const inMonth = days.filter((day) => day.startsWith(month));
  const firstOn = inMonth[0] ?? date;
  return {
    days: days.map((day) => (inMonth.includes(day) ? day : null)),
    firstOn,
    lastOn: inMonth.at(-1) ?? date,
    opensMonth: !above?.lastOn.startsWith(month),
    omitted: above ? daysBetween(above.lastOn, firstOn) - 1 : 0,
  };
}

/** The weeks that hold the marked days, which come in order, and any short stretch between them. */
export function calendarWeeks(marked: Iterable<CalendarDate>): CalendarWeek[] {
  const weeks: CalendarWeek[] = [];
  for (const date of marked) {
    let above = weeks.at(-1);
    while (!above || above.lastOn < date) {
      const week = weekOf(date, above);
      above =
        above && week.omitted <= LONGEST_PLAIN_DAYS
          ? weekOf(daysAfter(above.lastOn, 1), above)
          : week;
      weeks.push(above);
    }
  }
  return weeks;
}
