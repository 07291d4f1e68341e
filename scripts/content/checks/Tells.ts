/** The No tell row: no habit of picking should win without reading. */

import { CHOICE_LABELS, type Choice, type Story } from '@core/models/Case';
import { LANGUAGES } from '@core/models/Text';
import { textLength } from '@core/text';
import { percent, unless, type Fault } from '@scripts/content/Fault';
import { oddsOf, type Habit } from '@scripts/content/Walk';

export type Habits = Record<string, Habit>;

function highest(measure: (choice: Choice) => number): Habit {
  return ({ choices }) => {
    const top = Math.max(...choices.map(measure));
    return choices.filter((choice) => measure(choice) === top);
  };
}

const BY_LETTER: Habits = Object.fromEntries(
  CHOICE_LABELS.map((label) => [label, highest((choice) => Number(choice.label === label))])
);

const BY_LENGTH: Habits = Object.fromEntries(
  LANGUAGES.flatMap((language) => [
    [`longest ${language}`, highest((choice) => textLength(choice.text[language]))],
    [`shortest ${language}`, highest((choice) => -textLength(choice.text[language]))],
  ])
);

/** The habits that need no prose, so an outline can be held to them. */
export const GRAPH_HABITS: Habits = {
  ...BY_LETTER,
  cheapest: highest((choice) => -choice.costDelta),
  dearest: highest((choice) => choice.costDelta),
  kindest: highest((choice) => -choice.emotionDelta),
};

export const ALL_HABITS: Habits = { ...GRAPH_HABITS, ...BY_LENGTH };

/** What a learner could carry from one case to the next. */
export const CARRIED_HABITS: Habits = { ...BY_LETTER, ...BY_LENGTH };

/** Percentage points by which a habit finds best moves more often than chance, over its own runs. */
export function edgeOf(stories: readonly Story[], habit: Habit): number {
  const odds = stories.map((story) => oddsOf(story, habit));
  const gained = odds.reduce((sum, each) => sum + each.bestMovesOverChance, 0);
  return (100 * gained) / odds.reduce((sum, each) => sum + each.decisions, 0);
}

function checkEdges(stories: readonly Story[], habits: Habits, most: number): Fault[] {
  return Object.entries(habits).flatMap(([name, habit]) => {
    const edge = edgeOf(stories, habit);
    return unless(
      edge <= most,
      'No tell',
      'case',
      `always picking ${name} beats chance by ${edge.toFixed(1)} points, ${most} at most`
    );
  });
}

export function checkTells(story: Story, habits: Habits): Fault[] {
  return [
    ...checkEdges([story], habits, 25),
    ...Object.entries(habits).flatMap(([name, habit]) => {
      const wins = oddsOf(story, habit).byRank.get(1) ?? 0;
      return unless(
        wins <= 0.5,
        'No tell',
        'case',
        `always picking ${name} reaches rank 1 in ${percent(wins)} of runs, half at most`
      );
    }),
  ];
}

export function checkTellsTogether(stories: readonly Story[]): Fault[] {
  return checkEdges(stories, CARRIED_HABITS, 10);
}
