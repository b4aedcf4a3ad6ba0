import * as fc from 'fast-check';

import { afterReply } from '@/lib/quotes/lastKnown';
import { endingAt } from '@/lib/quotes/samples';
import { quoteState } from '@/lib/quotes/quoteState';
import { badgeText, lastKnownText } from '@/lib/quotes/wording';
import { isoOf } from '@/lib/text/time';
import { NOW_MS } from '@testing/orders';

const aged = (ageMs, priceMissing = false) => ({
  priceUsd: '0.5',
  fetchedAt: isoOf(NOW_MS - ageMs),
  priceMissing,
});

test.each([
  [0, null, 'RECENT · 0s'],
  [60_000, null, 'RECENT · 60s'],
  [60_001, null, 'STALE · 61s'],
  [90_000, null, 'STALE · 90s'],
  [7_200_000, null, 'STALE · 2h'],
  [3000, 'offline', 'STALE · 3s'],
  [3000, 'unreachable', 'STALE · 3s'],
  [3000, 'timeout', 'RECENT · 3s'],
  [3000, 'busy', 'RECENT · 3s'],
  [-5000, null, 'RECENT · 0s'],
  [-5001, null, 'STALE'],
])('a price %d ms old, with fault %s, is %s', (ageMs, fault, badge) => {
  expect(badgeText(quoteState(aged(ageMs), fault, NOW_MS))).toBe(badge);
});

test('a reply with no price is NO QUOTE, and keeps the last price with its own age', () => {
  const state = quoteState(
    afterReply(aged(10_000), { priceUsd: null, fetchedAt: isoOf(NOW_MS) }),
    null,
    NOW_MS
  );
  expect(state).toEqual({
    status: 'NO_QUOTE',
    priceUsd: '0.5',
    ageMs: 10_000,
    cause: 'no-price',
  });
  expect(lastKnownText(state)).toBe('last known price, age 10s');
});

test('a pool that never had a price is NO QUOTE, offline too', () => {
  expect(quoteState(undefined, 'offline', NOW_MS)).toMatchObject({
    status: 'NO_QUOTE',
    priceUsd: null,
  });
});

test('RECENT means a live price within the minute, and anything else has a cause', () => {
  const fault = fc.constantFrom(null, 'offline', 'unreachable', 'busy', 'timeout', 'failed');
  fc.assert(
    fc.property(
      fc.integer({ min: -20_000, max: 120_000 }),
      fc.boolean(),
      fault,
      (ageMs, priceMissing, failure) => {
        const { status, cause, priceUsd } = quoteState(aged(ageMs, priceMissing), failure, NOW_MS);
        const isLive =
          !priceMissing &&
          !['offline', 'unreachable'].includes(failure) &&
          ageMs >= -5000 &&
          ageMs <= 60_000;
        expect([status === 'RECENT', cause === null, priceUsd]).toEqual([isLive, isLive, '0.5']);
      }
    )
  );
});

test('a series never runs past the quote', () => {
  const points = [-3000, -2000, -1000].map((ms) => ({ atMs: NOW_MS + ms, priceUsd: '1' }));
  expect(endingAt(points, aged(2000))).toEqual([
    points[0],
    { atMs: NOW_MS - 2000, priceUsd: '0.5' },
  ]);
});
