/** Where another choice could have reached a better ending, and where the learner chose well. */

import type { Choice, Story } from '@core/models/Case';

import { nodeOf } from './Story';
import type { Trail, TrailStep } from './Trail';

export interface TurningPoint extends TrailStep {
  /** The other choice that reaches the best rank; of equals, the one that the scene advises. */
  better: Choice;
  reachableRank: number;
  /** How many ranks the choice taken put out of reach. Above zero, the step was decisive. */
  ranksLost: number;
}

/** The best rank that can still be reached after a choice. */
export function rankAfter(story: Story, choice: Choice): number {
  return nodeOf(story, choice.nextNodeId).bestRank;
}

/** In path order: each step where another choice can beat the best rank left at the trail's end. */
export function turningPoints(story: Story, trail: Trail): TurningPoint[] {
  return trail.steps.flatMap((step) => {
    const [better] = step.node.choices
      .filter((choice) => choice !== step.choice)
      .sort(
        (a, b) =>
          rankAfter(story, a) - rankAfter(story, b) ||
          Number(b.label === step.node.advised) - Number(a.label === step.node.advised)
      );
    if (!better) return [];
    const reachableRank = rankAfter(story, better);
    if (reachableRank >= trail.node.bestRank) return [];
    const ranksLost = rankAfter(story, step.choice) - step.node.bestRank;
    return [{ ...step, better, reachableRank, ranksLost }];
  });
}

/** The turning points that made the best reachable rank worse, largest loss first. */
export function decisivePoints(points: readonly TurningPoint[]): TurningPoint[] {
  return points
    .filter((point) => point.ranksLost > 0)
    .sort((a, b) => b.ranksLost - a.ranksLost || a.index - b.index);
}

/**
 * The steps that kept the best rank where another choice would have lost it, largest risk first.
 * A slip that the learner got away with is left out, unless there is nothing else to show.
 */
export function soundMoves(story: Story, trail: Trail): TrailStep[] {
  const risk = ({ node }: TrailStep): number =>
    node.choices.reduce((sum, choice) => sum + rankAfter(story, choice) - node.bestRank, 0);
  const kept = trail.steps
    .filter((step) => rankAfter(story, step.choice) === step.node.bestRank && risk(step) > 0)
    .sort((a, b) => risk(b) - risk(a) || a.index - b.index);
  const advised = kept.filter(({ node, choice }) => choice.label === node.advised);
  return advised.length > 0 ? advised : kept;
}
