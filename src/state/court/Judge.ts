/** Asks the judge for what a session is owed, and saves the answer wherever the learner has gone. */

import { create } from 'zustand';

import { dueCall, requestOf, settleCall, type JudgeAnswer, type JudgeCall } from '@core/court';
import type { Recess } from '@core/models/Court';
import type { Language } from '@core/models/Text';
import type { AdSlot } from '@services/AdSlot';
import { RecessError, type JudgeService } from '@services/JudgeService';
import { offerWaitAd } from '@state/Ads';

import { attempt } from './Requests';
import { changeSession, readSession, type Move } from './Sessions';

export interface Bench {
  judge: JudgeService;
  adSlot: AdSlot | undefined;
  language: Language;
}

/** A session's latest call since the app started. It stays `pending` until its ad has closed too. */
export type CallState =
  | { status: 'pending'; call: JudgeCall; controller: AbortController }
  | { status: 'settled'; recess?: Recess };

const useCalls = create<Record<string, CallState | undefined>>(() => ({}));

export function useCall(sessionId: string): CallState | undefined {
  return useCalls((calls) => calls[sessionId]);
}

/** Resolves to the limit that the call ran into, if any. */
async function exchange(
  id: string,
  call: JudgeCall,
  bench: Bench,
  signal: AbortSignal
): Promise<Recess | undefined> {
  const asked = readSession(id);
  if (!asked || signal.aborted) return;
  const method = call.kind === 'turn' ? 'requestTurn' : 'requestVerdict';
  let recess: Recess | undefined;
  const answer = await attempt<JudgeAnswer>(() =>
    bench.judge[method](requestOf(asked), { language: bench.language, signal })
  ).catch((error: unknown) => {
    if (error instanceof RecessError) recess = error.recess;
    return null;
  });

  const current = readSession(id);
  if (!current || signal.aborted) return;
  const { session, followUp } = settleCall(current, call, answer, new Date());
  await changeSession(id, () => session);
  return followUp ? exchange(id, followUp, bench, signal) : recess;
}

async function fillTheWait(id: string, adSlot: AdSlot | undefined): Promise<void> {
  const mark = (adShown: boolean): Promise<boolean> =>
    changeSession(id, (session) => ({ ...session, adShown }));
  const hadOne = readSession(id)?.adShown ?? true;
  // Marked beforehand, since the app may be closed while the ad is up, and unmarked if it is skipped.
  const shown = await offerWaitAd(adSlot, hadOne, () => mark(true));
  if (!hadOne && !shown && readSession(id)?.adShown) await mark(false);
}

/**
 * Makes the learner's move, saves it, and then makes one attempt at the call that is due. While a
 * call is pending it does nothing, so a double tap sends once.
 */
export async function addressJudge(id: string, move: Move, bench: Bench): Promise<void> {
  if (useCalls.getState()[id]?.status === 'pending') return;
  const saved = changeSession(id, move);
  const session = readSession(id);
  const call = session && dueCall(session);
  if (!call) return;

  const controller = new AbortController();
  useCalls.setState({ [id]: { status: 'pending', call, controller } });
  await saved;
  const [recess] = await Promise.all([
    exchange(id, call, bench, controller.signal),
    fillTheWait(id, bench.adSlot),
  ]);
  useCalls.setState({
    [id]: controller.signal.aborted ? undefined : { status: 'settled', recess },
  });
}

/** Hangs up, without counting a failure. With no id, on every session. */
export function abandonCalls(sessionId?: string): void {
  for (const [id, state] of Object.entries(useCalls.getState())) {
    if (state?.status === 'pending' && id === (sessionId ?? id)) state.controller.abort();
  }
}
