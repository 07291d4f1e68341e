/** Asks before any way of leaving a route: back, the edge swipe, a reload or a closed tab. */

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ConfirmDialog } from '@components/common/Dialog';
import { useWords } from '@i18n/useWords';

export function LeaveGuard({ active }: { active: boolean }): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);

  if (!held) return null;
  return (
    <ConfirmDialog
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setHeld(undefined);
        navigation.dispatch(held);
      }}
      onCancel={() => setHeld(undefined)}
    />
  );
}
