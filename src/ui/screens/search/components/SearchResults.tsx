import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSearch } from '@/hooks/useSearch';
import { poolKey } from '@/lib/market/identity';
import type { SearchTerms } from '@/lib/search/query';
import { MAX_RESULTS } from '@/lib/search/results';
import { ResultRow } from '@/ui/screens/search/components/ResultRow';
import { AppText } from '@/ui/shared/components/AppText';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { Placeholder } from '@/ui/shared/components/Placeholder';
import { RowList } from '@/ui/shared/components/RowList';
import { ListNotice } from '@/ui/shared/connected/ListNotice';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  terms: SearchTerms;
  onClear(): void;
}

export const SearchResults = memo(function SearchResults({ terms, onClear }: Props): ReactNode {
  const { rows, hasMore, reply, fault, isLoading, retry } = useSearch(terms);
  if (!terms[0] || (isLoading && rows.length === 0 && !fault)) return <Placeholder />;
  return (
    <>
      {fault && (
        <View style={layout.banner}>
          <ListNotice fault={fault} fetchedAtMs={reply?.fetchedAtMs} onRetry={retry} />
        </View>
      )}
      {hasMore && (
        <AppText variant="caption" tone="muted" style={layout.banner}>
          {`Showing the first ${MAX_RESULTS}. There are more matches: type more to narrow them.`}
        </AppText>
      )}
      <RowList
        key={terms.join(' ')}
        data={rows}
        keyExtractor={poolKey}
        renderItem={({ item }) => <ResultRow listing={item} />}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          reply && (
            <BlankPanel
              title="No results"
              detail="Check the spelling, or paste the whole address."
              action={{ label: 'Clear search', onPress: onClear }}
            />
          )
        }
        ListFooterComponent={isLoading ? <Placeholder /> : null}
      />
    </>
  );
});
