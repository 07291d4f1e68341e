/** The four things that a brief needs. */

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Row, Stack, surfaces, Tappable } from '@components/common';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { Point } from './Paper';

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
        <Stack gap="sm" style={styles.parts} testID="outline">
          {PARTS.map((part, index) => (
            <Point key={part} number={index + 1}>
              <AppText size="small" color={colors.textMuted}>
                <AppText size="small" bold>
                  {t(`court.outline.${part}.name`)}
                </AppText>
                {'  '}
                {t(`court.outline.${part}.how`)}
              </AppText>
            </Point>
          ))}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  parts: { paddingBottom: spacing.lg },
});
