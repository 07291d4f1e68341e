/** What a route shows until it has what it needs, or when that does not exist. */

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState, Screen, Waiting } from '@components/common';
import { useWords } from '@i18n/useWords';
import { useDeferred, type Deferred } from '@state/Deferred';

function Bare({ children }: { children: ReactNode }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.appName')} onBack={navigation.goBack}>
      {children}
    </Screen>
  );
}

export function WaitingRoute(): ReactElement {
  return (
    <Bare>
      <Waiting />
    </Bare>
  );
}

/** For an id that names nothing, as after a deletion or in a mistyped address. */
export function MissingRoute(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Bare>
      <EmptyState
        icon="search-outline"
        title={t('common.missing.title')}
        body={t('common.missing.body')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
        testID="missing"
      />
    </Bare>
  );
}

export interface LoadedProps<Value> {
  part: Deferred<Value>;
  children: (value: Value) => ReactElement;
}

export function Loaded<Value>({ part, children }: LoadedProps<Value>): ReactElement {
  const { t } = useWords();
  const { value, failed } = useDeferred(part);
  if (value !== undefined) return children(value);
  if (!failed) return <WaitingRoute />;
  return (
    <Bare>
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.unloaded.title')}
        body={t('common.unloaded.body')}
        action={{ label: t('common.retry'), onPress: part.load }}
        testID="unloaded"
      />
    </Bare>
  );
}
