/** The mock court's limits, shared by app and server. Lengths are counted by `textLength`. */

export interface LengthLimit {
  readonly min: number;
  readonly max: number;
}

export const BRIEF_TITLE_LENGTH: LengthLimit = { min: 1, max: 100 };
export const BRIEF_BODY_LENGTH: LengthLimit = { min: 200, max: 4000 };
export const REPLY_LENGTH: LengthLimit = { min: 1, max: 1000 };
export const REPORT_NOTE_LENGTH: LengthLimit = { min: 0, max: 500 };

/** The server cuts the judge's words to these, so they can always be sent back or reported. */
export const JUDGE_TURN_LENGTH: LengthLimit = { min: 1, max: 2000 };
export const VERDICT_LENGTH: LengthLimit = { min: 1, max: 4000 };
export const FEEDBACK_LENGTH: LengthLimit = { min: 1, max: 400 };

/** Room for a verdict together with its scores and four lines of feedback. */
export const REPORT_ANSWER_LENGTH: LengthLimit = { min: 0, max: 6000 };

export const MAX_USER_TURNS = 6;
export const MAX_CRITERION_SCORE = 25;
export const MAX_TOTAL_SCORE = 100;

/** The failure that brings a session's count to this makes it `failed`. */
export const MAX_JUDGE_FAILURES = 3;

export const JUDGE_TIMEOUT_MS = 30_000;

/** A draft may run past its limit while it is cut down, as far as this many UTF-16 units. */
export const DRAFT_CEILINGS = { briefTitle: 1000, briefBody: 20_000, replyDraft: 5000 } as const;
