/** The AI judge as the app sees it. */

import type {
  HearingRequest,
  JudgeCallOptions,
  Recess,
  TurnResponse,
  VerdictResponse,
} from '@core/models/Court';

/** What a call rejects with when trying again is of no use until a limit lifts. */
export class RecessError extends Error {
  readonly recess: Recess;

  constructor(recess: Recess) {
    super(recess.reason);
    this.recess = recess;
  }
}

/** Each call is one attempt, and rejects on an error or after `JUDGE_TIMEOUT_MS`. */
export interface JudgeService {
  /** The judge's opening when `turns` is empty, otherwise the answer to the learner's last reply. */
  requestTurn(request: HearingRequest, options: JudgeCallOptions): Promise<TurnResponse>;
  /** Malformed scores are not an error: the call resolves with `scores: null`. */
  requestVerdict(request: HearingRequest, options: JudgeCallOptions): Promise<VerdictResponse>;
}
