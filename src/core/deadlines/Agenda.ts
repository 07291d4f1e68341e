/** How deadlines stand on a given day, and which of them comes first. */

import type { CalendarDate, Deadline, Schedule, Standing } from '@core/models/Deadline';

import { compareDates, daysBetween } from './Dates';

const URGENT_DAYS = 7;

export function hasElapsed(deadline: Deadline, today: CalendarDate): boolean {
  return today > deadline.openUntil;
}

export function standingOf(deadline: Deadline, today: CalendarDate): Standing {
  const daysLeft = daysBetween(today, deadline.fileBy);
  const late = hasElapsed(deadline, today) ? 'elapsed' : 'doubtful';
  return { state: daysLeft >= 0 ? 'open' : late, daysLeft, urgent: daysLeft <= URGENT_DAYS };
}

/** The earliest still open, or else the last to elapse. Undefined where there is no time limit. */
export function leadingDeadline(
  { deadlines }: Schedule,
  today: CalendarDate
): Deadline | undefined {
  return deadlines.find((deadline) => !hasElapsed(deadline, today)) ?? deadlines.at(-1);
}

/** Open matters, nearest first; then those with no limit; then the elapsed, latest first. */
export function byUrgency(schedules: readonly Schedule[], today: CalendarDate): Schedule[] {
  const dated = schedules
    .flatMap((schedule) => {
      const deadline = leadingDeadline(schedule, today);
      return deadline ? [{ schedule, deadline }] : [];
    })
    .sort((one, other) => compareDates(one.deadline.fileBy, other.deadline.fileBy));
  const those = (elapsed: boolean): Schedule[] =>
    dated
      .filter(({ deadline }) => hasElapsed(deadline, today) === elapsed)
      .map(({ schedule }) => schedule);
  const unlimited = schedules.filter(({ deadlines }) => deadlines.length === 0);
  return [...those(false), ...unlimited, ...those(true).reverse()];
}

export function nearestOpen(
  schedules: readonly Schedule[],
  today: CalendarDate
): Deadline | undefined {
  return byUrgency(schedules, today)[0]?.deadlines.find((deadline) => !hasElapsed(deadline, today));
}
