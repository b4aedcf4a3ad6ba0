import { sampleMarket } from '@testing/market/sampleMarket';
import { freezeTime, shiftClock } from '@testing/model/fakeTime';
import { enterApp } from '@testing/model/runningApp';
import { buyOrder, NOW_MS, valueOf } from '@testing/orders';

import { sixDigits, times } from '@/lib/money/decimal';

freezeTime();

const SPAN_MS = 2 * 3_600_000;

async function fillsInStepsOf(stepMs: number) {
  jest.setSystemTime(NOW_MS);
  const app = await enterApp({ provider: sampleMarket });
  const { pools } = await sampleMarket.listPools('solana', 'new', 1);
  for (const pool of pools.slice(0, 8)) {
    const level = (factor: string) => sixDigits(times(pool.priceUsd!, factor));
    const exits = {
      stopPriceUsd: level('0.6'),
      targetPriceUsd: level('1.1'),
      targetPercent: 50 as const,
    };
    valueOf(await app.trades.buy({ ...buyOrder(10_000, pool.priceUsd!, pool), exits }));
  }
  const fills = [];
  for (let passedMs = 0; passedMs < SPAN_MS; passedMs += stepMs) {
    shiftClock(stepMs);
    fills.push(...(await app.exits.settle()));
  }
  return fills;
}

test('on the sample market, fills are at the feed’s quote whatever the clock’s step', async () => {
  const fills = await fillsInStepsOf(SPAN_MS);
  expect(new Set(fills.map(({ trigger }) => trigger))).toEqual(new Set(['stop', 'target']));
  expect(await fillsInStepsOf(900_000)).toEqual(fills);
  expect(await fillsInStepsOf(20_000)).toEqual(fills);
  for (const { chainId, pairAddress, createdAt, quotePriceUsd, liquidityUsd } of fills) {
    jest.setSystemTime(Date.parse(createdAt));
    expect(await sampleMarket.quote(chainId, pairAddress)).toMatchObject({
      priceUsd: quotePriceUsd,
      liquidityUsd,
    });
  }
});
