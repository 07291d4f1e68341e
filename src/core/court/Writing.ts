/** Rules for text that is still being written. */

import { textLength } from '@core/text';

import type { LengthLimit } from './Limits';

export interface Misfit {
  kind: 'short' | 'long';
  /** Characters to add or to cut. */
  count: number;
}

export function misfitOf(text: string, { min, max }: LengthLimit): Misfit | null {
  const length = textLength(text);
  if (length < min) return { kind: 'short', count: min - length };
  return length > max ? { kind: 'long', count: length - max } : null;
}

/** Puts `words` at the caret, set off by spaces, and says where the caret is afterwards. */
export function insertWords(
  text: string,
  caret: number,
  words: string
): { text: string; caret: number } {
  const [before, after] = [text.slice(0, caret), text.slice(caret)];
  const head = `${before}${/[^\s(]$/.test(before) ? ' ' : ''}${words}`;
  const gap = /^[\s.,)]/.test(after) ? '' : ' ';
  return { text: head + gap + after, caret: head.length + gap.length };
}
