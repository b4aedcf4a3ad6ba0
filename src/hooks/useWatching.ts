import { useMemo } from 'react';

import { MAX_WATCH_ITEMS } from '@/constants/limits';
import { useBook } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { countText } from '@/lib/money/display';
import { shortSymbolText } from '@/lib/text/symbol';
import { NOT_SAVED } from '@/lib/trading/refusals';
import type { Simulator } from '@/stores/simulator';
import type { WatchItem } from '@/types/records';

const FULL = {
  title: `Your watchlist is full, at ${countText(MAX_WATCH_ITEMS, 'token')}`,
  detail: 'Remove one to add another.',
};

/** The latest starred first. */
export function useWatchItems(): WatchItem[] {
  const watchlist = useBook((book) => book.watchlist);
  return useMemo(
    () =>
      Object.values(watchlist)
        .reverse()
        .sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt)),
    [watchlist]
  );
}

/** Stars or unstars a token. If that is not saved, it says so and gives false. */
export function useSetWatched(): (
  ...change: Parameters<Simulator['setWatched']>
) => Promise<boolean> {
  const { setWatched, toasts } = useSimulator();
  return async (...change) => {
    const result = await setWatched(...change);
    if (!result.ok && result.refusal.reason !== 'superseded') {
      toasts.show({
        ...(result.refusal.reason === 'watchlist-full' ? FULL : NOT_SAVED),
        isProblem: true,
      });
    }
    return result.ok;
  };
}

/** Takes a row off the watchlist, and offers to put it back where it was. */
export function useUnwatch(): (item: WatchItem) => Promise<void> {
  const { toasts } = useSimulator();
  const setWatched = useSetWatched();
  return async (item) => {
    if (!(await setWatched(item, false))) return;
    toasts.show({
      title: `Removed ${shortSymbolText(item)}`,
      action: {
        label: 'Undo',
        onPress: () => void setWatched(item, true, Date.parse(item.addedAt)),
      },
    });
  };
}
