/** Exports the dev entry once and serves it to every browser test. */

import { rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { exportWeb } from '@scripts/browser/Export';
import { serveSite } from '@scripts/browser/Site';

const DEV_ENTRY = resolve(__dirname, '../../../dev');

export default async function exportApp() {
  // Two runs at once must not share a folder.
  const folder = join(DEV_ENTRY, 'dist', String(process.pid));
  exportWeb(DEV_ENTRY, folder);
  const site = await serveSite(folder);
  process.env.PLAYWRIGHT_TEST_BASE_URL = site.url;
  return () => {
    site.close();
    rmSync(folder, { recursive: true });
  };
}
