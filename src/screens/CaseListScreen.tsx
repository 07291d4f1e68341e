/** Every case, with how far the learner has got in it. */

import type { ReactElement } from 'react';

import { CaseCard } from '@components/cases/CaseCard';
import { Screen, ScrollBody, useBelowFold } from '@components/common';
import { tallyEndings } from '@core/cases';
import type { CaseListing } from '@core/models/Run';
import { useWords } from '@i18n/useWords';

const CARDS_IN_VIEW = 3;

export interface CaseListScreenProps {
  listings: readonly CaseListing[];
  onPlay: (caseId: string) => void;
  onOpenFile: (caseId: string) => void;
  onBack: () => void;
}

export function CaseListScreen({
  listings,
  onPlay,
  onOpenFile,
  onBack,
}: CaseListScreenProps): ReactElement {
  const { t } = useWords();
  const shown = useBelowFold() ? listings : listings.slice(0, CARDS_IN_VIEW);
  return (
    <Screen
      title={t('home.cases')}
      subtitle={t('cases.found', tallyEndings(listings))}
      onBack={onBack}
      testID="cases-screen"
    >
      <ScrollBody>
        {shown.map((listing) => (
          <CaseCard
            key={listing.def.id}
            listing={listing}
            onPlay={onPlay}
            onOpenFile={onOpenFile}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
