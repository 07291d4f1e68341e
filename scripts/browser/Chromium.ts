/** How the browser tests and the benchmark start Chromium. */

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE = { width: 390, height: 844 };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to its program.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
