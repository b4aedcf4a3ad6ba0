import type { ChartView } from '@/lib/chart/drawing';
import type { Series } from '@/lib/chart/series';
import { priceText, unfolded } from '@/lib/money/display';

/** What a screen reader says of the candles in view. */
export function chartSummary(
  series: Series,
  view: ChartView | null,
  momentText: (atMs: number) => string
): string {
  const { fromMs, toMs } = view?.stepMs === series.stepMs ? view : series;
  const shown = series.candles.filter(({ atMs }) => atMs >= fromMs && atMs <= toMs);
  const [first, last] = [shown[0], shown.at(-1)];
  if (!first || !last) return 'Price chart. No prices in view.';
  const { high } = shown.reduce((a, b) => (Number(b.high) > Number(a.high) ? b : a));
  const { low } = shown.reduce((a, b) => (Number(b.low) < Number(a.low) ? b : a));
  const endMs = Math.min(series.toMs, last.atMs + series.stepMs);
  const text =
    `Price chart from ${momentText(first.atMs)} to ${momentText(endMs)}. ` +
    `Open ${priceText(first.open)}, high ${priceText(high)}, ` +
    `low ${priceText(low)}, last ${priceText(last.close)}.`;
  return unfolded(text) ?? text;
}
