/** Finds glossary terms in running text. */

import type { Term } from '@core/models/Glossary';
import type { Language } from '@core/models/Text';

import { createWordingReader, foldCase, type Use, type WordingReader } from './Wordings';

export interface Passage {
  text: string;
  /** Set on the first use of a term. */
  term?: Term;
}

/** Splits a text at the first use of each term, leaving out those that `earlier` has used. */
export type TermFinder = (text: string, earlier?: string) => Passage[];

/**
 * English text gives a term's Korean in brackets, and the Korean is the more exact of the two. It
 * decides which term the English before it opens, and is marked itself where that English is
 * a paraphrase.
 */
function createEnglishReader(terms: readonly Term[]): WordingReader {
  const readEnglish = createWordingReader(terms, 'en');
  const readKorean = createWordingReader(terms, 'ko');
  return (folded, position) => {
    const english = readEnglish(folded, position);
    if (!english) return readKorean(folded, position);
    if (!folded.startsWith(' (', english.end)) return english;
    return { ...english, term: readKorean(folded, english.end + 2)?.term ?? english.term };
  };
}

function usesIn(text: string, read: WordingReader): Use[] {
  const folded = foldCase(text);
  const uses: Use[] = [];
  let end = 0;
  for (const { index } of folded.matchAll(/[a-z가-힣][a-z가-힣-]*/g)) {
    const use = index < end ? undefined : read(folded, index);
    if (!use) continue;
    uses.push(use);
    end = use.end;
  }
  return uses;
}

export function createTermFinder(terms: readonly Term[], language: Language): TermFinder {
  const read = language === 'en' ? createEnglishReader(terms) : createWordingReader(terms, 'ko');

  return (text, earlier = '') => {
    const marked = new Set(usesIn(earlier, read).map(({ term }) => term));
    const passages: Passage[] = [];
    let position = 0;
    for (const { term, start, end } of usesIn(text, read)) {
      if (!term || marked.has(term)) continue;
      marked.add(term);
      passages.push({ text: text.slice(position, start) }, { text: text.slice(start, end), term });
      position = end;
    }
    return [...passages, { text: text.slice(position) }];
  };
}
