/** How a deadline was counted: a calendar, then each marked day in words. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Note, Row, Stack } from '@components/common';
import { markedDays, type DayMark } from '@core/deadlines';
import type { Deadline, HolidayTable, ServiceWay } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { CountingCalendar } from './CountingCalendar';
import { DayChip } from './DayChip';
import { dayAndMonth, periodPhrase } from './Phrases';

type Step = DayMark | 'startAtMidnight' | 'dueShifted' | 'dueClosed';

function stepOf(mark: DayMark, { period, count, fileBy }: Deadline): Step {
  if (mark === 'start' && !period.startsNextDay) return 'startAtMidnight';
  if (mark !== 'due' || count.skipped.length === 0) return mark;
  return fileBy === count.dueOn ? 'dueShifted' : 'dueClosed';
}

export interface CountingCardProps {
  deadline: Deadline;
  way: ServiceWay | undefined;
  holidays: HolidayTable;
}

export function CountingCard({ deadline, way, holidays }: CountingCardProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const marks = markedDays(deadline);
  return (
    <Card gap="lg">
      <CountingCalendar count={deadline.count} marks={marks} />
      <Stack role="list" gap="md" style={styles.steps}>
        {[...marks].map(([date, mark]) => (
          <Row key={date} role="listitem" gap="md" testID="counting-step">
            <DayChip date={date} mark={mark} />
            <Stack fill>
              <AppText size="small" bold>
                {dayAndMonth(date, language)}
              </AppText>
              <Note>
                {t(`deadlines.counting.${stepOf(mark, deadline)}`, {
                  event: t(`deadlines.events.${deadline.event}.name`),
                  period: periodPhrase(words, deadline.period),
                  closed: holidays.names.get(date)?.[language] ?? t('deadlines.counting.weekend'),
                })}
              </Note>
            </Stack>
          </Row>
        ))}
      </Stack>
      {way?.citation && deadline.event !== 'decided' && (
        <AppText size="caption" color={colors.textMuted}>
          {t('deadlines.counting.service', { citation: way.citation[language] })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: spacing.lg },
});
