import { verdictResponseSchema } from '@api/contract';
import {
  createScriptedJudge,
  INVENTED_CASE_NUMBER,
  SCRIPTED_MARK,
  SLOW_JUDGE_MS,
} from '@test/judge';
import { buildHearing, buildTurns, fixtureCaseFile } from '@test/server/Fixtures';

const file = fixtureCaseFile();
const english = { language: 'en' };

let mode;
const judge = createScriptedJudge({ loadCase: async () => file, getMode: () => mode });

beforeEach(() => {
  mode = 'canned';
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it.each(['ko', 'en'])(
  'holds a whole hearing on the case in %s, and says it is scripted',
  async (language) => {
    const lines = [];
    for (let count = 0; count <= 12; count += 2) {
      lines.push(
        (await judge.requestTurn(buildHearing({ turns: buildTurns(count) }), { language })).text
      );
    }
    const answer = await judge.requestVerdict(buildHearing({ turns: buildTurns(13) }), {
      language,
    });

    expect(new Set(lines).size).toBe(7);
    expect(lines[0]).toContain(file.trial.opposingSummary.defense[language]);
    expect(lines[1]).toContain(file.trial.issues.defense[0][language]);
    for (const text of [...lines, answer.verdict]) expect(text).toContain(SCRIPTED_MARK[language]);
    expect(verdictResponseSchema.parse(answer)).toEqual(answer);
  }
);

it('scores a brief higher once it cites a ruling', async () => {
  const plain = buildHearing();
  const citing = buildHearing({ briefBody: `${plain.briefBody} 2012도14516` });
  const [before, after] = [
    await judge.requestVerdict(plain, english),
    await judge.requestVerdict(citing, english),
  ];
  expect(after.scores.precedent).toBeGreaterThan(before.scores.precedent);
});

it('reads its mode at each call', async () => {
  mode = 'error';
  await expect(judge.requestTurn(buildHearing(), english)).rejects.toThrow('error');
  mode = 'malformed';
  expect(await judge.requestVerdict(buildHearing(), english)).toEqual({
    verdict: expect.any(String),
    scores: null,
  });
  mode = 'invented';
  expect((await judge.requestTurn(buildHearing(), english)).text).toContain(INVENTED_CASE_NUMBER);
});

it.each([
  ['slow', SLOW_JUDGE_MS, 'answered'],
  ['timeout', 30_000, 'failed'],
])('when %s, has after %i ms %s', async (chosen, delay, expected) => {
  mode = chosen;
  let outcome = 'waiting';
  judge.requestTurn(buildHearing(), english).then(
    () => (outcome = 'answered'),
    () => (outcome = 'failed')
  );
  await jest.advanceTimersByTimeAsync(delay - 1);
  expect(outcome).toBe('waiting');
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome).toBe(expected);
});

it('stops waiting when the call is cancelled', async () => {
  mode = 'slow';
  const controller = new AbortController();
  const call = judge.requestTurn(buildHearing(), { ...english, signal: controller.signal });
  controller.abort();
  await expect(call).rejects.toThrow('cancelled');
});
