/** The Continuity row: no path reaches a node whose text it contradicts. */

import type { Story, StoryNode } from '@core/models/Case';
import { unless, type Fault } from '@scripts/content/Fault';
import { factOnArrival, scenesOf, valuesOnArrival } from '@scripts/content/Walk';

export function checkContinuity(story: Story): Fault[] {
  const daysAt = valuesOnArrival(story, 1, (day, choice) => day + choice.daysDelta);
  const everSet = new Set(
    scenesOf(story).flatMap((scene) => scene.choices.flatMap((choice) => choice.sets ?? []))
  );

  const checkFacts = (node: StoryNode, rule: 'requires' | 'forbids'): Fault[] =>
    (node[rule] ?? []).flatMap((fact) => {
      const path = factOnArrival(story, fact)(node).get(rule === 'forbids');
      return [
        ...unless(
          everSet.has(fact),
          'Continuity',
          node.id,
          `${rule} "${fact}", which no choice sets`
        ),
        ...unless(
          path === undefined,
          'Continuity',
          node.id,
          `${rule} "${fact}", broken by ${path}`
        ),
      ];
    });

  const checkWindow = (node: StoryNode): Fault[] => {
    const { minDay = 1, maxDay = Infinity } = node.window ?? {};
    const days = daysAt(node);
    const extremes = new Set([Math.min(...days.keys()), Math.max(...days.keys())]);
    return [...extremes].flatMap((day) =>
      unless(
        day >= minDay && day <= maxDay,
        'Continuity',
        node.id,
        `is for days ${minDay} to ${maxDay}, but ${days.get(day)} arrives on day ${day}`
      )
    );
  };

  return [...story.nodes.values()].flatMap((node) => [
    ...checkFacts(node, 'requires'),
    ...checkFacts(node, 'forbids'),
    ...checkWindow(node),
  ]);
}
