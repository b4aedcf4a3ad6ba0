import * as fc from 'fast-check';

import { guardMarket } from '@/lib/market/guardMarket';
import { faultOf } from '@/lib/market/marketData';
import { quoteSchema } from '@/types/market';
import { listing, NOW_MS } from '@testing/orders';
import { createStandInMarket } from '@testing/standInMarket';

function setUp(overrides = {}) {
  const provider = createStandInMarket();
  const state = { online: true, discovery: null, quotes: null };
  const market = guardMarket(
    { ...provider, ...overrides },
    {
      now: () => Date.now(),
      isOnline: () => state.online,
      busySinceMs: (role) => state[role],
      setBusySinceMs: (role, atMs) => (state[role] = atMs),
    }
  );
  const quote = () =>
    market.quote('solana', listing().pairAddress).then(({ priceUsd }) => priceUsd, faultOf);
  return { provider, state, market, quote };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

test('a request times out at 10 s, and leaves no timer behind otherwise', async () => {
  const { provider, quote } = setUp();
  expect([await quote(), jest.getTimerCount()]).toEqual(['0.5', 0]);
  provider.setCondition('slow');
  const settled = jest.fn();
  void quote().then(settled);
  await jest.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith('timeout');
});

test('a 429 silences that provider for 30 s, and not the other', async () => {
  const { provider, market, quote } = setUp();
  provider.setCondition('busy');
  expect(await quote()).toBe('busy');
  provider.setCondition('ok');
  jest.advanceTimersByTime(29_999);
  expect([await quote(), provider.calls.quote]).toEqual(['busy', 1]);
  expect(await market.trending('solana')).toHaveLength(5);
  jest.advanceTimersByTime(1);
  expect(await quote()).toBe('0.5');
});

test('a clock set back does not stretch the wait', async () => {
  const { provider, quote } = setUp();
  provider.setCondition('busy');
  await quote();
  provider.setCondition('ok');
  jest.setSystemTime(NOW_MS - 3_600_000);
  expect(await quote()).toBe('0.5');
});

test('offline, no price is asked for, but a bundled provider still lists pools', async () => {
  const { provider, state, market, quote } = setUp();
  state.online = false;
  expect([await quote(), provider.calls.quote]).toEqual(['offline', undefined]);
  expect(await market.trending('solana')).toHaveLength(5);
});

test('a provider that throws, even at once, has failed', async () => {
  const quote = () => {
    throw new TypeError('bug');
  };
  expect(await setUp({ quote }).quote()).toBe('failed');
});

test('a bad field becomes null, and only a row with no identity is dropped', async () => {
  const { provider, market } = setUp();
  provider.setPools([
    {
      priceUsd: '-1',
      liquidityUsd: NaN,
      change24h: 'up',
      createdAt: 'soon',
      symbol: ' <b>x</b>\n',
      name: undefined,
    },
    { pairAddress: '' },
    { symbol: '🐸'.repeat(5000) },
  ]);
  const [first, second, ...rest] = await market.trending('solana');
  expect(first).toMatchObject({
    priceUsd: null,
    liquidityUsd: null,
    change24h: null,
    createdAt: null,
    symbol: '<b>x</b>',
    name: '',
  });
  expect([second.symbol, rest]).toEqual([`${'🐸'.repeat(99)}…`, []]);
});

test('a list that is no list is a provider error', async () => {
  const { market } = setUp({ search: async () => '<html>', listPools: async () => null });
  await expect(market.search('frog')).rejects.toMatchObject({ fault: 'failed' });
  await expect(market.listPools('base', 'all', 1)).rejects.toMatchObject({ fault: 'failed' });
});

test('a price with no readable time is no price', async () => {
  expect(
    await setUp({ quote: async () => ({ priceUsd: '1', fetchedAt: 'just now' }) }).quote()
  ).toBeNull();
});

test('any reply becomes a valid quote', async () => {
  const junk = fc.anything();
  const fetchedAt = fc.oneof(junk, fc.constant('2027-01-06T12:00:00Z'));
  const reply = fc.oneof(
    junk,
    fc.record({ priceUsd: junk, fdv: junk, liquidityUsd: junk, fetchedAt })
  );
  await fc.assert(
    fc.asyncProperty(reply, async (sent) => {
      const quote = await setUp({ quote: async () => sent }).market.quote('base', '0x1');
      expect(quoteSchema.safeParse(quote).success).toBe(true);
    })
  );
});
