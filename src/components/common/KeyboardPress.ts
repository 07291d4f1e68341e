/** The keys that a role should answer to on the web, where react-native-web leaves them out. */

import { Platform, type Role } from 'react-native';

const MISSING_KEYS: Partial<Record<Role, string>> = {
  checkbox: ' ',
  link: 'Enter',
  radio: ' ',
  tab: ' ',
};

/** Props to spread onto a Pressable or a Text. */
export function keyboardPress(role: Role, onPress: () => void): object {
  if (Platform.OS !== 'web' || !(role in MISSING_KEYS)) return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== MISSING_KEYS[role]) return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Props to spread onto a ScrollView, so that arrow keys can scroll it whatever it holds. */
export const keyboardScroll: object = Platform.OS === 'web' ? { tabIndex: 0 } : {};
