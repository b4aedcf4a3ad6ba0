import type { PricePoint } from '@/types/market';

export interface Box {
  width: number;
  height: number;
  /** Room kept at every edge, so that marks are not cut. */
  inset: number;
}

export interface Plot {
  path: string;
  x(atMs: number): number;
  y(priceUsd: string): number;
  nearest(x: number): PricePoint | undefined;
}

/** Maps a range onto pixels, clamped. A range of nothing maps to the middle. */
function scale(values: number[], from: number, to: number): (value: number) => number {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return (value) => {
    const share = high > low ? Math.min(1, Math.max(0, (value - low) / (high - low))) : 0.5;
    return Math.round((from + share * (to - from)) * 10) / 10;
  };
}

/** Floats are exact enough here, since they only place pixels. `alsoShow` widens the price range. */
export function plotOf(
  points: readonly PricePoint[],
  { width, height, inset }: Box,
  alsoShow: string[] = []
): Plot {
  const x = scale(
    points.map(({ atMs }) => atMs),
    inset,
    width - inset
  );
  const prices = [...points.map(({ priceUsd }) => priceUsd), ...alsoShow].map(Number);
  const yOf = scale(prices, height - inset, inset);
  const y = (priceUsd: string): number => yOf(Number(priceUsd));
  const steps = points.map(({ atMs, priceUsd }) => `${x(atMs)} ${y(priceUsd)}`);
  return {
    // The first step repeats, so that a lone point still draws as a dot.
    path: steps.length > 0 ? `M${steps[0]}L${steps.join('L')}` : '',
    x,
    y,
    nearest: (at) => leastBy(points, ({ atMs }) => Math.abs(x(atMs) - at)),
  };
}

export function leastBy(
  points: readonly PricePoint[],
  measure: (point: PricePoint) => number
): PricePoint | undefined {
  return points.reduce<PricePoint | undefined>(
    (least, point) => (least && measure(least) <= measure(point) ? least : point),
    undefined
  );
}
