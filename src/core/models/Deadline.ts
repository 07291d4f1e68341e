/** Deadline rules, the user's matters, and what is counted from the two. */

import type { LocalizedText } from './Text';

/** `YYYY-MM-DD`, with no time and no zone. Such strings sort as their days do. */
export type CalendarDate = string;

export interface Duration {
  periodValue: number;
  periodUnit: 'day' | 'week' | 'month';
}

export interface Period extends Duration {
  /** False when the event takes effect at 00:00, which makes its own day the first. */
  startsNextDay: boolean;
}

export interface PeriodCount {
  startsOn: CalendarDate;
  unshiftedOn: CalendarDate;
  /** The weekend days and holidays that the end moved over, from `unshiftedOn` on. */
  skipped: CalendarDate[];
  dueOn: CalendarDate;
}

export interface Holidays {
  has(date: CalendarDate): boolean;
}

export interface HolidayTable {
  checkedOn: CalendarDate;
  from: CalendarDate;
  to: CalendarDate;
  names: ReadonlyMap<CalendarDate, LocalizedText>;
}

export const ARRIVALS = [
  'delivered',
  'announced',
  'opened',
  'unopened',
  'inbox',
  'posted',
  'published',
  'republished',
  'gazetted',
] as const;

export type Arrival = (typeof ARRIVALS)[number];

/** One way in which a document can be served. */
export interface ServiceWay {
  arrival: Arrival;
  /** Service falls at 00:00, this many days after the date asked for. */
  midnightAfterDays?: number;
  citation?: LocalizedText;
}

type DocumentEvent = 'served' | 'received' | 'learned' | 'pronounced' | 'dismissed' | 'inherited';

/** What a date that the user gives is the date of. */
export type DateEvent = DocumentEvent | Exclude<Arrival, 'delivered'> | 'decided';

export interface DeadlineRule extends Period {
  id: string;
  remedy: LocalizedText;
  /** Doubtful where no provision or ruling says that the last day moves past a holiday. */
  shift: 'certain' | 'doubtful';
  /** The statute calls the period 불변기간. */
  peremptory: boolean;
  /** Runs from the decision's own date, and never shifts. */
  outerLimit?: Duration;
  /** Applies only when the type's `question` is answered yes. */
  onlyIfYes?: boolean;
  text: LocalizedText;
  citation: LocalizedText;
  fileAt: LocalizedText;
}

export interface DocumentType {
  /** Permanent: saved matters hold it. */
  id: string;
  title: LocalizedText;
  remedies: LocalizedText;
  /** Other names that people search for. */
  keywords: string;
  event: DocumentEvent;
  /** Empty where the period runs from an event, however the paper came. */
  ways: readonly ServiceWay[];
  question?: LocalizedText;
  /** A notice served before this day has no time limit. */
  limitedFrom?: CalendarDate;
  rules: readonly DeadlineRule[];
  /** A look-alike or a trap that gives less time. */
  caution?: LocalizedText;
  nextSteps: readonly LocalizedText[];
  /** What may still be open once the period has elapsed. */
  relief: readonly LocalizedText[];
}

export const ANSWERS = ['no', 'yes'] as const;

export interface MatterInput {
  label: string;
  docType: string;
  arrival: Arrival | null;
  answer: (typeof ANSWERS)[number] | null;
  /** The date that the type and the arrival ask for, which is not always a receipt. */
  receivedOn: CalendarDate;
  decidedOn: CalendarDate | null;
  note: string;
}

export interface DeadlineMatter extends MatterInput {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface Deadline {
  rule: DeadlineRule;
  /** What was counted from. It is `decided` when the outer limit ends first, and so governs. */
  event: DateEvent;
  eventOn: CalendarDate;
  period: Period;
  count: PeriodCount;
  /** The last day that is certainly in time. */
  fileBy: CalendarDate;
  /** Later than `fileBy` only where the shift is doubtful. */
  openUntil: CalendarDate;
  /** The period ends outside the holiday table, so only weekends were skipped. */
  beyondTable: boolean;
}

export interface Schedule {
  matter: DeadlineMatter;
  type: DocumentType;
  way: ServiceWay | undefined;
  /** Earliest first. Empty when the matter has no time limit. */
  deadlines: Deadline[];
}

export interface Standing {
  state: 'open' | 'doubtful' | 'elapsed';
  /** Until `fileBy`: 0 on the day itself. */
  daysLeft: number;
  urgent: boolean;
}
