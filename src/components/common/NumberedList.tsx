/** A list that numbers its children. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@styles/theme';

import { AppText } from './AppText';
import { Row, Stack, type StackProps } from './Layout';

export interface NumberedListProps extends StackProps {
  children: readonly ReactElement[];
}

export function NumberedList({ children, ...stack }: NumberedListProps): ReactElement {
  return (
    <Stack role="list" gap="md" {...stack}>
      {children.map((child, index) => (
        <Row key={child.key} role="listitem" gap="md" style={styles.item}>
          <View style={styles.number}>
            <AppText size="caption" bold centered color={colors.navy}>
              {index + 1}
            </AppText>
          </View>
          <Stack fill>{child}</Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  number: {
    backgroundColor: colors.navySoft,
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: spacing.xl,
    minWidth: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
});
