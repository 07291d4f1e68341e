/** A decorative Ionicon. Its meaning is always in a label beside or around it. */

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, type Color } from '@styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

export function Icon({ name, size = 20, color = colors.navy }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
