import { listing } from '@testing/orders';
import { launch, pass, startHolding, tap } from '@testing/screenDriver';
import { seedStore } from '@testing/seedStore';

import { QUOTES_KEY } from '@/lib/storage/keys';

const poolsOf = (length: number) => Array.from({ length }, (_, index) => listing(index + 1));

test('Portfolio asks a slow provider for nothing more once it is left', async () => {
  const app = await launch({ values: seedStore({ trades: 100, pools: poolsOf(100) }) });
  const asked = () => app.market.calls.quote ?? 0;
  const before = asked();
  app.market.setDelay(2000);
  await tap('tab-portfolio');
  await pass(100);
  await tap('tab-settings');
  const onLeaving = asked();
  await pass(60_000);
  expect([onLeaving - before, asked()]).toEqual([25, onLeaving]);
});

test('an idle watchlist writes the stored prices once a refresh', async () => {
  const pools = poolsOf(30);
  const app = await launch({ values: seedStore({ trades: 1, pools, watch: pools }) });
  await tap('tab-watchlist');
  await pass(1000);
  app.device.disk.log.writes.length = 0;
  await pass(20_000);
  expect(app.device.disk.log.writes).toEqual([QUOTES_KEY]);
});

test('an open ticket asks every 3 s, and the page under it every 20 s', async () => {
  const { market } = await startHolding();
  async function askedIn(ms: number) {
    const before = market.calls.quote;
    await pass(ms);
    return market.calls.quote - before;
  }
  await tap('token-buy');
  expect(await askedIn(30_000)).toBe(10);
  await tap('ticket-close');
  expect(await askedIn(40_000)).toBe(2);
});
