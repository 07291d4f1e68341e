/** The Size row. */

import type { Story } from '@core/models/Case';
import { unless, type Fault } from '@scripts/content/Fault';
import { factOnArrival, scenesOf } from '@scripts/content/Walk';

function atLeast(least: number, count: number, things: string): Fault[] {
  return unless(count >= least, 'Size', 'case', `has ${count} ${things}, needs ${least} or more`);
}

function exactly(wanted: number, count: number, things: string): Fault[] {
  return unless(
    count === wanted,
    'Size',
    'case',
    `has ${count} ${things}, needs exactly ${wanted}`
  );
}

/** The lease case has two acts, divided by the choices that set `deposit-paid`. */
function checkLeaseSize(story: Story): Fault[] {
  const paid = factOnArrival(story, 'deposit-paid');
  const scenes = scenesOf(story);
  const always = (value: boolean): number =>
    scenes.filter((scene) => !paid(scene).has(!value)).length;
  return [
    ...atLeast(24, scenes.length, 'scenes'),
    ...atLeast(8, always(false), 'scenes before "deposit-paid"'),
    ...atLeast(8, always(true), 'scenes after "deposit-paid"'),
    ...exactly(7, story.endings.length, 'endings'),
    ...exactly(4, story.precedents.length, 'rulings'),
  ];
}

export function countExhibits(story: Story): number {
  return [...story.nodes.values()].filter((node) => node.exhibit).length;
}

export function checkSize(story: Story): Fault[] {
  return [
    ...atLeast(16, scenesOf(story).length, 'scenes'),
    ...atLeast(6, story.endings.length, 'endings'),
    ...atLeast(3, new Set(story.endings.map((ending) => ending.outcome)).size, 'outcome types'),
    ...atLeast(4, story.precedents.length, 'rulings'),
    ...atLeast(3, countExhibits(story), 'exhibits'),
    ...(story.def.id === 'lease-deposit-fraud' ? checkLeaseSize(story) : []),
  ];
}
