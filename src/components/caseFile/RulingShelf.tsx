/** The rulings of the endings found, to reread. */

import type { ReactElement } from 'react';

import { PrecedentCard } from '@components/cases/PrecedentCard';
import { EmptyState, Heading, ScrollBody } from '@components/common';
import { precedentsOf, type FinishedRun } from '@core/cases';
import type { Story } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

export function RulingShelf({
  story,
  finished,
}: {
  story: Story;
  finished: readonly FinishedRun[];
}): ReactElement {
  const { t } = useWords();
  const rulings = precedentsOf(
    story,
    finished.map((run) => run.ending)
  );
  return (
    <ScrollBody gap="md">
      {rulings.length === 0 ? (
        <EmptyState
          icon="library-outline"
          title={t('caseFile.rulings.emptyTitle')}
          body={t('caseFile.rulings.emptyBody')}
        />
      ) : (
        <Heading size="small" bold={false} color={colors.textMuted}>
          {t('caseFile.rulings.count', { found: rulings.length, total: story.precedents.length })}
        </Heading>
      )}
      {rulings.map((ruling) => (
        <PrecedentCard key={ruling.id} precedent={ruling} />
      ))}
    </ScrollBody>
  );
}
