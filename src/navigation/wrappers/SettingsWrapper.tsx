/** Connects Settings to the user's preferences and stored data. */

import type { ReactElement } from 'react';

import type { RouteProps } from '@navigation/types';
import { SettingsScreen } from '@screens/SettingsScreen';
import { useCaseListings } from '@state/CaseProgress';
import { eraseEverything } from '@state/Collection';
import { setPreferences, usePreferences } from '@state/Preferences';

export function SettingsWrapper({ navigation }: RouteProps<'Settings'>): ReactElement {
  const lawDates = useCaseListings().map(({ def }) => def.lawAsOf);
  return (
    <SettingsScreen
      aiConsent={usePreferences().aiConsent}
      lawAsOf={lawDates.reduce((oldest, date) => (date < oldest ? date : oldest))}
      onChangeLanguage={(language) => void setPreferences({ language })}
      onWithdrawConsent={() => void setPreferences({ aiConsent: false })}
      onErase={() => eraseEverything().then(() => navigation.popToTop())}
      onBack={navigation.goBack}
    />
  );
}
