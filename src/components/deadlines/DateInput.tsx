/** A date from the phone's own calendar. It stays empty until a day has been picked. */

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { AppText, Button, Icon, Row, Stack, surfaces, Tappable } from '@components/common';
import { fieldStyles } from '@components/common/TextField';
import { fromLocalDay, toLocalDay } from '@core/deadlines';
import type { CalendarDate } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { fullDate } from './Phrases';

export interface DateInputProps {
  label: string;
  /** Empty until chosen. */
  value: string;
  latest: CalendarDate;
  invalid: boolean;
  onChange: (date: string) => void;
  testID: string;
}

export function DateInput({
  label,
  value,
  latest,
  invalid,
  onChange,
  testID,
}: DateInputProps): ReactElement {
  const { t, language } = useWords();
  const [unfolded, setUnfolded] = useState(false);
  const shown = value ? fullDate(value, language) : t('deadlines.editor.pickDate');
  const picker = {
    value: toLocalDay(value || latest),
    maximumDate: endOfDay(toLocalDay(latest)),
    onValueChange: (_: unknown, day: Date) => onChange(fromLocalDay(day)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setUnfolded(!unfolded);
  }

  return (
    <>
      <Tappable
        aria-label={`${label} ${shown}`}
        onPress={open}
        style={[fieldStyles.box, invalid && fieldStyles.invalid]}
        testID={testID}
      >
        <Row spread>
          <AppText shrink color={value ? colors.text : colors.textMuted}>
            {shown}
          </AppText>
          <Icon name="calendar-outline" />
        </Row>
      </Tappable>
      {unfolded && (
        <Stack style={surfaces.card}>
          <DateTimePicker
            {...picker}
            display="inline"
            locale={language}
            accentColor={colors.navy}
            style={styles.calendar}
            testID={`${testID}-calendar`}
          />
          {/* iOS reports no change for a tap on the day that is already highlighted. */}
          <Button
            variant="secondary"
            label={t('deadlines.editor.useDate')}
            onPress={() => {
              onChange(value || latest);
              setUnfolded(false);
            }}
            style={styles.confirm}
          />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  confirm: { margin: spacing.md },
});
