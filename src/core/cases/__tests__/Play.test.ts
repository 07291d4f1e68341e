import * as fc from 'fast-check';

import {
  followPath,
  moodOf,
  partingOf,
  repairRun,
  shownCost,
  shownDay,
  startRun,
  takeStep,
} from '@core/cases';
import { anyFinishedPath, anyStory, SEEDED } from '@test/builders/Graphs';
import { pathOf, sketchStory, STAMP } from '@test/builders/Stories';

const SCENES = {
  start: [['middle', -5000, 3, -2], ['middle', 300_000, 14, 2], ['late', 0, 40], 3],
  middle: [['late', 8000, 1, 1], ['late', 0, 0, 2], 2, 3],
  late: [[1, 0, 0, 2], 2, 3, 3],
};
const story = sketchStory(SCENES);
const runAfter = (labels) => startRun(story, STAMP, pathOf(story, labels));

describe('meters', () => {
  test('a choice adds its deltas, and the counter starts on day 1', () => {
    expect(shownDay(runAfter(''))).toBe(1);
    const run = takeStep(story, runAfter(''), { nodeId: 'start', label: 'B' });
    expect([shownCost(run), shownDay(run), moodOf(run), run.currentNodeId]).toEqual([
      300_000,
      15,
      'angry',
      'middle',
    ]);
  });

  test('cost is kept unfloored and shown floored', () => {
    expect([runAfter('A').cost, shownCost(runAfter('A')), shownCost(runAfter('AA'))]).toEqual([
      -5000, 0, 3000,
    ]);
  });

  test('emotion is clamped at every step, and only an ending reconciles', () => {
    expect(['A', 'AA', 'BA', 'BBA'].map((labels) => moodOf(runAfter(labels)))).toEqual([
      'calm',
      'annoyed',
      'hostile',
      'hostile',
    ]);
    expect(runAfter('BBA').emotion).toBe(4);
    expect(moodOf(runAfter('BBA'), { reconciled: true })).toBe('reconciled');
  });

  test('a story knows the earliest day of each node, and the most that a path can cost and take', () => {
    expect(['start', 'middle', 'late'].map((id) => story.nodes.get(id).day)).toEqual([1, 4, 4]);
    expect(story.ceiling).toEqual({ cost: 308_000, days: 40 });
  });
});

test('a repeated step does not answer the next scene, and an ended run takes none', () => {
  const [going, ended] = [runAfter('B'), runAfter('D')];
  expect(takeStep(story, going, { nodeId: 'start', label: 'B' })).toBe(going);
  expect(ended).toMatchObject({ status: 'ended', endingId: 'rank-3' });
  expect(takeStep(story, ended, { nodeId: ended.currentNodeId, label: 'A' })).toBe(ended);
});

test('a replay stands exactly where the first run stood', () => {
  fc.assert(
    fc.property(anyFinishedPath, ({ story: generated, path }) => {
      path.reduce(
        (run, step, index) => {
          expect(startRun(generated, STAMP, path.slice(0, index))).toEqual(run);
          return takeStep(generated, run, step);
        },
        startRun(generated, STAMP)
      );
    }),
    SEEDED
  );
});

test('two runs part at the first scene where they chose differently', () => {
  const trailOf = (labels) => followPath(story, pathOf(story, labels));
  expect(
    partingOf(trailOf('BAA'), trailOf('BC')).map(({ node, choice }) => node.id + choice.label)
  ).toEqual(['middleA', 'middleC']);
  expect(partingOf(trailOf('BC'), trailOf('BC'))).toBeNull();
});

describe('after a content update', () => {
  test('an unchanged case leaves the run as it is', () => {
    const run = runAfter('BA');
    expect(repairRun(story, run)).toBe(run);
  });

  test('a run whose node was removed goes back to the last step that exists', () => {
    const updated = sketchStory(
      {
        start: [1, ['middle', 300_000, 14], 2, 3],
        middle: ['other', 2, 2, 3],
        other: [1, 2, 3, 3],
      },
      2
    );
    expect(repairRun(updated, runAfter('BA'))).toMatchObject({
      currentNodeId: 'middle',
      path: pathOf(story, 'B'),
      cost: 300_000,
      caseVersion: 2,
    });
  });

  test('a run that still exists gets the new deltas', () => {
    const updated = sketchStory({ ...SCENES, start: [3, ['middle', 100, 2], 3, 3] }, 2);
    expect(repairRun(updated, runAfter('B'))).toMatchObject({
      currentNodeId: 'middle',
      cost: 100,
      days: 2,
    });
  });

  test('whatever changed, an active run stays active on a scene that it had stood on', () => {
    fc.assert(
      fc.property(anyFinishedPath, anyStory, ({ story: before, path }, after) => {
        const repaired = repairRun(after, startRun(before, STAMP, path.slice(0, -1)));
        expect(repaired.status).toBe('active');
        expect(repaired.path).toEqual(path.slice(0, repaired.path.length));
        expect(repaired.currentNodeId).toBe(path[repaired.path.length].nodeId);
        expect(followPath(after, repaired.path)).toMatchObject({
          intact: true,
          node: { id: repaired.currentNodeId },
        });
      }),
      SEEDED
    );
  });
});
