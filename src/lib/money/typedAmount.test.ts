import * as fc from 'fast-check';

import { exactQuantityText, plainUsd, usdText } from '@/lib/money/display';
import { parseCount, parseQuantity, parseUsd } from '@/lib/money/typedAmount';

test.each([
  [
    [
      '100',
      ' 100 ',
      '$100',
      '100.',
      '$ 100',
      '100$',
      '100 usd',
      '+100',
      '１００',
      '١٠٠',
      '\u200e100',
      '0100',
    ],
    10_000,
  ],
  [['12.5', '12,50', '12,5', '۱۲٫۵'], 1250],
  [['.5', ',50', '0.50'], 50],
  [['1,234.56', '1.234,56', '1 234,56', '1\u202f234,56', '1’234.56', '1234,56'], 123_456],
  [['1,000', '1 000', '$1,000.00'], 100_000],
  [['1,000,000', '1.000.000', '10,00,000'], 100_000_000],
])('%j are all %d cents', (texts, amount) => {
  expect(texts.map(parseUsd)).toEqual(texts.map(() => ({ ok: true, value: amount })));
});

test.each([
  [['1.000', '10.005', '0,001', '1234,567'], /two decimals/],
  [['', '   ', '$'], /Enter an amount/],
  [['-5', '−5', '$-5'], /negative/],
  [['1e3', '1E-3', '1e9999999'], /exponent/],
  [['abc', '.', '5k', '0x10', 'NaN', 'Infinity', '€5', '5²', '½'], /digits only/],
  [['1,2,3', '1.2.3', '12 34', '1,23.45', '1,234.5,6', '1.5 0'], /separators/],
  [['9'.repeat(61)], /60 characters/],
  [['9'.repeat(20)], /too large/],
])('%j are refused with %s', (texts, message) => {
  for (const text of texts)
    expect([text, parseUsd(text).refusal]).toEqual([text, expect.stringMatching(message)]);
});

test.each([
  ['1.000', '1'],
  ['0,001', '0.001'],
  ['1,000.5', '1000.5'],
  ['1,000,000', '1000000'],
  ['8095276740788.832981658821619867', '8095276740788.832981658821619867'],
  ['0.000000000000000001000', '0.000000000000000001'],
])('the quantity %j is %s', (text, value) =>
  expect(parseQuantity(text)).toEqual({ ok: true, value })
);

test.each([
  ['1,000', '1,000 is ambiguous. Type 1000 or 1.000.'],
  ['0.0000000000000000001', 'Use 18 decimals at most.'],
  ['$5', 'Use digits only, such as 25 or 12.50.'],
])('the quantity %j is refused', (text, refusal) =>
  expect(parseQuantity(text)).toEqual({ ok: false, refusal })
);

test('a pasted megabyte is refused on its length, before any of it is read', () => {
  const replace = jest.spyOn(String.prototype, 'replace');
  const refusals = [parseUsd, parseQuantity].map((parse) => parse('1,'.repeat(500_000)).refusal);
  const reads = replace.mock.calls.length;
  replace.mockRestore();
  expect(refusals).toEqual(Array(2).fill('Too long: 60 characters at most.'));
  expect(reads).toBe(0);
});

test('any amount reads back from each way of writing it', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (amount) => {
      const english = usdText(amount);
      const german = english.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
      for (const text of [english, german, german.replaceAll('.', ' '), ` ${plainUsd(amount)} `]) {
        expect(parseUsd(text)).toEqual({ ok: true, value: amount });
      }
    })
  );
});

test('any quantity reads back, plain or as shown', () => {
  const quantity = fc.stringMatching(/^[1-9]\d{0,25}\.\d{0,17}[1-9]$/);
  fc.assert(
    fc.property(quantity, (value) => {
      expect([value, exactQuantityText(value)].map(parseQuantity)).toEqual(
        Array(2).fill({ ok: true, value })
      );
    })
  );
});

test('any text gives an exact value or a message', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,' $e+-]{0,24}$/));
  fc.assert(
    fc.property(text, (typed) => {
      const [usd, qty] = [parseUsd(typed), parseQuantity(typed)];
      expect(
        usd.ok ? Number.isSafeInteger(usd.value) && usd.value >= 0 : usd.refusal.length > 0
      ).toBe(true);
      expect(qty.ok ? qty.value : qty.refusal).toMatch(
        qty.ok ? /^(0|[1-9]\d*)(\.\d{0,17}[1-9])?$/ : /\.$/
      );
    })
  );
});

test.each([
  [['20', ' 20 ', '20.', '20.0', '٢٠'], 20],
  [['1,440', '1 440'], 1440],
  [['$20', '20 USD', '20%', '20.5', '1.000', '0', '1441', '-5', ''], undefined],
])('%j as minutes are %s', (texts, value) => {
  for (const text of texts) expect(parseCount(text, { min: 1, max: 1440 }).value).toBe(value);
});
