/** A date from the browser's own date input. The phones' picker draws nothing here. */

import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/common';
import { fieldStyles } from '@components/common/TextField';
import { calendarDate } from '@core/deadlines';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

import type { DateInputProps } from './DateInput';
import { fullDate } from './Phrases';

const BOX: CSSProperties = { borderStyle: 'solid', boxSizing: 'border-box', width: '100%' };

export function DateInput({
  label,
  value,
  latest,
  invalid,
  onChange,
  testID,
}: DateInputProps): ReactElement {
  const { language } = useWords();
  const look = StyleSheet.flatten([
    fieldStyles.box,
    fieldStyles.text,
    invalid && fieldStyles.invalid,
  ]);
  return (
    <>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        max={latest}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...BOX, ...(look as CSSProperties) }}
        data-testid={testID}
      />
      {/* The browser picks the order of day and month, so the date is said again in words. */}
      {calendarDate.safeParse(value).success && (
        <AppText size="small" bold color={colors.navy}>
          {fullDate(value, language)}
        </AppText>
      )}
    </>
  );
}
