import type { Interval } from '@/constants/intervals';
import type {
  Candle,
  ChainId,
  Levels,
  Listing,
  Pool,
  PoolPage,
  PoolRef,
  PriceRange,
  Quote,
  RoundKind,
  Segment,
  Touch,
} from '@/types/market';
import type { Now } from '@/types/primitives';

export interface MarketSource {
  /** Stored with each trade and position. */
  id: string;
  /** Shown on every screen that has a price. */
  label: string;
  credits: Record<ProviderRole, string>;
}

/** Lists and search come from one provider; quotes and past prices from another. */
export type ProviderRole = 'discovery' | 'quotes';

/** What a provider implements. `guardMarket` adds timeouts, back-off and validation. */
export interface MarketData {
  readonly source: MarketSource;
  /** Pages count from 1. */
  listPools(chain: ChainId, segment: Segment, page: number): Promise<PoolPage>;
  trending(chain: ChainId): Promise<Pool[]>;
  /** Searches every chain by symbol, name, token address or pair address. */
  search(text: string): Promise<Listing[]>;
  /** An unknown pool has a null price; it is not an error. */
  quote(chain: ChainId, pairAddress: string): Promise<Quote>;
  /** Those that start in [fromMs, toMs), oldest first, from prices before `toMs` alone. Gaps are left out. */
  candles?(pool: PoolAddress, interval: Interval, fromMs: number, toMs: number): Promise<Candle[]>;
  /** The first price in (afterMs, untilMs] at or beyond either level. */
  firstTouch?(
    pool: PoolAddress,
    levels: Levels,
    afterMs: number,
    untilMs: number
  ): Promise<Touch | null>;
  /** The lowest and highest price quoted in [fromMs, toMs]. */
  priceRange?(pool: PoolAddress, fromMs: number, toMs: number): Promise<PriceRange | null>;
  /** The last price quoted at or before each moment. Null before launch and for the future. */
  pricesAt?(pool: PoolAddress, momentsMs: readonly number[]): Promise<(string | null)[]>;
  /** The pool's true figures at a past moment, even if its feed was down then. */
  pastQuote?(pool: PoolAddress, atMs: number): Promise<Quote>;
  /** For each pool of this one's chain and tier listed at the first moment, its price at each. None if one is to come. */
  peerPrices?(pool: PoolAddress, momentsMs: readonly number[]): Promise<string[][]>;
  /** A past that can be played again. */
  readonly replay?: ReplaySource;
}

export type PoolAddress = Pick<PoolRef, 'chainId' | 'pairAddress'>;

interface ReplaySource {
  /** A random pool of a kind, at a random moment at least `lengthMs` ago. It never looks at what follows. */
  draw(kind: RoundKind, lengthMs: number, random: () => number): { pool: Listing; startMs: number };
  /** The same market on another clock. */
  on(now: Now): MarketData;
}

/** A provider throws `busy` for HTTP 429 and `unreachable` for a network error. */
export type MarketFault = 'offline' | 'unreachable' | 'busy' | 'timeout' | 'failed';

export class MarketError extends Error {
  constructor(readonly fault: MarketFault) {
    super(`Market data: ${fault}`);
  }
}

export function faultOf(error: unknown): MarketFault {
  return error instanceof MarketError ? error.fault : 'failed';
}
