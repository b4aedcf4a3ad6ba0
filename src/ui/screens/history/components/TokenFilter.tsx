import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SEARCH_LENGTH } from '@/constants/limits';
import { useTradedTokens } from '@/hooks/useHistory';
import { uniqueBy } from '@/lib/collections';
import { tokenKey } from '@/lib/market/identity';
import { matching } from '@/lib/search/matching';
import { searchTermsOf } from '@/lib/search/query';
import { distinctCaptions } from '@/lib/text/captions';
import type { TradeEntry } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { ChipRow } from '@/ui/shared/components/ChipRow';
import { Field } from '@/ui/shared/components/Field';
import { IconButton } from '@/ui/shared/components/IconButton';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  /** The token that History was opened for. */
  first: PoolRef | undefined;
  /** Their tokens are offered until all are known. */
  entries: TradeEntry[];
  chosen: PoolRef | undefined;
  onChoose(token: PoolRef | undefined): void;
}

const ALL = 'all';
/** More tokens than this are easier to type than to scroll through. */
const FEW_TOKENS = 6;

function matches(tokens: PoolRef[], typed: string): PoolRef[] {
  if (typed.trim() === '') return tokens;
  const terms = searchTermsOf(typed);
  const listings = tokens.map((token) => ({ ...token, name: '' }));
  const asked = terms.ok ? terms.value : [typed.slice(0, SEARCH_LENGTH.max)];
  return asked.flatMap((term) => matching(listings, term));
}

export function TokenFilter({ first, entries, chosen, onChoose }: Props): ReactNode {
  const traded = useTradedTokens();
  const [typed, setTyped] = useState<string | null>(null);
  const [lead, setLead] = useState(first);
  const tokens = useMemo(
    () =>
      uniqueBy(
        [...(lead ? [lead] : []), ...(traded ?? entries.map(({ trade }) => trade))],
        tokenKey
      ),
    [lead, traded, entries]
  );
  const captions = useMemo(
    () => new Map(distinctCaptions(tokens).map(({ key, text }) => [key, text])),
    [tokens]
  );
  const found = useMemo(
    () => [...new Set(matches(tokens, typed ?? '').map(tokenKey))],
    [tokens, typed]
  );

  function choose(key: string): void {
    const token = tokens.find((each) => tokenKey(each) === key);
    onChoose(token);
    // A token that was found by typing moves to the front, where its chip stays in view.
    if (typed !== null && token) setLead(token);
    setTyped(null);
  }

  return (
    <>
      {typed !== null && (
        <View style={layout.gutter}>
          <Field
            testID="history-find-input"
            label="Find a token by symbol or address"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
            error={found.length === 0 && traded ? 'You have traded no such token' : undefined}
          />
        </View>
      )}
      <View style={layout.row}>
        <View style={layout.fill}>
          <ChipRow
            key={typed ?? 'closed'}
            label="Filter by token"
            options={[ALL, ...found].map((key) => ({ key, text: captions.get(key) ?? 'All' }))}
            chosen={chosen ? tokenKey(chosen) : ALL}
            onChoose={choose}
          />
        </View>
        {tokens.length > FEW_TOKENS && (
          <IconButton
            testID="history-find"
            icon={typed === null ? 'search' : 'x'}
            size={18}
            tone="mint"
            label={typed === null ? 'Find a token' : 'Stop finding'}
            onPress={() => setTyped(typed === null ? '' : null)}
          />
        )}
      </View>
    </>
  );
}
