import * as fc from 'fast-check';

import { parseSellSize, sellPreview } from '@/lib/forms/sellSize';
import { quantityText, rowQuantityText } from '@/lib/money/display';
import { applyBuy, applySell } from '@/lib/trading/ledger';
import { newBook } from '@/lib/trading/book';
import { boughtPositions } from '@testing/boughtPositions';
import { buyOrder, listing, moment, NOW_MS, valueOf } from '@testing/orders';

const { book } = valueOf(applyBuy(newBook('id', NOW_MS), buyOrder(10_000), moment('0.5')));
const [held] = Object.values(book.positions);

test.each([
  [['197.5248', ' 197,5248 ', '197.52480', '100%', '100 %', '１００％'], held.qty],
  [['25%', '%25'], '49.381188118811881188'],
  [['12,5%'], '24.690594059405940594'],
  [['197.5247'], '197.5247'],
  [['49.3812'], '49.3812'],
])('%j sell %s', (texts, value) => {
  for (const text of texts) expect(parseSellSize(text, held.qty)).toEqual({ ok: true, value });
});

test('a holding shown as 1,000 is not ambiguous', () => {
  expect(parseSellSize('1,000', '1000.00001')).toEqual({ ok: true, value: '1000.00001' });
});

test.each([
  ['0', 'above zero'],
  ['0%', 'above zero'],
  ['197.53', 'more than you hold: 197.5248.'],
  ['101%', '100% at most'],
  ['-5%', 'negative'],
  ['all', 'digits only'],
])('%s has no preview, and says why', (text, problem) => {
  expect(sellPreview(text, held, '0.5')).toEqual({
    fill: null,
    problem: expect.stringContaining(problem),
  });
});

test('the holding as shown always closes the position', () => {
  fc.assert(
    fc.property(boughtPositions, ({ book: bought, holding, priceUsd }) => {
      const shown = [quantityText(holding.qty), rowQuantityText(holding.qty)];
      for (const text of [...shown, shown[0].replaceAll(',', '')]) {
        const qty = valueOf(parseSellSize(text, holding.qty));
        const sold = valueOf(applySell(bought, { pool: listing(), qty }, moment(priceUsd)));
        expect(sold.book.positions).toEqual({});
      }
    })
  );
});
