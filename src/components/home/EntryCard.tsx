/** One of Home's three ways in. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  Note,
  Row,
  Stack,
  surfaces,
  Tappable,
  type IconName,
} from '@components/common';
import { colors, layout, radius, spacing } from '@styles/theme';

export interface EntryCardProps {
  icon: IconName;
  title: string;
  /** Words, or Text elements. */
  detail: ReactNode;
  onPress: () => void;
  testID: string;
}

export function EntryCard({ icon, title, detail, onPress, testID }: EntryCardProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={[surfaces.card, styles.entry]} testID={testID}>
      <Row gap="md">
        <View style={styles.tile}>
          <Icon name={icon} size={22} />
        </View>
        <Stack fill>
          <AppText size="heading" bold>
            {title}
          </AppText>
          <Note>{detail}</Note>
        </Stack>
        <Icon name="chevron-forward" color={colors.text} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  entry: { padding: spacing.lg },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.navySoft,
    borderRadius: radius.md,
    height: layout.touchTarget,
    justifyContent: 'center',
    width: layout.touchTarget,
  },
});
