import { MAX_AMOUNT_LENGTH, QUANTITY_PLACES } from '@/constants/limits';
import { cents, fitsCents } from '@/lib/money/cents';
import { nearestCents, plus } from '@/lib/money/decimal';
import { unfolded } from '@/lib/money/display';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Cents } from '@/types/primitives';

/** The refusal is the message to show beside the field. */
export type Typed<Value> = Outcome<Value, string>;

interface Digits {
  whole: string;
  fraction: string;
}

const CURRENCY = /^(?:US)?\$\s*|\s*(?:\$|USD)$/gi;
const PERCENT = /^[%٪]\s*|\s*[%٪]$/g;
const MINUS = /^[-−–]/;
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g;
const GROUPED = /^[1-9]\d{0,2}([,.' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d{2})+,\d{3}$/;
/** Such as 1,000: a thousand in English, and one in German. */
const ONE_COMMA_GROUP = /^[1-9]\d{0,2},\d{3}$/;

/** Keypads in Arabic, Persian and East Asian languages type their own digits and separators. */
function westernised(text: string): string {
  return text
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .replace(DIRECTION_MARKS, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .trim();
}

function bareNumber(typed: string, unit?: RegExp): Typed<string> {
  if (typed.length > MAX_AMOUNT_LENGTH) {
    return refused(`Too long: ${MAX_AMOUNT_LENGTH} characters at most.`);
  }
  const plain = westernised(typed);
  const text = (unit ? plain.replace(unit, '') : plain).replace(/^\+/, '');
  if (text === '') return refused('Enter an amount.');
  if (MINUS.test(text)) return refused('The amount cannot be negative.');
  if (/\de[+-]?\d/i.test(text))
    return refused('Write the number out in full, without an exponent.');
  if (/[^\d.,' ]/.test(text) || !/\d/.test(text)) {
    return refused('Use digits only, such as 25 or 12.50.');
  }
  return done(text);
}

/** The last point or comma is the decimal mark, unless it repeats and so groups thousands. */
function digitsOf(text: string): Typed<Digits> {
  const markAt = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isDecimalMark = markAt >= 0 && text.indexOf(text.charAt(markAt)) === markAt;
  const whole = isDecimalMark ? text.slice(0, markAt) : text;
  const fraction = isDecimalMark ? text.slice(markAt + 1) : '';
  if (!/^\d*$/.test(fraction) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) {
    return refused('Check the separators: thousands go in groups of three, as in 1,234.56.');
  }
  return done({ whole: whole.replace(/\D/g, ''), fraction });
}

const decimalOf = ({ whole, fraction }: Digits): string => plus(`0${whole}.${fraction}0`, '0');

/** For numbers that have no third decimal, where the comma in 1,000 can only group thousands. */
function coarseDigits(typed: string, unit?: RegExp): Typed<Digits> {
  const bare = bareNumber(typed, unit);
  if (!bare.ok) return bare;
  return digitsOf(ONE_COMMA_GROUP.test(bare.value) ? `${bare.value}.` : bare.value);
}

function parseDecimal(typed: string, unit?: RegExp): Typed<string> {
  const bare = bareNumber(typed, unit);
  if (!bare.ok) return bare;
  const text = bare.value;
  if (ONE_COMMA_GROUP.test(text)) {
    return refused(
      `${text} is ambiguous. Type ${text.replace(',', '')} or ${text.replace(',', '.')}.`
    );
  }
  const digits = digitsOf(text);
  return digits.ok ? done(decimalOf(digits.value)) : digits;
}

export function parseUsd(typed: string): Typed<Cents> {
  const digits = coarseDigits(typed, CURRENCY);
  if (!digits.ok) return digits;
  if (digits.value.fraction.length > 2) return refused('Use two decimals at most.');
  const amount = nearestCents(decimalOf(digits.value));
  return fitsCents(amount) ? done(cents(Number(amount))) : refused('That amount is too large.');
}

export function parseQuantity(typed: string): Typed<string> {
  const qty = parseDecimal(typed);
  const places = qty.ok ? (qty.value.split('.')[1]?.length ?? 0) : 0;
  return places > QUANTITY_PLACES ? refused(`Use ${QUANTITY_PLACES} decimals at most.`) : qty;
}

/** Also reads a price that was copied from a screen, with its zeros folded. */
export const parsePrice = (typed: string): Typed<string> =>
  parseDecimal(unfolded(typed) ?? typed, CURRENCY);

/** Splits off a leading sign, for a field in which it names a direction. */
export function splitSign(typed: string): { sign: '+' | '-' | null; rest: string } {
  const text = typed.length > MAX_AMOUNT_LENGTH ? typed : westernised(typed);
  const sign = text.startsWith('+') ? '+' : MINUS.test(text) ? '-' : null;
  return { sign, rest: sign ? text.slice(1) : text };
}

export const parsePercent = (typed: string): Typed<string> => parseDecimal(typed, PERCENT);

/** The unit that the text itself names, which outranks its field's. */
export function typedUnit(typed: string): 'percent' | 'price' | null {
  const text = westernised(typed.slice(0, MAX_AMOUNT_LENGTH));
  if (text.search(PERCENT) >= 0) return 'percent';
  return text.search(CURRENCY) >= 0 ? 'price' : null;
}

export function parseCount(
  typed: string,
  { min, max }: { min: number; max: number }
): Typed<number> {
  const digits = coarseDigits(typed);
  // 1.000 is a thousand to some and one to others.
  const isWhole = digits.ok && /^0{0,2}$/.test(digits.value.fraction);
  const count = isWhole ? Number(digits.value.whole) : NaN;
  return count >= min && count <= max
    ? done(count)
    : refused(`Enter a whole number from ${min} to ${max}.`);
}
