import { screen } from '@testing-library/react-native';

import { listing } from '@testing/orders';
import {
  byId,
  count,
  pass,
  sees,
  start,
  startHolding,
  tap,
  tapLabel,
  tapRow,
  type,
} from '@testing/screenDriver';

async function search(text) {
  await type('search-input', text);
  await pass(400);
}

async function startSearch() {
  const app = await start();
  await tap('tab-search');
  return app;
}

test('waits 400 ms and for two characters, then searches every chain', async () => {
  const { market } = await startSearch();
  await search('m');
  await type('search-input', 'mo');
  await pass(300);
  await type('search-input', '  mOtH ');
  await pass(350);
  expect(market.calls.search).toBeUndefined();
  await pass(50);
  expect([market.calls.search, count('search-row')]).toEqual([1, 4]);
  expect(byId('search-row')).toHaveTextContent('MOTHSOLLamp MothAbFFFF…2Sim');
  await tap('search-row');
  expect(byId('token-price')).toHaveTextContent('$0.50');
});

test('finds a pasted address', async () => {
  const { market } = await startSearch();
  await search(` ${market.pools('solana')[3].tokenAddress}\n`);
  expect(byId('search-row')).toHaveTextContent(/YAK/);
});

test('a slow earlier reply never replaces a later one', async () => {
  const { market } = await startSearch();
  market.setDelay(5000);
  await search('moth');
  market.setDelay(0);
  await search('yak');
  await pass(6000);
  expect([sees('Shaved Yak'), sees('Lamp Moth')]).toEqual([true, false]);
});

test('says when nothing matches, and refuses a huge paste', async () => {
  const { market } = await startSearch();
  await search('zzz');
  expect(sees('No results')).toBe(true);
  await search('z'.repeat(5000));
  expect([sees('100 characters at most'), market.calls.search]).toEqual([true, 1]);
});

test('offline, shows cached results with their age', async () => {
  const app = await startSearch();
  await search('moth');
  await app.setOnline(false);
  jest.setSystemTime(Date.now() + 600_000);
  await app.restart();
  await tap('tab-search');
  await search('moth');
  expect([count('search-row'), sees('cached data from 10m ago')]).toEqual([4, true]);
});

test('finds a pair as rows write it, swapped words, and an address in a link', async () => {
  const { market } = await startSearch();
  const { tokenAddress } = market.pools('solana')[3];
  const texts = [
    'YAK / USDC',
    'yak  shaved',
    tokenAddress.slice(0, 12),
    `https://explorer.example/token/\u200b${tokenAddress}?tab=holders`,
  ];
  for (const text of texts) {
    await search(text);
    expect(byId('search-row')).toHaveTextContent(/^YAKSOL/);
  }
});

test('with the provider down, another case of a cached search gives its rows', async () => {
  const { market } = await startSearch();
  await search('frog');
  await search('yak');
  market.setCondition('unreachable');
  await search('FROG');
  expect([count('search-row'), sees('cached data')]).toEqual([8, true]);
});

test('says when there are more matches than it shows', async () => {
  const { market } = await startSearch();
  market.setPools(Array.from({ length: 27 }, () => ({})));
  await search('token');
  expect(sees('There are more matches')).toBe(true);
});

test('held and watched tokens are offered, and are found first even once delisted', async () => {
  const { market } = await startHolding();
  await tap('nav-back');
  await tapRow('pool-row', 3);
  await tap('token-star', 'nav-back', 'tab-search');
  const offered = screen.getAllByText(/^(Held|Watched|Trending|FROG|YAK|MOTH)$/);
  expect(offered.map(({ children }) => children[0]).join(' ')).toBe(
    'Held FROG Watched YAK Trending MOTH FROG'
  );

  market.setPools([listing(9, { symbol: 'FROG', name: 'Copycat' })]);
  await search('frog');
  expect([count('search-row'), sees('Copycat')]).toEqual([2, true]);
  expect(byId('search-row')).toHaveTextContent(/Pond Frog/);
  await search('yak');
  expect(byId('search-row')).toHaveTextContent(/Shaved Yak/);
});

test.each([
  ['X', 'x'],
  ['FROG', 'FR\u200bOG'],
])('the ticket warns that %j has a namesake in %j', async (symbol, other) => {
  const { market } = await start();
  market.setPools([listing(1, { symbol }), listing(2, { symbol: other })]);
  await tapLabel('Refresh');
  await tap('pool-row', 'token-buy');
  expect(sees('Another token shares the symbol')).toBe(true);
});
