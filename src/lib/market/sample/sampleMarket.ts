import type { MarketData } from '@/lib/market/marketData';
import { readAddress } from '@/lib/market/sample/addresses';
import { historyOf } from '@/lib/market/sample/history';
import { allPoolsPage, trendingRows } from '@/lib/market/sample/lists';
import { emptyQuote, quoteAt } from '@/lib/market/sample/quotes';
import { poolById } from '@/lib/market/sample/schedule';
import { searchAt } from '@/lib/market/sample/search';
import type { SamplePool } from '@/lib/market/sample/types';
import type { ChainId } from '@/types/market';

function poolByPair(chainId: ChainId, pairAddress: string): SamplePool | null {
  const found = readAddress(chainId, pairAddress);
  return found?.kind === 'pair' ? poolById(found.id) : null;
}

/** An invented market, computed from the bundled snapshot and the device's clock. */
export const sampleMarket: MarketData = {
  source: {
    id: 'sample',
    label: 'Sample data',
    credits: {
      discovery: 'Bundled sample data. Tokens, pools and addresses are invented.',
      quotes: 'Bundled sample data. Prices are simulated on this device.',
    },
  },

  async listPools(chain, segment, page) {
    if (segment === 'all') return allPoolsPage(chain, page, Date.now());
    return { pools: page === 1 ? trendingRows(chain, Date.now()) : [], hasMore: false };
  },

  async trending(chain) {
    return trendingRows(chain, Date.now());
  },

  async search(text) {
    return searchAt(text, Date.now());
  },

  async quote(chain, pairAddress) {
    const pool = poolByPair(chain, pairAddress);
    return pool ? quoteAt(pool, Date.now()) : emptyQuote(Date.now());
  },

  async history(chain, pairAddress, fromMs, toMs) {
    const pool = poolByPair(chain, pairAddress);
    // Future prices can be computed, but are never told.
    return pool ? historyOf(pool, fromMs, Math.min(toMs, Date.now())) : [];
  },
};
