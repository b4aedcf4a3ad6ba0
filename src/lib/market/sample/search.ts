import { CHAIN_IDS } from '@/constants/chains';
import { uniqueBy } from '@/lib/collections';
import { tokenKey } from '@/lib/market/identity';
import { readAddress } from '@/lib/market/sample/addresses';
import { captionOf, listingFor } from '@/lib/market/sample/listings';
import { isSecondPool, listedPools, poolById } from '@/lib/market/sample/schedule';
import { addressTester, byRank, captionRanker } from '@/lib/search/matching';
import { RESULTS_TO_ASK } from '@/lib/search/results';
import type { Listing } from '@/types/market';

/** A whole address finds its pool whether or not it is still listed. */
export function searchAt(query: string, atMs: number): Listing[] {
  const term = query.trim();
  for (const chainId of CHAIN_IDS) {
    const found = readAddress(chainId, term);
    if (found) return [listingFor(poolById(found.id))];
  }

  // Slot order across the chains keeps one of them from filling a long result.
  const pools = CHAIN_IDS.flatMap((chainId) => listedPools(chainId, atMs)).sort(
    (a, b) => a.slotIndex - b.slotIndex
  );
  const rankOf = captionRanker(term);
  const named = byRank(pools, (pool) => (isSecondPool(pool) ? null : rankOf(captionOf(pool))));
  const hasAddress = addressTester(term);
  // Addresses are slow to work out, so they are tried only when no name fits.
  if (named.length > 0 || !hasAddress) return named.slice(0, RESULTS_TO_ASK).map(listingFor);
  return uniqueBy(pools.map(listingFor).filter(hasAddress), tokenKey);
}
