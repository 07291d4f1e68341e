/** Underlined actions: one in the app, a website, and a phone number. */

import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { useWords } from '@i18n/useWords';
import { colors, spacing, type Color } from '@styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export interface TextButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  color?: Color;
}

export function TextButton({
  label,
  icon,
  color = colors.navy,
  ...tappable
}: TextButtonProps): ReactElement {
  return (
    <Tappable style={styles.link} {...tappable}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText size="small" bold shrink color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function SiteLink({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <TextButton
      role="link"
      icon="open-outline"
      label={label}
      onPress={() => void openBrowserAsync(url)}
    />
  );
}

export function PhoneLink({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useWords();
  return (
    <TextButton
      role="link"
      icon="call-outline"
      label={phone}
      aria-label={t('common.call', { name, phone })}
      onPress={() => void Linking.openURL(`tel:${phone}`)}
    />
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'flex-start',
  },
  label: { textDecorationLine: 'underline' },
});
