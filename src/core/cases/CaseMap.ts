/** The part of a case's graph that a learner has uncovered, and no more. */

import type { Story, StoryNode } from '@core/models/Case';
import type { CaseProgress, PathStep } from '@core/models/Run';

import { followPath } from './Trail';
import { decisivePoints, turningPoints } from './TurningPoints';

export interface MapStop {
  id: string;
  /** Null for an unseen neighbour of a seen scene. */
  node: StoryNode | null;
  onLatestPath: boolean;
  decisive: boolean;
}

export interface MapLink {
  from: string;
  to: string;
  kind: 'latest' | 'seen' | 'unseen';
}

export interface CaseMap {
  stops: MapStop[];
  links: MapLink[];
  scenesSeen: number;
  scenes: number;
}

function pathsSeen(story: Story, progress: CaseProgress | undefined): Map<string, PathStep[]> {
  return new Map(Object.entries({ ...progress?.seen, [story.def.startNodeId]: [] }));
}

/** The path that the learner last took to a node, or null when an update has broken it. */
export function pathTakenTo(
  story: Story,
  progress: CaseProgress | undefined,
  nodeId: string
): PathStep[] | null {
  const path = pathsSeen(story, progress).get(nodeId);
  const trail = path && followPath(story, path);
  return trail?.intact && trail.node.id === nodeId ? (path ?? null) : null;
}

export function mapOf(story: Story, progress: CaseProgress | undefined): CaseMap {
  const paths = pathsSeen(story, progress);
  const nodes = [...story.nodes.values()];
  const seen = nodes.filter((node) => paths.has(node.id));

  const latest = followPath(story, progress?.run.path ?? []);
  const taken = new Map(latest.steps.map((step) => [step.node.id, step.choice.nextNodeId]));
  // A run that is still going is not graded.
  const decisive =
    latest.node.endingId === null ? [] : decisivePoints(turningPoints(story, latest));

  const links = seen.flatMap((node) =>
    [...new Set(node.choices.map((choice) => choice.nextNodeId))].map((to): MapLink => ({
      from: node.id,
      to,
      kind: taken.get(node.id) === to ? 'latest' : paths.has(to) ? 'seen' : 'unseen',
    }))
  );
  const stops = nodes
    .filter((node) => paths.has(node.id) || links.some((link) => link.to === node.id))
    .map((node) => ({
      id: node.id,
      node: paths.has(node.id) ? node : null,
      onLatestPath: taken.has(node.id) || node === latest.node,
      decisive: decisive.some((point) => point.node === node),
    }));

  const countScenes = (among: StoryNode[]): number =>
    among.filter((node) => node.endingId === null).length;
  return { stops, links, scenesSeen: countScenes(seen), scenes: countScenes(nodes) };
}
