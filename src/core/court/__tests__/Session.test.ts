import * as fc from 'fast-check';

import {
  dueCall,
  hasFloor,
  insertWords,
  misfitOf,
  restCase,
  sendReply,
  settleCall,
  submitBrief,
  writeDraft,
} from '@core/court';
import { REPLY_LENGTH } from '@core/court/Limits';
import { SEEDED } from '@test/builders/Graphs';
import { BRIEF, drafted, inHearing, NOW, SCORED } from '@test/builders/Sessions';

const UNSCORED = { verdict: 'First text.', scores: null };

const anyEvents = fc.array(
  fc.tuple(
    fc.oneof(
      ...Object.entries({
        reply: 12,
        answer: 12,
        echo: 4,
        retry: 6,
        restart: 2,
        fail: 2,
        unscored: 3,
        rest: 1,
      }).map(([event, weight]) => ({ arbitrary: fc.constant(event), weight }))
    ),
    fc.nat()
  ),
  { maxLength: 120, size: 'max' }
);

/** Any call in the air may land at any time, and `echo` makes one land without leaving the air. */
function live(events) {
  let session = submitBrief(drafted(), BRIEF, NOW);
  let inTheAir = [dueCall(session)];
  const seen = { accepted: [], followUps: 0, states: [session] };
  for (const [step, [event, pick]] of events.entries()) {
    if (event === 'restart') {
      [session, inTheAir] = [JSON.parse(JSON.stringify(session)), []];
    } else if (['reply', 'rest', 'retry'].includes(event)) {
      if (event === 'reply' && hasFloor(session)) seen.accepted.push(`Reply ${step}`);
      if (event === 'reply') session = sendReply(session, `Reply ${step}`, NOW);
      if (event === 'rest') session = restCase(session, NOW);
      if (dueCall(session)) inTheAir.push(dueCall(session));
    } else if (inTheAir.length > 0) {
      const call = inTheAir[pick % inTheAir.length];
      if (event !== 'echo') inTheAir.splice(pick % inTheAir.length, 1);
      const verdict = event === 'unscored' ? UNSCORED : SCORED;
      const answer = call.kind === 'turn' ? { text: `After ${call.turnCount}` } : verdict;
      const settled = settleCall(session, call, event === 'fail' ? null : answer, NOW);
      session = settled.session;
      if (settled.followUp) {
        inTheAir.push(settled.followUp);
        seen.followUps += 1;
      }
    }
    seen.states.push(session);
  }
  return { session, ...seen };
}

const always = (check) => () =>
  fc.assert(
    fc.property(anyEvents, (events) => check(live(events))),
    SEEDED
  );

describe('in any order of sends, failures, restarts, and late or repeated answers', () => {
  test(
    'no reply is lost or doubled, and each has its own answer',
    always(({ session, accepted }) => {
      const expected = [
        'After 0',
        ...accepted.flatMap((reply, index) => [reply, `After ${2 * index + 2}`]),
      ];
      const said = session.turns.map(({ text }) => text);
      expect([expected, expected.slice(0, -1)]).toContainEqual(said);
      expect(accepted.length).toBeLessThanOrEqual(6);
      expect(session.turns.map(({ aiGenerated }) => aiGenerated)).toEqual(
        said.map((_, index) => index % 2 === 0)
      );
    })
  );

  test(
    'a session fails at exactly its third failure, keeps its brief, and then never changes',
    always(({ session, states }) => {
      expect(session).toMatchObject(BRIEF);
      const failed = states.filter(({ status }) => status === 'failed');
      expect(failed).toEqual(states.filter(({ failures }) => failures >= 3));
      expect(failed).toEqual(failed.map(() => ({ ...session, failures: 3 })));
    })
  );

  test(
    'scores are asked for again at most once, and a scored verdict is final',
    always(({ session, states, followUps }) => {
      expect(followUps).toBeLessThanOrEqual(1);
      expect(states.find(({ total }) => total !== null) ?? session).toEqual(session);
      expect(session.verdict !== null).toBe(session.status === 'done');
    })
  );

  test('the orders tried reach every status, the reply limit and the second ask', () => {
    const lives = fc.sample(anyEvents, SEEDED).map(live);
    expect(new Set(lives.map(({ session }) => session.status)).size).toBe(4);
    expect(lives.some(({ accepted }) => accepted.length === 6)).toBe(true);
    expect(lives.some(({ followUps }) => followUps === 1)).toBe(true);
  });
});

describe('a verdict without scores', () => {
  const rested = restCase(inHearing(1, { failures: 2 }), NOW);
  const { session, followUp } = settleCall(rested, dueCall(rested), UNSCORED, NOW);

  test('gives way to a second that has them, added up', () => {
    expect(settleCall(session, followUp, SCORED, NOW).session).toMatchObject({
      ...SCORED,
      total: 75,
    });
  });

  test.each([[null], [{ verdict: 'Second text.', scores: null }]])(
    'stands when the second answer is %j, which is no failure',
    (second) => {
      expect(settleCall(session, followUp, second, NOW)).toEqual({
        session: expect.objectContaining({ ...UNSCORED, status: 'done', failures: 2, total: null }),
      });
    }
  );
});

test('a failure leaves the status as it was', () => {
  for (const session of [sendReply(inHearing(), 'Yes.', NOW), restCase(inHearing(), NOW)]) {
    expect(settleCall(session, dueCall(session), null, NOW).session).toEqual({
      ...session,
      failures: 1,
    });
  }
});

test.each([
  ['가', '가'.repeat(200), 'hearing'],
  ['가'.repeat(100), '가'.repeat(4000).normalize('NFD'), 'hearing'],
  [' ', '가'.repeat(200), 'drafting'],
  ['가'.repeat(101), '가'.repeat(200), 'drafting'],
  ['가', ` ${'가'.repeat(199)}\n`, 'drafting'],
  ['가', '가'.repeat(4001), 'drafting'],
])('a brief is held to its limits: %#', (briefTitle, briefBody, status) => {
  expect(submitBrief(drafted(), { briefTitle, briefBody }, NOW).status).toBe(status);
});

test('a reply is 1 to 1,000 characters, and sending it empties the draft', () => {
  const session = writeDraft(inHearing(), 'replyDraft', 'Typed', NOW);
  expect(sendReply(session, ' \n', NOW)).toBe(session);
  expect(sendReply(session, '가'.repeat(1001), NOW)).toBe(session);
  expect(misfitOf('가'.repeat(1003), REPLY_LENGTH)).toEqual({ kind: 'long', count: 3 });
  expect(sendReply(session, `${'가'.repeat(999)}😀`, NOW).replyDraft).toBe('');
});

test('a submitted brief cannot be rewritten', () => {
  expect(writeDraft(inHearing(), 'briefBody', 'Other', NOW)).toEqual(inHearing());
});

test.each([
  ['', Infinity, 'X ', 2],
  ['See', Infinity, 'See X ', 6],
  ['See and more', 4, 'See X and more', 6],
  ['So ().', 4, 'So (X).', 5],
])('a citation goes into "%s" at %d', (before, at, text, caret) => {
  expect(insertWords(before, at, 'X')).toEqual({ text, caret });
});
