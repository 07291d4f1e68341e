/** A verdict's score: the total at the top of the screen, and the four criteria with feedback. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Card, Heading, Row, Stack } from '@components/common';
import { Bar } from '@components/common/Bar';
import { MAX_CRITERION_SCORE, MAX_TOTAL_SCORE } from '@core/court/Limits';
import { CRITERIA, type Feedback, type Scores } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { AiBadge } from './AiLabels';
import { JudgeText } from './JudgeText';
import { changePhrase } from './Phrases';

export function ChangeBadge({ change }: { change: number }): ReactElement {
  const words = useWords();
  const arrow = change > 0 ? 'arrow-up' : 'arrow-down';
  return (
    <Badge
      tone={change > 0 ? 'turn' : 'neutral'}
      icon={change === 0 ? undefined : arrow}
      label={changePhrase(words, change)}
      style={styles.change}
      testID="score-change"
    />
  );
}

export interface TotalProps {
  total: number | null;
  change: number | null;
}

/** Drawn on navy. */
export function Total({ total, change }: TotalProps): ReactElement {
  const { t } = useWords();
  return (
    <Stack>
      <Row>
        <AppText size="small" bold color={colors.onNavyMuted}>
          {t('court.verdict.total')}
        </AppText>
        <AiBadge />
      </Row>
      {total === null ? (
        <Heading
          size="display"
          color={colors.onNavy}
          style={styles.none}
          testID="score-unavailable"
        >
          {t('court.verdict.unscored')}
        </Heading>
      ) : (
        <Row spread wrap>
          <Row wrap style={styles.figure}>
            <AppText bold color={colors.onNavy} style={styles.total} testID="score-total">
              {total}
            </AppText>
            <AppText size="title" color={colors.onNavyMuted}>
              / {MAX_TOTAL_SCORE}
            </AppText>
          </Row>
          {change !== null && <ChangeBadge change={change} />}
        </Row>
      )}
      <AppText size="small" color={colors.onNavyMuted}>
        {t(total === null ? 'court.verdict.unscoredBody' : 'court.ai.notice')}
      </AppText>
    </Stack>
  );
}

export interface BreakdownProps {
  scores: Scores;
  feedback: Feedback | null;
  notice: ReactNode;
}

export function Breakdown({ scores, feedback, notice }: BreakdownProps): ReactElement {
  const { t } = useWords();
  const most = MAX_CRITERION_SCORE;
  return (
    <Card style={styles.card} testID="scorecard">
      <Row spread>
        <Heading shrink>{t('court.verdict.breakdown')}</Heading>
        <AiBadge />
      </Row>
      <Stack gap="lg">
        {CRITERIA.map((criterion) => {
          const label = t(`court.verdict.criteria.${criterion}`);
          const [score, line] = [scores[criterion], feedback?.[criterion]];
          return (
            <Stack key={criterion} gap="xs" testID={`score-${criterion}`}>
              <Row spread wrap>
                <AppText size="small" bold shrink>
                  {label}
                </AppText>
                <AppText size="small" bold color={colors.navy}>
                  {score}/{most}
                </AppText>
              </Row>
              <Bar
                label={label}
                share={score / most}
                valueText={t('court.verdict.outOf', { score, most })}
              />
              {line !== undefined && (
                <JudgeText size="small" color={colors.textMuted} text={line} />
              )}
            </Stack>
          );
        })}
      </Stack>
      {notice}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { alignSelf: 'center' },
  figure: { alignItems: 'baseline' },
  total: { fontSize: 56, lineHeight: 68 },
  none: { marginVertical: spacing.sm },
  card: { paddingBottom: spacing.xs },
});
