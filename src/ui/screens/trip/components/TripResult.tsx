import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePoolPolling } from '@/hooks/usePolling';
import { useKnownPrice } from '@/hooks/useQuote';
import { NO_FIGURE, percentText, signedUsdText } from '@/lib/money/display';
import { percentOfCents } from '@/lib/review/costs';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { markOf } from '@/lib/trading/marks';
import type { Holding } from '@/types/book';
import { styles } from '@/ui/screens/trip/styles/TripResult.styles';
import { Headline } from '@/ui/shared/components/Headline';
import { QuoteBadge } from '@/ui/shared/connected/QuoteBadge';
import { changeTone, toneOf } from '@/ui/shared/styles/palette';

interface Props {
  label: string;
  /** Undefined while a long trip is being read. */
  found: TripWithEntries | undefined;
  /** Null where what is held has no price. */
  unrealizedCents: bigint | null;
}

export function TripResult({ label, found, unrealizedCents }: Props): ReactNode {
  const resultCents =
    found && unrealizedCents !== null ? found.trip.realizedCents + unrealizedCents : null;
  const percent =
    found && resultCents !== null ? percentOfCents(resultCents, found.trip.spentCents) : null;
  const isIncomplete = unrealizedCents === null || Boolean(found?.damagedPages);
  return (
    <Headline
      testID={found && 'trip-result'}
      label={isIncomplete ? `${label} (incomplete)` : label}
      figure={resultCents === null ? NO_FIGURE : signedUsdText(resultCents)}
      tone={toneOf(resultCents)}
      detail={{ text: percentText(percent), tone: changeTone(percent) }}
    />
  );
}

/** What has been realized, plus the mark of what is still held. */
export function ResultSoFar({
  holding,
  found,
}: Pick<Props, 'found'> & { holding: Holding }): ReactNode {
  usePoolPolling(holding);
  const mark = markOf(holding, useKnownPrice(holding));
  return (
    <View style={styles.result}>
      <TripResult
        label="Result so far"
        found={found}
        unrealizedCents={mark && mark.unrealizedCents}
      />
      <QuoteBadge pool={holding} />
    </View>
  );
}
