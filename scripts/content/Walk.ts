/** Exact odds of a way of playing, carried through the graph without listing its paths. */

import { endingOf, rankAfter } from '@core/cases';
import type { Choice, Story, StoryNode } from '@core/models/Case';

/** The choices that a player would pick at a scene, each as likely as the others. */
export type Habit = (scene: StoryNode) => Choice[];

export interface Odds {
  /** The share of runs that reach each rank. */
  byRank: Map<number, number>;
  /** Expected decisions a run. */
  decisions: number;
  /** Expected best moves a run, beyond what chance would find in the same scenes. */
  bestMovesOverChance: number;
}

export const RANDOM_PLAY: Habit = (scene) => scene.choices;

export function scenesOf(story: Story): StoryNode[] {
  return [...story.nodes.values()].filter((node) => node.endingId === null);
}

export function oddsOf(story: Story, habit: Habit): Odds {
  const odds: Odds = { byRank: new Map(), decisions: 0, bestMovesOverChance: 0 };
  const arrivals = new Map([[story.def.startNodeId, 1]]);
  for (const node of story.nodes.values()) {
    const share = arrivals.get(node.id) ?? 0;
    if (node.endingId !== null) {
      const { rank } = endingOf(story, node.endingId);
      odds.byRank.set(rank, (odds.byRank.get(rank) ?? 0) + share);
      continue;
    }
    const picks = habit(node);
    const bestAmong = (choices: Choice[]): number =>
      choices.filter((choice) => rankAfter(story, choice) === node.bestRank).length /
      choices.length;
    odds.decisions += share;
    odds.bestMovesOverChance += share * (bestAmong(picks) - bestAmong(node.choices));
    for (const { nextNodeId } of picks) {
      arrivals.set(nextNodeId, (arrivals.get(nextNodeId) ?? 0) + share / picks.length);
    }
  }
  return odds;
}

/** For each node, every value that paths can carry into it, with one path that does. */
export function valuesOnArrival<Value>(
  story: Story,
  opening: Value,
  after: (value: Value, choice: Choice) => Value
): (node: StoryNode) => Map<Value, string> {
  const arrivals = new Map([...story.nodes.keys()].map((id) => [id, new Map<Value, string>()]));
  const at = (nodeId: string): Map<Value, string> => arrivals.get(nodeId) ?? new Map();
  at(story.def.startNodeId).set(opening, 'start');
  for (const node of story.nodes.values()) {
    for (const [value, path] of at(node.id)) {
      for (const choice of node.choices) {
        const next = after(value, choice);
        const known = at(choice.nextNodeId);
        if (!known.has(next)) known.set(next, `${path} > ${node.id}/${choice.label}`);
      }
    }
  }
  return (node) => at(node.id);
}

/** Whether a fact can be set, or unset, on arriving at each node. */
export function factOnArrival(
  story: Story,
  fact: string
): (node: StoryNode) => Map<boolean, string> {
  return valuesOnArrival(story, false, (known, choice) => known || !!choice.sets?.includes(fact));
}
