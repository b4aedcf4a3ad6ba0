import * as fc from 'fast-check';

import { tokenKey } from '@/lib/market/identity';
import { priceText, usdText } from '@/lib/money/display';
import { isBalanced, newBook, resetBook, watched } from '@/lib/trading/book';
import { applyBuy, applySell } from '@/lib/trading/ledger';
import { markOf, totalsOf } from '@/lib/trading/marks';
import { averageCost, breakEvenPrice, portionOf, sellFill } from '@/lib/trading/pricing';
import { entrySchema } from '@/types/book';
import { buyOrder, listing, moment, NOW_MS, valueOf } from '@testing/orders';

const fresh = newBook('test', NOW_MS);
const pool = listing();
const buy = (book, spendCents, price, token = pool) =>
  applyBuy(book, buyOrder(spendCents, price, token), moment(price));
const sell = (book, percent, at) =>
  applySell(book, { pool, qty: portionOf(held(book).qty, percent) }, at);
const held = (book) => book.positions[tokenKey(pool)];
const base = valueOf(buy(fresh, 10_000, '0.5')).book;

describe('the quote gate', () => {
  test.each([
    ['STALE', '0.5', 'lagging'],
    ['STALE', '0.5', 'offline'],
    ['NO_QUOTE', '0.5', 'no-price'],
    ['NO_QUOTE', null, 'no-price'],
  ])('refuses a buy on %s at %s (%s)', (status, price, cause) => {
    const result = applyBuy(fresh, buyOrder(10_000), moment(price, NOW_MS, { status, cause }));
    expect(result).toEqual({ ok: false, refusal: { reason: 'quote-not-recent', cause } });
  });

  test.each(['STALE', 'NO_QUOTE'])(
    'sells on %s at the last known price, and records that',
    (status) => {
      const { trade } = valueOf(sell(base, 50, moment('0.6', NOW_MS, { status, ageMs: 90_500 })))
        .entries[0];
      expect(trade).toMatchObject({
        quoteStatus: status,
        quoteAgeSec: 90,
        usedLastKnown: true,
        netCents: 5851,
      });
    }
  );

  test('blocks a sell only with no price at all', () => {
    expect(sell(base, 100, moment(null, NOW_MS, { status: 'NO_QUOTE' })).refusal).toEqual({
      reason: 'no-price',
    });
  });

  test.each([
    ['0.51', undefined],
    ['0.49', undefined],
    ['0.510000000001', 'price-moved'],
    ['0.489999999999', 'price-moved'],
  ])('with a preview at 0.5, a price of %s gives %s', (price, reason) => {
    const result = applyBuy(fresh, buyOrder(10_000, '0.5'), moment(price));
    expect(result.refusal?.reason).toBe(reason);
    expect(result.value?.entries[0].trade.quotePriceUsd).toBe(reason ? undefined : price);
  });
});

test('refusals come in the order pause, quote, amount, cash, cap, notes', () => {
  const settings = { ...fresh.settings, packOwned: true, capCents: 5000 };
  const capped = { ...fresh, settings };
  const paused = {
    ...fresh,
    pauseLengthMs: 60_000,
    settings: { ...settings, pauseUntil: '2027-01-06T12:01:00.000Z' },
  };
  const stale = moment('0.5', NOW_MS, { status: 'STALE' });
  const reason = (book, spendCents, at = moment('0.5')) =>
    applyBuy(book, { ...buyOrder(spendCents), notes: { thesis: '', invalidation: '' } }, at).refusal
      .reason;
  expect([
    reason(paused, 1, stale),
    reason(capped, 1, stale),
    reason(capped, 1),
    reason(capped, 2_000_000),
    reason(capped, 6000),
    reason(capped, 5000),
  ]).toEqual([
    'paused',
    'quote-not-recent',
    'below-minimum',
    'more-than-cash',
    'cap-reached',
    'notes',
  ]);
});

