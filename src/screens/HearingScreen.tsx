/** The hearing as a chat with the judge, and afterwards its transcript. */

import { useState, type ReactElement } from 'react';

import { AppText, Button, Screen } from '@components/common';
import { ConfirmDialog } from '@components/common/Dialog';
import type { ReportDesk } from '@components/court/AiLabels';
import { Composer } from '@components/court/Composer';
import { caseAndSeat } from '@components/court/Phrases';
import { RecordBar } from '@components/court/RecordBar';
import { BlockedBanner, useSendGate, type Blocked, type Consent } from '@components/court/SendGate';
import { Standstill, type StandstillKind } from '@components/court/Standstill';
import { Transcript } from '@components/court/Transcript';
import { useDraftInput, type WriteDraft } from '@components/court/useDraftInput';
import { canRest, isOver, maskIdentifiers, repliesLeft, takesReplies } from '@core/court';
import { MAX_USER_TURNS } from '@core/court/Limits';
import type { Story } from '@core/models/Case';
import type { Recess, TrialSession, Turn } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

export interface HearingScreenProps {
  story: Story;
  session: TrialSession;
  /** The session's turns, less an answer that is waiting behind an ad. */
  turns: readonly Turn[];
  standstill: StandstillKind | null;
  /** The limit that the last call ran into. */
  recess: Recess | undefined;
  blocked: Blocked;
  consent: Consent;
  desk: ReportDesk;
  onWrite: WriteDraft;
  onReply: (text: string) => void;
  onRest: () => void;
  /** Makes the call that is due once more. */
  onRetry: () => void;
  /** Opens a failed hearing's brief in a new session. */
  onStartOver: () => void;
  onOpenVerdict: () => void;
  onBack: () => void;
}

export function HearingScreen({
  story,
  session,
  turns,
  standstill,
  recess,
  blocked,
  consent,
  desk,
  onWrite,
  onReply,
  onRest,
  onRetry,
  onStartOver,
  onOpenVerdict,
  onBack,
}: HearingScreenProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const gate = useSendGate(consent);
  const draft = useDraftInput(session, 'replyDraft', onWrite);
  const [resting, setResting] = useState(false);
  const { id, role, status, briefTitle, briefBody, replyDraft } = session;
  const left = repliesLeft(session);
  const decided = status === 'done' && standstill === null;
  const mayRest = canRest(session) && standstill !== 'waiting' && blocked === null;

  const rest = (): void => {
    setResting(false);
    gate.pass([], onRest);
  };

  const controls = status === 'hearing' && (
    <>
      <Composer
        draft={draft}
        repliesLeft={left}
        canSend={standstill === null && blocked === null}
        onSend={() => gate.pass([replyDraft], () => onReply(maskIdentifiers(replyDraft)))}
      />
      {left === 0 && (
        <>
          <AppText size="caption" centered color={colors.textMuted}>
            {t('court.hearing.spent', { count: MAX_USER_TURNS })}
          </AppText>
          <Button
            label={t('court.hearing.rest')}
            disabled={!mayRest}
            onPress={rest}
            testID="rest-case"
          />
        </>
      )}
    </>
  );
  const openFooter = !isOver(session) && (controls || blocked) && (
    <>
      <BlockedBanner blocked={blocked} />
      {controls}
    </>
  );

  return (
    <Screen
      title={t('court.hearing.title')}
      subtitle={caseAndSeat(words, story, role)}
      onBack={onBack}
      action={
        mayRest && left > 0
          ? { label: t('court.hearing.rest'), onPress: () => setResting(true), testID: 'rest-case' }
          : undefined
      }
      footer={
        decided ? (
          <Button
            label={t('court.hearing.toVerdict')}
            onPress={onOpenVerdict}
            testID="to-verdict"
          />
        ) : (
          openFooter
        )
      }
      testID="hearing-screen"
    >
      <RecordBar
        story={story}
        role={role}
        onCite={takesReplies(session) ? draft.insert : undefined}
      />
      <Transcript
        sessionId={id}
        briefTitle={briefTitle}
        briefBody={briefBody}
        turns={turns}
        desk={desk}
        live={!decided}
        tail={
          standstill && {
            name: standstill,
            content: (
              <Standstill
                kind={standstill}
                session={session}
                recess={recess}
                retryDisabled={standstill !== 'failed' && blocked !== null}
                onRetry={standstill === 'failed' ? onStartOver : () => gate.pass([], onRetry)}
              />
            ),
          }
        }
      />
      {/* One place for both, so that consent takes over the modal of the confirmation. */}
      {gate.question ??
        (resting && (
          <ConfirmDialog
            title={t('court.hearing.restTitle')}
            message={t(replyDraft.trim() ? 'court.hearing.restUnsent' : 'court.hearing.restBody')}
            confirmLabel={t('court.hearing.rest')}
            cancelLabel={t('court.hearing.keepArguing')}
            onConfirm={rest}
            onCancel={() => setResting(false)}
          />
        ))}
    </Screen>
  );
}
