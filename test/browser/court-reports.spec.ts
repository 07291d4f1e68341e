import { BRIEF, decided, drafted, inHearing } from '@test/builders/Sessions';
import {
  MODEL_STATEMENT,
  MODEL_VERDICT,
  queryRows,
  startTestServer,
  type TestServer,
} from '@test/server';

import { holdCalls, openSession, report, restEarly, storedHearings } from './support/Court';
import { test as base, expect } from './support/Fixtures';

const test = base.extend<{ server: TestServer }>({
  server: async ({ baseURL }, provide) => {
    const server = await startTestServer({ env: { WEB_ORIGINS: new URL(baseURL).origin } });
    await provide(server);
    await server.close();
  },
});

test('check 8: Offline report', async ({ app, context, server }) => {
  await openSession(app, decided(), { controls: { serverUrl: server.url } });
  await expect(app.id('scorecard')).toBeVisible();
  await context.setOffline(true);
  await report(app, 'wrong_law');
  await expect(app.id('report-status').first()).toContainText('Report queued');
  await context.setOffline(false);
  await expect(app.id('report-status').first()).toContainText('Report sent');
  const rows = await queryRows(server.databaseUrl, 'select * from reports');
  expect(rows).toMatchObject([{ reason: 'wrong_law', turn_index: -1, session_id: 'one' }]);
  expect((await app.stored(`reports/${rows[0].id}`)).status).toBe('sent');
});

test('the latest score can be reported from the chart of scores', async ({ app, server }) => {
  await app.open('/court', {
    records: storedHearings(decided()),
    controls: { serverUrl: server.url },
  });
  await expect(app.id('score-trend').getByTestId('ai-notice')).toContainText('may be wrong');
  await report(app, 'nonsense');
  await expect(app.id('score-trend').getByTestId('report-status')).toContainText('Report sent');
  expect(await queryRows(server.databaseUrl, 'select * from reports')).toMatchObject([
    { reason: 'nonsense', turn_index: -1, session_id: 'one' },
  ]);
});

test('through the real client, server and database to a model, and on to the operator', async ({
  app,
  server,
}) => {
  const fenced = `\`\`\`json\n${JSON.stringify(MODEL_VERDICT)}\n\`\`\``;
  server.model.answerWith(({ wantsVerdict }) => (wantsVerdict ? { content: fenced } : {}));
  await openSession(app, drafted(), { controls: { judge: 'model', serverUrl: server.url } });
  await app.id('submit-brief').click();
  await expect(app.id('judge-turn')).toContainText(MODEL_STATEMENT);

  const atTheLimit = `${'가'.repeat(999)}😀`;
  await app.id('reply').fill(atTheLimit);
  await expect(app.id('reply-count')).toHaveText('1,000/1,000');
  await app.id('send').click();
  await expect(app.id('judge-turn')).toHaveCount(2);
  await restEarly(app);
  await expect(app.id('score-total')).toHaveText('75');
  await expect(app.id('score-law')).toContainText(MODEL_VERDICT.feedback.law);
  expect(server.model.calls.map(({ wantsVerdict }) => wantsVerdict)).toEqual([false, false, true]);
  expect(JSON.stringify(server.model.calls[2].body)).toContain(atTheLimit);

  await report(app, 'nonsense', 'Odd\u0000 score');
  await expect(app.id('report-status').first()).toContainText('Report sent');
  expect(await server.runReports('list')).toMatch(
    /nonsense +lease-deposit-fraud +verdict +Odd score/
  );
  const shown = await server.runReports('show', '1');
  expect(shown).toContain(MODEL_VERDICT.verdict);
  expect(shown).not.toContain(BRIEF.briefTitle);
});

test('a lost acknowledgement and three restarts without the server store one report', async ({
  app,
  page,
  server,
}) => {
  let attempts = 0;
  await page.route(`${server.url}/reports`, async (route) => {
    if (attempts === 0) await route.fetch();
    await (attempts < 4 ? route.abort() : route.continue());
    attempts += 1;
  });
  const stored = () => queryRows(server.databaseUrl, 'select turn_index, answer from reports');
  await openSession(app, inHearing(), { controls: { serverUrl: server.url } });
  await report(app);
  for (const made of [1, 2, 3, 4]) {
    await expect.poll(() => attempts).toBe(made);
    await expect(app.id('report-status')).toContainText('Report queued');
    expect(await stored()).toHaveLength(1);
    await page.reload();
  }
  await expect(app.id('report-status')).toContainText('Report sent');
  expect(await stored()).toEqual([{ turn_index: 0, answer: 'Opening.' }]);
  expect((await app.stored('hearings/one')).turns[0].reported).toBe(true);
});

test('a refused report holds up no other, and is tried again when one is added', async ({
  app,
}) => {
  const calls = await holdCalls(app);
  await openSession(app, inHearing(1));
  await report(app, 'offensive');
  await calls.answer(0, {}, 400);
  await report(app, 'other');
  await calls.nth(2);
  await calls.answer(
    calls.bodies().findIndex(({ reason }) => reason === 'other'),
    {}
  );
  await expect(app.id('report-status')).toContainText(['Report queued', 'Report sent']);
  expect(calls.bodies().slice(1)).toContainEqual(calls.bodies()[0]);
});

test('a report needs a reason and a note that fits, and the note is not lost unasked', async ({
  app,
  page,
}) => {
  await app.open('/court/history', { records: storedHearings(decided()) });
  await app.id('hearing-one').click();
  await app.id('verdict').getByTestId('report').click();
  await app.id('report-note').fill('가'.repeat(501));
  await app.id('report-send').click();
  await expect(app.id('report-reason-error')).toHaveText('Choose a reason.');
  await expect(app.id('report-note-error')).toHaveText('Too long by 1 character.');
  for (const leave of [
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(195, 30),
    () => page.goBack(),
  ]) {
    await leave();
    await app.id('confirm-no').click();
    await expect(app.id('report-note-count')).toHaveText('501/500');
  }
  await app.id('report-cancel').click();
  await app.id('confirm-yes').click();
  await expect(app.id('report-sheet')).toHaveCount(0);
  await expect(app.id('report-status')).toHaveCount(0);
});
