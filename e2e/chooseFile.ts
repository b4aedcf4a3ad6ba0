import type { Page } from '@playwright/test';

import type { drive } from './driver';

/** Taps Import data, and answers the browser's file chooser. */
export async function chooseFile(
  app: ReturnType<typeof drive>,
  page: Page,
  content: string | Buffer
) {
  const chooser = page.waitForEvent('filechooser');
  await app.tap('settings-import');
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}
