/** A date from the browser's own date input. The phones' picker draws nothing here. */

import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fieldStyles } from '@components/common';

import type { DateInputProps } from './DateInput';

const BOX: CSSProperties = { borderStyle: 'solid', boxSizing: 'border-box', width: '100%' };

export function DateInput({
  label,
  value,
  latest,
  invalid,
  onChange,
  testID,
}: DateInputProps): ReactElement {
  const look = StyleSheet.flatten([
    fieldStyles.box,
    fieldStyles.text,
    invalid && fieldStyles.invalid,
  ]);
  return (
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
  );
}
