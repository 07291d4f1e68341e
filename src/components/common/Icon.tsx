/** A decorative Ionicon. Its meaning is always in a label beside or around it. */

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, type Color } from '@styles/theme';

import { inks } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

// The font loads once with the others. The library's component asks after it for every icon drawn.
export function Icon({ name, size = 20, color = colors.navy }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, inks[color], { fontSize: size, width: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
