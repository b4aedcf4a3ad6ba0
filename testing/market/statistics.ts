import { itemAt } from '@/lib/market/sample/portableMath';

const { abs, floor, max, sqrt } = Math;

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function quantile(values: number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return itemAt(sorted, floor(share * (sorted.length - 1) + 0.5));
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}

function centred(values: number[]): number[] {
  const centre = mean(values);
  return values.map((value) => value - centre);
}

/** Sums over the length of `a`, which must be no longer than `b`. */
function dot(a: number[], b: number[]): number {
  return a.reduce((sum, value, index) => sum + value * itemAt(b, index), 0);
}

export function standardDeviation(values: number[]): number {
  const deviations = centred(values);
  return sqrt(dot(deviations, deviations) / values.length);
}

export function standardError(values: number[]): number {
  return standardDeviation(values) / sqrt(values.length - 1);
}

export function excessKurtosis(values: number[]): number {
  const squares = centred(values).map((deviation) => deviation * deviation);
  return dot(squares, squares) / values.length / (mean(squares) * mean(squares)) - 3;
}

/** At lag 1. */
export function autocorrelation(values: number[]): number {
  const deviations = centred(values);
  return dot(deviations.slice(1), deviations) / dot(deviations, deviations);
}

export function absoluteAutocorrelation(values: number[]): number {
  return autocorrelation(values.map(abs));
}

export function correlation(a: number[], b: number[]): number {
  const [x, y] = [centred(a), centred(b)];
  return dot(x, y) / sqrt(dot(x, x) * dot(y, y));
}

/** The deepest fall from an earlier peak, as a share of that peak. */
export function worstDrawdown(prices: number[]): number {
  let peak = 0;
  let worst = 0;
  for (const price of prices) {
    peak = max(peak, price);
    worst = max(worst, 1 - price / peak);
  }
  return worst;
}
