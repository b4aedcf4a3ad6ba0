import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBook } from '@/hooks/useLive';
import { usePolling } from '@/hooks/usePolling';
import { useTask } from '@/hooks/useTask';
import { HoldingRow } from '@/ui/screens/portfolio/components/HoldingRow';
import { PortfolioHead } from '@/ui/screens/portfolio/components/PortfolioHead';
import { RecordLinks } from '@/ui/screens/portfolio/components/RecordLinks';
import { styles } from '@/ui/screens/portfolio/styles/PortfolioScreen.styles';
import { Deferred } from '@/ui/shared/components/Deferred';
import { DiscoverPrompt } from '@/ui/shared/components/DiscoverPrompt';
import { ListTools } from '@/ui/shared/components/ListTools';
import { Page } from '@/ui/shared/components/Page';
import { RowList } from '@/ui/shared/components/RowList';
import { ReplayRow } from '@/ui/shared/connected/ReplayRow';

const REPLAY = (
  <View style={styles.replay}>
    <Deferred>
      <ReplayRow testID="portfolio-replay" />
    </Deferred>
  </View>
);

export function PortfolioScreen(): ReactNode {
  const positions = useBook((book) => book.positions);
  const holdings = useMemo(() => Object.values(positions).reverse(), [positions]);
  const poll = usePolling('positions', holdings);
  const refresh = useTask(poll);

  return (
    <Page title="Portfolio" accessory={<ListTools refresh={refresh} />}>
      <RowList
        data={holdings}
        initialNumToRender={4}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HoldingRow holding={item} />}
        refresh={refresh}
        ListHeaderComponent={<PortfolioHead hasPositions={holdings.length > 0} onRetry={poll} />}
        ListFooterComponent={holdings.length > 0 ? REPLAY : null}
        ListEmptyComponent={
          <>
            {REPLAY}
            <DiscoverPrompt title="No positions yet" detail="Pick a pool to practise a buy." />
          </>
        }
      />
      <RecordLinks />
    </Page>
  );
}
