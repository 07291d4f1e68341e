import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';
import { Client } from 'pg';

import { administer } from '@dev/Database';
import { openDatabase } from '@server/Database';
import {
  buildHearing,
  buildReport,
  createThrowAwayDatabase,
  eventually,
  FIXTURE_CASES,
  MODEL_STATEMENT,
  post,
  queryRows,
  serverEnvironment,
  startProgram,
  startScript,
  startTestServer,
} from '@test/server';

const health = async (url) =>
  (await axios.get(`${url}/health`, { validateStatus: null, proxy: false })).status;

describe('with a server running', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer({ casesFolder: FIXTURE_CASES });
  });
  afterAll(() => server?.close());

  it('survives the database going away and coming back', async () => {
    const { url, databaseUrl } = server;
    const database = new URL(databaseUrl).pathname.slice(1);
    expect(await health(url)).toBe(200);

    await administer(databaseUrl, (name) => `alter database ${name} allow_connections false`);
    await administer(
      databaseUrl,
      () =>
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database}' and usename = user`
    );
    await eventually(async () => expect(await health(url)).toBe(503));
    const refused = await post(`${url}/reports`, buildReport());
    expect(refused.status).toBe(503);
    expect(JSON.stringify([refused.data, server.log])).not.toContain(database);
    expect((await post(`${url}/hearing/turn`, buildHearing())).status).toBe(503);
    expect(server.model.calls).toEqual([]);

    await administer(databaseUrl, (name) => `alter database ${name} allow_connections true`);
    expect(await health(url)).toBe(200);
    expect((await post(`${url}/reports`, buildReport())).status).toBe(200);
  });

  it('survives losing a connection in the middle of a query', async () => {
    const blocker = new Client(server.databaseUrl);
    await blocker.connect();
    await blocker.query('begin; lock table reports');
    const blocked = post(`${server.url}/reports`, buildReport());
    const endWaiters = `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () =>
      expect(await queryRows(server.databaseUrl, endWaiters)).toHaveLength(1)
    );
    expect((await blocked).status).toBe(503);
    await blocker.end();
    await eventually(async () =>
      expect((await post(`${server.url}/reports`, buildReport())).status).toBe(200)
    );
  });

  it('starts from its settings with npm, and ends cleanly when npm is told to', async () => {
    const program = startScript('server', serverEnvironment(server.databaseUrl, server.model.url));
    try {
      expect(await health(await program.address())).toBe(200);
    } finally {
      program.process.kill('SIGTERM');
    }
    expect(await program.finished).toMatchObject({ exitCode: 0, stderr: '' });
  });

  describe.each(['SIGINT', 'SIGTERM'] as const)('on %s during a hearing', (signal) => {
    let program;

    async function interruptHearing(delayMs) {
      server.model.answerWith({ delayMs });
      program = startProgram(
        'server/main.ts',
        serverEnvironment(server.databaseUrl, server.model.url)
      );
      const url = await program.address();
      const hearing = { ...buildHearing(), setupId: 'stalking' };
      const answer = post(`${url}/hearing/turn`, hearing).catch((error) => error);
      await eventually(() => expect(server.model.calls).toHaveLength(1));
      program.process.kill(signal);
      await eventually(() => expect(health(url)).rejects.toThrow());
      return { answer };
    }

    afterEach(() => {
      program.process.kill('SIGKILL');
      server.model.reset();
    });

    it('finishes it though npm passes the same signal on', async () => {
      const { answer } = await interruptHearing(1500);
      program.process.kill(signal);
      expect((await answer).status).toBe(200);
      expect((await program.finished).exitCode).toBe(0);
    });

    it('ends at once when told a second time', async () => {
      const { answer } = await interruptHearing(6000);
      await sleep(1500);
      program.process.kill(signal);
      expect((await program.finished).exitCode).toBe(1);
      expect((await answer).code).toBe('ECONNRESET');
    });
  });

  it.each([
    ['JUDGE_MODEL_KEY', () => ''],
    ['DATABASE_URL', () => server.databaseUrl.replace('casefork_test', 'casefork_absent')],
    ['PORT', () => String(server.port)],
  ])('ends with one line that names %s when it cannot start', async (name, value) => {
    const env = { ...serverEnvironment(server.databaseUrl, server.model.url), [name]: value() };
    const { exitCode, stderr } = await startProgram('server/main.ts', env).finished;
    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(name)]);
  });
});

it('finishes a hearing that is under way before it closes', async () => {
  const server = await startTestServer({ casesFolder: FIXTURE_CASES });
  server.model.answerWith({ delayMs: 500 });
  const answer = post(`${server.url}/hearing/turn`, buildHearing());
  await eventually(() => expect(server.model.calls).toHaveLength(1));
  await server.close();
  expect((await answer).data).toEqual({ text: MODEL_STATEMENT });
});

it.each([
  ['has sent nothing', '', undefined],
  ['stopped within its headers', 'POST /reports HTTP/1.1\r\n', undefined],
  [
    'stopped within its body',
    'POST /reports HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{',
    1500,
  ],
])('finishes a hearing and closes though a connection %s', async (_, sent, judgeDeadlineMs) => {
  const server = await startTestServer({ casesFolder: FIXTURE_CASES, judgeDeadlineMs });
  const socket = connect(server.port, '127.0.0.1');
  await once(socket, 'connect');
  socket.write(sent);
  server.model.answerWith({ delayMs: 500 });
  const answer = post(`${server.url}/hearing/turn`, buildHearing());
  await eventually(() => expect(server.model.calls).toHaveLength(1));

  const closed = jest.fn();
  const closing = server.close().then(closed);
  try {
    await eventually(() => expect(closed).toHaveBeenCalled());
  } finally {
    socket.destroy();
    await closing;
  }
  expect((await answer).data).toEqual({ text: MODEL_STATEMENT });
});

it('migrates once when several instances start together', async () => {
  const database = await createThrowAwayDatabase();
  try {
    const instances = await Promise.all([1, 2, 3].map(() => openDatabase(database.url)));
    await Promise.all(instances.map((db) => db.destroy()));
    expect(await queryRows(database.url, 'select name from kysely_migration')).toEqual([
      { name: '001_reports_and_usage' },
    ]);
  } finally {
    await database.drop();
  }
});
