import * as fc from 'fast-check';

import { byWeek, sellAveragesOf, tripHabitsOf } from '@/lib/discipline/summary';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { byPoolAge, byStop } from '@/lib/review/breakdowns';
import { briefsOf } from '@/lib/review/briefTrades';
import { costsOf } from '@/lib/review/costs';
import { withDays } from '@/lib/review/days';
import { drawdownOf } from '@/lib/review/drawdown';
import { curveMoments } from '@/lib/review/curveMoments';
import { equityCurve } from '@/lib/review/equityCurve';
import { flatteryOf } from '@/lib/review/flattery';
import { hindsightOf } from '@/lib/review/hindsight';
import { createPace } from '@/lib/review/pace';
import { swingMoments } from '@/lib/review/swings';
import { heldMs, tripsOf } from '@/lib/review/trips';
import { isoOf } from '@/lib/text/time';
import { listing, NOW_MS } from '@testing/orders';
import { deepestFall } from '@testing/review/auditor';
import { unpaced } from '@testing/review/auditReview';
import { createPlayer, playTrips, WEEK_MS } from '@testing/review/playedHistory';

const HOUR_MS = 3_600_000;
const [frog, moth] = [listing(1), listing(2)];
const tripsBy = (player) => tripsOf(briefsOf(player.trades()));
const STOP = { exits: { stopPriceUsd: '0.1', targetPriceUsd: null, targetPercent: null } };

/** $100 at $0.50, all sold an hour later. */
function roundTrip(exitUsd = '0.6', quote = {}) {
  const player = createPlayer();
  player.buy(frog, 10_000, '0.5', NOW_MS);
  player.sell(frog, 100, exitUsd, NOW_MS + HOUR_MS, quote);
  return player;
}

describe('a trip', () => {
  test('has the result and costs of the spec’s example', () => {
    const [trip] = tripsBy(roundTrip());
    expect([trip.realizedCents, trip.proceedsCents, heldMs(trip)]).toEqual([
      1704n,
      11_704n,
      HOUR_MS,
    ]);
    expect(costsOf(trip.trades)).toEqual({ feeCents: 54n, slippageCents: 218n, totalCents: 272n });
  });

  test('ends at the sell that empties it, and a rebuy starts another', () => {
    const player = roundTrip();
    player.buy(frog, 10_000, '0.5', NOW_MS + 2 * HOUR_MS);
    player.sell(frog, 50, '0.6', NOW_MS + 3 * HOUR_MS);
    expect(tripsBy(player)).toMatchObject([
      { isOpen: false, realizedCents: 1704n },
      { isOpen: true, realizedCents: 851n },
    ]);
  });

  test('is never held for less than no time, though the clock is set back', () => {
    const player = createPlayer();
    player.buy(frog, 10_000, '0.5', NOW_MS);
    player.sell(frog, 100, '0.6', NOW_MS - HOUR_MS);
    expect(tripsBy(player).map(heldMs)).toEqual([0]);
  });
});

