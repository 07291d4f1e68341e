/** The bodies of the two judge routes. */

import { z } from 'zod/v3';

import {
  BRIEF_BODY_LENGTH,
  BRIEF_TITLE_LENGTH,
  FEEDBACK_LENGTH,
  JUDGE_TURN_LENGTH,
  MAX_CRITERION_SCORE,
  MAX_USER_TURNS,
  REPLY_LENGTH,
  VERDICT_LENGTH,
} from '@core/court/Limits';
import type { HearingRequest, Scores, TurnResponse, VerdictResponse } from '@core/models/Court';
import { ROLES } from '@core/models/Trial';

import { boundedText, identifier, oneOf, type WireSchema } from './Fields';

/** The judge's opening, then every reply and the judge's answer to it. */
export const MAX_TURNS = 1 + 2 * MAX_USER_TURNS;

const turn = z.discriminatedUnion('speaker', [
  z.object({ speaker: z.literal('judge'), text: boundedText(JUDGE_TURN_LENGTH) }),
  z.object({ speaker: z.literal('user'), text: boundedText(REPLY_LENGTH) }),
]);

function hearingRequest(maxTurns: number): WireSchema<HearingRequest> {
  const transcript = z
    .array(turn)
    .refine(
      (turns) => turns.filter(({ speaker }) => speaker === 'user').length <= MAX_USER_TURNS,
      `Must hold at most ${MAX_USER_TURNS} user turns`
    );
  return z.object({
    setupId: identifier,
    role: oneOf(ROLES),
    briefTitle: boundedText(BRIEF_TITLE_LENGTH),
    briefBody: boundedText(BRIEF_BODY_LENGTH),
    turns: z
      .array(z.unknown())
      .max(maxTurns, `Must hold at most ${maxTurns} turns`)
      .pipe(transcript),
  });
}

export const turnRequestSchema = hearingRequest(MAX_TURNS - 1);
export const verdictRequestSchema = hearingRequest(MAX_TURNS);

export const turnResponseSchema: WireSchema<TurnResponse> = z.object({
  text: boundedText(JUDGE_TURN_LENGTH),
});

const score = z.number().int().min(0).max(MAX_CRITERION_SCORE);

export const scoresSchema: WireSchema<Scores> = z.object({
  facts: score,
  law: score,
  precedent: score,
  persuasion: score,
});

const line = boundedText(FEEDBACK_LENGTH).optional();

/** Bad scores or feedback never cost the learner the verdict's text. */
export const verdictResponseSchema: WireSchema<VerdictResponse> = z.object({
  verdict: boundedText(VERDICT_LENGTH),
  scores: scoresSchema.nullable().catch(null),
  feedback: z
    .object({ facts: line, law: line, precedent: line, persuasion: line })
    .optional()
    .catch(undefined),
});
