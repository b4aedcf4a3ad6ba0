import { byId, count, pass, sees, start, tap, type } from '@testing/screenDriver';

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
  await pass(390);
  expect(market.calls.search).toBeUndefined();
  await pass(10);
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
