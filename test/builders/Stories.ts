/** Small stories for tests, and paths through any story. */

import { buildStory, followPath, nodeOf } from '@core/cases';
import { CHOICE_LABELS, type Story } from '@core/models/Case';
import type { PathStep } from '@core/models/Run';

export const STAMP = { id: 'run', startedAt: '2027-01-09T00:00:00.000Z' };

const say = (words: string) => ({ ko: `${words} (ko)`, en: words });

/**
 * A story from its links alone. The first scene is the start, a number is the ending of that rank,
 * and `[to, cost, days, emotion]` adds deltas.
 */
export function sketchStory(scenes: Record<string, unknown[]>, version = 1): Story {
  const ranks = new Set<number>();
  const nodes = Object.entries(scenes).map(([id, links]) => ({
    id,
    title: say(id),
    text: say(`Scene ${id}`),
    aiDrafted: true,
    endingId: null,
    choices: links.map((link, index) => {
      const [to, costDelta = 0, daysDelta = 0, emotionDelta = 0] = [link].flat();
      if (typeof to === 'number') ranks.add(to);
      const label = CHOICE_LABELS[index];
      const nextNodeId = typeof to === 'number' ? `end-${to}` : to;
      return {
        label,
        nextNodeId,
        costDelta,
        daysDelta,
        emotionDelta,
        text: say(`${id} ${label}`),
        result: say(`After ${id} ${label}`),
        why: say(`Why ${id} ${label}`),
      };
    }),
  }));
  const endings = [...ranks].map((rank) => ({
    id: `rank-${rank}`,
    rank,
    title: say(`Rank ${rank}`),
    outcome: 'win',
    precedentIds: [],
  }));
  const closes = endings.map(({ id, rank, title }) => ({
    id: `end-${rank}`,
    title,
    endingId: id,
    choices: [],
  }));
  const def = {
    id: 'sketch',
    version,
    startNodeId: nodes[0].id,
    endingIds: [...ranks].sort().map((rank) => `rank-${rank}`),
  };
  return buildStory(def, { nodes: [...nodes, ...closes], endings, precedents: [], trial: {} });
}

/** The path that these letters take from the start. */
export function pathOf(story: Story, labels: string): PathStep[] {
  return [...labels].reduce(
    (path, label) => [...path, { nodeId: followPath(story, path).node.id, label }],
    []
  );
}

/** The shortest path to a node that fits. */
export function pathTo(story: Story, fits): PathStep[] {
  const paths = new Map([[story.def.startNodeId, []]]);
  for (const [nodeId, path] of paths) {
    const node = nodeOf(story, nodeId);
    if (fits(node)) return path;
    for (const { label, nextNodeId } of node.choices) {
      if (!paths.has(nextNodeId)) paths.set(nextNodeId, [...path, { nodeId, label }]);
    }
  }
  throw new Error(`No such node in ${story.def.id}.`);
}

export function pathToRank(story: Story, rank: number): PathStep[] {
  return pathTo(story, (node) => node.endingId !== null && node.bestRank === rank);
}
