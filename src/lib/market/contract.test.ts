import * as z from 'zod/mini';

import { CHAIN_IDS, CHAINS } from '@/constants/chains';
import { poolKey, tokenKey } from '@/lib/market/identity';
import { sampleMarket } from '@testing/market/sampleMarket';
import { usablePrice } from '@/lib/money/decimal';
import { quoteState } from '@/lib/quotes/quoteState';
import { poolPageSchema, poolSchema, pricePointSchema, quoteSchema } from '@/types/market';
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

    test('gives any price history oldest first, within the range', async () => {
      const fromMs = NOW_MS - 3_600_000;
      const reply = await market.history?.(chain, (await firstPool()).pairAddress, fromMs, NOW_MS);
      const times = z
        .array(pricePointSchema)
        .parse(reply ?? [])
        .map(({ atMs }) => atMs);
      expect([fromMs, ...times, NOW_MS]).toEqual([fromMs, ...times, NOW_MS].sort((a, b) => a - b));
    });
  });
});
