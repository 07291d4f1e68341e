/** Drafts and hearings: one record each. */

import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';
import { z } from 'zod/v3';

import {
  bytesOf,
  findDraft,
  hasRoomForHearing,
  listHearings,
  startSession,
  writeDraft,
  type DraftField,
} from '@core/court';
import { CRITERIA, type Brief, type Seat, type TrialSession } from '@core/models/Court';
import { ROLES } from '@core/models/Trial';
import { createCollection } from '@state/Collection';

const count = z.number().int().nonnegative();
const moment = z.string().datetime();

const {
  store: useStore,
  ready,
  update,
} = createCollection<TrialSession>({
  name: 'hearings',
  schema: z.object({
    id: z.string(),
    setupId: z.string(),
    role: z.enum(ROLES),
    briefTitle: z.string(),
    briefBody: z.string(),
    turns: z.array(
      z.object({
        speaker: z.enum(['judge', 'user']),
        text: z.string(),
        aiGenerated: z.boolean(),
        createdAt: moment,
        reported: z.boolean(),
      })
    ),
    replyDraft: z.string(),
    status: z.enum(['drafting', 'hearing', 'awaiting_verdict', 'done', 'failed']),
    failures: count,
    verdict: z.string().nullable(),
    scores: z.object({ facts: count, law: count, precedent: count, persuasion: count }).nullable(),
    total: count.nullable(),
    feedback: z.record(z.enum(CRITERIA), z.string()).nullable(),
    adShown: z.boolean(),
    createdAt: moment,
    updatedAt: moment,
  }),
});

export const sessionsReady = ready;

const { getState, subscribe } = useStore;
const allRecords = (): Readonly<Record<string, TrialSession>> => getState().records;

// Measured ahead and one at a time, so that the tap that starts a brief has no megabytes to count.
void ready.then(() => {
  for (const session of Object.values(allRecords())) setTimeout(() => bytesOf(session));
});

export function useSessionsLoaded(): boolean {
  return useStore((state) => state.loaded);
}

const ignoreChanges = (): (() => void) => () => undefined;

/** A screen that is not `inFront` catches up on its return, rather than at every key typed above it. */
export function useHearings(inFront: boolean): TrialSession[] {
  const records = useSyncExternalStore(inFront ? subscribe : ignoreChanges, allRecords);
  return listHearings(Object.values(records));
}

export function useHasSubmitted(): boolean {
  return useStore(({ records }) =>
    Object.values(records).some(({ status }) => status !== 'drafting')
  );
}

export function useSession(id: string): TrialSession | undefined {
  // The id comes from an address, and may be a word such as "constructor".
  return useStore(({ records }) => (Object.hasOwn(records, id) ? records[id] : undefined));
}

export function readSession(id: string): TrialSession | undefined {
  return allRecords()[id];
}

export type Move = (session: TrialSession, now: Date) => TrialSession;

/** Does nothing to a session that has been deleted in the meantime. */
export function changeSession(id: string, move: Move): Promise<boolean> {
  return update(id, (session) => session && move(session, new Date()));
}

export function removeSession(id: string): Promise<boolean> {
  return update(id, () => undefined);
}

export function saveDraft(id: string, field: DraftField, text: string): void {
  void changeSession(id, (session, now) => writeDraft(session, field, text, now));
}

/** The id of a draft that holds this brief, or null when the history has no room for another. */
export function openDraft(from: Seat & Brief): string | null {
  const sessions = Object.values(allRecords());
  const existing = findDraft(sessions, from);
  if (!hasRoomForHearing(sessions.filter((session) => session !== existing))) return null;
  if (existing) return existing.id;
  const draft = startSession(randomUUID(), from, new Date());
  void update(draft.id, () => draft);
  return draft.id;
}
