import { MAX_WATCH_ITEMS } from '@/constants/limits';
import { useSimulator } from '@/hooks/useSimulator';
import { countText } from '@/lib/money/display';
import { NOT_SAVED } from '@/lib/trading/refusals';
import type { Listing } from '@/types/market';

const FULL = {
  title: `Your watchlist is full, at ${countText(MAX_WATCH_ITEMS, 'token')}`,
  detail: 'Remove one to add another.',
};

/** Stars or unstars a token, and says so if that fails. */
export function useSetWatched(): (listing: Listing, on: boolean) => Promise<void> {
  const { setWatched, toasts } = useSimulator();
  return async (listing, on) => {
    const result = await setWatched(listing, on);
    if (result.ok || result.refusal.reason === 'superseded') return;
    toasts.show({
      ...(result.refusal.reason === 'watchlist-full' ? FULL : NOT_SAVED),
      isProblem: true,
    });
  };
}
