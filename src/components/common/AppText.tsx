/** All text in the app: Pretendard, at one of the theme's sizes. */

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fonts } from '@styles/Fonts';
import { colors, textSizes, type Color, type TextSize } from '@styles/theme';

export interface AppTextProps extends TextProps {
  size?: TextSize;
  bold?: boolean;
  color?: Color;
  centered?: boolean;
  /** In a row: wrap, rather than push the neighbours out. */
  shrink?: boolean;
}

export function AppText({
  size = 'body',
  bold = false,
  color = colors.text,
  centered = false,
  shrink = false,
  style,
  ...text
}: AppTextProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles[size],
        bold ? styles.bold : styles.regular,
        centered && styles.centered,
        shrink && styles.shrink,
        inks[color],
        style,
      ]}
      {...text}
    />
  );
}

export interface HeadingProps extends AppTextProps {
  /** A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, ...text }: HeadingProps): ReactElement {
  return <AppText role="heading" aria-level={level} size="heading" bold {...text} />;
}

/** Small, muted text that explains what stands beside it. */
export function Note(text: AppTextProps): ReactElement {
  return <AppText size="small" color={colors.textMuted} {...text} />;
}

/** A registered style for each colour: on the web, an inline one is worked out anew for every text. */
export const inks = StyleSheet.create(
  Object.fromEntries(Object.values(colors).map((color) => [color, { color }]))
);

const styles = StyleSheet.create({
  ...textSizes,
  ...fonts,
  centered: { textAlign: 'center' },
  shrink: { flexShrink: 1 },
});
