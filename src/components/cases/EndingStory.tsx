/** How a run closed: the last scene, what it meant in law, the money, and the lesson. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Heading, PhoneLink, Row, Stack } from '@components/common';
import { Bar } from '@components/common/Bar';
import type { FinishedRun } from '@core/cases';
import type { CaseDef, Helpline, Stake } from '@core/models/Case';
import { formatWon } from '@i18n/Format';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

import { ChoiceResult } from './ChoiceResult';
import { ExhibitView } from './ExhibitView';
import { Prose } from './Prose';

function StakeCard({ stake }: { stake: Stake }): ReactElement {
  const { t } = useWords();
  const kept = t('cases.ending.kept', {
    kept: formatWon(stake.kept),
    atStake: formatWon(stake.atStake),
  });
  return (
    <Card gap="xs" testID="stake">
      <Heading level={3} size="small" color={colors.textMuted}>
        {t('cases.ending.stake')}
      </Heading>
      <AppText size="heading" bold>
        {kept}
      </AppText>
      <Bar
        label={t('cases.ending.stake')}
        valueText={kept}
        share={Math.min(1, stake.kept / Math.max(1, stake.atStake))}
        color={colors.confirmed}
      />
      <AppText size="caption" color={colors.textMuted}>
        {t('cases.ending.keptNote')}
      </AppText>
    </Card>
  );
}

function Helplines({ helplines }: { helplines: readonly Helpline[] }): ReactElement {
  const { t, language } = useWords();
  return (
    <Card gap="xs" testID="helplines">
      <Heading level={3} size="body">
        {t('cases.ending.helplines')}
      </Heading>
      {helplines.map(({ name, phone }) => (
        <Row key={phone} spread>
          <AppText size="small" shrink>
            {name[language]}
          </AppText>
          <PhoneLink name={name[language]} phone={phone} />
        </Row>
      ))}
    </Card>
  );
}

export function EndingStory({
  def,
  finished,
}: {
  def: CaseDef;
  finished: FinishedRun;
}): ReactElement {
  const { t, language } = useWords();
  const { ending, trail } = finished;
  const lastChoice = trail?.steps.at(-1)?.choice;
  const closing = trail?.node.text[language];
  return (
    <Stack gap="lg">
      {lastChoice && <ChoiceResult choice={lastChoice} />}
      {closing !== undefined && <Prose text={closing} />}
      {trail?.node.exhibit && <ExhibitView exhibit={trail.node.exhibit} />}
      {trail?.node.stake && <StakeCard stake={trail.node.stake} />}
      <Card>
        <Heading level={3} size="small" color={colors.textMuted}>
          {t('cases.ending.inLaw')}
        </Heading>
        <Prose size="body" text={ending.body[language]} after={closing} />
        <Stack gap="xs" style={styles.lesson}>
          <Heading level={3} size="small" color={colors.ending}>
            {t('cases.ending.lesson')}
          </Heading>
          <AppText bold>{ending.lesson[language]}</AppText>
        </Stack>
      </Card>
      {def.helplines && <Helplines helplines={def.helplines} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  lesson: {
    backgroundColor: colors.endingSoft,
    borderRadius: radius.md,
    marginTop: spacing.xs,
    padding: spacing.md,
  },
});
