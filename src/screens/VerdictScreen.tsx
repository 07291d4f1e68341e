/** The judge's verdict and score, and what a strong argument had to meet. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Arrival } from '@components/cases/Arrival';
import {
  Button,
  Card,
  Heading,
  Referral,
  Row,
  Screen,
  ScrollBody,
  useBelowFold,
} from '@components/common';
import { NumberedList } from '@components/common/NumberedList';
import { AiBadge, AiNotice, type ReportDesk } from '@components/court/AiLabels';
import { JudgeText } from '@components/court/JudgeText';
import { DoubleRule, paper } from '@components/court/Paper';
import { caseAndSeat } from '@components/court/Phrases';
import { Breakdown, Total } from '@components/court/Scorecard';
import { ScoreTrend } from '@components/court/ScoreTrend';
import { scoreChange, scoreTrend } from '@core/court';
import type { Story } from '@core/models/Case';
import { VERDICT_TURN_INDEX, type TrialSession } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { spacing } from '@styles/theme';

export interface VerdictScreenProps {
  story: Story;
  session: TrialSession;
  hearings: readonly TrialSession[];
  desk: ReportDesk;
  onOpen: (session: TrialSession) => void;
  onOpenTranscript: () => void;
  onRetry: () => void;
  onHome: () => void;
  onBack: () => void;
}

export function VerdictScreen({
  story,
  session,
  hearings,
  desk,
  onOpen,
  onOpenTranscript,
  onRetry,
  onHome,
  onBack,
}: VerdictScreenProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const belowFold = useBelowFold();
  const { id, role, verdict, scores, feedback, total } = session;
  const trend = scoreTrend(hearings, session);
  const notice = <AiNotice sessionId={id} turnIndex={VERDICT_TURN_INDEX} desk={desk} />;

  return (
    <Screen
      title={t('court.verdict.title')}
      subtitle={caseAndSeat(words, story, role)}
      onBack={onBack}
      action={{
        label: t('court.verdict.transcript'),
        onPress: onOpenTranscript,
        testID: 'open-transcript',
      }}
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            label={t('court.verdict.home')}
            onPress={onHome}
            style={styles.home}
            testID="verdict-home"
          />
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
            style={styles.retry}
            testID="verdict-retry"
          />
        </Row>
      }
      testID="verdict-screen"
    >
      <ScrollBody
        hero={
          <Arrival announcement={t('court.verdict.title')}>
            <Total total={total} change={scoreChange(hearings, session)} />
          </Arrival>
        }
      >
        <Card style={[paper, styles.verdict]} testID="verdict">
          <Row spread>
            <Heading shrink>{t('court.verdict.fictional')}</Heading>
            <AiBadge />
          </Row>
          <DoubleRule />
          <JudgeText text={verdict ?? ''} testID="verdict-text" />
          {notice}
        </Card>
        {belowFold && (
          <>
            {scores && <Breakdown scores={scores} feedback={feedback} notice={notice} />}
            <Card gap="md" testID="issues">
              <Heading>{t('court.verdict.issues')}</Heading>
              <NumberedList>
                {story.trial.issues[role].map((issue, index) => (
                  <JudgeText key={index} size="small" text={issue[language]} />
                ))}
              </NumberedList>
            </Card>
            {scores && trend.length > 1 && (
              <ScoreTrend trend={trend} currentId={id} desk={desk} onOpen={onOpen} />
            )}
            <Referral notice={t('court.notice')} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  verdict: { paddingBottom: spacing.xs },
  home: { flexGrow: 1 },
  retry: { flexGrow: 2 },
});
