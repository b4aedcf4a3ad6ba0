import { readFileSync } from 'node:fs';

import { tokenKey } from '@/lib/market/identity';
import { newBook } from '@/lib/trading/book';
import { applyBuy, applySell } from '@/lib/trading/ledger';
import { portionOf } from '@/lib/trading/pricing';
import { buyOrder, listing, moment, NOW_MS } from '@testing/orders';

const file = process.env.TRADE_CASES || 'testing/fixtures/trades.json';
const scenarios = JSON.parse(readFileSync(file, 'utf8'));
const pool = listing();

test.each(scenarios)('$name', ({ steps }) => {
  let book = newBook('cases', NOW_MS);
  for (const step of steps) {
    const at = moment(step.priceUsd);
    const heldQty = book.positions[tokenKey(pool)]?.qty ?? '0';
    const result =
      step.side === 'buy'
        ? applyBuy(book, buyOrder(step.spendCents, step.priceUsd), at)
        : applySell(book, { pool, qty: step.qty ?? portionOf(heldQty, step.percent) }, at);
    if (!result.ok) {
      expect({ refused: result.refusal.reason }).toEqual(step.expect);
      continue;
    }
    book = result.value.book;
    const held = book.positions[tokenKey(pool)];
    expect({
      ...result.value.entries[0].trade,
      cashCents: book.portfolio.cash,
      heldQty: held?.qty ?? '0',
      costBasisCents: held?.costBasis ?? 0,
    }).toMatchObject(step.expect);
  }
});
