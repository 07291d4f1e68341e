/** Finds resident and foreigner registration numbers and phone numbers, as people type them. */

import { cleanText } from '@core/text';

import { foldTyping } from './Folding';

export interface Identifier {
  kind: 'registration' | 'phone';
  /** As it was typed. */
  text: string;
}

const GAP = String.raw`[\s.\-_/·ㆍ・•∙~]{0,5}`;
const DASH = String.raw`\s{0,2}-{1,2}\s{0,2}`;
const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = String.raw`(?:0[1-9]|[12]\d|3[01])`;
// 원고, 원심, 원본, 원래 and 원장 are words, not won.
const NOT_MONEY = String.raw`(?! ?(?:원(?![고심본래장])|won\b|KRW))`;

// Only the shape is checked: a number with a slip in it still gives most of itself away.
const REGISTRATION = [
  String.raw`(?:19|20)?\d\d${MONTH}${DAY}${DASH}\d{7}`,
  String.raw`(?:19|20)\d\d[.\-]${MONTH}[.\-]${DAY}${DASH}[1-8]\d{6}${NOT_MONEY}`,
  String.raw`\d\d${MONTH}${DAY}(?:, ?|[가-힣, ]{0,5}[뒷뒤][가-힣: ]{0,7})[1-8]\d{6}${NOT_MONEY}`,
  String.raw`(?:\d{6}${DASH}|\d\d[ .\-]?${MONTH}[ .\-]?${DAY}${GAP})[1-8][ \-]?\d{6}${NOT_MONEY}`,
  String.raw`\d(?: \d){5}${GAP}[1-8](?: \d){6}`,
];

const SUBSCRIBER = String.raw`(?:1[016-9]|2|[3-6][1-5]|50\d?|70)\)?${GAP}\d{3,4}${GAP}\d{4}`;
const NUMERAL = String.raw`[\d０-９공영일이삼사오육칠팔구]`;

const PHONE = [
  `0${SUBSCRIBER}`,
  String.raw`(?:\+ ?|00\d?)?82\)?${GAP}(?:\(0\) ?|\(?0?)${SUBSCRIBER}${NOT_MONEY}`,
  String.raw`(?:[0Oo]1[0Oo]|0 1 0|[공영]일[공영])(?:${GAP}${NUMERAL}){8}`,
  String.raw`010, ?\d{4}, ?\d{4}`,
  String.raw`\+[1-9](?:[ .\-()]{0,2}\d){9,13}${NOT_MONEY}`,
];

const IDENTIFIER = new RegExp(
  String.raw`(?<![\d₩])(?:${PHONE.join('|')}|(${REGISTRATION.join('|')}))(?!\d)`,
  'g'
);
const NUMERALS = new RegExp(NUMERAL, 'g');

function locate(text: string): (Identifier & { index: number })[] {
  return Array.from(foldTyping(text).matchAll(IDENTIFIER), (match) => ({
    kind: match[1] ? 'registration' : 'phone',
    text: text.slice(match.index, match.index + match[0].length),
    index: match.index,
  }));
}

export function findIdentifiers(typed: string): Identifier[] {
  return locate(cleanText(typed)).map(({ kind, text }) => ({ kind, text }));
}

/** Each digit becomes one asterisk, so text that was within its limits still is. */
export function maskIdentifiers(typed: string): string {
  const clean = cleanText(typed);
  const masked = locate(clean).reduce(
    (whole, { text, index }) =>
      whole.slice(0, index) + text.replace(NUMERALS, '*') + whole.slice(index + text.length),
    clean
  );
  // Masking one number can lay bare another that was typed hard against it.
  return masked === clean ? clean : maskIdentifiers(masked);
}
