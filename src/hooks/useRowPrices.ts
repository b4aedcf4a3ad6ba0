import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { useSimulator } from '@/hooks/useSimulator';
import { afterFrame } from '@/lib/delay';
import { poolKey } from '@/lib/market/identity';
import type { Pool } from '@/types/market';

const POINTS = 24;

/** The same span as the row's change: 24 hours, or since launch. */
function momentsOf({ pricedAt, createdAt }: Pool): number[] {
  const toMs = Date.parse(pricedAt);
  const spanMs = Math.min(millisecondsInDay, createdAt ? toMs - Date.parse(createdAt) : Infinity);
  return Array.from({ length: POINTS }, (_, index) =>
    Math.round(toMs - spanMs * (1 - index / (POINTS - 1)))
  );
}

/** The prices of a row's sparkline, up to the price that the row shows. */
export function useRowPrices(pool: Pool): number[] | undefined {
  const { pricesAt } = useSimulator().connection.market;
  return useQuery({
    queryKey: ['row prices', poolKey(pool), pool.pricedAt],
    queryFn: pricesAt
      ? async () => {
          await afterFrame();
          return (await pricesAt(pool, momentsOf(pool))).filter(Boolean).map(Number);
        }
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: millisecondsInMinute,
  }).data;
}
