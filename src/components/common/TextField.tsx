/** A labelled text input, with its count and its error beside it. */

import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { textLength } from '@core/text';
import { formatNumber } from '@i18n/Format';
import { fonts } from '@styles/Fonts';
import { colors, radius, spacing, textSizes } from '@styles/theme';

import { AppText } from './AppText';
import { Row, Stack } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Sits at the end of the label's line. */
  aside?: ReactNode;
  children: ReactNode;
  /** The error's is `<testID>-error`. */
  testID?: string;
}

/** The label, hint and error around any kind of input. */
export function Field({ label, hint, error, aside, children, testID }: FieldProps): ReactElement {
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <AppText size="small" bold shrink>
          {label}
        </AppText>
        {aside}
      </Row>
      {hint !== undefined && (
        <AppText size="small" color={colors.textMuted}>
          {hint}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText role="alert" size="small" color={colors.danger} testID={`${testID}-error`}>
          {error}
        </AppText>
      )}
    </Stack>
  );
}

// No `maxLength`: it counts UTF-16 units, cuts pasted text, and breaks a syllable being composed.
export interface TextFieldProps
  extends
    Omit<TextInputProps, 'maxLength' | 'children'>,
    Pick<FieldProps, 'label' | 'hint' | 'error'> {
  value: string;
  /** Shown as `12/60`, in red once passed. The count's testID is `<testID>-count`. */
  limit: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  limit,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const length = textLength(input.value);
  const over = length > limit;
  const count = (
    <AppText
      size="caption"
      bold={over}
      color={over ? colors.danger : colors.textMuted}
      testID={`${input.testID}-count`}
    >
      {formatNumber(length)}/{formatNumber(limit)}
    </AppText>
  );
  return (
    <Field label={label} hint={hint} error={error} aside={count} testID={input.testID}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={colors.textMuted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        style={[
          fieldStyles.box,
          fieldStyles.text,
          error !== undefined && fieldStyles.invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    borderWidth: 1,
    minHeight: 48,
    padding: spacing.md,
  },
  text: { ...fonts.regular, color: colors.text, fontSize: textSizes.body.fontSize },
  invalid: { borderColor: colors.danger },
});
