import { useMemo, type ReactNode } from 'react';

import { useBook } from '@/hooks/useLive';
import { useRefreshAll } from '@/hooks/usePolling';
import { useTask } from '@/hooks/useTask';
import { WatchRow } from '@/ui/screens/watchlist/components/WatchRow';
import { DiscoverPrompt } from '@/ui/shared/components/DiscoverPrompt';
import { ListTools } from '@/ui/shared/components/ListTools';
import { Page } from '@/ui/shared/components/Page';
import { PricesNotice } from '@/ui/shared/connected/PricesNotice';
import { RowList } from '@/ui/shared/components/RowList';

export function WatchlistScreen(): ReactNode {
  const watchlist = useBook((book) => book.watchlist);
  const items = useMemo(() => Object.values(watchlist).reverse(), [watchlist]);
  const refreshAll = useRefreshAll();
  const refresh = useTask(refreshAll);
  return (
    <Page title="Watchlist" accessory={<ListTools refresh={refresh} />}>
      {items.length > 0 && <PricesNotice onRetry={refreshAll} />}
      <RowList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WatchRow item={item} />}
        refresh={refresh}
        ListEmptyComponent={
          <DiscoverPrompt
            title="Nothing starred yet"
            detail="Tap the star on a token to follow its price here."
          />
        }
      />
    </Page>
  );
}
