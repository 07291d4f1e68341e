/** Why a choice helped or hurt, with the statute that decides it. */

import type { ReactElement } from 'react';

import { Badge, Note, Row, Stack } from '@components/common';
import type { Choice } from '@core/models/Case';
import { useWords } from '@i18n/useWords';

import { useReference } from './Prose';

export function ChoiceReason({ choice }: { choice: Choice }): ReactElement {
  const { language } = useWords();
  const { cite } = useReference();
  return (
    <Stack gap="sm" testID="reason">
      <Note>{choice.why[language]}</Note>
      {choice.law && (
        <Row gap="xs" wrap>
          {choice.law.map(cite).map((citation) => (
            <Badge key={citation} tone="navy" label={citation} testID="statute" />
          ))}
        </Row>
      )}
    </Stack>
  );
}
