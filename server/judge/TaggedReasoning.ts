/** Reasoning that a model sets apart from its answer with tags or control tokens. */

import { anyOf } from './Patterns';

const TAG =
  /(?:[a-z]+[:|])?(?:think|thought|reasoning|reflection|analysis|scratch_?pad|inner_monologue)[\w:]*/
    .source;

/** How each family of models opens and closes its reasoning, as its chat template has it. */
const REASONING_MARKS: [RegExp, RegExp][] = [
  [new RegExp(`<${TAG}(?: \\w+=[^<>]*)?>`), new RegExp(`</${TAG}>`)],
  [/\[THINK\]/, /\[\/THINK\]/],
  [/◁think▷/, /◁\/think▷/],
  [/<\|(?:start_thinking|begin_of_thought)\|>/, /<\|(?:end_thinking|end_of_thought)\|>/],
  [/<\|inner_prefix\|>/, /<\|inner_suffix\|>/],
  [/<\|content_thinking\|>/, /<\|content_text\|>/],
  [/<\|open\|>think/, /<\|close\|>think/],
  [/<\|think\|>|<\|channel_start\|>analysis/, /(?:assistant|final)<\|content\|>/],
  [/to=self<\|message\|>/, /to=user<\|message\|>/],
  [
    /<\|channel\|?>(?:analysis|thought)/,
    /<\|channel\|>(?:final|commentary).{0,40}?<\|message\|>|<channel\|>|assistantfinal/,
  ],
  [/Here are my reasoning steps:/, /\[BEGIN FINAL RESPONSE\]/],
];
const REASONING_START = `(?:${anyOf(...REASONING_MARKS.map(([start]) => start)).source})`;
const REASONING_END = `(?:${anyOf(...REASONING_MARKS.map(([, end]) => end)).source})`;

/** Reasoning that runs out of tokens is never closed. */
const REASONING = new RegExp(`${REASONING_START}[^]*?(?:${REASONING_END}|$)`, 'gi');
/** Some chat templates open the reasoning themselves, so that only its end is in the output. */
const UNOPENED_REASONING = new RegExp(`^[^]*${REASONING_END}`, 'i');

/** Marks whose ends count only after their own starts. Tags are here too, since they can nest. */
const PAIRED_REASONING = new RegExp(
  anyOf(
    new RegExp(`<(${TAG})>[^]*?</\\1>`),
    /```thinking[^]*?(?:```|$)/,
    /<details type="reasoning"[^]*?(?:<\/details>|$)/,
    /^Here is my thought process:[^]*?(?:Here is my response:|$)/,
    /<\|channel\|>analysis(?:(?!<\|end\|>)[^])*<\|end\|>(?=\s*[^\s<])/
  ),
  'gi'
);

const TOKEN = /<[|｜][^<>\s]+>/.source;
/** Control tokens, with the names of roles and channels that stand between them. */
const CHANGE_OF_CHANNEL = new RegExp(`${TOKEN}(?:[a-z= ]*${TOKEN})*`);
/** A server that misses the end of the model's turn passes the mark on, and whatever follows it. */
const AFTER_THE_TURN =
  /(?:<\|(?:im_end|eot_id|endoftext)\|>|<(?:end_of_turn|turn\||seed:eos|sep|\/assistant)>|<\/s>(?! ?\w)|\[e~\[|\[END FINAL RESPONSE\])[^]*/;

export function withoutTaggedReasoning(output: string): string {
  return output
    .replace(PAIRED_REASONING, '')
    .replace(REASONING, '')
    .replace(UNOPENED_REASONING, '');
}

export function hasClosedReasoning(output: string): boolean {
  return UNOPENED_REASONING.test(output);
}

/** A model answers last, so this also drops reasoning whose control tokens are not listed here. */
export function lastChannel(prose: string): string {
  const channels = prose.replace(AFTER_THE_TURN, '').split(CHANGE_OF_CHANNEL);
  return channels.findLast((text) => text.trim()) ?? '';
}
