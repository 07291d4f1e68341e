/** Finds glossary terms in running text. */

import type { Term } from '@core/models/Glossary';
import type { Language } from '@core/models/Text';

export interface Passage {
  text: string;
  /** Set on the first use of a term. */
  term?: Term;
}

/** Splits a text at the first use of each term, leaving out those that `earlier` has used. */
export type TermFinder = (text: string, earlier?: string) => Passage[];

/** A Korean term carries its particles with it, so only an English one has to end its word. */
const WORD_END: Record<Language, string> = { ko: '', en: 's?(?![a-z])' };

export function createTermFinder(terms: readonly Term[], language: Language): TermFinder {
  const wordings = new Map<string, Term | null>();
  for (const term of terms) {
    for (const form of term.forms?.[language] ?? [term.name[language]])
      wordings.set(form.toLowerCase(), term);
    for (const lookalike of term.lookalikes?.[language] ?? [])
      wordings.set(lookalike.toLowerCase(), null);
  }
  const longestFirst = [...wordings.keys()]
    .sort((a, b) => b.length - a.length)
    .map((wording) => wording.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  const pattern = new RegExp(
    `(?<![a-z가-힣-])(${longestFirst.join('|')})${WORD_END[language]}`,
    'gi'
  );

  const termOf = ([, wording = '']: RegExpMatchArray): Term | null | undefined =>
    wordings.get(wording.toLowerCase());

  return (text, earlier = '') => {
    const marked = new Set(Array.from(earlier.matchAll(pattern), termOf));
    const passages: Passage[] = [];
    let position = 0;
    for (const match of text.matchAll(pattern)) {
      const term = termOf(match);
      if (!term || marked.has(term)) continue;
      marked.add(term);
      passages.push({ text: text.slice(position, match.index) }, { text: match[0], term });
      position = match.index + match[0].length;
    }
    return [...passages, { text: text.slice(position) }];
  };
}
