import type { ReactNode } from 'react';
import { View } from 'react-native';

import { drawnNowMs, useLive } from '@/hooks/useLive';
import type { Refresh } from '@/hooks/usePolling';
import { useQuoteFault } from '@/hooks/useQuote';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';
import { layout } from '@/ui/shared/styles/layout';

const FEEDS = ['record', 'clock'] as const;

/** The banner over prices that could not be refreshed. */
export function PricesNotice({ onRetry }: { onRetry: Refresh }): ReactNode {
  const fault = useQuoteFault();
  const isClockBack = useLive(FEEDS, (app) => app.quotes.isClockBack(drawnNowMs(app)));
  const cause = isClockBack ? 'clock-back' : fault;
  return (
    cause && (
      <View style={layout.banner}>
        <CauseNotice
          cause={cause}
          provider="quotes"
          effect="Showing last known prices."
          onRetry={onRetry}
        />
      </View>
    )
  );
}
