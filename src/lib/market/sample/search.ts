import { CHAIN_IDS } from '@/constants/chains';
import { readAddress } from '@/lib/market/sample/addresses';
import { type Caption, captionOf, listingFor } from '@/lib/market/sample/listings';
import { isSecondPool, listedPools, poolById } from '@/lib/market/sample/schedule';
import type { SamplePool } from '@/lib/market/sample/types';
import type { Listing } from '@/types/market';

const MAX_RESULTS = 50;

/** Lower is closer; null is no match. Both needles are lower case. */
function matchRank(caption: Caption, symbolNeedle: string, nameNeedle: string): number | null {
  const symbol = caption.symbol.toLowerCase();
  if (symbol === symbolNeedle) return 0;
  if (symbol.startsWith(symbolNeedle)) return 1;
  if (symbol.includes(symbolNeedle)) return 2;
  return caption.name.toLowerCase().includes(nameNeedle) ? 3 : null;
}

function poolsByCaption(text: string, atMs: number): SamplePool[] {
  const nameNeedle = text.toLowerCase();
  const symbolNeedle = nameNeedle.replace(/^\$/, '');
  if (symbolNeedle === '') return [];
  const matches: { pool: SamplePool; rank: number; order: number }[] = [];
  for (const chainId of CHAIN_IDS) {
    for (const pool of listedPools(chainId, atMs)) {
      const rank = isSecondPool(pool) ? null : matchRank(captionOf(pool), symbolNeedle, nameNeedle);
      if (rank !== null) matches.push({ pool, rank, order: matches.length });
    }
  }
  // Slot order within a rank keeps one chain from filling a long result.
  return matches
    .sort((a, b) => a.rank - b.rank || a.pool.slotIndex - b.pool.slotIndex || a.order - b.order)
    .slice(0, MAX_RESULTS)
    .map(({ pool }) => pool);
}

/** An address finds its pool whether or not it is still listed. */
export function searchAt(query: string, atMs: number): Listing[] {
  const text = query.trim();
  for (const chainId of CHAIN_IDS) {
    const found = readAddress(chainId, text);
    if (found) return [listingFor(poolById(found.id))];
  }
  return poolsByCaption(text, atMs).map(listingFor);
}
