/** The one way that typed text is cleaned and measured, in the app and on the server. */

// Under the `u` flag the surrogate range matches only halves that have lost their partner.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

/** Composed (NFC) and trimmed, without the characters that PostgreSQL and JSON cannot hold. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '').normalize('NFC').trim();
}

/** Code points of the cleaned text, so that a syllable or an emoji counts once. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}
