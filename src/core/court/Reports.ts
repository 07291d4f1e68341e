/** A report about one of the judge's answers. */

import { CRITERIA, VERDICT_TURN_INDEX, type Report, type TrialSession } from '@core/models/Court';
import { cleanText } from '@core/text';

import { MAX_CRITERION_SCORE } from './Limits';

export type Complaint = Pick<Report, 'turnIndex' | 'reason' | 'note'>;

/** A statement, or the verdict with its scores and feedback. */
function reportedAnswer(session: TrialSession, turnIndex: number): string {
  const { turns, verdict, scores, feedback } = session;
  if (turnIndex !== VERDICT_TURN_INDEX) return turns[turnIndex]?.text ?? '';
  const marks = scores
    ? CRITERIA.map((name) =>
        `${name} ${scores[name]}/${MAX_CRITERION_SCORE} ${feedback?.[name] ?? ''}`.trim()
      )
    : [];
  return [verdict, ...marks].join('\n');
}

export function draftReport(id: string, session: TrialSession, complaint: Complaint): Report {
  return {
    ...complaint,
    id,
    sessionId: session.id,
    setupId: session.setupId,
    note: cleanText(complaint.note),
    answer: reportedAnswer(session, complaint.turnIndex),
    status: 'queued',
  };
}

/** The server has the texts now, and the device keeps only the fact. */
export function markSent(report: Report): Report {
  return { ...report, note: '', answer: '', status: 'sent' };
}

export function markReported(session: TrialSession, turnIndex: number): TrialSession {
  const turns = session.turns.map((turn, index) =>
    index === turnIndex ? { ...turn, reported: true } : turn
  );
  return { ...session, turns };
}

export function findReport(
  reports: readonly Report[],
  sessionId: string,
  turnIndex: number
): Report | undefined {
  return reports.find((report) => report.sessionId === sessionId && report.turnIndex === turnIndex);
}
