import * as fc from 'fast-check';

import { readStatement, readVerdict } from '@server/judge/Answers';

const QUESTION = 'Counsel, what shows that your client meant to deliver?';
const KOREAN_QUESTION = '변호인은 고의가 없었다고 주장합니다. 그 근거는 무엇입니까?';
const DECISION = 'The accused is not guilty.\n\nIntent was not proved.';
const scores = { facts: 20, law: 18, precedent: 15, persuasion: 22 };

const SELF_TALK = [
  'Okay, so the user wants me to act as a judge.',
  'We need to produce one question, under 120 words.',
  'Here’s a thinking process:\n\n1. **Read the brief:**\n   - It is thin on intent.',
  '**Choosing the point**\n\nI’m now leaning towards intent.',
  'Thinking Process:\nThe brief says the accused is not guilty, as if you could.\nLow marks.',
  'Hmm, wait. Was that too quick?',
  '학습자의 서면은 고의 부분이 약하다. 그 점을 물어야겠다.',
  '이 정도면 조건은 다 맞춘 것 같다.',
  '好的，用户是辩护人。',
];
const WITHOUT_A_SIGN = [
  'The licence question is still open. Best to stay calm and not lecture.',
  'Which point is weakest?\n\nIntent. Something like "why did you lie?" would do.',
];
const THOUGHTS = [...SELF_TALK, ...WITHOUT_A_SIGN];

describe.each(SELF_TALK)('plain prose that holds %j', (thought) => {
  const withScores = (prose) => `${prose}\n${JSON.stringify({ scores })}`;

  it('gives the answer that stands before or after it', () => {
    const around = (answer) => [`${thought}\n\n${answer}`, `${answer}\n${thought}`];
    for (const text of [QUESTION, KOREAN_QUESTION]) {
      expect(around(text).map(readStatement)).toEqual([{ text }, { text }]);
    }
    for (const output of around(DECISION)) {
      expect(readVerdict(withScores(output))).toEqual({ verdict: DECISION, scores });
    }
  });

  it('is refused when nothing shows where the thinking stops', () => {
    const around = (answer) => [thought, `${thought} ${answer}`, `${thought}\n\nHe goes free.`];
    for (const output of [QUESTION, KOREAN_QUESTION].flatMap(around)) {
      expect(readStatement(output)).toBeNull();
    }
    for (const output of around(DECISION)) expect(readVerdict(withScores(output))).toBeNull();
  });
});

it('drops the English that Korean prose slips into', () => {
  const verdict = '피고인은 무죄입니다.';
  expect(readVerdict(`${verdict}\n${WITHOUT_A_SIGN[0]}`)).toEqual({ verdict, scores: null });
});

it('starts formal Korean where the formality does', () => {
  const verdict = '사기죄의 성립을 인정합니다.';
  expect(readVerdict(`직원 경고, 확인 안 함 → 고의.\n\n${verdict}`)).toEqual({
    verdict,
    scores: null,
  });
});

it.each([
  'Thank you.\n\nMr Pyeon goes free.\n\nHad he lied, he would be guilty.',
  `Thank you.\n\n${DECISION}\n\nHad he lied, he would be guilty.`,
  'The charge is not made out.\n\nCounsel, your use of the rota was excellent.',
  'Please be seated, counsel.\n\nNothing shows that he saw her.\n\nI find the accused not guilty.',
  `${DECISION} On the facts of unit 302, Civil Law Article 750, and no other, applies.`,
  '판결\n피고인은 무죄입니다. 사실관계를 보면 3/15 송금이 있었고, 가져간 사실이 있는 그림 3점은 본인 것입니다.',
  `${DECISION} The parents' "warning" was fair comment.`,
  '피고인은 약속대로 세금을 냈습니다.\n\n따라서 피고인은 무죄입니다.',
  'The court rules on each sum.\n| ₩5,400,000 | Proved |\n| ₩1,800,000 | Not proved |',
  `${DECISION}\n\nThe law requires 30 days’ notice, and the facts show 12 calls.`,
])('keeps a plain verdict whole: %j', (verdict) => {
  expect(readVerdict(verdict)).toEqual({ verdict, scores: null });
});

it.each([
  'Middling advocacy, so law stays under 12.',
  '**Scores:**\n- Facts: 30\n- Law: 18/25\n- Precedent (15): thin.',
  'Score breakdown:\n- facts: 20 (tied to every issue).',
  '| Criterion | Score |\n|---|---|\n| Facts | 20 |',
  '점수\n사실 활용: 19점\n설득력 17/25',
])('leaves the untrusted scores out of a plain verdict: %j', (scoring) => {
  expect(readVerdict(`${DECISION}\n\n${scoring}`)).toEqual({ verdict: DECISION, scores: null });
});

