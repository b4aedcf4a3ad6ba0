import { useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useTradeList } from '@/hooks/useHistory';
import { useBook } from '@/hooks/useLive';
import { withDays } from '@/lib/review/days';
import { shortSymbolText } from '@/lib/text/symbol';
import type { StackProps } from '@/ui/navigation/routes';
import { DayHeading } from '@/ui/screens/history/components/DayHeading';
import { TokenFilter } from '@/ui/screens/history/components/TokenFilter';
import { TradeRow } from '@/ui/screens/history/components/TradeRow';
import { styles } from '@/ui/screens/history/styles/TradeListScreen.styles';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { DiscoverPrompt } from '@/ui/shared/components/DiscoverPrompt';
import { Page } from '@/ui/shared/components/Page';
import { RowList } from '@/ui/shared/components/RowList';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';
import { palette } from '@/ui/shared/styles/palette';

const READING = (
  <ActivityIndicator aria-label="Loading" color={palette.muted} style={layout.content} />
);

export function TradeListScreen({ route }: StackProps<'History'>): ReactNode {
  const [token, setToken] = useState(route.params?.token);
  const all = useTradeList(undefined);
  const { entries, damagedPages, hasMore, loadMore } = useTradeList(token);
  const rows = useMemo(() => entries && withDays(entries, hasMore), [entries, hasMore]);
  const hasTraded = useBook(({ counts }) => counts.trades > 0);
  // The rows are drawn first.
  const isFilterDue = useAfterFrame(all.entries !== null, false);

  return (
    <Page title="History" isPushed accessory={<SourceTag />}>
      {hasTraded && (
        <View style={styles.filter}>
          {isFilterDue && all.entries && (
            <TokenFilter
              first={route.params?.token}
              entries={all.entries}
              chosen={token}
              onChoose={setToken}
            />
          )}
        </View>
      )}
      {damagedPages > 0 && (
        <View style={layout.banner}>
          <DamageNotice pages={damagedPages} />
        </View>
      )}
      {rows ? (
        <RowList
          key={token?.tokenAddress}
          data={rows}
          initialNumToRender={8}
          keyExtractor={(row) => (row.kind === 'day' ? row.id : row.trade.id)}
          renderItem={({ item }) =>
            item.kind === 'day' ? <DayHeading day={item} /> : <TradeRow entry={item} />
          }
          onEndReached={hasMore ? loadMore : undefined}
          ListFooterComponent={hasMore ? READING : null}
          ListEmptyComponent={
            <DiscoverPrompt
              title={token ? `No trades in ${shortSymbolText(token)}` : 'No trades yet'}
              detail="Every buy and sell is listed here."
            />
          }
        />
      ) : (
        // The newest pages come at once, but a token's may be far back.
        token && READING
      )}
    </Page>
  );
}
