import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { FIRST_LIST, poolPages } from '@/hooks/usePoolList';
import { useSimulator } from '@/hooks/useSimulator';
import type { ConnectionState } from '@/stores/connection';

function follow({ online, foreground }: ConnectionState): void {
  onlineManager.setOnline(online);
  focusManager.setFocused(foreground);
}

/** A query client that follows the device, and forgets everything when it is unmounted. */
export function useQueryClientSetup(): QueryClient {
  const simulator = useSimulator();
  const [client] = useState(
    () =>
      new QueryClient({
        // The market guard decides what offline and 429 mean, so the library must not wait or retry.
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
        },
      })
  );
  useEffect(() => {
    const { connection } = simulator;
    follow(connection.store.getState());
    // At launch this lands while the fonts load, so Discover is drawn once, with its rows.
    void client.prefetchInfiniteQuery(poolPages(simulator, FIRST_LIST.chain, FIRST_LIST.segment));
    const stop = connection.store.subscribe(follow);
    return () => {
      stop();
      client.clear();
    };
  }, [client, simulator]);
  return client;
}
