/** How much the mock court may store. Android gives the whole app 6 MB, and matters need theirs. */

import { CRITERIA, type Report, type TrialSession } from '@core/models/Court';

import { listHearings } from './History';
import {
  BRIEF_BODY_LENGTH,
  BRIEF_TITLE_LENGTH,
  FEEDBACK_LENGTH,
  JUDGE_TURN_LENGTH,
  MAX_USER_TURNS,
  REPLY_LENGTH,
  VERDICT_LENGTH,
} from './Limits';
import { isOver } from './Session';

export const MAX_HEARINGS = 100;
export const HISTORY_BYTES = 4_000_000;
export const REPORT_QUEUE_BYTES = 250_000;

const MOST_CHARACTERS =
  BRIEF_TITLE_LENGTH.max +
  BRIEF_BODY_LENGTH.max +
  MAX_USER_TURNS * REPLY_LENGTH.max +
  (MAX_USER_TURNS + 1) * JUDGE_TURN_LENGTH.max +
  VERDICT_LENGTH.max +
  CRITERIA.length * FEEDBACK_LENGTH.max;

/** JSON writes a control character as six bytes. Hangul takes three, and an emoji four. */
const MOST_BYTES_A_CHARACTER = 6;
const FIELD_NAMES_AND_DATES_BYTES = 2500;

export const LARGEST_HEARING_BYTES =
  MOST_CHARACTERS * MOST_BYTES_A_CHARACTER + FIELD_NAMES_AND_DATES_BYTES;

const measured = new WeakMap<object, number>();

/** Remembered for each record, since records never change in place. */
export function bytesOf(record: TrialSession | Report): number {
  const bytes = measured.get(record) ?? new TextEncoder().encode(JSON.stringify(record)).length;
  measured.set(record, bytes);
  return bytes;
}

/** An unfinished hearing holds room for the most it could become, so none is ever cut short. */
export function hasRoomForHearing(sessions: readonly TrialSession[]): boolean {
  const kept = listHearings(sessions);
  if (kept.length >= MAX_HEARINGS) return false;
  const sizes = kept.map((session) => (isOver(session) ? bytesOf(session) : LARGEST_HEARING_BYTES));
  return sizes.reduce((sum, size) => sum + size, LARGEST_HEARING_BYTES) <= HISTORY_BYTES;
}

export function hasRoomForReport(reports: readonly Report[], report: Report): boolean {
  const queue = [...reports.filter(({ status }) => status === 'queued'), report];
  return queue.reduce((sum, queued) => sum + bytesOf(queued), 0) <= REPORT_QUEUE_BYTES;
}
