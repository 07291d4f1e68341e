import { sampleHearingId, sampleHearings } from '@scripts/bench/Hearings';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';
import { BRIEF, decided, drafted, inHearing } from '@test/builders/Sessions';
import { pathToRank } from '@test/builders/Stories';

import { played } from './support/Cases';
import { openSession, reply, restEarly, storedHearings } from './support/Court';
import { expect, test } from './support/Fixtures';

const scam = bundledStory('secondhand-scam');

test('check 6: AI labelling', async ({ app }) => {
  await openSession(app, drafted());
  await app.id('submit-brief').click();
  await reply(app, 'He meant to repay.');
  await expect(app.id('judge-turn')).toHaveCount(2);
  for (const bubble of await app.id('judge-turn').all()) {
    await expect(bubble.getByTestId('ai-badge')).toContainText('AI');
    await expect(bubble.getByTestId('ai-notice')).toContainText('may be wrong');
    await expect(bubble.getByRole('button', { name: 'Report' })).toBeVisible();
  }
});

test('check 7: Reply limit', async ({ app }) => {
  await openSession(app, inHearing(5));
  await expect(app.id('replies-left')).toHaveText('1 reply left');
  await reply(app, 'The sixth.');
  await expect(app.id('judge-turn')).toHaveCount(7);
  await expect(app.id('reply')).toBeDisabled();
  await app.id('reply').pressSequentially('More');
  await expect(app.id('reply')).toHaveValue('');
  await expect(app.id('send')).toHaveCount(0);
  await app.id('rest-case').click();
  await expect(app.id('verdict-screen')).toBeVisible();
});

test('check 9: AI failure', async ({ app }) => {
  await openSession(app, drafted(), { controls: { judge: 'error' } });
  await app.id('submit-brief').click();
  for (const tries of ['2 more times', '1 more time']) {
    await expect(app.id('judge-unavailable')).toContainText(tries);
    await expect(app.id('judge-unavailable')).toContainText('The judge is unavailable');
    expect((await app.stored('hearings/one')).status).toBe('hearing');
    await app.id('judge-retry').click();
  }
  await expect(app.id('judge-failed')).toBeVisible();

  await app.control({ judge: 'canned' });
  await app.id('judge-retry').click();
  await expect(app.id('brief-body')).toHaveValue(BRIEF.briefBody);
  await app.id('submit-brief').click();
  await expect(app.id('judge-turn')).toHaveCount(1);
  expect(await app.stored('hearings/one')).toMatchObject({ status: 'failed', ...BRIEF });
});

test('from an ending to a verdict, and a second try that moves the score', async ({
  app,
  page,
}) => {
  const [ruling] = scam.precedents;
  await app.open(`/cases/${scam.def.id}/endings/${scam.endings[0].id}`, {
    records: played(scam, pathToRank(scam, 1)),
  });
  await app.id('to-court').click();
  await expect(app.id('docket')).toContainText(scam.trial.question.en);
  await app.id('seat-prosecution').click();
  await app.id('write-brief').click();
  await expect(app.id('outline')).toBeVisible();
  await app.id('brief-title').fill(BRIEF.briefTitle);
  await app.id('brief-body').fill(BRIEF.briefBody);
  await app.id('submit-brief').click();
  await app.id('consent-yes').click();
  await restEarly(app);
  await expect(app.id('score-total')).toHaveText('48');
  await expect(app.id('scorecard').getByRole('progressbar')).toHaveCount(4);
  await expect(app.id('score-law')).toHaveText('Law18/25Scripted: this is always the same.');
  await expect(app.id('issues')).toContainText(scam.trial.issues.prosecution[0].en);

  await app.id('verdict-retry').dblclick();
  await expect(app.id('brief-title')).toHaveValue(BRIEF.briefTitle);
  await expect(app.id('outline')).toHaveCount(0);
  await app.id('record-rulings').click();
  await app.id(`cite-${ruling.id}`).click();
  await app.id('submit-brief').click();
  await restEarly(app);
  await expect(app.id('score-change')).toContainText('Up 8 on last time');
  await expect(app.id('trend-score')).toHaveText(['48No. 1', '56No. 2']);

  await app.id('open-transcript').click();
  await expect(app.id('judge-turn')).toHaveCount(1);
  await app.id('to-verdict').click();
  await expect(page).toHaveURL(/verdict/);
  await page.goBack();
  await app.id('trend-score').first().click();
  await expect(app.id('score-total')).toHaveText('48');
  await app.id('verdict-home').click();
  await expect(app.id('home-screen')).toBeVisible();
});

