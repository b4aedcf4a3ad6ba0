import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import type { LinkState } from '@/stores/link';

function follow({ online, foreground }: LinkState): void {
  onlineManager.setOnline(online);
  focusManager.setFocused(foreground);
}

/** A query client that follows the device, and forgets everything when it is unmounted. */
export function useQueryClientSetup(): QueryClient {
  const { link } = useSimulator();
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
    follow(link.store.getState());
    const stop = link.store.subscribe(follow);
    return () => {
      stop();
      client.clear();
    };
  }, [client, link]);
  return client;
}
