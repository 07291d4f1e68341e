/** What the learner can do to a session. A move that is not allowed returns the session as it was. */

import type { Brief, Seat, Speaker, TrialSession } from '@core/models/Court';
import { cleanText } from '@core/text';

import {
  BRIEF_BODY_LENGTH,
  BRIEF_TITLE_LENGTH,
  DRAFT_CEILINGS,
  MAX_USER_TURNS,
  REPLY_LENGTH,
} from './Limits';
import { misfitOf } from './Writing';

export type DraftField = keyof typeof DRAFT_CEILINGS;

export const BLANK_BRIEF: Brief = { briefTitle: '', briefBody: '' };

export function startSession(id: string, from: Seat & Brief, now: Date): TrialSession {
  return {
    id,
    setupId: from.setupId,
    role: from.role,
    briefTitle: from.briefTitle,
    briefBody: from.briefBody,
    turns: [],
    replyDraft: '',
    status: 'drafting',
    failures: 0,
    verdict: null,
    scores: null,
    total: null,
    feedback: null,
    adShown: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function amend(
  session: TrialSession,
  changes: Partial<TrialSession>,
  now: Date
): TrialSession {
  return { ...session, ...changes, updatedAt: now.toISOString() };
}

export function addTurn(
  session: TrialSession,
  speaker: Speaker,
  text: string,
  now: Date
): TrialSession {
  const aiGenerated = speaker === 'judge';
  const turn = { speaker, text, aiGenerated, createdAt: now.toISOString(), reported: false };
  return amend(session, { turns: [...session.turns, turn] }, now);
}

export function isOver({ status }: TrialSession): boolean {
  return status === 'done' || status === 'failed';
}

export function repliesLeft({ turns }: TrialSession): number {
  return MAX_USER_TURNS - turns.filter(({ speaker }) => speaker === 'user').length;
}

export function takesReplies(session: TrialSession): boolean {
  return session.status === 'hearing' && repliesLeft(session) > 0;
}

export function hasFloor(session: TrialSession): boolean {
  return takesReplies(session) && session.turns.at(-1)?.speaker === 'judge';
}

export function canRest({ status, turns }: TrialSession): boolean {
  return status === 'hearing' && turns.length > 0;
}

export function fitsDraft(field: DraftField, text: string): boolean {
  return text.length <= DRAFT_CEILINGS[field];
}

export function writeDraft(
  session: TrialSession,
  field: DraftField,
  text: string,
  now: Date
): TrialSession {
  const open = field === 'replyDraft' ? takesReplies(session) : session.status === 'drafting';
  return open && fitsDraft(field, text) ? amend(session, { [field]: text }, now) : session;
}

export function submitBrief(session: TrialSession, brief: Brief, now: Date): TrialSession {
  const [briefTitle, briefBody] = [cleanText(brief.briefTitle), cleanText(brief.briefBody)];
  const misfit = misfitOf(briefTitle, BRIEF_TITLE_LENGTH) ?? misfitOf(briefBody, BRIEF_BODY_LENGTH);
  if (session.status !== 'drafting' || misfit) return session;
  return amend(session, { briefTitle, briefBody, status: 'hearing' }, now);
}

export function sendReply(session: TrialSession, text: string, now: Date): TrialSession {
  if (!hasFloor(session) || misfitOf(text, REPLY_LENGTH)) return session;
  return addTurn({ ...session, replyDraft: '' }, 'user', cleanText(text), now);
}

export function restCase(session: TrialSession, now: Date): TrialSession {
  if (!canRest(session)) return session;
  return amend(session, { status: 'awaiting_verdict', replyDraft: '' }, now);
}
