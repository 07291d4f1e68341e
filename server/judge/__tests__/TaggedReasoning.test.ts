import { readStatement, readVerdict } from '@server/judge/Answers';

// The thought is worded as a verdict, so that only its marks can give it away.
const THOUGHT = 'The accused is guilty, counsel.';
const verdict = 'The accused is not guilty.';
const scores = { facts: 20, law: 18, precedent: 15, persuasion: 22 };

/** What stands before the reasoning, between it and the answer, and after the answer. */
describe.each([
  ['Qwen', '<think>\n', '\n</think>\n\n', '<|im_end|>\n<|im_start|>user\nThank you.'],
  ['DeepSeek', '', '</think>', '<｜end▁of▁sentence｜>'],
  ['Solar', '<|think|>', '<|end|><|begin|>assistant<|content|>', '<|end|>'],
  ['Mistral', '[THINK]', '[/THINK]', '</s>'],
  ['Command', '<|START_THINKING|>', '<|END_THINKING|><|START_RESPONSE|>', '<|END_RESPONSE|>'],
  ['OpenThinker', '<|begin_of_thought|>', '<|end_of_thought|><|begin_of_solution|>', ''],
  ['Kimi VL', '◁think▷', '◁/think▷', ''],
  ['Kimi K3', '', '<|close|>think<|sep|><|open|>response<|sep|>', '<|close|>response<|sep|>'],
  ['Seed', '<seed:think>', '</seed:think>\n', '<seed:eos>'],
  ['MiniMax', '<mm:think>', '</mm:think>', '[e~[\n'],
  ['K2 Horizon', '<ifm|think_fast>\n', '</ifm|think>', '<|ifm|im_end|>'],
  ['Hy3', '', '</think:opensource>', ''],
  ['Gemma', '<|channel>thought\n', '<channel|>', '<turn|>'],
  ['Apertus', '<|inner_prefix|>', '<|inner_suffix|>', '<|assistant_end|>'],
  ['Apriel', '', '\n[BEGIN FINAL RESPONSE]\n', '\n[END FINAL RESPONSE]'],
  ['Granite', 'Here is my thought process:\n', '\nHere is my response:\n', ''],
  ['Olala', '', '<|channel_end|><|channel_start|>final<|content|>', '<|channel_end|>'],
  ['Muse', ' to=self<|message|>', '<|eom|><|start|>assistant to=user<|message|>', '<|eot|>'],
  ['Inkling', '<|content_thinking|>', '<|end_message|><|message_model|><|content_text|>', ''],
  ['gpt-oss', '<|channel|>analysis<|message|>', '<|end|><|channel|>final<|message|>', '<|return|>'],
  [
    'gpt-oss under a schema',
    '<|channel|>analysis<|message|>',
    '<|end|><|start|>assistant<|channel|>final <|constrain|>json<|message|>',
    '',
  ],
  ['gpt-oss with no final channel', '<|channel|>analysis<|message|>', '<|end|>', ''],
  ['Gemini', '```thinking\n', '\n```\n', ''],
  ['a gateway', '<details type="reasoning" done="true">\n> ', '\n</details>\n', ''],
  ['gpt-oss without its control tokens', 'analysis', 'assistantfinal', ''],
  ['a model not yet known', '<|ponder|>', '<|stop|>assistant<|speak|>', '<|stop|>'],
])('reasoning as marked by %s', (_family, before, between, after) => {
  const output = (answer, thought = THOUGHT) => before + thought + between + answer + after;

  it('is dropped from plain prose', () => {
    expect(readVerdict(output(verdict))).toEqual({ verdict, scores: null });
    expect(readStatement(output('Why?'))).toEqual({ text: 'Why?' });
  });

  it('is dropped from JSON, with the draft in it', () => {
    const draft = JSON.stringify({ verdict: THOUGHT });
    const answer = { verdict, scores };
    expect(readVerdict(output(JSON.stringify(answer), draft))).toEqual(answer);
  });

  it('does not stand in for a missing verdict', () => {
    expect(readVerdict(output(JSON.stringify({ scores })))).toBeNull();
  });
});
