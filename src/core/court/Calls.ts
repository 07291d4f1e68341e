/**
 * What the judge owes a session, and what its answers do. A call names the point of the hearing at
 * which it was made, so an answer that comes twice, or after the hearing has moved on, does nothing.
 */

import type { TrialSession, TurnResponse, VerdictResponse } from '@core/models/Court';

import { totalOf } from './Exchange';
import { MAX_JUDGE_FAILURES } from './Limits';
import { addTurn, amend } from './Session';

export interface JudgeCall {
  /** `scores` asks for the verdict a second time, because the first came without them. */
  kind: 'turn' | 'verdict' | 'scores';
  turnCount: number;
}

/** Null for an error or a timeout. */
export type JudgeAnswer = TurnResponse | VerdictResponse | null;

export interface Settlement {
  session: TrialSession;
  /** To be made at once. It is not stored, so that no restart can repeat it. */
  followUp?: JudgeCall;
}

export function dueCall({ status, turns }: TrialSession): JudgeCall | null {
  const turnCount = turns.length;
  if (status === 'awaiting_verdict') return { kind: 'verdict', turnCount };
  const judgeIsNext = status === 'hearing' && turns.at(-1)?.speaker !== 'judge';
  return judgeIsNext ? { kind: 'turn', turnCount } : null;
}

function pronounce(session: TrialSession, answer: VerdictResponse, now: Date): TrialSession {
  const { verdict, scores } = answer;
  const total = totalOf(answer);
  const feedback = (scores && answer.feedback) ?? null;
  return amend(session, { status: 'done', verdict, scores, total, feedback }, now);
}

function countFailure(session: TrialSession, now: Date): TrialSession {
  const failures = session.failures + 1;
  const status = failures >= MAX_JUDGE_FAILURES ? 'failed' : session.status;
  return amend(session, { failures, status }, now);
}

export function settleCall(
  session: TrialSession,
  call: JudgeCall,
  answer: JudgeAnswer,
  now: Date
): Settlement {
  if (call.kind === 'scores') {
    const wanted = session.status === 'done' && session.scores === null;
    const scored = answer !== null && 'scores' in answer && answer.scores !== null;
    return { session: wanted && scored ? pronounce(session, answer, now) : session };
  }

  const due = dueCall(session);
  if (due?.kind !== call.kind || due.turnCount !== call.turnCount) return { session };
  if (answer === null) return { session: countFailure(session, now) };
  if ('text' in answer) return { session: addTurn(session, 'judge', answer.text, now) };
  return {
    session: pronounce(session, answer, now),
    followUp: answer.scores ? undefined : { ...call, kind: 'scores' },
  };
}
