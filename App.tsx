/** Casefork's providers. The entry point hands in the outside world. */

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@components/common';
import { RootStack } from '@navigation/RootStack';
import { Startup } from '@navigation/Startup';
import { StorageNotice } from '@navigation/StorageNotice';
import { ServicesContext, type Services } from '@state/Services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <Startup>
          <CrashGuard>
            <RootStack />
            <StorageNotice />
          </CrashGuard>
        </Startup>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
