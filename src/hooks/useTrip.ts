import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import { useRoot, useTicking } from '@/hooks/useLive';
import { useLastKnownQuote } from '@/hooks/useQuote';
import { useReviewWork, type Work } from '@/hooks/useReviewWork';
import { useSimulator } from '@/hooks/useSimulator';
import { tokenKey } from '@/lib/market/identity';
import { NONE_HELD } from '@/lib/review/briefTrades';
import { flatteryOf, type Flattery } from '@/lib/review/flattery';
import { hindsightOf, type Hindsight } from '@/lib/review/hindsight';
import { readTrip, type TripWithEntries } from '@/lib/review/tripEntries';
import type { PoolRef } from '@/types/market';

interface TripWork extends Work<TripWithEntries | null> {
  /** Known early for a long trip, while its older trades are still being read. */
  isOpen: boolean;
}

/** The trip that holds a trade, or else the token's latest. Null where there is none. */
export function useTrip(token: PoolRef, tradeId?: string): TripWork {
  const { history } = useSimulator();
  const root = useRoot();
  const { positions, counts } = root.book;
  const [isOpenSoFar, setOpenSoFar] = useState(!tradeId && tokenKey(token) in positions);
  const work = useReviewWork({
    name: ['trip', tokenKey(token), tradeId],
    version: [counts.entries],
    run: (pace) =>
      readTrip(
        {
          readSlice: (from) => history.slice(root, { token, tradesOnly: true, atLeast: 1, from }),
          heldQty: positions[tokenKey(token)]?.qty ?? NONE_HELD,
          entryCount: counts.entries,
          tradeId,
          onOpen: () => setOpenSoFar(true),
        },
        pace
      ),
  });
  return { ...work, isOpen: work.result?.trip.isOpen ?? isOpenSoFar };
}

/** An open trip's follows the quote on screen, and a closed trip's the clock. */
export function useHindsight(found: TripWithEntries): Work<Hindsight> {
  const { connection, clock } = useSimulator();
  const { first, last, isOpen } = found.trip;
  const quotedAt = useLastKnownQuote(first.pool, (quote) => quote?.fetchedAt);
  const minute = useTicking((nowMs) => Math.floor(nowMs / millisecondsInMinute));
  const quotedAtMs = quotedAt === undefined ? last.atMs : Date.parse(quotedAt);
  return useReviewWork({
    name: ['hindsight', first.id],
    version: [last.id, isOpen ? quotedAtMs : minute],
    run: () =>
      hindsightOf(found, connection.market, Math.min(clock.now(), isOpen ? quotedAtMs : Infinity)),
  });
}

export function useFlattery({ trip, entries }: TripWithEntries): Work<Flattery> {
  const { pastQuote } = useSimulator().connection.market;
  return useReviewWork({
    name: ['flattery', trip.first.id],
    version: [trip.last.id],
    run: (pace) =>
      flatteryOf(
        entries.map(({ trade }) => trade),
        pastQuote,
        pace
      ),
  });
}
