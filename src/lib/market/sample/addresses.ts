import { CHAINS } from '@/constants/chains';
import { comparableAddress } from '@/lib/market/identity';
import { snapshot } from '@/lib/market/sample/bundled';
import { hash } from '@/lib/market/sample/portableMath';
import { slotCount } from '@/lib/market/sample/schedule';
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

// An address is hashed noise, but for its last digits, which hold a serial number: the generation,
// slot and kind. Those are masked by a hash of the noise, so they look random too.
const SERIAL_DIGITS = 10;
const SLOT_LIMIT = 1024;
/** Enough generations of the quickest slot for 90,000 years either side of 1970. */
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
  let mask = 0;
  let address = prefix;
  for (let index = 0; index < digitCount; index++) {
    const noise = hash(seed, index);
    let digit = index === 0 ? firstDigitFrom + (noise % 16) : noise % radix;
    if (index < digitCount - SERIAL_DIGITS) {
      mask = hash(mask, digit);
    } else {
      digit = (serial + hash(mask, index)) % radix;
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
  const digits = [...comparable.slice(prefix.length)].map((digit) => alphabet.indexOf(digit));
  const noiseCount = digitCount - SERIAL_DIGITS;
  const mask = digits.slice(0, noiseCount).reduce((soFar, digit) => hash(soFar, digit), 0);
  const serial = digits
    .slice(noiseCount)
    .reduceRight(
      (higher, digit, offset) =>
        higher * radix + wrap(digit - hash(mask, noiseCount + offset), radix),
      0
    );
  const kind = serial % 2 === 1 ? 'token' : 'pair';
  const slotIndex = floor(serial / 2) % SLOT_LIMIT;
  const generation = floor(serial / 2 / SLOT_LIMIT) - GENERATION_LIMIT;
  if (slotIndex >= slotCount(chainId)) return null;
  const id = { chainId, slotIndex, generation };
  return comparableAddress(chainId, addressOf(kind, id)) === comparable ? { kind, id } : null;
}
