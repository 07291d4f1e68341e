/** The way back into the run that was played last. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@components/cases/Cover';
import { dayPhrase } from '@components/cases/Phrases';
import { Button, Heading, Note, Row, Stack, surfaces } from '@components/common';
import type { CaseListing } from '@core/models/Run';
import { useWords } from '@i18n/useWords';
import { spacing } from '@styles/theme';

export interface ContinueCardProps {
  listing: CaseListing;
  onContinue: (caseId: string) => void;
}

export function ContinueCard({ listing, onContinue }: ContinueCardProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { def, progress } = listing;
  return (
    <View style={surfaces.card} testID="continue-card">
      <Cover listing={listing} aspectRatio={2.8} />
      <Row spread wrap style={styles.foot}>
        <Stack style={styles.words}>
          {progress && (
            <Note>
              {t('cases.standing.inProgress')} · {dayPhrase(words, progress.run)}
            </Note>
          )}
          <Heading>{def.title[language]}</Heading>
        </Stack>
        <Button label={t('home.continue')} onPress={() => onContinue(def.id)} testID="continue" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  words: { flexBasis: 140, flexGrow: 1 },
});
