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
function skeletonOf(stops: readonly MapStop[], links: readonly MapLink[]): MapLink[] {
  const beyond = new Map<string, Set<string>>();
  return [...stops].reverse().flatMap(({ id }) => {
    const outgoing = links.filter((link) => link.from === id);
    const indirect = new Set(outgoing.flatMap(({ to }) => [...(beyond.get(to) ?? [])]));
    beyond.set(id, new Set([...indirect, ...outgoing.map(({ to }) => to)]));
    return outgoing.filter(({ to }) => !indirect.has(to));
  });
}

export function firstLeadingTo(
  target: MapStop,
  among: readonly PlacedStop[],
  links: readonly MapLink[]
): PlacedStop | undefined {
  const incoming = links.filter(({ to }) => to === target.id);
  return among.find(({ id }) => incoming.some(({ from }) => from === id));
}

/** By rank and then from the left. Here `y` counts ranks, and `x` is not yet fitted to the screen. */
function rankStops(stops: readonly PlacedStop[], links: readonly MapLink[]): PlacedStop[] {
  const leadsOn = new Set(links.map(({ from }) => from));
  const scenes = stops.filter(({ id }) => leadsOn.has(id));
  const graph = new graphlib.Graph();
  graph.setGraph({ nodesep: GAP, edgesep: GAP, ranksep: 1, ranker: 'tight-tree' });
  for (const { id } of scenes) graph.setNode(id, { width: SEEN.width, height: 0 });
  for (const { from, to } of skeletonOf(
    scenes,
    links.filter((link) => leadsOn.has(link.to))
  ))
    graph.setEdge(from, to, {});
  // Wrapping a rank undoes what a search for fewer crossings would gain.
  layout(graph, { disableOptimalOrderHeuristic: true });
  const placed = scenes.map((scene) => ({
    ...scene,
    x: graph.node(scene.id).x,
    y: graph.node(scene.id).y,
  }));

  // An ending or a question mark needs no layout: it hangs beside the lowest scene that leads to it.
  const lowestFirst = [...placed].sort((a, b) => b.y - a.y);
  const hung = stops
    .filter(({ id }) => !leadsOn.has(id))
    .map((stop, index) => {
      const { x, y } = firstLeadingTo(stop, lowestFirst, links) ?? stop;
      return { ...stop, x: x + (index % 2 === 0 ? -SEEN.width : SEEN.width), y: y + 1 };
    });
  return [...placed, ...hung].sort((a, b) => a.y - b.y || a.x - b.x);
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

  const sized = map.stops.map((stop) => ({
    ...stop,
    ...(stop.node ? seen : unseen),
    row: 0,
    x: 0,
    y: 0,
  }));
  const ranked = rankStops(sized, map.links);
  const leftmost = Math.min(...ranked.map(({ x }) => x)) - SEEN.width / 2;
  const breadth = Math.max(...ranked.map(({ x }) => x)) + SEEN.width / 2 - leftmost;
  const rows = wrapRanks(ranked, room);
  const pitch = seen.height + ROW_GAP;
  const stops = rows.flatMap((members, row) => {
    // A row leans towards the side that dagre put it on, as far as there is room.
    const lean = members.reduce((sum, { x }) => sum + x - leftmost, 0) / members.length / breadth;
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

/** dagre's first layout takes much longer than its second, so it is given a small one while idle. */
export function warmUpLayout(): void {
  const stops = Array.from({ length: 24 }, (_, index) => ({
    id: String(index),
    node: null,
    onLatestPath: false,
    decisive: false,
  }));
  const links = stops.slice(1).map(({ id }, index): MapLink => ({
    from: String(Math.max(0, index - 1)),
    to: id,
    kind: 'seen',
  }));
  layOutMap({ stops, links, scenes: 0, scenesSeen: 0 }, 0, 1);
}
