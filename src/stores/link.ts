import { createStore, type StoreApi } from 'zustand/vanilla';

import { guardMarket } from '@/lib/market/guardMarket';
import type { MarketData, ProviderRole } from '@/lib/market/marketData';

export interface LinkState {
  online: boolean;
  foreground: boolean;
  busySinceMs: Record<ProviderRole, number | null>;
}

/** The guarded provider, with the state of the way to it. */
export interface MarketLink {
  store: StoreApi<LinkState>;
  market: MarketData;
}

export function createMarketLink(provider: MarketData, onBusy: () => void): MarketLink {
  const store = createStore<LinkState>(() => ({
    online: true,
    foreground: true,
    busySinceMs: { discovery: null, quotes: null },
  }));
  const market = guardMarket(provider, {
    isOnline: () => store.getState().online,
    busySinceMs: (role) => store.getState().busySinceMs[role],
    setBusySinceMs(role, atMs) {
      onBusy();
      store.setState(({ busySinceMs }) => ({ busySinceMs: { ...busySinceMs, [role]: atMs } }));
    },
  });
  return { store, market };
}
