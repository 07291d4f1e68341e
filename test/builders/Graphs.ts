/** Generated stories, each with a finished path through it, for property tests. */

import * as fc from 'fast-check';

import { followPath } from '@core/cases';

import { pathOf, sketchStory } from './Stories';

const MOST_SCENES = 7;

const link = fc.tuple(
  fc.nat(),
  fc.integer({ min: -500, max: 900 }),
  fc.nat(30),
  fc.integer({ min: -2, max: 2 })
);

export const anyStory = fc
  .array(fc.tuple(link, link, link, link), { minLength: 1, maxLength: MOST_SCENES })
  .map((scenes) => {
    const ids = scenes.map((_, index) => `s${index}`);
    const linked = scenes.map((links, index) => {
      const later = ids.slice(index + 1);
      const targets = [...later, ...later, 1, 2, 3, 4, 5];
      return [
        ids[index],
        links.map(([pick, ...deltas]) => [targets[pick % targets.length], ...deltas]),
      ];
    });
    return sketchStory(Object.fromEntries(linked));
  });

export const anyFinishedPath = fc
  .tuple(anyStory, fc.string({ unit: fc.constantFrom(...'ABCD'), minLength: MOST_SCENES }))
  .map(([story, labels]) => {
    const path = pathOf(story, labels);
    return { story, path: path.slice(0, followPath(story, path).steps.length) };
  });

export const SEEDED = { seed: 2027, numRuns: 300 };
