import * as z from 'zod/mini';

import { CHAIN_IDS, CHAINS } from '@/constants/chains';
import { poolKey, tokenKey } from '@/lib/market/identity';
import { sampleMarket } from '@testing/market/sampleMarket';
import { usablePrice } from '@/lib/money/decimal';
import { quoteState } from '@/lib/quotes/quoteState';
import {
  candleSchema,
  listingSchema,
  poolPageSchema,
  poolSchema,
  quoteSchema,
  roundKindSchema,
  touchSchema,
} from '@/types/market';
import { NOW_MS } from '@testing/orders';
import { createStandInMarket } from '@testing/standInMarket';

/** Add a new provider here. */
const PROVIDERS = { sample: sampleMarket, 'stand-in': createStandInMarket() };

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe.each(Object.entries(PROVIDERS))('the %s market', (_name, market) => {
  test('names its source and credits both providers', () => {
    const { id, label, credits } = market.source;
    expect([id, label, credits.discovery, credits.quotes]).toEqual(
      Array(4).fill(expect.stringMatching(/\S/))
    );
  });

  test('finds nothing for nonsense', async () =>
    expect(await market.search('zzqqzzqq')).toEqual([]));

  describe.each(CHAIN_IDS)('on %s', (chain) => {
    const firstPool = async () => (await market.trending(chain))[0];

    test('lists valid trending pools', async () => {
      const pools = z.array(poolSchema).parse(await market.trending(chain));
      expect(new Set(pools.map(({ chainId }) => chainId))).toEqual(new Set([chain]));
    });

    test('pages to an end, with no pool twice', async () => {
      const keys = [];
      for (let page = 1, hasMore = true; hasMore; page += 1) {
        const reply = poolPageSchema.parse(await market.listPools(chain, 'all', page));
        keys.push(...reply.pools.map(poolKey));
        hasMore = reply.hasMore;
        expect(page).toBeLessThan(100);
      }
      expect(keys.length).toBeGreaterThan(0);
      expect(new Set(keys).size).toBe(keys.length);
    });

    test('quotes a listed pool as RECENT, at its listed price', async () => {
      const pool = await firstPool();
      const quote = quoteSchema.parse(await market.quote(chain, pool.pairAddress));
      expect(quoteState({ ...quote, priceMissing: false }, null, NOW_MS).status).toBe('RECENT');
      expect(usablePrice(quote.priceUsd)).toEqual(expect.any(String));
      expect(quote.priceUsd).toBe(pool.priceUsd);
    });

    test('ignores an address’s case only on an EVM chain', async () => {
      const { priceUsd } = await market.quote(chain, (await firstPool()).pairAddress.toLowerCase());
      expect(priceUsd !== null).toBe(CHAINS[chain].evm);
    });

    test('has no price for an unknown pool, and no error', async () => {
      expect((await market.quote(chain, 'unknown')).priceUsd).toBeNull();
    });

    test('finds a token by its symbol in any case, its name and its addresses', async () => {
      const pool = await firstPool();
      for (const text of [
        pool.symbol.toLowerCase(),
        pool.name,
        pool.tokenAddress,
        pool.pairAddress,
      ]) {
        expect((await market.search(text)).map(tokenKey)).toContain(tokenKey(pool));
      }
    });

    test('lists new pools newest first', async () => {
      const { pools } = poolPageSchema.parse(await market.listPools(chain, 'new', 1));
      const launches = pools.map(({ createdAt }) => createdAt);
      expect(launches.length).toBeGreaterThan(0);
      expect(launches).toEqual([...launches].sort().reverse());
    });
  });

  describe('with its optional abilities', () => {
    const FROM_MS = NOW_MS - 3_600_000;
    const LATER_MS = NOW_MS + 3_600_000;
    const unknown = { chainId: 'base', pairAddress: 'unknown' };
    const testIf = (ability) => (ability ? test : test.skip);
    let pool, priceUsd;

    beforeEach(async () => {
      pool = (await market.listPools('base', 'all', 1)).pools[0];
      priceUsd = pool.priceUsd;
    });

    testIf(market.candles)('cuts candles on UTC boundaries, up to the quote', async () => {
      const reply = await market.candles(pool, '15m', FROM_MS - 1, LATER_MS);
      const candles = z.array(candleSchema).parse(reply);
      expect(candles.map(({ atMs }) => (atMs - FROM_MS) / 900_000)).toEqual([0, 1, 2, 3, 4]);
      expect(candles.at(-1).close).toBe(priceUsd);
      expect(await market.candles(unknown, '15m', FROM_MS, NOW_MS)).toEqual([]);
    });

    testIf(market.firstTouch)('finds a level that was reached, and no other', async () => {
      const reached = { atOrBelowUsd: priceUsd, atOrAboveUsd: null };
      const touch = touchSchema.parse(await market.firstTouch(pool, reached, FROM_MS, NOW_MS));
      expect(touch.atMs).toBeGreaterThan(FROM_MS);
      expect(+touch.priceUsd).toBeLessThanOrEqual(+priceUsd);
      expect(await market.firstTouch(pool, reached, FROM_MS, touch.atMs)).toEqual(touch);
      expect(await market.firstTouch(pool, reached, FROM_MS, touch.atMs - 1)).toBeNull();
      expect(await market.firstTouch(pool, reached, NOW_MS, LATER_MS)).toBeNull();
      expect(await market.firstTouch(unknown, reached, FROM_MS, NOW_MS)).toBeNull();
    });

    testIf(market.priceRange)('gives a range that holds the quote', async () => {
      const { low, high } = await market.priceRange(pool, FROM_MS, NOW_MS);
      expect([+low <= +priceUsd, +priceUsd <= +high]).toEqual([true, true]);
      expect(await market.priceRange(pool, NOW_MS + 1, LATER_MS)).toBeNull();
      expect(await market.priceRange(unknown, FROM_MS, NOW_MS)).toBeNull();
    });

    testIf(market.pricesAt)('has past prices from launch until now', async () => {
      const moments = [NOW_MS + 1, NOW_MS, Date.parse(pool.createdAt) - 1];
      expect(await market.pricesAt(pool, moments)).toEqual([null, priceUsd, null]);
      expect(await market.pricesAt(unknown, [NOW_MS])).toEqual([null]);
    });

    testIf(market.pastQuote)('repeats a past quote, and has none to come', async () => {
      const quote = await market.quote('base', pool.pairAddress);
      jest.setSystemTime(LATER_MS);
      expect(await market.pastQuote(pool, NOW_MS)).toEqual(quote);
      expect((await market.pastQuote(pool, LATER_MS + 1)).priceUsd).toBeNull();
    });

    testIf(market.peerPrices)('prices peers at each moment, none of them to come', async () => {
      const peers = await market.peerPrices(pool, [FROM_MS, NOW_MS]);
      expect(peers.length).toBeGreaterThan(1);
      expect(peers).toEqual(peers.map(() => [expect.any(String), expect.any(String)]));
      expect(await market.peerPrices(pool, [FROM_MS, LATER_MS])).toEqual([]);
    });

    testIf(market.replay)(
      'draws rounds that are over, and plays them on their own clock',
      async () => {
        for (const kind of roundKindSchema.options) {
          const round = market.replay.draw(kind, 3_600_000, () => 0);
          const { chainId, pairAddress } = listingSchema.parse(round.pool);
          expect(round.startMs).toBeLessThanOrEqual(FROM_MS);
          const quote = await market.replay.on(() => round.startMs).quote(chainId, pairAddress);
          expect(Date.parse(quote.createdAt)).toBeLessThanOrEqual(round.startMs);
          expect(Date.parse(quote.fetchedAt)).toBeLessThanOrEqual(round.startMs);
        }
      }
    );
  });
});
