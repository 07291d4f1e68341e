import * as fc from 'fast-check';

import {
  reportRequestSchema,
  turnRequestSchema,
  verdictRequestSchema,
  verdictResponseSchema,
} from '@api/contract';
import { textLength } from '@core/text';
import { buildHearing, buildTurns } from '@test/server/Fixtures';

const acceptsReply = (text) =>
  turnRequestSchema.safeParse(
    buildHearing({ turns: [...buildTurns(1), { speaker: 'user', text }] })
  ).success;

describe('lengths', () => {
  it('takes 999 syllables and an emoji as 1,000 characters, and no more', () => {
    expect(acceptsReply(`${'가'.repeat(999)}😀`)).toBe(true);
    expect(acceptsReply(`${'가'.repeat(1000)}😀`)).toBe(false);
  });

  it('measures pasted, decomposed Hangul as the syllables it shows', () => {
    const briefBody = `\n ${'풋'.repeat(4000).normalize('NFD')} \n`;
    expect(turnRequestSchema.parse(buildHearing({ briefBody })).briefBody).toBe('풋'.repeat(4000));
  });

  it('agrees with the app’s counter on any text near the limit', () => {
    const unit = fc.constantFrom(
      '가',
      '각'.normalize('NFD'),
      '😀',
      ' ',
      '\n',
      '\0',
      '\ud83d',
      'e\u0301'
    );
    fc.assert(
      fc.property(fc.string({ unit }), fc.string({ unit }), (head, tail) => {
        const text = head + '가'.repeat(994) + tail;
        expect(acceptsReply(text)).toBe(textLength(text) <= 1000);
      }),
      { seed: 5 }
    );
  });
});

describe('turn counts', () => {
  it('allows a verdict on a full hearing, but no further turn', () => {
    const full = buildHearing({ turns: buildTurns(13) });
    expect(verdictRequestSchema.safeParse(full).success).toBe(true);
    expect(turnRequestSchema.safeParse(full).success).toBe(false);
    expect(turnRequestSchema.safeParse(buildHearing({ turns: buildTurns(12) })).success).toBe(true);
  });

  it('refuses a seventh reply', () => {
    const turns = Array(7).fill({ speaker: 'user', text: '무죄입니다' });
    expect(verdictRequestSchema.safeParse(buildHearing({ turns })).success).toBe(false);
  });
});

it('takes a report of four fields, with the reason as the sheet words it', () => {
  const report = { sessionId: 's1', turnIndex: -1, reason: 'wrong law', note: '' };
  expect(reportRequestSchema.parse(report)).toEqual({ ...report, reason: 'wrong_law' });
});

it('keeps a verdict’s text when its scores or feedback are bad', () => {
  const scores = { facts: 26, law: 1, precedent: 1, persuasion: 1 };
  expect(verdictResponseSchema.parse({ verdict: '무죄', scores, feedback: 3 })).toEqual({
    verdict: '무죄',
    scores: null,
  });
});
