import * as fc from 'fast-check';

import { priceText } from '@/lib/money/display';
import { parsePrice } from '@/lib/money/typedAmount';
import { applySell } from '@/lib/trading/ledger';
import { breakEvenPrice, leavesDust, sellFill } from '@/lib/trading/pricing';
import { thinPoolCents } from '@/lib/trading/thinPool';
import { boughtPositions } from '@testing/boughtPositions';
import { listing, moment, valueOf } from '@testing/orders';

test('selling everything at the break-even shown never loses, and gains next to nothing', () => {
  fc.assert(
    fc.property(boughtPositions, ({ book, holding }) => {
      const text = priceText(breakEvenPrice(holding));
      const shown = valueOf(parsePrice(text));
      const sold = valueOf(applySell(book, { pool: listing(), qty: holding.qty }, moment(shown)));
      const { realizedPnlCents } = sold.entries[0].trade;
      expect(realizedPnlCents).toBeGreaterThanOrEqual(0);
      expect(realizedPnlCents).toBeLessThanOrEqual(1 + holding.costBasis / 100_000);
    }),
    { numRuns: 500 }
  );
});

test.each([
  ['100', false],
  ['99.99', true],
  ['99.9', false],
])('selling %s of 100 tokens at $0.50 leaves dust: %s', (qty, isDusty) => {
  const size = { qty: '100', costBasis: 5000 };
  expect(leavesDust(size, sellFill(size, qty, '0.5'))).toBe(isDusty);
});

test.each([
  [1_000_000, 2840, 124_343],
  [10_000, 3800, 9500],
  [10_000, 3801, null],
  [10_000, 0, 0],
  [10_000, null, null],
  [0, 0, null],
])('%d cents against liquidity of %s dollars would really give %s', (gross, liquidity, real) => {
  expect(thinPoolCents(gross, liquidity)).toBe(real);
});
