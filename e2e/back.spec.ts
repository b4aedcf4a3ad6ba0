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
  await page.evaluate(() => setTimeout(() => history.back(), 50));
  await page.waitForURL('about:blank');
});

test('after closing by taps or a reload, one Back still closes or leaves', async ({
  app,
  page,
}) => {
  await app.startHolding();
  await app.tap('nav-back', 'pool-row');
  await expect(app.id('position-result')).toBeVisible();
  await page.goBack();
  await expect(app.id('pool-row')).toBeVisible();
  await page.goForward();
  await app.tap('pool-row', 'token-sell');
  expect(
    await page.evaluate(() => [history.state, location.pathname + location.search + location.hash])
  ).toEqual([{ depth: 2 }, '/']);

  await app.tap('ticket-close');
  await page.reload();
  await expect(app.id('pool-row')).toBeVisible();
  await page.evaluate(() => setTimeout(() => history.back(), 50));
  await page.waitForURL('about:blank');
});
