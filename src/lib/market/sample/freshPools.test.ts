import * as fc from 'fast-check';

import { CHAIN_IDS } from '@/constants/chains';
import { readAddress } from '@/lib/market/sample/addresses';
import { freshPools } from '@/lib/market/sample/freshPools';
import { captionOf, listingFor } from '@/lib/market/sample/listings';
import { logReturnAt } from '@/lib/market/sample/prices';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { listedInSlot, listedPools, poolById, slotCount } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/market/sample/time';
import { DAY_ONE_MS, YEAR_MS } from '@testing/market/dates';
import { launchesIn, shareOf } from '@testing/market/launches';

const anyMoment = fc.integer({ min: -10 * YEAR_MS, max: 200 * YEAR_MS });
const anyChain = fc.constantFrom(...CHAIN_IDS);
const launches = launchesIn('solana', DAY_ONE_MS, DAY_ONE_MS + 60 * DAY_MS);

it('always lists four Solana pools under an hour old in New', async () => {
  await fc.assert(
    fc.asyncProperty(anyMoment, async (nowMs) => {
      const { pools } = await createSampleMarket(() => nowMs).listPools('solana', 'new', 1);
      const newborn = pools.filter(({ createdAt }) => nowMs - Date.parse(createdAt) < HOUR_MS);
      expect(newborn.length).toBeGreaterThanOrEqual(4);
    }),
    { numRuns: 40 }
  );
});

it.each(['cat', 'dog', 'frog', 'moon'])('always has a %s to find', async (word) => {
  const named = launches.filter((pool) => captionOf(pool).name.toLowerCase().endsWith(word));
  const unbroken = named
    .slice(1)
    .every((pool, index) => pool.listedAtMs <= named[index].delistedAtMs);
  expect([named.length, unbroken]).toEqual([launches.length / 20, true]);
  await fc.assert(
    fc.asyncProperty(anyMoment, async (nowMs) => {
      expect(await createSampleMarket(() => nowMs).search(word)).not.toEqual([]);
    }),
    { numRuns: 10 }
  );
});

it('gives each listed pool its own slot and name, and an address that finds it again', () => {
  fc.assert(
    fc.property(anyChain, anyMoment, (chainId, atMs) => {
      const pools = freshPools(chainId, atMs);
      const listings = pools.map(listingFor);
      expect(new Set(listings.map(({ symbol }) => symbol)).size).toBe(pools.length);
      expect(
        listings.map(({ pairAddress }) => poolById(readAddress(chainId, pairAddress).id))
      ).toEqual(pools);
      const bySlot = Array.from({ length: slotCount(chainId) + 1 }, (_, slotIndex) =>
        listedInSlot(chainId, slotIndex, atMs)
      );
      expect(bySlot.filter(Boolean)).toEqual(
        listedPools(chainId, atMs).sort((a, b) => a.slotIndex - b.slotIndex)
      );
    }),
    { numRuns: 20 }
  );
});

it('is as likely to rug in the next half hour at any age, after a rise or a fall', () => {
  const chances = [10 * MINUTE_MS, HOUR_MS, 3 * HOUR_MS].flatMap((ageMs) =>
    [1, -1].map((side) => {
      const alive = launches.filter(
        (pool) =>
          pool.endsAtMs > pool.createdAtMs + ageMs &&
          logReturnAt(pool, pool.createdAtMs + ageMs) * side > 0
      );
      return shareOf(
        alive,
        (pool) => pool.rugs && pool.endsAtMs <= pool.createdAtMs + ageMs + HOUR_MS / 2
      );
    })
  );
  expect(Math.min(...chances)).toBeGreaterThan(0.095);
  expect(Math.max(...chances)).toBeLessThan(0.14);
});

it('has the same prices before a rug as if none were coming', () => {
  for (const pool of launches.filter(({ rugs }) => rugs).slice(0, 200)) {
    const spared = {
      ...pool,
      rugs: false,
      endsAtMs: pool.createdAtMs + pool.slot.periodDays * DAY_MS,
    };
    expect(logReturnAt(pool, pool.endsAtMs - 1)).toBe(logReturnAt(spared, pool.endsAtMs - 1));
  }
});

it('says when a pool collapsed only once it has, and is then nearly still', async () => {
  const pool = launches.find(({ rugs }) => rugs);
  const quoteAt = (atMs) =>
    createSampleMarket(() => atMs).quote('solana', listingFor(pool).pairAddress);
  const createdAt = new Date(pool.createdAtMs).toISOString();
  expect(await quoteAt(pool.endsAtMs - 1)).toMatchObject({
    createdAt,
    collapsedAt: null,
    pairedWith: 'SOL',
  });
  const later = await quoteAt(pool.endsAtMs + 10 * MINUTE_MS);
  expect(later.collapsedAt).toBe(new Date(pool.endsAtMs).toISOString());
  expect(later.change1h).toBeLessThan(-80);
  expect(Math.abs(later.change5m)).toBeLessThan(1);
});
