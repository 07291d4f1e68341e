/** The court's stationery: a sheet of paper and its rule. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@styles/theme';

export function DoubleRule(): ReactElement {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.paper, borderColor: colors.paperRule },
  rule: { borderBottomWidth: 1, borderColor: colors.paperRule, borderTopWidth: 1, height: 4 },
});

export const paper = styles.paper;
