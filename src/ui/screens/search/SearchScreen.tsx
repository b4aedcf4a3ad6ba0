import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { QueryField } from '@/ui/screens/search/components/QueryField';
import { SearchResults } from '@/ui/screens/search/components/SearchResults';
import { Page } from '@/ui/shared/components/Page';
import { SourceTag } from '@/ui/shared/connected/SourceTag';

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [text] = useDebounce(typed.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Page title="Search" accessory={<SourceTag />}>
      <QueryField text={typed} onChange={setTyped} />
      <SearchResults text={text} onClear={setTyped} />
    </Page>
  );
}
