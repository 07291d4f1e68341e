import { once } from 'node:events';
import { createServer } from 'node:http';

import { createJudgeClient, createReportClient } from '@api/client';
import {
  buildHearing,
  buildReport,
  eventually,
  FIXTURE_CASES,
  MODEL_STATEMENT,
  MODEL_VERDICT,
  queryRows,
  startTestServer,
} from '@test/server';

let server;
let judge;

beforeAll(async () => {
  server = await startTestServer({ casesFolder: FIXTURE_CASES });
  judge = createJudgeClient(`${server.url}/`);
});
afterEach(() => server?.model.reset());
afterAll(() => server?.close());

/** Makes a call to something other than our server, which gives this one answer. */
async function answeredWith(status, body, call) {
  const other = createServer((_, response) =>
    response.writeHead(status, { Connection: 'close' }).end(body)
  );
  await once(other.listen(0, '127.0.0.1'), 'listening');
  return call(`http://127.0.0.1:${Object(other.address()).port}`).finally(() => other.close());
}

describe('the judge client', () => {
  it('carries a hearing to the model and back, in the learner’s language', async () => {
    expect(await judge.requestTurn(buildHearing(), { language: 'en' })).toEqual({
      text: MODEL_STATEMENT,
    });
    expect(await judge.requestVerdict(buildHearing(), { language: 'ko' })).toEqual(MODEL_VERDICT);
    const [english, korean] = server.model.calls.map(({ body }) => body.messages[0].content);
    expect(english).toContain('Write in English');
    expect(korean).toContain('Write in Korean');
  });

  it('resolves with the text alone when the scores are malformed', async () => {
    server.model.answerWith({ content: '{"verdict": "Not guilty.", "scores": "high"}' });
    expect(await judge.requestVerdict(buildHearing(), { language: 'en' })).toEqual({
      verdict: 'Not guilty.',
      scores: null,
    });
  });

  it('rejects after one attempt when the model fails', async () => {
    server.model.answerWith({ status: 500 });
    await expect(judge.requestTurn(buildHearing(), { language: 'en' })).rejects.toThrow('502');
    expect(server.model.calls).toHaveLength(1);
  });

  it('stops the model’s work when it is cancelled', async () => {
    server.model.answerWith({ delayMs: 60_000 });
    const controller = new AbortController();
    const call = judge.requestTurn(buildHearing(), { language: 'en', signal: controller.signal });
    await eventually(() => expect(server.model.calls).toHaveLength(1));
    controller.abort();
    await expect(call).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    await eventually(() => expect(server.model.calls[0].abandoned).toBe(true));
  });
});

describe('a judge who has reached a limit', () => {
  const ask = (url) => createJudgeClient(url).requestTurn(buildHearing(), { language: 'en' });

  it.each([
    ['JUDGE_DAILY_BUDGET', { reason: 'budget_spent' }],
    ['JUDGE_CALLS_PER_HOUR', { reason: 'rate_limited', waitSeconds: expect.closeTo(3600, -2) }],
  ])('says that it is %s', async (setting, recess) => {
    const limited = await startTestServer({ casesFolder: FIXTURE_CASES, env: { [setting]: '1' } });
    try {
      await ask(limited.url);
      await expect(ask(limited.url)).rejects.toMatchObject({ recess });
    } finally {
      await limited.close();
    }
  });

  it('is waited for an hour when the refusal names no time', async () => {
    await expect(answeredWith(429, '{"error":"rate_limited"}', ask)).rejects.toMatchObject({
      recess: { waitSeconds: 3600 },
    });
  });

  it.each(['{"error":"unavailable"}', '<h1>Down</h1>', 'null'])(
    'is not read into %s',
    async (body) => {
      await expect(answeredWith(503, body, ask)).rejects.toThrow('503');
    }
  );
});

describe('the report client', () => {
  const send = (url) => createReportClient(url).send(buildReport());

  it.each(['', '\n', '{}', '{"ok":true}'])('takes a 200 with the body %j as sent', async (body) => {
    await expect(answeredWith(200, body, send)).resolves.toBeUndefined();
  });

  it.each([
    [200, '<!doctype html><title>Sign in to Wi-Fi</title>'],
    [200, 'Sign in to Wi-Fi'],
    [202, '{}'],
    [204, ''],
  ])('rejects a %i with the body %j', async (status, body) => {
    await expect(answeredWith(status, body, send)).rejects.toThrow();
  });

  it('stores one report, however often a lost acknowledgement makes the app resend it', async () => {
    const report = { ...buildReport(), status: 'queued' };
    const sender = createReportClient(server.url);
    await Promise.all([sender.send(report), sender.send(report), sender.send(report)]);
    await sender.send(report);
    expect(await queryRows(server.databaseUrl, 'select id, note, answer from reports')).toEqual([
      { id: report.id, note: report.note, answer: report.answer },
    ]);
  });

  it('rejects a refusal, so that the report stays queued', async () => {
    await expect(
      createReportClient(server.url).send(buildReport({ turnIndex: 99 }))
    ).rejects.toThrow('400');
  });
});
