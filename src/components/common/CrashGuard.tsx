/** Catches a failure while drawing and offers another try. Nothing about it leaves the device. */

import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useWords } from '@i18n/useWords';

import { EmptyState } from './States';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useWords();
  return (
    <EmptyState
      icon="warning-outline"
      title={t('common.crash.title')}
      body={t('common.crash.body')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      testID="crashed"
    />
  );
}

export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
