import type { MarketData, PoolAddress } from '@/lib/market/marketData';
import type { Levels, Touch } from '@/types/market';

import { createStandInMarket } from '../standInMarket';
import { priceOf, priceText } from './arithmetic';
import { quoteBody } from './heldProvider';
import { POOLS, priceAt } from './steps';

const TICK_MS = 3000;
const LENGTH = 4001;

/** A wild walk with gaps both ways, in ten-thousandths of the usual price. It plays in a loop. */
function levelsOf(pool: number): number[] {
  let [state, level] = [pool + 1, 10_000];
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return Array.from({ length: LENGTH }, () => {
    const gap = random() < 0.01 ? (level > 10_000 ? 0.1 : 4) : 1;
    level = Math.min(90_000, Math.max(500, level * gap * (0.97 + random() * 0.06)));
    // Round figures, so that a price often lands exactly on a level.
    return Math.round(level / 50) * 50;
  });
}

const LEVELS = POOLS.map((_, pool) => levelsOf(pool));

/** Null while the feed is silent, as the third pool's is for a fifth of the time. */
export function tapePrice(pool: number, atMs: number): bigint | null {
  const tick = Math.floor(atMs / TICK_MS);
  return pool === 2 && tick % 100 < 20 ? null : priceAt(pool, LEVELS[pool][tick % LENGTH]);
}

/** In (afterMs, untilMs]. */
export function* ticksBetween(afterMs: number, untilMs: number): Generator<number> {
  const firstMs = (Math.floor(afterMs / TICK_MS) + 1) * TICK_MS;
  for (let atMs = firstMs; atMs <= untilMs; atMs += TICK_MS) yield atMs;
}

const indexOf = ({ pairAddress }: Pick<PoolAddress, 'pairAddress'>): number =>
  POOLS.findIndex(({ listing }) => listing.pairAddress === pairAddress);

export function touchOnTape(
  pool: PoolAddress,
  { atOrBelowUsd, atOrAboveUsd }: Levels,
  afterMs: number,
  untilMs: number
): Touch | null {
  const [low, high] = [atOrBelowUsd, atOrAboveUsd].map((level) => level && priceOf(level));
  for (const atMs of ticksBetween(afterMs, untilMs)) {
    const price = tapePrice(indexOf(pool), atMs);
    if (price !== null && ((low && price <= low) || (high && price >= high)))
      return { atMs, priceUsd: priceText(price), liquidityUsd: 250_000 };
  }
  return null;
}

/** A provider whose every tick is known beforehand. */
export const createTapeMarket = (): MarketData => ({
  ...createStandInMarket(),
  async quote(_chain, pairAddress) {
    const price = tapePrice(indexOf({ pairAddress }), Date.now());
    return quoteBody(price && priceText(price)) as never;
  },
  firstTouch: async (...asked) => touchOnTape(...asked),
});
