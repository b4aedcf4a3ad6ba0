import { candleStartMs, type Series } from '@/lib/chart/series';
import type { Side, Trade } from '@/types/records';

/** Open, high, low and close. Floats are exact enough here, since they only place pixels. */
export type Bar = [number, number, number, number];

/** Fills of one kind, in one candle, at about one price. */
export interface FillMark {
  /** The index of its bar. */
  slot: number;
  side: Side;
  label: string;
  price: number;
  count: number;
}

export type LevelKind = 'average' | 'stop' | 'target';
export type ChartLevels = Partial<Record<LevelKind, number>>;

/** All that the canvas draws. It reaches a phone's WebView as JSON. */
export interface Drawing {
  fromMs: number;
  stepMs: number;
  /** One for each step from `fromMs`, and null for a gap. */
  bars: (Bar | null)[];
  marks: FillMark[];
  levels: ChartLevels;
}

/** The starts of the first and last candle in view. */
export interface ChartView {
  stepMs: number;
  fromMs: number;
  toMs: number;
}

const TRIGGER_LABELS = { stop: 'Stop', target: 'Target' };
const SIDE_LABELS = { buy: 'Buy', sell: 'Sell' };

const slotOf = ({ fromMs, stepMs }: Series, atMs: number): number =>
  (candleStartMs(atMs, stepMs) - fromMs) / stepMs;

export function barsOf(series: Series): Drawing['bars'] {
  const bars = new Array<Bar | null>(slotOf(series, series.toMs) + 1).fill(null);
  for (const { atMs, open, high, low, close } of series.candles)
    bars[slotOf(series, atMs)] = [Number(open), Number(high), Number(low), Number(close)];
  return bars;
}

/**
 * A trade comes a little after its quote, or long after a last known one. While that quote ends the
 * series, the trade sits on the last candle.
 */
function drawnAtMs({ createdAt, quoteAgeSec }: Trade, toMs: number): number | null {
  const atMs = Date.parse(createdAt);
  const earliestQuoteMs = atMs - ((quoteAgeSec ?? 0) + 1) * 1000;
  return earliestQuoteMs > toMs ? null : Math.min(atMs, toMs);
}

export function marksOf(series: Series, fills: readonly Trade[]): FillMark[] {
  const marks = new Map<string, FillMark>();
  for (const fill of fills) {
    const atMs = drawnAtMs(fill, series.toMs);
    if (atMs === null || atMs < series.fromMs) continue;
    const { side, trigger } = fill;
    const label = trigger === 'manual' ? SIDE_LABELS[side] : TRIGGER_LABELS[trigger];
    const [slot, price] = [slotOf(series, atMs), Number(fill.quotePriceUsd)];
    const key = `${slot} ${label} ${price.toPrecision(3)}`;
    marks.set(key, { slot, side, label, price, count: (marks.get(key)?.count ?? 0) + 1 });
  }
  return [...marks.values()].sort((a, b) => a.slot - b.slot);
}
