/** The ways into a session: to the screen for its status, or to a new draft if there is room. */

import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Brief, Seat, SessionStatus, TrialSession } from '@core/models/Court';
import type { StackParams } from '@navigation/types';
import { openDraft } from '@state/court';

export type CourtNavigation = Pick<
  NativeStackNavigationProp<StackParams>,
  'navigate' | 'replace' | 'popTo' | 'goBack'
>;

export const ROUTE_FOR = {
  drafting: 'CourtBrief',
  hearing: 'CourtHearing',
  awaiting_verdict: 'CourtHearing',
  failed: 'CourtHearing',
  done: 'CourtVerdict',
} as const satisfies Record<SessionStatus, keyof StackParams>;

export function openSession(navigation: CourtNavigation, { id, status }: TrialSession): void {
  navigation.navigate(ROUTE_FOR[status], { sessionId: id });
}

export function startBrief(
  navigation: CourtNavigation,
  how: 'navigate' | 'replace',
  from: Seat & Brief
): void {
  const sessionId = openDraft(from);
  if (sessionId === null) navigation.navigate('CourtHistory', { reason: 'full' });
  else if (how === 'replace') navigation.replace('CourtBrief', { sessionId });
  else navigation.navigate('CourtBrief', { sessionId });
}
