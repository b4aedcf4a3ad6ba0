import { uniqueBy } from '@/lib/collections';
import { tokenKey } from '@/lib/market/identity';
import { matching } from '@/lib/search/matching';
import type { SearchTerms } from '@/lib/search/query';
import type { Listing } from '@/types/market';

export const MAX_RESULTS = 50;
/** One more than is shown, which tells that there are more. */
export const RESULTS_TO_ASK = MAX_RESULTS + 1;

export interface Results {
  rows: Listing[];
  hasMore: boolean;
}

/** The user's own tokens lead, since a provider may have delisted them and kept their copycats. */
export function resultsOf(
  terms: SearchTerms,
  own: readonly Listing[],
  provided: readonly Listing[]
): Results {
  const mine = terms.flatMap((term) => matching(own, term));
  const rows = uniqueBy([...mine, ...provided], tokenKey);
  return {
    rows: rows.slice(0, MAX_RESULTS),
    hasMore: Math.max(rows.length, provided.length) > MAX_RESULTS,
  };
}
