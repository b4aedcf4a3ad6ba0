import { useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { CHAIN_IDS, CHAINS } from '@/constants/chains';
import { useDiscoverList } from '@/hooks/useDiscoverList';
import { FIRST_LIST } from '@/hooks/usePoolList';
import { useTask } from '@/hooks/useTask';
import type { ListedPool } from '@/lib/lists/rows';
import type { ChainId, Segment } from '@/types/market';
import { ListBar } from '@/ui/screens/discover/components/ListBar';
import { PoolRows, type Place } from '@/ui/screens/discover/components/PoolRows';
import { SparklineDelay } from '@/ui/screens/discover/components/PoolSparkline';
import { ChipRow } from '@/ui/shared/components/ChipRow';
import { ListTools } from '@/ui/shared/components/ListTools';
import { Page } from '@/ui/shared/components/Page';
import { SegmentBar } from '@/ui/shared/components/SegmentBar';

const CHAIN_CHOICES = CHAIN_IDS.map((key) => ({ key, text: CHAINS[key].name }));
const SEGMENTS = [
  { key: 'trending', text: 'Trending', testID: 'segment-trending' },
  { key: 'new', text: 'New', testID: 'segment-new' },
  { key: 'all', text: 'All Pools', testID: 'segment-all' },
] as const;

export function DiscoverScreen(): ReactNode {
  const [chain, setChain] = useState<ChainId>(FIRST_LIST.chain);
  const [segment, setSegment] = useState<Segment>(FIRST_LIST.segment);
  const list = useDiscoverList(chain, segment);
  const refresh = useTask(list.refresh);
  const [places] = useState(() => new Map<string, Place>());
  const scroller = useRef<FlatList<ListedPool>>(null);
  const name = `${chain}:${segment}`;

  return (
    <Page title="Discover" accessory={<ListTools refresh={refresh} />}>
      <ChipRow label="Chain" options={CHAIN_CHOICES} chosen={chain} onChoose={setChain} />
      <SegmentBar label="Pools" options={SEGMENTS} chosen={segment} onChoose={setSegment} />
      <ListBar
        list={list}
        onReorder={() => scroller.current?.scrollToOffset({ offset: 0, animated: false })}
      />
      <SparklineDelay hasRows={list.rows !== null}>
        <PoolRows
          key={name}
          ref={scroller}
          list={list}
          refresh={refresh}
          place={places.get(name)}
          onMove={(place) => places.set(name, place)}
        />
      </SparklineDelay>
    </Page>
  );
}
