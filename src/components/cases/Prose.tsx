/** Story text in which a legal term can be tapped for its meaning. */

import { createContext, use, useState, type ReactElement } from 'react';

import { AppText, Stack, type AppTextProps } from '@components/common';
import { NoticeDialog } from '@components/common/Dialog';
import { InlineLink } from '@components/common/InlineLink';
import type { Passage, TermFinder } from '@core/glossary';
import type { StatuteRef } from '@core/models/Case';
import type { Term } from '@core/models/Glossary';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

export interface Reference {
  findTerms: TermFinder;
  cite: (statute: StatuteRef) => string;
}

/** Bundled content in the current language, handed down by the wrapper that loads a story. */
export const ReferenceContext = createContext<Reference | null>(null);

export function useReference(): Reference {
  const reference = use(ReferenceContext);
  if (!reference) throw new Error('Story text needs a ReferenceContext above it.');
  return reference;
}

function TermDialog({ term, onClose }: { term: Term; onClose: () => void }): ReactElement {
  const { language } = useWords();
  const other = language === 'ko' ? 'en' : 'ko';
  return (
    <NoticeDialog
      title={`${term.name[language]} (${term.name[other]})`}
      onClose={onClose}
      testID="term-dialog"
      closeTestID="term-close"
    >
      <AppText>{term.meaning[language]}</AppText>
    </NoticeDialog>
  );
}

export interface ProseProps extends Pick<AppTextProps, 'size' | 'testID'> {
  text: string;
  /** Text just above this one, whose terms have been marked there. */
  after?: string;
}

export function Prose({ text, after = '', size = 'story', testID }: ProseProps): ReactElement {
  const [opened, setOpened] = useState<Term | null>(null);
  const { findTerms } = useReference();
  const paragraphs = text.split('\n\n');

  const draw = ({ text: words, term }: Passage, index: number): ReactElement | string => {
    if (!term) return words;
    return (
      <InlineLink
        key={index}
        size={size}
        color={colors.navy}
        onPress={() => setOpened(term)}
        testID="term"
      >
        {words}
      </InlineLink>
    );
  };

  return (
    <Stack gap="md" testID={testID}>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} size={size}>
          {findTerms(paragraph, [after, ...paragraphs.slice(0, index)].join(' ')).map(draw)}
        </AppText>
      ))}
      {opened && <TermDialog term={opened} onClose={() => setOpened(null)} />}
    </Stack>
  );
}
