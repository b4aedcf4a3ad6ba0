import { expect, type Page } from '@playwright/test';

import type { drive } from '../driver';

/** The token page, in each state of its chart. */
export async function chartTour(
  app: ReturnType<typeof drive>,
  page: Page,
  check: (name: string) => Promise<void>
) {
  await app.startHolding();
  await app.label('1m').click();
  await app.quote({ priceUsd: '0.62' });
  await expect(app.id('price-chart')).toHaveAccessibleName(/last \$0\.62/);
  await check('chart-holding');
  await app.id('price-chart').hover({ position: { x: 150, y: 100 } });
  await expect(app.id('chart-readout')).toBeVisible();
  await check('chart-crosshair');
  await app.quote({ priceUsd: null });
  await app.sees('last known price');
  await check('chart-no-quote');
  await page.context().setOffline(true);
  await expect(app.id('chart-saved')).toBeVisible();
  await check('chart-saved');
  await app.label('5m').click();
  await app.sees('This chart is not saved');
  await check('chart-not-saved');
  await page.context().setOffline(false);
}
