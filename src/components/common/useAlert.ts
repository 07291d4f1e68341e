/** Says an error aloud on a phone, where `role="alert"` announces nothing. */

import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useAlert(message: string | false): void {
  const standing = useRef(false);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    // Errors that appear together take turns. One that changes with each key must not pile up.
    const queue = !standing.current;
    standing.current = message !== false;
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue });
  }, [message]);
}
