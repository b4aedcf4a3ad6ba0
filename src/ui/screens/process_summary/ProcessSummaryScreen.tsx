import type { ReactNode } from 'react';

import { useBook } from '@/hooks/useLive';
import { useTradeWeeks, useTripWeeks } from '@/hooks/useSummary';
import {
  TRADE_FIGURES,
  TRIP_FIGURES,
} from '@/ui/screens/process_summary/components/summaryFigures';
import { WeekTable } from '@/ui/screens/process_summary/components/WeekTable';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { Page } from '@/ui/shared/components/Page';
import { Scroller } from '@/ui/shared/components/Scroller';
import { WorkStatus } from '@/ui/shared/components/WorkStatus';
import { PackOffer } from '@/ui/shared/connected/PackOffer';
import { layout } from '@/ui/shared/styles/layout';

const TRADES = { title: 'Buys and sells', figures: TRADE_FIGURES, testID: 'summary-figure' };
const TRIPS = { title: 'Closed round trips', figures: TRIP_FIGURES, testID: 'summary-trips' };

function TripWeeks({ knownDamage }: { knownDamage: number }): ReactNode {
  const trips = useTripWeeks();
  if (!trips.result) return <WorkStatus work={trips} subject="your trips" />;
  return (
    <>
      {knownDamage === 0 && <DamageNotice pages={trips.result.damagedPages} />}
      <WeekTable {...TRIPS} weeks={trips.result} />
    </>
  );
}

function OwnedSummary(): ReactNode {
  const trades = useTradeWeeks();
  if (!trades.result) return <WorkStatus work={trades} subject="your weeks" />;
  return (
    <>
      <DamageNotice pages={trades.result.damagedPages} />
      <WeekTable {...TRADES} weeks={trades.result} />
      <TripWeeks knownDamage={trades.result.damagedPages} />
    </>
  );
}

export function ProcessSummaryScreen(): ReactNode {
  const isOwned = useBook(({ settings }) => settings.packOwned);
  return (
    <Page title="Process Summary" isPushed>
      <Scroller contentContainerStyle={layout.content}>
        {isOwned ? (
          <OwnedSummary />
        ) : (
          <>
            <PackOffer testID="summary-purchase" />
            <WeekTable {...TRADES} weeks={null} />
            <WeekTable {...TRIPS} weeks={null} />
          </>
        )}
      </Scroller>
    </Page>
  );
}
