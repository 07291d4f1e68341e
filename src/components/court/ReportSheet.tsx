/** The sheet on which an AI answer is reported. Shown for as long as it is rendered. */

import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Banner, Button, Heading, Note, Stack, surfaces } from '@components/common';
import { ConfirmDialog } from '@components/common/Dialog';
import { Overlay } from '@components/common/Overlay';
import { SelectField } from '@components/common/SelectField';
import { TextField } from '@components/common/TextField';
import { maskIdentifiers, misfitOf } from '@core/court';
import { REPORT_NOTE_LENGTH } from '@core/court/Limits';
import { REPORT_REASONS, type ReportReason } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

import { misfitPhrase } from './Phrases';
import { useSendGate } from './SendGate';

interface SheetProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** Never closes itself, so that its owner can ask first. */
function Sheet({ onDismiss, children }: SheetProps): ReactElement {
  const { t } = useWords();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);
  // The library places the sheet only when the sheet's own height changes. Tying that to the room
  // keeps it in view when a keyboard shrinks the window.
  const [room, setRoom] = useState(0);
  const paddingTop = spacing.sm + room / 50;
  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <ActionSheet
        ref={sheet}
        isModal={false}
        closable={false}
        onTouchBackdrop={onDismiss}
        backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={1}
        containerStyle={{ ...surfaces.column, ...styles.sheet }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop }]}
          testID="report-sheet"
        >
          {children}
        </ScrollView>
      </ActionSheet>
    </GestureHandlerRootView>
  );
}

export interface ReportSheetProps {
  note: string;
  online: boolean;
  onChangeNote: (note: string) => void;
  /** Returns false when the queue has no room. */
  onSend: (reason: ReportReason, note: string) => boolean;
  onClose: () => void;
}

export function ReportSheet({
  note,
  online,
  onChangeNote,
  onSend,
  onClose,
}: ReportSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const gate = useSendGate();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [refusal, setRefusal] = useState<'noReason' | 'full' | null>(null);
  const [leaving, setLeaving] = useState(false);
  const misfit = misfitOf(note, REPORT_NOTE_LENGTH);

  const dismiss = (): void => (note.trim() === '' ? onClose() : setLeaving(true));
  const send = (): void => {
    if (reason === null) return setRefusal('noReason');
    if (misfit) return;
    gate.pass([note], () => setRefusal(onSend(reason, maskIdentifiers(note)) ? null : 'full'));
  };

  // The modal is ours because the library's cannot be given a name for screen readers.
  return (
    <Overlay transparent label={t('court.report.title')} onClose={dismiss}>
      <Sheet onDismiss={dismiss}>
        <Heading size="title">{t('court.report.title')}</Heading>
        <SelectField
          label={t('court.report.reason')}
          placeholder={t('court.report.pick')}
          options={REPORT_REASONS.map((value) => ({
            value,
            label: t(`court.report.reasons.${value}`),
          }))}
          value={reason}
          onChange={setReason}
          error={refusal && reason === null ? t('court.report.reasonMissing') : undefined}
          testID="report-reason"
        />
        <TextField
          multiline
          label={t('court.report.note')}
          limit={REPORT_NOTE_LENGTH.max}
          value={note}
          onChangeText={onChangeNote}
          error={misfit ? misfitPhrase(words, misfit) : undefined}
          style={styles.note}
          testID="report-note"
        />
        <Note>{t('court.report.contents')}</Note>
        {!online && (
          <Banner tone="ending" icon="cloud-offline-outline" message={t('court.report.offline')} />
        )}
        {refusal === 'full' && <Banner tone="danger" message={t('court.report.full')} />}
        <Stack gap="xs">
          <Button label={t('court.report.send')} onPress={send} testID="report-send" />
          <Button
            variant="quiet"
            label={t('common.cancel')}
            onPress={dismiss}
            testID="report-cancel"
          />
        </Stack>
      </Sheet>
      {gate.question}
      {leaving && (
        <ConfirmDialog
          destructive
          title={t('court.report.discardTitle')}
          message={t('court.report.discardBody')}
          confirmLabel={t('court.report.discard')}
          cancelLabel={t('court.report.keep')}
          onConfirm={onClose}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  note: { height: 96 },
});
