import { useMemo, type ReactNode } from 'react';

import { useTicking } from '@/hooks/useLive';
import { useKnownPrice } from '@/hooks/useQuote';
import { NO_FIGURE, priceText, signedUsdText, usdText } from '@/lib/money/display';
import { costsOf } from '@/lib/review/costs';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { heldMs } from '@/lib/review/trips';
import { durationText } from '@/lib/text/time';
import { EXIT_NAMES, exitsText } from '@/lib/trading/exitWords';
import { markOf, unrealizedText } from '@/lib/trading/marks';
import type { Holding } from '@/types/book';
import type { Trade } from '@/types/records';
import { FactRow } from '@/ui/shared/components/FactRow';
import { toneOf } from '@/ui/shared/styles/palette';

/** These come from the book, so they show before the trip's trades are read. */
export function HeldFacts({ holding }: { holding: Holding }): ReactNode {
  const mark = markOf(holding, useKnownPrice(holding));
  const held = useTicking((nowMs) => durationText(nowMs - Date.parse(holding.openedAt)));
  const exits = exitsText(holding.exits);
  return (
    <>
      <FactRow
        label="Still held"
        testID="trip-held"
        value={mark ? usdText(mark.valueCents) : NO_FIGURE}
      />
      <FactRow
        label="Unrealized"
        value={unrealizedText(mark)}
        tone={toneOf(mark?.unrealizedCents)}
      />
      {exits !== null && <FactRow label="Exits" value={exits} />}
      <FactRow label="Held for" value={held} />
    </>
  );
}

function EndingFacts({ closing }: { closing: Trade }): ReactNode {
  const { trigger, levelUsd = null, effectivePriceUsd, usedLastKnown } = closing;
  if (trigger === 'manual') {
    const ending = usedLastKnown ? 'Sold at the last known price' : 'Sold by hand';
    return <FactRow label="Ended" testID="trip-ending" value={ending} />;
  }
  const ending = `${EXIT_NAMES[trigger]} at ${priceText(levelUsd)}`;
  return (
    <>
      <FactRow label="Ended" testID="trip-ending" value={ending} />
      <FactRow label="Filled at" testID="trip-fill" value={priceText(effectivePriceUsd)} />
    </>
  );
}

export function TripFacts({ found: { trip, entries } }: { found: TripWithEntries }): ReactNode {
  const { totalCents } = useMemo(() => costsOf(trip.trades), [trip]);
  const hasSold = entries.some(({ trade }) => trade.side === 'sell');
  const closing = trip.isOpen ? undefined : entries.at(-1)?.trade;
  return (
    <>
      {closing && (
        <>
          <EndingFacts closing={closing} />
          <FactRow label="Held for" value={durationText(heldMs(trip))} />
        </>
      )}
      <FactRow label="Spent" value={usdText(trip.spentCents)} />
      {hasSold && <FactRow label="Got back" value={usdText(trip.proceedsCents)} />}
      {hasSold && trip.isOpen && (
        <FactRow
          label="Realized"
          value={signedUsdText(trip.realizedCents)}
          tone={toneOf(trip.realizedCents)}
        />
      )}
      <FactRow label="Fees and slippage" testID="trip-costs" value={usdText(totalCents)} />
    </>
  );
}
