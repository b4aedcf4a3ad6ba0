import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser named by CHROMIUM, or the first one on PATH. */
export function chromiumOptions(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!executablePath)
    throw new Error('Install Chromium, or set CHROMIUM to the path of a browser.');
  return { executablePath, args: ['--disable-quic'] };
}
