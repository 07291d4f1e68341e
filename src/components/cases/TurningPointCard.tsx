/** A decisive step: what was chosen, what would have gone further, and why. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Heading, Note, Stack } from '@components/common';
import type { TrailStep, TurningPoint } from '@core/cases';
import type { Ending } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { ChoiceReason } from './ChoiceReason';
import { choicePhrase, stepPhrase } from './Phrases';

export interface TurningPointCardProps {
  point: TurningPoint;
  /** Only these are named, so that the card spoils no other. */
  endingsFound: readonly Ending[];
  onReplay: (step: TrailStep) => void;
}

export function TurningPointCard({
  point,
  endingsFound,
  onReplay,
}: TurningPointCardProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const rank = point.reachableRank;
  const title = endingsFound.find((ending) => ending.rank === rank)?.title[language];
  return (
    <Card gap="md" style={styles.turned} testID="turning-point">
      <Heading level={3} size="small" color={colors.turn}>
        {stepPhrase(words, point)}
      </Heading>
      <Stack gap="xs">
        <Note>{t('cases.ending.youChose')}</Note>
        <AppText>{choicePhrase(words, point.choice)}</AppText>
        <ChoiceReason choice={point.choice} />
      </Stack>
      <Stack gap="xs" style={styles.better}>
        <AppText size="small" bold color={colors.confirmed}>
          {title === undefined
            ? t('cases.ending.couldReach', { rank })
            : t('cases.ending.couldReachFound', { rank, title })}
        </AppText>
        <AppText bold>{choicePhrase(words, point.better)}</AppText>
        <ChoiceReason choice={point.better} />
      </Stack>
      <Button
        icon="refresh"
        label={t('cases.ending.replay')}
        onPress={() => onReplay(point)}
        testID="turning-point-replay"
      />
    </Card>
  );
}

/** What the best ending shows in place of turning points. */
export function SoundMoveCard({ step }: { step: TrailStep }): ReactElement {
  const words = useWords();
  return (
    <Card testID="sound-move">
      <Heading level={3} size="small" color={colors.confirmed}>
        {stepPhrase(words, step)}
      </Heading>
      <AppText bold>{choicePhrase(words, step.choice)}</AppText>
      <ChoiceReason choice={step.choice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  turned: { borderColor: colors.turnBorder },
  better: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: spacing.md },
});
