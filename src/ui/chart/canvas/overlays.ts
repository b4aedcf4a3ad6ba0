import { LineStyle, type IChartApi, type IPriceLine, type ISeriesApi } from 'lightweight-charts';

import type { Drawing, LevelKind } from '@/lib/chart/drawing';
import { attachFillArrows } from '@/ui/chart/canvas/fillArrows';
import { LEVEL_LOOKS } from '@/ui/chart/canvas/look';
import { palette } from '@/ui/shared/styles/palette';

export type DrawOverlays = (drawing: Drawing, unit: number) => void;

/** The fills' arrows, and the lines of the average cost, stop and target. */
export function createOverlays(chart: IChartApi, series: ISeriesApi<'Candlestick'>): DrawOverlays {
  const setFills = attachFillArrows(chart, series);
  let lines: IPriceLine[] = [];
  let drawnKey = '';

  return ({ marks, levels }, unit) => {
    // Most redraws only add a candle.
    const key = JSON.stringify([marks, levels, unit]);
    if (key === drawnKey) return;
    drawnKey = key;

    setFills(marks.map((mark) => ({ ...mark, price: mark.price / unit })));
    lines.forEach((line) => series.removePriceLine(line));
    lines = Object.entries(levels).map(([kind, price]) =>
      series.createPriceLine({
        ...LEVEL_LOOKS[kind as LevelKind],
        price: price / unit,
        lineStyle: LineStyle.Dashed,
        axisLabelTextColor: palette.text,
      })
    );
  };
}