describe('identity', () => {
  test('two tokens called FROG are separate positions and stars', () => {
    const twin = listing(2, { symbol: 'FROG' });
    expect(Object.keys(valueOf(buy(base, 500, '1', twin)).book.positions)).toHaveLength(2);
    expect(
      Object.keys(valueOf(watched(valueOf(watched(fresh, pool, 0)), twin, 0)).watchlist)
    ).toHaveLength(2);
  });

  test.each([
    ['base', 1],
    ['solana', 2],
  ])(
    'on %s, addresses in two cases make %d position(s), shown as first given',
    (chainId, count) => {
      const given = listing(1, { chainId });
      const lower = {
        ...given,
        tokenAddress: given.tokenAddress.toLowerCase(),
        pairAddress: given.pairAddress.toLowerCase(),
      };
      const positions = Object.values(
        valueOf(buy(valueOf(buy(fresh, 500, '1', given)).book, 500, '1', lower)).book.positions
      );
      expect(positions).toHaveLength(count);
      expect(positions[0].tokenAddress).toBe(given.tokenAddress);
    }
  );

  test('a position trades only in the pool that opened it', () => {
    const other = { ...pool, pairAddress: listing(2).pairAddress };
    expect(buy(base, 500, '0.5', other).refusal).toEqual({ reason: 'other-pool' });
    expect(applySell(base, { pool: other, qty: '1' }, moment('9')).refusal).toEqual({
      reason: 'other-pool',
    });
  });
});

describe('limits', () => {
  const indexes = Array.from({ length: 1000 }, (_, index) => index + 1);

  test('the 1,001st position is refused, but a held one can grow', () => {
    const full = indexes.reduce(
      (book, index) => valueOf(buy(book, 100, '1', listing(index))).book,
      fresh
    );
    expect(buy(full, 100, '1', listing(1001)).refusal).toEqual({ reason: 'too-many-positions' });
    expect(buy(full, 100, '1').ok).toBe(true);
  });

  test('the 1,001st watch item is refused', () => {
    const full = indexes.reduce((book, index) => valueOf(watched(book, listing(index), 0)), fresh);
    expect(watched(full, listing(1001), 0).refusal).toBe('watchlist-full');
  });

  test('a buy of zero tokens is refused', () => {
    expect(buy(fresh, 100, '10000000000000000000').refusal).toEqual({ reason: 'zero-tokens' });
  });

  test('proceeds past the safe integers are refused, and their mark stays exact', () => {
    const { book } = valueOf(buy(fresh, 10_000, '0.0000000000122'));
    expect(sell(book, 100, moment('1000')).refusal).toEqual({ reason: 'too-large' });
    expect(usdText(markOf(held(book), '1000').valueCents)).toBe('$8,095,276,740,788,832.98');
  });
});

describe('figures on a $100 buy at $0.50', () => {
  test('it breaks even at $0.5127 and would sell for $97.53', () => {
    expect(priceText(breakEvenPrice(held(base)), 4)).toBe('$0.5127');
    expect(sellFill(held(base), held(base).qty, '0.5').netCents).toBe(9753);
    expect(sellFill(held(base), held(base).qty, breakEvenPrice(held(base))).realizedPnlCents).toBe(
      0
    );
  });

  test('the average cost survives a partial sell, and restarts after a full one', () => {
    expect(priceText(averageCost(held(valueOf(sell(base, 50, moment('0.6'))).book)))).toBe(
      '$0.506266'
    );
    const closed = valueOf(sell(base, 100, moment('0.6'))).book;
    expect(priceText(averageCost(held(valueOf(buy(closed, 10_000, '0.25')).book)))).toBe(
      '$0.253133'
    );
  });

  test('a position with no price is flagged, never valued at $0', () => {
    expect(totalsOf(base.portfolio, [markOf(held(base), '0.5')])).toMatchObject({
      equityCents: 999_876n,
      unpricedCount: 0,
    });
    expect(totalsOf(base.portfolio, [markOf(held(base), null)])).toMatchObject({
      unrealizedCents: 0n,
      unpricedCount: 1,
    });
  });

  test('Reset restores the cash and counts itself', () => {
    expect(resetBook(base)).toEqual({ ...fresh, portfolio: { ...fresh.portfolio, resetCount: 1 } });
  });
});

test('any run of trades balances to the cent, and can be stored', () => {
  const price = fc
    .tuple(fc.integer({ min: 1, max: 99_999 }), fc.nat(3))
    .map(([digits, zeros]) => `0.${'0'.repeat(zeros)}${digits}`);
  const step = fc.record({
    price,
    spendCents: fc.option(fc.integer({ min: 100, max: 50_000 })),
    percent: fc.integer({ min: 1, max: 100 }),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 15 }), (steps) => {
      let book = base;
      for (const { price, spendCents, percent } of steps) {
        const change = valueOf(
          spendCents || !held(book)
            ? buy(book, spendCents ?? 100, price)
            : sell(book, percent, moment(price))
        );
        book = change.book;
        expect(isBalanced(book)).toBe(true);
        expect(entrySchema.safeParse(change.entries[0]).success).toBe(true);
      }
    })
  );
});
