import { addressOf } from '@/lib/market/sample/addresses';
import { historyOf } from '@/lib/market/sample/history';
import { quoteAt } from '@/lib/market/sample/quotes';
import { sampleMarket } from '@testing/market/sampleMarket';
import { listedPools, poolInSlot } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS } from '@/lib/market/sample/time';
import { setClock } from '@testing/market/browse';
import { DAY_ONE_MS } from '@testing/market/dates';

jest.useFakeTimers();
beforeEach(() => setClock(DAY_ONE_MS));

const established = poolInSlot('base', 0, DAY_ONE_MS);
const STARTS = [DAY_ONE_MS - HOUR_MS, DAY_ONE_MS - DAY_MS, DAY_ONE_MS - 7 * DAY_MS, null];

it.each(STARTS)('from %s, has 100 to 120 points in order, up to the end', (fromMs) => {
  const moments = historyOf(established, fromMs, DAY_ONE_MS).map((point) => point.atMs);
  expect(moments.length).toBeGreaterThanOrEqual(100);
  expect(moments.length).toBeLessThanOrEqual(120);
  expect(moments).toEqual([...new Set(moments)].sort((a, b) => a - b));
  expect([moments[0], moments.at(-1)]).toEqual([fromMs ?? established.createdAtMs, DAY_ONE_MS]);
});

it('shows only prices that were quoted at the time, and none from before launch', () => {
  for (const pool of listedPools('base', DAY_ONE_MS).slice(0, 20)) {
    const points = historyOf(pool, DAY_ONE_MS - 2 * DAY_MS, DAY_ONE_MS);
    const quoted = points.map(({ atMs }) => {
      const { priceUsd, fetchedAt } = quoteAt(pool, atMs);
      return { atMs: Date.parse(fetchedAt), priceUsd };
    });
    expect(points).toEqual(quoted);
    expect(points[0]?.atMs).toBeGreaterThanOrEqual(pool.createdAtMs);
  }
});

it('keeps its inner points as the window slides', () => {
  const earlier = historyOf(established, DAY_ONE_MS - HOUR_MS, DAY_ONE_MS);
  const later = historyOf(established, DAY_ONE_MS - HOUR_MS + 20_000, DAY_ONE_MS + 20_000);
  expect(later).toEqual(expect.arrayContaining(earlier.slice(2, -1)));
});

it('never tells the future', async () => {
  const pair = addressOf('pair', established);
  const points = await sampleMarket.history?.('base', pair, null, DAY_ONE_MS + DAY_MS);
  expect(points?.at(-1)?.atMs).toBe(DAY_ONE_MS);
});

it('is empty for an unknown pool, or a span before launch', async () => {
  expect(await sampleMarket.history?.('base', '0x1234', null, DAY_ONE_MS)).toEqual([]);
  expect(historyOf(established, null, established.createdAtMs - 1)).toEqual([]);
});
