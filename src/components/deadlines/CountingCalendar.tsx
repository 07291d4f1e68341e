/** The weeks of a count, with the period as a band. A screen reader gets the steps instead. */

import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, Stack } from '@components/common';
import { calendarWeeks, type DayMark } from '@core/deadlines';
import type { CalendarDate, PeriodCount } from '@core/models/Deadline';
import { formatDate } from '@i18n/Format';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { CALENDAR_TEXT_SCALE, DayChip } from './DayChip';

export interface CountingCalendarProps {
  count: PeriodCount;
  marks: ReadonlyMap<CalendarDate, DayMark>;
}

export function CountingCalendar({ count, marks }: CountingCalendarProps): ReactElement {
  const { t, language } = useWords();
  const { startsOn, unshiftedOn } = count;
  return (
    <Stack aria-hidden gap="xs" testID="calendar">
      <View style={styles.week}>
        {t('deadlines.counting.weekdays')
          .split(' ')
          .map((weekday) => (
            <AppText
              key={weekday}
              size="caption"
              centered
              color={colors.textMuted}
              maxFontSizeMultiplier={CALENDAR_TEXT_SCALE}
              style={styles.day}
            >
              {weekday}
            </AppText>
          ))}
      </View>
      {calendarWeeks(marks.keys()).map(({ days, firstOn, opensMonth, omitted }) => (
        <Fragment key={firstOn}>
          {omitted > 0 && (
            <Row style={styles.apart}>
              <View style={styles.rule} />
              <AppText size="caption" color={colors.textMuted}>
                {t('deadlines.counting.omitted', { count: omitted })}
              </AppText>
              <View style={styles.rule} />
            </Row>
          )}
          {opensMonth && (
            <AppText size="small" bold style={styles.apart}>
              {formatDate(firstOn, language, { year: 'numeric', month: 'long' })}
            </AppText>
          )}
          <View style={styles.week}>
            {days.map((date, column) => (
              <View key={column} style={styles.day}>
                {date !== null && date >= startsOn && date <= unshiftedOn && (
                  <View
                    style={[
                      styles.band,
                      date === startsOn && styles.bandStart,
                      date === unshiftedOn && styles.bandEnd,
                    ]}
                  />
                )}
                {date !== null && <DayChip date={date} mark={marks.get(date)} />}
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { alignItems: 'center', flex: 1 },
  apart: { marginTop: spacing.xs },
  rule: { backgroundColor: colors.border, flex: 1, height: 1 },
  band: {
    backgroundColor: colors.navySoft,
    bottom: 0,
    left: 0,
    position: 'absolute',
    right: 0,
    top: 0,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
});
