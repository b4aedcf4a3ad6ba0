import { CHAIN_IDS } from '@/constants/chains';
import { freshPoolByNumber, lastDueAt } from '@/lib/market/sample/freshPools';
import { itemAt } from '@/lib/market/sample/portableMath';
import { priceAt } from '@/lib/market/sample/prices';
import { figuresAt } from '@/lib/market/sample/quotes';
import { HOUR_MS, MINUTE_MS } from '@/lib/market/sample/time';
import type { SamplePool } from '@/lib/market/sample/types';
import { mean, median, standardDeviation } from '@testing/market/statistics';
import type { ChainId } from '@/types/market';

const { floor, log, max, min, sqrt } = Math;

/** These are choices: no minute prices of real launches were at hand. */
export const LAUNCH_BANDS = {
  'fresh mean gap on Solana, minutes': [4.5, 5.5],
  'fresh longest gap on any chain, minutes': [0, 20],
  'fresh shortest listing, minutes': [20, Infinity],
  'fresh longest listing, hours': [6, 12],
  'fresh SD': [0.35, 0.7],
  'fresh rugs': [0.45, 0.55],
  'fresh rugs in the first 10 minutes': [0.01, 0.25],
  'fresh rugs in the first hour': [0.25, 1],
  'fresh opening liquidity of $3,000 to $40,000': [0.9, 1],
} as const;

/** Volatility is read from every eleventh pool, to keep this quick. */
const READ_EVERY = 11;

/** The launches due in a span, oldest first. */
export function launchesIn(chainId: ChainId, fromMs: number, toMs: number): SamplePool[] {
  const first = lastDueAt(chainId, fromMs);
  return Array.from({ length: lastDueAt(chainId, toMs) - first }, (_, index) =>
    freshPoolByNumber(chainId, first + index)
  );
}

function gapsMs(pools: SamplePool[]): number[] {
  return pools.slice(1).map((pool, index) => pool.createdAtMs - itemAt(pools, index).createdAtMs);
}

const liveMs = (pool: SamplePool): number => pool.endsAtMs - pool.createdAtMs;

/** From each minute's log return until the pool ends, a rug left out, scaled to an hour. */
function hourlySd(pool: SamplePool): number {
  const prices = Array.from({ length: floor((liveMs(pool) - 1) / MINUTE_MS) + 1 }, (_, minute) =>
    log(+priceAt(pool, pool.createdAtMs + minute * MINUTE_MS))
  );
  const returns = prices.slice(1).map((price, minute) => price - itemAt(prices, minute));
  return standardDeviation(returns) * sqrt(60);
}

export function shareOf<Item>(items: Item[], holds: (item: Item) => boolean): number {
  return items.filter(holds).length / items.length;
}

export function measureLaunches(
  fromMs: number,
  toMs: number
): Record<keyof typeof LAUNCH_BANDS, number> {
  const byChain = CHAIN_IDS.map((chainId) => launchesIn(chainId, fromMs, toMs));
  const pools = byChain.flat();
  const rugged = pools.filter((pool) => pool.rugs);
  const listingsMs = pools.map((pool) => pool.delistedAtMs - pool.listedAtMs);
  const read = pools.filter(
    (pool, index) => index % READ_EVERY === 0 && liveMs(pool) > 10 * MINUTE_MS
  );
  const liquidities = pools.map((pool) => figuresAt(pool, pool.createdAtMs).liquidityUsd ?? 0);
  return {
    'fresh mean gap on Solana, minutes':
      mean(gapsMs(launchesIn('solana', fromMs, toMs))) / MINUTE_MS,
    'fresh longest gap on any chain, minutes': max(...byChain.flatMap(gapsMs)) / MINUTE_MS,
    'fresh shortest listing, minutes': min(...listingsMs) / MINUTE_MS,
    'fresh longest listing, hours': max(...listingsMs) / HOUR_MS,
    'fresh SD': median(read.map(hourlySd)),
    'fresh rugs': rugged.length / pools.length,
    'fresh rugs in the first 10 minutes': shareOf(rugged, (pool) => liveMs(pool) <= 10 * MINUTE_MS),
    'fresh rugs in the first hour': shareOf(rugged, (pool) => liveMs(pool) <= HOUR_MS),
    'fresh opening liquidity of $3,000 to $40,000': shareOf(
      liquidities,
      (usd) => usd >= 3000 && usd <= 40_000
    ),
  };
}
