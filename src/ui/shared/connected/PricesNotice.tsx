import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Refresh } from '@/hooks/usePolling';
import { useQuoteFault } from '@/hooks/useQuote';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';
import { layout } from '@/ui/shared/styles/layout';

/** The banner over prices that could not be refreshed. */
export function PricesNotice({ onRetry }: { onRetry: Refresh }): ReactNode {
  const fault = useQuoteFault();
  return (
    fault && (
      <View style={layout.banner}>
        <CauseNotice
          cause={fault}
          provider="quotes"
          effect="Showing last known prices."
          onRetry={onRetry}
        />
      </View>
    )
  );
}
