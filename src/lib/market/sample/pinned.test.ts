// Saved positions hold these addresses and are valued at these prices. If a test here fails, the
// change would move users' holdings: undo it, and do not update the figures.

import { createHash } from 'node:crypto';

import { CHAIN_IDS } from '@/constants/chains';
import { snapshot } from '@/lib/market/sample/bundled';
import { freshPools } from '@/lib/market/sample/freshPools';
import { listingFor } from '@/lib/market/sample/listings';
import { priceAt } from '@/lib/market/sample/prices';
import { sampleMarket } from '@testing/market/sampleMarket';
import { lastingPools } from '@/lib/market/sample/schedule';
import { DAY_MS } from '@/lib/market/sample/time';
import { setClock } from '@testing/market/browse';
import { DAY_ONE_MS, YEAR_MS } from '@testing/market/dates';

import { buildSnapshot } from '../../../../scripts/market/buildSnapshot';

jest.useFakeTimers();

const DATES = [
  '2027-01-06T12:00:00Z',
  '2027-01-07T09:30:15Z',
  '2027-02-01T00:00:00Z',
  '2037-01-06T12:00:00Z',
];
const PINS = [
  {
    chainId: 'solana',
    tokenAddress: '7FVi8mK2WGeaQKRSCP4En3ueptAcP926R51TkmRyE8cH',
    pairAddress: 'C4NXgVn53a9BaBFx6pW9hhzy4UY6FMNzRT77b9zjBFVP',
    symbol: 'MIVUNA',
    prices: ['0.00000745278', '0.00000700814', '0.00000683794', '0.0000197323'],
  },
  {
    chainId: 'base',
    tokenAddress: '0x0F468a488c5c0b8Fb44E2F2e74b27ef1fBe13762',
    pairAddress: '0x84502eb2E528a57780cd8a2Cdc5030892f08Fc8F',
    symbol: 'DOVANI',
    prices: ['0.0328945', '0.0237694', '0.0276492', '0.0286244'],
  },
  {
    chainId: 'ethereum',
    tokenAddress: '0xf6734D623Bc7742521b845f39697084B7cC323a6',
    pairAddress: '0x1B35e76f2a6C79b4242F391302dd99EAbE08f17a',
    symbol: 'QUIBADO',
    prices: ['0.00000466927', '0.00000486378', '0.00000000136163', '0.00000000251637'],
  },
  {
    chainId: 'bsc',
    tokenAddress: '0x2876fCFCFF2B0c81A3C44B304ca1c0427c0D4d89',
    pairAddress: '0xEE7833B94dFB4F41b8dC5b1f0E61bdf47e8AF067',
    symbol: 'SKOVINO',
    prices: ['0.00000200115', '0.00000195854', '0.00000200928', '0.00000216285'],
  },
] as const;

it.each(PINS)('keeps the addresses and prices of $symbol', async ({ prices, ...pool }) => {
  const quoted = [];
  for (const date of DATES) {
    setClock(date);
    quoted.push((await sampleMarket.quote(pool.chainId, pool.pairAddress)).priceUsd);
  }
  expect(quoted).toEqual(prices);
  expect(await sampleMarket.search(pool.pairAddress)).toMatchObject([pool]);
});

it('keeps every other pool too, listed and long dead', () => {
  const digest = createHash('sha256').update(snapshot.factorSeeds.join());
  for (const atMs of [DAY_ONE_MS, DAY_ONE_MS + 6 * YEAR_MS]) {
    for (const pool of CHAIN_IDS.flatMap((chainId) => lastingPools(chainId, atMs))) {
      const prices = [0, 20 * DAY_MS, 9 * YEAR_MS].map((laterMs) => priceAt(pool, atMs + laterMs));
      digest.update(JSON.stringify([listingFor(pool), prices]));
    }
  }
  expect(digest.digest('hex')).toBe(
    '4037049452fd629b3cbee360d136ab9c849e62503c13dc30a0eef9d393581252'
  );
});

it('keeps the fresh pools, and when each ends', () => {
  const digest = createHash('sha256');
  for (const atMs of [DAY_ONE_MS, DAY_ONE_MS + 6 * YEAR_MS]) {
    for (const pool of CHAIN_IDS.flatMap((chainId) => freshPools(chainId, atMs))) {
      const prices = [0, DAY_MS].map((laterMs) => priceAt(pool, atMs + laterMs));
      digest.update(JSON.stringify([listingFor(pool), prices, pool.endsAtMs]));
    }
  }
  expect(digest.digest('hex')).toBe(
    '4b2f9ff984d4070aa9473c0eafe27248acee7aba8435e11602a6a4a88f0ade38'
  );
});

it('ships the snapshot that the script builds', () => {
  // Choosing every factor seed takes a minute, so only the first few are rebuilt here.
  expect(buildSnapshot(4)).toEqual({ ...snapshot, factorSeeds: snapshot.factorSeeds.slice(0, 4) });
});
