/** Stacks, rows and cards, spaced from the theme. */

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, layout, radius, spacing, type Space } from '@styles/theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  /** In a row: take the width that is left. */
  fill?: boolean;
}

export function Stack({ gap, fill = false, style, ...view }: StackProps): ReactElement {
  return <View style={[gap && styles[gap], fill && styles.fill, style]} {...view} />;
}

export interface RowProps extends StackProps {
  /** Move what does not fit to the next line, as large text needs. */
  wrap?: boolean;
  /** Push the first and last child to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  fill = false,
  wrap = false,
  spread = false,
  style,
  ...view
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        styles[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...view}
    />
  );
}

export function Card({ gap = 'sm', style, ...stack }: StackProps): ReactElement {
  return <Stack gap={gap} style={[surfaces.card, styles.padded, style]} {...stack} />;
}

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  /** The whole width of a phone, and a centred column on anything wider. */
  column: { alignSelf: 'center', maxWidth: layout.column, width: '100%' },
});

const styles = StyleSheet.create({
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
  xl: { gap: spacing.xl },
  xxl: { gap: spacing.xxl },
  fill: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  padded: { padding: spacing.lg },
});
