import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { ViewToken } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePolling } from '@/hooks/usePolling';
import { useTask } from '@/hooks/useTask';
import { useWatchItems } from '@/hooks/useWatching';
import { lookAlikes } from '@/lib/text/captions';
import { WatchRow } from '@/ui/screens/watchlist/components/WatchRow';
import { DiscoverPrompt } from '@/ui/shared/components/DiscoverPrompt';
import { ListTools } from '@/ui/shared/components/ListTools';
import { Page } from '@/ui/shared/components/Page';
import { RowList } from '@/ui/shared/components/RowList';
import { PricesNotice } from '@/ui/shared/connected/PricesNotice';

/** A long watchlist is quoted only near the screen: the block at its top, and those either side. */
const BLOCK_ROWS = 25;

export function WatchlistScreen(): ReactNode {
  const items = useWatchItems();
  const alike = useMemo(() => lookAlikes(items), [items]);
  const [block, setBlock] = useState(0);
  const follow = useCallback(({ viewableItems: [top] }: { viewableItems: ViewToken[] }) => {
    if (top) setBlock(Math.floor((top.index ?? 0) / BLOCK_ROWS));
  }, []);
  const near = items.slice(Math.max(0, block - 1) * BLOCK_ROWS, (block + 2) * BLOCK_ROWS);
  const poll = usePolling(`watchlist ${block}`, near);
  const refresh = useTask(poll);
  return (
    <Page title="Watchlist" accessory={<ListTools refresh={refresh} />}>
      {items.length > 0 && <PricesNotice onRetry={poll} />}
      {/* The app's only swipe, so launch does not start the gesture library. */}
      <GestureHandlerRootView>
        <RowList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <WatchRow item={item} hasLookAlike={alike.has(item)} />}
          onViewableItemsChanged={follow}
          refresh={refresh}
          ListEmptyComponent={
            <DiscoverPrompt
              title="Nothing starred yet"
              detail="Tap the star on a token to follow its price here."
            />
          }
        />
      </GestureHandlerRootView>
    </Page>
  );
}
