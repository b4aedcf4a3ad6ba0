import { expect, type Page } from '@playwright/test';

import { playTrips, storeOf, type Player } from '../../testing/review/playedHistory';
import { BUILDS } from '../builds';
import type { drive } from '../driver';

type App = ReturnType<typeof drive>;

/** The shipped app, launched on a history that was played in its market. */
export async function startPlayed(app: App, page: Page, player: Player) {
  await app.open(BUILDS.shipped);
  await page.evaluate(
    (values) => values.forEach(([key, text]) => localStorage.setItem(key, text)),
    [...storeOf(player)]
  );
  await page.reload();
}

/** Review and the pages around it, after nine days of trading. */
export async function reviewTour(app: App, page: Page, check: (name: string) => Promise<void>) {
  const player = await playTrips({ closed: 12, open: 2, spanMs: 9 * 86_400_000, packOwned: true });
  player.book.clockChanges = 1;
  await startPlayed(app, page, player);
  const checkAt = async (name: string, text: string | RegExp) => {
    await app.text(text).scrollIntoViewIfNeeded();
    await check(name);
  };

  await app.tap('tab-portfolio');
  await expect(app.id('equity-curve')).toBeVisible();
  await check('portfolio-curve');
  await app.tap('portfolio-summary');
  await checkAt('summary-weeks', 'Losers held for');
  await app.tap('nav-back', 'portfolio-history', 'history-find');
  await app.id('history-find-input').fill('no such token');
  await check('history-find');
  await app.tap('history-find', 'trade-row', 'trade-trip');
  await expect(app.id('price-chart')).toBeVisible();
  await check('trip-open');

  await app.tap('nav-back', 'nav-back', 'nav-back', 'portfolio-review');
  await app.sees('random pickers did');
  await check('review');
  await checkAt('review-drawdown', 'Equity fell');
  await checkAt('review-breakdowns', 'had a stop');
  await checkAt('review-luck', 'Nine in ten');
  await app.tap('trip-row');
  await expect(app.id('price-chart')).toBeVisible();
  await check('trip');
  await checkAt('trip-hindsight', 'Quote at exit');
  await page.context().setOffline(true);
  await app.tap('nav-back', 'range-7d');
  await checkAt('review-offline', 'needed for the drawdown');
  await page.context().setOffline(false);

  await app.tap('nav-back', 'tab-settings', 'settings-reset', 'dialog-confirm');
  await app.tap('tab-portfolio', 'portfolio-review');
  await app.sees('Nothing to review yet');
  await check('review-empty');
}
