import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CHAINS } from '@/constants/chains';
import type { PoolRef } from '@/types/market';
import { AppText } from '@/ui/shared/components/AppText';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';

/** What the checkbox vouches for. It comes first, so it is on screen when a sheet opens. */
export const ContractLines = memo(function ContractLines({ pool }: { pool: PoolRef }): ReactNode {
  return (
    <View>
      <View style={layout.spread}>
        <AppText variant="caption" tone="muted">
          Contract on <AppText variant="chip">{CHAINS[pool.chainId].name}</AppText>
        </AppText>
        <SourceTag />
      </View>
      <AppText selectable variant="caption">
        {pool.tokenAddress}
      </AppText>
    </View>
  );
});
