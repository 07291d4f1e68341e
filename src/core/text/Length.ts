/** The one way that typed text is cleaned and measured, in the app and on the server. */

// Whole pairs are matched first and kept. No `u` flag: Babel's rewrite of it misses some lone halves.
const UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const SECOND_HALF_OF_PAIR = /[\uDC00-\uDFFF]/g;

/** Composed (NFC) and trimmed, without the characters that PostgreSQL and JSON cannot hold. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '$1').normalize('NFC').trim();
}

/** Code points of text that is already clean, so that a syllable or an emoji counts once. */
export function cleanLength(cleaned: string): number {
  return cleaned.replace(SECOND_HALF_OF_PAIR, '').length;
}

export function textLength(text: string): number {
  return cleanLength(cleanText(text));
}
