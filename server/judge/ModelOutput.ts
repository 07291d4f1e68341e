/** Takes apart what a model wrote: its private reasoning, its JSON and its prose. */

import { jsonrepair } from 'jsonrepair';

import type { LengthLimit } from '@core/court/Limits';
import { cleanText } from '@core/text';

import { hasClosedReasoning, lastChannel, withoutTaggedReasoning } from './TaggedReasoning';

export interface JsonBlock {
  source: string;
  /** Undefined if the source is beyond repair. */
  value: unknown;
  /** Whether it stands in the middle of a sentence, as a draft in a train of thought does. */
  isQuoted: boolean;
}

export interface ModelOutput {
  blocks: JsonBlock[];
  /** What was written outside the blocks. */
  prose: string;
}

/** Code fences, answer tags, and the Markdown that the app would show as typed. */
const MARKUP = /```[a-z]*|<\/?(?:answer|response|verdict)>|\*\*|^#{1,6} +/gim;

/** A brace that opens an object, as opposed to one in a sentence. */
const OPENING_BRACE = /\{(?=\s*(?:\\?["'“‘]|\/[/*]|[\p{L}_]+\s*:|$))/u;
/** One of the answer's keys that has lost its brace, or has a square bracket for one. */
const STRAY_KEY =
  /(?:"(?=\w+\\?")|\[)(?:statement|verdict|scores?|feedback|facts|law|precedent|persuasion)\\?"?\s*:/;
const JSON_START = new RegExp(`${OPENING_BRACE.source}|${STRAY_KEY.source}`, 'iu');
/** A model may abandon a draft without closing it, and begin again. */
const FRESH_START = /(?<!^|": ?\[?)\{\s*"(?:statement|verdict)"\s*:/i;
const UNFINISHED_SPEECH = /"(?:statement|verdict)"\s*:\s*"(?:[^"\\{}]|\\[^])+$/;
const STRING_OR_BRACE = /"(?:[^"\\]|\\[^])*(")?|[{}]/g;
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

/** After a blank line, a string that never closes has run on into the model's second thoughts. */
function withoutRunOn(source: string): string {
  return source.replace(STRING_OR_BRACE, (token, closingQuote?: string) =>
    closingQuote ? token : token.replace(/\n *\n[^]*/, '')
  );
}

function attempt(parse: () => unknown): unknown {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

/** Repair comes second, since it refuses valid JSON whose last string has an unmatched bracket. */
export function parseLoosely(source: string): unknown {
  return attempt(() => JSON.parse(source)) ?? attempt(() => JSON.parse(jsonrepair(source)));
}

/** What is left once reasoning and markup are gone, and a second layer of JSON encoding undone. */
function bareAnswer(output: string): string {
  const answer = withoutTaggedReasoning(cleanText(output)).replace(MARKUP, '').trim();
  const decoded = answer.startsWith('"{') && parseLoosely(answer);
  return typeof decoded === 'string' ? decoded : answer;
}

/** Room for "Here is the verdict:", and not for a train of thought. */
const LONGEST_PREAMBLE = 40;

/** Reasoning that the chat template opened has no mark until it ends, so this cannot be assumed. */
export function hasBegunAnswer(cutOff: string): boolean {
  const jsonAt = bareAnswer(cutOff).search(JSON_START);
  return hasClosedReasoning(cutOff) || (jsonAt >= 0 && jsonAt <= LONGEST_PREAMBLE);
}

/** The object that opens `text`, or the abandoned start of one. */
function firstObject(text: string): string {
  const whole = text.slice(0, endOfObject(text));
  const restart = attempt(() => JSON.parse(whole)) ? -1 : whole.search(FRESH_START);
  return restart < 0 ? whole : whole.slice(0, restart);
}

export function splitOutput(output: string): ModelOutput {
  let rest = bareAnswer(output);
  const blocks: JsonBlock[] = [];
  let prose = '';
  for (let start = rest.search(JSON_START); start >= 0; start = rest.search(JSON_START)) {
    const before = rest.slice(0, start);
    const opened = rest[start] === '{' ? rest.slice(start) : `{${rest.slice(start)}`;
    const object = firstObject(opened);
    const source = withoutRunOn(object).replace(UNFINISHED_SPEECH, '$&…');
    rest = opened.slice(object.length);
    const isQuoted = /\S ?$/.test(before) && /^.*\p{L}/u.test(rest);
    blocks.push({ source, value: parseLoosely(source), isQuoted });
    // The braces hold the block's place, so that a channel with only JSON in it still counts.
    prose += `${before}\n{}\n`;
  }
  return { blocks, prose: lastChannel(prose + rest).replace(LINE_OF_JSON_PUNCTUATION, '') };
}

const UNSPOKEN_KEY = /think|thought|scratchpad|internal|private|hidden|^(?:plan|speaker|role)/i;

/** Every string in a JSON value, as paragraphs. */
export function wordsIn(value: unknown): string {
  if (typeof value === 'string') return value;
  if (typeof value !== 'object' || value === null) return '';
  return Object.entries(value)
    .filter(([key]) => !UNSPOKEN_KEY.test(key))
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
