import type { ReactNode } from 'react';

import { useProcessSummary } from '@/hooks/useHistory';
import { useBook } from '@/hooks/useLive';
import { SummaryFigures } from '@/ui/screens/process_summary/components/SummaryFigures';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { PackOffer } from '@/ui/shared/connected/PackOffer';
import { Page } from '@/ui/shared/components/Page';
import { Placeholder } from '@/ui/shared/components/Placeholder';
import { Scroller } from '@/ui/shared/components/Scroller';
import { layout } from '@/ui/shared/styles/layout';

function OwnedSummary(): ReactNode {
  const summary = useProcessSummary();
  if (!summary) return <Placeholder rows={4} />;
  return (
    <>
      <DamageNotice pages={summary.damagedPages} />
      <SummaryFigures summary={summary} />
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
            <SummaryFigures summary={null} />
            <PackOffer testID="summary-purchase" />
          </>
        )}
      </Scroller>
    </Page>
  );
}
