/** A mock-court hearing as the app keeps it, and what it exchanges with the judge. */

import type { Language } from '@core/models/Text';
import type { Role } from '@core/models/Trial';

export const CRITERIA = ['facts', 'law', 'precedent', 'persuasion'] as const;
export type Criterion = (typeof CRITERIA)[number];

/** Four integers from 0 to 25. */
export type Scores = Record<Criterion, number>;

/** A line on each criterion that the judge commented on. */
export type Feedback = Partial<Record<Criterion, string>>;

export type Speaker = 'judge' | 'user';

export interface Turn {
  speaker: Speaker;
  text: string;
  aiGenerated: boolean;
  createdAt: string;
  reported: boolean;
}

export type SessionStatus = 'drafting' | 'hearing' | 'awaiting_verdict' | 'done' | 'failed';

export interface TrialSession {
  id: string;
  setupId: string;
  role: Role;
  briefTitle: string;
  briefBody: string;
  /** The brief is not a turn: the judge speaks first, then the speakers alternate. */
  turns: Turn[];
  /** The next reply, as far as it has been typed. */
  replyDraft: string;
  status: SessionStatus;
  /** Failed judge calls so far in this session. */
  failures: number;
  verdict: string | null;
  scores: Scores | null;
  total: number | null;
  feedback: Feedback | null;
  adShown: boolean;
  createdAt: string;
  /** Stops moving once the session is `done` or `failed`. */
  updatedAt: string;
}

export type Seat = Pick<TrialSession, 'setupId' | 'role'>;

export type Brief = Pick<TrialSession, 'briefTitle' | 'briefBody'>;

/** The body of both judge calls. */
export interface HearingRequest {
  setupId: string;
  role: Role;
  briefTitle: string;
  briefBody: string;
  turns: Pick<Turn, 'speaker' | 'text'>[];
}

export interface JudgeCallOptions {
  /** The language the judge answers in. */
  language: Language;
  signal?: AbortSignal;
}

export interface TurnResponse {
  text: string;
}

export interface VerdictResponse {
  verdict: string;
  /** Null when the model's scores could not be trusted. The verdict text still stands. */
  scores: Scores | null;
  feedback?: Feedback;
}

/** A limit of the server's that a call ran into `at` that moment. It is never stored. */
export type Recess =
  { reason: 'rate_limited'; at: Date; waitSeconds: number } | { reason: 'budget_spent'; at: Date };

export const REPORT_REASONS = ['wrong_law', 'offensive', 'nonsense', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The `turnIndex` of a report about the verdict. */
export const VERDICT_TURN_INDEX = -1;

export interface ReportRequest {
  sessionId: string;
  turnIndex: number;
  reason: ReportReason;
  note: string;
  /** A UUID. A report sent twice under one id is stored once. */
  id?: string;
  setupId?: string;
  /** The AI text being reported. */
  answer?: string;
}

/** A report in the device's queue. */
export interface Report extends Required<ReportRequest> {
  status: 'queued' | 'sent';
}
