import { drawnNowMs, useLive } from '@/hooks/useLive';
import { busyWaitMs } from '@/lib/market/guardMarket';
import { poolKey } from '@/lib/market/identity';
import type { MarketFault, ProviderRole } from '@/lib/market/marketData';
import type { Standing } from '@/lib/quotes/standing';
import { badgeText } from '@/lib/quotes/wording';
import { secondsLeft } from '@/lib/text/time';
import type { HeldQuote, PoolRef, PricePoint, QuoteStatus } from '@/types/market';

const QUOTES = ['quotes'] as const;
const QUOTES_AND_LINK = ['quotes', 'link'] as const;
const ALL = ['quotes', 'link', 'clock'] as const;

/** Recomputed each second, but redrawn only when the selected part changes. */
export function useStanding<Value>(pool: PoolRef, select: (standing: Standing) => Value): Value {
  return useLive(ALL, (simulator) =>
    select(simulator.quotes.standing(pool, drawnNowMs(simulator)))
  );
}

export function useBadge(pool: PoolRef): { status: QuoteStatus; text: string } {
  return useStanding(pool, (standing) => ({ status: standing.status, text: badgeText(standing) }));
}

export function useHeldQuote<Value>(
  pool: PoolRef,
  select: (held: HeldQuote | undefined) => Value
): Value {
  return useLive(QUOTES, ({ quotes }) => select(quotes.store.getState().held[poolKey(pool)]));
}

export function useKnownPrice(pool: PoolRef): string | null {
  return useHeldQuote(pool, (held) => held?.priceUsd ?? null);
}

export function useSamples(pool: PoolRef): PricePoint[] {
  return useLive(QUOTES, ({ quotes }) => quotes.store.getState().samples[poolKey(pool)] ?? []);
}

export const useQuoteFault = (): MarketFault | null =>
  useLive(QUOTES_AND_LINK, ({ quotes }) => quotes.fault());

export function useBusySeconds(role: ProviderRole): number {
  return useLive(ALL, (simulator) =>
    secondsLeft(
      busyWaitMs(simulator.link.store.getState().busySinceMs[role], drawnNowMs(simulator))
    )
  );
}
