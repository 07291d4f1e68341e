/** One answer out of a few, as radio buttons. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '@styles/theme';

import { AppText, Note } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';

export interface OptionsProps<Value extends string> {
  /** Names the group to a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Side by side, as far as they fit. */
  inline?: boolean;
  /** Each option's is `<testID>-<value>`. */
  testID: string;
}

export function Options<Value extends string>({
  label,
  options,
  value,
  onChange,
  inline = false,
  testID,
}: OptionsProps<Value>): ReactElement {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm" style={inline && styles.inline}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.option, checked && styles.checked]}
            testID={`${testID}-${option.value}`}
          >
            <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} />
            <Stack style={styles.words}>
              <AppText bold={checked}>{option.label}</AppText>
              {option.detail !== undefined && <Note>{option.detail}</Note>}
            </Stack>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  checked: { backgroundColor: colors.navySoft, borderColor: colors.navy },
  words: { flexShrink: 1 },
});
