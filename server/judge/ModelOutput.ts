/** Takes apart what a model wrote: its private reasoning, its JSON and its prose. */

import { jsonrepair } from 'jsonrepair';

import type { LengthLimit } from '@core/court/Limits';
import { cleanText } from '@core/text';

export interface JsonBlock {
  source: string;
  /** Undefined if the source is beyond repair. */
  value: unknown;
}

export interface ModelOutput {
  blocks: JsonBlock[];
  /** What was written outside the blocks. */
  prose: string;
}

const TAG = '(?:[a-z]+:)?(?:think|thinking|thought|reasoning|analysis|scratchpad)';

/** How each family of models opens and closes its reasoning. */
const REASONING_MARKS: [RegExp, RegExp][] = [
  [new RegExp(`<${TAG}>`), new RegExp(`</${TAG}>`)],
  [/\[THINK\]/, /\[\/THINK\]/],
  [/◁think▷/, /◁\/think▷/],
  [/<\|(?:start_thinking|begin_of_thought)\|>/, /<\|(?:end_thinking|end_of_thought)\|>/],
  [
    /<\|channel\|?>(?:analysis|thought)/,
    /<\|channel\|>final<\|message\|>|<channel\|>|assistantfinal/,
  ],
];
const REASONING_START = `(?:${REASONING_MARKS.map(([start]) => start.source).join('|')})`;
const REASONING_END = `(?:${REASONING_MARKS.map(([, end]) => end.source).join('|')})`;

/** Reasoning that runs out of tokens is never closed. */
const REASONING = new RegExp(`${REASONING_START}[^]*?(?:${REASONING_END}|$)`, 'gi');
/** Some chat templates open the reasoning themselves, so that only its end is in the output. */
const UNOPENED_REASONING = new RegExp(`^[^]*${REASONING_END}`, 'i');

/** Code fences, control tokens, answer tags, and the Markdown that the app would show as typed. */
const MARKUP = /```[a-z]*|<\|[a-z_]+\|>|<\/?(?:answer|response|verdict)>|\*\*|^#{1,6} +/gim;

/** A brace that opens an object, as opposed to one in a sentence. */
const OPENING_BRACE = /\{(?=\s*(?:\\?["'“‘]|\/[/*]|[\p{L}_]+\s*:|$))/u;
/** One of the verdict's keys that has lost its brace, or has a square bracket for one. */
const STRAY_KEY =
  /(?:"(?=\w+\\?")|\[)(?:verdict|scores?|feedback|facts|law|precedent|persuasion)\\?"?\s*:/;
const JSON_START = new RegExp(`${OPENING_BRACE.source}|${STRAY_KEY.source}`, 'iu');
const STRING_OR_BRACE = /"(?:[^"\\]|\\[^])*"?|[{}]/g;
const LINE_OF_JSON_PUNCTUATION = /^[ \t]*[[\]{},][[\]{}, \t]*$/gm;

/** Where the object that opens `text` closes, or the end of the text if it never does. */
function endOfObject(text: string): number {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE)) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    if (depth === 0) return index + 1;
  }
  return text.length;
}

export function parseLoosely(source: string): unknown {
  try {
    return JSON.parse(jsonrepair(source));
  } catch {
    return undefined;
  }
}

/** What is left once reasoning and markup are gone, and a second layer of JSON encoding undone. */
function bareAnswer(output: string): string {
  const answer = cleanText(output)
    .replace(REASONING, '')
    .replace(UNOPENED_REASONING, '')
    .replace(MARKUP, '')
    .trim();
  const decoded = answer.startsWith('"{') && parseLoosely(answer);
  return typeof decoded === 'string' ? decoded : answer;
}

/** Room for "Here is the verdict:", and not for a train of thought. */
const LONGEST_PREAMBLE = 40;

/** Reasoning that the chat template opened has no mark until it ends, so this cannot be assumed. */
export function hasBegunAnswer(cutOff: string): boolean {
  const jsonAt = bareAnswer(cutOff).search(JSON_START);
  return UNOPENED_REASONING.test(cutOff) || (jsonAt >= 0 && jsonAt <= LONGEST_PREAMBLE);
}

export function splitOutput(output: string): ModelOutput {
  let rest = bareAnswer(output);
  const blocks: JsonBlock[] = [];
  let prose = '';
  for (let start = rest.search(JSON_START); start >= 0; start = rest.search(JSON_START)) {
    prose += rest.slice(0, start);
    const opened = rest[start] === '{' ? rest.slice(start) : `{${rest.slice(start)}`;
    const source = opened.slice(0, endOfObject(opened));
    blocks.push({ source, value: parseLoosely(source) });
    rest = opened.slice(source.length);
  }
  return { blocks, prose: (prose + rest).replace(LINE_OF_JSON_PUNCTUATION, '') };
}

/** Every string in a JSON value, as paragraphs. */
export function wordsIn(value: unknown): string {
  if (typeof value === 'string') return value;
  if (typeof value !== 'object' || value === null) return '';
  return Object.entries(value)
    .filter(([key]) => !/^(?:think|thought|scratchpad|internal|speaker|role)/i.test(key))
    .map(([, child]) => wordsIn(child))
    .join('\n\n');
}

/** Text fit for the learner: free of JSON and within the limit. Empty if no word is left. */
export function presentable(text: string, { max }: LengthLimit): string {
  const prose = cleanText(splitOutput(text).prose).replace(/\n\s*\n/g, '\n\n');
  if (!/\p{L}/u.test(prose)) return '';
  const characters = Array.from(prose);
  return characters.length <= max ? prose : `${characters.slice(0, max - 1).join('')}…`;
}
