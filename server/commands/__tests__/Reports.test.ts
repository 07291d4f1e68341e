import { parseAction } from '@server/commands/ReportActions';
import { openDatabase } from '@server/Database';
import {
  buildHearing,
  buildReport,
  eventually,
  FIXTURE_CASES,
  post,
  queryRows,
  startTestServer,
} from '@test/server';

let server;
let db;

const send = (report) => post(`${server.url}/reports`, report);
const run = async (...args) => parseAction(args)(db);

beforeAll(async () => {
  server = await startTestServer({ casesFolder: FIXTURE_CASES });
  db = await openDatabase(server.databaseUrl);
});
afterEach(() => server && queryRows(server.databaseUrl, 'truncate reports restart identity'));
afterAll(async () => {
  await db?.destroy();
  await server?.close();
});

it('finds a sent report with the operator’s command', async () => {
  await send(buildReport());
  expect(await server.runReports()).toMatch(
    /\n1 .* open +wrong_law +camera-sale +verdict +검찰청은 이제 없습니다\./
  );
  expect(await run('show', '1')).toContain('AI answer\n  | 검찰청에 고소하십시오.');
});

it('stores each report that comes without an id', async () => {
  const report = { sessionId: 's1', turnIndex: 2, reason: 'other', note: '' };
  expect([(await send(report)).status, (await send(report)).status]).toEqual([200, 200]);
  expect(await run('show', '2')).toMatch(/turn 2\n\nNo note\.\n\nThe AI answer was not sent\./);
});

it('stores a note that holds a NUL or half an emoji, without them', async () => {
  expect((await send(buildReport({ note: '이상\0합니다\ud83d', answer: '\0' }))).status).toBe(200);
  expect(await run('show', '1')).toContain('  | 이상합니다\n');
});

it.each([
  ['note', '가'.repeat(501)],
  ['reason', 'boring'],
  ['turnIndex', -2],
  ['turnIndex', 1.5],
  ['sessionId', '\u001b[2J'],
  ['id', '\0'],
])('refuses a bad %s by name', async (field, value) => {
  expect(await send(buildReport({ [field]: value }))).toMatchObject({
    status: 400,
    data: { field },
  });
  expect(await run('list', '--all')).toBe('No reports.');
});

it('leaves a resolved report out of the list unless asked', async () => {
  await send(buildReport());
  expect(await run('resolve', '1')).toBe('Report 1 is resolved.');
  expect(await run('list')).toBe('No open reports.');
  expect(await run('list', '--all')).toContain('resolved');
});

it('lists the newest first, and says when there are more', async () => {
  for (const note of ['first', 'second', 'third']) await send(buildReport({ note }));
  expect(await run('list', '--limit', '2')).toMatch(/third\n.*second\nThere are older ones/);
});

it('prints reported text so that it can neither drive the terminal nor pass for output', async () => {
  const text = 'a\u001b[2J\u009b1m\u0007\b\r\u202e\u2028\nStatus  resolved';
  await send(buildReport({ note: text, answer: text }));
  for (const output of [await run('list'), await run('show', '1')]) {
    expect(output).toContain('a\\u001b[2J\\u009b1m');
    expect(output).toMatch(/^[ -~\n]*$/);
    expect(output).not.toMatch(/^Status +resolved/m);
  }
});

it('shows each day’s calls, failures and malformed verdicts', async () => {
  for (const answer of [{}, { status: 500 }, { content: 'Guilty.' }, { content: 'Guilty.' }]) {
    server.model.answerWith(answer);
    await post(`${server.url}/hearing/verdict`, buildHearing());
  }
  await eventually(async () => expect(await run('usage')).toMatch(/\n\d{4}-\d\d-\d\d +4 +1 +2$/));
});

it.each([
  ['show 7', 'There is no report 7.'],
  ['resolve 7', 'There is no report 7.'],
  ['resolve', 'must be a whole number'],
  ['resolve 1 2', 'Usage:'],
  ['list --limit many', '--limit must be'],
  ['purge', 'Usage:'],
  ['--help', 'Usage:'],
])('explains what is wrong with "%s"', async (line, message) => {
  await expect(run(...line.split(' '))).rejects.toThrow(message);
});
