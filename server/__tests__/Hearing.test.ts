import {
  buildHearing,
  buildTurns,
  eventually,
  FIXTURE_CASES,
  MODEL_KEY,
  MODEL_STATEMENT,
  MODEL_VERDICT,
  post,
  queryRows,
  startTestServer,
} from '@test/server';

let server;

const askTurn = (body = buildHearing(), config = {}) =>
  post(`${server.url}/hearing/turn`, body, config);
const askVerdict = (body = buildHearing()) => post(`${server.url}/hearing/verdict`, body);
const usage = () =>
  queryRows(server.databaseUrl, 'select calls, failures, malformed from judge_usage');
const expectUsage = (counts) => eventually(async () => expect(await usage()).toEqual([counts]));

beforeAll(async () => {
  server = await startTestServer({ casesFolder: FIXTURE_CASES });
});
afterEach(async () => {
  server?.model.reset();
  if (server) await queryRows(server.databaseUrl, 'delete from judge_usage');
});
afterAll(() => server?.close());

describe('a good request', () => {
  it('reaches the configured model with its key, a cap on the output and its schema', async () => {
    const turns = buildTurns(2).map((turn) => ({
      ...turn,
      aiGenerated: true,
      createdAt: '2027-01-09T00:00:00Z',
      reported: false,
    }));
    expect((await askTurn(buildHearing({ turns }))).data).toEqual({ text: MODEL_STATEMENT });
    const [{ headers, body }] = server.model.calls;
    expect(headers.authorization).toBe(`Bearer ${MODEL_KEY}`);
    expect(body).toEqual({
      model: 'loopback',
      max_tokens: 2000,
      messages: expect.any(Array),
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'answer',
          strict: true,
          schema: {
            type: 'object',
            properties: { statement: { type: 'string' } },
            required: ['statement'],
            additionalProperties: false,
          },
        },
      },
    });
  });

  it('leaves a score’s range out of the schema, so that no server clamps it', async () => {
    await askVerdict();
    const { scores } = server.model.calls[0].body.response_format.json_schema.schema.properties;
    expect(Object.values(scores.properties)).toEqual(Array(4).fill({ type: 'integer' }));
  });

  it.each([
    ['en-GB,en;q=0.9,ko;q=0.8', 'English'],
    ['en;q=0.5, ko-KR', 'Korean'],
    ['fr', 'Korean'],
    [undefined, 'Korean'],
  ])('with Accept-Language %s is heard in %s', async (header, language) => {
    await askTurn(buildHearing(), { headers: { 'Accept-Language': header } });
    expect(server.model.calls[0].body.messages[1].content).toContain(`Write in ${language}`);
  });

  it('may be as long as every limit allows', async () => {
    const turns = buildTurns(13).map(({ speaker }) => ({
      speaker,
      text: '😀'.repeat(speaker === 'user' ? 1000 : 2000),
    }));
    const body = buildHearing({
      briefTitle: '😀'.repeat(100),
      briefBody: '😀'.repeat(4000),
      turns,
    });
    expect((await askVerdict(body)).status).toBe(200);
  });

  it('gets 20, 18, 15 and 22 out of a code fence, in one call', async () => {
    server.model.answerWith({ content: `\`\`\`json\n${JSON.stringify(MODEL_VERDICT)}\n\`\`\`` });
    expect((await askVerdict()).data.scores).toEqual({
      facts: 20,
      law: 18,
      precedent: 15,
      persuasion: 22,
    });
    expect(server.model.calls).toHaveLength(1);
  });

  it('gets the text of a malformed verdict, which is counted but is no failure', async () => {
    server.model.answerWith({ content: '{"verdict": "Guilty.", "scores": {"facts": 90' });
    expect(await askVerdict()).toMatchObject({
      status: 200,
      data: { verdict: 'Guilty.', scores: null },
    });
    await expectUsage({ calls: 1, failures: 0, malformed: 1 });
  });

  it('gets only the text parts of an answer in parts', async () => {
    server.model.answerWith({
      content: [
        { type: 'thinking', text: 'Hmm.' },
        { type: 'text', text: 'Why?' },
      ],
    });
    expect((await askTurn()).data).toEqual({ text: 'Why?' });
  });
});

describe('a bad request', () => {
  it.each([
    ['setupId', { setupId: 'no-such-case' }],
    ['setupId', { setupId: '../camera-sale' }],
    ['role', { role: 'PRIVATE' }],
    ['briefTitle', { briefTitle: ' \n' }],
    ['briefBody', { briefBody: 'PRIVATE' }],
    ['briefBody', { briefBody: '가'.repeat(4001) }],
    ['turns', { turns: undefined }],
    ['turns', { turns: buildTurns(14) }],
    ['turns.0.speaker', { turns: [{ speaker: 'PRIVATE', text: 'Give 100.' }] }],
    ['turns.0.text', { turns: [{ speaker: 'user', text: '' }] }],
  ])('is refused by naming %s, and costs nothing', async (field, changes) => {
    const { status, data } = await askTurn(buildHearing(changes));
    expect([status, data.field]).toEqual([400, field]);
    expect(data.message).not.toContain('PRIVATE');
    expect(await usage()).toEqual([]);
  });

  it.each([
    [400, 'application/json', '{"briefBody": PRIVATE'],
    [400, 'application/json', 'null'],
    [413, 'application/json', `"${'PRIVATE'.repeat(45_000)}"`],
    [415, 'text/plain', 'PRIVATE'],
  ])('gets %i for an unreadable %s body', async (expected, type, body) => {
    const { status, data } = await askTurn(Buffer.from(body), {
      headers: { 'Content-Type': type },
    });
    expect(status).toBe(expected);
    expect(data.message).not.toContain('PRIVATE');
  });
});

describe('a failing model', () => {
  const leak = { error: { message: `${MODEL_KEY} cannot answer PRIVATE`, code: MODEL_KEY } };

  it.each([
    ['refuses the key', { status: 401, body: leak }, 'HTTP 401'],
    ['is overloaded', { status: 429, body: leak }, 'HTTP 429'],
    ['refuses the request', { status: 400, body: leak }, 'HTTP 400'],
    [
      'takes no schema',
      { status: 400, body: { error: { ...leak.error, param: 'response_format' } } },
      'schema_refused',
    ],
    ['answers 200 with an error', { body: leak }, 'judge_silent'],
    ['says nothing', { content: null }, 'judge_silent'],
    ['only thinks', { content: '<think>PRIVATE' }, 'judge_silent'],
  ])('that %s is tried once, counted, and leaks nothing', async (_name, answer, cause) => {
    server.model.answerWith(answer);
    const { status, data } = await askTurn(buildHearing({ briefTitle: 'PRIVATE' }));
    expect(status).toBe(502);
    expect(server.model.calls).toHaveLength(1);
    expect(JSON.parse(server.log.at(-1))).toMatchObject({ route: '/hearing/turn', cause });
    expect(JSON.stringify([data, server.log])).not.toMatch(new RegExp(`PRIVATE|${MODEL_KEY}`));
    await expectUsage({ calls: 1, failures: 1, malformed: 0 });
  });

  it('that sends its headers and then stalls is given up on', async () => {
    const hasty = await startTestServer({ casesFolder: FIXTURE_CASES, judgeDeadlineMs: 1500 });
    try {
      hasty.model.answerWith({ delayMs: 120_000 });
      expect((await post(`${hasty.url}/hearing/turn`, buildHearing())).status).toBe(504);
      await eventually(() =>
        expect(hasty.model.calls.filter((call) => !call.abandoned)).toEqual([])
      );
    } finally {
      await hasty.close();
    }
  });
});
