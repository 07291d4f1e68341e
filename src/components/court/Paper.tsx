/** The court's stationery: a sheet of paper, its rule, and numbered points. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, Stack } from '@components/common';
import { colors, radius, spacing } from '@styles/theme';

export function DoubleRule(): ReactElement {
  return <View style={styles.rule} />;
}

export function Point({ number, children }: { number: number; children: ReactNode }): ReactElement {
  return (
    <Row gap="md" style={styles.point}>
      <View style={styles.number}>
        <AppText size="caption" bold centered color={colors.navy}>
          {number}
        </AppText>
      </View>
      <Stack fill>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.paper, borderColor: colors.paperRule },
  rule: { borderBottomWidth: 1, borderColor: colors.paperRule, borderTopWidth: 1, height: 4 },
  point: { alignItems: 'flex-start' },
  number: {
    backgroundColor: colors.navySoft,
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: spacing.xs,
  },
});

export const paper = styles.paper;
