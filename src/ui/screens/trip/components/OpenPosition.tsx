import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTicking } from '@/hooks/useLive';
import { usePoolPolling } from '@/hooks/usePolling';
import { useKnownPrice } from '@/hooks/useQuote';
import { NO_FIGURE, usdText } from '@/lib/money/display';
import { durationText } from '@/lib/text/time';
import { markOf, unrealizedText } from '@/lib/trading/marks';
import type { Holding } from '@/types/book';
import type { Trip } from '@/types/review';
import { TripResult } from '@/ui/screens/trip/components/TripResult';
import { FactRow } from '@/ui/shared/components/FactRow';
import { QuoteBadge } from '@/ui/shared/connected/QuoteBadge';
import { layout } from '@/ui/shared/styles/layout';
import { toneOf } from '@/ui/shared/styles/palette';

/** What has been realized, plus the mark of what is still held. */
export function ResultSoFar({ holding, trip }: { holding: Holding; trip: Trip }): ReactNode {
  usePoolPolling(holding);
  const mark = markOf(holding, useKnownPrice(holding));
  return (
    <TripResult
      label={mark ? 'Result so far' : 'Result so far (incomplete: no price)'}
      resultCents={mark && trip.realizedCents + mark.unrealizedCents}
      spentCents={trip.spentCents}
    >
      <View style={layout.banner}>
        <QuoteBadge pool={holding} />
      </View>
    </TripResult>
  );
}

/** These come from the book, so they show before the trip's trades are read. */
export function HeldFacts({ holding }: { holding: Holding }): ReactNode {
  const mark = markOf(holding, useKnownPrice(holding));
  const held = useTicking((nowMs) => durationText(nowMs - Date.parse(holding.openedAt)));
  return (
    <>
      <FactRow label="Held for" value={held} />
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
    </>
  );
}
