/** Playwright's `test`, with the dev controls at hand. Any uncaught error in the page fails a test. */

import { test as base, expect, type Page } from '@playwright/test';

import type { Controls } from '@dev/Controls';
import { storedEntries } from '@scripts/browser/Stored';

export interface OpenOptions {
  controls?: Partial<Controls>;
  /** Stored before the first load only, by `<collection>/<id>`. A string is stored as it is. */
  records?: Record<string, unknown>;
  /** Null is a fresh install. */
  preferences?: { language?: 'ko' | 'en'; aiConsent?: boolean } | null;
}

export class AppDriver {
  constructor(readonly page: Page) {}

  /** The element on the screen in front: screens further down the stack stay in the page, hidden. */
  id(testID: string | RegExp) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  async open(path = '/', { controls, records, preferences = {} }: OpenOptions = {}) {
    const user = preferences && {
      language: null,
      disclaimerAccepted: true,
      aiConsent: false,
      ...preferences,
    };
    const stored = storedEntries({ ...(user && { 'preferences/user': user }), ...records });
    await this.page.addInitScript(
      ({ chosen, entries }) => {
        // Unless a test starts a server, its address is the site's own, under a path to intercept.
        globalThis.devControls = {
          ad: 'skipped',
          panel: 'hidden',
          serverUrl: `${location.origin}/api`,
          ...chosen,
        };
        if (location.protocol !== 'http:' || localStorage.getItem('seeded')) return;
        for (const { name, value } of entries) localStorage.setItem(name, value);
        localStorage.setItem('seeded', 'yes');
      },
      { chosen: controls, entries: stored }
    );
    await this.page.goto(path);
  }

  /** Until the next reload. */
  control(changes: Partial<Controls>) {
    return this.page.evaluate((chosen) => globalThis.setDevControls(chosen), changes);
  }

  async swipeFromEdge() {
    await expect(this.id('edge-strip')).toBeVisible();
    await this.page.mouse.move(4, 400);
    await this.page.mouse.down();
    await this.page.mouse.move(200, 410, { steps: 8 });
    await this.page.mouse.up();
  }

  /** A stored record's data, or undefined. */
  stored(key: string) {
    return this.page.evaluate(
      (name) => JSON.parse(localStorage.getItem(name) ?? '{}').data,
      `casefork/${key}`
    );
  }
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
