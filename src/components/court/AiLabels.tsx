/** What goes with everything that the AI says: its badge, the may-be-wrong notice, and Report. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Row, TextButton } from '@components/common';
import { findReport } from '@core/court';
import type { Report } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { colors, layout } from '@styles/theme';

/** One of the judge's statements, or a verdict with its scores. */
export type AiAnswer = Pick<Report, 'sessionId' | 'turnIndex'>;

export interface ReportDesk {
  reports: readonly Report[];
  onReport: (answer: AiAnswer) => void;
}

export function AiBadge(): ReactElement {
  const { t } = useWords();
  return <Badge tone="ai" label={t('court.ai.badge')} style={styles.badge} testID="ai-badge" />;
}

export interface AiNoticeProps extends AiAnswer {
  desk: ReportDesk;
}

export function AiNotice({ sessionId, turnIndex, desk }: AiNoticeProps): ReactElement {
  const { t } = useWords();
  const status = findReport(desk.reports, sessionId, turnIndex)?.status;
  return (
    <Row spread wrap style={styles.notice}>
      <AppText size="caption" shrink color={colors.ai} testID="ai-notice">
        {t('court.ai.notice')}
      </AppText>
      <View aria-live="polite" style={styles.action}>
        {status ? (
          <Badge
            tone={status === 'sent' ? 'confirmed' : 'neutral'}
            icon={status === 'sent' ? 'checkmark-circle' : 'time-outline'}
            label={t(`court.report.${status}`)}
            testID="report-status"
          />
        ) : (
          <TextButton
            icon="flag-outline"
            color={colors.textMuted}
            label={t('court.report.action')}
            onPress={() => desk.onReport({ sessionId, turnIndex })}
            testID="report"
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
  notice: { rowGap: 0 },
  action: { justifyContent: 'center', maxWidth: '100%', minHeight: layout.touchTarget },
});
