/** Places a case map's stops and links, with dagre. */

import { graphlib, layout } from '@dagrejs/dagre';

import type { CaseMap, MapLink, MapStop } from '@core/cases';
import { layout as sizes, spacing } from '@styles/theme';

const SEEN = { width: 108, height: 48 };
const UNSEEN = { width: sizes.touchTarget - spacing.sm, height: sizes.touchTarget - spacing.sm };

interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface MapLayout {
  width: number;
  height: number;
  /** In reading order. */
  stops: (MapStop & { box: Box })[];
  /** The latest path comes last, to be drawn on top. */
  links: (MapLink & { curve: string })[];
}

/** An SVG path that leaves and meets every point vertically. */
function curveThrough(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const from = points[index - 1];
      if (!from) return `M${x} ${y}`;
      const middle = (from.y + y) / 2;
      return `C${from.x} ${middle} ${x} ${middle} ${x} ${y}`;
    })
    .join('');
}

export function layOutMap(map: CaseMap, fontScale: number): MapLayout {
  const graph = new graphlib.Graph();
  graph.setGraph({
    nodesep: spacing.sm,
    edgesep: spacing.xs,
    ranksep: spacing.xxl,
    marginx: spacing.lg,
    marginy: spacing.lg,
  });
  for (const stop of map.stops) {
    const { width, height } = stop.node ? SEEN : UNSEEN;
    graph.setNode(stop.id, { width: width * fontScale, height: height * fontScale });
  }
  for (const { from, to, kind } of map.links)
    graph.setEdge(from, to, { weight: kind === 'latest' ? 4 : 1 });
  layout(graph);

  const stops = map.stops.map((stop) => {
    const { x, y, width, height } = graph.node(stop.id);
    return { ...stop, box: { left: x - width / 2, top: y - height / 2, width, height } };
  });
  const links = map.links.map((link) => {
    const from = graph.node(link.from);
    const to = graph.node(link.to);
    const bends: Point[] = graph.edge(link.from, link.to).points.slice(1, -1);
    return {
      ...link,
      curve: curveThrough([
        { x: from.x, y: from.y + from.height / 2 },
        ...bends,
        { x: to.x, y: to.y - to.height / 2 },
      ]),
    };
  });
  return {
    width: graph.graph().width,
    height: graph.graph().height,
    stops: stops.sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left),
    links: links.sort((a, b) => Number(a.kind === 'latest') - Number(b.kind === 'latest')),
  };
}
