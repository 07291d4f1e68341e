/** Calendar dates. Only `seoulDate` reads an instant, so the device's time zone changes nothing. */

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@core/models/Deadline';

/** Korea keeps no summer time. */
const SEOUL_OFFSET_MS = 9 * 3_600_000;

export function seoulDate(now: Date): CalendarDate {
  return new Date(now.getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 10);
}

/** The start of that day on the device's own clock, as date-fns and the date pickers expect. */
export function toLocalDay(date: CalendarDate): Date {
  return parseISO(date);
}

export function fromLocalDay(day: Date): CalendarDate {
  return formatISO(day, { representation: 'date' });
}

export function daysAfter(date: CalendarDate, days: number): CalendarDate {
  return fromLocalDay(addDays(toLocalDay(date), days));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalDay(to), toLocalDay(from));
}

export function compareDates(one: CalendarDate, other: CalendarDate): number {
  return Number(one > other) - Number(one < other);
}
