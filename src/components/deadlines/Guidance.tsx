/** What the law says about a document and what to do about it, in titled sections. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Banner, Card, Heading, Referral, Row, Stack } from '@components/common';
import type { DocumentType, Schedule } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

export interface SectionProps {
  title: string;
  children: ReactNode;
  testID: string;
}

export function Section({ title, children, testID }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" testID={testID}>
      <Heading>{title}</Heading>
      {children}
    </Stack>
  );
}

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
              {rules.length > 1 && (
                <AppText size="small" color={colors.textMuted}>
                  {rule.remedy[language]}
                </AppText>
              )}
              <AppText bold>{rule.fileAt[language]}</AppText>
            </Stack>
          ))}
          <Banner icon="mail-outline" message={t('deadlines.result.arrive')} />
        </Card>
      </Section>

      <Section title={t('deadlines.result.steps')} testID="next-steps">
        <Card role="list" gap="md">
          {type.nextSteps.map((step, index) => (
            <Row key={step.en} role="listitem" style={styles.step}>
              <AppText bold color={colors.navy} style={styles.number}>
                {index + 1}
              </AppText>
              <AppText shrink>{step[language]}</AppText>
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { flexShrink: 0, minWidth: spacing.lg },
});
