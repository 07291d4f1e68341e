/** Driving the deadline tool. */

import type { AppDriver, OpenOptions } from './Fixtures';

/** Opens the app with its clock running from a time in Seoul, by default noon on a Saturday. */
export async function openAt(
  app: AppDriver,
  path: string,
  { now = '2027-01-09T12:00', ...options }: OpenOptions & { now?: string } = {}
) {
  await app.page.clock.install({ time: new Date(`${now}+09:00`) });
  await app.open(path, options);
}

export async function chooseType(app: AppDriver, type: string) {
  await app.id('matter-type').click();
  await app.id(`matter-type-${type}`).click();
}

export async function fillMatter(
  app: AppDriver,
  {
    type = 'payment-order',
    arrival = 'delivered',
    date = '2027-01-05',
    label = 'Card company claim',
  } = {}
) {
  await chooseType(app, type);
  if (arrival) await app.id(`matter-arrival-${arrival}`).click();
  await app.id('matter-date').fill(date);
  await app.id('matter-label').fill(label);
}

/** The data of every matter on the device. */
export function savedMatters(app: AppDriver) {
  return app.page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('casefork/matters/'))
      .map(([, value]) => JSON.parse(value).data)
  );
}
