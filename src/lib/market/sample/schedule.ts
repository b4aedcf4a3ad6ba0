import { snapshot } from '@/lib/market/sample/bundled';
import { DRAW } from '@/lib/market/sample/draws';
import {
  freshPoolByNumber,
  freshPoolInSlot,
  freshPools,
  freshSlotCount,
  launchNumberOf,
} from '@/lib/market/sample/freshPools';
import { between, hash, itemAt, uniform } from '@/lib/market/sample/portableMath';
import { DAY_MS, HOUR_MS } from '@/lib/market/sample/time';
import type { LastingSlot, LastingTier, PoolId, SamplePool } from '@/lib/market/sample/types';
import type { ChainId } from '@/types/market';

const { floor } = Math;

const TIERS: Record<LastingTier, { ageAtListingMs: number; rugChance: number }> = {
  established: { ageAtListingMs: 120 * DAY_MS, rugChance: 0 },
  small: { ageAtListingMs: 4 * DAY_MS, rugChance: 0.15 },
  launch: { ageAtListingMs: 0, rugChance: 0.3 },
};

/** Each listing is late by up to this share of a period, so lives run from 0.4 to 1.6 periods. */
const MAX_LATENESS = 0.6;
/** A rugged pool stays in the lists for up to this long. */
const MAX_RUG_NOTICE_MS = 6 * HOUR_MS;

interface Timetable {
  slot: LastingSlot;
  tokenSlotIndex: number;
  seed: number;
  periodMs: number;
  /** In periods; keeps the slots from turning over together. */
  offset: number;
}

function timetableOf(chainId: ChainId, slotIndex: number): Timetable {
  const chain = snapshot.chains[chainId];
  const slot = itemAt(chain.slots, slotIndex);
  const tokenSlotIndex = slot.secondPoolOf ?? slotIndex;
  return {
    slot,
    tokenSlotIndex,
    seed: hash(chain.seed, tokenSlotIndex),
    periodMs: slot.periodDays * DAY_MS,
    offset: uniform(~chain.seed, tokenSlotIndex),
  };
}

function listingMs({ seed, periodMs, offset }: Timetable, generation: number): number {
  return floor((generation + offset + MAX_LATENESS * uniform(~seed, generation)) * periodMs);
}

function lastingPoolById({ chainId, slotIndex, generation }: PoolId): SamplePool {
  const timetable = timetableOf(chainId, slotIndex);
  const { slot, tokenSlotIndex } = timetable;
  const { ageAtListingMs, rugChance } = TIERS[slot.tier];
  const tokenSeed = hash(timetable.seed, generation);
  const listedAtMs = listingMs(timetable, generation);
  const delistedAtMs = listingMs(timetable, generation + 1);
  // A collapse behind a faulty feed would let a holder exit at the price from before it.
  const rugs = slot.faultTurn === undefined && uniform(tokenSeed, DRAW.rugs) < rugChance;
  const noticeMs = rugs ? floor(between(tokenSeed, DRAW.rugNotice, 0, MAX_RUG_NOTICE_MS)) : 0;
  return {
    chainId,
    slotIndex,
    generation,
    slot,
    tokenSlotIndex,
    tokenSeed,
    createdAtMs: listedAtMs - ageAtListingMs,
    listedAtMs,
    endsAtMs: delistedAtMs - noticeMs,
    delistedAtMs,
    rugs,
  };
}

/** The lasting slots come first, then the fresh ones. */
export function slotCount(chainId: ChainId): number {
  return snapshot.chains[chainId].slots.length + freshSlotCount(chainId);
}

export function poolById(id: PoolId): SamplePool {
  const isFresh = id.slotIndex >= snapshot.chains[id.chainId].slots.length;
  return isFresh ? freshPoolByNumber(id.chainId, launchNumberOf(id)) : lastingPoolById(id);
}

export function poolInSlot(chainId: ChainId, slotIndex: number, atMs: number): SamplePool {
  const timetable = timetableOf(chainId, slotIndex);
  const due = floor(atMs / timetable.periodMs - timetable.offset);
  const generation = atMs < listingMs(timetable, due) ? due - 1 : due;
  return lastingPoolById({ chainId, slotIndex, generation });
}

/** The pool in each slot that is never empty, in slot order. */
export function lastingPools(chainId: ChainId, atMs: number): SamplePool[] {
  return snapshot.chains[chainId].slots.map((_, index) => poolInSlot(chainId, index, atMs));
}

/** Null for an empty slot, and for one that the chain lacks. */
export function listedInSlot(chainId: ChainId, slotIndex: number, atMs: number): SamplePool | null {
  if (slotIndex < snapshot.chains[chainId].slots.length)
    return poolInSlot(chainId, slotIndex, atMs);
  return slotIndex < slotCount(chainId) ? freshPoolInSlot(chainId, slotIndex, atMs) : null;
}

export function listedPools(chainId: ChainId, atMs: number): SamplePool[] {
  return [...lastingPools(chainId, atMs), ...freshPools(chainId, atMs)];
}

export function isSecondPool(pool: SamplePool): boolean {
  return pool.slotIndex !== pool.tokenSlotIndex;
}
