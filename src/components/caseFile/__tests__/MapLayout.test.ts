import { layOutMap } from '@components/caseFile/MapLayout';
import { drawLinks } from '@components/caseFile/MapLinks';
import { mapOf } from '@core/cases';
import { coveringPaths, progressAfter } from '@scripts/content/Playthroughs';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';

const SCREENS = [
  [390, 1],
  [320, 1],
  [320, 2],
];

test.each(CASE_IDS)(
  'the map of %s fits a phone, barely or fully explored, at any text size',
  (id) => {
    const story = bundledStory(id);
    const paths = coveringPaths(story);
    for (const played of [[], paths.slice(-1), paths]) {
      const map = mapOf(story, progressAfter(story, played));
      for (const [width, fontScale] of SCREENS) {
        const placed = layOutMap(map, width, fontScale);
        const { stops } = placed;
        const rowOf = (stopId) => stops.find((stop) => stop.id === stopId).row;
        const overlap = (a, b) =>
          a !== b && a.row === b.row && Math.abs(a.x - b.x) < (a.width + b.width) / 2;

        expect(
          stops.filter((stop) => stop.x < stop.width / 2 || stop.x + stop.width / 2 > width)
        ).toEqual([]);
        expect(stops.filter((a) => stops.some((b) => overlap(a, b)))).toEqual([]);
        expect(stops.filter((stop) => stop.node && stop.width < 110 * fontScale)).toEqual([]);
        expect(map.links.filter(({ from, to }) => rowOf(from) >= rowOf(to))).toEqual([]);
        expect(Object.values(drawLinks(placed, map.links)).join('').match(/M\d/g)).toHaveLength(
          map.links.length
        );
      }
    }
  }
);
