/** How much of a phone's screen the keyboard covers. Always 0 on the web. */

import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    // Android reports only afterwards.
    const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${tense}Show`, (event) =>
        setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(`keyboard${tense}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}
