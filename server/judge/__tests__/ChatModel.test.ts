import { createChatModel } from '@server/judge/ChatModel';
import { startLoopbackModel } from '@test/server/LoopbackModel';

it('sends the cap under its other name, and the schema where there is one, when set to', async () => {
  const loopback = await startLoopbackModel();
  try {
    const model = createChatModel({
      url: loopback.url,
      name: 'judge',
      key: 'key',
      maxTokens: 300,
      maxTokensField: 'max_completion_tokens',
      verdictFormat: 'json_schema',
    });
    const { signal } = new AbortController();
    await model({ system: 'Judge.', user: 'Decide.', answerSchema: { type: 'object' } }, signal);
    await model({ system: 'Judge.', user: 'Ask.' }, signal);
    const [verdict, turn] = loopback.calls.map(({ body }) => body);
    expect(verdict.response_format).toMatchObject({
      type: 'json_schema',
      json_schema: { schema: { type: 'object' } },
    });
    expect(turn).toEqual({
      model: 'judge',
      max_completion_tokens: 300,
      messages: expect.any(Array),
    });
  } finally {
    await loopback.close();
  }
});
