/** The two papers that a seat is handed: the fact sheet and the other side's case. */

import type { ReactElement } from 'react';

import { Prose } from '@components/cases/Prose';
import { Card, Heading, Note, Stack } from '@components/common';
import { OPPONENT, type Role, type TrialSetup } from '@core/models/Trial';
import { useWords } from '@i18n/useWords';

export function FactSheet({ trial }: { trial: TrialSetup }): ReactElement {
  const { t, language } = useWords();
  return (
    <Card testID="fact-sheet">
      <Heading>{t('court.record.factSheet')}</Heading>
      <Prose size="body" text={trial.facts[language]} />
    </Card>
  );
}

export function OpposingSummary({ trial, role }: { trial: TrialSetup; role: Role }): ReactElement {
  const { t, language } = useWords();
  return (
    <Card testID="opposing-summary">
      <Stack>
        <Heading>{t('court.record.opposingSummary')}</Heading>
        <Note>{trial.parties[OPPONENT[role]][language]}</Note>
      </Stack>
      <Prose size="body" text={trial.opposingSummary[role][language]} />
    </Card>
  );
}