test('every case can be picked, from both seats', async ({ app }) => {
  await app.open('/court');
  for (const { trial } of CASE_IDS.map(bundledStory)) {
    await app.id('court-case').click();
    await app.id(`court-case-${trial.caseId}`).click();
    await expect(app.id('fact-sheet')).toContainText(trial.facts.en.split('\n')[0]);
    for (const role of ['prosecution', 'defense']) {
      await app.id(`seat-${role}`).click();
      await expect(app.id('opposing-summary')).toContainText(trial.opposingSummary[role].en);
    }
  }
});

test('one of our rulings opens its card, and any other number is marked', async ({ app }) => {
  const elsewhere = scam.precedents[0].caseNumber;
  await openSession(app, decided({ verdict: `See 2025 Do 4777, ${elsewhere} and 2099도99999.` }));
  await expect(app.id('citation-unverified')).toHaveText(['2099도99999 (not verified)']);
  for (const [name, card] of [
    ['2025 Do 4777', 'Supreme Court · 2025도4777'],
    [elsewhere, 'another case'],
  ]) {
    await app.id('verdict').getByRole('link', { name }).click();
    await expect(app.id('ruling-dialog')).toContainText(card);
    await app.id('ruling-close').click();
  }
});

test('past hearings reopen where they stood, and are deleted after a question', async ({ app }) => {
  const sessions = {
    brief: drafted({ id: 'a' }),
    hearing: inHearing(2, { id: 'b' }),
    verdict: decided({ id: 'c' }),
  };
  await app.open('/court', { records: storedHearings(...Object.values(sessions)) });
  await expect(app.id('write-brief')).toContainText('Continue your draft');
  await expect(app.id('resume-hearing')).toBeVisible();
  await app.id('open-history').click();
  for (const [screen, { id }] of Object.entries(sessions)) {
    await app.id(`hearing-${id}`).click();
    await expect(app.id(`${screen}-screen`)).toBeVisible();
    await app.swipeFromEdge();
    await app.id(`delete-${id}`).click();
    expect(await app.stored(`hearings/${id}`)).toBeDefined();
    await app.id('confirm-yes').click();
    expect(await app.stored(`hearings/${id}`)).toBeUndefined();
  }
  await app.id('history-empty').getByRole('button').click();
  await expect(app.id('write-brief')).toContainText('Write a brief');
});

test('at the cap the app asks which hearing to delete, and drops none', async ({ app }) => {
  await app.open('/court', { records: sampleHearings(100) });
  const count = () =>
    app.page.evaluate(
      () => Object.keys(localStorage).filter((key) => key.includes('/hearings/')).length
    );
  await app.id('write-brief').click();
  await expect(app.id('history-full')).toBeVisible();
  expect(await count()).toBe(100);
  await app.id(`delete-${sampleHearingId(1)}`).click();
  await app.id('confirm-yes').click();
  await app.id('history-room').click();
  await app.id('write-brief').click();
  await expect(app.id('brief-screen')).toBeVisible();
  expect(await count()).toBe(100);
});

test('an address leads to the screen that fits the session, or says that there is none', async ({
  app,
  page,
}) => {
  await app.open('/court/verdict/one', {
    records: storedHearings(drafted(), inHearing(1, { id: 'two' })),
  });
  await expect(app.id('brief-screen')).toBeVisible();
  await page.goto('/court/brief/two');
  await expect(app.id('hearing-screen')).toBeVisible();
  await page.goto('/court/hearing/constructor');
  await expect(app.id('missing')).toBeVisible();
});
