import { act, screen } from '@testing-library/react-native';

import { MarketError } from '@/lib/market/marketData';
import CandleCanvas from '@/ui/chart/CandleCanvas.dom';
import {
  buy,
  byId,
  count,
  launch,
  pass,
  passGate,
  sees,
  sell,
  start,
  startHolding,
  tap,
  tapLabel,
  type,
} from '@testing/screenDriver';
import { seedStore } from '@testing/seedStore';
import { createStandInMarket } from '@testing/standInMarket';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];

/** What the canvas was last given, once the chart has caught up. */
async function given() {
  for (let frame = 0; frame < 10; frame += 1) await pass(17);
  return CandleCanvas.mock.lastCall[0];
}
const drawing = async () => (await given()).drawing;
const endMs = ({ fromMs, stepMs, bars }) => fromMs + (bars.length - 1) * stepMs;

async function openChart(changes = {}) {
  const market = Object.assign(createStandInMarket(), changes);
  const app = await start({ market });
  await tap('pool-row');
  return app;
}

test('opens on a log scale and an interval that suits the age, from the launch', async () => {
  await openChart();
  expect(await given()).toMatchObject({
    isLog: true,
    drawing: { stepMs: DAY, fromMs: Date.parse('2026-12-01') },
  });
  expect(byId('price-chart')).toHaveAccessibleName(/Open \$0\.50, high .* last \$0\.50\./);
  await tap('chart-log');
  expect((await given()).isLog).toBe(false);
});

test('a chosen interval outlives a restart and a Reset, and ends with Erase', async () => {
  const app = await openChart();
  await tapLabel('5m');
  await app.restart();
  await act(() => app.simulator.record.reset());
  await tap('pool-row');
  expect((await drawing()).stepMs).toBe(5 * MINUTE);
  await tap('nav-back', 'tab-settings', 'settings-erase');
  await type('erase-input', 'ERASE');
  await tap('dialog-confirm');
  await passGate();
  await tap('pool-row');
  expect((await drawing()).stepMs).toBe(DAY);
});

test('a new quote fetches only the tail, and closes the last candle', async () => {
  const app = await openChart();
  await tapLabel('1m');
  const before = await drawing();
  const candles = jest.spyOn(app.simulator.connection.market, 'candles');
  app.market.setQuote({ priceUsd: '0.7' });
  await pass(20_000);
  const after = await drawing();
  expect([after.fromMs, after.bars.at(-1)[3]]).toEqual([before.fromMs, 0.7]);
  expect(candles.mock.calls.map(([, , fromMs]) => fromMs)).toEqual([endMs(before)]);
});

test('nothing is drawn after a quote that lags', async () => {
  const app = await openChart();
  await tapLabel('1m');
  await drawing();
  app.market.setQuote({ priceUsd: '0.4', ageSec: 600 });
  await pass(20_000);
  const lagging = await drawing();
  expect(endMs(lagging)).toBeLessThanOrEqual(Date.now() - 10 * MINUTE);
  expect(lagging.bars.at(-1)[3]).toBe(0.4);
});

test('a pan loads earlier candles and their fills, as far as the launch', async () => {
  await launch({ values: seedStore({ trades: 70, gapMs: 12 * HOUR }) });
  await tap('pool-row');
  await tapLabel('4h');
  const { drawing: first, onView } = await given();
  expect(first.marks).toHaveLength(40);
  act(() => onView({ stepMs: 4 * HOUR, fromMs: first.fromMs, toMs: first.fromMs + DAY }));
  const panned = await given();
  expect(panned).toMatchObject({
    drawing: { fromMs: Date.parse('2026-12-01') },
  });
  expect(panned.drawing.marks).toHaveLength(70);
});

test('after days away it starts afresh, instead of fetching every candle since', async () => {
  const app = await openChart();
  await tapLabel('1m');
  const { drawing: first, onView } = await given();
  act(() => onView({ stepMs: MINUTE, fromMs: endMs(first) - HOUR, toMs: endMs(first) }));
  jest.setSystemTime(Date.now() + 3 * DAY);
  await pass(20_000);
  const later = await drawing();
  expect([later.bars.length, Date.now() - endMs(later) < MINUTE]).toEqual([120, true]);
  expect(app.market.calls.candles).toBe(3);
});

test('draws each fill, and the position’s lines until it is sold', async () => {
  const app = await startHolding();
  const exits = { stopPriceUsd: '0.4', targetPriceUsd: '1', targetPercent: 100 };
  await act(() => app.simulator.exits.set(Object.values(app.book().positions)[0], exits));
  expect((await drawing()).levels).toEqual({
    average: expect.closeTo(0.506266, 6),
    stop: 0.4,
    target: 1,
  });
  await buy('50');
  await sell(100);
  const { marks, levels } = await drawing();
  expect(marks.map(({ label, count }) => `${label} ${count}`).sort()).toEqual(['Buy 2', 'Sell 1']);
  expect(levels).toEqual({});
});

test('offline, a saved chart keeps its own dates, and is not joined to a newer quote', async () => {
  const app = await openChart();
  await tapLabel('1m');
  const saved = await drawing();
  await tap('token-star', 'nav-back', 'tab-watchlist');
  app.market.setQuote({ priceUsd: '0.9' });
  await pass(5 * MINUTE);
  await app.setOnline(false);
  await app.restart();
  await tap('pool-row');
  const offline = await drawing();
  expect(byId('token-price')).toHaveTextContent('$0.90');
  expect([endMs(offline), offline.bars.at(-1)[3]]).toEqual([endMs(saved), 0.5]);
  expect(byId('chart-saved')).toHaveTextContent(/Saved chart to Today, .* 5m old/);
  await app.setOnline(true);
  expect((await drawing()).bars.at(-1)[3]).toBe(0.9);
  expect(count('chart-saved')).toBe(0);
});

test('candles that fail leave trading alone, and are not asked for in a loop', async () => {
  const { candles: working } = createStandInMarket();
  const candles = jest.fn(() => Promise.reject(new MarketError('unreachable')));
  const app = await openChart({ candles });
  await given();
  await given();
  expect([sees('The chart did not load'), candles.mock.calls.length]).toEqual([true, 2]);
  candles.mockImplementationOnce(working);
  await tapLabel('Reload the chart');
  expect(await drawing()).not.toBeNull();
  await buy('100');
  expect(app.trades()).toHaveLength(1);
});

test('a canvas that throws leaves trading alone', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  CandleCanvas.mockImplementation(() => {
    throw new Error('No canvas');
  });
  const app = await startHolding();
  await given();
  expect([sees('could not be drawn'), app.trades().length]).toEqual([true, 1]);
  CandleCanvas.mockImplementation(() => null);
  logged.mockRestore();
});

test('without candles, the sparkline stands alone', async () => {
  await openChart({ candles: undefined });
  await pass(500);
  expect(['price-chart', 'session-line', 'token-star'].map(count)).toEqual([0, 1, 1]);
  expect(screen.queryByLabelText('Chart interval')).toBeNull();
});
