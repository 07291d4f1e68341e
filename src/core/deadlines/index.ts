export { byUrgency, hasElapsed, leadingDeadline, nearestOpen, standingOf } from './Agenda';
export { calendarWeeks, markedDays, type CalendarWeek, type DayMark } from './Calendar';
export { countPeriod } from './Counting';
export { daysAfter, fromLocalDay, seoulDate, toLocalDay } from './Dates';
export {
  calendarDate,
  dateSlot,
  isLongAgo,
  MATTER_LIMITS,
  matterSchema,
  UNLISTED,
  valuesOf,
  type MatterFault,
  type MatterValues,
} from './MatterForm';
export { daysToOpen, eventOf, needsDecisionDate } from './Questions';
export { scheduleOf } from './Schedule';
