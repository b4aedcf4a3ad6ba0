import * as fc from 'fast-check';

import { guardMarket } from '@/lib/market/guardMarket';
import { faultOf } from '@/lib/market/marketData';
import { usablePrice } from '@/lib/money/decimal';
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
  await expect(market.pricesAt(listing(), [NOW_MS])).rejects.toMatchObject({ fault: 'offline' });
  const unpriced = { priceUsd: null, liquidityUsd: null, change24h: null };
  expect(await market.trending('solana')).toMatchObject(Array(5).fill(unpriced));
  expect((await market.listPools('solana', 'all', 1)).pools).toMatchObject(Array(3).fill(unpriced));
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

test('being offline is told before a wait for the provider', async () => {
  const { provider, state, market } = setUp();
  provider.setCondition('busy');
  expect(await market.search('frog').catch(faultOf)).toBe('busy');
  state.online = false;
  expect(await market.search('frog').catch(faultOf)).toBe('offline');
});

test('an ability that the provider lacks stays missing', () => {
  const { market } = setUp({ candles: undefined, replay: undefined });
  expect([market.candles, market.replay, typeof market.firstTouch]).toEqual([
    undefined,
    undefined,
    'function',
  ]);
});

const replying = (ability, reply) => setUp({ [ability]: async () => reply }).market[ability];
const candle = (atMs, changes) => ({
  atMs,
  open: '2',
  high: '3',
  low: '1',
  close: '2',
  ...changes,
});

test('every good candle is kept, oldest first, and a bad one is a gap', async () => {
  const good = Array.from({ length: 3000 }, (_, index) => candle(index));
  const bad = [
    null,
    candle(NaN),
    candle(-1),
    candle(9000),
    candle(5, { low: '2.5' }),
    candle(6, { open: 'x' }),
  ];
  const reply = [...good.toReversed(), candle(7), ...bad];
  expect(await replying('candles', reply)(listing(), '1m', 0, 9000)).toEqual(good);
});

test('a touch that was not asked for is an error, and never a trade or an all-clear', async () => {
  const touch = { atMs: 20, priceUsd: '0.4', liquidityUsd: 5 };
  const ask = (reply) =>
    replying('firstTouch', reply)(
      listing(),
      { atOrBelowUsd: '0.4', atOrAboveUsd: '1' },
      10,
      20
    ).catch(faultOf);
  expect([await ask(touch), await ask(null)]).toEqual([touch, null]);
  for (const changes of [{ atMs: 10 }, { atMs: 21 }, { priceUsd: '0.41' }, { priceUsd: '0' }]) {
    expect(await ask({ ...touch, ...changes })).toBe('failed');
  }
  expect(await ask(undefined)).toBe('failed');
});

test('prices that cannot be lined up with their moments are an error', async () => {
  expect(await replying('pricesAt', ['1'])(listing(), [1, 2]).catch(faultOf)).toBe('failed');
  expect(
    await replying('priceRange', { low: '2', high: '1' })(listing(), 1, 2).catch(faultOf)
  ).toBe('failed');
  const peers = [
    ['1', 2],
    ['1', null],
  ];
  expect(await replying('peerPrices', peers)(listing(), [1, 2])).toEqual([['1', '2']]);
});

test("prices in bulk are read as a quote's is", async () => {
  const nearMiss = fc.stringMatching(/^0?[0-9]{0,14}\.?0{0,26}[0-9]{0,4}$/);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(nearMiss, fc.anything())), async (sent) => {
      expect(await replying('pricesAt', sent)(listing(), sent)).toEqual(sent.map(usablePrice));
    })
  );
});
