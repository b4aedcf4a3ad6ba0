import { CHAIN_IDS } from '@/constants/chains';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import type { Pool, Quote } from '@/types/market';

/** The first pool in the sample market's lists, at a moment, whose quote is of the wanted kind. */
export async function findPool(atMs: number, isWanted: (quote: Quote) => boolean): Promise<Pool> {
  const market = createSampleMarket(() => atMs);
  for (const chain of CHAIN_IDS) {
    for (let page = 1, hasMore = true; hasMore; page += 1) {
      const listed = await market.listPools(chain, 'all', page);
      for (const pool of listed.pools) {
        const quote = await market.quote(chain, pool.pairAddress);
        if (quote.priceUsd !== null && isWanted(quote)) return pool;
      }
      hasMore = listed.hasMore;
    }
  }
  throw new Error('The sample market lists no such pool');
}
