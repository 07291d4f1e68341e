/** A labelled text input, with its count and its error beside it. */

import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { textLength } from '@core/text';
import { formatNumber } from '@i18n/Format';
import { fonts } from '@styles/Fonts';
import { colors, radius, spacing, textSizes } from '@styles/theme';

import { AppText, Note } from './AppText';
import { useInputRoom } from './InputScroll';
import { Row, Stack } from './Layout';
import { useAlert } from './useAlert';

export function FieldError({ message, testID }: { message: string; testID: string }): ReactElement {
  useAlert(message);
  return (
    <AppText role="alert" size="small" color={colors.danger} testID={testID}>
      {message}
    </AppText>
  );
}

export interface TextCountProps {
  text: string;
  limit: number;
  testID: string;
}

/** Reads `12/60`, in red once the limit is passed. */
export function TextCount({ text, limit, testID }: TextCountProps): ReactElement {
  const length = textLength(text);
  const over = length > limit;
  return (
    <AppText
      size="caption"
      bold={over}
      color={over ? colors.danger : colors.textMuted}
      testID={testID}
    >
      {formatNumber(length)}/{formatNumber(limit)}
    </AppText>
  );
}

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
      {hint !== undefined && <Note>{hint}</Note>}
      {children}
      {error !== undefined && <FieldError message={error} testID={`${testID}-error`} />}
    </Stack>
  );
}

// No `maxLength`: it counts UTF-16 units, cuts pasted text, and breaks a syllable being composed.
export interface TextFieldProps
  extends
    Omit<TextInputProps, 'maxLength' | 'children' | 'onFocus' | 'onLayout'>,
    Pick<FieldProps, 'label' | 'hint' | 'error'> {
  value: string;
  /** The count's testID is `<testID>-count`. */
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
  const room = useInputRoom();
  const count = <TextCount text={input.value} limit={limit} testID={`${input.testID}-count`} />;
  return (
    <Field label={label} hint={hint} error={error} aside={count} testID={input.testID}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={colors.textMuted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        onFocus={room?.reveal}
        onLayout={room?.reveal}
        style={[
          fieldStyles.box,
          fieldStyles.text,
          error !== undefined && fieldStyles.invalid,
          input.multiline && room && { maxHeight: room.maxHeight },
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
