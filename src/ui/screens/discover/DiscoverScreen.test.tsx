import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { listing } from '@testing/orders';
import {
  byId,
  count,
  launch,
  pass,
  passGate,
  sees,
  start,
  tap,
  tapLabel,
} from '@testing/screenDriver';
import { createStandInMarket, standInAddress } from '@testing/standInMarket';

function startWith(prepare) {
  const market = createStandInMarket();
  prepare(market);
  return start({ market });
}

/** T1 and so on, each launched an hour after the one before. */
const numbered = (length: number) =>
  Array.from({ length }, (_, index) => ({
    ...listing(index + 1, { symbol: `T${index + 1}` }),
    createdAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
  }));
const symbols = () => screen.getAllByText(/^T\d+ /).map(({ children }) => children[0]);

test('a row shows pair, chain, price, change, liquidity and age', async () => {
  await start();
  expect(byId('pool-row')).toHaveTextContent(
    /^FROG \/ USDCSOL\$0\.50Liq \$250K · Age 36d\+12\.50%$/
  );
  await tapLabel('BNB Chain');
  expect(byId('pool-row')).toHaveTextContent(/BNB/);
});

test('All Pools loads more until the end, dropping a repeated row', async () => {
  await startWith((market) =>
    market.setPools([{}, {}, {}, { pairAddress: standInAddress('solana', 'Cd', 3) }, {}])
  );
  await tapLabel('All Pools');
  expect(count('pool-row')).toBe(3);
  await tapLabel('Load more');
  expect([count('pool-row'), sees('Load more')]).toEqual([4, false]);
});

async function startOnTwoPages() {
  const app = await startWith((market) => market.setPools(numbered(9)));
  await tapLabel('All Pools');
  await tapLabel('Load more');
  return app;
}

test('pulling down refreshes every loaded page, and only a pull shows the spinner', async () => {
  const { market } = await startOnTwoPages();
  const spinner = () => screen.UNSAFE_getByType(RefreshControl).props;
  market.setDelay(1000);
  await tapLabel('Refresh');
  expect(spinner().refreshing).toBe(false);
  await pass(2000);
  market.setQuote({ priceUsd: '0.7' });
  act(() => spinner().onRefresh());
  expect(spinner().refreshing).toBe(true);
  await pass(2000);
  expect([count('pool-row'), sees('$0.50'), spinner().refreshing]).toEqual([6, false, false]);
});

test('loaded pages outlast a long visit to a token, another segment and a failed Refresh', async () => {
  const { market } = await startOnTwoPages();
  await tap('pool-row');
  await pass(6 * 60_000);
  await tap('nav-back');
  await tapLabel('Trending');
  await tapLabel('All Pools');
  market.setCondition('slow');
  await tapLabel('Refresh');
  await pass(10_000);
  expect([count('pool-row'), sees('did not answer in time')]).toEqual([6, true]);
});

test('reconnecting brings fresh prices to every loaded page', async () => {
  const app = await startOnTwoPages();
  await app.setOnline(false);
  app.market.setQuote({ priceUsd: '0.7' });
  await app.setOnline(true);
  expect([count('pool-row'), sees('$0.50'), sees('offline')]).toEqual([6, false, false]);
});

test('days later, Load more also brings the pools since listed on earlier pages', async () => {
  const { market } = await startOnTwoPages();
  jest.setSystemTime(Date.now() + 3 * 86_400_000);
  market.setPools(numbered(11).slice(2));
  await tapLabel('Load more');
  expect(symbols()).toEqual(['T3', 'T4', 'T5', 'T6', 'T7', 'T8', 'T9', 'T10', 'T11']);
});

test('chips sort Trending by change, liquidity and age, and All Pools has none', async () => {
  const [first, second, third] = numbered(3);
  await startWith((market) =>
    market.setPools([first, { ...second, change24h: 90 }, { ...third, liquidityUsd: 9e6 }])
  );
  const tops = [];
  for (const chip of ['sort-change', 'sort-liquidity', 'sort-age', 'sort-age', 'sort-age']) {
    await tap(chip);
    tops.push(symbols()[0]);
  }
  expect(tops).toEqual(['T2', 'T3', 'T3', 'T1', 'T1']);
  await tapLabel('All Pools');
  expect(count('sort-age')).toBe(0);
});

test('New moves prices but not rows, until the launches are asked for', async () => {
  const pools = numbered(4).reverse();
  const { market } = await startWith((standIn) => standIn.setPools(pools.slice(1)));
  await tap('segment-new');
  market.setPools(pools.slice(0, 3));
  market.setQuote({ priceUsd: '0.7' });
  await pass(20_000);
  expect(symbols()).toEqual(['T3', 'T2', 'T1']);
  expect([sees('$0.70'), sees('$0.50'), sees('No longer in this list')]).toEqual([
    true,
    false,
    true,
  ]);
  await tapLabel('Show 1 new launch');
  expect([symbols(), count('new-launches')]).toEqual([['T4', 'T3', 'T2'], 0]);
});

test('a slow provider shows the skeleton, then an error with Retry', async () => {
  const { market } = await startWith((slow) => slow.setCondition('slow'));
  expect(count('placeholder')).toBe(1);
  await pass(10_000);
  expect([count('placeholder'), sees('did not answer in time')]).toEqual([0, true]);
  market.setCondition('ok');
  await tapLabel('Retry');
  expect([count('pool-row'), sees('did not answer')]).toEqual([5, false]);
});

test('an empty list says so', async () => {
  await startWith((market) => market.setPools([]));
  expect(sees('No pools returned')).toBe(true);
});

test('a 429 is asked once, and holds Retry for 30 s', async () => {
  const { market } = await startWith((busy) => busy.setCondition('busy'));
  expect([sees('Data provider busy'), market.calls.trending]).toEqual([true, 1]);
  expect(screen.getByLabelText('Retry')).toBeDisabled();
  await pass(31_000);
  expect(screen.getByLabelText('Retry')).toBeEnabled();
});

test.each([
  ['offline', (app) => app.setOnline(false)],
  ['unreachable', (app) => app.market.setCondition('unreachable')],
])('%s, the cached page shows with its age after a restart', async (_name, cutOff) => {
  const app = await start();
  await cutOff(app);
  app.market.setQuote({ priceUsd: '0.7' });
  jest.setSystemTime(Date.now() + 300_000);
  await app.restart();
  expect(['offline', 'cached data from 5m ago', '$0.50', 'Retry'].filter(sees)).toHaveLength(4);
});

test('a first launch offline lists the bundled pools without prices, and buys stay disabled', async () => {
  const app = await launch();
  await app.setOnline(false);
  await passGate();
  expect([count('pool-row'), sees('You are offline')]).toEqual([5, true]);
  expect(['without prices', 'cached', '$', '%'].filter(sees)).toEqual(['without prices']);
  await tap('pool-row');
  expect(byId('token-buy')).toBeDisabled();
});
