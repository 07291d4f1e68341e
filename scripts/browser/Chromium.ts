/** How the browser tests and the benchmark start Chromium. */

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE = { width: 390, height: 844 };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Every new window would load these two pages of its own, which doubles the cost of a test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Only the last such flag counts, so this repeats what matters of Playwright's: no calls to
  // outside hosts, and no held frames.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to its program.');
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`],
  };
}
