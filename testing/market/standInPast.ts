import { INTERVAL_MS } from '@/constants/intervals';
import type { MarketData, PoolAddress } from '@/lib/market/marketData';
import { candlesFrom, isBeyond } from '@/lib/market/series';
import { emptyQuote } from '@/lib/market/unpriced';
import { compare } from '@/lib/money/decimal';
import type { PriceRange, Quote } from '@/types/market';

/** What a pool quoted from `fromMs` until the next stretch began. */
export interface Stretch {
  fromMs: number;
  quote: Quote;
  /** False while the feed is stale or silent. */
  isLive: boolean;
}

type Answer = <Reply>(call: string, reply: Reply) => Promise<Reply>;
type Past = Required<
  Pick<
    MarketData,
    'candles' | 'firstTouch' | 'priceRange' | 'pricesAt' | 'pastQuote' | 'peerPrices'
  >
>;

function rangeOf(prices: string[]): PriceRange | null {
  const sorted = [...prices].sort(compare);
  const [low, high] = [sorted[0], sorted.at(-1)];
  return low && high ? { low, high } : null;
}

/** The parts of a pool's stretches that lie in [firstMs, lastMs], since launch and until now. */
function within(stretches: Stretch[], firstMs: number, lastMs: number): Stretch[] {
  return stretches.flatMap((stretch, index) => {
    const fromMs = Math.max(stretch.fromMs, firstMs, launchMs(stretch));
    const endMs = stretches[index + 1]?.fromMs ?? Infinity;
    return fromMs < endMs && fromMs <= Math.min(lastMs, Date.now()) ? { ...stretch, fromMs } : [];
  });
}

const launchMs = (stretch?: Stretch): number => Date.parse(stretch?.quote.createdAt ?? '') || 0;

function pricesIn(stretches: Stretch[], firstMs: number, lastMs: number): string[] {
  return within(stretches, firstMs, lastMs).flatMap(({ isLive, quote }) =>
    isLive && quote.priceUsd ? quote.priceUsd : []
  );
}

/** The stand-in's optional abilities, which all follow from what it was told to quote, and when. */
export function standInPast(
  stretchesOf: (pool: PoolAddress) => Stretch[],
  peersOf: (pool: PoolAddress) => PoolAddress[],
  answer: Answer
): Past {
  function pricesAt(pool: PoolAddress, momentsMs: readonly number[]): (string | null)[] {
    const stretches = stretchesOf(pool);
    return momentsMs.map((atMs) =>
      atMs > Date.now() ? null : (pricesIn(stretches, -Infinity, atMs).at(-1) ?? null)
    );
  }

  return {
    candles(pool, interval, fromMs, toMs) {
      const stretches = stretchesOf(pool);
      const endMs = stretches.some(({ isLive }) => isLive) ? Math.min(toMs, Date.now() + 1) : 0;
      const createdAtMs = launchMs(stretches.at(-1));
      const candles = candlesFrom(INTERVAL_MS[interval], createdAtMs, fromMs, endMs, (...span) => {
        const prices = pricesIn(stretches, ...span);
        const [open, close, range] = [prices[0], prices.at(-1), rangeOf(prices)];
        return open && close && range ? { open, ...range, close } : null;
      });
      return answer('candles', [...candles]);
    },

    firstTouch(pool, levels, afterMs, untilMs) {
      const touches = within(stretchesOf(pool), afterMs + 1, untilMs).flatMap(
        ({ fromMs, isLive, quote: { priceUsd, liquidityUsd } }) =>
          isLive && priceUsd && isBeyond(levels, priceUsd)
            ? { atMs: fromMs, priceUsd, liquidityUsd }
            : []
      );
      return answer('firstTouch', touches[0] ?? null);
    },

    priceRange: (pool, ...span) =>
      answer('priceRange', rangeOf(pricesIn(stretchesOf(pool), ...span))),

    pricesAt: (pool, momentsMs) => answer('pricesAt', pricesAt(pool, momentsMs)),

    pastQuote(pool, atMs) {
      const quote = within(stretchesOf(pool), atMs, atMs)[0]?.quote ?? emptyQuote(atMs);
      return answer('pastQuote', { ...quote, fetchedAt: new Date(atMs).toISOString() });
    },

    peerPrices: (pool, momentsMs) =>
      answer(
        'peerPrices',
        peersOf(pool)
          .map((peer) => pricesAt(peer, momentsMs))
          .filter((prices): prices is string[] => !prices.includes(null))
      ),
  };
}
