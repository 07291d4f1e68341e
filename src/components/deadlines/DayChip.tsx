/** A day's number, drawn the same way on the calendar and in the steps that explain it. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common';
import type { DayMark } from '@core/deadlines';
import type { CalendarDate } from '@core/models/Deadline';
import { colors, radius, type Color } from '@styles/theme';

/** Seven columns cannot grow with the text. The steps under them say the same at any size. */
export const CALENDAR_TEXT_SCALE = 1.25;

const INKS: Record<DayMark, Color> = {
  event: colors.text,
  start: colors.navy,
  unshifted: colors.ending,
  skipped: colors.ending,
  due: colors.onNavy,
  probable: colors.navy,
};

export function DayChip({ date, mark }: { date: CalendarDate; mark?: DayMark }): ReactElement {
  return (
    <View aria-hidden style={[styles.chip, mark && styles[mark]]} testID={mark && `day-${mark}`}>
      <AppText
        size="small"
        bold={mark !== undefined}
        color={mark ? INKS[mark] : colors.textMuted}
        maxFontSizeMultiplier={CALENDAR_TEXT_SCALE}
        style={(mark === 'skipped' || mark === 'unshifted') && styles.struck}
      >
        {Number(date.slice(-2))}
      </AppText>
    </View>
  );
}

const ring = { backgroundColor: colors.surface, borderColor: colors.navy, borderWidth: 2 };

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radius.lg,
    height: 32,
    justifyContent: 'center',
    width: 32,
  },
  event: { borderColor: colors.borderStrong, borderRadius: radius.sm, borderWidth: 1 },
  start: ring,
  unshifted: { ...ring, backgroundColor: colors.endingSoft, borderColor: colors.ending },
  skipped: { backgroundColor: colors.endingSoft },
  due: { backgroundColor: colors.navy },
  probable: { ...ring, borderStyle: 'dashed' },
  struck: { textDecorationLine: 'line-through' },
});
