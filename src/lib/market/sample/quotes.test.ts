import { addressOf } from '@/lib/market/sample/addresses';
import { plainDecimal } from '@/lib/market/sample/prices';
import { quoteAt } from '@/lib/market/sample/quotes';
import { sampleMarket } from '@testing/market/sampleMarket';
import { listedPools, poolInSlot } from '@/lib/market/sample/schedule';
import { DAY_MS, TICK_MS } from '@/lib/market/sample/time';
import { loadAllPools, setClock } from '@testing/market/browse';
import { DAY_ONE_MS, YEAR_MS } from '@testing/market/dates';

jest.useFakeTimers();
beforeEach(() => setClock(DAY_ONE_MS));

const established = poolInSlot('solana', 0, DAY_ONE_MS);

it.each([
  [1e-24, '0.000000000000000000000001'],
  [0.000001234567, '0.00000123457'],
  [0.5, '0.5'],
  [9.9999999, '10'],
  [4200.126, '4200.13'],
  [1e12, '1000000000000'],
])('writes %d as %s', (value, text) => {
  expect(plainDecimal(value)).toBe(text);
});

it('agrees with every row of the lists', async () => {
  for (const row of await loadAllPools('ethereum')) {
    const { priceUsd, liquidityUsd, change24h, pricedAt: fetchedAt } = row;
    expect(await sampleMarket.quote('ethereum', row.pairAddress)).toMatchObject({
      priceUsd,
      liquidityUsd,
      change24h,
      fetchedAt,
    });
  }
});

it('derives the 24 h change and FDV from the price', () => {
  const now = quoteAt(established, DAY_ONE_MS);
  const before = quoteAt(established, DAY_ONE_MS - DAY_MS);
  const growth = Number(now.priceUsd) / Number(before.priceUsd);
  expect(now.change24h).toBeCloseTo((growth - 1) * 100, 2);
  expect(Number(now.fdv) / Number(before.fdv)).toBeCloseTo(growth, 6);
});

it('moves every few seconds', () => {
  const prices = [0, 1, 2, 3, 4].map(
    (n) => quoteAt(established, DAY_ONE_MS + n * TICK_MS).priceUsd
  );
  expect(new Set(prices).size).toBe(5);
});

it('has no price for anything but a pair address on its own chain', async () => {
  const tokenAddress = addressOf('token', established);
  const otherChain = addressOf('pair', poolInSlot('base', 0, DAY_ONE_MS));
  for (const address of ['', 'nonsense', '1'.repeat(44), 'z'.repeat(44), tokenAddress]) {
    expect((await sampleMarket.quote('solana', address)).priceUsd).toBeNull();
  }
  expect((await sampleMarket.quote('bsc', otherChain)).priceUsd).toBeNull();
});

it('keeps quoting a rugged pool at its tiny price', () => {
  const rugged = listedPools('solana', DAY_ONE_MS).filter((pool) => pool.rugs);
  expect(rugged.length).toBeGreaterThan(10);
  for (const pool of rugged) {
    const priceAfter = (ms: number): number => Number(quoteAt(pool, pool.endsAtMs + ms).priceUsd);
    expect(priceAfter(0) / priceAfter(-1)).toBeLessThan(0.05);
    for (const ms of [DAY_MS, 30 * DAY_MS, 10 * YEAR_MS]) {
      expect(priceAfter(ms)).toBeGreaterThan(0);
      expect(priceAfter(ms)).toBeLessThan(priceAfter(-1) / 2);
    }
  }
});
