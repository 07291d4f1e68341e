/** Every deadline that a matter starts. When in doubt, the earlier date. */

import type {
  CalendarDate,
  Deadline,
  DeadlineMatter,
  DeadlineRule,
  DocumentType,
  HolidayTable,
  Schedule,
} from '@core/models/Deadline';

import { countPeriod } from './Counting';
import { compareDates, daysAfter } from './Dates';
import { eventOf, wayOf } from './Questions';

/** The outer limit as a deadline of its own: from the decision's date, and never shifted. */
function outerLimitOf(
  rule: DeadlineRule,
  decidedOn: CalendarDate | null,
  holidays: HolidayTable
): Deadline | undefined {
  if (!rule.outerLimit || decidedOn === null) return undefined;
  const period = { ...rule.outerLimit, startsNextDay: true };
  const { startsOn, unshiftedOn: endsOn } = countPeriod(decidedOn, period, holidays.names);
  return {
    rule,
    event: 'decided',
    eventOn: decidedOn,
    period,
    count: { startsOn, unshiftedOn: endsOn, skipped: [], dueOn: endsOn },
    fileBy: endsOn,
    openUntil: endsOn,
    beyondTable: false,
  };
}

function within(limit: Deadline | undefined, deadline: Deadline): Deadline {
  if (!limit || limit.fileBy >= deadline.openUntil) return deadline;
  return limit.fileBy > deadline.fileBy ? { ...deadline, openUntil: limit.fileBy } : limit;
}

/** A type's question picks one set of rules: those marked `onlyIfYes`, or else the rest. */
function rulesOf({ question, rules }: DocumentType, { answer }: DeadlineMatter): DeadlineRule[] {
  const yes = question !== undefined && answer !== 'no';
  return rules.filter(({ onlyIfYes = false }) => onlyIfYes === yes);
}

export function scheduleOf(
  matter: DeadlineMatter,
  type: DocumentType,
  holidays: HolidayTable
): Schedule {
  const way = wayOf(type, matter.arrival);
  const wait = way?.midnightAfterDays;
  const servedOn = wait ? daysAfter(matter.receivedOn, wait) : matter.receivedOn;
  if (type.limitedFrom && servedOn < type.limitedFrom) return { matter, type, way, deadlines: [] };

  const deadlines = rulesOf(type, matter)
    .map((rule) => {
      const { periodValue, periodUnit } = rule;
      const startsNextDay = rule.startsNextDay && wait === undefined;
      const period = { periodValue, periodUnit, startsNextDay };
      const count = countPeriod(servedOn, period, holidays.names);
      return within(outerLimitOf(rule, matter.decidedOn, holidays), {
        rule,
        event: eventOf(type, matter.arrival),
        eventOn: matter.receivedOn,
        period,
        count,
        fileBy: rule.shift === 'certain' ? count.dueOn : count.unshiftedOn,
        openUntil: count.dueOn,
        beyondTable: count.unshiftedOn < holidays.from || count.dueOn > holidays.to,
      });
    })
    .sort((one, other) => compareDates(one.fileBy, other.fileBy));
  return { matter, type, way, deadlines };
}
