import type { Interval } from '@/constants/intervals';
import { assert } from '@/lib/assert';
import {
  closedAt,
  covering,
  latestPart,
  seriesSchema,
  type Series,
  type Span,
} from '@/lib/chart/series';
import { poolKey } from '@/lib/market/identity';
import type { MarketFault } from '@/lib/market/marketData';
import type { Simulator } from '@/stores/simulator';
import type { PoolRef } from '@/types/market';

/** One screenful, since saved charts share their room with the saved lists. */
const SAVED_CANDLES = 60;

export interface ChartRequest {
  pool: PoolRef;
  interval: Interval;
  /** How far back it goes, if not to the pool's launch. */
  earliestMs?: number;
  /** Ends it here instead of at the quote, and shows the whole span. */
  untilMs?: number;
}

export interface LoadedCandles {
  series: Series;
  /** Set where the series is an earlier one, because the provider failed in this way. */
  fault: MarketFault | null;
}

interface Step {
  held: Series | undefined;
  wanted: Span;
  /** The quote at the end of the span. */
  closeUsd: string | undefined;
}

/** Only a chart with no bounds is saved for use offline. A saved one is never joined to a quote. */
export async function loadCandles(
  { connection, catalog }: Simulator,
  { pool, interval, earliestMs }: ChartRequest,
  { held, wanted, closeUsd }: Step
): Promise<LoadedCandles> {
  const { candles } = connection.market;
  assert(candles, 'a chart is mounted only where the provider has candles');
  const ask = async (): Promise<Series> => {
    const series = await covering(held, wanted, (...span) => candles(pool, interval, ...span));
    return closeUsd ? closedAt(series, { atMs: wanted.toMs, priceUsd: closeUsd }) : series;
  };
  if (earliestMs !== undefined) return { series: await ask(), fault: null };

  let series = held;
  const saved = await catalog.fetched(
    `candles:${poolKey(pool)}:${interval}`,
    seriesSchema,
    async () => {
      series = await ask();
      return latestPart(series, SAVED_CANDLES);
    }
  );
  return { series: series ?? saved.data, fault: saved.fault };
}
