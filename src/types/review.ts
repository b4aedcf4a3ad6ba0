import type { PoolRef } from '@/types/market';
import type { Trade } from '@/types/records';

/** What Review needs of a trade, with its decimal arithmetic already done. */
export interface BriefTrade {
  id: string;
  pool: PoolRef;
  /** Never before the previous trade of its trip, even if the clock was set back. */
  atMs: number;
  /** Negative for a buy. */
  cashCents: number;
  /** Null for a buy. */
  realizedCents: number | null;
  feeCents: number;
  slippageCents: number;
  /** What is held of the token after it. */
  heldQty: string;
  hasStop: boolean;
  trigger: Trade['trigger'];
}

/** From the buy that opens a position to the sell that empties it, or to its latest trade. */
export interface Trip {
  trades: readonly BriefTrade[];
  first: BriefTrade;
  last: BriefTrade;
  isOpen: boolean;
  spentCents: bigint;
  proceedsCents: bigint;
  /** Once it is closed this is its result, proceeds less spend. */
  realizedCents: bigint;
  hasStop: boolean;
}

export interface EquityPoint {
  atMs: number;
  equityCents: bigint;
}
