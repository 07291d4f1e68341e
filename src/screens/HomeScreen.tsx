/** The first screen: the disclaimer until it is accepted, a run to continue, and the three ways in. */

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Heading,
  Hero,
  Icon,
  Referral,
  Row,
  Stack,
  surfaces,
  Tappable,
} from '@components/common';
import { ContinueCard } from '@components/home/ContinueCard';
import { DisclaimerCard } from '@components/home/DisclaimerCard';
import { EntryCard } from '@components/home/EntryCard';
import { tallyEndings, latestUnderWay } from '@core/cases';
import type { CaseListing } from '@core/models/Run';
import type { Language } from '@core/models/Text';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

export interface HomeScreenProps {
  listings: readonly CaseListing[];
  disclaimerAccepted: boolean;
  /** The line under the deadline entry, once the saved matters have been read. */
  nearestDeadline?: ReactNode;
  onAcceptDisclaimer: () => void;
  onChangeLanguage: (language: Language) => void;
  onContinue: (caseId: string) => void;
  onOpenCases: () => void;
  onOpenCourt: () => void;
  onOpenDeadlines: () => void;
  onOpenSettings: () => void;
}

export function HomeScreen({
  listings,
  disclaimerAccepted,
  nearestDeadline,
  ...on
}: HomeScreenProps): ReactElement {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const underWay = latestUnderWay(listings);
  const tally = `${t('home.caseCount', { total: listings.length })} · ${t('cases.found', tallyEndings(listings))}`;
  return (
    <Stack fill style={[styles.navy, { paddingTop: insets.top }]} testID="home-screen">
      <ScrollView style={styles.page} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <Hero gap="lg" style={styles.hero}>
          <Row>
            <Icon name="git-branch-outline" size={26} color={colors.onNavy} />
            <Stack fill>
              <Heading level={1} size="title" color={colors.onNavy}>
                {t('common.appName')}
              </Heading>
            </Stack>
            <Tappable
              aria-label={t('home.settings')}
              onPress={on.onOpenSettings}
              style={styles.settings}
              testID="open-settings"
            >
              <Icon name="settings-outline" size={22} color={colors.onNavy} />
            </Tappable>
          </Row>
          <AppText size="display" bold color={colors.onNavy}>
            {t('home.tagline')}
            {'\n'}
            <AppText size="display" bold color={colors.onNavyAccent}>
              {t('home.question')}
            </AppText>
          </AppText>
        </Hero>

        <Stack gap="md" style={[surfaces.column, styles.cards]}>
          {!disclaimerAccepted && (
            <DisclaimerCard
              onAccept={on.onAcceptDisclaimer}
              onChangeLanguage={on.onChangeLanguage}
            />
          )}
          {underWay && <ContinueCard listing={underWay} onContinue={on.onContinue} />}
          <EntryCard
            icon="albums"
            title={t('home.cases')}
            detail={tally}
            onPress={on.onOpenCases}
            testID="entry-cases"
          />
          <EntryCard
            icon="business"
            title={t('home.court')}
            detail={t('home.courtHint')}
            onPress={on.onOpenCourt}
            testID="entry-court"
          />
          <EntryCard
            icon="calendar"
            title={t('home.deadlines')}
            detail={nearestDeadline ?? t('home.deadlinesHint')}
            onPress={on.onOpenDeadlines}
            testID="entry-deadlines"
          />
          <View style={styles.footer}>
            <Referral notice={t('home.footer')} />
          </View>
        </Stack>
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  navy: { backgroundColor: colors.navy },
  page: { backgroundColor: colors.background },
  hero: {
    paddingBottom: spacing.xxl * 2,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
  },
  settings: { alignItems: 'center' },
  cards: { marginTop: -spacing.xxl, paddingHorizontal: spacing.lg },
  footer: { paddingVertical: spacing.md },
});
