import { useMemo, type ReactNode } from 'react';

import { signedUsdText, usdText } from '@/lib/money/display';
import { costsOf } from '@/lib/review/costs';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { heldMs } from '@/lib/review/trips';
import { durationText } from '@/lib/text/time';
import { exitFillText } from '@/lib/trading/exitWords';
import type { Holding } from '@/types/book';
import type { Trade } from '@/types/records';
import { HeldFacts } from '@/ui/screens/trip/components/OpenPosition';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { toneOf } from '@/ui/shared/styles/palette';

interface Props {
  found: TripWithEntries;
  /** Set while the trip is open. */
  holding: Holding | undefined;
}

const endingOf = (trade: Trade): string =>
  exitFillText(trade) ?? (trade.usedLastKnown ? 'Sold at the last known price' : 'Sold by hand');

export function TripFacts({ found: { trip, entries }, holding }: Props): ReactNode {
  const { totalCents } = useMemo(() => costsOf(trip.trades), [trip]);
  const closing = holding ? undefined : entries.at(-1)?.trade;
  return (
    <FactCard>
      {holding && <HeldFacts holding={holding} />}
      {closing && (
        <>
          <FactRow label="Held for" value={durationText(heldMs(trip))} />
          <FactRow label="Ended" testID="trip-ending" value={endingOf(closing)} />
        </>
      )}
      {holding && trip.proceedsCents > 0 && (
        <FactRow
          label="Realized"
          value={signedUsdText(trip.realizedCents)}
          tone={toneOf(trip.realizedCents)}
        />
      )}
      <FactRow label="Spent" value={usdText(trip.spentCents)} />
      {(closing || trip.proceedsCents > 0) && (
        <FactRow label="Got back" value={usdText(trip.proceedsCents)} />
      )}
      <FactRow label="Fees and slippage" testID="trip-costs" value={usdText(totalCents)} />
    </FactCard>
  );
}
