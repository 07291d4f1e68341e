/** Finds resident and foreigner registration numbers and phone numbers, as people type them. */

import { cleanText } from '@core/text';

import { foldTyping } from './Folding';

export interface Identifier {
  kind: 'registration' | 'phone';
  /** As it was typed. */
  text: string;
}

const AFTER_WON =
  '[은을이의에과으도씩뿐입임였받]|만(?![하한히])|인데|짜리|어치|가량|정도|상당|부터|까지|보다|조차|밖에|송금|지급';
/** The currency after a sum, as against a word that starts like it: 원고, 원룸, won't. */
export const WON = String.raw`(?: ?(?:원(?:(?![가-힣])|${AFTER_WON})|won\b(?!['’]t)|KRW)|원인)`;
const NOT_WON = String.raw`(?!(?<=\d{5})${WON})`;
/** Beside a date, a round figure is a sum even without its currency. */
const NOT_A_SUM = String.raw`(?<!\D\d{2,4}0000)(?!만?${WON})`;

const GAP = String.raw`(?: ?(?:국?에|의|다시|대시),? ?|[\s.\-_/·ㆍ\u119E\u11A2・‧•∙~()]{0,5})`;
const DASH = String.raw`\s{0,2}-{1,2}\s{0,2}`;
const SPELLED = '공영일이삼사오육칠팔구';
const NUMERAL = String.raw`[\d０-９${SPELLED}]`;

const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = String.raw`(?:0[1-9]|[12]\d|3[01])`;
const DATE = String.raw`(?:19|20)?\d\d${MONTH}${DAY}`;
const DOTTED_DATE = String.raw`\d\d[ .\-]?${MONTH}[ .\-]?${DAY}`;
const BACK = String.raw`[1-8](?:[ \-]?\d{6}|\d\d[ \-]\d{4}|\d{3}[ \-]\d{3})`;
const PROSE = String.raw`[^\d０-９₩]`;
/** Words between the halves that name the second: "이고 뒷자리는", ", last 7 digits". */
const LABEL = `${PROSE}{0,24}(?:뒷|뒤(?=[는가에] )|뒤(?=[7가-힣 ]{0,5}(?:자리|번호))|[Ll]ast(?= (?:7|seven|half|part|digits))|[Bb]ack(?= half|:))(?: ?7 ?자리| 7 digits)?${PROSE}{0,18}`;

// Only the shape is checked: a number with a slip in it still gives most of itself away.
const REGISTRATION = [
  String.raw`${DATE}${DASH}\d{7}`,
  String.raw`\d\d${MONTH}${DAY}[ .][1-8]\d{6}${NOT_WON}`,
  `${DATE}(?:${GAP}|, ?|${LABEL})${BACK}${NOT_A_SUM}`,
  `(?:${DOTTED_DATE}${GAP}|(?:19|20)${DOTTED_DATE}${DASH})${BACK}${NOT_A_SUM}`,
  String.raw`\d(?: \d){5}${GAP}[1-8](?: \d){6}`,
  `[${SPELLED}]{6}${GAP}[${SPELLED}]{7}`,
  `(?<=뒷 ?자리${PROSE}{0,5})${BACK}`,
  // A digit too few or too many, in either half. Two dates are a period.
  String.raw`\d{5,7}(?<!000)${DASH}${BACK}${NOT_A_SUM}`,
  String.raw`(?!\d{7})${DATE}${DASH}(?!${DATE}\b)[1-8]\d{5,7}${NOT_A_SUM}`,
];

const AREA = String.raw`(?:1[016-9]|2|[3-6][1-5]|50\d?|70)`;
const SUBSCRIBER = String.raw`${AREA}\)?${GAP}\d{3,4}${GAP}\d{4}`;
const DATE_SO_FAR = String.raw`\b(?:20\d\d[.\-/] ?(?:\d\d?[.\-/] ?)?|${MONTH}[.\-/])`;
/** The 02 of "2026.03.02 1500000원" is not Seoul. */
const NOT_A_DATE = String.raw`(?!(?<=${DATE_SO_FAR})02[^\d-])`;

const PHONE = [
  `${NOT_A_DATE}0${SUBSCRIBER}`,
  String.raw`(?:\+ ?|00\d?)?82${GAP}(?:0\) ?|0)?${SUBSCRIBER}${NOT_WON}`,
  String.raw`0${AREA}(?!,\d{3}, ), ?\d{3,4}, ?\d{4}`,
  String.raw`\+[1-9](?:[ .\-()]{0,2}\d){9,13}${NOT_WON}`,
  // Any grouping, or a digit too few or too many. Figures go first, since 이야 starts with a numeral.
  String.raw`010(?:(?:${GAP}\d){8}|${GAP}\d{4}(?:${GAP}\d{3,5}(?![공영일삼사오육칠팔구])|\d${GAP}\d{4}))`,
  `(?:[0Oo]1[0Oo]|0 1 0|[공영]일[공영])(?:${GAP}${NUMERAL}){8}`,
];

const CLOSING_BRACKET = String.raw`(?:(?<=\(\d{4,7})\))?`;
const IDENTIFIER = new RegExp(
  String.raw`(?<![\d₩])(?:${PHONE.join('|')}|(${REGISTRATION.join('|')}))(?!\d)${CLOSING_BRACKET}`,
  'g'
);
const LABEL_OR_NUMERAL = new RegExp(`(${LABEL})|${NUMERAL}`, 'g');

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

function maskDigits(identifier: string): string {
  return identifier.replace(LABEL_OR_NUMERAL, (_, label?: string) => label ?? '*');
}

/** Each digit becomes one asterisk, so text that was within its limits still is. */
export function maskIdentifiers(typed: string): string {
  const clean = cleanText(typed);
  const masked = locate(clean).reduce(
    (whole, { text, index }) =>
      whole.slice(0, index) + maskDigits(text) + whole.slice(index + text.length),
    clean
  );
  // Masking one number can lay bare another that was typed hard against it.
  return masked === clean ? clean : maskIdentifiers(masked);
}
