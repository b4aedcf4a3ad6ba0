import type { MarketData } from '@/lib/market/marketData';
import { readAddress } from '@/lib/market/sample/addresses';
import { historyOf } from '@/lib/market/sample/history';
import { allPoolsPage, trendingRows } from '@/lib/market/sample/lists';
import { emptyQuote, quoteAt } from '@/lib/market/sample/quotes';
import { poolById } from '@/lib/market/sample/schedule';
import { searchAt } from '@/lib/market/sample/search';
import type { SamplePool } from '@/lib/market/sample/types';
import type { ChainId } from '@/types/market';
import type { Now } from '@/types/primitives';

function poolByPair(chainId: ChainId, pairAddress: string): SamplePool | null {
  const found = readAddress(chainId, pairAddress);
  return found?.kind === 'pair' ? poolById(found.id) : null;
}

/** An invented market, computed from the bundled snapshot and a clock. */
export const createSampleMarket = (now: Now): MarketData => ({
  source: {
    id: 'sample',
    label: 'Sample data',
    credits: {
      discovery: 'Bundled sample data. Tokens, pools and addresses are invented.',
      quotes: 'Bundled sample data. Prices are simulated on this device.',
    },
  },

  async listPools(chain, segment, page) {
    if (segment === 'all') return allPoolsPage(chain, page, now());
    return { pools: page === 1 ? trendingRows(chain, now()) : [], hasMore: false };
  },

  async trending(chain) {
    return trendingRows(chain, now());
  },

  async search(text) {
    return searchAt(text, now());
  },

  async quote(chain, pairAddress) {
    const pool = poolByPair(chain, pairAddress);
    return pool ? quoteAt(pool, now()) : emptyQuote(now());
  },

  async history(chain, pairAddress, fromMs, toMs) {
    const pool = poolByPair(chain, pairAddress);
    // Future prices can be computed, but are never told.
    return pool ? historyOf(pool, fromMs, Math.min(toMs, now())) : [];
  },
});
