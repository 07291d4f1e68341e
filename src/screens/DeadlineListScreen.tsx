/** The user's saved matters, the most pressing first. */

import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  bodyColumn,
  Button,
  EmptyState,
  Referral,
  Screen,
  Stack,
  useBelowFold,
} from '@components/common';
import { MatterCard } from '@components/deadlines/MatterCard';
import { PrivacyNote } from '@components/deadlines/PrivacyNote';
import { byUrgency } from '@core/deadlines';
import type { CalendarDate, Schedule } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { spacing } from '@styles/theme';

export interface DeadlineListScreenProps {
  schedules: readonly Schedule[];
  today: CalendarDate;
  onAdd: () => void;
  onOpen: (matterId: string) => void;
  onBack: () => void;
}

export function DeadlineListScreen({
  schedules,
  today,
  onAdd,
  onOpen,
  onBack,
}: DeadlineListScreenProps): ReactElement {
  const { t } = useWords();
  const belowFold = useBelowFold();
  const count = schedules.length;
  const add = {
    label: t('deadlines.add'),
    icon: 'add',
    onPress: onAdd,
    testID: 'matter-add',
  } as const;
  return (
    <Screen
      title={t('deadlines.title')}
      subtitle={count > 0 ? t('deadlines.count', { count }) : undefined}
      onBack={onBack}
      footer={count > 0 && <Button {...add} />}
      testID="deadline-list"
    >
      <FlatList
        data={byUrgency(schedules, today)}
        keyExtractor={({ matter }) => matter.id}
        renderItem={({ item }) => <MatterCard schedule={item} today={today} onOpen={onOpen} />}
        initialNumToRender={3}
        maxToRenderPerBatch={5}
        windowSize={5}
        contentContainerStyle={[bodyColumn, styles.list]}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title={t('deadlines.empty.title')}
            body={t('deadlines.empty.body')}
            action={add}
            testID="no-matters"
          />
        }
        ListFooterComponent={
          count === 0 || belowFold ? (
            <Stack gap="xl">
              <PrivacyNote />
              <Referral />
            </Stack>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: spacing.lg } });
