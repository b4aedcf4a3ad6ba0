import { freshPools } from '@/lib/market/sample/freshPools';
import { listingFor, pairedWithOf } from '@/lib/market/sample/listings';
import { isRugged, logReturnAt } from '@/lib/market/sample/prices';
import { figuresAt, rowFiguresAt } from '@/lib/market/sample/quotes';
import { isSecondPool, lastingPools, listedPools } from '@/lib/market/sample/schedule';
import { HOUR_MS, MINUTE_MS, wrap } from '@/lib/market/sample/time';
import type { SamplePool, Tier } from '@/lib/market/sample/types';
import { isoOf } from '@/lib/text/time';
import type { ChainId, Pool, PoolPage } from '@/types/market';

const PAGE_SIZE = 20;
/** Trending is ranked this often, so that rows do not jump about under a thumb. */
const RANKING_INTERVAL_MS = 10 * MINUTE_MS;
const TRENDING_WINDOW_MS = 6 * HOUR_MS;
/** A fall draws less of a crowd than a rise. */
const FALL_WEIGHT = 0.4;
const MIN_TRENDING_LIQUIDITY_USD = 5000;
/** A move in a larger pool counts for more, so that launches do not take every row. */
const TIER_WEIGHT: Record<Tier, number> = { established: 6, small: 2, launch: 1, fresh: 1 };

function rowAt(pool: SamplePool, atMs: number): Pool {
  const { priceUsd, liquidityUsd, change24h, fetchedAt } = rowFiguresAt(pool, atMs);
  return {
    ...listingFor(pool),
    priceUsd,
    liquidityUsd,
    change24h,
    pairedWith: pairedWithOf(pool),
    pricedAt: fetchedAt,
    createdAt: isoOf(pool.createdAtMs),
  };
}

/** One page, so that a launch cannot push a pool from one page to the next. */
export function newPoolsPage(chainId: ChainId, page: number, atMs: number): PoolPage {
  const pools = page === 1 ? freshPools(chainId, atMs) : [];
  return { pools: pools.map((pool) => rowAt(pool, atMs)), hasMore: false };
}

/** Pages hold fixed slots, and the last holds every fresh pool, so none is repeated or skipped. */
export function allPoolsPage(chainId: ChainId, page: number, atMs: number): PoolPage {
  if (!Number.isInteger(page) || page < 1) return { pools: [], hasMore: false };
  const lasting = lastingPools(chainId, atMs);
  const lastingPages = Math.ceil(lasting.length / PAGE_SIZE);
  if (page > lastingPages) return newPoolsPage(chainId, page - lastingPages, atMs);
  const pools = lasting.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return { pools: pools.map((pool) => rowAt(pool, atMs)), hasMore: true };
}

/** Unreliable feeds never trend, so a Trending row stays tradable for good. */
function mayTrend(pool: SamplePool, atMs: number): boolean {
  const { faultTurn, oddSymbol } = pool.slot;
  return faultTurn === undefined && !oddSymbol && !isSecondPool(pool) && !isRugged(pool, atMs);
}

function attention(pool: SamplePool, atMs: number): number {
  const move = logReturnAt(pool, atMs) - logReturnAt(pool, atMs - TRENDING_WINDOW_MS);
  return (move > 0 ? move : -move * FALL_WEIGHT) * TIER_WEIGHT[pool.slot.tier];
}

export function trendingPools(chainId: ChainId, atMs: number): SamplePool[] {
  const rankedAtMs = atMs - wrap(atMs, RANKING_INTERVAL_MS);
  const ranked = listedPools(chainId, atMs)
    .filter((pool) => mayTrend(pool, atMs))
    .map((pool) => ({ pool, score: attention(pool, rankedAtMs) }))
    .sort((a, b) => b.score - a.score || a.pool.slotIndex - b.pool.slotIndex);
  const trending: SamplePool[] = [];
  for (const { pool } of ranked) {
    const liquidityUsd = figuresAt(pool, rankedAtMs).liquidityUsd ?? 0;
    if (liquidityUsd >= MIN_TRENDING_LIQUIDITY_USD) trending.push(pool);
    if (trending.length === PAGE_SIZE) break;
  }
  // A newcomer's first buy is the first row, and a fresh pool can move too fast for it to fill.
  const lead = trending.find(({ slot }) => slot.tier !== 'fresh');
  return lead ? [lead, ...trending.filter((pool) => pool !== lead)] : trending;
}

export function trendingRows(chainId: ChainId, atMs: number): Pool[] {
  return trendingPools(chainId, atMs).map((pool) => rowAt(pool, atMs));
}
