/** Connects the two screens that are there from the start: Home and the case list. */

import { useDeferredValue, type ReactElement } from 'react';

import type { CaseListing } from '@core/models/Run';
import { useLater } from '@navigation/Later';
import type { RouteProps } from '@navigation/types';
import { CaseListScreen } from '@screens/CaseListScreen';
import { HomeScreen } from '@screens/HomeScreen';
import { useCaseListings } from '@state/CaseProgress';
import { setPreferences, usePreferences } from '@state/Preferences';

/** Both screens stay mounted under Case Play, and should not be redrawn ahead of its next scene. */
function useUnhurriedListings(): CaseListing[] {
  return useDeferredValue(useCaseListings());
}

export function HomeWrapper({ navigation }: RouteProps<'Home'>): ReactElement {
  const later = useLater();
  return (
    <HomeScreen
      listings={useUnhurriedListings()}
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
      listings={useUnhurriedListings()}
      onPlay={(caseId) => navigation.navigate('CasePlay', { caseId })}
      onOpenFile={(caseId) => navigation.navigate('CaseFile', { caseId })}
      onBack={navigation.goBack}
    />
  );
}
