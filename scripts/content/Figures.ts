/** A case's figures, as the checker prints them. */

import type { Story } from '@core/models/Case';

import { balanceOf } from './checks/Balance';
import { countExhibits } from './checks/Size';
import { edgeOf, type Habits } from './checks/Tells';
import { percent } from './Fault';
import { scenesOf } from './Walk';

export function tellFigures(stories: readonly Story[], habits: Habits): string {
  const edges = Object.entries(habits).map(
    ([name, habit]) => `${name} ${Math.round(edgeOf(stories, habit))}`
  );
  return `points over chance: ${edges.join(', ')}`;
}

export function figuresOf(story: Story, habits: Habits): string[] {
  const { random, depths, meanDestinations, stakes, openingsToBest, finalEmotions } =
    balanceOf(story);
  const odds = story.endings.map(({ rank }) => `${rank}: ${percent(random.byRank.get(rank) ?? 0)}`);
  const rulings = new Set(story.endings.flatMap((ending) => ending.precedentIds ?? [])).size;
  return [
    `${scenesOf(story).length} scenes, ${story.endings.length} endings, ${rulings} rulings, ${countExhibits(story)} exhibits`,
    `${Math.min(...depths.keys())} to ${Math.max(...depths.keys())} decisions, ${random.decisions.toFixed(1)} at random; ${meanDestinations.toFixed(2)} destinations a scene; rank at stake in ${percent(stakes)}`,
    `${openingsToBest} openings keep rank 1; final emotions ${finalEmotions.join(', ')}`,
    `random play by rank: ${odds.join(', ')}`,
    tellFigures([story], habits),
  ];
}
