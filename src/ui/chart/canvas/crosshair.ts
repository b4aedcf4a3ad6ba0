import type { IChartApi, ISeriesApi, Time } from 'lightweight-charts';

/**
 * Reports the time under the crosshair, and gives the way to clear it. A finger has no hover and the
 * library waits for a long press, so a tap also places it, until the chart next moves.
 */
export function followCrosshair(
  chart: IChartApi,
  series: ISeriesApi<'Candlestick'>,
  onPick: (time: Time | undefined) => void
): () => void {
  let isTapped = false;
  function clear(): void {
    isTapped = false;
    chart.clearCrosshairPosition();
    onPick(undefined);
  }

  chart.subscribeCrosshairMove(({ time, sourceEvent }) => {
    if (sourceEvent) isTapped = false;
    onPick(time);
  });
  chart.subscribeClick(({ seriesData }) => {
    const candle = seriesData.get(series);
    if (!candle || !('close' in candle)) return clear();
    chart.setCrosshairPosition(candle.close, candle.time, series);
    isTapped = true;
    onPick(candle.time);
  });
  chart.timeScale().subscribeVisibleLogicalRangeChange(() => isTapped && clear());
  return clear;
}