it.each(WITHOUT_A_SIGN)('drops %j, since it is not said in court', (thought) => {
  expect(readStatement(`${thought}\n${QUESTION}\nNeutral enough.`)).toEqual({ text: QUESTION });
  expect(readVerdict(`${thought}\n${DECISION}`)).toEqual({ verdict: DECISION, scores: null });
});

it.each(THOUGHTS)('takes the answer that is labelled after %j', (thought) => {
  expect(readStatement(`${thought}\nFinal answer: ${QUESTION}`)).toEqual({ text: QUESTION });
  expect(readVerdict(`${thought}\nVerdict: ${DECISION}`).verdict).toBe(`Verdict: ${DECISION}`);
});

it.each([
  ['', 'Not guilty. The learner argued well.'],
  ['', 'Verdict: Not Guilty\n\nThe learner’s defense argues that the case rests on hearsay.'],
  ['<think>\n\n</think>\n', `The learner argues that it is hearsay. ${DECISION}`],
])('keeps a plain verdict that speaks of the learner: %j%j', (reasoning, verdict) => {
  expect(readVerdict(reasoning + verdict)).toEqual({ verdict, scores: null });
});

it.each([
  ['Mr Pyeon goes free. Facts: 30, law: 18.', 'Mr Pyeon goes free.'],
  ['Score: 75/100\n\nMr Pyeon goes free.', 'Mr Pyeon goes free.'],
  ['Thank you.\nNot guilty (score 75/100).', 'Thank you.\nNot guilty (score 75/100).'],
])('leaves out a score on any line, but never the decision with it: %j', (output, verdict) => {
  expect(readVerdict(output)).toEqual({ verdict, scores: null });
});

it('drops thinking that goes on after its closing tag', () => {
  const output = `<think>Weigh it.</think>\n**Thought section:**\nHe is guilty.\n\n**Solution section:**\n${DECISION}`;
  expect(readVerdict(output)).toEqual({ verdict: DECISION, scores: null });
});

it('does not take a draft in another field for the answer', () => {
  const notes = { statement: 'Go easy.', verdict: 'Maybe guilty.' };
  expect(readStatement(JSON.stringify({ statement: QUESTION, notes })).text).toBe(QUESTION);
  expect(readVerdict(JSON.stringify({ verdict: DECISION, scores, notes }))).toEqual({
    verdict: DECISION,
    scores,
  });
});

it('does not take a draft in a later sentence for the answer', () => {
  const output = `${JSON.stringify({ statement: QUESTION })}\nNext, {"statement": "Why?"} may do.`;
  expect(readStatement(output)).toEqual({ text: QUESTION });
});

it('refuses reasoning that is run together with the statement', () => {
  expect(readStatement(`Provide final.${QUESTION}`)).toBeNull();
  expect(readStatement(`최종 출력 생성.${KOREAN_QUESTION}`)).toBeNull();
});

it('does not take the prompt’s shape, said back, for an answer', () => {
  const shape = 'The form is {"verdict": string, "scores": {"facts": integer}}.';
  const answer = { verdict: DECISION, scores };
  expect(readVerdict(`${shape}\n\n${JSON.stringify(answer)}`)).toEqual(answer);
  expect(readStatement(`It is {"statement": string}.\n\n${QUESTION}`)).toEqual({ text: QUESTION });
});

it('does not read second thoughts as the rest of an abandoned draft', () => {
  const draft = '{"statement": "Counsel, why\n\nSorry, that is wrong again.\n\n';
  expect(readStatement(draft)).toEqual({ text: 'Counsel, why…' });
  expect(readStatement(draft + JSON.stringify({ statement: QUESTION }))).toEqual({
    text: QUESTION,
  });
});

it.each([
  'All right, that answers my question. Let’s move to the refund. Why was it so late?',
  'Let me press you on the dates.\n\nFraud turns on the day of payment. What happened then?',
  '사용자는 해고 사유를 서면으로 알려야 합니다. 그 서면은 어디에 있습니까?',
  '사용자가 사직을 요청했다는 증거는 어디에 있습니까?',
  'Counsel, walk the court step by step through the refund. Why was it late?',
  'He wrote "I need to write to the user first". Why did he not?',
])('keeps a plain statement whole although it resembles thinking: %j', (text) => {
  expect(readStatement(text)).toEqual({ text });
});

it('shows the answer’s field alone, whatever is written around it or beside it', () => {
  const unit = fc.constantFrom(...THOUGHTS, 'You see?', 'Guilty.', '"facts": ', '{', '"', '\n\n');
  const aside = fc.string({ unit, maxLength: 6 });
  fc.assert(
    fc.property(aside, aside, aside, (before, reasoning, after) => {
      const around = (answer) => `${before}\n${JSON.stringify({ ...answer, reasoning })}\n${after}`;
      expect(readStatement(around({ statement: QUESTION }))).toEqual({ text: QUESTION });
      expect(readVerdict(around({ verdict: DECISION, scores })).verdict).toBe(DECISION);
    }),
    { seed: 5, numRuns: 1000 }
  );
});
