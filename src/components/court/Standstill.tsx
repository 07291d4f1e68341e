/** Why the learner does not have the floor: the judge is at work, or could not be reached. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Icon, Row } from '@components/common';
import { useAlert } from '@components/common/useAlert';
import { MAX_JUDGE_FAILURES } from '@core/court/Limits';
import type { Recess, TrialSession } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { tones } from '@styles/theme';

import { ClerkLine, UnsentBubble, WaitingBubble } from './Bubbles';
import { recessPhrase } from './Phrases';

/** `interrupted` is a call that is due, when none has been made since the app started. */
export type StandstillKind = 'waiting' | 'unavailable' | 'interrupted' | 'failed';

export interface StandstillProps {
  kind: StandstillKind;
  session: TrialSession;
  recess: Recess | undefined;
  retryDisabled: boolean;
  onRetry: () => void;
}

export function Standstill({
  kind,
  session,
  recess,
  retryDisabled,
  onRetry,
}: StandstillProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { status, turns, failures, replyDraft } = session;
  const rested = status === 'awaiting_verdict' || status === 'done';
  const work = turns.length === 0 ? 'reading' : 'thinking';
  const { ink, ground } = tones[kind === 'interrupted' ? 'navy' : 'danger'];
  const advice = {
    unavailable: t('court.hearing.tries', { count: MAX_JUDGE_FAILURES - failures }),
    interrupted: t('court.hearing.interruptedBody'),
    failed: t('court.hearing.failedBody', { count: failures }),
  };
  const why = recess && recessPhrase(words, recess);
  useAlert(
    kind !== 'waiting' && [t(`court.hearing.${kind}`), why, advice[kind]].filter(Boolean).join('\n')
  );
  return (
    <>
      {rested && <ClerkLine text={t('court.hearing.rested')} />}
      {kind === 'failed' && replyDraft !== '' && <UnsentBubble text={replyDraft} />}
      {kind === 'waiting' ? (
        <WaitingBubble text={t(`court.hearing.${rested ? 'deliberating' : work}`)} />
      ) : (
        <Card style={[styles.card, { backgroundColor: ground }]} testID={`judge-${kind}`}>
          <Row role="alert">
            <Icon name="alert-circle-outline" color={ink} />
            <AppText bold shrink color={ink}>
              {t(`court.hearing.${kind}`)}
            </AppText>
          </Row>
          {why !== undefined && (
            <AppText size="small" bold testID="judge-recess">
              {why}
            </AppText>
          )}
          <AppText size="small">{advice[kind]}</AppText>
          <Button
            icon="refresh"
            label={t('common.retry')}
            disabled={retryDisabled}
            onPress={onRetry}
            testID="judge-retry"
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 0 } });
