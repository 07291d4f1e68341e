/** A labelled action. A screen has one `primary`. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '@styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const INKS = {
  primary: colors.onNavy,
  secondary: colors.navy,
  quiet: colors.navy,
  danger: colors.danger,
} as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...tappable
}: ButtonProps): ReactElement {
  const ink = tappable.disabled ? colors.textMuted : INKS[variant];
  return (
    <Tappable
      style={[styles.button, styles[variant], tappable.disabled && styles.disabled, style]}
      {...tappable}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <AppText bold centered shrink color={ink}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.navy },
  secondary: { backgroundColor: colors.navySoft },
  quiet: {},
  danger: { backgroundColor: colors.dangerSoft },
  disabled: { backgroundColor: colors.track },
});
