/** The navy at the top of a scroll view, which continues the navy above it. */

import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors } from '@styles/theme';

import { Stack, surfaces, type StackProps } from './Layout';

export function Hero({ style, ...stack }: StackProps): ReactElement {
  return (
    <View style={styles.navy}>
      {Platform.OS === 'ios' && <View style={[styles.navy, styles.above]} testID="overscroll" />}
      <Stack style={[surfaces.column, style]} {...stack} />
    </View>
  );
}

const styles = StyleSheet.create({
  navy: { backgroundColor: colors.navy },
  /** Fills the gap that opens when iOS lets the content be pulled down. */
  above: { bottom: '100%', height: 1000, position: 'absolute', width: '100%' },
});
