import type { ReactNode } from 'react';

import { useTicking } from '@/hooks/useLive';
import type { Refresh } from '@/hooks/usePolling';
import type { MarketFault } from '@/lib/market/marketData';
import { ageText } from '@/lib/text/time';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';

interface Props {
  fault: MarketFault;
  /** When the rows on screen were fetched. Null for bundled ones; left out where there are none. */
  fetchedAtMs?: number | null;
  onRetry: Refresh;
}

/** The banner over a list that the provider could not refresh. */
export function ListNotice({ fault, fetchedAtMs, onRetry }: Props): ReactNode {
  const effect = useTicking((nowMs) => {
    if (fetchedAtMs === undefined) return undefined;
    if (fetchedAtMs === null) return 'Showing the bundled pools, without prices.';
    return `Showing cached data from ${ageText(nowMs - fetchedAtMs)} ago.`;
  });
  return <CauseNotice cause={fault} provider="discovery" effect={effect} onRetry={onRetry} />;
}
