import { memo, type ReactNode } from 'react';

import { useAgeGroups } from '@/hooks/useReview';
import { useSimulator } from '@/hooks/useSimulator';
import { countText } from '@/lib/money/display';
import { byStop, UNKNOWN_AGE, type TripGroup } from '@/lib/review/breakdowns';
import type { Trip } from '@/types/review';
import { Bars, type Bar } from '@/ui/screens/review/components/Bars';
import { Statement } from '@/ui/screens/review/components/Statement';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';

interface Props {
  closed: readonly Trip[];
}

const barsOf = (groups: TripGroup[]): Bar[] =>
  groups
    .filter(({ tripCount }) => tripCount > 0)
    .map(({ name, tripCount, resultCents }) => ({
      label: `${name} · ${countText(tripCount, 'trip')}`,
      amountCents: resultCents,
    }));

/** The start of a sentence about some of the trips. */
function someOf(count: number, total: number): string {
  if (total === 1 && count === 1) return 'Your one trip';
  if (count === 0) return 'No trip';
  return count === total ? 'Every trip' : `${count} of ${countText(total, 'trip')}`;
}

export const AgeStatement = memo(function AgeStatement({ closed }: Props): ReactNode {
  const ages = useAgeGroups(closed);
  if (!useSimulator().connection.market.pastQuote) return null;
  const groups = ages.result ?? [];
  const [most] = [...groups].sort((a, b) => b.tripCount - a.tripCount);
  const lead =
    most && most.name !== UNKNOWN_AGE
      ? `${someOf(most.tripCount, closed.length)} began in a pool ${most.name.toLowerCase()}`
      : 'By the pool’s age at entry';
  return (
    <Statement lead={lead}>
      <WorkStatus work={ages} subject="the pools’ ages" />
      <Bars bars={barsOf(groups)} />
    </Statement>
  );
});

export const StopStatement = memo(function StopStatement({ closed }: Props): ReactNode {
  const groups = byStop(closed);
  return (
    <Statement lead={`${someOf(groups[0]?.tripCount ?? 0, closed.length)} had a stop`}>
      <Bars bars={barsOf(groups)} />
    </Statement>
  );
});
