/** Connects a session's three screens to state, and keeps each to the statuses that it can show. */

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import type { StandstillKind } from '@components/court/Standstill';
import { dueCall, restCase, sendReply, submitBrief } from '@core/court';
import type { TrialSession } from '@core/models/Court';
import type { RouteProps } from '@navigation/types';
import { WaitingRoute } from '@navigation/wrappers/Loaded';
import { BriefEditorScreen } from '@screens/BriefEditorScreen';
import { HearingScreen } from '@screens/HearingScreen';
import { VerdictScreen } from '@screens/VerdictScreen';
import { useAdActive } from '@state/AdActive';
import { saveDraft, useCall, useHasSubmitted, useHearings, type CallState } from '@state/court';

import { Reporting } from './Reporting';
import { useBench } from './useBench';
import { openSession, ROUTE_FOR, startBrief, type CourtNavigation } from './Ways';
import { WithSession, type Sitting } from './WithSession';

type SessionRoute = (typeof ROUTE_FOR)[keyof typeof ROUTE_FOR];

interface SittingProps extends Sitting {
  navigation: CourtNavigation;
}

/** Replaces this route with `to`, once it is in front and no ad stands before it. */
function useMoveOn({ navigation, session }: SittingProps, to: SessionRoute | false): void {
  const focused = useIsFocused();
  const adActive = useAdActive();
  const sessionId = session.id;
  useEffect(() => {
    if (to && focused && !adActive) navigation.replace(to, { sessionId });
  }, [to, focused, adActive, navigation, sessionId]);
}

function Editor(props: SittingProps): ReactElement {
  const { navigation, session, story } = props;
  const { blocked, consent, address } = useBench(session.id);
  const firstTime = !useHasSubmitted();
  const submitted = session.status !== 'drafting';
  useMoveOn(props, submitted && 'CourtHearing');
  if (submitted) return <WaitingRoute />;
  return (
    <BriefEditorScreen
      story={story}
      session={session}
      firstTime={firstTime}
      blocked={blocked}
      consent={consent}
      onWrite={(field, text) => saveDraft(session.id, field, text)}
      onSubmit={(brief) => {
        const sent = address((current, now) => submitBrief(current, brief, now));
        if (sent) navigation.replace('CourtHearing', { sessionId: session.id });
      }}
      onBack={navigation.goBack}
    />
  );
}

function standstillOf(session: TrialSession, call: CallState | undefined): StandstillKind | null {
  if (call?.status === 'pending') return 'waiting';
  if (session.status === 'failed') return 'failed';
  if (!dueCall(session)) return null;
  return call ? 'unavailable' : 'interrupted';
}

function Hearing(props: SittingProps): ReactElement {
  const { navigation, session, story } = props;
  const { id, status, turns } = session;
  const { blocked, consent, address } = useBench(id);
  const latest = useCall(id);
  const standstill = standstillOf(session, latest);
  const decided = status === 'done' && standstill === null;
  // A hearing that was opened after its verdict stays, as a transcript.
  const [openedDecided] = useState(decided);
  useMoveOn(props, (status === 'drafting' || (decided && !openedDecided)) && ROUTE_FOR[status]);
  const shown = latest?.status === 'pending' ? turns.slice(0, latest.call.turnCount) : turns;
  if (status === 'drafting') return <WaitingRoute />;
  return (
    <Reporting>
      {(desk) => (
        <HearingScreen
          story={story}
          session={session}
          turns={shown}
          standstill={standstill}
          recess={latest?.status === 'settled' ? latest.recess : undefined}
          blocked={blocked}
          consent={consent}
          desk={desk}
          onWrite={(field, text) => saveDraft(id, field, text)}
          onReply={(text) => address((current, now) => sendReply(current, text, now))}
          onRest={() => address(restCase)}
          onRetry={() => address((current) => current)}
          onStartOver={() => startBrief(navigation, 'replace', session)}
          onOpenVerdict={() => navigation.popTo('CourtVerdict', { sessionId: id })}
          onBack={navigation.goBack}
        />
      )}
    </Reporting>
  );
}

function Verdict(props: SittingProps): ReactElement {
  const { navigation, session, story } = props;
  const hearings = useHearings(useIsFocused());
  const undecided = useCall(session.id)?.status === 'pending' || session.status !== 'done';
  useMoveOn(props, undecided && 'CourtHearing');
  if (undecided) return <WaitingRoute />;
  return (
    <Reporting>
      {(desk) => (
        <VerdictScreen
          story={story}
          session={session}
          hearings={hearings}
          desk={desk}
          onOpen={(other) => openSession(navigation, other)}
          onOpenTranscript={() => navigation.navigate('CourtHearing', { sessionId: session.id })}
          onRetry={() => startBrief(navigation, 'replace', session)}
          onHome={() => navigation.popTo('Home')}
          onBack={navigation.goBack}
        />
      )}
    </Reporting>
  );
}

function routeTo(Part: ComponentType<SittingProps>): ComponentType<RouteProps<SessionRoute>> {
  return function SessionWrapper({ navigation, route }) {
    return (
      <WithSession sessionId={route.params.sessionId}>
        {(sitting) => <Part navigation={navigation} {...sitting} />}
      </WithSession>
    );
  };
}

export const CourtBriefWrapper = routeTo(Editor);
export const CourtHearingWrapper = routeTo(Hearing);
export const CourtVerdictWrapper = routeTo(Verdict);