describe('the equity curve', () => {
  const flat = (priceUsd) => async (_, momentsMs) => momentsMs.map(() => priceUsd);

  test('starts at the starting cash, and counts a loser that is still held', async () => {
    const trips = tripsBy(roundTrip());
    const moments = curveMoments(trips, -Infinity, NOW_MS + 2 * HOUR_MS);
    const { points } = await equityCurve(trips, moments, flat('0.25'));
    expect([...new Set(points.map(({ equityCents }) => equityCents))]).toEqual([
      1_000_000n,
      994_938n,
      1_001_704n,
    ]);
    expect(drawdownOf(points)).toMatchObject({ fallCents: 5062n, percent: 0.5062 });
  });

  test('sees a dip inside a trip that is far shorter than the range', async () => {
    const trips = tripsBy(roundTrip('0.5'));
    const dipping = async (_, momentsMs) =>
      momentsMs.map((atMs) => (Math.abs(atMs - NOW_MS - HOUR_MS / 2) < 120_000 ? '0.25' : '0.5'));
    const moments = curveMoments(trips, -Infinity, NOW_MS + 50 * WEEK_MS);
    const { points } = await equityCurve(trips, moments, dipping);
    expect(drawdownOf(points).fallCents).toBe(5062n);
  });

  test.each([2, 1000])('reaches a trip’s best and worst quote within %d hours', async (hours) => {
    const untilMs = NOW_MS + hours * HOUR_MS;
    const market = createSampleMarket(() => untilMs);
    const { pools } = await createSampleMarket(() => NOW_MS).listPools('base', 'new', 1);
    for (const pool of pools.slice(0, 4)) {
      const player = createPlayer();
      player.buy(pool, 10_000, '0.5', NOW_MS);
      const swings = await swingMoments(tripsBy(player), [-Infinity, untilMs], market, unpaced);
      const moments = curveMoments(tripsBy(player), -Infinity, untilMs, swings);
      const { high, low } = await market.priceRange(pool, NOW_MS + 1, untilMs - 1);
      expect(await market.pricesAt(pool, moments)).toEqual(expect.arrayContaining([high, low]));
    }
  });

  test('leaves out a moment with no price, and never values it at $0', async () => {
    const trips = tripsBy(roundTrip());
    const curve = await equityCurve(trips, [NOW_MS - 1, NOW_MS], flat(null));
    expect(curve).toEqual({
      points: [{ atMs: NOW_MS - 1, equityCents: 1_000_000n }],
      isComplete: false,
    });
  });

  test('asks for no moment from the present on, even with trades dated after it', () => {
    const trips = tripsBy(roundTrip());
    fc.assert(
      fc.property(fc.integer({ min: -2 * HOUR_MS, max: 900 * HOUR_MS }), (shiftMs) => {
        const moments = curveMoments(trips, -Infinity, NOW_MS + shiftMs);
        expect(Math.max(...moments)).toBeLessThan(NOW_MS + shiftMs);
        expect(moments.length).toBeLessThanOrEqual(260);
      })
    );
  });

  test('stops between pools once it is unwanted', async () => {
    const player = createPlayer();
    for (const pool of [frog, moth]) player.buy(pool, 10_000, '0.5', NOW_MS);
    const controller = new AbortController();
    const pricesAt = jest.fn(async () => (controller.abort(), ['0.5']));
    const curve = equityCurve(tripsBy(player), [NOW_MS], pricesAt, createPace(controller.signal));
    await expect(curve).rejects.toThrow('stopped');
    expect(pricesAt).toHaveBeenCalledTimes(1);
  });
});

test('the drawdown is the deepest fall between any two points', () => {
  fc.assert(
    fc.property(fc.array(fc.bigInt(1n, 50n)), (equities) => {
      const points = equities.map((equityCents, atMs) => ({ atMs, equityCents }));
      expect(drawdownOf(points)?.fallCents ?? 0n).toBe(deepestFall(equities));
    })
  );
});

test('each breakdown shares out every closed trip and every cent', async () => {
  const player = await playTrips({ closed: 40 });
  const closed = tripsBy(player);
  const ages = await byPoolAge(closed, createSampleMarket(() => NOW_MS).pastQuote);
  for (const groups of [ages, byStop(closed)]) {
    expect(groups.filter(({ tripCount }) => tripCount > 0).length).toBeGreaterThan(1);
    expect(groups.reduce((sum, { tripCount }) => sum + tripCount, 0)).toBe(40);
    expect(groups.reduce((sum, { resultCents }) => sum + Number(resultCents), 0)).toBe(
      player.book.portfolio.realizedPnl
    );
  }
});

test.each([
  [isoOf(NOW_MS - HOUR_MS + 1), 'Under an hour old'],
  [isoOf(NOW_MS - HOUR_MS), '1 to 24 hours old'],
  [isoOf(NOW_MS - 720 * HOUR_MS), 'Over 30 days old'],
  [null, 'Age unknown'],
])('a pool launched at %s is "%s" at entry', async (createdAt, name) => {
  const groups = await byPoolAge(tripsBy(roundTrip()), async () => ({ createdAt }));
  expect(groups).toEqual([{ name, tripCount: 1, resultCents: 1704n }]);
});

