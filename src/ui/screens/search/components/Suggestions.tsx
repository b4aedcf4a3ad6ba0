import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FIRST_LIST, usePoolList } from '@/hooks/usePoolList';
import { useOwnTokens } from '@/hooks/useSearch';
import { tokenKey } from '@/lib/market/identity';
import { suggestionsOf } from '@/lib/search/suggestions';
import { ResultRow } from '@/ui/screens/search/components/ResultRow';
import { SearchHint } from '@/ui/screens/search/components/SearchHint';
import { RowList } from '@/ui/shared/components/RowList';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';

/** What an empty search offers. */
export function Suggestions(): ReactNode {
  const { held, watched } = useOwnTokens();
  const trending = usePoolList(FIRST_LIST.chain, FIRST_LIST.segment).rows ?? [];
  const rows = suggestionsOf({
    Held: held,
    Watched: watched,
    Trending: trending.map(({ pool }) => pool),
  });
  return (
    <RowList
      data={rows}
      keyExtractor={({ listing }) => tokenKey(listing)}
      renderItem={({ item: { heading, listing } }) => (
        <>
          {heading && (
            <View style={layout.banner}>
              <SectionHeading text={heading} />
            </View>
          )}
          <ResultRow listing={listing} />
        </>
      )}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={SearchHint}
    />
  );
}
