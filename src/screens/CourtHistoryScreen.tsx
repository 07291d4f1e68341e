/** Every draft and hearing, to reopen or delete. */

import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Banner, bodyColumn, Button, EmptyState, Screen } from '@components/common';
import { ConfirmDialog } from '@components/common/Dialog';
import type { ReportDesk } from '@components/court/AiLabels';
import { HearingRow, titleOf } from '@components/court/HearingRow';
import { hasRoomForHearing, scoreChange } from '@core/court';
import type { Story } from '@core/models/Case';
import type { TrialSession } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { spacing } from '@styles/theme';

export interface CourtHistoryScreenProps {
  hearings: readonly TrialSession[];
  stories: readonly Story[];
  /** The learner was sent here because a new hearing did not fit. */
  makingRoom: boolean;
  desk: ReportDesk;
  onOpen: (session: TrialSession) => void;
  onDelete: (sessionId: string) => void;
  onStart: () => void;
  onBack: () => void;
}

function RoomNotice({
  hearings,
  onBack,
}: Pick<CourtHistoryScreenProps, 'hearings' | 'onBack'>): ReactElement {
  const { t } = useWords();
  if (!hasRoomForHearing(hearings)) {
    return <Banner tone="danger" message={t('court.history.full')} testID="history-full" />;
  }
  return (
    <>
      <Banner tone="confirmed" icon="checkmark-circle-outline" message={t('court.history.room')} />
      <Button label={t('court.history.carryOn')} onPress={onBack} testID="history-room" />
    </>
  );
}

export function CourtHistoryScreen({
  hearings,
  stories,
  makingRoom,
  desk,
  onOpen,
  onDelete,
  onStart,
  onBack,
}: CourtHistoryScreenProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const [doomed, setDoomed] = useState<TrialSession | null>(null);
  return (
    <Screen
      title={t('court.history.title')}
      subtitle={t('court.title')}
      onBack={onBack}
      footer={makingRoom && <RoomNotice hearings={hearings} onBack={onBack} />}
      testID="history-screen"
    >
      <FlatList
        data={hearings}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={[bodyColumn, styles.list]}
        renderItem={({ item }) => (
          <HearingRow
            session={item}
            story={stories.find(({ trial }) => trial.id === item.setupId)}
            change={scoreChange(hearings, item)}
            desk={desk}
            onOpen={onOpen}
            onDelete={setDoomed}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="file-tray-outline"
            title={t('court.history.emptyTitle')}
            body={t('court.history.emptyBody')}
            action={{ label: t('court.history.start'), onPress: onStart }}
            testID="history-empty"
          />
        }
      />
      {doomed && (
        <ConfirmDialog
          destructive
          title={t('court.history.deleteTitle')}
          message={t('court.history.deleteBody', { title: titleOf(words, doomed) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setDoomed(null);
            onDelete(doomed.id);
          }}
          onCancel={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: spacing.md } });
