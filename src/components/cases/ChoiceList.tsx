/** A scene's four choices. */

import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, Stack, surfaces, Tappable } from '@components/common';
import { useSettled } from '@components/common/useSettled';
import type { StoryNode } from '@core/models/Case';
import type { PathStep } from '@core/models/Run';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

export interface ChoiceListProps {
  scene: StoryNode;
  onChoose: (step: PathStep) => void;
}

export function ChoiceList({ scene, onChoose }: ChoiceListProps): ReactElement {
  const { t, language } = useWords();
  const settled = useSettled(scene);
  return (
    <Stack role="group" aria-label={t('cases.play.prompt')} gap="sm">
      {scene.choices.map(({ label, text }) => (
        <Tappable
          key={label}
          disabled={!settled}
          onPress={() => {
            void selectionAsync();
            onChoose({ nodeId: scene.id, label });
          }}
          style={[surfaces.card, styles.choice]}
          testID={`choice-${label}`}
        >
          <Row gap="md">
            <View style={styles.letter}>
              <AppText size="small" bold color={colors.onNavy}>
                {label}
              </AppText>
            </View>
            <AppText shrink>{text[language]}</AppText>
          </Row>
        </Tappable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: { borderRadius: radius.md, padding: spacing.md },
  letter: {
    alignItems: 'center',
    backgroundColor: colors.navy,
    borderRadius: radius.sm,
    justifyContent: 'center',
    minHeight: 32,
    minWidth: 32,
  },
});
