/** Two finished runs side by side, and the choice at which they parted. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { readMeters } from '@components/cases/MeterReadings';
import { choicePhrase, outcomePhrase, stepPhrase } from '@components/cases/Phrases';
import { AppText, Heading, Row, Stack } from '@components/common';
import { NoticeDialog } from '@components/common/Dialog';
import { partingOf, type Trail } from '@core/cases';
import type { CaseDef, Ending } from '@core/models/Case';
import { formatWon } from '@i18n/Format';
import { useWords } from '@i18n/useWords';
import { colors, spacing, type Color } from '@styles/theme';

interface ComparedRun {
  ending: Ending;
  trail: Trail;
}

export interface EndingComparisonProps {
  def: CaseDef;
  runs: readonly [ComparedRun, ComparedRun];
  onClose: () => void;
}

interface PairProps {
  label: string;
  values: readonly string[];
  bold?: boolean;
  color?: Color;
}

function Pair({ label, values, bold = true, color = colors.textMuted }: PairProps): ReactElement {
  return (
    <Stack style={styles.pair}>
      <Heading level={3} size="caption" bold={!bold} color={color}>
        {label}
      </Heading>
      <Row gap="md" style={styles.values}>
        {values.map((value, side) => (
          <Stack key={side} fill>
            <AppText size="small" bold={bold}>
              {value}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

export function EndingComparison({ def, runs, onClose }: EndingComparisonProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const [left, right] = runs;
  const leftMeters = readMeters(words, def, left.trail.meters, left.ending);
  const rightMeters = readMeters(words, def, right.trail.meters, right.ending);
  const stakes = runs.map(({ trail }) => trail.node.stake);
  const parting = partingOf(left.trail, right.trail);
  return (
    <NoticeDialog
      title={t('caseFile.endings.compare')}
      onClose={onClose}
      testID="comparison"
      closeTestID="comparison-close"
    >
      <Stack>
        <Pair
          label={t('cases.ending.title')}
          values={runs.map(({ ending }) => `${ending.rank} · ${ending.title[language]}`)}
        />
        <Pair
          label={t('caseFile.endings.outcome')}
          values={runs.map(({ ending }) => outcomePhrase(words, ending))}
        />
        {(['cost', 'days', 'emotion'] as const).map((meter) => (
          <Pair
            key={meter}
            label={leftMeters[meter].label}
            values={[leftMeters[meter].value, rightMeters[meter].value]}
          />
        ))}
        {stakes.some(Boolean) && (
          <Pair
            label={t('caseFile.endings.kept')}
            values={stakes.map((stake) => (stake ? formatWon(stake.kept) : '–'))}
          />
        )}
        {parting && (
          <Pair
            bold={false}
            color={colors.turn}
            label={`${t('caseFile.endings.parted')}\n${stepPhrase(words, parting[0])}`}
            values={parting.map((step) => choicePhrase(words, step.choice))}
          />
        )}
      </Stack>
    </NoticeDialog>
  );
}

const styles = StyleSheet.create({
  pair: { borderTopColor: colors.border, borderTopWidth: 1, paddingVertical: spacing.sm },
  values: { alignItems: 'flex-start' },
});
