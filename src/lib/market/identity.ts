import { CHAINS } from '@/constants/chains';
import { symbolKey } from '@/lib/text/symbol';
import type { ChainId, Listing, PoolRef } from '@/types/market';

/** The form in which two addresses on one chain are compared. */
export function comparableAddress(chainId: ChainId, address: string): string {
  return CHAINS[chainId].evm ? address.toLowerCase() : address;
}

export function tokenKey({
  chainId,
  tokenAddress,
}: Pick<PoolRef, 'chainId' | 'tokenAddress'>): string {
  return `${chainId}:${comparableAddress(chainId, tokenAddress)}`;
}

export function poolKey({
  chainId,
  pairAddress,
}: Pick<PoolRef, 'chainId' | 'pairAddress'>): string {
  return `${chainId}:${comparableAddress(chainId, pairAddress)}`;
}

/** Strips a larger record down to the fields that name its pool. */
export function poolRefOf({ chainId, tokenAddress, pairAddress, symbol }: PoolRef): PoolRef {
  return { chainId, tokenAddress, pairAddress, symbol };
}

export function listingOf(record: Listing): Listing {
  return { ...poolRefOf(record), name: record.name };
}

/** True for a different token with the same symbol. */
export function sharesSymbol(pool: PoolRef, other: PoolRef): boolean {
  const key = symbolKey(pool.symbol);
  return key !== '' && key === symbolKey(other.symbol) && tokenKey(pool) !== tokenKey(other);
}
