import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { layOutMap } from '@components/caseFile/MapLayout';
import { MapLines } from '@components/caseFile/MapLines';
import { mapOf } from '@core/cases';
import { coveringPaths, progressAfter } from '@scripts/content/Playthroughs';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';

const BYTES_PER_SQUARE_POINT = 4 * 4 ** 2;

test.each(CASE_IDS)('the map of %s is drawn whole in bitmaps that Android accepts', (id) => {
  const story = bundledStory(id);
  const map = mapOf(story, progressAfter(story, coveringPaths(story)));
  const placed = layOutMap(map, 600, 2);
  render(
    <View>
      <MapLines placed={placed} links={map.links} />
    </View>
  );
  let drawn = 0;
  for (const { props } of screen.UNSAFE_getAllByType(Svg)) {
    expect(props.viewBox).toBe(`0 ${drawn} 600 ${props.height}`);
    expect(props.width * props.height * BYTES_PER_SQUARE_POINT).toBeLessThan(100e6);
    drawn += props.height;
  }
  expect(drawn).toBe(placed.height);
});
