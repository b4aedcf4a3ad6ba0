import * as fc from 'fast-check';

import { sharesSymbol } from '@/lib/market/identity';
import { distinctCaptions, pairSuffix } from '@/lib/text/captions';
import { safeText, shortSymbolText, symbolText } from '@/lib/text/symbol';
import { listing } from '@testing/orders';

const called = (symbol: string, index = 1) => listing(index, { symbol });

test.each([
  ['FR\u202eOG', 'FROG'],
  [' A\n\tB\u0000 ', 'A B'],
  ['<b>x</b>', '<b>x</b>'],
  ['\u200e', 'AbFFFF…1Sim'],
  ['\u3164\u200d\u2800', 'AbFFFF…1Sim'],
  ['שלום\u2069', '\u2068שלום\u2069'],
  ['🧑‍🚀❤️', '\u2068🧑‍🚀❤️\u2069'],
  [`Z${'\u0301'.repeat(90)}`, '\u2068Z\u0301\u0301\u0301\u2069'],
])('the symbol %j shows as %j', (symbol, shown) => expect(symbolText(called(symbol))).toBe(shown));

test('safe text is short, settled, and holds nothing that reorders or breaks a line', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'a א\n\u0301\u200b\u200d\u200f\u202e\u2066\u2069\u061c🐸'),
    fc.string({ unit: 'binary', maxLength: 1 })
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 150, size: 'max' }), (text) => {
      const safe = safeText(text);
      expect(safe).not.toMatch(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]|^\s|\s$/u);
      expect(Array.from(safe).length).toBeLessThanOrEqual(100);
      expect(safeText(safe)).toBe(safe);
    })
  );
});

test('a symbol in a sentence is cut whole', () => {
  expect(
    ['W'.repeat(44), '🐸'.repeat(13)].map((symbol) => shortSymbolText(called(symbol)))
  ).toEqual(['WWWWWWWWWWW…', `\u2068${'🐸'.repeat(11)}…\u2069`]);
});

test.each(['frog', 'FR\u200bOG', 'FROG\ufe0f', 'ＦＲＯＧ', '$FROG'])(
  '%j is a namesake of FROG, and gets a caption that differs',
  (symbol) => {
    expect(sharesSymbol(called('FROG'), called(symbol, 2))).toBe(true);
    const [frog, , other] = distinctCaptions([called('FROG'), called(symbol, 2), listing(3)]);
    expect([frog.text, other.text]).toEqual(['FROG · SOL AbFFFF…1Sim', 'TOKEN3']);
  }
);

test('a pair is named unless the chain badge stands for it', () => {
  expect(['SOL', 'WETH', 'WBNB', 'USDC'].map((pairedWith) => pairSuffix({ pairedWith }))).toEqual([
    undefined,
    undefined,
    undefined,
    ' / USDC',
  ]);
});
