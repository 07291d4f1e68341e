/** All of a document's deadlines, to pick the one whose counting is shown. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Note, Row, Stack, surfaces, Tappable } from '@components/common';
import { hasElapsed, standingOf } from '@core/deadlines';
import type { CalendarDate, Deadline } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { CountdownBadge } from './Countdown';
import { briefDate, dayAndMonth } from './Phrases';

export interface DeadlineChoiceProps {
  deadlines: readonly Deadline[];
  chosen: Deadline;
  today: CalendarDate;
  onChoose: (ruleId: string) => void;
}

export function DeadlineChoice({
  deadlines,
  chosen,
  today,
  onChoose,
}: DeadlineChoiceProps): ReactElement {
  const { t, language } = useWords();
  return (
    <Stack role="radiogroup" aria-label={t('deadlines.result.severalHint')} gap="sm">
      <Note>{t('deadlines.result.severalHint')}</Note>
      {deadlines.map((deadline) => {
        const { rule, fileBy, openUntil } = deadline;
        const checked = deadline === chosen;
        const doubt = hasElapsed(deadline, today) ? 'doubt.elapsed' : 'probably';
        return (
          <Tappable
            key={rule.id}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(rule.id)}
            style={[surfaces.card, styles.choice, checked && styles.checked]}
            testID={`deadline-${rule.id}`}
          >
            <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} />
            <Stack fill gap="xs">
              <AppText size="small">{rule.remedy[language]}</AppText>
              <Row spread wrap>
                <AppText bold shrink color={colors.navy}>
                  {briefDate(fileBy, language)}
                </AppText>
                <CountdownBadge standing={standingOf(deadline, today)} />
              </Row>
              {openUntil > fileBy && (
                <AppText size="caption" color={colors.textMuted}>
                  {t(`deadlines.result.${doubt}`, { date: dayAndMonth(openUntil, language) })}
                </AppText>
              )}
            </Stack>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  checked: { borderColor: colors.navy },
});
