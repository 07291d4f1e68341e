/** Places a case map's stops: dagre ranks and orders them, and each rank is wrapped to the screen. */

import { graphlib, layout } from '@dagrejs/dagre';

import type { CaseMap, MapLink, MapStop } from '@core/cases';
import { spacing } from '@styles/theme';

const SEEN = { width: 124, height: 48 };
const UNSEEN_SIDE = 36;
const GAP = spacing.sm;
/** Kept free on each side for the links that skip rows. */
const GUTTER = 44;
export const ROW_GAP = 40;

export interface PlacedStop extends MapStop {
  row: number;
  /** The middle of the box. */
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface MapLayout {
  width: number;
  height: number;
  rowHeight: number;
  /** In reading order. */
  stops: PlacedStop[];
}

/** Without the short cuts: they settle no rank, and they are most of dagre's work. */
function skeletonOf({ stops, links }: CaseMap): MapLink[] {
  const beyond = new Map<string, Set<string>>();
  return [...stops].reverse().flatMap(({ id }) => {
    const outgoing = links.filter((link) => link.from === id);
    const indirect = new Set(outgoing.flatMap(({ to }) => [...(beyond.get(to) ?? [])]));
    beyond.set(id, new Set([...indirect, ...outgoing.map(({ to }) => to)]));
    return outgoing.filter(({ to }) => !indirect.has(to));
  });
}

function spanOf(row: readonly PlacedStop[]): number {
  return row.reduce((span, stop) => span + stop.width + GAP, -GAP);
}

function wrapRanks(ranked: readonly PlacedStop[], room: number): PlacedStop[][] {
  const rows: PlacedStop[][] = [];
  for (const stop of ranked) {
    const row = rows.at(-1);
    if (row?.[0]?.y === stop.y && spanOf([...row, stop]) <= room) row.push(stop);
    else rows.push([stop]);
  }
  return rows;
}

export function layOutMap(map: CaseMap, width: number, fontScale: number): MapLayout {
  const room = width - 2 * GUTTER;
  const scale = Math.max(1, fontScale);
  const seen = {
    width: Math.min(room, Math.min(SEEN.width, (room - GAP) / 2) * scale),
    height: SEEN.height * scale,
  };
  const unseen = { width: UNSEEN_SIDE * scale, height: UNSEEN_SIDE * scale };

  const graph = new graphlib.Graph();
  graph.setGraph({ nodesep: GAP, edgesep: GAP, ranker: 'tight-tree' });
  for (const stop of map.stops) graph.setNode(stop.id, { ...stop, ...(stop.node ? seen : unseen) });
  for (const { from, to } of skeletonOf(map)) graph.setEdge(from, to, {});
  // Wrapping a rank undoes what a search for fewer crossings would gain.
  layout(graph, { disableOptimalOrderHeuristic: true });

  const ranked = map.stops
    .map(({ id }): PlacedStop => graph.node(id))
    .sort((a, b) => a.y - b.y || a.x - b.x);
  const rows = wrapRanks(ranked, room);
  const pitch = seen.height + ROW_GAP;
  const stops = rows.flatMap((members, row) => {
    // A row leans towards the side that dagre put it on, as far as there is room.
    const lean = members.reduce((sum, { x }) => sum + x, 0) / members.length / graph.graph().width;
    const left = GUTTER + (room - spanOf(members)) * lean;
    return members.map((stop, index) => ({
      ...stop,
      row,
      x: left + spanOf(members.slice(0, index + 1)) - stop.width / 2,
      y: (row + 0.5) * pitch,
    }));
  });
  return { width, height: rows.length * pitch, rowHeight: seen.height, stops };
}
