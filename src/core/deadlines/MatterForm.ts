/** The editor's values, and the rules that turn them into a matter. */

import { subYears } from 'date-fns/subYears';
import { z } from 'zod/v3';

import {
  ANSWERS,
  ARRIVALS,
  type CalendarDate,
  type DateEvent,
  type DocumentType,
  type MatterInput,
  type Schedule,
} from '@core/models/Deadline';
import { cleanText, textLength } from '@core/text';

import { fromLocalDay, toLocalDay } from './Dates';
import { eventOf, needsDecisionDate, wayOf } from './Questions';

export const MATTER_LIMITS = { label: 60, note: 500 } as const;

/** The choice that gives a referral in place of a date. */
export const UNLISTED = 'unlisted';

const OLD_YEARS = 5;

/** A browser turns a year typed as "27" into 0027, which is refused rather than guessed at. */
export const calendarDate = z
  .string()
  .date()
  .regex(/^(19|[2-9])/);

export type MatterFault =
  | 'noType'
  | 'noChoice'
  | 'noDate'
  | 'badDate'
  | 'futureDate'
  | 'decidedLater'
  | 'noLabel'
  | 'longLabel'
  | 'longNote';

const values = z.object({
  docType: z.string().nullable(),
  arrival: z.enum(ARRIVALS).nullable(),
  answer: z.enum(ANSWERS).nullable(),
  /** By `dateSlot`. */
  dates: z.record(z.string().optional()),
  decidedOn: z.string(),
  label: z.string(),
  note: z.string(),
});

export type MatterValues = z.infer<typeof values>;

/**
 * Each question keeps its own date. Were the day of delivery carried over as the day of a
 * pronouncement or of an alert, the deadline would come out late.
 */
export function dateSlot(event: DateEvent): DateEvent {
  return event === 'served' || event === 'learned' ? 'received' : event;
}

export function valuesOf(schedule: Schedule | undefined): MatterValues {
  if (!schedule) {
    return {
      docType: null,
      arrival: null,
      answer: null,
      dates: {},
      decidedOn: '',
      label: '',
      note: '',
    };
  }
  const { docType, arrival, answer, receivedOn, decidedOn, label, note } = schedule.matter;
  const dates = { [dateSlot(eventOf(schedule.type, arrival))]: receivedOn };
  return { docType, arrival, answer, dates, decidedOn: decidedOn ?? '', label, note };
}

/** So far back that it may be a slip. It is saved all the same. */
export function isLongAgo(date: string, today: CalendarDate): boolean {
  return !dateFault(date, today) && date < fromLocalDay(subYears(toLocalDay(today), OLD_YEARS));
}

function dateFault(date: string, today: CalendarDate): MatterFault | false {
  if (date === '') return 'noDate';
  if (!calendarDate.safeParse(date).success) return 'badDate';
  return date > today && 'futureDate';
}

/** Each issue's message is a `MatterFault`. Answers that the type does not need are dropped. */
export function matterSchema(
  types: readonly DocumentType[],
  today: CalendarDate
): z.ZodType<MatterInput, z.ZodTypeDef, MatterValues> {
  return values.transform((given, context) => {
    const check = (path: string[], message: MatterFault | false): void => {
      if (message) context.addIssue({ code: 'custom', path, message });
    };
    const type = types.find(({ id }) => id === given.docType);
    const slot = dateSlot(eventOf(type, given.arrival));
    const arrival = wayOf(type, given.arrival)?.arrival ?? null;
    const answer = type?.question ? given.answer : null;
    const receivedOn = given.dates[slot] ?? '';
    const decidedOn = needsDecisionDate(type) ? given.decidedOn : null;
    const [label, note] = [cleanText(given.label), cleanText(given.note)];
    const receiptFault = dateFault(receivedOn, today);

    check(['docType'], !type && 'noType');
    check(['arrival'], Boolean(type?.ways.length) && !arrival && 'noChoice');
    check(['answer'], Boolean(type?.question) && !answer && 'noChoice');
    check(['dates', slot], receiptFault);
    if (decidedOn !== null) {
      const later = !receiptFault && decidedOn > receivedOn;
      check(['decidedOn'], dateFault(decidedOn, today) || (later && 'decidedLater'));
    }
    check(['label'], label === '' && 'noLabel');
    check(['label'], textLength(label) > MATTER_LIMITS.label && 'longLabel');
    check(['note'], textLength(note) > MATTER_LIMITS.note && 'longNote');

    return type
      ? { docType: type.id, arrival, answer, receivedOn, decidedOn, label, note }
      : z.NEVER;
  });
}
