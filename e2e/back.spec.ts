import { expect } from '@playwright/test';

import { test } from './driver';

test('Back closes the top dialog, sheet, screen and tab, and only then leaves', async ({
  app,
  page,
}) => {
  await app.startHolding();
  await app.tap('nav-back', 'tab-portfolio', 'position-row', 'token-sell', 'ticket-badge');
  for (const [open, under] of [
    ['dialog-cancel', 'ticket-confirm'],
    ['ticket-confirm', 'token-sell'],
    ['token-sell', 'portfolio-cash'],
    ['portfolio-cash', 'pool-row'],
  ]) {
    await expect(app.id(open)).toBeVisible();
    await page.evaluate(() => setTimeout(() => history.back(), 50));
    await expect(app.all(open)).toHaveCount(0);
    await expect(app.id(under)).toBeVisible();
  }
  await page.goBack();
  expect(page.url()).toBe('about:blank');
});

test('closing by a tap, Forward and a reload leave no step in the history', async ({
  app,
  page,
}) => {
  const depth = () => page.evaluate(() => history.state?.depth ?? 0);
  await app.startHolding();
  await expect.poll(depth).toBe(1);
  await app.tap('nav-back');
  await expect.poll(depth).toBe(0);
  await page.goForward();
  await expect.poll(depth).toBe(0);

  await app.tap('pool-row', 'token-sell');
  await expect
    .poll(() =>
      page.evaluate(() => [history.state, location.pathname + location.search + location.hash])
    )
    .toEqual([{ depth: 2 }, '/']);
  await page.reload();
  await expect(app.id('pool-row')).toBeVisible();
  await expect.poll(depth).toBe(0);
});
