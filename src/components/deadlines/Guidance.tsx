/** What the law says about a document and what to do about it, in titled sections. */

import type { ReactElement } from 'react';

import { AppText, Banner, Card, Note, Referral, Stack } from '@components/common';
import { NumberedList } from '@components/common/NumberedList';
import { Section } from '@components/common/Section';
import type { DocumentType, Schedule } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

export function Relief({ type }: { type: DocumentType }): ReactElement {
  const { t, language } = useWords();
  return (
    <Section title={t('deadlines.result.relief')} testID="relief">
      <Card gap="md">
        <AppText bold>{t('deadlines.result.reliefLead')}</AppText>
        {type.relief.map((relief) => (
          <AppText key={relief.en}>{relief[language]}</AppText>
        ))}
        <Referral />
      </Card>
    </Section>
  );
}

export function Guidance({ schedule }: { schedule: Schedule }): ReactElement {
  const { t, language } = useWords();
  const { type, deadlines } = schedule;
  const rules = deadlines.length > 0 ? deadlines.map(({ rule }) => rule) : type.rules;
  return (
    <>
      <Section title={t('deadlines.result.rule')} testID="rule">
        {rules.map((rule) => (
          <Card key={rule.id}>
            <AppText bold>{rule.remedy[language]}</AppText>
            <AppText>
              {rule.text[language]}
              {rule.peremptory && ` ${t('deadlines.result.peremptory')}`}
            </AppText>
            <AppText size="small" bold color={colors.navy}>
              {rule.citation[language]}
            </AppText>
          </Card>
        ))}
      </Section>

      <Section title={t('deadlines.result.fileAt')} testID="file-at">
        <Card gap="md">
          {rules.map((rule) => (
            <Stack key={rule.id}>
              {rules.length > 1 && <Note>{rule.remedy[language]}</Note>}
              <AppText bold>{rule.fileAt[language]}</AppText>
            </Stack>
          ))}
          <Banner icon="mail-outline" message={t('deadlines.result.arrive')} />
        </Card>
      </Section>

      <Section title={t('deadlines.result.steps')} testID="next-steps">
        <Card>
          <NumberedList>
            {type.nextSteps.map((step) => (
              <AppText key={step.en}>{step[language]}</AppText>
            ))}
          </NumberedList>
        </Card>
      </Section>
    </>
  );
}
