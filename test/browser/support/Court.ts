/** Starting from stored hearings, and standing in for the server behind the real clients. */

import { expect, type AppDriver, type OpenOptions } from './Fixtures';

export function storedHearings(...sessions) {
  return Object.fromEntries(sessions.map((session) => [`hearings/${session.id}`, session]));
}

/** Opens a session's screen, with consent given unless the options say otherwise. */
export function openSession(app: AppDriver, session, options: OpenOptions = {}) {
  const screen = { drafting: 'brief', done: 'verdict' }[session.status] ?? 'hearing';
  return app.open(`/court/${screen}/${session.id}`, {
    preferences: { aiConsent: true },
    ...options,
    records: { ...storedHearings(session), ...options.records },
  });
}

/** Holds each request of the real clients until the test answers it. */
export async function holdCalls(app: AppDriver) {
  const routes = [];
  await app.page.route('**/api/**', (route) => void routes.push(route));
  const nth = async (index: number) => {
    await expect.poll(() => routes.length).toBeGreaterThan(index);
    return routes[index];
  };
  return {
    nth,
    bodies: () => routes.map((route) => route.request().postDataJSON()),
    answer: async (index: number, json: object, status = 200) =>
      (await nth(index)).fulfill({ json, status }),
  };
}

export const REAL_CLIENT = { controls: { judge: 'model' } } as const;

export async function reply(app: AppDriver, text: string) {
  await app.id('reply').fill(text);
  await app.id('send').click();
}

export async function restEarly(app: AppDriver) {
  await app.id('rest-case').click();
  await app.id('confirm-yes').click();
}

/** Reports the first answer on the screen that has not been reported. */
export async function report(app: AppDriver, reason = 'wrong_law', note = '') {
  await app.id('report').first().click();
  await app.id('report-reason').click();
  await app.id(`report-reason-${reason}`).click();
  await app.id('report-note').fill(note);
  await app.id('report-send').click();
}
