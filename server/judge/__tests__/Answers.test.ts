import * as fc from 'fast-check';

import { turnResponseSchema, verdictResponseSchema } from '@api/contract';
import { readStatement, readVerdict } from '@server/judge/Answers';

const verdict = '피고인은 무죄입니다.';
const scores = { facts: 20, law: 18, precedent: 15, persuasion: 22 };
const SCORES = JSON.stringify(scores);
const ANSWER = JSON.stringify({ verdict, scores }, null, 2);
const FULL_MARKS = '{"scores": {"facts": 25, "law": 25, "precedent": 25, "persuasion": 25}}';

const withScores = (changes) => JSON.stringify({ verdict, scores: { ...scores, ...changes } });

describe('a verdict', () => {
  it.each([
    ['plain JSON', ANSWER],
    ['a code fence', `\`\`\`json\n${ANSWER}\n\`\`\``],
    ['chatter around it', `Let me weigh {both} sides.\n${ANSWER}\nHope that helps!`],
    ['reasoning that holds a draft', `<think>Perhaps ${FULL_MARKS}</think>${ANSWER}`],
    ['reasoning opened by the template', `Perhaps ${FULL_MARKS}\n</think>\n${ANSWER}`],
    [
      'channels',
      `<|channel|>analysis<|message|>${FULL_MARKS}<|end|><|channel|>final<|message|>${ANSWER}`,
    ],
    [
      'loose syntax',
      `{verdict: '${verdict}', // done\n scores: {facts: 20, law: 18, precedent: 15, persuasion: 22,},}`,
    ],
    ['curly quotation marks', ANSWER.replace(/"([^"]*)"/g, '“$1”')],
    ['a missing last brace', ANSWER.slice(0, -1)],
    ['a missing first brace', ANSWER.slice(1)],
    ['numerals in strings', withScores({ facts: '20', law: '18/25', precedent: '15점' })],
    ['a wrong total of its own', withScores({ total: 99 })],
    ['scores beside the text', JSON.stringify({ verdict, ...scores })],
    ['another name for the text', JSON.stringify({ judgment: verdict, scores })],
    ['an envelope', `{"result": ${ANSWER}}`],
    ['two envelopes', `{"response": {"result": ${ANSWER}}}`],
    ['the arguments of a call', JSON.stringify({ name: 'answer', arguments: ANSWER })],
    ['the name for a statement', JSON.stringify({ statement: verdict, scores })],
    ['a missing closing quote', ANSWER.replace('.",', '.')],
    ['a curly closing quote', ANSWER.replace('.",', '.”,')],
    [
      'fields begun inside the text, where a schema took no curly quote for its end',
      JSON.stringify({ verdict: `${verdict}”, “scores”: {“facts”: 20}`, scores }),
    ],
    ['full-width punctuation', `{"verdict"："${verdict}"，"scores": ${SCORES}}`],
    ['escaped line breaks between its fields', ANSWER.replaceAll('\n', '\\n')],
    ['a reasoning part after it', `${ANSWER}\n{"type": "reasoning", "text": "Hmm."}`],
    ['a reply made up after it', `${ANSWER}\n{"speaker": "learner", "text": "Thank you."}`],
    ['nested reasoning after it', `${ANSWER}<thinking>a <reflection>b</reflection> c</thinking>`],
    ['a comment after the text', ANSWER.replace('.",', '." // go easy\n,')],
    [
      'findings by issue',
      JSON.stringify({ judgment: verdict, issues: [{ verdict: 'No.' }], scores }),
    ],
    ['an array', `[${ANSWER}]`],
    ['JSON encoded twice', JSON.stringify(ANSWER)],
    ['JSON encoded twice, with no closing quote', JSON.stringify(ANSWER).slice(0, -1)],
    ['the same answer twice', `${ANSWER}\n${ANSWER}`],
    ['prose and then scores', `${verdict}\n\`\`\`json\n{"scores": ${SCORES}}\n\`\`\``],
    [
      'other spellings of the keys',
      `{"Verdict": "${verdict}", "Scores": {"Facts": 20, "Law": 18, "precedent_use": 15, "persuasiveness": 22}}`,
    ],
  ])('is read from %s', (_name, output) => {
    expect(readVerdict(output)).toEqual({ verdict, scores });
  });

  it.each([
    ['above 25', withScores({ facts: 26 })],
    ['negative', withScores({ facts: -1 })],
    ['fractional', withScores({ facts: 19.5 })],
    ['missing', withScores({ facts: undefined })],
    ['null', withScores({ facts: null })],
    ['empty', withScores({ facts: '' })],
    ['out of ten', withScores({ facts: '8/10' })],
    ['a band', ANSWER.replace('20', '13-19')],
    ['a sum', `{"scores": {"facts": 13-19, "law": 9+9}, "verdict": "${verdict}", "total": 20+18}`],
    ['cut off mid-number', ANSWER.slice(0, ANSWER.lastIndexOf('2'))],
    ['given twice, differently', `The brief asked for ${FULL_MARKS}.\n${ANSWER}`],
    ['under Korean keys', JSON.stringify({ 판결: verdict, 점수: { 사실: 20 } })],
    ['not given at all', `**${verdict}**`],
  ])('keeps its text but not its scores when one is %s', (_name, output) => {
    expect(readVerdict(output)).toEqual({ verdict, scores: null });
  });

  it.each([
    'He wrote "ready to ship", and "sorry": both were false.',
    'A 27" screen.\nIt never came.',
    '피고인은 "곧 보낸다", "미안하다"고 했습니다.',
  ])('keeps unescaped text whole, whatever follows it: %s', (text) => {
    const start = `{"verdict": "${text}`;
    for (const rest of ['"scores"', '"score"', '"reasoning": "Hmm.", "scores"']) {
      expect(readVerdict(`${start}", ${rest}: ${SCORES}}`)).toEqual({ verdict: text, scores });
    }
    expect(readVerdict(start)).toEqual({ verdict: `${text}…`, scores: null });
  });

  it.each([
    'Intent is judged at payment [Precedent: 2017도4088]. It was not proved.',
    '[Verdict: Not guilty] Intent was not proved.',
    'Counsel relies on two "facts": a refund and a parcel. Neither is proved.',
    "On 'deception': 2020Do5813 asks for more. Here is my response: it is not proved.",
    '김**과 이**의 번호 ***-****-****는 기록에 없습니다.',
  ])('keeps text that only resembles JSON or Markdown: %s', (text) => {
    const answer = { verdict: text, scores };
    expect(readVerdict(JSON.stringify(answer))).toEqual(answer);
    expect(readVerdict(JSON.stringify(answer).slice(0, -1))).toEqual(answer);
  });

  it('reads line breaks that were escaped twice', () => {
    const output = JSON.stringify({ verdict: 'Dismissed.\\n\\nNo proof.', scores });
    expect(readVerdict(output).verdict).toBe('Dismissed.\n\nNo proof.');
  });

  it('joins a verdict written in parts, leaving out private thoughts', () => {
    const parts = {
      thoughts: 'Hmm.',
      analysis: 'Weak.',
      order: 'Dismissed.',
      reasons: ['No proof.', 'No loss.'],
    };
    expect(readVerdict(JSON.stringify({ reasoning: 'Hmm.', verdict: parts, scores })).verdict).toBe(
      'Dismissed.\n\nNo proof.\n\nNo loss.'
    );
  });

  it.each(['reasons', 'explanation'])('keeps the %s beside the decision', (key) => {
    expect(
      readVerdict(JSON.stringify({ verdict: 'Dismissed.', [key]: 'No proof.', scores }))
    ).toEqual({ verdict: 'Dismissed.\n\nNo proof.', scores });
  });

  it('takes the feedback that is there, from either place', () => {
    const facts = { score: 20, feedback: 'Precise.' };
    const output = JSON.stringify({
      verdict,
      scores: { ...scores, facts },
      feedback: { law: 'Thin.', precedent: 4 },
    });
    expect(readVerdict(output)).toEqual({
      verdict,
      scores,
      feedback: { facts: 'Precise.', law: 'Thin.' },
    });
  });

  it.each([
    '',
    ' \n',
    '<think>The learner seems',
    FULL_MARKS,
    '[score:20, verdict:YES, feedback:facts:1, law:3, precedent:1, persuasion:3]',
    '{"reasoning": "Hmm."}',
    '{"reasoning": {"verdict": "Perhaps guilty."}}',
    '{"type": "object", "properties": {"verdict": {"type": "string"}}}',
    '```json\n{',
  ])('is nothing when no prose is meant for the learner: %j', (output) => {
    expect(readVerdict(output)).toBeNull();
  });

  it('never shows JSON or reasoning, or changes a score, wherever the output is cut off', () => {
    const answer = JSON.stringify({ verdict, scores, feedback: { law: 'Thin.' } }, null, 1);
    const output = `<think>secret</think>\n\`\`\`json\n${answer}\n\`\`\``;
    for (let end = '<think>'.length; end <= output.length; end += 1) {
      const read = readVerdict(output.slice(0, end));
      const text = read?.verdict ?? '…';
      expect(text).toBe(text.endsWith('…') ? `${verdict.slice(0, text.length - 1)}…` : verdict);
      expect(read?.scores ?? scores).toEqual(scores);
    }
  });
});

