import { FAULT_TURNS } from '@/lib/market/sample/feeds';
import { between, exponential, hash, itemAt } from '@/lib/market/sample/portableMath';
import type { LastingSlot, LastingTier } from '@/lib/market/sample/types';

type Range = [low: number, high: number];

interface TierRanges {
  periodDays: Range;
  hourlySd: Range;
  /** These two are powers of ten. */
  priceUsd: Range;
  liquidityUsd: Range;
  fdvToLiquidity: Range;
}

const RANGES: Record<LastingTier, TierRanges> = {
  established: {
    periodDays: [700, 1200],
    hourlySd: [0.0065, 0.011],
    priceUsd: [-5, 1],
    liquidityUsd: [6.3, 7.4],
    fdvToLiquidity: [25, 90],
  },
  small: {
    periodDays: [35, 100],
    hourlySd: [0.04, 0.075],
    priceUsd: [-5.5, -0.5],
    liquidityUsd: [4.9, 6],
    fdvToLiquidity: [10, 30],
  },
  launch: {
    periodDays: [3.5, 8],
    hourlySd: [0.13, 0.2],
    priceUsd: [-6.5, -3],
    liquidityUsd: [3.5, 4.8],
    fdvToLiquidity: [3, 9],
  },
};

const PAGES = 7;
const TIER_BY_LETTER: Record<string, LastingTier> = { E: 'established', S: 'small', L: 'launch' };
/** Every page has the same mix: 3 established pools, 7 small and 10 launches. */
const PAGE_TIERS = [...'ESLLSLELSLSLLSELSLSL'];

/**
 * All small pools, after the first rows and within two pages. A fault on an established pool or a
 * token with two pools would let a holder read the hidden price elsewhere.
 */
const FAULTY_SLOTS = [8, 21, 13, 28, 16, 33, 18, 36];

/** Second pools, each with the main pool of its token. */
const SECOND_POOLS = new Map([
  [26, 0],
  [44, 4],
  [62, 9],
  [86, 14],
  [101, 41],
]);

const QUIRKS = new Map<number, Partial<LastingSlot>>([
  [15, { oddSymbol: 'emoji' }],
  [19, { liquidityUsd: null }],
  [23, { oddSymbol: 'cjk' }],
  [24, { priceUsd: 4e-12 }],
  [27, { fdvUsd: null }],
  [30, { priceUsd: 4200 }],
  [31, { oddSymbol: 'long' }],
  [37, { oddSymbol: 'rtl' }],
  [47, { priceUsd: 3e-12 }],
  [54, { priceUsd: 9000 }],
  [59, { liquidityUsd: null, fdvUsd: null }],
  [68, { priceUsd: 2e-9 }],
  [71, { oddSymbol: 'cjk' }],
  [77, { priceUsd: 3500 }],
  [90, { priceUsd: 6e-11 }],
  [93, { fdvUsd: null }],
  [105, { liquidityUsd: null }],
  [110, { priceUsd: 2600 }],
  [117, { oddSymbol: 'emoji' }],
  [123, { priceUsd: 2e-12 }],
  [134, { priceUsd: 140 }],
]);

const rounded = (value: number): number => Number(value.toPrecision(3));
const tenTo = (power: number): number => exponential(power * Math.LN10);

function mainSlot(chainSeed: number, index: number): LastingSlot {
  const tier = TIER_BY_LETTER[itemAt(PAGE_TIERS, index % PAGE_TIERS.length)] as LastingTier;
  const ranges = RANGES[tier];
  const seed = hash(chainSeed + 1, index);
  const liquidityUsd = tenTo(between(seed, 1, ...ranges.liquidityUsd));
  const faultTurn = FAULTY_SLOTS.indexOf(index);
  return {
    tier,
    periodDays: rounded(between(seed, 2, ...ranges.periodDays)),
    hourlySd: rounded(between(seed, 3, ...ranges.hourlySd)),
    priceUsd: rounded(tenTo(between(seed, 4, ...ranges.priceUsd))),
    liquidityUsd: rounded(liquidityUsd),
    fdvUsd: rounded(liquidityUsd * between(seed, 5, ...ranges.fdvToLiquidity)),
    ...(faultTurn >= 0 && { faultTurn }),
    ...QUIRKS.get(index),
  };
}

export function buildSlots(chainSeed: number): LastingSlot[] {
  if (FAULTY_SLOTS.length !== FAULT_TURNS) throw new Error('Every fault turn needs one slot');
  return Array.from({ length: PAGES * PAGE_TIERS.length }, (_, index) => {
    const secondPoolOf = SECOND_POOLS.get(index);
    if (secondPoolOf === undefined) return mainSlot(chainSeed, index);
    const main = mainSlot(chainSeed, secondPoolOf);
    const liquidityUsd = main.liquidityUsd === null ? null : rounded(main.liquidityUsd / 6);
    return { ...main, liquidityUsd, secondPoolOf };
  });
}
