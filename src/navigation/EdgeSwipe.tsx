/** Swiping in from the left edge, for Android and the web. On iOS the native stack has its own. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@styles/theme';

const FAR_ENOUGH = 60;

export function EdgeSwipe({ onSwipe }: { onSwipe: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const swipe = Gesture.Pan()
    .withTestId('edge-swipe')
    .runOnJS(true)
    .activeOffsetX(spacing.md)
    .onEnd(({ translationX }, finished) => {
      if (finished && translationX > FAR_ENOUGH) onSwipe();
    });

  // As wide as a screen's margin and below its header, so that it covers nothing that can be tapped.
  return (
    <GestureHandlerRootView style={[styles.strip, { top: insets.top + layout.header }]}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={StyleSheet.absoluteFill} testID="edge-strip" />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  strip: { bottom: 0, left: 0, position: 'absolute', width: spacing.lg },
});
