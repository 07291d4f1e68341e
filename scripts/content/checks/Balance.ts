/** The rows about how a case plays: Depth, Branching, Stakes, Odds, Second chances and Emotion. */

import { metersAfter, nodeOf, OPENING_METERS, rankAfter } from '@core/cases';
import type { Choice, Story, StoryNode } from '@core/models/Case';
import { percent, unless, type Fault } from '@scripts/content/Fault';
import { oddsOf, RANDOM_PLAY, scenesOf, valuesOnArrival, type Odds } from '@scripts/content/Walk';

export interface Balance {
  random: Odds;
  /** Every number of decisions that a run can have, each with one such path. */
  depths: Map<number, string>;
  meanDestinations: number;
  /** The share of scenes whose choices differ in best reachable rank. */
  stakes: number;
  openingsToBest: number;
  finalEmotions: number[];
}

function distinct(scene: StoryNode, of: (choice: Choice) => string | number): number {
  return new Set(scene.choices.map(of)).size;
}

const destinations = (scene: StoryNode): number => distinct(scene, (choice) => choice.nextNodeId);

export function balanceOf(story: Story): Balance {
  const scenes = scenesOf(story);
  const atEndings = (after: (value: number, choice: Choice) => number): Map<number, string> => {
    const at = valuesOnArrival(story, 0, after);
    return new Map(
      [...story.nodes.values()].flatMap((node) => (node.endingId === null ? [] : [...at(node)]))
    );
  };
  const emotions = atEndings(
    (emotion, choice) => metersAfter({ ...OPENING_METERS, emotion }, choice).emotion
  );
  const rank = (choice: Choice): number => rankAfter(story, choice);
  return {
    random: oddsOf(story, RANDOM_PLAY),
    depths: atEndings((depth) => depth + 1),
    meanDestinations: scenes.reduce((sum, scene) => sum + destinations(scene), 0) / scenes.length,
    stakes: scenes.filter((scene) => distinct(scene, rank) > 1).length / scenes.length,
    openingsToBest: nodeOf(story, story.def.startNodeId).choices.filter(
      (choice) => rank(choice) === 1
    ).length,
    finalEmotions: [...emotions.keys()].sort(),
  };
}

function checkScene(scene: StoryNode): Fault[] {
  const effect = ({ nextNodeId, costDelta, daysDelta, emotionDelta }: Choice): string =>
    [nextNodeId, costDelta, daysDelta, emotionDelta].join();
  return [
    ...unless(destinations(scene) >= 2, 'Branching', scene.id, 'every choice leads to one node'),
    ...scene.choices.flatMap((choice) => {
      const first = scene.choices.find((other) => effect(other) === effect(choice));
      return unless(
        first === choice,
        'Branching',
        `${scene.id}/${choice.label}`,
        `has the destination and all three deltas of ${first?.label}`
      );
    }),
  ];
}

export function checkBalance(story: Story): Fault[] {
  const { random, depths, meanDestinations, stakes, openingsToBest, finalEmotions } =
    balanceOf(story);
  return [
    ...[...depths].flatMap(([depth, path]) =>
      unless(depth >= 4, 'Depth', 'case', `${path} ends after ${depth} decisions, needs 4`)
    ),
    ...unless(
      random.decisions >= 6,
      'Depth',
      'case',
      `random play averages ${random.decisions.toFixed(2)} decisions, needs 6`
    ),
    ...scenesOf(story).flatMap(checkScene),
    ...unless(
      meanDestinations >= 2.5,
      'Branching',
      'case',
      `scenes average ${meanDestinations.toFixed(2)} destinations, needs 2.5`
    ),
    ...unless(
      stakes >= 0.5,
      'Stakes',
      'case',
      `choices differ in best reachable rank in ${percent(stakes)} of scenes, needs half`
    ),
    ...story.endings.flatMap(({ id, rank }) => {
      const share = random.byRank.get(rank) ?? 0;
      const most = rank === 1 ? 0.2 : 0.45;
      return unless(
        share >= 0.01 && share <= most,
        'Odds',
        id,
        `random play reaches rank ${rank} in ${percent(share)} of runs, needs 1% to ${percent(most)}`
      );
    }),
    ...unless(
      openingsToBest >= 2,
      'Second chances',
      story.def.startNodeId,
      `${openingsToBest} opening choice keeps rank 1 reachable, needs 2`
    ),
    ...unless(
      finalEmotions.length >= 3,
      'Emotion',
      'case',
      `runs end only on ${finalEmotions.join(' or ')}, needs 3 values`
    ),
  ];
}
