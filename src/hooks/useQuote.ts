import { drawnNowMs, useLive } from '@/hooks/useLive';
import { busyWaitMs } from '@/lib/market/guardMarket';
import { poolKey } from '@/lib/market/identity';
import type { MarketFault, ProviderRole } from '@/lib/market/marketData';
import type { QuoteState } from '@/lib/quotes/quoteState';
import { badgeText } from '@/lib/quotes/wording';
import { secondsLeft } from '@/lib/text/time';
import type { LastKnownQuote, PoolRef, PricePoint, QuoteStatus } from '@/types/market';

const QUOTES = ['quotes'] as const;
const QUOTES_AND_CONNECTION = ['quotes', 'connection'] as const;
const ALL = ['quotes', 'connection', 'clock'] as const;

/** Recomputed each second, but redrawn only when the selected part changes. */
export function useQuoteState<Value>(pool: PoolRef, select: (state: QuoteState) => Value): Value {
  return useLive(ALL, (simulator) => select(simulator.quotes.state(pool, drawnNowMs(simulator))));
}

export function useBadge(pool: PoolRef): { status: QuoteStatus; text: string } {
  return useQuoteState(pool, (state) => ({ status: state.status, text: badgeText(state) }));
}

export function useLastKnownQuote<Value>(
  pool: PoolRef,
  select: (held: LastKnownQuote | undefined) => Value,
  options?: { isLate: boolean }
): Value {
  return useLive(
    QUOTES,
    ({ quotes }) => select(quotes.store.getState().held[poolKey(pool)]),
    options
  );
}

export function useKnownPrice(pool: PoolRef): string | null {
  return useLastKnownQuote(pool, (held) => held?.priceUsd ?? null);
}

export function useSamples(pool: PoolRef): PricePoint[] {
  return useLive(QUOTES, ({ quotes }) => quotes.store.getState().samples[poolKey(pool)] ?? []);
}

export const useQuoteFault = (): MarketFault | null =>
  useLive(QUOTES_AND_CONNECTION, ({ quotes }) => quotes.fault());

export function useBusySeconds(role: ProviderRole): number {
  return useLive(ALL, (simulator) =>
    secondsLeft(
      busyWaitMs(simulator.connection.store.getState().busySinceMs[role], drawnNowMs(simulator))
    )
  );
}
