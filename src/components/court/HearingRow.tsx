/** One draft or hearing in the history. */

import { formatISO } from 'date-fns/formatISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon, Row, surfaces, Tappable } from '@components/common';
import type { Story } from '@core/models/Case';
import { VERDICT_TURN_INDEX, type SessionStatus, type TrialSession } from '@core/models/Court';
import { formatDate } from '@i18n/Format';
import { useWords, type Words } from '@i18n/useWords';
import { colors, spacing, type Tone } from '@styles/theme';

import { AiNotice, type ReportDesk } from './AiLabels';
import { caseAndSeat } from './Phrases';
import { ChangeBadge } from './Scorecard';

const TONES: Record<SessionStatus, Tone> = {
  drafting: 'neutral',
  hearing: 'turn',
  awaiting_verdict: 'turn',
  done: 'navy',
  failed: 'danger',
};

export function titleOf({ t }: Words, { briefTitle }: TrialSession): string {
  return briefTitle.trim() || t('court.history.untitled');
}

export interface HearingRowProps {
  session: TrialSession;
  /** Absent until its case has loaded. */
  story: Story | undefined;
  change: number | null;
  desk: ReportDesk;
  onOpen: (session: TrialSession) => void;
  onDelete: (session: TrialSession) => void;
}

export function HearingRow({
  session,
  story,
  change,
  desk,
  onOpen,
  onDelete,
}: HearingRowProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { id, role, status, total, updatedAt } = session;
  const title = titleOf(words, session);
  return (
    <View style={surfaces.card} testID="hearing-row">
      <View style={styles.top}>
        <Tappable onPress={() => onOpen(session)} style={styles.summary} testID={`hearing-${id}`}>
          {story && (
            <AppText size="caption" bold color={colors.navy}>
              {caseAndSeat(words, story, role)}
            </AppText>
          )}
          <AppText size="heading" bold>
            {title}
          </AppText>
          <AppText size="caption" color={colors.textMuted}>
            {formatDate(formatISO(updatedAt, { representation: 'date' }), language)}
          </AppText>
          <Row wrap style={styles.badges}>
            {total === null ? (
              <Badge tone={TONES[status]} label={t(`court.history.statuses.${status}`)} />
            ) : (
              <Badge tone="ai" label={t('court.history.score', { total })} />
            )}
            {change !== null && <ChangeBadge change={change} />}
          </Row>
        </Tappable>
        <Tappable
          aria-label={t('court.history.deleteOf', { title })}
          onPress={() => onDelete(session)}
          style={styles.delete}
          testID={`delete-${id}`}
        >
          <Icon name="trash-outline" color={colors.textMuted} />
        </Tappable>
      </View>
      {total !== null && (
        <View style={styles.notice}>
          <AiNotice sessionId={id} turnIndex={VERDICT_TURN_INDEX} desk={desk} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start', flexDirection: 'row' },
  summary: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: 0 },
  badges: { marginTop: spacing.xs },
  delete: { alignItems: 'center', margin: spacing.xs },
  notice: { borderColor: colors.track, borderTopWidth: 1, paddingHorizontal: spacing.lg },
});
