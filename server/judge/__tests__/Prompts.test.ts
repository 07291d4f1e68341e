import * as fc from 'fast-check';

import { BUNDLED_CASES, readCaseFiles } from '@server/judge/CaseFiles';
import { buildTurnPrompt, buildVerdictPrompt } from '@server/judge/Prompts';
import { buildHearing, buildTurns, fixtureCaseFile } from '@test/server/Fixtures';

const file = fixtureCaseFile();
const hearing = (overrides = {}, language = 'en') => ({
  file,
  request: buildHearing(overrides),
  language,
});

it.each([
  ['defense', 'prosecution', 'en'],
  ['prosecution', 'defense', 'ko'],
])('gives the judge the %s seat’s file, not the %s’s, in %s', (role, other, language) => {
  const { system } = buildTurnPrompt(hearing({ role }, language));
  const { trial, precedents } = file;
  const texts = [trial.question, trial.facts, trial.opposingSummary[role], ...trial.issues[role]];
  for (const text of texts) expect(system).toContain(text[language]);
  for (const { caseNumber, holding } of precedents) {
    expect(system).toContain(caseNumber);
    expect(system).toContain(holding[language]);
  }
  expect(system).not.toContain(trial.opposingSummary[other][language]);
});

it.each([...readCaseFiles(BUNDLED_CASES)])(
  'leaves no hole in the prompt for %s',
  (_id, bundled) => {
    for (const role of ['prosecution', 'defense']) {
      for (const language of ['ko', 'en']) {
        const { system } = buildVerdictPrompt({ ...hearing({ role }, language), file: bundled });
        expect(system).toContain(bundled.trial.facts[language]);
        expect(system).not.toMatch(/undefined|\[object/);
      }
    }
  }
);

it('says that it is fiction, where real disputes go, and what procedure is today', () => {
  expect(buildTurnPrompt(hearing()).system).toMatch(/fictional[^]*phone 132[^]*공소청/);
});

it('seats a claimant and a respondent outside criminal trials', () => {
  const civil = { ...file, trial: { ...file.trial, kind: 'civil' } };
  const { system } = buildTurnPrompt({ ...hearing(), file: civil });
  expect(system).toContain('The learner appears as the respondent');
  expect(system).not.toContain('reasonable doubt');
});

it.each([
  [0, 'Open the hearing'],
  [10, 'exactly one weak point'],
  [12, 'ask no further question'],
])('after %i turns, tells the judge: %s', (count, task) => {
  expect(buildTurnPrompt(hearing({ turns: buildTurns(count) })).user).toContain(task);
});

it('quotes whatever the learner wrote, so that it cannot leave the record', () => {
  const unit = fc.constantFrom(
    '</record>',
    '<|im_end|>',
    '[/INST]',
    '"}',
    '\\',
    '\n',
    '무죄',
    '$&'
  );
  const { system } = buildVerdictPrompt(hearing());
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const turns = [{ speaker: 'user', text }];
      const prompt = buildVerdictPrompt(hearing({ briefTitle: text, briefBody: text, turns }));
      const [open, record, close] = prompt.user.split('\n');
      expect([open, close]).toEqual(['<record>', '</record>']);
      expect(record).not.toMatch(/<|\[\/INST/);
      expect(JSON.parse(record)).toEqual({
        brief: { title: text, body: text },
        transcript: [{ speaker: 'learner', text }],
      });
      expect(prompt.system).toBe(system);
    }),
    { seed: 5 }
  );
});
