/** Takes apart what a model wrote: its private reasoning, its JSON and its prose. */

import type { LengthLimit } from '@core/court/Limits';
import { cleanText } from '@core/text';

import { parseLoosely, parseStrictly } from './LooseJson';
import { anyOf } from './Patterns';
import { findThoughts } from './SelfTalk';
import { hasClosedReasoning, lastChannel, withoutTaggedReasoning } from './TaggedReasoning';

export interface JsonBlock {
  source: string;
  value: unknown;
  /** Whether it stands in the middle of a sentence, as a draft in a train of thought does. */
  isQuoted: boolean;
}

export interface ModelOutput {
  blocks: JsonBlock[];
  /** What was written outside the blocks. */
  prose: string;
  /** Whether the model marked the end of its reasoning. */
  followsReasoning: boolean;
}

/** Code fences, answer tags, and the Markdown that the app would show as typed. */
const MARKUP = /```[a-z]*|<\/?(?:answer|response|verdict)>|^(?:#{1,6}|>) +/gim;
/** Asterisks that mask a name or a number are not emphasis. */
const BOLD = /(?<![\p{L}*])\*{2,3}([^\s*-][^*\n]*(?<![ -]))\*{2,3}/gu;

/** A brace that opens an object, as opposed to one in a sentence. */
const OPENING_BRACE = /\{(?=\s*(?:\\?["'“”‘]|\/[/*]|[\p{L}_]+"?\s*:|$))/u;
/** One of the answer's keys that has lost its brace. */
const STRAY_KEY = /["“](?:statement|verdict|scores?|feedback)\\?["”]\s*:/;
/** A judge may write `two "facts": …` or `[Precedent: …]`, so these need a JSON value as well. */
const STRAY_FIELD =
  /(?:["“](?:facts|law|precedent|persuasion)\\?["”]|\[(?:verdict|scores?|facts))\s*:\s*(?:\\?["“{[]|\d+(?!\d| ?\p{L})|$)/u;
const JSON_START = anyOf(OPENING_BRACE, STRAY_KEY, STRAY_FIELD);
/** A model may abandon a draft without closing it, and begin again. */
const FRESH_START = /(?<!^|": ?\[?)\{\s*"(?:statement|verdict)"\s*:/i;
const UNFINISHED_SPEECH = /"(?:statement|verdict)"\s*:\s*"(?:[^"\\{}]|\\[^])+$/;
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

/** What is left once reasoning and markup are gone, and a second layer of JSON encoding undone. */
function bareAnswer(output: string): string {
  const answer = withoutTaggedReasoning(cleanText(output))
    .replace(MARKUP, '')
    .replace(BOLD, '$1')
    .trim();
  const decoded = answer.startsWith('"{') && (parseStrictly(answer) ?? parseStrictly(`${answer}"`));
  return typeof decoded === 'string' ? decoded : answer;
}

/** Room for "Here is the verdict:", and not for a train of thought. */
const LONGEST_PREAMBLE = 40;

/** Unless the model has left the string to think again, the line breaks in it are the judge's. */
function keepParagraphs(speech: string): string {
  const lines = speech.split('\n');
  return findThoughts(lines).includes(true) ? speech : lines.join('\\n');
}

/**
 * Output that reached the token cap, or nothing if its answer cannot be seen to have begun:
 * reasoning that the chat template opened has no mark until it ends.
 */
export function salvageCutOff(output: string, isReasoningApart: boolean): string {
  const jsonAt = bareAnswer(output).search(JSON_START);
  const hasBegun =
    isReasoningApart || hasClosedReasoning(output) || (jsonAt >= 0 && jsonAt <= LONGEST_PREAMBLE);
  return hasBegun ? output.replace(UNFINISHED_SPEECH, keepParagraphs) : '';
}

/** The object that opens `text`, or the abandoned start of one. */
function firstObject(text: string): string {
  const whole = text.slice(0, endOfObject(text));
  const restart = parseStrictly(whole) ? -1 : whole.search(FRESH_START);
  return restart < 0 ? whole : whole.slice(0, restart);
}

export function splitOutput(output: string): ModelOutput {
  let rest = bareAnswer(output);
  const blocks: JsonBlock[] = [];
  let prose = '';
  for (let start = rest.search(JSON_START); start >= 0; start = rest.search(JSON_START)) {
    const before = rest.slice(0, start);
    const opened = rest[start] === '{' ? rest.slice(start) : `{${rest.slice(start)}`;
    const source = firstObject(opened);
    rest = opened.slice(source.length);
    const isQuoted = /\S ?$/.test(before) && /^.*\p{L}/u.test(rest);
    blocks.push({ source, value: parseLoosely(source), isQuoted });
    // The braces hold the block's place, so that a channel with only JSON in it still counts.
    prose += `${before.replace(/”, ?$/, '')}\n{}\n`;
  }
  return {
    blocks,
    prose: lastChannel(prose + rest).replace(LINE_OF_JSON_PUNCTUATION, ''),
    followsReasoning: hasClosedReasoning(output),
  };
}

const UNSPOKEN_KEY =
  /think|thought|scratchpad|internal|private|hidden|^(?:analysis|draft|notes?|plan|speaker|role|type)/i;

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
  const prose = cleanText(splitOutput(text).prose.replaceAll('\\n', '\n')).replace(
    /\n\s*\n/g,
    '\n\n'
  );
  if (!/\p{L}/u.test(prose)) return '';
  const characters = Array.from(prose);
  return characters.length <= max ? prose : `${characters.slice(0, max - 1).join('')}…`;
}
