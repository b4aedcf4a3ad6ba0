import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled } from '@testing/model/runningApp';
import { listing, NOW_MS } from '@testing/orders';

import { readLists } from '@/lib/storage/caches';
import { LISTS_KEY } from '@/lib/storage/keys';

freezeTime();

test.each(['offline', 'unreachable', 'busy'] as const)(
  'after a restart, a saved list stands in with its age when the provider is %s',
  async (fault) => {
    const disk = memoryDisk();
    const { data } = await (await enterApp({ disk })).catalog.poolPage('base', 'all', 2);
    await pass(90_000);

    const app = await launchApp({ disk });
    if (fault === 'offline') app.device.setOnline(false);
    else app.market.setCondition(fault);
    expect(await app.catalog.poolPage('base', 'all', 2)).toEqual({
      data,
      fetchedAtMs: NOW_MS,
      fault,
    });
  }
);

test('offline with no saved copy, the bundled pools have no prices, and are not saved', async () => {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  app.device.setOnline(false);
  const { data, ...rest } = await app.catalog.poolPage('solana', 'trending', 1);
  await settled();
  expect(data.pools.map(({ priceUsd }) => priceUsd)).toEqual(Array(5).fill(null));
  expect([rest, await readLists(disk)]).toEqual([{ fetchedAtMs: null, fault: 'offline' }, {}]);
});

test('a held token that a list shows is quoted at once, and no other', async () => {
  const app = await enterApp();
  await app.buy();
  app.market.setQuote({ priceUsd: '0.005' });
  await app.catalog.poolPage('solana', 'trending', 1);
  await settled();
  app.device.setOnline(false);
  expect([app.state().priceUsd, app.state(listing(2)).priceUsd]).toEqual(['0.005', null]);
});

test('the saved lists are bounded, and the oldest go first', async () => {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  app.market.setPools(Array.from({ length: 200 }, () => ({})));
  for (let page = 1; page <= 50; page += 1) {
    for (const chain of ['solana', 'base', 'bsc'] as const)
      await app.catalog.poolPage(chain, 'all', page);
  }
  await settled();

  const keys = Object.keys(await readLists(disk));
  expect(disk.values.get(LISTS_KEY)!.length).toBeLessThan(150_000);
  expect(keys.at(-1)).toBe('bsc:all:50');
  expect(keys).not.toContain('solana:all:1');
});

test('a list too long to save does not push out the others', async () => {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  await app.catalog.search('frog');
  app.market.setPools(Array.from({ length: 500 }, () => ({})));
  await app.catalog.poolPage('solana', 'trending', 1);
  await settled();
  expect(Object.keys(await readLists(disk))).toEqual(['search:frog']);
});
