import type { ChartView } from '@/lib/chart/drawing';
import { candleStartMs, PAGE_CANDLES, type Span } from '@/lib/chart/series';

/** A pan that comes this close to the first candle loads the page before it. */
const MARGIN_CANDLES = 20;

/**
 * The part of `whole` to have at hand: its latest page, or more where the view nears the start of
 * what is held. After a long absence the chart starts afresh, and does not fetch all that it missed.
 */
export function wantedSpan(whole: Span, held: Span | undefined, view: ChartView | null): Span {
  const { stepMs, toMs } = whole;
  const pageBefore = (atMs: number): number =>
    Math.max(whole.fromMs, candleStartMs(atMs, stepMs) - (PAGE_CANDLES - 1) * stepMs);
  const isPanned =
    held !== undefined &&
    held.toMs >= pageBefore(toMs) &&
    view?.stepMs === stepMs &&
    view.toMs >= held.fromMs &&
    view.fromMs < held.fromMs + MARGIN_CANDLES * stepMs;
  return { ...whole, fromMs: pageBefore(isPanned ? Math.min(view.fromMs, toMs) : toMs) };
}
