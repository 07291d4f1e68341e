/** The top of an ending: its outcome, rank, title and final meters. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Heading, Row, Stack } from '@components/common';
import type { FinishedRun } from '@core/cases';
import type { CaseDef, Ending } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { readMeters } from './MeterReadings';
import { outcomePhrase } from './Phrases';

export function OutcomeBadge({ def, ending }: { def: CaseDef; ending: Ending }): ReactElement {
  const words = useWords();
  const rank = words.t('cases.ending.rank', { rank: ending.rank, total: def.endingIds.length });
  return (
    <Badge
      tone={ending.rank === 1 ? 'confirmed' : 'ending'}
      label={`${outcomePhrase(words, ending)} · ${rank}`}
      testID="outcome"
    />
  );
}

export function EndingHero({
  def,
  finished,
}: {
  def: CaseDef;
  finished: FinishedRun;
}): ReactElement {
  const words = useWords();
  const { ending, trail } = finished;
  return (
    <>
      <OutcomeBadge def={def} ending={ending} />
      <Heading size="display" color={colors.onNavy} testID="ending-title">
        {ending.title[words.language]}
      </Heading>
      {trail && (
        <Row wrap style={styles.meters}>
          {Object.entries(readMeters(words, def, trail.meters, ending)).map(
            ([name, { label, value }]) => (
              <Stack key={name}>
                <AppText size="caption" color={colors.onNavyMuted}>
                  {label}
                </AppText>
                <AppText size="heading" bold color={colors.onNavy} testID={`final-${name}`}>
                  {value}
                </AppText>
              </Stack>
            )
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ meters: { columnGap: spacing.xl } });
