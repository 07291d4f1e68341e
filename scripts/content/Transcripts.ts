/** Playthroughs written out as a player meets them. */

import { citeStatute } from '@content/Acts';
import { endingOf, followPath, moodOf, precedentsOf, rankAfter, shownDay } from '@core/cases';
import type { Choice, Story, StoryNode } from '@core/models/Case';
import type { Exhibit } from '@core/models/Exhibit';
import type { Meters } from '@core/models/Run';
import type { Language } from '@core/models/Text';

import { coveringPaths } from './Playthroughs';

function exhibitLines(exhibit: Exhibit, language: Language): string[] {
  const body =
    exhibit.kind === 'chat'
      ? exhibit.messages.map(({ side, sender, time = '', text }) =>
          `${time} ${sender?.[language] ?? side}: ${text[language]}`.trim()
        )
      : exhibit.blocks.flatMap((block) => {
          if (block.type === 'text') return [block.text[language]];
          const rows =
            block.type === 'table'
              ? [block.columns, ...block.rows]
              : block.rows.map(({ label, value }) => [label, value]);
          return rows.map((cells) => cells.map((cell) => cell[language]).join(' | '));
        });
  return [`[${exhibit.title[language]}]`, ...body].map((line) => `  > ${line}`);
}

/** A node is written out the first time a playthrough meets it, and only named after that. */
export function transcriptsOf(story: Story, language: Language): string[] {
  const written = new Set<StoryNode | Choice>();
  const once = (part: StoryNode | Choice, lines: string[]): string[] => {
    if (written.has(part)) return [];
    written.add(part);
    return lines;
  };

  const arrive = (node: StoryNode, meters: Meters, closing: string[] = []): string[] => [
    '',
    `## Day ${shownDay(meters)}, ₩${meters.cost.toLocaleString('en')}, ${moodOf(meters)}: ${node.title[language]} (${node.id})`,
    ...once(node, [
      node.text[language],
      ...(node.exhibit ? exhibitLines(node.exhibit, language) : []),
      ...node.choices.map(
        (choice) =>
          `  ${choice.label}. ${choice.text[language]} (best rank ${rankAfter(story, choice)}${choice.label === node.advised ? ', advised' : ''})`
      ),
      ...closing,
    ]),
  ];

  const closingOf = ({ endingId, stake }: StoryNode): string[] => {
    const ending = endingOf(story, String(endingId));
    return [
      `Rank ${ending.rank}, ${ending.outcome}: ${ending.title[language]}`,
      ...(stake ? [`Kept ${stake.kept} of ${stake.atStake}`] : []),
      ending.body[language],
      `Lesson: ${ending.lesson[language]}`,
      `Rulings: ${precedentsOf(story, [ending])
        .map((ruling) => ruling.caseNumber)
        .join('; ')}`,
    ];
  };

  return coveringPaths(story).flatMap((path, index) => {
    const trail = followPath(story, path);
    return [
      `# ${story.def.id}, playthrough ${index + 1}: ${path.map((step) => step.label).join('')}`,
      ...trail.steps.flatMap(({ node, choice, before }) => [
        ...arrive(node, before),
        `=> ${choice.label}. ${choice.text[language]}`,
        ...once(choice, [
          choice.result[language],
          `Why: ${choice.why[language]}`,
          ...(choice.law ?? []).map((statute) => `Law: ${citeStatute(statute, language)}`),
        ]),
      ]),
      ...arrive(trail.node, trail.meters, closingOf(trail.node)),
      '',
    ];
  });
}
