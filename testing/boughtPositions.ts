import * as fc from 'fast-check';

import { usablePrice } from '@/lib/money/decimal';
import { newBook } from '@/lib/trading/book';
import { applyBuy } from '@/lib/trading/ledger';

import { buyOrder, moment, NOW_MS, valueOf } from './orders';

const buy = fc.record({
  spendCents: fc.integer({ min: 100, max: 333_333 }),
  digits: fc.integer({ min: 100_000, max: 999_999 }),
});

/** A position made of one to three buys, at prices of one magnitude from 1e-23 to 1e10. */
export const boughtPositions = fc
  .tuple(fc.array(buy, { minLength: 1, maxLength: 3 }), fc.integer({ min: -28, max: 4 }))
  .map(([buys, exponent]) => {
    let book = newBook('id', NOW_MS);
    let priceUsd;
    for (const { spendCents, digits } of buys) {
      priceUsd = usablePrice(`${digits}e${exponent}`);
      ({ book } = valueOf(applyBuy(book, buyOrder(spendCents, priceUsd), moment(priceUsd))));
    }
    return { book, priceUsd, holding: Object.values(book.positions)[0] };
  });
