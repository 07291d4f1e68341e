/** Reads a judge's statement or verdict out of a model's output, as models really write them. */

import { scoresSchema } from '@api/contract';
import { FEEDBACK_LENGTH, JUDGE_TURN_LENGTH, VERDICT_LENGTH } from '@core/court/Limits';
import {
  CRITERIA,
  type Criterion,
  type Feedback,
  type Scores,
  type TurnResponse,
  type VerdictResponse,
} from '@core/models/Court';

import { parseStrictly } from './LooseJson';
import { spokenPart, STATEMENT_VOICE, VERDICT_VOICE } from './LooseProse';
import { type JsonBlock, presentable, splitOutput, wordsIn } from './ModelOutput';

const CRITERION_KEYS: Record<Criterion, RegExp> = {
  facts: /^facts?$/i,
  law: /^law$/i,
  precedent: /^precedents?(?:[ _-]?use)?$/i,
  persuasion: /^persuasi(?:on|veness)$/i,
};

/** The name that was asked for, and then the names that models give it. */
const VERDICT_KEYS = [/^verdict$/i, /^(?:judge?ment|decision|ruling|판결문?|주문)$/i];
const STATEMENT_KEYS = [/^statement$/i, /^(?:text|response|reply|message|content|judge)$/i];
const REASONS_KEY = /^(?:reasons?|explanation|이유)$/i;
const ENVELOPE_KEY =
  /^(?:0|(?:final_?)?(?:answer|response)|arguments|data|final|output|parameters|properties|result)$/i;

function field(value: unknown, key: RegExp): unknown {
  if (typeof value !== 'object' || value === null) return undefined;
  return Object.entries(value).find(([name]) => key.test(name))?.[1];
}

function firstField(value: unknown, keys: RegExp[]): unknown {
  return keys.map((key) => field(value, key)).find(Boolean);
}

/** The answer inside an envelope such as `{"result": {…}}`, if there is one. */
function unwrap(value: unknown): unknown {
  if (typeof value === 'string') {
    return value.startsWith('{') ? unwrap(parseStrictly(value)) : undefined;
  }
  if (firstField(value, [...VERDICT_KEYS, /^statement$/i])) return value;
  const inside = field(value, ENVELOPE_KEY);
  return inside === undefined ? undefined : unwrap(inside);
}

function scoreEntry(answer: unknown, criterion: Criterion): unknown {
  return field(field(answer, /^scores?$/i) ?? answer, CRITERION_KEYS[criterion]);
}

function hasScores(answer: unknown): boolean {
  return scoreEntry(answer, 'facts') !== undefined;
}

/** 20, "20", "20/25" and {"score": 20} all say twenty. Anything else is left to be refused. */
function readScore(entry: unknown): unknown {
  const score = field(entry, /^score$/i) ?? entry;
  const isNumeral = typeof score === 'string' && /^\d+(?:\s*\/\s*25)?점?$/.test(score.trim());
  return isNumeral ? parseInt(score, 10) : score;
}

function readScores({ source, value }: JsonBlock): Scores | null {
  // Output that was cut off at `"persuasion": 2` may have been about to say 22.
  if (/:\s*"?\d+\.?\s*$/.test(source)) return null;
  const entries = CRITERIA.map((name) => [name, readScore(scoreEntry(value, name))]);
  return scoresSchema.safeParse(Object.fromEntries(entries)).data ?? null;
}

function readFeedback({ value: answer }: JsonBlock): Feedback | undefined {
  const lines = CRITERIA.map((name) => {
    const line =
      field(field(answer, /^feedback$/i), CRITERION_KEYS[name]) ??
      field(scoreEntry(answer, name), /^(?:feedback|comment)$/i);
    return [name, presentable(wordsIn(line), FEEDBACK_LENGTH)];
  }).filter(([, line]) => line !== '');
  return lines.length > 0 ? Object.fromEntries(lines) : undefined;
}

/** The likeliest answer comes last. The prompt's own shape, said back, is none. */
function answersIn(blocks: JsonBlock[]): JsonBlock[] {
  return blocks
    .map((block) => ({ ...block, value: unwrap(block.value) ?? block.value }))
    .filter(({ value }) => field(value, /^(?:statement|verdict)$/) !== 'string')
    .sort((a, b) => Number(b.isQuoted) - Number(a.isQuoted));
}

function verdictIn({ value }: JsonBlock): string {
  // Without scores, an object with a `text` may be a reasoning part or a line of the transcript.
  const decision =
    firstField(value, VERDICT_KEYS) ?? (hasScores(value) && field(value, /^(?:statement|text)$/i));
  return presentable(wordsIn(decision && [decision, field(value, REASONS_KEY)]), VERDICT_LENGTH);
}

/** Null if the output holds no prose for the learner. */
export function readVerdict(output: string): VerdictResponse | null {
  const split = splitOutput(output);
  const blocks = answersIn(split.blocks);
  // Beside a verdict field, prose is only chatter or untagged reasoning.
  const verdict =
    blocks.map(verdictIn).findLast(Boolean) ??
    presentable(spokenPart(split, VERDICT_VOICE), VERDICT_LENGTH);
  if (!verdict) return null;

  // Two differing sets are a draft and its correction, or one quoted from a brief: no telling which.
  const scored = blocks.filter(({ value }) => hasScores(value));
  const sets = scored.map(readScores);
  const isAgreed = new Set(sets.map((set) => JSON.stringify(set))).size === 1;
  return {
    verdict,
    scores: (isAgreed && sets[0]) || null,
    feedback: blocks.map(readFeedback).findLast(Boolean),
  };
}

function statementIn({ value }: JsonBlock): string {
  // A model may echo the transcript, or carry it on with the learner's next reply.
  if (field(value, /^speaker$/i) === 'learner') return '';
  const statement = wordsIn(firstField(value, STATEMENT_KEYS));
  const question = wordsIn(field(value, /^question$/i));
  const text = statement.includes(question) ? statement : `${statement}\n\n${question}`;
  return presentable(text, JUDGE_TURN_LENGTH);
}

/** Null if the output holds no prose for the learner. */
export function readStatement(output: string): TurnResponse | null {
  const split = splitOutput(output);
  const text =
    answersIn(split.blocks).map(statementIn).findLast(Boolean) ??
    presentable(spokenPart(split, STATEMENT_VOICE), JUDGE_TURN_LENGTH);
  return text ? { text } : null;
}
