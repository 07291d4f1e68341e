/** Past hearings: which to list, and how a seat's score has moved. */

import type { Brief, Seat, TrialSession } from '@core/models/Court';

export type ScoredSession = TrialSession & { total: number };

function isBlank({ briefTitle, briefBody }: TrialSession): boolean {
  return briefTitle === '' && briefBody === '';
}

/** Newest first, without drafts in which nothing was typed. */
export function listHearings(sessions: readonly TrialSession[]): TrialSession[] {
  return sessions
    .filter((session) => !isBlank(session))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}

export function atSeat(sessions: readonly TrialSession[], seat: Seat): TrialSession[] {
  return sessions.filter(({ setupId, role }) => setupId === seat.setupId && role === seat.role);
}

/** A draft that already holds this brief, so that opening it twice makes one session. */
export function findDraft(
  sessions: readonly TrialSession[],
  wanted: Seat & Brief
): TrialSession | undefined {
  return atSeat(sessions, wanted).find(
    ({ status, briefTitle, briefBody }) =>
      status === 'drafting' && briefTitle === wanted.briefTitle && briefBody === wanted.briefBody
  );
}

/** Oldest first. */
export function scoreTrend(sessions: readonly TrialSession[], seat: Seat): ScoredSession[] {
  return listHearings(atSeat(sessions, seat))
    .filter((session): session is ScoredSession => session.total !== null)
    .reverse();
}

/** Points gained on the seat's previous score, or null when there is nothing to compare. */
export function scoreChange(
  sessions: readonly TrialSession[],
  session: TrialSession
): number | null {
  const trend = scoreTrend(sessions, session);
  const previous = trend[trend.findIndex(({ id }) => id === session.id) - 1];
  return previous && session.total !== null ? session.total - previous.total : null;
}
