/** Words inside a paragraph that open something. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { keyboardPress } from './KeyboardPress';

// A link, since a button cannot flow inside a line or keep a Korean particle beside it.
export function InlineLink(text: AppTextProps & { onPress: () => void }): ReactElement {
  return (
    <AppText
      role="link"
      bold
      style={styles.link}
      {...keyboardPress('link', text.onPress)}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
