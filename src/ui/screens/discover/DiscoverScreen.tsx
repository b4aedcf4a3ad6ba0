import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CHAIN_IDS, CHAINS } from '@/constants/chains';
import { FIRST_LIST, usePoolList } from '@/hooks/usePoolList';
import { useTask } from '@/hooks/useTask';
import { poolKey } from '@/lib/market/identity';
import type { ChainId, Segment } from '@/types/market';
import { ListAge } from '@/ui/screens/discover/components/ListAge';
import { MoreButton } from '@/ui/screens/discover/components/MoreButton';
import { PoolRow } from '@/ui/screens/discover/components/PoolRow';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { ChipRow } from '@/ui/shared/components/ChipRow';
import { ListNotice } from '@/ui/shared/connected/ListNotice';
import { ListTools } from '@/ui/shared/components/ListTools';
import { Page } from '@/ui/shared/components/Page';
import { Placeholder } from '@/ui/shared/components/Placeholder';
import { RowList } from '@/ui/shared/components/RowList';
import { SegmentBar } from '@/ui/shared/components/SegmentBar';
import { layout } from '@/ui/shared/styles/layout';

const CHAIN_CHOICES = CHAIN_IDS.map((key) => ({ key, text: CHAINS[key].name }));
const SEGMENTS = [
  { key: 'trending', text: 'Trending' },
  { key: 'all', text: 'All Pools' },
] as const;

export function DiscoverScreen(): ReactNode {
  const [chain, setChain] = useState<ChainId>(FIRST_LIST.chain);
  const [segment, setSegment] = useState<Segment>(FIRST_LIST.segment);
  const list = usePoolList(chain, segment);
  const refresh = useTask(list.refresh);
  const { rows, fault, fetchedAtMs } = list;

  return (
    <Page title="Discover" accessory={<ListTools refresh={refresh} />}>
      <ChipRow label="Chain" options={CHAIN_CHOICES} chosen={chain} onChoose={setChain} />
      <SegmentBar label="Pools" options={SEGMENTS} chosen={segment} onChoose={setSegment} />
      {fault ? (
        <View style={layout.banner}>
          <ListNotice fault={fault} fetchedAtMs={fetchedAtMs} onRetry={list.refresh} />
        </View>
      ) : (
        fetchedAtMs !== null && <ListAge fetchedAtMs={fetchedAtMs} />
      )}
      {list.isLoading && <Placeholder />}
      {rows && (
        <RowList
          key={chain + segment}
          data={rows}
          keyExtractor={({ pool }) => poolKey(pool)}
          renderItem={({ item }) => <PoolRow {...item} />}
          refresh={refresh}
          ListEmptyComponent={
            <BlankPanel
              title="No pools returned"
              detail="Try another chain, or ask again."
              action={{ label: 'Retry', onPress: refresh.run }}
            />
          }
          ListFooterComponent={<MoreButton list={list} />}
        />
      )}
    </Page>
  );
}
