import { MarketError, type MarketData } from '@/lib/market/marketData';
import type { Quote } from '@/types/market';

import { createStandInMarket } from '../standInMarket';

export interface OpenCall {
  resolve(body: unknown): void;
  reject(fault: 'unreachable' | 'busy' | 'failed'): void;
}

/** A provider whose quotes arrive when, and in the order that, the test says. */
export function createHeldProvider(): MarketData & { calls: OpenCall[] } {
  const calls: OpenCall[] = [];
  return {
    ...createStandInMarket(),
    calls,
    quote: () =>
      new Promise<Quote>((resolve, reject) =>
        calls.push({
          resolve: (body) => resolve(body as Quote),
          reject: (fault) => reject(fault === 'failed' ? new Error('500') : new MarketError(fault)),
        })
      ),
  };
}

export const quoteBody = (priceUsd: unknown, ageMs = 0) => ({
  priceUsd,
  liquidityUsd: 250_000,
  fdv: null,
  change24h: null,
  fetchedAt: new Date(Date.now() - ageMs).toISOString(),
});
