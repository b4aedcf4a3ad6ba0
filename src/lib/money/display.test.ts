import * as fc from 'fast-check';

import { cents } from '@/lib/money/cents';
import { usablePrice } from '@/lib/money/decimal';
import * as display from '@/lib/money/display';

test.each([
  ['usdText', 999_876, '$9,998.76'],
  ['usdText', 5, '$0.05'],
  ['signedUsdText', -1234, '-$12.34'],
  ['signedUsdText', 1704n, '+$17.04'],
  ['signedUsdText', -0, '$0.00'],
  ['priceText', '0.5', '$0.50'],
  ['priceText', '0.505', '$0.505'],
  ['priceText', '0.000921', '$0.000921'],
  ['priceText', '0.0000921345', '$0.0₄921345'],
  ['priceText', '0.00000921', '$0.0₅9210'],
  ['exactPriceText', '0.00000921', '$0.00000921'],
  ['priceText', '12345.678', '$12,345.68'],
  ['rowPriceText', '0.00000921', '$0.0₅9210'],
  ['rowPriceText', '0.00000000122', '$0.0₈1220'],
  ['rowPriceText', '0.0000000000122', '$0.0₁₀1220'],
  ['rowPriceText', '0.000099999', '$0.0001'],
  ['rowPriceText', '1000000000000', '$1T'],
  ['unfolded', 'Avg $0.0₁₀1220', 'Avg $0.00000000001220'],
  ['unfolded', '$0.0₄1000 to $0.0₅2000', '$0.00001000 to $0.000002000'],
  ['unfolded', '$0.01', undefined],
  ['quantityText', '197.524752475247524752', '197.5248'],
  ['quantityText', '0.000000000000000012', '0.000000000000000012'],
  ['rowQuantityText', '8095276740788.832981658821619867', '8.095T'],
  ['roughUsdText', 999_999, '$1M'],
  ['roughUsdText', 5515, '$5.52K'],
  ['roughUsdText', 0.37, '$0.37'],
  ['roughUsdText', 0.001, '<$0.01'],
  ['roughUsdText', 0, '$0'],
  ['roughUsdText', null, '—'],
  ['percentText', 313_693, '+313,693%'],
  ['percentText', -12.345, '-12.35%'],
  ['percentText', -0.001, '0.00%'],
  ['percentText', 4.2e9, '+4.2B%'],
])('%s(%p) is %s', (name, value, text) => expect({ ...display }[name](value)).toBe(text));

test('no usable price shows as zero or with an exponent', () => {
  const price = fc.tuple(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: -24, max: 6 }));
  fc.assert(
    fc.property(price, ([digits, exponent]) => {
      const plain = usablePrice(`${digits}e${exponent}`);
      for (const format of [
        display.priceText,
        display.rowPriceText,
        display.exactPriceText,
        display.rowQuantityText,
      ]) {
        expect(format(plain)).toMatch(/^\$?[\d,.₀-₉]*[1-9][\d,.]*[MBT]?$/);
      }
    })
  );
});

test.each([
  null,
  undefined,
  '',
  '0',
  '0.000',
  '-1',
  'abc',
  '1e9999999',
  '1e-25',
  '1.1e12',
  NaN,
  Infinity,
  {},
  '1,5',
])('%p is no price', (raw) => expect(usablePrice(raw)).toBeNull());

test.each([
  ['0.50', '0.5'],
  [1e-7, '0.0000001'],
  ['1e-24', `0.${'0'.repeat(23)}1`],
  ['1000000000000', '1000000000000'],
])('%p is the price %s', (raw, plain) => expect(usablePrice(raw)).toBe(plain));

test.each([0.5, 2 ** 53, NaN])('%p is not an amount of cents', (amount) => {
  expect(() => cents(amount)).toThrow('safe integers');
});
