/** The body of a report about an AI answer. */

import { z } from 'zod/v3';

import { REPORT_ANSWER_LENGTH, REPORT_NOTE_LENGTH } from '@core/court/Limits';
import { REPORT_REASONS, type ReportRequest, VERDICT_TURN_INDEX } from '@core/models/Court';

import { boundedText, identifier, oneOf, type WireSchema } from './Fields';
import { MAX_TURNS } from './Hearing';

export const reportRequestSchema: WireSchema<ReportRequest> = z.object({
  sessionId: identifier,
  turnIndex: z.number().int().min(VERDICT_TURN_INDEX).lt(MAX_TURNS),
  // "wrong law" is accepted as the report sheet words it.
  reason: z
    .string()
    .transform((reason) => reason.replace(' ', '_'))
    .pipe(oneOf(REPORT_REASONS)),
  note: boundedText(REPORT_NOTE_LENGTH).default(''),
  id: identifier.optional(),
  setupId: identifier.optional(),
  answer: boundedText(REPORT_ANSWER_LENGTH).optional(),
});
