import { uniqueBy } from '@/lib/collections';
import { tokenKey } from '@/lib/market/identity';
import type { Listing } from '@/types/market';

const ROWS_PER_GROUP = 5;

export interface Suggestion {
  listing: Listing;
  /** Set on the first of each group. */
  heading: string | null;
}

/** The first few tokens under each heading. A token shows once, under its first. */
export function suggestionsOf(groups: Record<string, readonly Listing[]>): Suggestion[] {
  const shown = new Set<string>();
  return Object.entries(groups).flatMap(([heading, listings]) =>
    uniqueBy(listings, tokenKey)
      .filter((listing) => !shown.has(tokenKey(listing)))
      .slice(0, ROWS_PER_GROUP)
      .map((listing, index) => {
        shown.add(tokenKey(listing));
        return { listing, heading: index === 0 ? heading : null };
      })
  );
}
