/** Draws the links of a case map. */

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MapLink } from '@core/cases';
import { colors } from '@styles/theme';

import type { MapLayout } from './MapLayout';
import { drawLinks } from './MapLinks';

/** Android makes one bitmap of each Svg, and crashes on one over 100 MB. */
const SLICE_HEIGHT = 1024;

export interface MapLinesProps {
  placed: MapLayout;
  links: readonly MapLink[];
}

export function MapLines({ placed, links }: MapLinesProps): ReactElement[] {
  const paths = drawLinks(placed, links);
  const step = Platform.OS === 'web' ? placed.height : SLICE_HEIGHT;
  return Array.from({ length: Math.ceil(placed.height / step) }, (_, index) => {
    const top = index * step;
    const height = Math.min(step, placed.height - top);
    return (
      <Svg
        key={index}
        aria-hidden
        width={placed.width}
        height={height}
        viewBox={`0 ${top} ${placed.width} ${height}`}
        preserveAspectRatio="none"
        fill="none"
      >
        <Path d={paths.unseen} stroke={colors.borderStrong} strokeDasharray="3 4" />
        <Path d={paths.seen} stroke={colors.borderStrong} />
        <Path d={paths.latest} stroke={colors.navy} strokeWidth={3.5} />
      </Svg>
    );
  });
}
