/** Why a choice helped or hurt, with the statute that decides it. */

import type { ReactElement } from 'react';

import { AppText, Badge, Row, Stack } from '@components/common';
import type { Choice } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

import { useReference } from './Prose';

export function ChoiceReason({ choice }: { choice: Choice }): ReactElement {
  const { language } = useWords();
  const { cite } = useReference();
  return (
    <Stack gap="sm" testID="reason">
      <AppText size="small" color={colors.textMuted}>
        {choice.why[language]}
      </AppText>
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
