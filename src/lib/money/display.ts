import { roundedTo, times } from '@/lib/money/decimal';

// Figures are built from their digits, because Intl on Hermes drops those of long strings.

export const NO_FIGURE = '—';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';
const MILLIONS = /^\d{7}/;
const MAGNITUDES = ['', 'K', 'M', 'B', 'T'];

function grouped(decimal: string, minPlaces = 0): string {
  const [whole = '0', fraction = ''] = decimal.split('.');
  const places = fraction.padEnd(minPlaces, '0');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (places && `.${places}`);
}

/** 1234567 as 1.23M. Past trillions the count of them grows, so there is never an exponent. */
function abbreviated(decimal: string, digits: number): string {
  const rounded = roundedTo(decimal, digits, -Infinity);
  const wholeLength = rounded.split('.')[0]?.length ?? 0;
  const step = Math.min(Math.floor((wholeLength - 1) / 3), MAGNITUDES.length - 1);
  return grouped(times(rounded, `1e-${step * 3}`)) + MAGNITUDES[step];
}

const signOf = (value: number | bigint): string => (value < 0 ? '-' : value > 0 ? '+' : '');

/** Cents as they would be typed, such as 1234.50. */
export function plainUsd(amountCents: number | bigint): string {
  const digits = String(amountCents).replace('-', '').padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function usdText(amountCents: number | bigint): string {
  return `${amountCents < 0 ? '-' : ''}$${grouped(plainUsd(amountCents))}`;
}

/** A gain or a loss, which always carries its sign. */
export function signedUsdText(amountCents: number | bigint): string {
  return (amountCents > 0 ? '+' : '') + usdText(amountCents);
}

/** Whole dollars drop the cents. */
export const briefUsdText = (amountCents: number): string =>
  usdText(amountCents).replace(/\.00$/, '');

/** Liquidity and FDV, which providers give as floats. */
export function roughUsdText(usd: number | null): string {
  if (usd === null) return NO_FIGURE;
  if (usd > 0 && usd < 0.005) return '<$0.01';
  if (usd < 100) return briefUsdText(Math.round(usd * 100));
  return `$${abbreviated(String(Math.round(usd)), 3)}`;
}

export const exactPriceText = (priceUsd: string): string => `$${grouped(priceUsd, 2)}`;

/** Four or more zeros after the point are folded, as in $0.0₈1220. */
export function priceText(priceUsd: string | null, digits = 6): string {
  if (priceUsd === null) return NO_FIGURE;
  const rounded = roundedTo(priceUsd, digits, 2);
  const [, zeros, rest] = /^0\.(0{4,})(\d+)$/.exec(rounded) ?? [];
  if (!zeros || !rest) return exactPriceText(rounded);
  const count = String(zeros.length).replace(/\d/g, (digit) => SUBSCRIPTS.charAt(Number(digit)));
  return `$0.0${count}${rest.padEnd(4, '0')}`;
}

/** For rows, which also abbreviate millions. */
export function rowPriceText(priceUsd: string | null, digits = 4): string {
  return priceUsd !== null && MILLIONS.test(priceUsd)
    ? `$${abbreviated(priceUsd, 4)}`
    : priceText(priceUsd, digits);
}

/** Spells a folded price out again, for a screen reader. Undefined where nothing is folded. */
export function unfolded(text: string): string | undefined {
  const spelled = text.replace(/(\$0\.)0([₀-₉]{1,2})/g, (_, lead: string, count: string) => {
    const zeros = Array.from(count, (digit) => SUBSCRIPTS.indexOf(digit)).join('');
    return lead + '0'.repeat(Number(zeros));
  });
  return spelled === text ? undefined : spelled;
}

export const exactQuantityText = (qty: string): string => grouped(qty);

export const quantityText = (qty: string): string => grouped(roundedTo(qty, 4, 4));

export function rowQuantityText(qty: string): string {
  return MILLIONS.test(qty) ? abbreviated(qty, 4) : grouped(roundedTo(qty, 7, 0));
}

/** A size in percent, with no sign. */
export function shareText(percent: number): string {
  const size = Math.abs(percent);
  if (size >= 1e15) return '>999T%';
  if (size >= 1e6) return `${abbreviated(size.toFixed(0), 3)}%`;
  return `${grouped(size.toFixed(size >= 1000 ? 0 : 2))}%`;
}

/** False for a change that shows as 0.00%. */
export const showsAsChange = (percent: number): boolean => shareText(percent) !== '0.00%';

/** A change in percent. One that rounds to nothing has no sign. */
export function percentText(percent: number | null): string {
  if (percent === null) return NO_FIGURE;
  return (showsAsChange(percent) ? signOf(percent) : '') + shareText(percent);
}

export function countText(count: number, singular: string, plural = `${singular}s`): string {
  return `${grouped(String(count))} ${count === 1 ? singular : plural}`;
}
