import * as fc from 'fast-check';

import { barsOf, marksOf } from '@/lib/chart/drawing';
import { intervalFor, openingInterval } from '@/lib/chart/intervalChoice';
import { axisTimeLabel, crosshairTimeLabel, priceLabel } from '@/lib/chart/labels';
import { axisRange, firstChangedSlot, priceUnit } from '@/lib/chart/scaling';
import { chartSummary } from '@/lib/chart/summary';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const series = {
  stepMs: MINUTE,
  fromMs: 0,
  toMs: 2 * MINUTE + 57_000,
  candles: [
    { atMs: 0, open: '2', high: '10', low: '1', close: '3' },
    { atMs: 2 * MINUTE, open: '3', high: '4', low: '0.0000000122', close: '0.5' },
  ],
};
const fill = (atMs, changes = {}) => ({
  side: 'buy',
  trigger: 'manual',
  quotePriceUsd: '3',
  quoteAgeSec: 0,
  createdAt: new Date(atMs).toISOString(),
  ...changes,
});

test('a candle with no quote is a gap', () => {
  expect(barsOf(series)).toEqual([[2, 10, 1, 3], null, [3, 4, 1.22e-8, 0.5]]);
});

test('fills are marked in their candle, and those alike are counted together', () => {
  const stop = fill(2 * MINUTE, { side: 'sell', trigger: 'stop', quotePriceUsd: '0.5' });
  expect(marksOf(series, [stop, fill(9000), fill(1000), fill(-1)])).toEqual([
    { slot: 0, side: 'buy', label: 'Buy', price: 3, count: 2 },
    { slot: 2, side: 'sell', label: 'Stop', price: 0.5, count: 1 },
  ]);
});

test('a fill at the last quote sits on the last candle, and one at a later quote is left out', () => {
  const slots = (...fills) => marksOf(series, fills).map(({ slot }) => slot);
  expect(slots(fill(series.toMs + HOUR + 900, { quoteAgeSec: 3600 }))).toEqual([2]);
  expect(slots(fill(series.toMs + 3000))).toEqual([]);
});

test('the summary tells the candles in view, with their zeros spelled out', () => {
  const told = (view) => chartSummary(series, view, (atMs) => `${atMs / 1000}s`);
  expect(told(null)).toBe(
    'Price chart from 0s to 177s. Open $2.00, high $10.00, low $0.00000001220, last $0.50.'
  );
  expect(told({ stepMs: MINUTE, fromMs: -DAY, toMs: MINUTE })).toBe(
    'Price chart from 0s to 60s. Open $2.00, high $10.00, low $1.00, last $3.00.'
  );
  expect(told({ stepMs: MINUTE, fromMs: MINUTE, toMs: MINUTE })).toMatch('No prices in view');
});

test('the interval suits the age', () => {
  const ages = [MINUTE, 5 * HOUR, DAY, 3 * DAY, 14 * DAY, 900 * DAY];
  expect(ages.map(intervalFor)).toEqual(['1m', '5m', '15m', '1h', '4h', '1d']);
});

test('a choice holds, unless another pool is younger than one of its candles', () => {
  const choice = { interval: '1d', poolKey: 'a' };
  expect([
    openingInterval(choice, 'a', MINUTE),
    openingInterval(choice, 'b', 2 * DAY),
    openingInterval(choice, 'b', null),
    openingInterval(choice, 'b', MINUTE),
  ]).toEqual(['1d', '1d', '1d', '1m']);
});

test('a price of any size is drawn in the thousands, and labelled as it is', () =>
  fc.assert(
    fc.property(fc.integer({ min: -23, max: 11 }), (power) => {
      const price = Number(`1.22e${power}`);
      const unit = priceUnit({ bars: [null, [price, price, price, price]], marks: [], levels: {} });
      expect(price / unit).toBeCloseTo(1220);
      expect(priceLabel((price / unit) * unit, 4)).toBe(priceLabel(price, 4));
    })
  ));

test('price labels fold their zeros, and what is no price has none', () => {
  expect([1.22e-9, 0.1 + 0.2, 4321.5, 0, -3].map((price) => priceLabel(price, 4))).toEqual([
    '$0.0₈1220',
    '$0.30',
    '$4,321.50',
    '',
    '',
  ]);
});

test('a still price gets an axis of 2%', () => {
  const { minValue, maxValue } = axisRange([5, 5]);
  expect(maxValue / minValue).toBeCloseTo(1.02);
  expect(axisRange([3, 9, 1])).toEqual({ minValue: 1, maxValue: 9 });
});

test('a new quote redraws from the last bar, and anything else redraws all', () => {
  const drawn = { fromMs: 0, stepMs: MINUTE, bars: barsOf(series) };
  const [first, bar] = [drawn.bars[0], [1, 1, 1, 1]];
  const changes = [
    { bars: [first, null, bar, bar] },
    { bars: [first, bar, bar] },
    { bars: [first, null] },
    { fromMs: -MINUTE },
    { stepMs: HOUR },
  ];
  expect(changes.map((change) => firstChangedSlot(drawn, { ...drawn, ...change }))).toEqual([
    2,
    ...Array(4).fill(null),
  ]);
});

test('the time axis names what is new in local time', () => {
  const label = (...parts) => axisTimeLabel(new Date(...parts).getTime(), HOUR, null);
  expect([label(2027, 0, 6, 14), label(2027, 0, 6), label(2027, 1, 1), label(2027, 0, 1)]).toEqual([
    '14:00',
    'Jan 6',
    'Feb',
    '2027',
  ]);
});

test('with an origin, times are since it and never a date', () => {
  const since = [-30 * MINUTE, 0, 90 * MINUTE].map((ms) => axisTimeLabel(DAY + ms, MINUTE, DAY));
  expect(since).toEqual(['-30m', 'Start', '1h 30m']);
  expect(crosshairTimeLabel(DAY + HOUR, DAY)).toBe('1h in');
});
