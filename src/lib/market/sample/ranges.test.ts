import * as fc from 'fast-check';

import { addressOf } from '@/lib/market/sample/addresses';
import { feedMomentMs } from '@/lib/market/sample/feeds';
import { plainDecimal, priceAt } from '@/lib/market/sample/prices';
import { candlesIn, rangeIn, touchIn } from '@/lib/market/sample/ranges';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { listedPools, poolInSlot } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS, TICK_MS } from '@/lib/market/sample/time';
import { DAY_ONE_MS } from '@testing/market/dates';
import { CASES_PER_ROUND, rangeCase } from '@testing/market/rangeCases';

import { candlesCsv, readCandleRequest } from '../../../../scripts/market/candles';

const pools = listedPools('solana', DAY_ONE_MS);
const faulty = poolInSlot('solana', 8, DAY_ONE_MS);
const addressFor = (pool) => ({ chainId: pool.chainId, pairAddress: addressOf('pair', pool) });

it('equals a reading of every tick, for each kind of pool at each kind of moment', () => {
  for (let index = 0; index < 2 * CASES_PER_ROUND; index++) {
    const { name, found, expected } = rangeCase(index, 3 * HOUR_MS);
    expect({ name, answers: found }).toEqual({ name, answers: expected });
  }
});

it('lets the screen draw between slow candles', async () => {
  let elapsedMs = 0;
  const stopwatch = jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
  const [pool, toMs] = [addressFor(pools[0]), DAY_ONE_MS + 5 * HOUR_MS];
  const onTimer = jest.fn();
  setTimeout(onTimer);
  const candles = await createSampleMarket(() => toMs).candles(pool, '1h', DAY_ONE_MS, toMs);
  stopwatch.mockRestore();
  expect(onTimer).toHaveBeenCalled();
  expect(candles).toEqual([...candlesIn(pools[0], HOUR_MS, DAY_ONE_MS, toMs)]);
});

it('makes a longer candle of its shorter ones', () => {
  fc.assert(
    fc.property(fc.constantFrom(...pools), fc.nat(40), (pool, day) => {
      const fromMs = DAY_ONE_MS + 12 * HOUR_MS + day * DAY_MS;
      const hours = [...candlesIn(pool, HOUR_MS, fromMs, fromMs + DAY_MS)];
      expect([...candlesIn(pool, DAY_MS, fromMs, fromMs + DAY_MS)]).toEqual([
        {
          atMs: fromMs,
          open: hours[0].open,
          high: plainDecimal(Math.max(...hours.map(({ high }) => +high))),
          low: plainDecimal(Math.min(...hours.map(({ low }) => +low))),
          close: hours.at(-1).close,
        },
      ]);
    }),
    { numRuns: 20 }
  );
});

it('leaves a gap while a feed is down, and remembers the last price shown', async () => {
  const minutes = Array.from({ length: 88 }, (_, minute) => DAY_ONE_MS + minute * MINUTE_MS);
  const candles = [...candlesIn(faulty, MINUTE_MS, DAY_ONE_MS, DAY_ONE_MS + 88 * MINUTE_MS)];
  // A stall's first tick is quoted, so its 14 minutes lose 13 candles. A silence loses all 14.
  expect(candles).toHaveLength(88 - 13 - 14);

  const silentMs = minutes.findLast((atMs) => feedMomentMs(faulty, atMs) === null);
  const market = createSampleMarket(() => DAY_ONE_MS + DAY_MS);
  const before = [...candlesIn(faulty, MINUTE_MS, silentMs - HOUR_MS, silentMs)].at(-1);
  expect(await market.pricesAt(addressFor(faulty), [silentMs])).toEqual([before.close]);
  expect((await market.pastQuote(addressFor(faulty), silentMs)).priceUsd).toBe(
    priceAt(faulty, silentMs)
  );
});

it('fills a stop far below its level when a rug goes through it', () => {
  for (const pool of pools.filter(({ rugs }) => rugs)) {
    const afterMs = pool.endsAtMs - TICK_MS;
    const stop = plainDecimal(+priceAt(pool, afterMs) * 0.8);
    const touch = touchIn(
      pool,
      { atOrBelowUsd: stop, atOrAboveUsd: null },
      afterMs,
      afterMs + DAY_MS
    );
    expect(touch.atMs - pool.endsAtMs).toBeLessThan(TICK_MS);
    expect(+touch.priceUsd).toBeLessThan(+stop / 10);
  }
});

it('tells nothing later than its own clock', async () => {
  const [pool, nowMs] = [pools[0], DAY_ONE_MS + 31_000];
  const [market, address] = [createSampleMarket(() => nowMs), addressFor(pool)];
  const [laterMs, price] = [nowMs + DAY_MS, priceAt(pool, nowMs)];
  const soFar = rangeIn(pool, DAY_ONE_MS, nowMs);
  expect(await market.candles(address, '1h', DAY_ONE_MS, laterMs)).toMatchObject([
    { ...soFar, close: price },
  ]);
  expect(await market.priceRange(address, DAY_ONE_MS, laterMs)).toEqual(soFar);
  const levels = { atOrBelowUsd: price, atOrAboveUsd: price };
  expect(await market.firstTouch(address, levels, nowMs, laterMs)).toBeNull();
  expect(await market.peerPrices(address, [nowMs, nowMs + 1])).toEqual([]);
});

it("gives as a pool's peers those of its chain and tier", async () => {
  const market = createSampleMarket(() => DAY_ONE_MS + DAY_MS);
  const moments = [DAY_ONE_MS, DAY_ONE_MS + HOUR_MS];
  for (const pool of [pools[0], pools[1], pools[2], pools.at(-1)]) {
    const peers = pools.filter(({ slot }) => slot.tier === pool.slot.tier);
    expect(await market.peerPrices(addressFor(pool), moments)).toEqual(
      peers.map((peer) => moments.map((atMs) => priceAt(peer, atMs)))
    );
  }
});

describe('market:candles', () => {
  const asked = {
    chain: 'solana',
    pair: addressOf('pair', pools[0]),
    interval: '1m',
    from: '2027-01-06T11:59:30Z',
    to: '2027-01-06T23:00:10+01:00',
  };
  const request = (changes) =>
    readCandleRequest(
      Object.entries({ ...asked, ...changes }).map(([name, text]) => `--${name}=${text}`)
    );

  it('writes the whole of each candle that starts in the span', () => {
    const [header, ...rows] = [...candlesCsv(request({}))].join('').trim().split('\n');
    const candles = [...candlesIn(pools[0], MINUTE_MS, DAY_ONE_MS, DAY_ONE_MS + 601 * MINUTE_MS)];
    expect(header).toBe('time,open,high,low,close');
    expect(rows).toEqual(
      candles.map((c) => [new Date(c.atMs).toISOString(), c.open, c.high, c.low, c.close].join())
    );
  });

  it.each([
    [{ chain: 'tron' }, '--chain must be one of solana'],
    [{ chain: 'base' }, 'not the address of a sample pool on base'],
    [{ pair: addressOf('token', pools[0]) }, "a token's address"],
    [{ interval: '1M' }, '--interval must be one of 1m'],
    [{ from: '2027-02-30' }, '--from must be an ISO date'],
    [{ to: '1' }, '--to must be an ISO date'],
    [{ to: '2026-01-01' }, '--to is before --from'],
    [{ to: '2999-01-01' }, 'over 1000000 candles'],
  ])('refuses %j', (changes, reason) => expect(() => request(changes)).toThrow(reason));
});
