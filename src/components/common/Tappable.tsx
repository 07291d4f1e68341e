/** Everything that can be tapped: big enough for a thumb, with a role, and dimmed while pressed. */

import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { layout } from '@styles/theme';

import { keyboardPress } from './KeyboardPress';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({
  role = 'button',
  onPress,
  style,
  ...pressable
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(!pressable.disabled && keyboardPress(role, onPress))}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
  },
  pressed: { opacity: 0.7 },
});
