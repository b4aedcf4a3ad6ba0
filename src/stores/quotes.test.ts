import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { createHeldProvider, quoteBody } from '@testing/model/heldProvider';
import { enterApp, launchApp, settled } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';

import { poolKey } from '@/lib/market/identity';
import { savedQuotes } from '@/lib/storage/caches';
import { QUOTES_KEY } from '@/lib/storage/keys';

freezeTime();

const frog = listing();

async function appWithQuote(disk = memoryDisk()) {
  const app = await enterApp({ disk });
  await app.quotes.refresh([frog]);
  return app;
}

describe('replies out of order', () => {
  async function twoRequests() {
    const provider = createHeldProvider();
    const app = await enterApp({ provider });
    void app.quotes.refresh([frog]);
    void app.quotes.refresh([frog]);
    const [earlier, later] = provider.calls;
    return { app, earlier, later };
  }

  test('the later request sets the price, even where the earlier reply is dated later', async () => {
    const { app, earlier, later } = await twoRequests();
    later.resolve(quoteBody('0.6'));
    await pass(2000);
    earlier.resolve(quoteBody('0.4'));
    await settled();
    expect(app.state()).toMatchObject({ status: 'RECENT', priceUsd: '0.6', ageMs: 2000 });
  });

  test('an earlier request that fails late does not spoil a good quote', async () => {
    const { app, earlier, later } = await twoRequests();
    later.resolve(quoteBody('0.6'));
    await settled();
    earlier.reject('unreachable');
    await settled();
    expect(app.state().status).toBe('RECENT');
  });

  test('an earlier request that succeeds late does not hide an outage', async () => {
    const { app, earlier, later } = await twoRequests();
    later.reject('unreachable');
    await settled();
    earlier.resolve(quoteBody('0.4'));
    await settled();
    expect(app.state()).toMatchObject({ status: 'STALE', priceUsd: '0.4' });
  });
});

test('offline makes a known price STALE at once, with its true age, until the network returns', async () => {
  const app = await appWithQuote();
  await pass(3000);
  app.device.setOnline(false);
  expect(await app.quotes.refresh([frog])).toBe('offline');
  expect(app.market.calls.quote).toBe(1);
  expect(app.state()).toEqual({
    status: 'STALE',
    priceUsd: '0.5',
    ageMs: 3000,
    cause: 'offline',
  });

  app.device.setOnline(true);
  expect(app.state().status).toBe('RECENT');
});

test('an unreachable provider makes a known price STALE until it answers again', async () => {
  const app = await appWithQuote();
  app.market.setCondition('unreachable');
  await app.quotes.refresh([frog]);
  expect(app.state()).toMatchObject({ status: 'STALE', ageMs: 0, cause: 'unreachable' });

  app.market.setCondition('ok');
  await app.quotes.refresh([frog]);
  expect(app.state().status).toBe('RECENT');
});

test.each([
  ['slow', 'timeout'],
  ['busy', 'busy'],
] as const)('with a %s provider the held price ages as usual', async (condition, cause) => {
  const app = await appWithQuote();
  app.market.setCondition(condition);
  const fault = app.quotes.refresh([frog]);
  await pass(60_000);
  expect([await fault, app.state().status]).toEqual([cause, 'RECENT']);
  await pass(1);
  expect(app.state()).toMatchObject({ status: 'STALE', priceUsd: '0.5', cause });
});

test('one 429 stops polling and confirm for 30 s, and leaves the lists alone', async () => {
  const app = await appWithQuote();
  app.market.setCondition('busy');
  await app.quotes.refresh([frog]);
  app.market.setCondition('ok');

  await pass(29_999);
  expect(await app.quotes.refresh([listing(2)])).toBe('busy');
  expect(await app.buy()).toMatchObject({ refusal: { reason: 'quote-not-recent', cause: 'busy' } });
  expect(app.market.calls.quote).toBe(2);
  expect((await app.catalog.search('frog')).fault).toBeNull();

  await pass(1);
  expect((await app.buy()).ok).toBe(true);
});

describe('the last known price', () => {
  test.each([null, '0', '-1', 'abc'])('outlives a price of %p and a restart', async (priceUsd) => {
    const disk = memoryDisk();
    const app = await appWithQuote(disk);
    await pass(7000);
    app.market.setQuote({ priceUsd });
    await app.quotes.refresh([frog]);
    await settled();

    const expected = { status: 'NO_QUOTE', priceUsd: '0.5', ageMs: 7000 };
    expect(app.state()).toMatchObject(expected);
    expect((await launchApp({ disk })).state()).toMatchObject(expected);
  });

  test('is kept for held and watched tokens, and for the latest 100 others', async () => {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    app.market.setPools(Array.from({ length: 300 }, () => ({})));
    const pools = app.market.pools('solana');
    valueOf(await app.buy(100, pools[0]));
    valueOf(await app.setWatched(pools[1], true));
    await app.quotes.refresh(pools);
    await settled();

    const kept = [...pools.slice(0, 2), ...pools.slice(-100)].map(poolKey);
    const { held, samples } = app.quotes.store.getState();
    expect(Object.keys(held)).toEqual(kept);
    expect(Object.keys(samples)).toEqual(kept);
    expect(Object.keys(await savedQuotes(disk))).toEqual(kept);
  });

  test('never comes from a list or a search', async () => {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    const { data } = await app.catalog.poolPage('solana', 'trending', 1);
    await app.catalog.search('frog');
    await settled();

    expect(data.pools[0]).toMatchObject({ ...frog, priceUsd: '0.5' });
    expect(app.state()).toMatchObject({ status: 'NO_QUOTE', priceUsd: null });
    expect(await savedQuotes(disk)).toEqual({});
  });
});

describe('a long list', () => {
  const pools = Array.from({ length: 100 }, (_, index) => listing(index + 1));

  test('is saved in one write', async () => {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    app.market.setPools(pools);
    disk.log.writes.length = 0;
    await app.quotes.refresh(pools);
    await settled();
    expect(disk.log.writes).toEqual([QUOTES_KEY]);
  });

  test('is asked for no further once its screen is left', async () => {
    const app = await enterApp();
    const leaving = new AbortController();
    app.market.setDelay(1000);
    void app.quotes.refresh(pools, leaving.signal);
    leaving.abort();
    for (let second = 0; second < 5; second += 1) await pass(1000);
    expect(app.market.calls.quote).toBe(25);
  });
});

test('an old price blames the feed only while the provider has just sent it', async () => {
  const app = await appWithQuote();
  await pass(61_000);
  expect(app.state().cause).toBe('asking');
  app.market.setQuote({ ageSec: 90 });
  await app.quotes.refresh([frog]);
  expect(app.state().cause).toBe('lagging');
  await pass(31_000);
  expect(app.state().cause).toBe('asking');
});
