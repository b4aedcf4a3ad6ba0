import type { ChainId } from '@/types/market';

/** The tiers whose slots are never empty. */
export type LastingTier = 'established' | 'small' | 'launch';
export type Tier = LastingTier | 'fresh';

type OddSymbol = 'long' | 'emoji' | 'cjk' | 'rtl';

/** A place that hosts one pool after another. Each fresh pool draws these figures for itself. */
export interface Slot {
  tier: Tier;
  /** The mean time from one pool to the next. For a fresh pool, its life if no rug ends it. */
  periodDays: number;
  /** The pool's own volatility, apart from the shared market factor. */
  hourlySd: number;
  /** The opening quote, which each pool varies a little. Null where the feed omits the figure. */
  priceUsd: number;
  liquidityUsd: number | null;
  fdvUsd: number | null;
  oddSymbol?: OddSymbol;
  /** Set on a second pool: the index of the slot whose token it trades. */
  secondPoolOf?: number;
  /** Set on an unreliable feed: its place in the rota of faults. */
  faultTurn?: number;
}

export type LastingSlot = Slot & { tier: LastingTier };

export interface ChainSnapshot {
  seed: number;
  /** What a token's main pool and its second pool are paired with. */
  pairedWith: { main: string; second: string };
  slots: LastingSlot[];
}

export interface NameMaterial {
  heads: string[];
  tails: string[];
  mascots: string[];
  oddSymbols: Record<OddSymbol, string[]>;
}

export interface Snapshot {
  names: NameMaterial;
  chains: Record<ChainId, ChainSnapshot>;
  /** One seed for each block of the shared market factor. */
  factorSeeds: number[];
}

/** All that an address encodes, and all that is needed to rebuild a pool. */
export interface PoolId {
  chainId: ChainId;
  slotIndex: number;
  /** Counts the slot's pools from 1970; negative before then. */
  generation: number;
}

export interface SamplePool extends PoolId {
  slot: Slot;
  /** The slot of the token's main pool. Two pools of one token share it and all that follows. */
  tokenSlotIndex: number;
  tokenSeed: number;
  createdAtMs: number;
  listedAtMs: number;
  /** When trading dries up, which for a rugged pool is the moment of the collapse. */
  endsAtMs: number;
  delistedAtMs: number;
  rugs: boolean;
}
