/** What surrounds every route: a crash guard, the swipe back, and no way back during an ad. */

import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { CrashGuard, useBelowFold } from '@components/common';
import { useAdActive } from '@state/AdActive';

import { useLater } from './Later';

export function RouteFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const later = useLater();
  const painted = useBelowFold();
  const swipes = useRoute().name !== 'Home' && Platform.OS !== 'ios';
  usePreventRemove(useAdActive(), () => undefined);
  return (
    <>
      <CrashGuard>{children}</CrashGuard>
      {swipes && painted && later && <later.EdgeSwipe onSwipe={navigation.goBack} />}
    </>
  );
}
