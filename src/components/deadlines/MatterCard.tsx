/** A saved matter in the list, with its next due date and countdown. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Note, Row, Stack, surfaces, Tappable } from '@components/common';
import { leadingDeadline, standingOf } from '@core/deadlines';
import type { CalendarDate, Schedule } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { CountdownBadge } from './Countdown';
import { briefDate } from './Phrases';

export interface MatterCardProps {
  schedule: Schedule;
  today: CalendarDate;
  onOpen: (matterId: string) => void;
}

export function MatterCard({ schedule, today, onOpen }: MatterCardProps): ReactElement {
  const { language } = useWords();
  const { matter, type, deadlines } = schedule;
  const deadline = leadingDeadline(schedule, today);
  const remedy = deadline && deadlines.length > 1 ? deadline.rule.remedy : type.remedies;
  return (
    <Tappable
      onPress={() => onOpen(matter.id)}
      style={[surfaces.card, styles.card]}
      testID="matter-card"
    >
      <Row>
        <Stack fill>
          <AppText size="heading" bold>
            {matter.label}
          </AppText>
          <Note>
            {type.title[language]}: {remedy[language]}
          </Note>
        </Stack>
        <Icon name="chevron-forward" color={colors.text} />
      </Row>
      <Row spread wrap style={styles.due}>
        {deadline && (
          <AppText bold shrink color={colors.navy}>
            {briefDate(deadline.fileBy, language)}
          </AppText>
        )}
        <CountdownBadge standing={deadline && standingOf(deadline, today)} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  due: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: spacing.md },
});
