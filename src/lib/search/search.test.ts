import * as fc from 'fast-check';

import { matching } from '@/lib/search/matching';
import { searchTermsOf } from '@/lib/search/query';
import { resultsOf } from '@/lib/search/results';
import { suggestionsOf } from '@/lib/search/suggestions';
import { shortAddress } from '@/lib/text/address';
import { listing, valueOf } from '@testing/orders';

const termsOf = (typed: string) => valueOf(searchTermsOf(typed));
const HIDDEN = ['\u200b', '\u200e', '\u202e', '\u2060', '\u2068', '\ufeff', '\u00ad', '\u3164'];
const withHidden = (text: string) =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.constantFrom(...HIDDEN)), { maxLength: 3 })
    .map((marks) =>
      marks.reduce((soFar, [at, mark]) => soFar.slice(0, at) + mark + soFar.slice(at), text)
    );

const evmAddress = fc.stringMatching(/^0x[0-9a-fA-F]{40}$/);
const solanaAddress = fc.stringMatching(/^[1-9A-HJ-NP-Za-km-z]{43}z$/);
const AROUND_AN_ADDRESS = [
  ['', ''],
  ['  ', '\n'],
  ['CA: ', ' 🚀'],
  ['"', '",'],
  ['ethereum:', '@1/transfer'],
  ['solana:', '?amount=1'],
  ['https://explorer.example/token/', '#holders'],
  ['https://dex.example/swap/SOL-', ''],
  ['https://dex.example/swap?inputMint=sol&outputMint=', '&ref=abc'],
  ['https://out.example/?to=https%3A%2F%2Fdex.example%2F', '%3Fa%3D1'],
  [`https://dex.example/${'long/'.repeat(30)}`, '/'],
];

test('an address is found in whatever was pasted around or into it', () => {
  const pasted = fc
    .tuple(fc.oneof(evmAddress, solanaAddress), fc.constantFrom(...AROUND_AN_ADDRESS))
    .chain(([address, [before, after]]) =>
      fc.tuple(fc.constant(address), withHidden(before + address + after))
    );
  fc.assert(
    fc.property(pasted, ([address, text]) => {
      expect(termsOf(text)).toEqual([address.startsWith('0x') ? address.toLowerCase() : address]);
    })
  );
});

test('an EVM address is the same without 0x, in capitals, or wrapped onto two lines', () => {
  fc.assert(
    fc.property(evmAddress, fc.integer({ min: 3, max: 40 }), (address, at) => {
      const wrapped = `${address.slice(0, at)}\n${address.slice(at)}`;
      for (const text of [address.slice(2), address.toUpperCase(), wrapped])
        expect(termsOf(text)[0]).toBe(address.toLowerCase());
    })
  );
});

test('a link with two addresses asks for both', () => {
  const [from, to] = [`0x${'a1'.repeat(20)}`, `0x${'b2'.repeat(20)}`];
  expect(termsOf(`https://dex.example/swap?in=${from}&out=${to}&again=${to}`)).toEqual([from, to]);
});

test.each([
  'TEVUNA',
  ' $tevuna ',
  '#Tevuna!',
  '“TEVUNA”',
  'TEVUNA / SOL',
  'TEVUNA/WETH',
  'TEVUNA-USDC',
  'TEVUNA / DAI',
  'SOL / TEVUNA',
  'TEVUNA SOL',
  'ＴＥＶＵＮＡ',
  'TEV\u200bUNA\u00a0',
])('"%s" asks for tevuna', (typed) => expect(termsOf(typed)).toEqual(['tevuna']));

test('a coin or a sign typed alone is asked for as it is', () => {
  expect(['SOL', '$X', '??'].map(termsOf)).toEqual([['sol'], ['x'], ['??']]);
});

test('any text gives a refusal, or terms that are not blank', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'aB3 /-$.sol\u200b🐸é'), maxLength: 12 });
  fc.assert(
    fc.property(fc.oneof(typed, fc.string({ unit: 'binary' })), (text) => {
      const query = searchTermsOf(text);
      if (query.ok) expect(query.value.every((term) => term && term === term.trim())).toBe(true);
    })
  );
  const refusals = ['x', '🐸', ' \u200bx ', 'x '.repeat(51), 'x'.repeat(1e6)].map(searchTermsOf);
  expect(refusals).toEqual(
    ['short', 'short', 'short', 'long', 'long'].map((refusal) => ({ ok: false, refusal }))
  );
});

describe('matching', () => {
  const otter = listing(1, { symbol: 'TEVUNA', name: 'Tevuna Café Otter' });
  const onBase = listing(2, { chainId: 'base' });
  const found = (typed: string) => resultsOf(termsOf(typed), [otter, onBase], []).rows;

  test('a name is found by its words in any order, case and spacing', () => {
    const typed = fc
      .tuple(
        fc.shuffledSubarray(['Tevuna', 'cafe', 'OTTER'], { minLength: 1 }),
        fc.constantFrom(' ', '  ', '\t', '\u00a0')
      )
      .chain(([words, gap]) => withHidden(words.join(gap)));
    fc.assert(fc.property(typed, (text) => void expect(found(text)).toEqual([otter])));
  });

  test.each([otter, onBase])('$chainId: part of an address finds it', (token) => {
    const { tokenAddress, pairAddress } = token;
    const parts = [
      tokenAddress.slice(0, 12),
      pairAddress.slice(0, 12),
      tokenAddress.replace('0x', '').slice(0, 12),
      shortAddress(tokenAddress),
    ];
    expect(parts.map(found)).toEqual(parts.map(() => [token]));
  });

  test('a whole Solana address keeps its case', () => {
    expect(matching([otter], otter.tokenAddress.toLowerCase())).toEqual([]);
  });

  test('the closest symbol comes first', () => {
    const tokens = ['OTHER', 'BIGFROG', 'FROGGY', 'FR\u200bOG'].map((symbol) =>
      listing(1, { symbol })
    );
    expect(matching(tokens, 'frog')).toEqual([...tokens].reverse());
  });

  test('it says that there are more only past 50', () => {
    const tokens = Array.from({ length: 51 }, (_, index) => listing(index + 2));
    expect(resultsOf(['token'], [], tokens.slice(1)).hasMore).toBe(false);
    expect(resultsOf(['token'], [tokens[50]], tokens)).toEqual({
      rows: [tokens[50], ...tokens.slice(0, 49)],
      hasMore: true,
    });
  });
});

test('a token is suggested once, under its first heading', () => {
  const [a, b] = [listing(1), listing(2)];
  expect(suggestionsOf({ Held: [a], Watched: [a], Trending: [a, b, b] })).toEqual([
    { listing: a, heading: 'Held' },
    { listing: b, heading: 'Trending' },
  ]);
});
