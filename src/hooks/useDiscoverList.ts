import { useMemo, useState } from 'react';

import { usePoolList, type PoolList } from '@/hooks/usePoolList';
import { useSteadyRows } from '@/hooks/useSteadyRows';
import { sortAfterTap, sortedRows, type Sort, type SortKey } from '@/lib/lists/sorting';
import type { ChainId, Segment } from '@/types/market';

export interface DiscoverList extends PoolList {
  /** All Pools is not: sorting only its loaded pages would mislead. */
  isSortable: boolean;
  sort: Sort | null;
  sortBy(key: SortKey): void;
  /** Launches that are held back until `takeIn`, so that no row moves under a thumb. */
  waiting: number;
  takeIn(): void;
}

const OWN_SORTS: Record<Segment, Sort | null> = {
  trending: null,
  new: { by: 'age', isReversed: false },
  all: null,
};

/** A list of pools in the order that the user chose. */
export function useDiscoverList(chain: ChainId, segment: Segment): DiscoverList {
  const list = usePoolList(chain, segment);
  const [sorts, setSorts] = useState(OWN_SORTS);
  const sort = sorts[segment];
  const sorted = useMemo(() => list.rows && sortedRows(list.rows, sort), [list.rows, sort]);
  const steady = useSteadyRows(segment === 'new' ? chain : null, sorted, list.isFetching);
  return {
    ...list,
    ...steady,
    refresh: () => list.refresh().then(steady.takeIn),
    loadMore: () => list.loadMore().then(steady.takeIn),
    isSortable: segment !== 'all',
    sort,
    sortBy(key) {
      setSorts({ ...sorts, [segment]: sortAfterTap(sort, key) ?? OWN_SORTS[segment] });
      steady.takeIn();
    },
  };
}
