/** Mock-court sessions at each stage, reached by the real rules. */

import { restCase, sendReply, startSession, submitBrief } from '@core/court';
import { answered } from '@scripts/bench/Hearings';

export const NOW = new Date('2027-01-05T03:00:00Z');

export const BRIEF = {
  briefTitle: 'A bad debt is not fraud',
  briefBody:
    'The court should acquit. Intent is judged at the time of payment, and on that day the landlord owned eight flats, drew a salary and had repaid five tenants. He cleared the tax as agreed and paid interest for twenty months. Prices fell afterwards.',
};

export const SCORED = {
  verdict: 'The court finds for the defense.',
  scores: { facts: 20, law: 18, precedent: 15, persuasion: 22 },
  feedback: { facts: 'Well chosen.' },
};

export function drafted(overrides = {}) {
  const seat = { setupId: 'lease-deposit-fraud', role: 'defense' };
  return { ...startSession('one', { ...seat, ...BRIEF }, NOW), ...overrides };
}

/** With the floor, after this many replies and the judge's answer to each. */
export function inHearing(replies = 0, overrides = {}) {
  let session = answered(submitBrief(drafted(), BRIEF, NOW), { text: 'Opening.' }, NOW);
  for (let count = 1; count <= replies; count += 1) {
    session = answered(sendReply(session, `Reply ${count}`, NOW), { text: `Answer ${count}` }, NOW);
  }
  return { ...session, ...overrides };
}

export function decided(overrides = {}, verdict = SCORED) {
  return { ...answered(restCase(inHearing(1), NOW), verdict, NOW), ...overrides };
}
