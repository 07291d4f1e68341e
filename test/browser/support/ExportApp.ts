/** Exports the dev entry once and serves it to every browser test. */

import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { serveSite } from '@scripts/browser/Site';

const DEV_ENTRY = resolve(__dirname, '../../../dev');

export default async function exportApp() {
  // Expo exports only into its project, and two runs at once must not share a folder.
  const folder = join(DEV_ENTRY, 'dist', String(process.pid));
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: DEV_ENTRY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
  const site = await serveSite(folder);
  process.env.PLAYWRIGHT_TEST_BASE_URL = site.url;
  return () => {
    site.close();
    rmSync(folder, { recursive: true });
  };
}
