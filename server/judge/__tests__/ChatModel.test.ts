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
    verdictFormat: 'json_schema',
  });
});
beforeEach(() => loopback.reset());
afterAll(() => loopback.close());

it('sends the cap under its other name, and the answer’s schema, when set to', async () => {
  await model({ system: 'Judge.', user: 'Decide.', answerSchema: { type: 'object' } }, signal);
  expect(loopback.calls[0].body).toEqual({
    model: 'judge',
    max_completion_tokens: 300,
    messages: [
      { role: 'system', content: 'Judge.' },
      { role: 'user', content: 'Decide.' },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'answer', strict: true, schema: { type: 'object' } },
    },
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
