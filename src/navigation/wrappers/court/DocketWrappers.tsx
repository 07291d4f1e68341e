/** Connects Setup and the history to state. */

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BLANK_BRIEF } from '@core/court';
import type { Role } from '@core/models/Trial';
import type { RouteProps } from '@navigation/types';
import { WaitingRoute } from '@navigation/wrappers/Loaded';
import { WithStory } from '@navigation/wrappers/WithStory';
import { CourtHistoryScreen } from '@screens/CourtHistoryScreen';
import { CourtClosedScreen, CourtSetupScreen } from '@screens/CourtSetupScreen';
import { useCaseListings } from '@state/CaseProgress';
import { deleteHearing, useHearings, useLoadedStories, useSessionsLoaded } from '@state/court';
import { useServices } from '@state/Services';

import { Reporting } from './Reporting';
import { openSession, startBrief } from './Ways';

function Setup({ navigation, route }: RouteProps<'CourtSetup'>): ReactElement {
  const { judge } = useServices();
  const hearings = useHearings(useIsFocused());
  const listings = useCaseListings().filter(({ def }) => def.trialSetupId !== null);
  // Unless it is sent to a case, the court opens where the learner last sat.
  const [latest] = useState(() =>
    hearings.find(({ setupId }) => listings.some(({ def }) => def.id === setupId))
  );
  const [role, setRole] = useState<Role>(latest?.role ?? 'defense');
  const caseId = route.params?.caseId ?? latest?.setupId ?? listings[0]?.def.id ?? '';
  const openHistory = (): void => navigation.navigate('CourtHistory');

  if (!judge) {
    return (
      <CourtClosedScreen
        onOpenHistory={hearings.length > 0 ? openHistory : undefined}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <WithStory caseId={caseId}>
      {({ trial }) => (
        <Reporting>
          {(desk) => (
            <CourtSetupScreen
              listings={listings}
              trial={trial}
              role={role}
              hearings={hearings}
              desk={desk}
              onPickCase={(picked) => navigation.setParams({ caseId: picked })}
              onPickRole={setRole}
              onWrite={() =>
                startBrief(navigation, 'navigate', { setupId: trial.id, role, ...BLANK_BRIEF })
              }
              onOpen={(session) => openSession(navigation, session)}
              onOpenHistory={openHistory}
              onBack={navigation.goBack}
            />
          )}
        </Reporting>
      )}
    </WithStory>
  );
}

export function CourtSetupWrapper(props: RouteProps<'CourtSetup'>): ReactElement {
  return useSessionsLoaded() ? <Setup {...props} /> : <WaitingRoute />;
}

export function CourtHistoryWrapper({
  navigation,
  route,
}: RouteProps<'CourtHistory'>): ReactElement {
  const hearings = useHearings(useIsFocused());
  const stories = useLoadedStories();
  if (!useSessionsLoaded()) return <WaitingRoute />;
  return (
    <Reporting>
      {(desk) => (
        <CourtHistoryScreen
          hearings={hearings}
          stories={stories}
          makingRoom={route.params?.reason === 'full'}
          desk={desk}
          onOpen={(session) => openSession(navigation, session)}
          onDelete={deleteHearing}
          onStart={() => navigation.popTo('CourtSetup', undefined, { merge: true })}
          onBack={navigation.goBack}
        />
      )}
    </Reporting>
  );
}
