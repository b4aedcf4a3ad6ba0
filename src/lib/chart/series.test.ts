import * as fc from 'fast-check';

import { candleStartMs, closedAt, covering, latestPart, upTo } from '@/lib/chart/series';

const STEP_MS = 10;

/** A feed that quotes at each moment, but for a silence in every hundred. */
async function ask(fromMs, toMs) {
  const candles = [];
  for (let atMs = fromMs; atMs < toMs; atMs += 1) {
    if (atMs % 100 >= 75) continue;
    const price = String(1 + ((atMs * 7919) % 101));
    const start = candleStartMs(atMs, STEP_MS);
    if (candles.at(-1)?.atMs !== start)
      candles.push({ atMs: start, open: price, high: price, low: price });
    const last = candles.at(-1);
    last.high = String(Math.max(last.high, price));
    last.low = String(Math.min(last.low, price));
    last.close = price;
  }
  return candles;
}

const spanOf = (first, toMs) => ({ stepMs: STEP_MS, fromMs: first * STEP_MS, toMs });
const spans = fc
  .tuple(fc.nat(200), fc.nat(2000))
  .map(([first, lengthMs]) => spanOf(first, first * STEP_MS + lengthMs));

test('however a series has grown or been cut, it equals one fetched whole', () =>
  fc.assert(
    fc.asyncProperty(fc.array(spans, { minLength: 1, maxLength: 6 }), async (moves) => {
      let series;
      for (const wanted of moves) {
        series = await covering(series, wanted, ask);
        expect(series.fromMs).toBeLessThanOrEqual(wanted.fromMs);
        expect(series.toMs).toBe(wanted.toMs);
        expect(series.candles).toEqual(await ask(series.fromMs, wanted.toMs + 1));
      }
    }),
    { numRuns: 50 }
  ));

test('a later quote asks for the tail alone, and a pan for the page before', async () => {
  const held = await covering(undefined, spanOf(100, 2004), ask);
  const spy = jest.fn(ask);
  await covering(held, spanOf(101, 2013), spy);
  await covering(held, spanOf(40, 2004), spy);
  expect(spy.mock.calls).toEqual([
    [2000, 2014],
    [400, 1000],
  ]);
});

test('a series cut to an earlier quote keeps no candle that holds a later price', async () => {
  const series = await covering(undefined, spanOf(0, 55), ask);
  expect(upTo(series, 55)).toBe(series);
  expect(upTo(series, 34).candles.map(({ atMs }) => atMs)).toEqual([0, 10, 20]);
  expect(upTo(series, 9)).toBeNull();
});

test('the last candle closes at the quote, which may start it', () => {
  const candle = { atMs: 0, open: '2', high: '3', low: '1', close: '2' };
  const series = { ...spanOf(0, 5), candles: [candle] };
  expect(closedAt(series, { atMs: 5, priceUsd: '10' }).candles).toEqual([
    { ...candle, high: '10', close: '10' },
  ]);
  expect(closedAt(series, { atMs: 25, priceUsd: '4' }).candles).toEqual([
    candle,
    { atMs: 20, open: '4', high: '4', low: '4', close: '4' },
  ]);
});

test('the latest part keeps its own dates', async () => {
  const part = latestPart(await covering(undefined, spanOf(0, 55), ask), 2);
  expect(part).toEqual({ ...spanOf(4, 55), candles: await ask(40, 56) });
});
