import { Big } from 'big.js';

import { MAX_PRICE_USD, MIN_PRICE_USD, QUANTITY_PLACES } from '@/constants/limits';

/** big.js rounds half-up and accepts floats unless told otherwise. */
function halfEven(places: number): Big.BigConstructor {
  return Object.assign(Big(), { DP: places, RM: Big.roundHalfEven, strict: true });
}

// A quotient is rounded once, at its constructor's places.
const Quantity = halfEven(QUANTITY_PLACES);
const Whole = halfEven(0);
const Fine = halfEven(48);

/** Decimals cross this module's edge as plain strings. */
type Operand = string | bigint;

export const plus = (a: Operand, b: Operand): string => Fine(String(a)).plus(String(b)).toFixed();
export const minus = (a: Operand, b: Operand): string => Fine(String(a)).minus(String(b)).toFixed();
export const times = (a: Operand, b: Operand): string => Fine(String(a)).times(String(b)).toFixed();
export const compare = (a: string, b: string): number => Fine(a).cmp(b);
export const distance = (a: string, b: string): string => Fine(a).minus(b).abs().toFixed();
export const isPositive = (value: string): boolean => compare(value, '0') > 0;

export const dollarsOf = (amountCents: number | bigint): string =>
  times(BigInt(amountCents), '0.01');

const wholeOf = (value: Big): bigint => BigInt(value.round().toFixed());

export const nearestWhole = (value: string): bigint => wholeOf(Whole(value));

/** What `qty` of something comes to at a price in dollars. */
export function nearestCents(usd: string, qty = '1'): bigint {
  return wholeOf(Whole(usd).times(qty).times('100'));
}

export function wholeQuotient(dividend: string, divisor: string): bigint {
  return BigInt(Whole(dividend).div(divisor).toFixed());
}

export function quantityQuotient(dividend: string, divisor: string): string {
  return Quantity(dividend).div(divisor).toFixed();
}

/** For figures that are shown and never stored, such as an average cost. */
export function fineQuotient(dividend: string, divisor: string): string {
  return Fine(dividend).div(divisor).toFixed();
}

/** Rounds to `digits` significant digits, but to no fewer than `minPlaces` decimals. */
export function roundedTo(value: string, digits: number, minPlaces: number): string {
  const exact = Fine(value);
  return exact.round(Math.max(minPlaces, digits - 1 - exact.e)).toFixed();
}

/** A price of six significant digits, which every screen shows whole. */
export const sixDigits = (price: string): string => Fine(price).prec(6).toFixed();
export const sixDigitsUp = (price: string): string => Fine(price).prec(6, Big.roundUp).toFixed();

// Form and length come first, because big.js would expand 1e9999999.
const PRICE_FORM = /^\d{1,20}(\.\d{1,60})?(e[+-]?\d{1,2})?$/i;
const [MIN_PRICE, MAX_PRICE] = [Fine(MIN_PRICE_USD), Fine(MAX_PRICE_USD)];

/** A provider's price in plain notation, or null for anything that is not a usable price. */
export function usablePrice(raw: unknown): string | null {
  const text = typeof raw === 'number' ? String(raw) : raw;
  if (typeof text !== 'string' || !PRICE_FORM.test(text)) return null;
  const price = Fine(text);
  return price.gte(MIN_PRICE) && price.lte(MAX_PRICE) ? price.toFixed() : null;
}
