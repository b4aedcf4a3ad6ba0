import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHAINS } from '@/constants/chains';
import type { PoolRef } from '@/types/market';
import { AppText } from '@/ui/shared/components/AppText';

/** What the checkbox vouches for. It comes first, so it is on screen when the ticket opens. */
export function ContractLines({ pool }: { pool: PoolRef }): ReactNode {
  return (
    <View>
      <AppText variant="caption" tone="muted">
        Contract on <AppText variant="chip">{CHAINS[pool.chainId].name}</AppText>
      </AppText>
      <AppText selectable variant="caption">
        {pool.tokenAddress}
      </AppText>
    </View>
  );
}
