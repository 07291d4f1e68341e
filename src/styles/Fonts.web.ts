/** Pretendard in a browser, which fetches the whole font only for a letter that the subset lacks. */

import Ionicons from '@expo/vector-icons/Ionicons';
import boldSubset from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regularSubset from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import boldWhole from 'pretendard/dist/web/static/woff2/Pretendard-Bold.woff2';
import regularWhole from 'pretendard/dist/web/static/woff2/Pretendard-Regular.woff2';
import type { TextStyle } from 'react-native';

import './page.css';

const fontFamily = 'PretendardSubset, PretendardWhole, sans-serif';

export const fonts: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
};

const FACES = [
  ['PretendardSubset', '400', regularSubset],
  ['PretendardSubset', '700', boldSubset],
  ['PretendardWhole', '400', regularWhole],
  ['PretendardWhole', '700', boldWhole],
] as const;

/** Resolves at once: text shows in the system's font until Pretendard arrives. */
export async function loadFonts(): Promise<void> {
  // A slow font makes this reject, and still shows once it arrives.
  Ionicons.loadFont().catch(() => undefined);
  for (const [family, weight, address] of FACES) {
    document.fonts.add(new FontFace(family, `url("${address}")`, { weight, display: 'swap' }));
  }
}
