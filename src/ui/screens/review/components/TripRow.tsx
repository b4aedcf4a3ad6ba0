import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useMomentText } from '@/hooks/useMomentText';
import { percentText, signedUsdText } from '@/lib/money/display';
import { percentOfCents } from '@/lib/review/costs';
import { heldMs } from '@/lib/review/trips';
import { durationText } from '@/lib/text/time';
import type { Trip } from '@/types/review';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { Tap } from '@/ui/shared/components/Tap';
import { TriggerTag } from '@/ui/shared/components/TriggerTag';
import { changeTone, toneOf } from '@/ui/shared/styles/palette';

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const momentText = useMomentText();
  const { last, realizedCents } = trip;
  const percent = percentOfCents(realizedCents, trip.spentCents);
  const open = (): void => navigation.navigate('Trip', { token: last.pool, tradeId: last.id });
  return (
    <Tap testID="trip-row" label={null} onPress={open}>
      <RowFrame
        pool={last.pool}
        tags={<TriggerTag trigger={last.trigger} />}
        figure={signedUsdText(realizedCents)}
        figureTone={toneOf(realizedCents)}
        lines={[
          {
            left: `${momentText(last.atMs)} · held ${durationText(heldMs(trip))}`,
            right: percentText(percent),
            tone: changeTone(percent),
          },
        ]}
      />
    </Tap>
  );
});
