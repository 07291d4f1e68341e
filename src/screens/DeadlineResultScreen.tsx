/** A matter's deadline, how it was counted, and what to do next. */

import { useState, type ReactElement } from 'react';

import {
  AppText,
  Banner,
  Button,
  Card,
  Referral,
  Screen,
  ScrollBody,
  Stack,
  useBelowFold,
} from '@components/common';
import { ConfirmDialog } from '@components/common/Dialog';
import { Section } from '@components/common/Section';
import { Caution } from '@components/deadlines/Caution';
import { CountingCard } from '@components/deadlines/CountingCard';
import { DeadlineChoice } from '@components/deadlines/DeadlineChoice';
import { DeadlineHero } from '@components/deadlines/DeadlineHero';
import { Guidance, Relief } from '@components/deadlines/Guidance';
import { dayAndMonth } from '@components/deadlines/Phrases';
import { hasElapsed, leadingDeadline } from '@core/deadlines';
import type { CalendarDate, HolidayTable, Schedule } from '@core/models/Deadline';
import { formatDate } from '@i18n/Format';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

export interface DeadlineResultScreenProps {
  schedule: Schedule;
  today: CalendarDate;
  lawAsOf: CalendarDate;
  holidays: HolidayTable;
  onEdit: () => void;
  onDelete: () => void;
  onBack: () => void;
}

export function DeadlineResultScreen({
  schedule,
  today,
  lawAsOf,
  holidays,
  onEdit,
  onDelete,
  onBack,
}: DeadlineResultScreenProps): ReactElement {
  const { t, language } = useWords();
  const belowFold = useBelowFold();
  const [chosenId, setChosenId] = useState<string>();
  const [deleting, setDeleting] = useState(false);
  const { matter, type, way, deadlines } = schedule;
  const leading = leadingDeadline(schedule, today);
  const chosen = deadlines.find(({ rule }) => rule.id === chosenId) ?? leading;

  return (
    <Screen
      title={t('deadlines.result.title')}
      subtitle={type.title[language]}
      onBack={onBack}
      action={{ label: t('common.edit'), onPress: onEdit, testID: 'matter-edit' }}
      testID="deadline-result"
    >
      <ScrollBody
        gap="xl"
        hero={<DeadlineHero label={matter.label} deadline={leading} today={today} />}
      >
        {leading?.event === 'unopened' && today < leading.count.startsOn && (
          <Banner
            tone="ending"
            icon="warning-outline"
            message={t('deadlines.result.notYetServed', {
              date: dayAndMonth(leading.count.startsOn, language),
            })}
            testID="not-yet-served"
          />
        )}
        {chosen && deadlines.length > 1 && (
          <Section
            title={t('deadlines.result.several', { count: deadlines.length })}
            testID="all-deadlines"
          >
            <DeadlineChoice
              deadlines={deadlines}
              chosen={chosen}
              today={today}
              onChoose={setChosenId}
            />
          </Section>
        )}
        {chosen && hasElapsed(chosen, today) && <Relief type={type} />}
        {belowFold && (
          <>
            {chosen && (
              <Section title={t('deadlines.counting.title')} testID="counting">
                {chosen.beyondTable && (
                  <Banner message={t('deadlines.result.beyondTable')} testID="beyond-table" />
                )}
                <CountingCard deadline={chosen} way={way} holidays={holidays} />
              </Section>
            )}
            <Caution type={type} />
            <Guidance schedule={schedule} />
            {matter.note !== '' && (
              <Section title={t('deadlines.result.note')} testID="saved-note">
                <Card>
                  <AppText selectable>{matter.note}</AppText>
                </Card>
              </Section>
            )}
            <Stack gap="md">
              <Banner message={t('deadlines.result.notice')} testID="general-notice" />
              <AppText size="caption" centered color={colors.textMuted} testID="as-of">
                {t('deadlines.result.asOf', {
                  law: formatDate(lawAsOf, language),
                  checked: formatDate(holidays.checkedOn, language),
                  from: holidays.from.slice(0, 4),
                  to: holidays.to.slice(0, 4),
                })}
              </AppText>
              <Referral />
            </Stack>
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => setDeleting(true)}
              testID="matter-delete"
            />
          </>
        )}
      </ScrollBody>
      {deleting && (
        <ConfirmDialog
          destructive
          title={t('deadlines.remove.title')}
          message={t('deadlines.remove.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setDeleting(false);
            onDelete();
          }}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
