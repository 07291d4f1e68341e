/** The judge's words. One of our rulings opens its card, and any other case number is marked. */

import { createContext, use, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PrecedentCard } from '@components/cases/PrecedentCard';
import { AppText, Banner, Stack, type AppTextProps } from '@components/common';
import { NoticeDialog } from '@components/common/Dialog';
import { InlineLink } from '@components/common/InlineLink';
import { splitCitations, type CitedPassage } from '@core/court';
import type { Precedent } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

interface KnownRulings {
  /** Every case's, by case number. */
  all: ReadonlyMap<string, Precedent>;
  ofThisCase: readonly Precedent[];
}

export const RulingsContext = createContext<KnownRulings>({ all: new Map(), ofThisCase: [] });

export interface JudgeTextProps extends Pick<AppTextProps, 'size' | 'color' | 'testID'> {
  text: string;
}

export function JudgeText({ text, size, color, testID }: JudgeTextProps): ReactElement {
  const { t } = useWords();
  const { all, ofThisCase } = use(RulingsContext);
  const [opened, setOpened] = useState<Precedent | null>(null);
  const passages = splitCitations(text, all);
  const close = (): void => setOpened(null);

  const draw = ({ text: words, ruling }: CitedPassage, index: number): ReactElement | string => {
    if (ruling === undefined) return words;
    if (ruling === null) {
      return (
        <AppText
          key={index}
          size={size}
          color={colors.ending}
          style={styles.unverified}
          testID="citation-unverified"
        >
          {words} ({t('court.ai.unverified')})
        </AppText>
      );
    }
    return (
      <InlineLink
        key={index}
        size={size}
        color={colors.confirmed}
        onPress={() => setOpened(ruling)}
        testID="citation"
      >
        {words}
      </InlineLink>
    );
  };

  return (
    <Stack gap="sm">
      <AppText size={size} color={color} testID={testID}>
        {passages.map(draw)}
      </AppText>
      {passages.some(({ ruling }) => ruling === null) && (
        <AppText size="caption" color={colors.ending}>
          {t('court.ai.unverifiedNote')}
        </AppText>
      )}
      {opened && (
        <NoticeDialog
          title={t('court.ai.cited')}
          onClose={close}
          testID="ruling-dialog"
          closeTestID="ruling-close"
        >
          {!ofThisCase.includes(opened) && <Banner message={t('court.ai.otherCase')} />}
          <PrecedentCard precedent={opened} />
        </NoticeDialog>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  unverified: { backgroundColor: colors.endingSoft },
});
