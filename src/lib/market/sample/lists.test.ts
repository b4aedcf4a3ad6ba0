import * as fc from 'fast-check';

import { CHAIN_IDS } from '@/constants/chains';
import { RECENT_MS } from '@/constants/limits';
import { uniqueBy } from '@/lib/collections';
import { poolKey, tokenKey } from '@/lib/market/identity';
import { feedMomentMs } from '@/lib/market/sample/feeds';
import { listingFor } from '@/lib/market/sample/listings';
import { newPoolsPage, trendingPools } from '@/lib/market/sample/lists';
import { sampleMarket } from '@testing/market/sampleMarket';
import { listedPools, poolById } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/market/sample/time';
import { type Pool, poolSchema } from '@/types/market';
import { loadAllPools, setClock } from '@testing/market/browse';
import { DAY_ONE_MS, YEAR_MS } from '@testing/market/dates';

jest.useFakeTimers();
beforeEach(() => setClock(DAY_ONE_MS));

const chains = fc.constantFrom(...CHAIN_IDS);
const dates = fc.nat((10 * YEAR_MS) / 1000).map((seconds) => DAY_ONE_MS + seconds * 1000);
const ageMs = (instant: string | null): number => Date.now() - Date.parse(instant ?? '');
const isTradable = (row: Pool): boolean => row.priceUsd !== null && ageMs(row.pricedAt) === 0;
const isStale = (row: Pool): boolean => row.priceUsd !== null && ageMs(row.pricedAt) > RECENT_MS;

describe.each([
  ['on day one', DAY_ONE_MS],
  ['a day later', DAY_ONE_MS + DAY_MS],
  ['a year later', DAY_ONE_MS + YEAR_MS],
  ['ten years later', DAY_ONE_MS + 10 * YEAR_MS],
  ['a century later', DAY_ONE_MS + 100 * YEAR_MS],
  ['with the clock in 2015', Date.parse('2015-03-01T08:07:06Z')],
  ['with the clock in 1970', 0],
])('%s', (_, atMs) => {
  it.each(CHAIN_IDS)('%s lists a living market and still quotes old pools', async (chainId) => {
    const oldRows = await loadAllPools(chainId);
    setClock(atMs);
    const rows = await loadAllPools(chainId);
    expect(rows.filter((row) => !poolSchema.safeParse(row).success)).toEqual([]);
    expect(rows.filter(isTradable).length).toBeGreaterThanOrEqual(100);
    expect(rows.slice(0, 8).every(isTradable)).toBe(true);
    expect(rows.every((row) => ageMs(row.createdAt) >= 0)).toBe(true);
    expect(rows.some((row) => ageMs(row.createdAt) < DAY_MS)).toBe(true);
    expect(rows.slice(0, 40).some(isStale)).toBe(true);
    expect(rows.slice(0, 40).some((row) => row.priceUsd === null)).toBe(true);

    const silent = new Set(rows.filter((row) => row.priceUsd === null).map(poolKey));
    for (const old of oldRows.filter((row) => !silent.has(poolKey(row)))) {
      const { priceUsd } = await sampleMarket.quote(chainId, old.pairAddress);
      expect(Number(priceUsd)).toBeGreaterThan(0);
    }
  });
});

it.each(CHAIN_IDS)('%s never goes a day without a launch in ten years', (chainId) => {
  const launchesMs = [];
  for (let pool of listedPools(chainId, DAY_ONE_MS)) {
    while (pool.slot.tier === 'launch' && pool.createdAtMs < DAY_ONE_MS + 10 * YEAR_MS) {
      pool = poolById({ ...pool, generation: pool.generation + 1 });
      if (pool.createdAtMs < DAY_ONE_MS + 10 * YEAR_MS) launchesMs.push(pool.createdAtMs);
    }
  }
  launchesMs.sort((a, b) => a - b);
  const longGaps = launchesMs.filter((atMs, i, all) => atMs - (all[i - 1] ?? atMs) >= DAY_MS);
  expect(launchesMs.length).toBeGreaterThan(3650);
  expect(longGaps).toEqual([]);
});

it.each(CHAIN_IDS)('%s always has a stale and a silent feed in two pages', (chainId) => {
  const pools = listedPools(chainId, DAY_ONE_MS).slice(0, 40);
  const recovered = new Set<number>();
  const lapses = [];
  // Three hours cover the rota of faults twice.
  for (let atMs = DAY_ONE_MS; atMs < DAY_ONE_MS + 3 * HOUR_MS; atMs += 10_000) {
    const moments = pools.map((pool) =>
      feedMomentMs({ ...pool, delistedAtMs: DAY_ONE_MS + DAY_MS }, atMs)
    );
    const stale = moments.some((moment) => moment !== null && atMs - moment > RECENT_MS);
    if (!stale || !moments.includes(null)) lapses.push(atMs);
    moments.forEach((moment, index) => moment === atMs && recovered.add(index));
  }
  expect(lapses).toEqual([]);
  expect(recovered.size).toBe(pools.length);
});

