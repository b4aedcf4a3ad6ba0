import { useRef } from 'react';

import { rootOf, useLive } from '@/hooks/useLive';
import { capRoomCents } from '@/lib/discipline/cap';
import { poolKey, tokenKey } from '@/lib/market/identity';
import type { Holding } from '@/types/book';
import type { PoolRef } from '@/types/market';
import type { Cents } from '@/types/primitives';

const FEEDS = ['record', 'quotes'] as const;

export interface TicketFacts {
  priceUsd: string | null;
  holding: Holding | undefined;
  cash: Cents;
  /** What is left under the cap, where one applies. */
  roomCents: Cents | null;
}

/** What a preview rests on. It stands still after Confirm, so a trade never redraws its own ticket. */
export function useTicketFacts(pool: PoolRef, isPending: () => boolean): TicketFacts {
  const shown = useRef<TicketFacts>(null);
  return useLive(FEEDS, (simulator) => {
    if (shown.current && isPending()) return shown.current;
    const { book } = rootOf(simulator);
    return (shown.current = {
      priceUsd: simulator.quotes.store.getState().held[poolKey(pool)]?.priceUsd ?? null,
      holding: book.positions[tokenKey(pool)],
      cash: book.portfolio.cash,
      roomCents: capRoomCents(book, pool),
    });
  });
}
