import { cents } from '@/lib/money/cents';
import type { QuoteState } from '@/lib/quotes/quoteState';
import type { BuyOrder, TradeContext } from '@/lib/trading/ledger';
import type { Listing } from '@/types/market';
import type { Outcome } from '@/types/outcome';

import { standInAddress } from './standInMarket';

export const NOW_MS = Date.parse('2027-01-06T12:00:00.000Z');
export const NOTES = { thesis: 'Volume is climbing.', invalidation: 'It loses the morning low.' };

/** The first is the stand-in's first pool on Solana. */
export function listing(index = 1, changes: Partial<Listing> = {}): Listing {
  const chainId = changes.chainId ?? 'solana';
  return {
    chainId,
    tokenAddress: standInAddress(chainId, 'Ab', index),
    pairAddress: standInAddress(chainId, 'Cd', index),
    symbol: index === 1 ? 'FROG' : `TOKEN${index}`,
    name: index === 1 ? 'Pond Frog' : `Token ${index}`,
    ...changes,
  };
}

export function moment(
  priceUsd: string | null,
  nowMs = NOW_MS,
  quote: Partial<QuoteState> = {}
): TradeContext {
  return {
    nowMs,
    source: 'stand-in',
    quote: { status: 'RECENT', priceUsd, ageMs: 0, cause: null, ...quote },
  };
}

export function buyOrder(spendCents: number, previewPriceUsd = '0.5', pool = listing()): BuyOrder {
  return { pool, spendCents: cents(spendCents), previewPriceUsd, notes: NOTES };
}

export function valueOf<Value>(outcome: Outcome<Value, unknown>): Value {
  if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.refusal)}`);
  return outcome.value;
}
