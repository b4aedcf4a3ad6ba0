import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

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

test('a row shows pair, chain, price, change, liquidity and age', async () => {
  await start();
  expect(byId('pool-row')).toHaveTextContent(
    /^FROG.* \/ USDCSOL\$0\.50Liq \$250K · Age 36d\+12\.50%$/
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

test('pulling down asks for the first page alone', async () => {
  const { market } = await start();
  await tapLabel('All Pools');
  await tapLabel('Load more');
  market.setQuote({ priceUsd: '0.7' });
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await pass();
  expect([market.calls.listPools, count('pool-row'), sees('$0.70')]).toEqual([3, 3, true]);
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

test('a first launch offline lists the bundled pools, and buys stay disabled', async () => {
  const app = await launch();
  await app.setOnline(false);
  await passGate();
  expect([count('pool-row'), sees('You are offline')]).toEqual([5, true]);
  await tap('pool-row');
  expect(byId('token-buy')).toBeDisabled();
});
