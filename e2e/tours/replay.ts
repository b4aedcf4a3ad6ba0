import { expect, type Page } from '@playwright/test';

import { BUILDS } from '../builds';
import type { drive } from '../driver';

export async function replayTour(
  app: ReturnType<typeof drive>,
  page: Page,
  check: (name: string) => Promise<void>
) {
  await page.addInitScript(
    'Math.random = ((seed) => () => (seed = (seed * 48271) % 2147483647) / 2147483647)(7)'
  );
  await app.start(BUILDS.shipped);
  await app.tap('replay-open', 'replay-kind-young');
  await check('kinds');
  await app.tap('replay-start');
  await expect(app.id('price-chart')).toBeVisible();
  await check('start');
  await app.fillBuy('2000');
  await app.tap('ticket-exits');
  await app.id('exit-stop').fill('90');
  await check('ticket');
  await app.confirm();
  for (let step = 0; step < 12; step += 1) await app.tap('replay-step');
  await page.clock.fastForward(6000);
  await check('holding');
  await app.tap('replay-finish');
  await check('finish');
  await app.tap('dialog-confirm');
  await expect(app.id('replay-result')).toBeVisible();
  await expect(app.id('price-chart')).toBeVisible();
  await check('debrief');
  await app.tap('trip-row');
  await expect(app.id('trip-result')).toBeVisible();
  await check('trip');
  await app.tap('nav-back', 'replay-past');
  await app.id('round-row').scrollIntoViewIfNeeded();
  await check('past');
}
