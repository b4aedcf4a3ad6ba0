import { createStore, type StoreApi } from 'zustand/vanilla';

import { guardMarket } from '@/lib/market/guardMarket';
import type { MarketData, ProviderRole } from '@/lib/market/marketData';
import type { Clock } from '@/stores/clock';

export interface ConnectionState {
  online: boolean;
  foreground: boolean;
  busySinceMs: Record<ProviderRole, number | null>;
}

/** The guarded provider, with the state of the way to it. */
export interface Connection {
  store: StoreApi<ConnectionState>;
  market: MarketData;
}

export function createConnection(provider: MarketData, clock: Clock): Connection {
  const store = createStore<ConnectionState>(() => ({
    online: true,
    foreground: true,
    busySinceMs: { discovery: null, quotes: null },
  }));
  const market = guardMarket(provider, {
    now: clock.now,
    isOnline: () => store.getState().online,
    busySinceMs: (role) => store.getState().busySinceMs[role],
    setBusySinceMs(role, atMs) {
      clock.tick();
      store.setState(({ busySinceMs }) => ({ busySinceMs: { ...busySinceMs, [role]: atMs } }));
    },
  });
  return { store, market };
}
