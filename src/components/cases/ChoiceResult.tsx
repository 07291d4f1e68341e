/** What came of the last choice, above the scene or the ending that it led to. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common';
import type { Choice } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

export function ChoiceResult({ choice }: { choice: Choice }): ReactElement {
  const { t, language } = useWords();
  return (
    <View style={styles.result} testID="last-result">
      <AppText>
        <AppText bold color={colors.navy}>
          {t('cases.play.chose', { label: choice.label })}
        </AppText>{' '}
        {choice.result[language]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { backgroundColor: colors.navySoft, borderRadius: radius.md, padding: spacing.md },
});
