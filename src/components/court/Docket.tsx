/** A trial as the court lists it: cover, number, title and the question to be decided. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@components/cases/Cover';
import { AppText, Heading, Row, Stack, surfaces } from '@components/common';
import type { CaseListing } from '@core/models/Run';
import type { TrialSetup } from '@core/models/Trial';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

import { DoubleRule, paper } from './Paper';

export interface DocketProps {
  listing: CaseListing;
  trial: TrialSetup;
  number: number;
}

export function Docket({ listing, trial, number }: DocketProps): ReactElement {
  const { t, language } = useWords();
  return (
    <View style={[surfaces.card, paper]} testID="docket">
      <Cover listing={listing} aspectRatio={2.6} />
      <Stack gap="md" style={styles.sheet}>
        <Row>
          <Stack fill>
            <AppText size="caption" bold color={colors.ending}>
              {t(`court.kinds.${trial.kind}`)} · {t('court.setup.docket', { number })}
            </AppText>
            <Heading size="title">{listing.def.title[language]}</Heading>
          </Stack>
          <View aria-hidden style={styles.seal}>
            <AppText size="caption" bold allowFontScaling={false} color={colors.seal}>
              {t('court.setup.seal')}
            </AppText>
          </View>
        </Row>
        <DoubleRule />
        <Stack gap="xs">
          <AppText size="caption" bold color={colors.textMuted}>
            {t('court.setup.question')}
          </AppText>
          <AppText>{trial.question[language]}</AppText>
        </Stack>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: spacing.lg },
  seal: {
    alignItems: 'center',
    borderColor: colors.seal,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: 50,
    justifyContent: 'center',
    transform: [{ rotate: '-12deg' }],
    width: 50,
  },
});
