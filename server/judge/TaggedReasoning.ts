/** Reasoning that a model sets apart from its answer with tags or control tokens. */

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

export function withoutTaggedReasoning(output: string): string {
  return output.replace(REASONING, '').replace(UNOPENED_REASONING, '');
}

export function hasClosedReasoning(output: string): boolean {
  return UNOPENED_REASONING.test(output);
}
