import { CHAINS } from '@/constants/chains';
import { comparableAddress } from '@/lib/market/identity';
import { snapshot } from '@/lib/market/sample/bundled';
import { hash } from '@/lib/market/sample/portableMath';
import { wrap } from '@/lib/market/sample/time';
import type { PoolId } from '@/lib/market/sample/types';
import type { ChainId } from '@/types/market';

const { floor } = Math;

export type AddressKind = 'pair' | 'token';

interface Format {
  prefix: string;
  alphabet: string;
  digitCount: number;
  /** The lowest first digit, of sixteen. In base58, 2 to H make 44 digits exactly 32 bytes. */
  firstDigitFrom: number;
}

const HEX: Format = {
  prefix: '0x',
  alphabet: '0123456789abcdef',
  digitCount: 40,
  firstDigitFrom: 0,
};
const BASE58: Format = {
  prefix: '',
  alphabet: '123456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz',
  digitCount: 44,
  firstDigitFrom: 1,
};

// An address is hashed noise, but for a run of digits that hold a serial number: the generation,
// slot and kind. Each of those is added to an earlier noise digit, so the run looks random too.
const SERIAL_START = 16;
const SERIAL_DIGITS = 10;
const SLOT_LIMIT = 1024;
/** Enough generations, either side of 1970, for any date that JavaScript can hold. */
const GENERATION_LIMIT = 0x400_0000;

function formatOf(chainId: ChainId): Format {
  return CHAINS[chainId].evm ? HEX : BASE58;
}

export function addressOf(kind: AddressKind, { chainId, slotIndex, generation }: PoolId): string {
  const { prefix, alphabet, digitCount, firstDigitFrom } = formatOf(chainId);
  const { evm } = CHAINS[chainId];
  const radix = alphabet.length;
  const place = slotIndex * 2 + (kind === 'token' ? 1 : 0);
  const seed = hash(hash(snapshot.chains[chainId].seed, -1 - place), generation);
  let serial = (generation + GENERATION_LIMIT) * SLOT_LIMIT * 2 + place;
  let address = prefix;
  for (let index = 0; index < digitCount; index++) {
    const noise = hash(seed, index);
    let digit = index === 0 ? firstDigitFrom + (noise % 16) : noise % radix;
    if (index >= SERIAL_START && index < SERIAL_START + SERIAL_DIGITS) {
      digit = (serial + (hash(seed, index - SERIAL_DIGITS) % radix)) % radix;
      serial = floor(serial / radix);
    }
    const character = alphabet.charAt(digit);
    address += evm && noise >>> 31 ? character.toUpperCase() : character;
  }
  return address;
}

/** Null for anything that `addressOf` could not have written for this chain. */
export function readAddress(
  chainId: ChainId,
  address: string
): { kind: AddressKind; id: PoolId } | null {
  const { prefix, alphabet, digitCount } = formatOf(chainId);
  if (address.length !== prefix.length + digitCount) return null;
  const comparable = comparableAddress(chainId, address);
  const radix = alphabet.length;
  const digitAt = (index: number): number =>
    alphabet.indexOf(comparable.charAt(prefix.length + index));

  let serial = 0;
  for (let index = SERIAL_START + SERIAL_DIGITS - 1; index >= SERIAL_START; index--) {
    serial = serial * radix + wrap(digitAt(index) - digitAt(index - SERIAL_DIGITS), radix);
  }
  const kind = serial % 2 === 1 ? 'token' : 'pair';
  const slotIndex = floor(serial / 2) % SLOT_LIMIT;
  const generation = floor(serial / 2 / SLOT_LIMIT) - GENERATION_LIMIT;
  if (slotIndex >= snapshot.chains[chainId].slots.length) return null;
  const id = { chainId, slotIndex, generation };
  return comparableAddress(chainId, addressOf(kind, id)) === comparable ? { kind, id } : null;
}
