import { existsSync } from 'node:fs';

import { citeStatute } from '@content/Acts';
import { CATALOGUE } from '@content/Catalogue';
import {
  buildStory,
  decisivePoints,
  followPath,
  soundMoves,
  startRun,
  takeStep,
  turningPoints,
} from '@core/cases';
import { coveringPaths } from '@scripts/content/Playthroughs';
import { CASE_IDS } from '@scripts/content/ReadCase';
import { STAMP } from '@test/builders/Stories';

test('the catalogue lists every case folder once', () => {
  expect(CATALOGUE.map(({ def }) => def.id).sort()).toEqual([...CASE_IDS].sort());
});

describe.each(CATALOGUE)('$def.id', ({ def, loadPack }) => {
  test('it has a cover, and its line loads its own scenes', async () => {
    expect(existsSync(def.artUri)).toBe(true);
    expect((await loadPack()).trial.id).toBe(def.id);
  });

  test('the engine reaches every ending, and each has something to teach', async () => {
    const story = buildStory(def, await loadPack());
    const runs = coveringPaths(story).map((path) =>
      path.reduce((run, step) => takeStep(story, run, step), startRun(story, STAMP))
    );
    expect(new Set(runs.map((run) => run.endingId))).toEqual(new Set(def.endingIds));

    for (const { path, endingId } of runs) {
      const trail = followPath(story, path);
      const cards =
        endingId === def.endingIds[0]
          ? soundMoves(story, trail)
          : decisivePoints(turningPoints(story, trail));
      expect(cards).not.toHaveLength(0);
    }
  });
});

test('a statute is cited as each language writes it', () => {
  const statute = { act: '주택임대차보호법', article: '3의3' };
  expect(citeStatute(statute, 'ko')).toBe('주택임대차보호법 제3조의3');
  expect(citeStatute(statute, 'en')).toBe('Housing Lease Protection Act, Article 3-3');
});
