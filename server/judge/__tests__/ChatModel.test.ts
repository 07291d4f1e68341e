import { readVerdict } from '@server/judge/Answers';
import { createChatModel } from '@server/judge/ChatModel';
import { startLoopbackModel } from '@test/server/LoopbackModel';

const { signal } = new AbortController();
let loopback;
let model;

beforeAll(async () => {
  loopback = await startLoopbackModel();
  model = createChatModel({
    url: loopback.url,
    name: 'judge',
    key: 'key',
    maxTokens: 300,
    maxTokensField: 'max_completion_tokens',
    verdictFormat: 'prompt',
  });
});
beforeEach(() => loopback.reset());
afterAll(() => loopback.close());

it('sends the cap under its other name, and no schema, when set to', async () => {
  await model({ system: 'Judge.', user: 'Decide.', answerSchema: { type: 'object' } }, signal);
  expect(loopback.calls[0].body).toEqual({
    model: 'judge',
    max_completion_tokens: 300,
    messages: [
      { role: 'system', content: 'Judge.' },
      { role: 'user', content: 'Decide.' },
    ],
  });
});

it.each([
  ['Okay, the learner is weak on intent. Maybe {"verdict": "Guilty"}? Wait, let me', false],
  ['Okay, the learner is weak.</think>Counsel, why did', true],
  ['```json\n{"verdict": "Not guilty, since', true],
  ['Here is the verdict:\n```json\n{"verdict": "Not guilty, since', true],
])('keeps output cut off at the cap only if the answer had begun: %j', async (content, kept) => {
  loopback.answerWith({ body: { choices: [{ finish_reason: 'length', message: { content } }] } });
  expect(await model({ system: 'Judge.', user: 'Ask.' }, signal)).toBe(kept ? content : '');
});

it('keeps cut-off prose when the server has set the reasoning apart', async () => {
  const message = { reasoning_content: 'Hmm.', content: 'Not guilty, since' };
  loopback.answerWith({ body: { choices: [{ finish_reason: 'length', message }] } });
  expect(await model({ system: 'Judge.', user: 'Decide.' }, signal)).toBe(message.content);
});

it.each([
  [
    '주문\n\n피고인은 무죄입니다.\n\n고의가 증명되지',
    '주문\n\n피고인은 무죄입니다.\n\n고의가 증명되지…',
  ],
  ['Not guilty.\n\nWait, no. The user wants', 'Not guilty.…'],
])('keeps the paragraphs of a cut-off verdict, but no second thoughts: %j', async (text, shown) => {
  const message = { content: `{\n  "verdict": "${text}` };
  loopback.answerWith({ body: { choices: [{ finish_reason: 'length', message }] } });
  const { verdict } = readVerdict(await model({ system: 'Judge.', user: 'Decide.' }, signal));
  expect(verdict).toBe(shown);
});
