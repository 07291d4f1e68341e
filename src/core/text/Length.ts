/** The one way that typed text is cleaned and measured, in the app and on the server. */

// Whole pairs are matched first and kept. No `u` flag: Babel's rewrite of it misses some lone halves.
const UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Composed (NFC) and trimmed, without the characters that PostgreSQL and JSON cannot hold. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '$1').normalize('NFC').trim();
}

/** Code points of the cleaned text, so that a syllable or an emoji counts once. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}
