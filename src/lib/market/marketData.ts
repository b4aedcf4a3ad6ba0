import type { ChainId, Listing, Pool, PoolPage, PricePoint, Quote, Segment } from '@/types/market';

export interface MarketSource {
  /** Stored with each trade and position. */
  id: string;
  /** Shown on every screen that has a price. */
  label: string;
  credits: Record<ProviderRole, string>;
}

/** Lists and search come from one provider; quotes and price history from another. */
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
  /** Oldest first, up to `toMs`. A null `fromMs` asks for the pool's whole life. */
  history?(
    chain: ChainId,
    pairAddress: string,
    fromMs: number | null,
    toMs: number
  ): Promise<PricePoint[]>;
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
