import * as fc from 'fast-check';

import { decisivePoints, followPath, soundMoves, turningPoints } from '@core/cases';
import { anyFinishedPath, SEEDED } from '@test/builders/Graphs';
import { pathOf, sketchStory } from '@test/builders/Stories';

/** Walks every path, using nothing that the engine has derived. */
function bestByBruteForce(story, nodeId) {
  const { endingId, choices } = story.nodes.get(nodeId);
  if (endingId) return story.endings.find(({ id }) => id === endingId).rank;
  return Math.min(...choices.map(({ nextNodeId }) => bestByBruteForce(story, nextNodeId)));
}

test('turning points are exactly the steps where a brute-force search finds a better ending', () => {
  let flagged = 0;
  fc.assert(
    fc.property(anyFinishedPath, ({ story, path }) => {
      const trail = followPath(story, path);
      const reached = bestByBruteForce(story, trail.node.id);
      const expected = path.flatMap(({ nodeId, label }, index) => {
        const others = story.nodes.get(nodeId).choices.filter((choice) => choice.label !== label);
        const best = Math.min(
          ...others.map(({ nextNodeId }) => bestByBruteForce(story, nextNodeId))
        );
        return best < reached ? [[index, best, best]] : [];
      });
      const points = turningPoints(story, trail);
      expect(
        points.map(({ index, reachableRank, better }) => [
          index,
          reachableRank,
          bestByBruteForce(story, better.nextNodeId),
        ])
      ).toEqual(expected);
      flagged += points.length;
    }),
    SEEDED
  );
  expect(flagged).toBeGreaterThan(100);
});

test('the decisive points account for every rank lost, largest loss first', () => {
  fc.assert(
    fc.property(anyFinishedPath, ({ story, path }) => {
      const trail = followPath(story, path);
      const losses = decisivePoints(turningPoints(story, trail)).map((point) => point.ranksLost);
      expect(losses.reduce((sum, loss) => sum + loss, 0)).toBe(
        bestByBruteForce(story, trail.node.id) - bestByBruteForce(story, 's0')
      );
      expect(losses).toEqual([...losses].sort((a, b) => b - a));
    }),
    SEEDED
  );
});

describe('where several choices reach one rank', () => {
  const story = sketchStory({ start: ['next', 'next', 'next', 3], next: [1, 1, 1, 2] });
  story.nodes.get('start').advised = 'C';
  story.nodes.get('next').advised = 'B';
  const trailOf = (labels) => followPath(story, pathOf(story, labels));

  test('the advised one is held up as better', () => {
    expect(turningPoints(story, trailOf('D'))[0].better.label).toBe('C');
  });

  test('a slip that cost nothing is not praised, while there is something else to praise', () => {
    const praised = (labels) => soundMoves(story, trailOf(labels)).map(({ node }) => node.id);
    expect(praised('CB')).toEqual(['start', 'next']);
    expect(praised('AB')).toEqual(['next']);
    expect(praised('AA')).toEqual(['start', 'next']);
  });
});
