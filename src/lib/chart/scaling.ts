import type { Bar, Drawing } from '@/lib/chart/drawing';

/** The least that the price axis spans, so that a still price has distinct labels. */
const MIN_RATIO = 1.02;

/**
 * The library's axes break down on tiny prices, so it is given them in this unit: a power of ten
 * that puts the lowest in the thousands.
 */
export function priceUnit({ bars, marks, levels }: Drawing): number {
  const lowest = [
    ...bars.map((bar) => bar?.[2] ?? Infinity),
    ...marks.map(({ price }) => price),
    ...Object.values(levels),
  ].reduce((a, b) => Math.min(a, b), Infinity);
  return Number.isFinite(lowest) ? 10 ** (Math.floor(Math.log10(lowest)) - 3) : 1;
}

/** The range of the price axis that holds these prices. */
export function axisRange(prices: readonly number[]): { minValue: number; maxValue: number } {
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const widening = Math.sqrt(Math.max(1, (MIN_RATIO * low) / high));
  return { minValue: low / widening, maxValue: high * widening };
}

/** The first bar to draw again where `next` only carries `drawn` on, or else null. */
export function firstChangedSlot(drawn: Drawing, next: Drawing): number | null {
  const last = drawn.bars.length - 1;
  const isSame = (bar: Bar | null, slot: number): boolean =>
    slot === last || [0, 1, 2, 3].every((part) => bar?.[part] === next.bars[slot]?.[part]);
  const carriesOn =
    drawn.fromMs === next.fromMs &&
    drawn.stepMs === next.stepMs &&
    next.bars.length > last &&
    drawn.bars.every(isSame);
  return carriesOn ? last : null;
}
