/** Connects the two screens that are there from the start: Home and the case list. */

import type { ReactElement } from 'react';

import { useLater } from '@navigation/Later';
import type { RouteProps } from '@navigation/types';
import { CaseListScreen } from '@screens/CaseListScreen';
import { HomeScreen } from '@screens/HomeScreen';
import { useCaseListings } from '@state/CaseProgress';
import { setPreferences, usePreferences } from '@state/Preferences';

export function HomeWrapper({ navigation }: RouteProps<'Home'>): ReactElement {
  const later = useLater();
  return (
    <HomeScreen
      listings={useCaseListings()}
      disclaimerAccepted={usePreferences().disclaimerAccepted}
      nearestDeadline={later && <later.NearestDeadline />}
      onAcceptDisclaimer={() => void setPreferences({ disclaimerAccepted: true })}
      onChangeLanguage={(language) => void setPreferences({ language })}
      onContinue={(caseId) => navigation.navigate('CasePlay', { caseId })}
      onOpenCases={() => navigation.navigate('CaseList')}
      onOpenCourt={() => navigation.navigate('CourtSetup')}
      onOpenDeadlines={() => navigation.navigate('DeadlineList')}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}

export function CaseListWrapper({ navigation }: RouteProps<'CaseList'>): ReactElement {
  return (
    <CaseListScreen
      listings={useCaseListings()}
      onPlay={(caseId) => navigation.navigate('CasePlay', { caseId })}
      onOpenFile={(caseId) => navigation.navigate('CaseFile', { caseId })}
      onBack={navigation.goBack}
    />
  );
}
