/** Connects the deadline tool's screens, and its line on Home, to the saved matters. */

import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';

import { NextDeadlineLine } from '@components/deadlines/Countdown';
import { DOCUMENT_TYPES, HOLIDAYS, LAW_AS_OF } from '@content/deadlines';
import { nearestOpen, standingOf } from '@core/deadlines';
import type { RouteProps } from '@navigation/types';
import { LeaveGuard } from '@navigation/wrappers/LeaveGuard';
import { MissingRoute, WaitingRoute } from '@navigation/wrappers/Loaded';
import { DeadlineEditorScreen } from '@screens/DeadlineEditorScreen';
import { DeadlineListScreen } from '@screens/DeadlineListScreen';
import { DeadlineResultScreen } from '@screens/DeadlineResultScreen';
import { deleteMatter, saveMatter, useSchedules, useToday } from '@state/deadlines';

export function NearestDeadline(): ReactElement {
  const today = useToday();
  const deadline = nearestOpen(useSchedules() ?? [], today);
  return <NextDeadlineLine standing={deadline && standingOf(deadline, today)} />;
}

export function DeadlineListWrapper({ navigation }: RouteProps<'DeadlineList'>): ReactElement {
  const today = useToday();
  const schedules = useSchedules();
  if (!schedules) return <WaitingRoute />;
  return (
    <DeadlineListScreen
      schedules={schedules}
      today={today}
      onAdd={() => navigation.navigate('DeadlineEditor')}
      onOpen={(matterId) => navigation.navigate('DeadlineResult', { matterId })}
      onBack={navigation.goBack}
    />
  );
}

export function DeadlineEditorWrapper({
  navigation,
  route,
}: RouteProps<'DeadlineEditor'>): ReactElement {
  const today = useToday();
  const schedules = useSchedules();
  // Fixed for the visit, so that a double tap or a second try saves one matter.
  const [newId] = useState(randomUUID);
  const [unsaved, setUnsaved] = useState(false);
  const [stored, setStored] = useState(false);
  const matterId = route.params?.matterId ?? newId;
  const isNew = matterId === newId;
  const saved = schedules?.find(({ matter }) => matter.id === matterId);

  // In an effect, so that the guard has stood down first.
  useEffect(() => {
    if (stored) navigation.popTo('DeadlineResult', { matterId });
  }, [stored, navigation, matterId]);

  if (!isNew && !saved) return schedules ? <MissingRoute /> : <WaitingRoute />;
  return (
    <>
      <DeadlineEditorScreen
        saved={saved}
        isNew={isNew}
        types={DOCUMENT_TYPES}
        today={today}
        onUnsavedChange={setUnsaved}
        onSave={(input) => saveMatter(matterId, input).then(setStored)}
        onBack={navigation.goBack}
      />
      <LeaveGuard active={unsaved && !stored} />
    </>
  );
}

export function DeadlineResultWrapper({
  navigation,
  route,
}: RouteProps<'DeadlineResult'>): ReactElement {
  const { matterId } = route.params;
  const today = useToday();
  const schedules = useSchedules();
  const schedule = schedules?.find(({ matter }) => matter.id === matterId);
  if (!schedule) return schedules ? <MissingRoute /> : <WaitingRoute />;
  return (
    <DeadlineResultScreen
      // An edit starts the screen afresh, with the new date in view.
      key={schedule.matter.updatedAt}
      schedule={schedule}
      today={today}
      lawAsOf={LAW_AS_OF}
      holidays={HOLIDAYS}
      onEdit={() => navigation.navigate('DeadlineEditor', { matterId })}
      onDelete={() => {
        navigation.popTo('DeadlineList');
        void deleteMatter(matterId);
      }}
      onBack={navigation.goBack}
    />
  );
}
