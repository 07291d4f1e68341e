/** The AI judge as the app sees it. */

import type {
  HearingRequest,
  JudgeCallOptions,
  TurnResponse,
  VerdictResponse,
} from '@core/models/Court';

/** Each call is one attempt, and rejects on an error or after `JUDGE_TIMEOUT_MS`. */
export interface JudgeService {
  /** The judge's opening when `turns` is empty, otherwise the answer to the learner's last reply. */
  requestTurn(request: HearingRequest, options: JudgeCallOptions): Promise<TurnResponse>;
  /** Malformed scores are not an error: the call resolves with `scores: null`. */
  requestVerdict(request: HearingRequest, options: JudgeCallOptions): Promise<VerdictResponse>;
}
