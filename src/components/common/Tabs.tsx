/** A row of tabs under the header. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@styles/theme';

import { AppText } from './AppText';
import { surfaces } from './Layout';
import { Tappable } from './Tappable';

export interface TabsProps<Tab extends string> {
  tabs: readonly { id: Tab; label: string }[];
  selected: Tab;
  onSelect: (tab: Tab) => void;
}

export function Tabs<Tab extends string>({
  tabs,
  selected,
  onSelect,
}: TabsProps<Tab>): ReactElement {
  return (
    <View style={styles.band}>
      <View role="tablist" style={[surfaces.column, styles.tabs]}>
        {tabs.map(({ id, label }) => (
          <Tappable
            key={id}
            role="tab"
            aria-selected={id === selected}
            onPress={() => onSelect(id)}
            style={[styles.tab, id === selected && styles.selected]}
            testID={`tab-${id}`}
          >
            <AppText
              bold={id === selected}
              color={id === selected ? colors.navy : colors.textMuted}
            >
              {label}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.surface, borderBottomColor: colors.border, borderBottomWidth: 1 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    alignItems: 'center',
    borderBottomColor: colors.surface,
    borderBottomWidth: 3,
    flexGrow: 1,
    minHeight: 50,
    paddingHorizontal: spacing.sm,
  },
  selected: { borderBottomColor: colors.turn },
});
