/** How the score has moved for one case and seat. Each column opens its verdict. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Heading, Row, Tappable } from '@components/common';
import type { ScoredSession } from '@core/court';
import { MAX_TOTAL_SCORE } from '@core/court/Limits';
import { VERDICT_TURN_INDEX } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

import { AiBadge, AiNotice, type ReportDesk } from './AiLabels';

const COLUMNS = 5;
const FULL_HEIGHT = 80;

export interface ScoreTrendProps {
  /** Oldest first. */
  trend: readonly ScoredSession[];
  /** The hearing to pick out, and to report. By default the latest. */
  currentId?: string;
  desk: ReportDesk;
  onOpen: (session: ScoredSession) => void;
}

export function ScoreTrend({ trend, currentId, desk, onOpen }: ScoreTrendProps): ReactElement {
  const { t } = useWords();
  const current = currentId ? trend.findIndex(({ id }) => id === currentId) : trend.length - 1;
  const sessionId = trend[current]?.id;
  const first = Math.max(0, Math.min(current - 2, trend.length - COLUMNS));
  return (
    <Card gap="md" style={styles.card} testID="score-trend">
      <Row spread>
        <Heading shrink>{t('court.trend.title')}</Heading>
        <AiBadge />
      </Row>
      <Row wrap gap="xs" style={styles.chart}>
        {trend.slice(first, first + COLUMNS).map((session, index) => {
          const picked = first + index === current;
          const height = Math.max(2, (session.total / MAX_TOTAL_SCORE) * FULL_HEIGHT);
          return (
            <Tappable
              key={session.id}
              onPress={() => onOpen(session)}
              style={styles.column}
              testID="trend-score"
            >
              <AppText size="small" bold color={picked ? colors.turn : colors.text}>
                {session.total}
              </AppText>
              <View style={[styles.bar, picked && styles.picked, { height }]} />
              <AppText size="caption" bold={picked} color={colors.textMuted}>
                {t('court.trend.attempt', { number: first + index + 1 })}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
      <View>
        <AppText size="caption" color={colors.textMuted}>
          {t('court.trend.hint')}
        </AppText>
        {sessionId !== undefined && (
          <AiNotice sessionId={sessionId} turnIndex={VERDICT_TURN_INDEX} desk={desk} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  chart: { alignItems: 'flex-end' },
  column: { alignItems: 'center', gap: spacing.xs, minWidth: '18%' },
  bar: {
    backgroundColor: colors.borderStrong,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    width: spacing.xxl,
  },
  picked: { backgroundColor: colors.turn },
});
