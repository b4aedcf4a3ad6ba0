import * as fc from 'fast-check';

import { inPlacesOf, rowKey } from '@/lib/lists/rows';
import { sortAfterTap, sortedRows } from '@/lib/lists/sorting';
import { listing } from '@testing/orders';

const row = (index: number, changes = {}) => ({
  pool: { ...listing(index), priceUsd: '1', ...changes },
  status: 'RECENT',
});

test('rows keep their places, never keep an old price, and count the newcomers', () => {
  const indexes = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7, 8]);
  fc.assert(
    fc.property(indexes, indexes, (before, after) => {
      const shown = before.map((index) => row(index));
      const steady = inPlacesOf(
        shown,
        after.map((index) => row(index, { priceUsd: '2' }))
      );
      const kept = before.filter((index) => after.includes(index));
      if (kept.length <= before.length / 2) return void expect(steady).toBeNull();
      expect(steady.rows.map(rowKey)).toEqual(shown.map(rowKey));
      expect(steady.rows.map(({ pool }) => pool.priceUsd)).toEqual(
        before.map((index) => (kept.includes(index) ? '2' : null))
      );
      expect(steady.waiting).toBe(after.length - kept.length);
    })
  );
});

test('a chip sorts, reverses and lets go, with missing figures always last', () => {
  const rows = [5, null, -20, null, 300].map((change24h, index) => row(index, { change24h }));
  let sort = null;
  const afterTap = () => {
    sort = sortAfterTap(sort, 'change');
    return sortedRows(rows, sort).map(({ pool }) => pool.change24h);
  };
  expect([afterTap(), afterTap(), afterTap()]).toEqual([
    [300, 5, -20, null, null],
    [-20, 5, 300, null, null],
    [5, null, -20, null, 300],
  ]);
});
