/** The answer, first: the date, its weekday and the days left, and why it moved if it did. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Heading, Icon, Row, Stack } from '@components/common';
import { standingOf } from '@core/deadlines';
import type { CalendarDate, Deadline, Standing } from '@core/models/Deadline';
import { useWords, type Words } from '@i18n/useWords';
import { colors, radius, spacing, tones } from '@styles/theme';

import { countdownLook } from './Countdown';
import { dayAndMonth, fullDate, periodPhrase, standingPhrase } from './Phrases';

function shiftNote(words: Words, deadline: Deadline, { state }: Standing): string | undefined {
  const { t, language } = words;
  const { event, period, count, fileBy, openUntil } = deadline;
  if (event === 'decided') {
    return t('deadlines.result.limited', { period: periodPhrase(words, period) });
  }
  if (openUntil > fileBy) {
    return t(`deadlines.result.doubt.${state}`, { date: dayAndMonth(openUntil, language) });
  }
  if (count.skipped.length === 0) return undefined;
  return t('deadlines.result.shifted', { date: dayAndMonth(count.unshiftedOn, language) });
}

export interface DeadlineHeroProps {
  label: string;
  /** Undefined where there is no time limit. */
  deadline: Deadline | undefined;
  today: CalendarDate;
}

export function DeadlineHero({ label, deadline, today }: DeadlineHeroProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const standing = deadline && standingOf(deadline, today);
  const note = standing ? shiftNote(words, deadline, standing) : t('deadlines.result.unlimited');
  const { tone, icon } = countdownLook(standing);
  const { ink, ground } = tones[tone];
  return (
    <>
      {deadline && (
        <Stack gap="xs">
          <AppText color={colors.onNavyMuted}>
            {t(standing?.state === 'open' ? 'deadlines.result.fileBy' : 'deadlines.result.wasDue', {
              remedy: deadline.rule.remedy[language],
            })}
          </AppText>
          <Heading size="display" color={colors.onNavy} testID="due-date">
            {fullDate(deadline.fileBy, language)}
          </Heading>
        </Stack>
      )}
      <Row style={[styles.pill, { backgroundColor: ground }]}>
        <Icon name={icon} color={ink} />
        <AppText size="heading" bold shrink color={ink} testID="countdown">
          {standingPhrase(words, standing)}
        </AppText>
      </Row>
      {note !== undefined && (
        <AppText size="small" color={colors.onNavyMuted} testID="shift-note">
          {note}
        </AppText>
      )}
      <Row style={styles.label}>
        <Icon name="document-text-outline" size={16} color={colors.onNavyMuted} />
        <Stack fill>
          <AppText size="small" bold color={colors.onNavy} testID="saved-label">
            {label}
          </AppText>
        </Stack>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  label: { borderTopColor: colors.textMuted, borderTopWidth: 1, paddingTop: spacing.md },
  pill: {
    alignSelf: 'flex-start',
    borderRadius: radius.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
