import { sampleMarket } from '@testing/market/sampleMarket';
import type { ChainId, Pool } from '@/types/market';

/** Needs Jest's fake timers. */
export function setClock(at: number | string): void {
  jest.setSystemTime(new Date(at));
}

/** Every page of All Pools, as a user who keeps tapping "Load more" would see them. */
export async function loadAllPools(chainId: ChainId, betweenPages?: () => void): Promise<Pool[]> {
  const rows: Pool[] = [];
  for (let page = 1; ; page++) {
    const { pools, hasMore } = await sampleMarket.listPools(chainId, 'all', page);
    rows.push(...pools);
    if (!hasMore) return rows;
    betweenPages?.();
  }
}
