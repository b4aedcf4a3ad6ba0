import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { ROOT_KEY } from '@/lib/storage/keys';

import { chooseFile } from '../chooseFile';
import type { drive } from '../driver';

/** The pack's rules, and import in Settings and in recovery. */
export async function transferTour(
  app: ReturnType<typeof drive>,
  page: Page,
  check: (name: string) => Promise<void>
) {
  const text = readFileSync('testing/fixtures/export-v1.json', 'utf8');
  await app.startHolding();
  await app.tap('nav-back');
  await app.purchasePack();
  await app.id('rules-capCents').fill('1,234.50');
  await app.tap('rules-lossPauseOn');
  await app.id('rules-lossPauseMin').fill('$20');
  await app.tap('tab-discover', 'pool-row');
  await app.sell(50);
  await app.tap('nav-back', 'tab-settings');
  await page.clock.fastForward(6000);
  await check('rules');

  await chooseFile(app, page, text.replace('"feeCents":25', '"feeCents":2'));
  await app.sees('feeCents is 2');
  await check('import-refused');
  await chooseFile(app, page, text);
  await app.sees('Replace your record?');
  await check('import');
  await app.tap('dialog-cancel', 'settings-reset');
  await check('reset');
  await app.tap('dialog-cancel');
  await app.id('settings-chart-credit').scrollIntoViewIfNeeded();
  await check('credits');

  await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
  await page.reload();
  await app.sees('did not open');
  await check('recovery');
  await chooseFile(app, page, JSON.stringify({ ...JSON.parse(text), damagedPages: 1 }));
  await app.sees('Replace your record?');
  await check('import-in-recovery');
}
