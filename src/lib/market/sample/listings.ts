import { addressOf } from '@/lib/market/sample/addresses';
import { snapshot } from '@/lib/market/sample/bundled';
import { DRAW } from '@/lib/market/sample/draws';
import { freshCaption } from '@/lib/market/sample/freshNames';
import { launchNumberOf } from '@/lib/market/sample/freshPools';
import { pick } from '@/lib/market/sample/portableMath';
import { isSecondPool } from '@/lib/market/sample/schedule';
import type { SamplePool } from '@/lib/market/sample/types';
import type { Listing } from '@/types/market';

export type Caption = Pick<Listing, 'symbol' | 'name'>;

/** There are few enough stems that many tokens share a symbol, as copycats do. */
export function captionOf(pool: SamplePool): Caption {
  const { tokenSeed, slot, chainId } = pool;
  if (slot.tier === 'fresh')
    return freshCaption(snapshot.chains[chainId].seed, launchNumberOf(pool));
  const { heads, tails, mascots, oddSymbols } = snapshot.names;
  const stem = pick(tokenSeed, DRAW.head, heads) + pick(tokenSeed, DRAW.tail, tails);
  return {
    symbol: slot.oddSymbol
      ? pick(tokenSeed, DRAW.oddSymbol, oddSymbols[slot.oddSymbol])
      : stem.toUpperCase(),
    name: `${stem} ${pick(tokenSeed, DRAW.mascot, mascots)}`,
  };
}

export function listingFor(pool: SamplePool): Listing {
  const { chainId, tokenSlotIndex, generation } = pool;
  return {
    chainId,
    tokenAddress: addressOf('token', { chainId, slotIndex: tokenSlotIndex, generation }),
    pairAddress: addressOf('pair', pool),
    ...captionOf(pool),
  };
}

export function pairedWithOf(pool: SamplePool): string {
  const { main, second } = snapshot.chains[pool.chainId].pairedWith;
  return isSecondPool(pool) ? second : main;
}
