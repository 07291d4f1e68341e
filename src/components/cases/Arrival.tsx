/** Tells a screen reader that a new scene has arrived. */

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Stack } from '@components/common';

export interface ArrivalProps {
  announcement: string;
  children: ReactNode;
}

export function Arrival({ announcement, children }: ArrivalProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  return <Stack gap="md">{children}</Stack>;
}
