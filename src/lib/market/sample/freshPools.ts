import { snapshot } from '@/lib/market/sample/bundled';
import { DRAW } from '@/lib/market/sample/draws';
import { isStaple, STAPLE_CYCLE } from '@/lib/market/sample/freshNames';
import { between, hash, logarithm, logBetween, uniform } from '@/lib/market/sample/portableMath';
import { DAY_MS, HOUR_MS, MINUTE_MS, TICK_MS, tickFrom, wrap } from '@/lib/market/sample/time';
import type { PoolId, SamplePool, Slot } from '@/lib/market/sample/types';
import type { ChainId } from '@/types/market';

const { floor, min } = Math;

/** Launches take the fresh slots in turn, and each slot comes round again after the longest life. */
const MAX_LIFE_MS = 12 * HOUR_MS;
const LAUNCH_GAP_MS: Record<ChainId, number> = {
  solana: 5 * MINUTE_MS,
  base: 15 * MINUTE_MS,
  ethereum: 15 * MINUTE_MS,
  bsc: 15 * MINUTE_MS,
};
const MAX_LATENESS_MS = 4.5 * MINUTE_MS;
/** Long enough for Solana always to list four pools under an hour old, rugged or not. */
const MIN_LIFE_MS = 25 * MINUTE_MS;
/** Until the next Solana launch of the same staple is sure to be listed. */
const MIN_STAPLE_LIFE_MS = (STAPLE_CYCLE + 1) * LAUNCH_GAP_MS.solana;
/** Every moment is as likely as any other, so having lasted says nothing about what is next. */
const MEAN_TIME_TO_RUG_MS = 3.8 * HOUR_MS;
const SUPPLY = 1e9;

const firstSlotOf = (chainId: ChainId): number => snapshot.chains[chainId].slots.length;

export const freshSlotCount = (chainId: ChainId): number => MAX_LIFE_MS / LAUNCH_GAP_MS[chainId];

/** Counts a chain's fresh launches from 1970. */
export function launchNumberOf({ chainId, slotIndex, generation }: PoolId): number {
  return generation * freshSlotCount(chainId) + slotIndex - firstSlotOf(chainId);
}

const onTick = (atMs: number): number => tickFrom(atMs) * TICK_MS;

function slotOf(tokenSeed: number, lifeMs: number): Slot {
  const liquidityUsd = logBetween(tokenSeed, DRAW.liquidity, 4000, 28_000);
  const fdvUsd = liquidityUsd * between(tokenSeed, DRAW.valuation, 1, 4);
  return {
    tier: 'fresh',
    periodDays: lifeMs / DAY_MS,
    hourlySd: between(tokenSeed, DRAW.hourlySd, 0.45, 0.6),
    priceUsd: fdvUsd / SUPPLY,
    liquidityUsd,
    fdvUsd,
  };
}

export function freshPoolByNumber(chainId: ChainId, launchNumber: number): SamplePool {
  const slotCount = freshSlotCount(chainId);
  const slotIndex = firstSlotOf(chainId) + wrap(launchNumber, slotCount);
  const generation = floor(launchNumber / slotCount);
  const tokenSeed = hash(hash(snapshot.chains[chainId].seed, slotIndex), generation);
  const dueMs = launchNumber * LAUNCH_GAP_MS[chainId];
  const createdAtMs = onTick(dueMs + between(tokenSeed, DRAW.lateness, 0, MAX_LATENESS_MS));
  const minLifeMs = isStaple(launchNumber) ? MIN_STAPLE_LIFE_MS : MIN_LIFE_MS;
  const lifeMs = onTick(logBetween(tokenSeed, DRAW.life, minLifeMs, MAX_LIFE_MS - MAX_LATENESS_MS));
  const untilRugMs = onTick(-logarithm(uniform(tokenSeed, DRAW.rugs)) * MEAN_TIME_TO_RUG_MS);
  return {
    chainId,
    slotIndex,
    generation,
    slot: slotOf(tokenSeed, lifeMs),
    tokenSlotIndex: slotIndex,
    tokenSeed,
    createdAtMs,
    listedAtMs: createdAtMs,
    endsAtMs: createdAtMs + min(lifeMs, untilRugMs),
    delistedAtMs: createdAtMs + min(lifeMs, untilRugMs + minLifeMs),
    rugs: untilRugMs < lifeMs,
  };
}

function ifListed(chainId: ChainId, launchNumber: number, atMs: number): SamplePool | null {
  const pool = freshPoolByNumber(chainId, launchNumber);
  return pool.listedAtMs <= atMs && atMs < pool.delistedAtMs ? pool : null;
}

export const lastDueAt = (chainId: ChainId, atMs: number): number =>
  floor(atMs / LAUNCH_GAP_MS[chainId]);

export function freshPoolInSlot(
  chainId: ChainId,
  slotIndex: number,
  atMs: number
): SamplePool | null {
  const lastDue = lastDueAt(chainId, atMs);
  const back = wrap(lastDue - (slotIndex - firstSlotOf(chainId)), freshSlotCount(chainId));
  return ifListed(chainId, lastDue - back, atMs);
}

/** The fresh pools listed on a chain, newest first. A collapsed one stays for a while. */
export function freshPools(chainId: ChainId, atMs: number): SamplePool[] {
  const lastDue = lastDueAt(chainId, atMs);
  return Array.from({ length: freshSlotCount(chainId) }, (_, back) =>
    ifListed(chainId, lastDue - back, atMs)
  ).filter((pool) => pool !== null);
}
