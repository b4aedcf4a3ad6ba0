import { drawnNowMs, rootOf, useBook, useLive } from '@/hooks/useLive';
import { useQuoteState } from '@/hooks/useQuote';
import { pauseLeftMs } from '@/lib/discipline/pauses';
import { poolKey, tokenKey } from '@/lib/market/identity';
import { secondsLeft } from '@/lib/text/time';
import { markOf, totalsOf, type Totals } from '@/lib/trading/marks';
import type { Holding } from '@/types/book';
import type { PoolRef } from '@/types/market';

const RECORD_AND_QUOTES = ['record', 'quotes'] as const;
const RECORD_AND_CLOCK = ['record', 'clock'] as const;

export function useHolding(pool: PoolRef): Holding | undefined {
  return useBook(({ positions }) => positions[tokenKey(pool)]);
}

export function useTotals(): Totals {
  return useLive(RECORD_AND_QUOTES, (simulator) => {
    const { portfolio, positions } = rootOf(simulator).book;
    const { held } = simulator.quotes.store.getState();
    const marks = Object.values(positions).map((holding) =>
      markOf(holding, held[poolKey(holding)]?.priceUsd ?? null)
    );
    return totalsOf(portfolio, marks);
  });
}

export function usePause<Value>(select: (leftSec: number) => Value): Value {
  return useLive(RECORD_AND_CLOCK, (simulator) =>
    select(secondsLeft(pauseLeftMs(rootOf(simulator).book, drawnNowMs(simulator))))
  );
}

export const useIsPaused = (): boolean => usePause((leftSec) => leftSec > 0);

/** Only a courtesy: the ledger decides again when the order arrives. */
export function useCanBuy(pool: PoolRef): boolean {
  const isPaused = useIsPaused();
  return useQuoteState(pool, ({ status }) => status === 'RECENT') && !isPaused;
}
