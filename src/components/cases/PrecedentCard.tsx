/** A real ruling: who decided what, why it matters in this case, and where to read it. */

import type { ReactElement } from 'react';

import { Badge, Card, Heading, Note, Row, SiteLink, Stack } from '@components/common';
import type { Precedent } from '@core/models/Case';
import { formatDate } from '@i18n/Format';
import { useWords } from '@i18n/useWords';

import { Prose } from './Prose';

export function PrecedentCard({ precedent }: { precedent: Precedent }): ReactElement {
  const { t, language } = useWords();
  return (
    <Card testID="precedent-card">
      <Stack gap="xs">
        <Heading level={3} size="body">
          {precedent.court[language]} · {precedent.caseNumber}
        </Heading>
        <Row spread wrap>
          <Note shrink>
            {t('cases.ruling.decided', { date: formatDate(precedent.decidedOn, language) })}
          </Note>
          <Badge tone="confirmed" icon="checkmark-circle" label={t('cases.ruling.real')} />
        </Row>
      </Stack>
      <Prose size="body" text={precedent.holding[language]} />
      <Stack>
        <Note bold>{t('cases.ruling.relevance')}</Note>
        <Note>{precedent.relevance[language]}</Note>
        <SiteLink label={t('cases.ruling.source')} url={precedent.sourceUrl} />
      </Stack>
    </Card>
  );
}
