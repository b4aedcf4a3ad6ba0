import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SEARCH_LENGTH } from '@/constants/limits';
import { useOnline } from '@/hooks/useLive';
import { searchLengthProblem, useSearch } from '@/hooks/useSearch';
import { poolKey } from '@/lib/market/identity';
import { faultOf } from '@/lib/market/marketData';
import { shortAddress } from '@/lib/text/address';
import type { Listing } from '@/types/market';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { ListNotice } from '@/ui/shared/connected/ListNotice';
import { Placeholder } from '@/ui/shared/components/Placeholder';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { RowList } from '@/ui/shared/components/RowList';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  text: string;
  onClear(text: ''): void;
}

const ResultRow = memo(function ResultRow({ listing }: { listing: Listing }): ReactNode {
  const address = shortAddress(listing.tokenAddress);
  return (
    <TokenTap testID="search-row" listing={listing}>
      <RowFrame pool={listing} lines={[{ left: listing.name, right: address }]} />
    </TokenTap>
  );
});

export const SearchResults = memo(function SearchResults({ text, onClear }: Props): ReactNode {
  const online = useOnline();
  const { data: found, error, isLoading, refetch } = useSearch(text);
  const problem = searchLengthProblem(text);
  const fault = online ? (error ? faultOf(error) : found?.fault) : 'offline';
  const clear = { label: 'Clear search', onPress: () => onClear('') };

  if (problem === 'short') {
    return (
      <BlankPanel
        title="Search all chains"
        detail={`Type ${SEARCH_LENGTH.min} or more characters, or paste an address.`}
      />
    );
  }
  if (problem === 'long') {
    return (
      <BlankPanel
        title="That search is too long"
        detail={`Use ${SEARCH_LENGTH.max} characters at most.`}
        action={clear}
      />
    );
  }
  return (
    <>
      {fault && (
        <View style={layout.banner}>
          <ListNotice fault={fault} fetchedAtMs={found?.fetchedAtMs ?? null} onRetry={refetch} />
        </View>
      )}
      {isLoading && <Placeholder />}
      {found && (
        <RowList
          key={text}
          data={found.data}
          keyExtractor={poolKey}
          renderItem={({ item }) => <ResultRow listing={item} />}
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <BlankPanel
              title="No results"
              detail="Check the spelling, or paste the whole address."
              action={clear}
            />
          }
        />
      )}
    </>
  );
});
