import { expect, type Page } from '@playwright/test';

import storeV1 from '../testing/fixtures/store-v1.json';
import { test } from './driver';

/** Takes all of the origin's quota that is left, as another app on it could. */
const fillStorage = (page: Page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // A smaller piece may still fit.
      }
    }
  });

test('a store from release 1.0.1 opens whole', async ({ app, page }) => {
  await app.open();
  await page.evaluate((values) => void Object.assign(localStorage, values), storeV1);
  await page.reload();
  await app.tap('tab-portfolio');
  await expect(app.id('portfolio-cash')).toContainText('$9,329.48');
  const { trades, notes, capHits } = await app.exported();
  expect([trades.length, notes.length, capHits.length]).toEqual([107, 66, 1]);
});

test('on full storage a warning shows, and a position is sold in steps', async ({ app, page }) => {
  await app.startHolding();
  await fillStorage(page);
  for (const percent of [25, 25, 50, 50, 100]) await app.sell(percent);
  await fillStorage(page);
  await page.reload();
  await app.tap('tab-settings');
  await expect(app.id('storage-notice')).toContainText('Storage is nearly full');
  const { trades, positions } = await app.exported();
  expect([trades.length, positions]).toEqual([6, []]);
});
