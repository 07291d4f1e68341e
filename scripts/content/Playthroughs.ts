/** Paths that between them take every choice of a case, and the progress that playing paths leaves. */

import { nodeOf, recordRun, startRun } from '@core/cases';
import type { Choice, Story, StoryNode } from '@core/models/Case';
import type { CaseProgress, PathStep } from '@core/models/Run';

/** Each path takes as many choices as it can that no earlier one took. */
export function coveringPaths(story: Story): PathStep[][] {
  const lastFirst = [...story.nodes.values()].reverse();
  const untaken = new Set(lastFirst.flatMap((node) => node.choices));
  const paths: PathStep[][] = [];
  while (untaken.size > 0) {
    const gains = new Map<string, number>();
    const gain = (choice: Choice): number =>
      Number(untaken.has(choice)) + (gains.get(choice.nextNodeId) ?? 0);
    for (const node of lastFirst) gains.set(node.id, Math.max(0, ...node.choices.map(gain)));

    const pathFrom = (node: StoryNode): PathStep[] => {
      const choice = node.choices.find((option) => gain(option) === gains.get(node.id));
      if (!choice) return [];
      untaken.delete(choice);
      return [
        { nodeId: node.id, label: choice.label },
        ...pathFrom(nodeOf(story, choice.nextNodeId)),
      ];
    };
    paths.push(pathFrom(nodeOf(story, story.def.startNodeId)));
  }
  return paths;
}

/** What the app has stored once these paths have been played, a step at a time, in this order. */
export function progressAfter(
  story: Story,
  paths: readonly PathStep[][],
  now = new Date()
): CaseProgress | undefined {
  const runs = paths.flatMap((path, index) =>
    path.map((_, taken) =>
      startRun(
        story,
        { id: `run-${index}`, startedAt: now.toISOString() },
        path.slice(0, taken + 1)
      )
    )
  );
  return runs.reduce<CaseProgress | undefined>(
    (progress, run) => recordRun(progress, run, now),
    undefined
  );
}
