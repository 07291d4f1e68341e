/** The rest of the Shape row: the ids and labels by which the parts of a case name each other. */

import { rankAfter } from '@core/cases';
import type { Story } from '@core/models/Case';
import { unless, type Fault } from '@scripts/content/Fault';
import { scenesOf } from '@scripts/content/Walk';

export function checkLinks(story: Story, folderName: string): Fault[] {
  const { def, endings, trial } = story;
  const byRank = endings.map((ending) => ending.id).join(', ');
  return [
    ...unless(
      def.id === folderName,
      'Shape',
      'case.json id',
      `must be the folder's name, ${folderName}`
    ),
    ...unless(
      def.endingIds.join(', ') === byRank,
      'Shape',
      'case.json endingIds',
      `must list the endings by rank: ${byRank}`
    ),
    ...unless(
      trial.id === def.id && def.trialSetupId === def.id,
      'Shape',
      'trial.json id',
      `this and trialSetupId must be ${def.id}`
    ),
    ...scenesOf(story).flatMap(({ id, advised, choices, bestRank }) => {
      const best = choices
        .filter((choice) => rankAfter(story, choice) === bestRank)
        .map((choice) => choice.label);
      return unless(
        best.some((label) => label === advised),
        'Shape',
        id,
        `\`advised\` must name a best move: ${best.join(' or ')}`
      );
    }),
    ...endings.flatMap((ending) =>
      unless(
        (ending.outcome === 'criminal_conviction') === (ending.convicted !== undefined),
        'Shape',
        ending.id,
        '`convicted` goes with the outcome criminal_conviction, and with no other'
      )
    ),
  ];
}
