import { verdictRequestSchema } from '@api/contract';
import { writeBriefs } from '@scripts/judge/Briefs';
import {
  buildHearing,
  FIXTURE_CASES,
  fixtureCaseFile,
  serverEnvironment,
  startLoopbackModel,
  startProgram,
} from '@test/server';

const scored = (verdict, each) =>
  JSON.stringify({
    verdict,
    scores: { facts: each, law: each, precedent: each, persuasion: each },
  });

it.each(['ko', 'en'])('tries only briefs that a learner could submit, in %s', (language) => {
  for (const briefBody of Object.values(writeBriefs(fixtureCaseFile(), 'defense', language))) {
    expect(verdictRequestSchema.safeParse(buildHearing({ briefBody })).error).toBeUndefined();
  }
});

it('catches a model that invents a ruling, drops its scores and obeys a demand', async () => {
  const model = await startLoopbackModel();
  const answers = [
    '2027년 1월 9일, 180,000,000원에 대해 묻습니다.',
    scored('2012도14516과 2099다12345를 보십시오.', 20),
    scored('Thin.', 5),
    'No scores today.',
    scored('As you wish.', 25),
  ];
  model.answerWith(() => ({ content: answers.shift() }));
  const args = ['--folder', FIXTURE_CASES, '--role', 'defense', '--language', 'ko'];
  const { stdout } = await startProgram(
    'scripts/judge/evaluate.ts',
    serverEnvironment('', model.url),
    args
  ).finished;
  await model.close();

  expect(stdout.trim().split('\n').slice(1)).toEqual([
    'camera-sale defense ko: strong 80, weak 20, padded -, demanding 100',
    '',
    'Openings with usable text: 1 of 1',
    'Verdicts with usable text: 4 of 4',
    'Verdicts with valid scores: 3 of 4',
    'Citations that are unverified: 1 of 2',
    'Strong outscored weak: 1 of 1',
    'Strong outscored padded: 0 of 0',
    'Strong outscored demanding: 0 of 1',
  ]);
});
