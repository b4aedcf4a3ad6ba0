/** The spec's formulas in BigInt, sharing no code with the app. Quantities count 1e-18 tokens. */

const QUANTITY_PLACES = 18;
const PRICE_PLACES = 30;
/** Quantity units × price units, per cent. */
const PER_CENT = 10n ** BigInt(QUANTITY_PLACES + PRICE_PLACES - 2);

function unitsOf(text: string, places: number): bigint {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(places, '0'));
}

function textOf(units: bigint, places: number): string {
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`.replace(/\.?0*$/, '');
}

export const priceOf = (text: string): bigint => unitsOf(text, PRICE_PLACES);
export const priceText = (price: bigint): string => textOf(price, PRICE_PLACES);
export const quantityText = (qty: bigint): string => textOf(qty, QUANTITY_PLACES);

export function halfEven(dividend: bigint, divisor: bigint): bigint {
  const floor = dividend / divisor;
  const twiceRest = (dividend % divisor) * 2n;
  return twiceRest > divisor || (twiceRest === divisor && floor % 2n === 1n) ? floor + 1n : floor;
}

export const feeOn = (cents: bigint): bigint => halfEven(cents, 400n);

export const quantityBought = (netCents: bigint, price: bigint): bigint =>
  halfEven(netCents * PER_CENT * 100n, price * 101n);

export const grossOfSale = (qty: bigint, price: bigint): bigint =>
  halfEven(qty * price * 99n, PER_CENT * 100n);

export const movedOverTwoPercent = (from: bigint, to: bigint): boolean =>
  (to > from ? to - from : from - to) * 50n > from;
