import type { ReactNode } from 'react';

import { useHindsight } from '@/hooks/useTrip';
import { NO_FIGURE, percentText, priceText } from '@/lib/money/display';
import type { TripWithEntries } from '@/lib/review/tripEntries';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';

function against(baseUsd: string, priceUsd: string | null): string {
  if (priceUsd === null) return NO_FIGURE;
  return `${priceText(priceUsd)} (${percentText((Number(priceUsd) / Number(baseUsd) - 1) * 100)})`;
}

export function HindsightCard({ found }: { found: TripWithEntries }): ReactNode {
  const work = useHindsight(found);
  const entryUsd = found.entries[0]?.trade.quotePriceUsd;
  const exitUsd = found.entries.at(-1)?.trade.quotePriceUsd;
  if (!entryUsd || !exitUsd) return null;
  const { range, later = [] } = work.result ?? {};
  return (
    <>
      <FactCard title="While held">
        <FactRow label="Quote at entry" value={priceText(entryUsd)} />
        {range && (
          <>
            <FactRow label="Best" testID="trip-best" value={against(entryUsd, range.high)} />
            <FactRow label="Worst" testID="trip-worst" value={against(entryUsd, range.low)} />
          </>
        )}
        <WorkStatus work={work} subject="the best and worst quote" />
      </FactCard>
      {!found.trip.isOpen && (
        <FactCard title="From the exit">
          <FactRow label="Quote at exit" value={priceText(exitUsd)} />
          {later.map(({ name, priceUsd }) => (
            <FactRow key={name} label={name} value={against(exitUsd, priceUsd)} />
          ))}
        </FactCard>
      )}
    </>
  );
}
