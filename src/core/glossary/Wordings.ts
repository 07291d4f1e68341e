/** Recognises the wording of a term at one place in a text. */

import type { Term } from '@core/models/Glossary';
import type { Language } from '@core/models/Text';

export interface Use {
  /** Null for a lookalike, which is passed over with any term inside it. */
  term: Term | null;
  start: number;
  end: number;
}

/** The longest wording that begins at `position` of a text that has been through `foldCase`. */
export type WordingReader = (folded: string, position: number) => Use | undefined;

interface Wording {
  term: Term | null;
  words: string;
  /** The company that the words must keep on each side, which is not marked. */
  before: string;
  after: string;
  /** Must match straight after the wording. */
  ending: RegExp;
}

/** No wording is shorter, so this many characters pick out the few that are worth comparing. */
const KEY_LENGTH = 2;

const LETTER = /[a-z가-힣]/;

const PLURAL = /s?(?![a-z])/y;

/** 서 and 장 name a term's document (합의서, 고소장), and 죄 its offence (사기죄). */
const SUFFIX = /[서장죄]?/y;

/**
 * Two syllables begin many unrelated words (사기업, 전세계), so what follows them must be the first
 * syllable of a particle, of 이다, or of a verb such as 하다, 되다 or 받다.
 */
const SUFFIX_THEN_PARTICLE =
  /[서장죄]?(?=[^가-힣]|$|[이가은는을를의에엔와과도만로으랑나까부처보조마밖뿐대들라란니야예여였요입인일임다하한할함합해했되된될됨됩돼됐받당시])/y;

/** Lower-cases A to Z alone, which keeps every character at its index. */
export function foldCase(text: string): string {
  return text.replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());
}

function parseWording(form: string, term: Term | null, language: Language): Wording {
  const folded = foldCase(form);
  const [, before = '', words = folded, after = ''] = /^(.*)\[(.+)\](.*)$/.exec(folded) ?? [];
  const koreanEnding = words.length + after.length > 2 ? SUFFIX : SUFFIX_THEN_PARTICLE;
  return { term, words, before, after, ending: language === 'ko' ? koreanEnding : PLURAL };
}

/** Longer words win, and between the same words, those in more particular company. */
function byPrecedence(a: Wording, b: Wording): number {
  const company = ({ before, after }: Wording): number => before.length + after.length;
  return b.words.length - a.words.length || company(b) - company(a);
}

function readWording(wording: Wording, folded: string, start: number): Use | undefined {
  const { term, words, before, after, ending } = wording;
  const end = start + words.length;
  if (!folded.startsWith(words, start) || !folded.startsWith(after, end)) return undefined;
  if (!folded.endsWith(before, start) || LETTER.test(folded.charAt(start - before.length - 1)))
    return undefined;
  ending.lastIndex = end + after.length;
  return ending.test(folded) ? { term, start, end: after ? end : ending.lastIndex } : undefined;
}

export function createWordingReader(terms: readonly Term[], language: Language): WordingReader {
  const wordings = terms.flatMap((term) => [
    ...(term.forms?.[language] ?? [term.name[language]]).map((form) =>
      parseWording(form, term, language)
    ),
    ...(term.lookalikes?.[language] ?? []).map((form) => parseWording(form, null, language)),
  ]);

  const byOpening = new Map<string, Wording[]>();
  for (const wording of wordings.sort(byPrecedence)) {
    const opening = wording.words.slice(0, KEY_LENGTH);
    byOpening.set(opening, [...(byOpening.get(opening) ?? []), wording]);
  }

  return (folded, position) => {
    for (const wording of byOpening.get(folded.slice(position, position + KEY_LENGTH)) ?? []) {
      const use = readWording(wording, folded, position);
      if (use) return use;
    }
    return undefined;
  };
}
