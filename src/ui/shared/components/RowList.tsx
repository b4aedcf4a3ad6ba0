import type { ReactNode } from 'react';
import { FlatList, RefreshControl, type FlatListProps } from 'react-native';

import type { Task } from '@/hooks/useTask';
import { palette } from '@/ui/shared/styles/palette';

interface Props<Item> extends FlatListProps<Item> {
  /** Pulling the list down runs this. */
  refresh?: Task<unknown>;
}

export function RowList<Item>({ refresh, ...rest }: Props<Item>): ReactNode {
  return (
    <FlatList
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            tintColor={palette.mint}
            colors={[palette.mint]}
            progressBackgroundColor={palette.hairline}
          />
        )
      }
      {...rest}
    />
  );
}
