import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PoolList } from '@/hooks/usePoolList';
import { Button } from '@/ui/shared/components/Button';
import { ListNotice } from '@/ui/shared/connected/ListNotice';
import { layout } from '@/ui/shared/styles/layout';

export function MoreButton({ list }: { list: PoolList }): ReactNode {
  if (!list.hasMore) return null;
  return (
    <View style={layout.content}>
      {list.moreFault ? (
        <ListNotice fault={list.moreFault} fetchedAtMs={null} onRetry={list.loadMore} />
      ) : (
        <Button
          kind="outlined"
          label="Load more"
          busy={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </View>
  );
}