it('gives a lagging feed the figures of the moment at which it stalled', async () => {
  const [row] = (await loadAllPools('base')).filter(isStale) as [Pool];
  const stale = await sampleMarket.quote('base', row.pairAddress);
  setClock(stale.fetchedAt);
  expect(await sampleMarket.quote('base', row.pairAddress)).toEqual(stale);
  setClock(DAY_ONE_MS + 15 * MINUTE_MS);
  expect(ageMs((await sampleMarket.quote('base', row.pairAddress)).fetchedAt)).toBe(0);
});

it('neither repeats nor skips a pool that stays listed while All Pools is paged', async () => {
  const gapsMs = fc.constantFrom(10_000, 4 * MINUTE_MS, 5 * HOUR_MS);
  const paging = fc.asyncProperty(chains, dates, gapsMs, async (chainId, atMs, gapMs) => {
    const listedNow = () => listedPools(chainId, Date.now()).map(listingFor).map(poolKey);
    setClock(atMs);
    const before = listedNow();
    const seen = (await loadAllPools(chainId, () => setClock(Date.now() + gapMs))).map(poolKey);
    const stayed = listedNow().filter((key) => before.includes(key));
    expect(new Set(seen).size).toBe(seen.length);
    expect(stayed.filter((key) => !seen.includes(key))).toEqual([]);
  });
  await fc.assert(paging, { numRuns: 25 });
});

it('lists launches newest first, with four under an hour old on Solana', () => {
  fc.assert(
    fc.property(dates, (atMs) => {
      setClock(atMs);
      const agesMs = newPoolsPage('solana', 1, atMs).pools.map((row) => ageMs(row.createdAt));
      expect(agesMs).toEqual([...agesMs].sort((a, b) => a - b));
      expect(agesMs[3]).toBeLessThan(HOUR_MS);
    })
  );
});

it('lets some fresh pools trend, but never first', () => {
  const tiers = fc
    .sample(fc.tuple(chains, dates), 60)
    .map(([chainId, atMs]) => trendingPools(chainId, atMs).map(({ slot }) => slot.tier));
  const freshShare = tiers.flat().filter((tier) => tier === 'fresh').length / tiers.flat().length;
  expect(tiers.map(([first]) => first)).not.toContain('fresh');
  expect(freshShare).toBeGreaterThan(0.03);
  expect(freshShare).toBeLessThan(0.4);
});

it.each([0, -1, 1.5, NaN, 9])('has nothing on page %d', async (page) => {
  expect(await sampleMarket.listPools('bsc', 'all', page)).toEqual({ pools: [], hasMore: false });
});

it.each(CHAIN_IDS)('%s trends only pools that stay tradable', async (chainId) => {
  const rows = await sampleMarket.trending(chainId);
  expect(uniqueBy(rows, tokenKey)).toHaveLength(20);
  expect(await sampleMarket.listPools(chainId, 'trending', 1)).toEqual({
    pools: rows,
    hasMore: false,
  });
  for (let minutes = 0; minutes <= 90; minutes += 10) {
    setClock(DAY_ONE_MS + minutes * MINUTE_MS);
    const quotes = await Promise.all(
      rows.map((row) => sampleMarket.quote(chainId, row.pairAddress))
    );
    expect(quotes.filter((quote) => !quote.priceUsd || ageMs(quote.fetchedAt) > 0)).toEqual([]);
  }
});

it('is as untidy as a real market', async () => {
  const rows = (await Promise.all(CHAIN_IDS.map((chainId) => loadAllPools(chainId)))).flat();
  const tokens = uniqueBy(rows, tokenKey);
  const prices = rows.flatMap((row) => (row.priceUsd ? [Number(row.priceUsd)] : []));
  expect(uniqueBy(rows, poolKey)).toHaveLength(rows.length);
  expect(uniqueBy(tokens, (row) => row.symbol).length).toBeLessThan(tokens.length * 0.85);
  expect(Math.min(...prices)).toBeLessThan(1e-11);
  expect(Math.max(...prices)).toBeGreaterThan(1000);
  expect(rows.some((row) => row.priceUsd && row.liquidityUsd === null)).toBe(true);
  for (const pattern of [/^\w{44}$/, /\p{Emoji_Presentation}/u, /[ぁ-힣]/, /[א-ي]/]) {
    expect(rows.some((row) => pattern.test(row.symbol))).toBe(true);
  }

  const secondPools = rows.filter((row) => !tokens.includes(row));
  expect(secondPools).toHaveLength(20);
  for (const second of secondPools) {
    const main = tokens.find((row) => tokenKey(row) === tokenKey(second));
    expect(main?.name).toBe(second.name);
    expect(Number(second.priceUsd) / Number(main?.priceUsd)).toBeCloseTo(1, 2);
  }
});
