/** Where a brief is written and submitted. */

import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText, Button, Screen, ScrollBody } from '@components/common';
import { TextField } from '@components/common/TextField';
import { useSettled } from '@components/common/useSettled';
import { BriefOutline } from '@components/court/BriefOutline';
import { caseAndSeat, misfitPhrase } from '@components/court/Phrases';
import { RecordBar } from '@components/court/RecordBar';
import { BlockedBanner, useSendGate, type Blocked, type Consent } from '@components/court/SendGate';
import { useDraftInput, type WriteDraft } from '@components/court/useDraftInput';
import { maskIdentifiers } from '@core/court';
import { BRIEF_BODY_LENGTH, BRIEF_TITLE_LENGTH } from '@core/court/Limits';
import type { Story } from '@core/models/Case';
import type { Brief, TrialSession } from '@core/models/Court';
import { formatNumber } from '@i18n/Format';
import { useWords } from '@i18n/useWords';
import { colors, textSizes } from '@styles/theme';

export interface BriefEditorScreenProps {
  story: Story;
  session: TrialSession;
  /** Whether the learner has yet to submit any brief. */
  firstTime: boolean;
  blocked: Blocked;
  consent: Consent;
  onWrite: WriteDraft;
  onSubmit: (brief: Brief) => void;
  onBack: () => void;
}

export function BriefEditorScreen({
  story,
  session,
  firstTime,
  blocked,
  consent,
  onWrite,
  onSubmit,
  onBack,
}: BriefEditorScreenProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const gate = useSendGate(consent);
  const title = useDraftInput(session, 'briefTitle', onWrite);
  const body = useDraftInput(session, 'briefBody', onWrite);
  const titleField = useRef<TextInput>(null);
  const bodyField = useRef<TextInput>(null);
  // Submit appears just where Retry and Continue were.
  const settled = useSettled(session.id);
  const [tried, setTried] = useState(false);
  const { briefTitle, briefBody, role } = session;

  const submit = (): void => {
    setTried(true);
    if (title.misfit) return titleField.current?.focus();
    if (body.misfit) return bodyField.current?.focus();
    gate.pass([briefTitle, briefBody], () =>
      onSubmit({ briefTitle: maskIdentifiers(briefTitle), briefBody: maskIdentifiers(briefBody) })
    );
  };

  return (
    <Screen
      title={t('court.brief.title')}
      subtitle={caseAndSeat(words, story, role)}
      onBack={onBack}
      footer={
        <>
          <BlockedBanner blocked={blocked} />
          {/* Here too, because a keyboard hides the foot of the long field. */}
          {body.misfit && briefBody !== '' && (
            <AppText size="caption" centered color={tried ? colors.danger : colors.textMuted}>
              {misfitPhrase(words, body.misfit)}
            </AppText>
          )}
          <Button
            label={t('court.brief.submit')}
            disabled={blocked !== null}
            onPress={submit}
            style={!settled && styles.arriving}
            testID="submit-brief"
          />
        </>
      }
      testID="brief-screen"
    >
      <RecordBar story={story} role={role} onCite={body.insert} />
      <ScrollBody gap="md">
        <BriefOutline startsOpen={firstTime} />
        <TextField
          ref={titleField}
          label={t('court.brief.titleLabel')}
          placeholder={t('court.brief.titlePlaceholder')}
          limit={BRIEF_TITLE_LENGTH.max}
          error={
            title.excess ?? (tried && title.misfit ? t('court.brief.titleMissing') : undefined)
          }
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyField.current?.focus()}
          testID="brief-title"
          {...title.input}
        />
        <TextField
          ref={bodyField}
          multiline
          label={t('court.brief.bodyLabel')}
          hint={t('court.brief.bodyHint', {
            min: BRIEF_BODY_LENGTH.min,
            max: formatNumber(BRIEF_BODY_LENGTH.max),
          })}
          placeholder={t('court.brief.bodyPlaceholder')}
          limit={BRIEF_BODY_LENGTH.max}
          error={
            body.excess ?? (tried && body.misfit ? misfitPhrase(words, body.misfit) : undefined)
          }
          style={styles.body}
          testID="brief-body"
          {...body.input}
        />
        <AppText size="caption" color={colors.textMuted}>
          {t('court.brief.saved')}
        </AppText>
      </ScrollBody>
      {gate.question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { height: 260, lineHeight: textSizes.body.lineHeight },
  arriving: { pointerEvents: 'none' },
});
