import * as fc from 'fast-check';

import { CHAIN_IDS } from '@/constants/chains';
import { addressOf, readAddress } from '@/lib/market/sample/addresses';

const BASE58 = '123456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz';

const kinds = fc.constantFrom('pair' as const, 'token' as const);
const ids = fc.record(
  {
    chainId: fc.constantFrom(...CHAIN_IDS),
    slotIndex: fc.nat(139),
    generation: fc.integer({ min: -25_000_000, max: 25_000_000 }),
  },
  { noNullPrototype: true }
);

it('reads back every address that it writes, on that chain only', () => {
  fc.assert(
    fc.property(kinds, ids, (kind, id) => {
      const found = CHAIN_IDS.map((chainId) => readAddress(chainId, addressOf(kind, id)));
      expect(found.filter(Boolean)).toEqual([{ kind, id }]);
    })
  );
});

it('writes Solana addresses that decode to 32 bytes, and reads them in one case only', () => {
  fc.assert(
    fc.property(kinds, ids, (kind, id) => {
      const address = addressOf(kind, { ...id, chainId: 'solana' });
      expect(address).toMatch(/^[1-9A-HJ-NP-Za-km-z]{44}$/);
      const value = [...address].reduce((sum, c) => sum * 58n + BigInt(BASE58.indexOf(c)), 0n);
      expect(Math.ceil(value.toString(16).length / 2)).toBe(32);
      expect(readAddress('solana', address.toLowerCase())).toBeNull();
    })
  );
});

it('writes EVM addresses in mixed case, and reads them in any', () => {
  const id = { chainId: 'base', slotIndex: 3, generation: 4000 } as const;
  const address = addressOf('pair', id);
  expect(address).toMatch(/^0x(?=.*[a-f])(?=.*[A-F])[0-9a-fA-F]{40}$/);
  expect(readAddress('base', address.toLowerCase())).toEqual({ kind: 'pair', id });
  expect(readAddress('base', address.toUpperCase())).toEqual({ kind: 'pair', id });
});

it('refuses an address with any one character changed', () => {
  fc.assert(
    fc.property(ids, fc.nat(41), fc.constantFrom(...'19af0 é🦦'), (id, index, character) => {
      const address = addressOf('pair', id);
      fc.pre(address.charAt(index).toLowerCase() !== character);
      const typo = (address.slice(0, index) + character + address.slice(index + 1)).slice(
        0,
        address.length
      );
      expect(readAddress(id.chainId, typo)).toBeNull();
    })
  );
});
