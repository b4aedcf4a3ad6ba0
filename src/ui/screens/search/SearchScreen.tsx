import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS, SEARCH_LENGTH } from '@/constants/limits';
import { searchTermsOf, type SearchTerms } from '@/lib/search/query';
import { QueryField } from '@/ui/screens/search/components/QueryField';
import { SearchHint } from '@/ui/screens/search/components/SearchHint';
import { SearchResults } from '@/ui/screens/search/components/SearchResults';
import { Suggestions } from '@/ui/screens/search/components/Suggestions';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';
import { Page } from '@/ui/shared/components/Page';
import { SourceTag } from '@/ui/shared/connected/SourceTag';

/** Stands for the terms until the typing has paused. */
const NOT_YET: SearchTerms = [''];

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const clear = useCallback(() => setTyped(''), []);
  const query = useMemo(() => searchTermsOf(typed), [typed]);
  const [settled] = useDebounce(query, SEARCH_DEBOUNCE_MS);

  function body(): ReactNode {
    if (typed.trim() === '') return <Suggestions />;
    if (query.ok)
      return <SearchResults terms={settled.ok ? settled.value : NOT_YET} onClear={clear} />;
    if (query.refusal === 'short') return <SearchHint />;
    return (
      <BlankPanel
        title="That search is too long"
        detail={`Use ${SEARCH_LENGTH.max} characters at most.`}
        action={{ label: 'Clear search', onPress: clear }}
      />
    );
  }

  return (
    <Page title="Search" accessory={<SourceTag />}>
      <QueryField text={typed} onChange={setTyped} />
      {body()}
    </Page>
  );
}
