import { CHAIN_IDS } from '@/constants/chains';
import { uniqueBy } from '@/lib/collections';
import { tokenKey } from '@/lib/market/identity';
import { listingFor } from '@/lib/market/sample/listings';
import { listedPools, poolInSlot } from '@/lib/market/sample/schedule';
import { searchAt } from '@/lib/market/sample/search';
import { searchTermsOf } from '@/lib/search/query';
import type { Listing } from '@/types/market';
import { DAY_ONE_MS, YEAR_MS } from '@testing/market/dates';
import { valueOf } from '@testing/orders';

const search = (text: string): Listing[] => searchAt(text, DAY_ONE_MS);
const mainPool = listingFor(poolInSlot('base', 0, DAY_ONE_MS));
const secondPool = listingFor(poolInSlot('base', 26, DAY_ONE_MS));

it('finds a symbol or a name in any case, ignoring spaces around it and a leading $', () => {
  expect(search(`  $${mainPool.symbol.toLowerCase()} `)).toContainEqual(mainPool);
  expect(search(mainPool.name.toUpperCase())).toContainEqual(mainPool);
});

it('puts first every token that shares a symbol, once each', () => {
  const listings = CHAIN_IDS.flatMap((id) => listedPools(id, DAY_ONE_MS)).map(listingFor);
  const tokens = uniqueBy(listings, tokenKey);
  for (const { symbol } of tokens.slice(0, 40)) {
    const sharing = tokens.filter((token) => token.symbol === symbol).map(tokenKey);
    const found = search(symbol).map(tokenKey);
    expect(found.slice(0, sharing.length).sort()).toEqual(sharing.sort());
    expect(new Set(found).size).toBe(found.length);
  }
});

it('gives the main pool for a token address, and the very pool for a pair address', () => {
  expect(search(secondPool.tokenAddress.toLowerCase())).toEqual([mainPool]);
  expect(search(` ${secondPool.pairAddress.toUpperCase()}\n`)).toEqual([secondPool]);
});

it('finds a dead pool by its address', () => {
  const dead = listingFor(poolInSlot('solana', 2, DAY_ONE_MS - 5 * YEAR_MS));
  expect(search(dead.pairAddress)).toEqual([dead]);
  expect(search(dead.tokenAddress)).toEqual([dead]);
});

it('stops one past the 50 rows that are shown, drawn from every chain', () => {
  const found = search('o');
  expect(found).toHaveLength(51);
  expect(uniqueBy(found, (row) => row.chainId)).toHaveLength(CHAIN_IDS.length);
});

it.each(['', '  ', '$', '.*', 'no such token', `0x${'0'.repeat(40)}`])(
  'finds nothing for "%s"',
  (text) => {
    expect(search(text)).toEqual([]);
  }
);

it('finds a listed pool by the start of either address', () => {
  const solana = listingFor(poolInSlot('solana', 0, DAY_ONE_MS));
  expect(search(solana.tokenAddress.slice(0, 12).toLowerCase())).toEqual([solana]);
  expect(search(mainPool.tokenAddress.slice(2, 14))).toEqual([mainPool]);
  expect(search(secondPool.pairAddress.slice(0, 12))).toEqual([secondPool]);
});

it('finds every listed token by its symbol or its name, as they would be pasted', () => {
  for (const token of listedPools('solana', DAY_ONE_MS).map(listingFor)) {
    for (const text of [`${token.symbol} / SOL`, token.name.split(' ').reverse().join('  ')])
      expect(valueOf(searchTermsOf(text)).flatMap(search).map(tokenKey)).toContain(tokenKey(token));
  }
});
