import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { DiscoverList } from '@/hooks/useDiscoverList';
import type { Task } from '@/hooks/useTask';
import { rowKey, type ListedPool } from '@/lib/lists/rows';
import { MoreButton } from '@/ui/screens/discover/components/MoreButton';
import { PoolRow } from '@/ui/screens/discover/components/PoolRow';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { Placeholder } from '@/ui/shared/components/Placeholder';
import { RowList } from '@/ui/shared/components/RowList';
import { AwayCard } from '@/ui/shared/connected/AwayCard';
import { ReplayRow } from '@/ui/shared/connected/ReplayRow';

/** The part of a list that was on screen. */
export interface Place {
  top: number;
  bottom: number;
}

interface Props {
  ref: RefObject<FlatList<ListedPool> | null>;
  list: DiscoverList;
  refresh: Task<unknown>;
  /** Where the list starts when it is mounted. */
  place: Place | undefined;
  onMove(place: Place): void;
}

/** It scrolls away, which leaves a small screen to the rows. */
const HEADER = (
  <>
    <AwayCard />
    <ReplayRow />
  </>
);

const renderRow = ({ item }: { item: ListedPool }): ReactElement => <PoolRow {...item} />;

export function PoolRows({ ref, list, refresh, place, onMove }: Props): ReactNode {
  const [start] = useState(place);
  const hasStarted = useRef(false);
  const empty = list.rows && (
    <BlankPanel
      title="No pools returned"
      detail="Try another chain, or ask again."
      action={{ label: 'Retry', onPress: refresh.run }}
    />
  );
  return (
    <RowList
      ref={ref}
      data={list.rows}
      keyExtractor={rowKey}
      renderItem={renderRow}
      refresh={refresh}
      // Rows are drawn only near the screen, so the room to scroll back into is made beforehand.
      contentContainerStyle={start && { minHeight: start.bottom }}
      onContentSizeChange={() => {
        if (start && !hasStarted.current)
          ref.current?.scrollToOffset({ offset: start.top, animated: false });
        hasStarted.current = true;
      }}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        onMove({ top: contentOffset.y, bottom: contentOffset.y + layoutMeasurement.height })
      }
      ListHeaderComponent={HEADER}
      ListEmptyComponent={list.isLoading ? <Placeholder /> : empty}
      ListFooterComponent={
        list.hasMore ? <MoreButton fault={list.moreFault} onLoad={list.loadMore} /> : null
      }
    />
  );
}
