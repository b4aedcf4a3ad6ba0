import { INTERVAL_MS } from '@/constants/intervals';
import { createYielder } from '@/lib/delay';
import type { MarketData, PoolAddress } from '@/lib/market/marketData';
import { readAddress } from '@/lib/market/sample/addresses';
import { freshPools } from '@/lib/market/sample/freshPools';
import { listingFor } from '@/lib/market/sample/listings';
import { allPoolsPage, newPoolsPage, trendingRows } from '@/lib/market/sample/lists';
import { priceAt } from '@/lib/market/sample/prices';
import { lastQuotedPriceAt, quoteAt, trueQuoteAt } from '@/lib/market/sample/quotes';
import { candlesIn, rangeIn, touchIn } from '@/lib/market/sample/ranges';
import { drawRound } from '@/lib/market/sample/replayDraw';
import { lastingPools, poolById } from '@/lib/market/sample/schedule';
import { searchAt } from '@/lib/market/sample/search';
import type { SamplePool } from '@/lib/market/sample/types';
import { emptyQuote } from '@/lib/market/unpriced';
import type { Candle } from '@/types/market';
import type { Now } from '@/types/primitives';

const { max, min } = Math;

function poolAt({ chainId, pairAddress }: PoolAddress): SamplePool | null {
  const found = readAddress(chainId, pairAddress);
  return found?.kind === 'pair' ? poolById(found.id) : null;
}

/**
 * An invented market, computed from the bundled snapshot and a clock. Later prices could be
 * computed too, but are never told.
 */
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
    if (segment === 'new') return newPoolsPage(chain, page, now());
    return { pools: page === 1 ? trendingRows(chain, now()) : [], hasMore: false };
  },

  async trending(chain) {
    return trendingRows(chain, now());
  },

  async search(text) {
    return searchAt(text, now());
  },

  async quote(chainId, pairAddress) {
    const pool = poolAt({ chainId, pairAddress });
    return pool ? quoteAt(pool, now()) : emptyQuote(now());
  },

  async candles(address, interval, fromMs, toMs) {
    const pool = poolAt(address);
    if (!pool) return [];
    // A screenful of long candles takes a phone about a second.
    const yieldToScreen = createYielder();
    const candles: Candle[] = [];
    for (const candle of candlesIn(pool, INTERVAL_MS[interval], fromMs, min(toMs, now() + 1))) {
      candles.push(candle);
      await yieldToScreen();
    }
    return candles;
  },

  async firstTouch(address, levels, afterMs, untilMs) {
    const pool = poolAt(address);
    return pool && touchIn(pool, levels, afterMs, min(untilMs, now()));
  },

  async priceRange(address, fromMs, toMs) {
    const pool = poolAt(address);
    return pool && rangeIn(pool, fromMs, min(toMs, now()));
  },

  async pricesAt(address, momentsMs) {
    const [pool, nowMs] = [poolAt(address), now()];
    return momentsMs.map((atMs) => (pool && atMs <= nowMs ? lastQuotedPriceAt(pool, atMs) : null));
  },

  async pastQuote(address, atMs) {
    const pool = poolAt(address);
    const isKnown = pool && pool.createdAtMs <= atMs && atMs <= now();
    return isKnown ? trueQuoteAt(pool, atMs) : emptyQuote(atMs);
  },

  async peerPrices(address, momentsMs) {
    const [pool, firstMs] = [poolAt(address), momentsMs[0]];
    if (!pool || firstMs === undefined || max(...momentsMs) > now()) return [];
    return (pool.slot.tier === 'fresh' ? freshPools : lastingPools)(pool.chainId, firstMs)
      .filter(({ slot }) => slot.tier === pool.slot.tier)
      .map((peer) => momentsMs.map((atMs) => priceAt(peer, atMs)));
  },

  replay: {
    draw(kind, lengthMs, random) {
      const { pool, startMs } = drawRound(kind, now() - lengthMs, random);
      return { pool: listingFor(pool), startMs };
    },
    on: createSampleMarket,
  },
});
