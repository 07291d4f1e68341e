import { reportRequestSchema, verdictRequestSchema } from '@api/contract';
import {
  BLANK_BRIEF,
  draftReport,
  hasRoomForHearing,
  hasRoomForReport,
  listHearings,
  markSent,
  requestOf,
  restCase,
  scoreChange,
  scoreTrend,
  sendReply,
  submitBrief,
  writeDraft,
} from '@core/court';
import {
  HISTORY_BYTES,
  LARGEST_HEARING_BYTES,
  MAX_HEARINGS,
  REPORT_QUEUE_BYTES,
} from '@core/court/Capacity';
import { DRAFT_CEILINGS } from '@core/court/Limits';
import { answered, sampleHearingId, sampleHearings } from '@scripts/bench/Hearings';
import { coveringPaths, progressAfter } from '@scripts/content/Playthroughs';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';
import { decided, drafted, NOW, SCORED } from '@test/builders/Sessions';

const ID = sampleHearingId(0);
const COMPLAINT = { turnIndex: -1, reason: 'wrong_law', note: '가'.repeat(500) };

/** With each record's key and envelope. */
function storedBytes(...records) {
  const rows = records.map(
    (data) => `casefork/hearings/${ID}${JSON.stringify({ version: 1, data })}`
  );
  return Buffer.byteLength(rows.join(''));
}

/** Every stage of a hearing in which each text is as long as it may be. */
function largestLife(character) {
  const text = (length) => character.repeat(length);
  const overfill = (session, field) =>
    writeDraft(session, field, text(DRAFT_CEILINGS[field] / character.length), NOW);
  const stages = [overfill(overfill(drafted({ id: ID }), 'briefTitle'), 'briefBody')];
  const then = (move) => stages.push(move(stages.at(-1)));
  then((session) => submitBrief(session, { briefTitle: text(100), briefBody: text(4000) }, NOW));
  for (let turn = 0; turn < 7; turn += 1) {
    then((session) => overfill(answered(session, { text: text(2000) }, NOW), 'replyDraft'));
    then((session) => sendReply(session, text(1000), NOW));
  }
  const feedback = Object.fromEntries(Object.keys(SCORED.scores).map((name) => [name, text(400)]));
  then((session) =>
    answered(restCase(session, NOW), { ...SCORED, verdict: text(4000), feedback }, NOW)
  );
  return stages;
}

function fillWith(record, hasRoom) {
  const records = [];
  while (hasRoom(records, record)) records.push(record);
  return records;
}

describe.each(['가', '😀', '"', '\u0001'])('the largest hearing made of %j', (character) => {
  const stages = largestLife(character);
  const largest = stages.at(-1);

  test('is one that the server takes, and can be reported', () => {
    expect(verdictRequestSchema.parse(requestOf(largest)).turns).toHaveLength(13);
    expect(reportRequestSchema.safeParse(draftReport(ID, largest, COMPLAINT)).success).toBe(true);
  });

  test('never outgrows the room held for it', () => {
    for (const stage of stages)
      expect(storedBytes(stage)).toBeLessThanOrEqual(LARGEST_HEARING_BYTES);
  });

  test('keeps the history in its budget, finished one by one or all started first', () => {
    for (const admitted of [largest, drafted()]) {
      const grown = fillWith(admitted, hasRoomForHearing).map(() => largest);
      expect(grown.length).toBeGreaterThan(20);
      expect(storedBytes(...grown)).toBeLessThanOrEqual(HISTORY_BYTES);
    }
  });
});

test('large value: 100 hearings of 10,000 Hangul characters fit, and the next has to ask', () => {
  expect(fillWith(decided({ briefBody: '가'.repeat(10_000) }), hasRoomForHearing)).toHaveLength(
    100
  );
  const samples = Object.values(sampleHearings(100));
  expect(samples.map(({ turns, status }) => [turns.length, status])).toEqual(
    Array(100).fill([13, 'done'])
  );
  expect([hasRoomForHearing(samples.slice(1)), hasRoomForHearing(samples)]).toEqual([true, false]);
});

test('a full history, every answer reported and every case played leave matters a megabyte', () => {
  const report = draftReport(ID, largestLife('가').at(-1), COMPLAINT);
  const queue = fillWith(report, hasRoomForReport);
  expect(storedBytes(...queue)).toBeLessThanOrEqual(REPORT_QUEUE_BYTES);
  const sent = MAX_HEARINGS * 8 * storedBytes(markSent(report));
  const progress = CASE_IDS.map(bundledStory).map((story) =>
    progressAfter(story, coveringPaths(story))
  );
  const used = HISTORY_BYTES + REPORT_QUEUE_BYTES + sent + storedBytes(...progress);
  expect(6 * 2 ** 20 - used).toBeGreaterThan(2 ** 20);
});

test('a paste far past the limit leaves the draft as it was', () => {
  expect(writeDraft(drafted(), 'briefBody', '가'.repeat(1e6), NOW)).toEqual(drafted());
});

test('a score is compared with the one before it for the same case and seat', () => {
  const on = (day, overrides) =>
    decided({ id: `day-${day}`, updatedAt: `2027-01-0${day}T00:00:00.000Z`, ...overrides });
  const sessions = [
    on(5, { total: 58 }),
    on(1, { total: 0 }),
    on(2, { total: 90, role: 'prosecution' }),
    on(3, { total: 90, setupId: 'stalking' }),
    on(4, { total: null }),
  ];
  expect(scoreTrend(sessions, sessions[0]).map(({ total }) => total)).toEqual([0, 58]);
  expect(sessions.map((session) => scoreChange(sessions, session))).toEqual([
    58,
    null,
    null,
    null,
    null,
  ]);
});

test('a draft in which nothing was typed is not listed', () => {
  expect(listHearings([drafted(BLANK_BRIEF), drafted()])).toEqual([drafted()]);
});
