/** The Shape row: a graph that the engine can play at all. */

import { CHOICE_LABELS } from '@core/models/Case';
import { unless, type Fault } from '@scripts/content/Fault';
import type { CaseFiles } from '@scripts/content/ReadCase';

export interface Shape {
  faults: Fault[];
  /** False when a cycle, a dead end or a dangling link keeps the other rows from being worked out. */
  walkable: boolean;
}

export function checkShape({ def, pack }: CaseFiles): Shape {
  const nodes = new Map(pack.nodes.map((node) => [node.id, node]));
  const blocking: Fault[] = [];
  const block = (place: string, message: string): void => {
    blocking.push({ check: 'Shape', place, message });
  };

  const reached = new Set<string>();
  const visit = (nodeId: string, from: string, trail: string[]): void => {
    const node = nodes.get(nodeId);
    if (!node) return block(from, `leads to "${nodeId}", which does not exist`);
    if (trail.includes(nodeId)) return block(from, `loops back to "${nodeId}"`);
    if (reached.has(nodeId)) return;
    reached.add(nodeId);
    if ((node.endingId === null) === (node.choices.length === 0)) {
      block(nodeId, 'needs either choices or an endingId');
    }
    if (node.endingId !== null && !pack.endings.some(({ id }) => id === node.endingId)) {
      block(nodeId, `names the ending "${node.endingId}", which does not exist`);
    }
    for (const choice of node.choices) {
      visit(choice.nextNodeId, `${nodeId}/${choice.label}`, [...trail, nodeId]);
    }
  };
  visit(def.startNodeId, 'startNodeId', []);

  const ranks = pack.endings.map((ending) => ending.rank).sort((a, b) => a - b);
  const faults = [
    ...blocking,
    ...pack.nodes.flatMap((node) => [
      ...unless(nodes.get(node.id) === node, 'Shape', node.id, 'shares its id with another node'),
      ...unless(reached.has(node.id), 'Shape', node.id, 'cannot be reached'),
      ...unless(
        node.endingId !== null ||
          node.choices.map(({ label }) => label).join() === CHOICE_LABELS.join(),
        'Shape',
        node.id,
        'needs four choices, labelled A to D in order'
      ),
    ]),
    ...pack.endings.flatMap((ending) => [
      ...unless(
        pack.endings.find(({ id }) => id === ending.id) === ending,
        'Shape',
        ending.id,
        'shares its id with another ending'
      ),
      ...unless(
        pack.nodes.some((node) => node.endingId === ending.id),
        'Shape',
        ending.id,
        'is an ending with no node'
      ),
    ]),
    ...unless(
      ranks.every((rank, index) => rank === index + 1),
      'Shape',
      'endings.json',
      `ranks must be 1 to ${ranks.length}, each once, not ${ranks.join(', ')}`
    ),
  ];
  return { faults, walkable: blocking.length === 0 };
}
