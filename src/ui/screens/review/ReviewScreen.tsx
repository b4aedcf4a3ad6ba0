import { useMemo, useState, type ReactNode } from 'react';

import { useBook } from '@/hooks/useLive';
import { usePolling } from '@/hooks/usePolling';
import { useAllTrips, useRangeTotals } from '@/hooks/useReview';
import type { Range } from '@/lib/review/ranges';
import { Statements } from '@/ui/screens/review/components/Statements';
import { TripRow } from '@/ui/screens/review/components/TripRow';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { DiscoverPrompt } from '@/ui/shared/components/DiscoverPrompt';
import { Page } from '@/ui/shared/components/Page';
import { RangeBar } from '@/ui/shared/components/RangeBar';
import { RowList } from '@/ui/shared/components/RowList';
import { Scroller } from '@/ui/shared/components/Scroller';
import { PricesNotice } from '@/ui/shared/connected/PricesNotice';
import { SourceTag } from '@/ui/shared/connected/SourceTag';

function RangeReview(): ReactNode {
  const [range, setRange] = useState<Range>('All');
  const holdings = Object.values(useBook((book) => book.positions));
  const poll = usePolling('positions', holdings);
  const all = useAllTrips();
  const totals = useRangeTotals(all.result, range);
  const newestFirst = useMemo(() => [...(totals?.closed ?? [])].reverse(), [totals]);
  return (
    <>
      <RangeBar chosen={range} onChoose={setRange} />
      <RowList
        data={newestFirst}
        keyExtractor={({ last }) => last.id}
        renderItem={({ item }) => <TripRow trip={item} />}
        ListHeaderComponent={
          <>
            {holdings.length > 0 && <PricesNotice onRetry={poll} />}
            <Statements range={range} all={all} totals={totals} />
          </>
        }
        ListEmptyComponent={
          totals && (
            <BlankPanel
              title={range === 'All' ? 'None yet' : 'None in this range'}
              detail="A round trip runs from the buy that opens a position to the sell that empties it."
            />
          )
        }
      />
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const hasTraded = useBook(({ counts }) => counts.trades > 0);
  return (
    <Page title="Review" isPushed accessory={<SourceTag />}>
      {hasTraded ? (
        <RangeReview />
      ) : (
        <Scroller>
          <DiscoverPrompt
            title="Nothing to review yet"
            detail="Once you trade, this shows your result, what trading cost you, your deepest drawdown, each round trip, and how you compare with luck."
          />
        </Scroller>
      )}
    </Page>
  );
}
