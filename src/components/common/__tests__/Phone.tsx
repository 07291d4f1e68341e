/** A phone with a notch, a home bar and a keyboard. */

import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

export const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
export const KEYBOARD_HEIGHT = 336;

function Phone({ children }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

export const renderOnPhone = (element) => render(element, { wrapper: Phone });

export const keyboard = (event) =>
  act(async () =>
    DeviceEventEmitter.emit(`keyboard${event}`, {
      endCoordinates: { height: KEYBOARD_HEIGHT, screenY: 508 },
    })
  );
