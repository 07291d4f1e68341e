/** What is sent to the judge, and what the scores that come back add up to. */

import type { HearingRequest, Scores } from '@core/models/Court';

/** A whole session fits the request's type, so only what the judge needs is picked out. */
export function requestOf(hearing: HearingRequest): HearingRequest {
  const { setupId, role, briefTitle, briefBody } = hearing;
  const turns = hearing.turns.map(({ speaker, text }) => ({ speaker, text }));
  return { setupId, role, briefTitle, briefBody, turns };
}

export function totalOf(answer: { scores: Scores | null } | null): number | null {
  return answer?.scores ? Object.values(answer.scores).reduce((sum, score) => sum + score) : null;
}
