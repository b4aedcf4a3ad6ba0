import { expect } from '@playwright/test';

import { priceLabel } from '@/lib/chart/labels';
import { unfolded } from '@/lib/money/display';
import { palette } from '@/ui/shared/styles/palette';

import { NOW_MS } from '../testing/orders';
import { BUILDS } from './builds';
import { test } from './driver';
import { findPool } from './findPool';

const [HOUR, DAY] = [3_600_000, 86_400_000];

/** Runs in the page. Keeps every word and fill colour that reaches a canvas. */
function recordCanvas() {
  globalThis.painted = new Set();
  const { prototype } = CanvasRenderingContext2D;
  for (const name of ['fillText', 'fillRect']) {
    const paint = prototype[name];
    prototype[name] = function (...parts) {
      globalThis.painted.add(name === 'fillText' ? parts[0] : this.fillStyle);
      return paint.apply(this, parts);
    };
  }
}

const painted = (page) => page.evaluate(() => [...globalThis.painted]);
const paints = (page, ...wanted) =>
  expect.poll(() => painted(page)).toEqual(expect.arrayContaining(wanted));
const summary = (app) => app.id('price-chart').getAttribute('aria-label');

async function openSample(app, isWanted) {
  const pool = await findPool(NOW_MS, isWanted);
  await app.start(BUILDS.shipped);
  await app.tap('tab-search');
  await app.id('search-input').fill(pool.pairAddress);
  await app.tap('search-row');
  await expect(app.id('price-chart')).toBeVisible();
  return pool;
}
const ageMs = ({ createdAt }) => NOW_MS - Date.parse(createdAt);

test.use({ timezoneId: 'Asia/Kolkata', hasTouch: true });
test.beforeEach(({ page }) => page.addInitScript(recordCanvas));

for (const [kind, isWanted, label] of [
  ['under 1e-10', ({ priceUsd }) => priceUsd < 1e-10, /^\$0\.0₁[₀-₉]\d{4}$/],
  ['in the thousands', ({ priceUsd }) => priceUsd > 1000, /^\$[\d,]{5,}\.\d\d$/],
  ['after a rug', ({ collapsedAt }) => collapsedAt, /^\$/],
] as const) {
  test(`draws candles and a price axis ${kind}`, async ({ app, page }) => {
    await openSample(app, isWanted);
    await paints(page, palette.mint, palette.rose);
    const labels = async () => (await painted(page)).filter((text) => label.test(text));
    await expect.poll(async () => (await labels()).length).toBeGreaterThan(3);
    await expect(page.locator('a[href]')).toHaveCount(0);
  });
}

test('the crosshair reads a candle, which starts on a UTC hour and is told in local time', async ({
  app,
}) => {
  await openSample(app, (quote) => ageMs(quote) > 30 * DAY);
  await app.label('1h').click();
  await expect(app.id('price-chart')).toHaveAccessibleName(/from Jan \d, \d\d:30/);
  await app.id('price-chart').hover({ position: { x: 100, y: 120 } });
  const readout = app.id('chart-readout');
  await expect(readout).toHaveText(/^Jan \d, 2027, \d\d:30O \$.+H \$.+L \$.+C \$.+$/);
  const hovered = await readout.textContent();
  await app.id('token-price').hover();
  await expect(readout).toBeHidden();
  await app.id('price-chart').tap({ position: { x: 200, y: 120 } });
  await expect(readout).toBeVisible();
  await expect(readout).not.toHaveText(hovered);
});

test('a drag pans back as far as the launch, and a pinch zooms', async ({ app, page }) => {
  const pool = await openSample(app, (quote) => ageMs(quote) > 3 * HOUR && ageMs(quote) < 5 * HOUR);
  await app.label('1m').click();
  const { y } = await app.id('price-chart').boundingBox();
  const launch = new Date(pool.createdAt).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Kolkata',
    timeStyle: 'short',
  });
  await expect(async () => {
    await page.mouse.move(20, y + 100);
    await page.mouse.down();
    await page.mouse.move(320, y + 100, { steps: 4 });
    await page.mouse.up();
    expect(await summary(app)).toContain(`from Today, ${launch}`);
  }).toPass({ intervals: [300], timeout: 30_000 });

  const before = await summary(app);
  const touch = await page.context().newCDPSession(page);
  const fingers = (gap) => [-gap, gap].map((dx, id) => ({ id, x: 160 + dx, y: y + 100 }));
  for (const [type, gap] of [
    ['touchStart', 20],
    ['touchMove', 60],
    ['touchMove', 120],
  ] as const)
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: fingers(gap) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => summary(app)).not.toBe(before);
});

test('follows the window’s width, and paints nothing once it is left', async ({ app, page }) => {
  await openSample(app, (quote) => ageMs(quote) > DAY);
  const drawnWidth = async () => (await app.id('price-chart').locator('table').boundingBox()).width;
  const narrowerWidth = (await drawnWidth()) - 40;
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: width - 40, height });
  await expect.poll(drawnWidth).toBe(narrowerWidth);

  await page.evaluate(() => addEventListener('click', () => globalThis.painted.clear(), true));
  await app.tap('nav-back');
  await expect(app.id('search-input')).toBeVisible();
  await page.waitForTimeout(200);
  expect(await painted(page)).toEqual([]);
});

test('draws the fills and the position’s lines, and follows the quote in place', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap('pool-row');
  await app.label('1m').click();
  await app.fillBuy('100');
  await app.tap('ticket-exits');
  await app.id('exit-stop').fill('20');
  await app.id('exit-target').fill('50');
  await app.confirm();
  await paints(page, 'Buy', 'Avg', '$0.5063', 'Stop', '$0.40', 'Target', '$0.75');
  const canvas = await app.id('price-chart').locator('canvas').first().elementHandle();
  await app.quote({ priceUsd: '0.6123' });
  await paints(page, '$0.6123');
  await expect(app.id('price-chart')).toHaveAccessibleName(/last \$0\.6123\./);
  expect(await canvas.evaluate((element) => element.isConnected)).toBe(true);
});

test('after quick steps of a replay, the last candle closes at the price on screen', async ({
  app,
  page,
}) => {
  await app.start(BUILDS.shipped);
  await app.tap('replay-open', 'replay-start', ...Array(12).fill('replay-step'));
  await expect(app.id('replay-time')).toHaveText('12m of 2h');
  const shown = await app.id('token-price').textContent();
  const price = unfolded(shown) ?? shown;
  await expect.poll(() => summary(app)).toContain(`last ${price}.`);
  await paints(page, priceLabel(Number(price.replace(/[$,]/g, '')), 4));
});
