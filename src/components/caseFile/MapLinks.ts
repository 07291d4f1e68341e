/** Routes a case map's links between its placed stops, so that none passes behind a box. */

import type { MapLink } from '@core/cases';
import { spacing } from '@styles/theme';

import { firstLeadingTo, ROW_GAP, type MapLayout, type PlacedStop } from './MapLayout';

const LANE_WIDTH = 6;

/** A straight run down the map, shared by every link that skips rows to reach one stop. */
interface Lane {
  x: number;
  afterRow: number;
  target: PlacedStop;
}

function assignLanes({ stops, width }: MapLayout, links: readonly MapLink[]): Lane[] {
  const positions = Array.from(
    { length: (width - spacing.sm) / LANE_WIDTH },
    (_, index) => (index + 1) * LANE_WIDTH
  );
  const wanted = stops
    .map((target) => {
      const first = firstLeadingTo(target, stops, links);
      return { target, afterRow: (first ?? target).row };
    })
    .filter(({ target, afterRow }) => target.row - afterRow > 1)
    // Short lanes choose first, so that long ones go round them instead of across.
    .sort((a, b) => a.target.row - a.afterRow - (b.target.row - b.afterRow));

  const lanes: Lane[] = [];
  for (const { target, afterRow } of wanted) {
    const boxes = stops.filter(({ row }) => row > afterRow && row < target.row);
    const alongside = lanes.filter(
      (lane) => lane.afterRow < target.row && lane.target.row > afterRow
    );
    const clear = positions
      .filter((x) => boxes.every((box) => Math.abs(x - box.x) > box.width / 2 + LANE_WIDTH))
      .sort((a, b) => Math.abs(a - target.x) - Math.abs(b - target.x));
    const free = clear.find((x) => alongside.every((lane) => lane.x !== x));
    lanes.push({ x: free ?? clear[0] ?? 0, afterRow, target });
  }
  return lanes;
}

/** One SVG path for each kind of link. */
export function drawLinks(
  placed: MapLayout,
  links: readonly MapLink[]
): Record<MapLink['kind'], string> {
  const lanes = assignLanes(placed, links);
  const stops = new Map(placed.stops.map((stop) => [stop.id, stop]));
  const half = placed.rowHeight / 2;
  const crossGap = (top: number, from: number, to: number): string =>
    `V${top}C${from} ${top + ROW_GAP * 0.75} ${to} ${top + ROW_GAP * 0.25} ${to} ${top + ROW_GAP}`;

  const paths = { unseen: '', seen: '', latest: '' };
  for (const link of links) {
    const [from, to] = [stops.get(link.from), stops.get(link.to)];
    if (!from || !to) continue;
    const lane = to.row - from.row > 1 ? lanes.find(({ target }) => target === to) : undefined;
    const bends = lane
      ? crossGap(from.y + half, from.x, lane.x) + crossGap(to.y - half - ROW_GAP, lane.x, to.x)
      : crossGap(from.y + half, from.x, to.x);
    paths[link.kind] += `M${from.x} ${from.y}${bends}V${to.y}`;
  }
  return paths;
}
