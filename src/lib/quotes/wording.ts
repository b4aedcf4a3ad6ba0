import { secondsInHour } from 'date-fns/constants';

import { ageSecOf, type QuoteCause, type QuoteState } from '@/lib/quotes/quoteState';
import { ageText } from '@/lib/text/time';
import type { QuoteStatus } from '@/types/market';

export const STATUS_WORDS: Record<QuoteStatus, string> = {
  RECENT: 'RECENT',
  STALE: 'STALE',
  NO_QUOTE: 'NO QUOTE',
};

export const STATUS_MEANINGS: Record<QuoteStatus, string> = {
  RECENT: 'The price is at most 60 seconds old. You can buy and sell.',
  STALE:
    'The price is over 60 seconds old, or you are offline. You cannot buy, but you can sell at the last known price.',
  NO_QUOTE:
    'The provider has no price for this pool. You cannot buy, but you can sell if an earlier price is known.',
};

interface CauseWords {
  name: string;
  /** What ends it. */
  remedy?: string;
}

export const CAUSE_WORDS: Record<QuoteCause, CauseWords> = {
  offline: {
    name: 'You are offline',
    remedy: 'Prices resume when you reconnect.',
  },
  unreachable: {
    name: 'Offline: the data provider is out of reach',
    remedy: 'Check your connection, then retry.',
  },
  busy: { name: 'Data provider busy', remedy: 'The wait is over, so retry now.' },
  timeout: {
    name: 'The data provider did not answer in time',
    remedy: 'Retry in a moment.',
  },
  failed: {
    name: 'The data provider sent an error',
    remedy: 'Retry in a moment.',
  },
  'no-price': {
    name: 'The provider has no price for this pool',
    remedy: 'Waiting for it to send one.',
  },
  asking: {
    name: 'Asking the provider for a price',
  },
  lagging: {
    name: 'This pool’s feed is lagging',
    remedy: 'Waiting for a price under a minute old.',
  },
  clock: {
    name: 'The quote is dated in the future',
    remedy: 'Check this device’s date and time, then retry.',
  },
  'clock-back': {
    name: 'The clock was set back',
    remedy: 'Correct the clock, or accept it.',
  },
};

export const ageSecText = (ageSec: number): string =>
  ageSec < secondsInHour ? `${ageSec}s` : ageText(ageSec * 1000);

function quoteAgeText(state: QuoteState): string | null {
  const ageSec = ageSecOf(state);
  return ageSec === null ? null : ageSecText(ageSec);
}

export function lastKnownText(state: QuoteState): string {
  return `last known price, age ${quoteAgeText(state) ?? 'unknown'}`;
}

export function badgeText(state: QuoteState): string {
  const age = state.status === 'NO_QUOTE' ? null : quoteAgeText(state);
  return STATUS_WORDS[state.status] + (age === null ? '' : ` · ${age}`);
}
