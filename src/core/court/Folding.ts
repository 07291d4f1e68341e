/** Evens out the ways of typing a number, one unit for one, so that positions still hold. */

const FULL_WIDTH = /[！-～]/g;
/** Dashes, rules, the minus sign, and the Hangul vowel that phones put one key away from them. */
const DASHES = /[\u2010-\u2015\u2212\u2500\u2501\uFE63ㅡー]/g;
const ODD_SPACES = /[\u00A0\u00AD\u2000-\u200F\u202A-\u202F\u2060\u3000\uFEFF]/g;

export function foldTyping(text: string): string {
  return text
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(ODD_SPACES, ' ');
}
