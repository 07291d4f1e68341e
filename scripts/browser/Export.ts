/** Exports an entry's web build, with no account or internet. */

import { execFileSync } from 'node:child_process';

/** Expo insists that `folder` is inside `entryFolder`. */
export function exportWeb(
  entryFolder: string,
  folder: string,
  env: Record<string, string> = {}
): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: entryFolder,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    }
  );
}
