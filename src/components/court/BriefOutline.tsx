/** The four things that a brief needs. */

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Note, Row, Stack, surfaces, Tappable } from '@components/common';
import { NumberedList } from '@components/common/NumberedList';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

const PARTS = ['position', 'facts', 'law', 'answer'] as const;

export function BriefOutline({ startsOpen }: { startsOpen: boolean }): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(startsOpen);
  return (
    <View style={[surfaces.card, styles.card]}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} testID="outline-toggle">
        <Row>
          <Icon name="bulb-outline" size={18} color={colors.ending} />
          <Stack fill>
            <AppText size="small" bold>
              {t('court.outline.title')}
            </AppText>
          </Stack>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
      </Tappable>
      {open && (
        <NumberedList gap="sm" style={styles.parts} testID="outline">
          {PARTS.map((part) => (
            <Note key={part}>
              <AppText size="small" bold>
                {t(`court.outline.${part}.name`)}
              </AppText>
              {'  '}
              {t(`court.outline.${part}.how`)}
            </Note>
          ))}
        </NumberedList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  parts: { paddingBottom: spacing.lg },
});
