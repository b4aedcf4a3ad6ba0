import type { ReactNode } from 'react';

import { useFlattery } from '@/hooks/useTrip';
import { usdText } from '@/lib/money/display';
import type { Gap } from '@/lib/review/flattery';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { Notice } from '@/ui/shared/components/Notice';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';

const gapText = ({ realCents, givenCents }: Gap): string =>
  `about ${usdText(realCents)}, not ${usdText(givenCents)}`;

/** Says where a real market would not have given this trip's fills. */
export function FlatteryNotices({ found }: { found: TripWithEntries }): ReactNode {
  const work = useFlattery(found);
  const { lastKnown, thinBuys, thinSells } = work.result ?? {};
  const thin = [
    thinBuys && `Buying from a real pool would have given tokens worth ${gapText(thinBuys)}.`,
    thinSells && `Selling to a real pool would have paid ${gapText(thinSells)}.`,
  ].filter(Boolean);
  return (
    <>
      {work.fault && <WorkStatus work={work} subject="what a real market would have paid" />}
      {lastKnown && (
        <Notice
          kind="caution"
          title="Sold at the last known price"
          detail={`The true price at that moment would have paid ${gapText(lastKnown)}.`}
        />
      )}
      {thin.length > 0 && (
        <Notice kind="caution" title="The pool was thin" detail={thin.join(' ')} />
      )}
    </>
  );
}
