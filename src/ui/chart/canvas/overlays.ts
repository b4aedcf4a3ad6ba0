import {
  createSeriesMarkers,
  LineStyle,
  type IPriceLine,
  type ISeriesApi,
  type SeriesMarker,
  type Time,
} from 'lightweight-charts';

import type { Drawing, LevelKind } from '@/lib/chart/drawing';
import { LEVEL_LOOKS } from '@/ui/chart/canvas/look';
import { palette } from '@/ui/shared/styles/palette';

/** Past this many, words beside the arrows would hide the candles. */
const MAX_LABELLED_MARKS = 12;

const ARROWS = {
  buy: { shape: 'arrowUp', position: 'atPriceBottom', color: palette.text },
  sell: { shape: 'arrowDown', position: 'atPriceTop', color: palette.text },
} as const;

export type DrawOverlays = (drawing: Drawing, unit: number, timeOf: (slot: number) => Time) => void;

/** The fills' arrows, and the lines of the average cost, stop and target. */
export function createOverlays(series: ISeriesApi<'Candlestick'>): DrawOverlays {
  const markers = createSeriesMarkers(series, [], { zOrder: 'top' });
  let lines: IPriceLine[] = [];
  let drawnKey = '';

  return ({ marks, levels }, unit, timeOf) => {
    // Most redraws only add a candle.
    const key = JSON.stringify([marks, levels, unit, timeOf(0), timeOf(1)]);
    if (key === drawnKey) return;
    drawnKey = key;

    const labelled = new Set<string>();
    markers.setMarkers(
      marks.map(({ slot, side, label, price }): SeriesMarker<Time> => {
        const place = `${slot} ${side}`;
        const text = marks.length > MAX_LABELLED_MARKS || labelled.has(place) ? '' : label;
        labelled.add(place);
        return { ...ARROWS[side], time: timeOf(slot), price: price / unit, text };
      })
    );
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
