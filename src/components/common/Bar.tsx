/** A level between empty and full. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar as ProgressBar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, type Color } from '@styles/theme';

const TIMING = { duration: motion.slow };

export interface BarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** What a screen reader says in place of a percentage. */
  valueText: string;
  color?: Color;
}

export function Bar({ label, share, valueText, color = colors.navy }: BarProps): ReactElement {
  const still = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(share * 100)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuetext={valueText}
    >
      <ProgressBar
        progress={share}
        animated={!still}
        animationType="timing"
        animationConfig={TIMING}
        width={null}
        height={5}
        borderWidth={0}
        color={color}
        unfilledColor={colors.track}
      />
    </View>
  );
}
