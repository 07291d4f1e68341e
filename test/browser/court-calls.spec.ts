import { BRIEF, drafted, inHearing, SCORED } from '@test/builders/Sessions';

import { holdCalls, openSession, REAL_CLIENT, reply, restEarly } from './support/Court';
import { expect, test } from './support/Fixtures';

test('a reply is neither lost nor doubled by a double tap, a restart or leaving', async ({
  app,
  page,
}) => {
  const calls = await holdCalls(app);
  await openSession(app, inHearing(), REAL_CLIENT);
  await app.id('reply').fill('Once.');
  await app.id('send').dblclick();
  await calls.nth(0);
  await app.id('reply').fill('Typed while waiting');
  await expect(app.id('send')).toBeDisabled();

  await page.reload();
  await expect(app.id('judge-interrupted')).toBeVisible();
  await app.id('judge-retry').click();
  await app.id('back').click();
  await expect(app.id('home-screen')).toBeVisible();
  await calls.answer(1, { text: 'Heard while you were away.' });

  await app.id('entry-court').click();
  await app.id('resume-hearing').click();
  await expect(app.id('judge-turn')).toContainText(['Opening.', 'Heard while you were away.']);
  await expect(app.id('user-turn')).toHaveText(['Once.']);
  await expect(app.id('reply')).toHaveValue('Typed while waiting');
  const turns = [
    { speaker: 'judge', text: 'Opening.' },
    { speaker: 'user', text: 'Once.' },
  ];
  const body = { setupId: 'lease-deposit-fraud', role: 'defense', ...BRIEF, turns };
  expect(calls.bodies()).toEqual([body, body]);
  expect((await app.stored('hearings/one')).failures).toBe(0);
});

for (const [second, status, text, shown] of [
  [SCORED, 200, SCORED.verdict, 'score-total'],
  [
    { verdict: 'Second.', scores: { ...SCORED.scores, law: 26 } },
    200,
    'First.',
    'score-unavailable',
  ],
  [{}, 503, 'First.', 'score-unavailable'],
] as const) {
  test(`malformed scores are asked for once more: ${status} leads to ${shown}`, async ({ app }) => {
    const calls = await holdCalls(app);
    await openSession(app, inHearing(6, { failures: 2 }), REAL_CLIENT);
    await app.id('rest-case').click();
    await calls.answer(0, { verdict: 'First.', scores: null });
    await calls.nth(1);
    await expect(app.id('judge-waiting')).toContainText('writing the verdict');
    await calls.answer(1, second, status);
    await expect(app.id(shown)).toBeVisible();
    await expect(app.id('verdict-text')).toHaveText(text);
    expect(calls.bodies()).toHaveLength(2);
  });
}

test('offline, Submit is disabled with a banner', async ({ app, context }) => {
  await openSession(app, drafted());
  await expect(app.id('submit-brief')).toBeEnabled();
  await context.setOffline(true);
  await expect(app.id('submit-brief')).toBeDisabled();
  await expect(app.id('court-blocked')).toContainText('You are offline');
  await context.setOffline(false);
  await app.id('submit-brief').click();
  await expect(app.id('judge-turn')).toBeVisible();
});

for (const [dialog, briefTitle, preferences] of [
  ['consent', BRIEF.briefTitle, {}],
  ['screening', 'Call 010-1234-5678', { aiConsent: true }],
] as const) {
  for (const [session, button, field] of [
    [drafted({ briefTitle }), 'submit-brief', 'brief-title'],
    [inHearing(0, { replyDraft: briefTitle }), 'send', 'reply'],
  ] as const) {
    test(`going offline behind the ${dialog} dialog stops ${button} and loses nothing`, async ({
      app,
      context,
    }) => {
      const calls = await holdCalls(app);
      await openSession(app, session, { ...REAL_CLIENT, preferences });
      await app.id(button).click();
      await context.setOffline(true);
      await expect(app.id('court-blocked')).toBeVisible();
      await app.id(`${dialog}-yes`).click();
      await expect(app.id(dialog)).toHaveCount(0);
      expect(await app.stored('hearings/one')).toEqual(session);
      await expect(app.id(field)).toHaveValue(briefTitle);

      await context.setOffline(false);
      await expect(app.id(button)).toBeEnabled();
      expect(calls.bodies()).toEqual([]);
    });
  }
}

