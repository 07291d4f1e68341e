/** A short status in a pill. The `ai` tone always carries its sparkle. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, tones, type Tone } from '@styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, type RowProps } from './Layout';

export interface BadgeProps extends Pick<RowProps, 'style' | 'testID'> {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon, style, testID }: BadgeProps): ReactElement {
  const { ink, ground } = tones[tone];
  const glyph = tone === 'ai' ? 'sparkles' : icon;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: ground }, style]} testID={testID}>
      {glyph && <Icon name={glyph} size={12} color={ink} />}
      <AppText size="caption" bold shrink color={ink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    borderRadius: radius.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
