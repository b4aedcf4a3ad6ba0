import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { useBook, useTicking } from '@/hooks/useLive';
import { useReviewWork, type Work } from '@/hooks/useReviewWork';
import { useSimulator } from '@/hooks/useSimulator';
import { equityChange, type EquityChange } from '@/lib/review/equityChange';
import { curveMoments } from '@/lib/review/curveMoments';
import { equityCurve, type Curve } from '@/lib/review/equityCurve';
import { rangeStartMs, type Range } from '@/lib/review/ranges';
import { swingMoments } from '@/lib/review/swings';
import type { Totals } from '@/lib/trading/marks';
import type { AllTrips } from '@/stores/review';

/** Each of these adds a minute between workings, since each is priced at every point. */
const POSITIONS_A_MINUTE = 25;

export interface LiveCurve extends Curve {
  /** Undefined where the first moment had no price, or trades are missing. */
  startCents: bigint | undefined;
}

/** The past is worked out about once a minute. The last point is always the equity on Portfolio. */
export function useEquityCurve(
  all: Work<AllTrips>,
  range: Range,
  { equityCents, unpricedCount }: Totals,
  { withSwings = false } = {}
): Work<LiveCurve> {
  const { connection, clock, exits } = useSimulator();
  const { pricesAt } = connection.market;
  const minutes = useBook(
    ({ positions }) => 1 + Math.floor(Object.keys(positions).length / POSITIONS_A_MINUTE)
  );
  const period = useTicking((nowMs) => Math.floor(nowMs / (minutes * millisecondsInMinute)));
  const history = all.result;
  const past = useReviewWork({
    name: ['curve', range],
    version: [history?.entryCount, period],
    run:
      history &&
      pricesAt &&
      (async (pace) => {
        const untilMs = clock.now();
        // A position must not be drawn past a stop that has already sold it.
        await exits.settle();
        const sinceMs = rangeStartMs(range, untilMs);
        const swings = withSwings
          ? await swingMoments(history.trips, [sinceMs, untilMs], connection.market, pace)
          : [];
        const moments = curveMoments(history.trips, sinceMs, untilMs, swings);
        const curve = await equityCurve(history.trips, moments, pricesAt, pace);
        const isWhole = history.damagedPages === 0;
        const start = curve.points.find(({ atMs }) => isWhole && atMs === moments[0]);
        const isComplete = curve.isComplete && isWhole;
        return { points: curve.points, isComplete, startCents: start?.equityCents, untilMs };
      }),
  });

  const result = useMemo((): LiveCurve | undefined => {
    if (!past.result) return undefined;
    const { points, isComplete, startCents, untilMs } = past.result;
    if (unpricedCount > 0) return { points, isComplete: false, startCents };
    const present = { atMs: Math.max(untilMs, clock.now()), equityCents };
    return { points: [...points, present], isComplete, startCents };
  }, [past.result, equityCents, unpricedCount, clock]);

  return history ? { ...past, result } : { ...all, result: undefined };
}

/** Equity now against the range's start. Undefined until that is known, which for All is at once. */
export function useEquityChange(
  curve: Work<LiveCurve>,
  range: Range,
  totals: Totals
): EquityChange | undefined {
  const startingCash = useBook(({ portfolio }) => portfolio.startingCash);
  if (range === 'All') return equityChange(totals, BigInt(startingCash));
  return curve.result || curve.fault ? equityChange(totals, curve.result?.startCents) : undefined;
}