test.each([
  [2 * HOUR_MS - 1, []],
  [2 * HOUR_MS, ['1 hour later']],
  [25 * HOUR_MS, ['1 hour later', '24 hours later']],
])('%d ms after the entry, hindsight tells only of %j', async (sinceMs, names) => {
  const player = roundTrip();
  const market = {
    priceRange: async () => ({ low: '0.55', high: '0.7' }),
    pricesAt: async (_, momentsMs) => momentsMs.map(() => '0.9'),
  };
  const found = { trip: tripsBy(player)[0], entries: player.entries };
  expect(await hindsightOf(found, market, NOW_MS + sinceMs)).toEqual({
    range: { low: '0.5', high: '0.7' },
    later: names.map((name) => ({ name, priceUsd: '0.9' })),
  });
});

test('a trip dated after the present has no best or worst quote yet', async () => {
  const player = roundTrip();
  const found = { trip: tripsBy(player)[0], entries: player.entries };
  const { range } = await hindsightOf(found, { priceRange: async () => null }, NOW_MS - HOUR_MS);
  expect(range).toBeNull();
});

describe('a flattered result', () => {
  const past = (priceUsd, liquidityUsd) => async () => ({ priceUsd, liquidityUsd });

  test('gives what the true price would have paid for a sell at the last known one', async () => {
    const trades = roundTrip('0.6', { status: 'STALE' }).trades();
    expect(await flatteryOf(trades, past('0.01', 1e6), unpaced)).toEqual({
      lastKnown: { givenCents: 11_704n, realCents: 196n },
    });
  });

  test('takes a pool’s liquidity from the trade, or else from its past', async () => {
    const [buy, sell] = roundTrip().trades();
    const trades = [{ ...buy, liquidityUsd: 1e6 }, sell];
    expect(await flatteryOf(trades, past('0.6', 200), unpaced)).toEqual({
      thinSells: { givenCents: 11_733n, realCents: 5399n },
    });
  });
});

test('History’s days carry their result only once they are whole', () => {
  const player = roundTrip();
  player.buy(frog, 10_000, '0.5', NOW_MS + 48 * HOUR_MS);
  const days = (hasMore) =>
    withDays([...player.entries].reverse(), hasMore).map((row) =>
      row.kind === 'day' ? row.realizedCents : row.trade.side
    );
  expect(days(false).slice(0, 4)).toEqual([null, 'buy', 1704n, 'sell']);
  expect(days(true).at(-2)).not.toBe(1704n);
});

test('the summary sets each week’s averages, holding times and stops beside the last', () => {
  const player = createPlayer();
  const trade = (entryMs, hours, exitUsd, order = {}) => {
    player.buy(frog, 10_000, '0.5', entryMs, order);
    player.sell(frog, 100, exitUsd, entryMs + hours * HOUR_MS);
  };
  trade(NOW_MS - 3 * WEEK_MS, 1, '5');
  trade(NOW_MS - 2.5 * WEEK_MS, 168, '0.25');
  trade(NOW_MS - 50 * HOUR_MS, 1, '0.6', STOP);
  trade(NOW_MS - 40 * HOUR_MS, 3, '0.7');
  expect(byWeek(tripsBy(player), ({ last }) => last.atMs, NOW_MS, tripHabitsOf)).toEqual({
    thisWeek: { winnersHeldMs: 2 * HOUR_MS, losersHeldMs: null, stopPercent: 50 },
    lastWeek: { winnersHeldMs: null, losersHeldMs: WEEK_MS, stopPercent: 0 },
  });
  const timeOf = (entry) => Date.parse(entry.trade.createdAt);
  expect(byWeek(player.entries, timeOf, NOW_MS, sellAveragesOf)).toEqual({
    thisWeek: { averageWinCents: 2679n, averageLossCents: null },
    lastWeek: { averageWinCents: null, averageLossCents: -5123n },
  });
});
