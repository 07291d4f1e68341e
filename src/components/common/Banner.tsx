/** A notice in the flow of a screen. The `danger` tone is announced when it appears. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, tones, type Tone } from '@styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { TextButton } from './Links';
import { useAlert } from './useAlert';

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; testID?: string };
  testID?: string;
}

export function Banner({
  message,
  tone = 'navy',
  icon,
  action,
  testID,
}: BannerProps): ReactElement {
  const { ink, ground } = tones[tone];
  const urgent = tone === 'danger';
  useAlert(urgent && message);
  return (
    <Row
      role={urgent ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: ground }]}
      testID={testID}
    >
      <Icon
        name={icon ?? (urgent ? 'alert-circle-outline' : 'information-circle-outline')}
        color={ink}
      />
      <Stack fill>
        <AppText size="small" color={ink}>
          {message}
        </AppText>
        {action && <TextButton color={ink} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', borderRadius: radius.md, padding: spacing.md },
});
