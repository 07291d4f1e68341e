import * as fc from 'fast-check';

import {
  finishedRuns,
  followPath,
  latestUnderWay,
  mapOf,
  pathTakenTo,
  recordRun,
  standingOf,
  startRun,
  tallyEndings,
} from '@core/cases';
import { progressAfter } from '@scripts/content/Playthroughs';
import { bundledStory } from '@scripts/content/ReadCase';
import { pathOf, sketchStory, STAMP } from '@test/builders/Stories';

const story = sketchStory({
  start: ['left', 'left', 'right', 3],
  left: ['deep', 2, 2, 3],
  right: ['deep', 'far', 3, 3],
  deep: [1, 2, 3, 3],
  far: [1, 2, 3, 3],
});
const after = (...runs) =>
  progressAfter(
    story,
    runs.map((labels) => pathOf(story, labels))
  );

test('an ending is found once, keeps its first date, and follows the latest path', () => {
  const reach = (progress, labels, day) =>
    recordRun(progress, startRun(story, STAMP, pathOf(story, labels)), new Date(day));
  const progress = reach(reach(undefined, 'AB', '2027-01-01'), 'BC', '2027-02-02');
  expect(progress.found).toEqual([
    { endingId: 'rank-2', firstFoundAt: '2027-01-01T00:00:00.000Z', path: pathOf(story, 'BC') },
  ]);
});

test.each([
  [[], 'new'],
  [['AB', 'A'], 'inProgress'],
  [['AB'], 'played'],
  [['AAA'], 'bestFound'],
  [['AAA', 'AB', 'D'], 'complete'],
])('after %j the case is %s', (runs, standing) => {
  expect(standingOf(story.def, after(...runs))).toBe(standing);
});

test('the run to continue is the active one that was played last', () => {
  const listing = (labels, day) => ({
    progress: progressAfter(story, [pathOf(story, labels)], new Date(day)),
  });
  const listings = [
    listing('A', '2027-01-01'),
    listing('C', '2027-01-03'),
    listing('D', '2027-01-05'),
    {},
  ];
  expect(latestUnderWay(listings)).toBe(listings[1]);
});

test('what is stored after 1,000 finished runs is bounded by the size of the case', () => {
  const lease = bundledStory('lease-deposit-fraud');
  const size = lease.nodes.size;
  const paths = fc
    .sample(fc.string({ unit: fc.constantFrom(...'ABCD'), minLength: size, maxLength: size }), {
      seed: 7,
      numRuns: 1000,
      unbiased: true,
    })
    .map((labels) => {
      const path = pathOf(lease, labels);
      return path.slice(0, followPath(lease, path).steps.length);
    });
  const progress = progressAfter(lease, paths);
  expect(progress.found).toHaveLength(lease.endings.length);
  expect(Object.keys(progress.seen).length).toBeLessThanOrEqual(size);
  expect(JSON.stringify(progress).length).toBeLessThan(size * 1000);
});

describe('the map', () => {
  const names = (stops) => stops.map(({ id }) => id).sort();

  test('names what was seen, marks its neighbours, and gives nothing further away', () => {
    const { stops, scenesSeen, scenes } = mapOf(story, after('AB'));
    expect(names(stops.filter(({ node }) => node))).toEqual(['end-2', 'left', 'start']);
    expect(names(stops.filter(({ node }) => !node))).toEqual(['deep', 'end-3', 'right']);
    expect([scenesSeen, scenes]).toEqual([2, 5]);
  });

  test('marks the latest path, and its decisive step only once the run has ended', () => {
    const { stops, links } = mapOf(story, after('CA', 'AB'));
    expect(links.filter(({ kind }) => kind === 'latest').map(({ to }) => to)).toEqual([
      'left',
      'end-2',
    ]);
    expect(names(stops.filter(({ decisive }) => decisive))).toEqual(['left']);

    const doomed = sketchStory({ start: ['lost', 1, 1, 1], lost: [2, 2, 3, 3] });
    expect(
      mapOf(doomed, progressAfter(doomed, [pathOf(doomed, 'A')])).stops.some(
        ({ decisive }) => decisive
      )
    ).toBe(false);
  });

  test('replays by the path really taken, and not to a scene never seen', () => {
    expect(pathTakenTo(story, after('AA', 'CA'), 'deep')).toEqual(pathOf(story, 'CA'));
    expect(pathTakenTo(story, after('AA'), 'start')).toEqual([]);
    expect(pathTakenTo(story, after('AA'), 'far')).toBeNull();
  });
});

test('a path broken by an update is reported as lost, and its ending stays found', () => {
  const updated = sketchStory(
    { start: ['right', 2, 2, 3], right: ['deep', 3, 3, 3], deep: [1, 2, 3, 3] },
    2
  );
  const progress = after('AAA');
  expect(finishedRuns(updated, progress)).toMatchObject([{ ending: { rank: 1 }, trail: null }]);
  expect(tallyEndings([{ def: updated.def, progress }])).toEqual({ found: 1, total: 3 });
  expect(pathTakenTo(updated, progress, 'deep')).toBeNull();
});
