import type { ReactNode } from 'react';

import { priceText } from '@/lib/money/display';
import { AppText } from '@/ui/shared/components/AppText';

/** What a trade would be made on, where there is no order yet to work it out for. */
export function TermsLine({ priceUsd }: { priceUsd: string | null }): ReactNode {
  return (
    <AppText variant="detail" tone="muted">
      {`Quote ${priceText(priceUsd)} · Slippage 1% · Fee 0.25%`}
    </AppText>
  );
}
