/** What stands in a screen's place while it waits, is empty, or has failed. */

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

import { AppText, Heading } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';

export function Waiting(): ReactElement {
  const { t } = useWords();
  return (
    <Stack fill style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.navy} />
    </Stack>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  /** What to do next. */
  action?: ButtonProps;
  testID?: string;
}

export function EmptyState({ icon, title, body, action, testID }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="md" style={styles.centre} testID={testID}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Heading size="title" centered style={styles.line}>
        {title}
      </Heading>
      <AppText centered color={colors.textMuted} style={styles.line}>
        {body}
      </AppText>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.navySoft,
    borderRadius: radius.pill,
    height: 72,
    justifyContent: 'center',
    width: 72,
  },
  line: { alignSelf: 'stretch' },
});
