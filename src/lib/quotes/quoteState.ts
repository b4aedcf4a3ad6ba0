import { CLOCK_SKEW_MS, PROVIDER_TIMEOUT_MS, QUOTE_POLL_MS, RECENT_MS } from '@/constants/limits';
import type { MarketFault } from '@/lib/market/marketData';
import type { LastKnownQuote, Pool, QuoteStatus } from '@/types/market';
import { done, refused, type Outcome } from '@/types/outcome';

/**
 * Why a quote is not RECENT. `lagging`: the provider has just sent this old price. `asking`: it is
 * old because no reply has come lately. `clock`: it is dated in the future. `clock-back`: the
 * device's clock is behind the record.
 */
export type QuoteCause = MarketFault | 'no-price' | 'lagging' | 'asking' | 'clock' | 'clock-back';

export interface QuoteState {
  status: QuoteStatus;
  /** The last known price, which outlives a reply that has none. */
  priceUsd: string | null;
  /** Null with no price, or with a timestamp from the future. */
  ageMs: number | null;
  cause: QuoteCause | null;
}

type Dated = Pick<LastKnownQuote, 'priceUsd' | 'fetchedAt' | 'priceMissing' | 'heard'>;

function whyOld({ heard }: Dated, nowMs: number): QuoteCause {
  return heard && nowMs - heard.atMs <= QUOTE_POLL_MS + PROVIDER_TIMEOUT_MS ? 'lagging' : 'asking';
}

/** The one place that decides a quote's status. `fault` is how the latest request failed. */
export function quoteState(
  held: Dated | undefined,
  fault: MarketFault | null,
  nowMs: number,
  isClockBack = false
): QuoteState {
  if (!held) return { status: 'NO_QUOTE', priceUsd: null, ageMs: null, cause: fault ?? 'no-price' };
  const elapsedMs = nowMs - Date.parse(held.fetchedAt);
  const ageMs = elapsedMs >= -CLOCK_SKEW_MS ? Math.max(0, elapsedMs) : null;
  const known = { priceUsd: held.priceUsd, ageMs };

  if (isCutOff(fault)) return { ...known, status: 'STALE', cause: fault };
  if (held.priceMissing) return { ...known, status: 'NO_QUOTE', cause: fault ?? 'no-price' };
  if (isClockBack) return { ...known, status: 'STALE', cause: 'clock-back' };
  if (ageMs === null) return { ...known, status: 'STALE', cause: fault ?? 'clock' };
  if (ageMs > RECENT_MS) return { ...known, status: 'STALE', cause: fault ?? whyOld(held, nowMs) };
  return { ...known, status: 'RECENT', cause: null };
}

/** The quote gate, which every buy and every new stop or target must pass. */
export function recentPrice(
  quote: QuoteState
): Outcome<string, { reason: 'quote-not-recent'; cause: QuoteCause }> {
  return quote.status === 'RECENT' && quote.priceUsd !== null
    ? done(quote.priceUsd)
    : refused({ reason: 'quote-not-recent', cause: quote.cause ?? 'no-price' });
}

/** A listed pool's status at the moment of listing. */
export function listedStatus({ priceUsd, pricedAt }: Pool, listedAtMs: number): QuoteStatus {
  const held =
    priceUsd === null ? undefined : { priceUsd, fetchedAt: pricedAt, priceMissing: false };
  return quoteState(held, null, listedAtMs).status;
}

function isCutOff(fault: MarketFault | null): fault is 'offline' | 'unreachable' {
  return fault === 'offline' || fault === 'unreachable';
}

/** Whole seconds. A STALE 60.4 s counts as 61, so that the age never contradicts the status. */
export function ageSecOf({ ageMs }: QuoteState): number | null {
  if (ageMs === null) return null;
  return ageMs > RECENT_MS
    ? Math.max(RECENT_MS / 1000 + 1, Math.floor(ageMs / 1000))
    : Math.floor(ageMs / 1000);
}
