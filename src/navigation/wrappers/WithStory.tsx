/** Gives a route its case's story, and story text its glossary and statute names. */

import type { ReactElement } from 'react';

import { ReferenceContext } from '@components/cases/Prose';
import type { Story } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { REFERENCE } from '@state/Reference';
import { STORIES } from '@state/Stories';

import { Loaded, MissingRoute } from './Loaded';

export interface WithStoryProps {
  caseId: string;
  children: (story: Story) => ReactElement;
}

export function WithStory({ caseId, children }: WithStoryProps): ReactElement {
  const { language } = useWords();
  const story = STORIES.get(caseId);
  if (!story) return <MissingRoute />;
  return (
    <ReferenceContext value={REFERENCE[language]}>
      <Loaded part={story}>{children}</Loaded>
    </ReferenceContext>
  );
}
