import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';

import { INTERVAL_MS } from '@/constants/intervals';
import { useIsShown } from '@/hooks/useIsShown';
import { useLastKnownQuote } from '@/hooks/useQuote';
import { useSimulator } from '@/hooks/useSimulator';
import type { ChartView } from '@/lib/chart/drawing';
import { wantedSpan } from '@/lib/chart/paging';
import { candleStartMs, upTo, type Series, type Span } from '@/lib/chart/series';
import { afterFrame } from '@/lib/delay';
import { poolKey } from '@/lib/market/identity';
import { loadCandles, type ChartRequest, type LoadedCandles } from '@/stores/candles';

export interface Candles {
  /** Never later than the quote on screen. Null while there is nothing to draw. */
  series: Series | null;
  /** `failed` can come with a series, which is then an earlier one. */
  status: 'no-quote' | 'live' | 'failed';
  retry(): unknown;
}

export const useHasCandles = (): boolean => useSimulator().connection.market.candles !== undefined;

/** Follows the quote and the view. Each move of either asks only for the candles that it adds. */
export function useCandles(request: ChartRequest, view: ChartView | null): Candles {
  const { pool, interval, earliestMs, untilMs } = request;
  const simulator = useSimulator();
  const client = useQueryClient();
  const quote = useLastKnownQuote(pool, (held) => (untilMs === undefined ? held : undefined), {
    isLate: true,
  });
  const stepMs = INTERVAL_MS[interval];
  const toMs = untilMs ?? (quote && Date.parse(quote.fetchedAt));
  const launchMs = quote?.createdAt ? Date.parse(quote.createdAt) : 0;
  const firstMs = Math.min(Math.max(launchMs, earliestMs ?? 0), toMs ?? 0);
  const whole = { stepMs, fromMs: candleStartMs(firstMs, stepMs), toMs: toMs ?? 0 };
  const spanAfter = (held: Series | undefined): Span =>
    untilMs === undefined ? wantedSpan(whole, held, view) : whole;

  const queryKey = ['candles', poolKey(pool), interval, earliestMs, untilMs];
  const query = useQuery({
    queryKey,
    async queryFn({ signal }) {
      // The price, or a trade's toast, is drawn first.
      await afterFrame();
      if (signal.aborted) throw new Error('The chart was covered');
      const held = client.getQueryData<LoadedCandles>(queryKey)?.series;
      const step = { held, wanted: spanAfter(held), closeUsd: quote?.priceUsd };
      return loadCandles(simulator, request, step);
    },
    enabled: toMs !== undefined,
    // Another interval's candles stay until these come, so that the chart never blinks.
    placeholderData: keepPreviousData,
    // Nothing is fetched or drawn under a ticket.
    subscribed: useIsShown(),
    staleTime: Infinity,
    structuralSharing: false,
    gcTime: millisecondsInMinute,
  });

  // Reading a field subscribes to it, so `isFetching` is read only after a failure.
  const { data, isError, errorUpdateCount, isPlaceholderData, refetch } = query;
  const loaded = isPlaceholderData ? undefined : data;
  // A first load that is tried again is no longer an error to the library.
  const hasFailed = loaded ? isError || loaded.fault !== null : errorUpdateCount > 0;
  const neededMs = spanAfter(loaded?.series).fromMs;
  const lacksCandles = loaded && (loaded.series.toMs !== toMs || loaded.series.fromMs > neededMs);
  const isRepriced = loaded && quote && loaded.series.candles.at(-1)?.close !== quote.priceUsd;
  const isBehind = toMs !== undefined && Boolean(hasFailed || lacksCandles || isRepriced);
  useEffect(() => {
    if (isBehind) void refetch();
  }, [isBehind, quote, neededMs, refetch]);

  const held = (hasFailed ? loaded : data)?.series;
  const series = useMemo(
    () => (held && toMs !== undefined ? upTo(held, toMs) : null),
    [held, toMs]
  );
  if (toMs === undefined) return { series, status: 'no-quote', retry: refetch };
  const showsFailure = hasFailed && (series !== null || !query.isFetching);
  return { series, status: showsFailure ? 'failed' : 'live', retry: refetch };
}