describe('a statement', () => {
  it.each([
    '[{"speaker": "judge", "text": "Why?"}, {"speaker": "learner", "text": "Because."}]',
    '{"speaker": "learner", "text": "I have won."}\nWhy?',
    '{"judge": "Why?"}',
    '{"result": {"statement": "Why?"}}',
    '## **Why?**',
    '```json\n{"thought": "Go easy.", "text": "Why?"}\n```',
    'Why?\n{"speaker": "learner"',
  ])('is the words alone: %j', (output) => {
    expect(readStatement(output)).toEqual({ text: 'Why?' });
  });

  it('keeps a question that was given a field of its own', () => {
    const output = JSON.stringify({ statement: 'You deny intent.', question: 'Why?' });
    expect(readStatement(output)).toEqual({ text: 'You deny intent.\n\nWhy?' });
  });

  it('is whole when it quotes a heading that resembles a key', () => {
    const text = 'Under "Facts: the sale" you omit the refund. Why?';
    expect(readStatement(text)).toEqual({ text });
  });

  it('is cut to a length that the app can send back', () => {
    expect(readStatement('가😀'.repeat(3000)).text).toBe(`${'가😀'.repeat(999)}가…`);
  });
});

it('gives nothing, or an answer that the contract takes unchanged, for any jumble', () => {
  const unit = fc.constantFrom(
    ...'{}[]":,\\\n\0 7',
    '"verdict"',
    '"scores"',
    SCORES,
    ANSWER,
    '무죄',
    '```',
    '<think>',
    '</think>'
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 25 }), (output) => {
      const [decision, statement] = [readVerdict(output), readStatement(output)];
      expect(decision && verdictResponseSchema.parse(decision)).toEqual(decision);
      expect(statement && turnResponseSchema.parse(statement)).toEqual(statement);
      expect(`${decision?.verdict} ${statement?.text}`).not.toMatch(/"(verdict|scores|facts)":/);
    }),
    { seed: 5, numRuns: 2000 }
  );
});

it('shows no JSON and no private field, whichever mark of the JSON is lost, doubled or changed', () => {
  const outputs = ['go easy SECRET', ['SECRET one', 'SECRET two']].flatMap((thinking) =>
    [
      { verdict, thinking, scores },
      { thinking, verdict, scores },
    ].map((answer) => `${JSON.stringify(answer, null, 1)}\nHmm, SECRET, was that right?`)
  );
  for (const output of outputs) {
    for (const { 0: mark, index } of output.matchAll(/["{}[\],:]/g)) {
      for (const instead of ['', mark + mark, "'", '”']) {
        const damaged = output.slice(0, index) + instead + output.slice(index + 1);
        const read = readVerdict(damaged);
        expect([damaged, read?.verdict ?? '']).toEqual([
          damaged,
          expect.not.stringMatching(/SECRET|[{}:]/),
        ]);
        expect(read?.scores ?? scores).toEqual(scores);
      }
    }
  }
});
