import { memo, type ReactNode } from 'react';

import { useHasNamesake } from '@/hooks/useSearch';
import { shortSymbolText } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';
import { styles } from '@/ui/modals/trade_ticket/styles/NamesakeNotice.styles';
import { AppText } from '@/ui/shared/components/AppText';

/** Sits above the checkbox, where its late arrival moves no control. */
export const NamesakeNotice = memo(function NamesakeNotice({ pool }: { pool: PoolRef }): ReactNode {
  return (
    useHasNamesake(pool) && (
      <AppText variant="caption" tone="amber" style={styles.text}>
        {`Another token shares the symbol ${shortSymbolText(pool)}. Only the chain and contract tell them apart.`}
      </AppText>
    )
  );
});
