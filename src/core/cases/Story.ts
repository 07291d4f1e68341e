/** Turns a bundled case into a playable story, deriving what the files do not store. */

import type {
  AuthoredNode,
  CaseDef,
  CasePack,
  Ending,
  Precedent,
  Story,
  StoryNode,
} from '@core/models/Case';

function present<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) throw new Error(`The case has no ${name}.`);
  return value;
}

export function nodeOf(story: Pick<Story, 'nodes'>, nodeId: string): StoryNode {
  return present(story.nodes.get(nodeId), `node "${nodeId}"`);
}

export function endingOf(story: Pick<Story, 'endings'>, endingId: string): Ending {
  return present(
    story.endings.find((ending) => ending.id === endingId),
    `ending "${endingId}"`
  );
}

/** The rulings of these endings, each once, in the order in which the endings cite them. */
export function precedentsOf(story: Story, endings: readonly Ending[]): Precedent[] {
  const ids = new Set(endings.flatMap((ending) => ending.precedentIds));
  return [...ids].flatMap((id) => story.precedents.filter((precedent) => precedent.id === id));
}

/** Expects a graph that the content checker has passed: no cycle and no dangling link. */
export function buildStory(def: CaseDef, pack: CasePack): Story {
  const caseId = def.id;
  const endings = pack.endings
    .map((ending) => ({ ...ending, caseId }))
    .sort((a, b) => a.rank - b.rank);
  const authored = new Map<string, AuthoredNode>(pack.nodes.map((node) => [node.id, node]));

  const lastFirst = new Map<string, StoryNode>();
  const visit = (nodeId: string): StoryNode => {
    const known = lastFirst.get(nodeId);
    if (known) return known;
    const source = present(authored.get(nodeId), `node "${nodeId}"`);
    const bestRank =
      source.endingId === null
        ? Math.min(...source.choices.map((choice) => visit(choice.nextNodeId).bestRank))
        : endingOf({ endings }, source.endingId).rank;
    const node = { ...source, caseId, bestRank, day: Infinity };
    lastFirst.set(nodeId, node);
    return node;
  };
  visit(def.startNodeId).day = 1;
  const nodes = new Map([...lastFirst].reverse());

  const dearest = new Map<string, number>();
  const longest = new Map<string, number>();
  const stretch = (most: Map<string, number>, from: string, to: string, by: number): void => {
    most.set(to, Math.max(most.get(to) ?? -Infinity, (most.get(from) ?? 0) + by));
  };
  for (const node of nodes.values()) {
    for (const choice of node.choices) {
      const next = nodeOf({ nodes }, choice.nextNodeId);
      next.day = Math.min(next.day, node.day + choice.daysDelta);
      stretch(dearest, node.id, next.id, choice.costDelta);
      stretch(longest, node.id, next.id, choice.daysDelta);
    }
  }

  return {
    def,
    nodes,
    endings,
    precedents: pack.precedents,
    trial: { ...pack.trial, caseId },
    ceiling: { cost: Math.max(1, ...dearest.values()), days: Math.max(1, ...longest.values()) },
  };
}