test('nothing is sent before consent, or after it has been withdrawn', async ({ app }) => {
  const calls = await holdCalls(app);
  await openSession(app, drafted(), { ...REAL_CLIENT, preferences: {} });
  await app.id('submit-brief').click();
  await app.id('consent-no').click();
  expect((await app.stored('hearings/one')).status).toBe('drafting');
  await app.id('submit-brief').click();
  expect(calls.bodies()).toEqual([]);
  await app.id('consent-yes').click();
  await calls.answer(0, { text: 'Why?' });
  await expect(app.id('judge-turn')).toBeVisible();

  await app.id('back').click();
  await app.id('open-settings').click();
  await app.page.getByRole('button', { name: 'Withdraw consent' }).click();
  for (const testID of ['back', 'entry-court', 'resume-hearing']) await app.id(testID).click();
  await reply(app, 'Because.');
  await app.id('consent-no').click();
  await restEarly(app);
  await app.id('consent-no').click();
  await expect(app.id('reply')).toHaveValue('Because.');
  expect(calls.bodies()).toHaveLength(1);
});

test('an answer is saved and waits behind the ad, and a hearing has one ad at most', async ({
  app,
  page,
}) => {
  await openSession(app, drafted(), { controls: { ad: 'shown' } });
  await app.id('submit-brief').click();
  await expect(app.id('ad')).toBeVisible();
  await expect.poll(async () => (await app.stored('hearings/one')).turns).toHaveLength(1);
  await expect(app.id('judge-turn')).toHaveCount(0);
  await app.id('ad-close').click();
  await expect(app.id('judge-turn')).toHaveCount(1);

  await page.clock.setFixedTime(Date.now() + 10 * 60_000);
  await page.reload();
  await reply(app, 'Ten minutes on.');
  await expect(app.id('judge-turn')).toHaveCount(2);
  await expect(app.id('ad')).toHaveCount(0);
});

test('closing the app during an ad brings no second one in that hearing', async ({ app, page }) => {
  await openSession(app, drafted(), { controls: { ad: 'shown' } });
  await app.id('submit-brief').click();
  await expect(app.id('ad')).toBeVisible();
  await expect.poll(async () => (await app.stored('hearings/one')).turns).toHaveLength(1);

  await page.reload();
  await reply(app, 'Back again.');
  await expect(app.id('judge-turn')).toHaveCount(2);
  await expect(app.id('ad')).toHaveCount(0);
  expect(await app.stored('ads/pacing')).toBeUndefined();
});

test('a skipped ad is not the hearing’s one, and starts no clock', async ({ app }) => {
  await openSession(app, drafted(), { controls: { ad: 'skipped' } });
  await app.id('submit-brief').click();
  await expect(app.id('judge-turn')).toHaveCount(1);
  expect((await app.stored('hearings/one')).adShown).toBe(false);
  expect(await app.stored('ads/pacing')).toBeUndefined();
});

test('a verdict waits behind its ad, and the next hearing is within the three minutes', async ({
  app,
}) => {
  await openSession(app, inHearing(6), { controls: { ad: 'shown' } });
  await app.id('rest-case').click();
  await expect.poll(async () => (await app.stored('hearings/one')).status).toBe('done');
  await expect(app.id('verdict-screen')).toHaveCount(0);
  await app.id('ad-close').click();
  await app.id('verdict-retry').click();
  await app.id('submit-brief').click();
  await expect(app.id('judge-turn')).toHaveCount(1);
  await expect(app.id('ad')).toHaveCount(0);
});
