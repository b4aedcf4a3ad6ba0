import {
  CandlestickSeries,
  createChart,
  PriceScaleMode,
  type AutoscaleInfo,
  type CandlestickData,
  type Time,
  type UTCTimestamp,
  type WhitespaceData,
} from 'lightweight-charts';

import type { Bar, ChartView, Drawing } from '@/lib/chart/drawing';
import { axisTimeLabel, crosshairTimeLabel, priceLabel } from '@/lib/chart/labels';
import { axisRange, firstChangedSlot, priceUnit } from '@/lib/chart/scaling';
import { followCrosshair } from '@/ui/chart/canvas/crosshair';
import { createFramer } from '@/ui/chart/canvas/framer';
import { CANDLE_LOOK, CHART_LOOK } from '@/ui/chart/canvas/look';
import { createOverlays } from '@/ui/chart/canvas/overlays';

export interface Framing {
  isLog: boolean;
  /** Opens on every candle, instead of the latest. */
  showsAll: boolean;
}

interface Listeners {
  onView(view: ChartView): void;
  /** The start of the candle under the crosshair. */
  onPick(atMs: number | null): void;
}

export interface CandleChart {
  draw(drawing: Drawing, framing: Framing): void;
  remove(): void;
}

const AXIS_DIGITS = 4;
/** In pixels, for the arrow and word of a fill at the highest or lowest price. */
const MARK_ROOM = { above: 32, below: 32 };
const NOTHING: Drawing = { fromMs: 0, stepMs: 0, bars: [], marks: [], levels: {} };

export function createCandleChart(
  host: HTMLElement,
  originMs: number | null,
  { onView, onPick }: Listeners
): CandleChart {
  let drawn = NOTHING;
  let unit = 1;
  // The library puts its labels on round times in UTC, so times are shifted to make ours round.
  let shiftMs = 0;
  const startOf = (slot: number): number => drawn.fromMs + slot * drawn.stepMs;
  const timeOf = (slot: number): Time => ((startOf(slot) - shiftMs) / 1000) as UTCTimestamp;
  const msOf = (time: Time): number => Number(time) * 1000 + shiftMs;

  const chart = createChart(host, {
    ...CHART_LOOK,
    localization: { timeFormatter: (time: Time) => crosshairTimeLabel(msOf(time), originMs) },
    timeScale: {
      ...CHART_LOOK.timeScale,
      tickMarkFormatter: (time: Time) => axisTimeLabel(msOf(time), drawn.stepMs, originMs),
    },
  });
  const timeScale = chart.timeScale();
  const series = chart.addSeries(CandlestickSeries, {
    ...CANDLE_LOOK,
    priceFormat: {
      type: 'custom',
      minMove: 0.01,
      formatter: (price: number) => priceLabel(price * unit, AXIS_DIGITS),
    },
    autoscaleInfoProvider: withOverlays,
  });
  const drawOverlays = createOverlays(chart, series);

  /** The axis makes room for the fills in view, and for the lines while the present is in view. */
  function withOverlays(ofCandles: () => AutoscaleInfo | null): AutoscaleInfo | null {
    const info = ofCandles();
    const view = timeScale.getVisibleLogicalRange();
    if (!info?.priceRange || !view) return info;
    const prices = [
      ...drawn.marks.flatMap(({ slot, price }) =>
        slot >= view.from && slot <= view.to ? price : []
      ),
      ...(view.to >= drawn.bars.length - 1 ? Object.values(drawn.levels) : []),
    ].map((price) => price / unit);
    const { minValue, maxValue } = info.priceRange;
    return { margins: MARK_ROOM, priceRange: axisRange([minValue, maxValue, ...prices]) };
  }

  function itemOf(bar: Bar | null, slot: number): CandlestickData | WhitespaceData {
    if (!bar) return { time: timeOf(slot) };
    const [open, high, low, close] = bar.map((price) => price / unit) as Bar;
    return { time: timeOf(slot), open, high, low, close };
  }

  function reportView(): void {
    const view = timeScale.getVisibleLogicalRange();
    if (!view) return;
    const [fromMs, toMs] = [startOf(Math.round(view.from)), startOf(Math.round(view.to))];
    onView({ stepMs: drawn.stepMs, fromMs, toMs });
  }
  timeScale.subscribeVisibleLogicalRangeChange(reportView);

  const clearPick = followCrosshair(chart, series, (time) =>
    onPick(time === undefined ? null : msOf(time))
  );
  const frame = createFramer(host, timeScale);
  // The library's `autoSize` would repaint a chart that has just left the page, which delays Back.
  const sizes = new ResizeObserver(() => {
    if (host.clientWidth > 0) chart.resize(host.clientWidth, host.clientHeight, true);
  });
  sizes.observe(host);

  return {
    draw(drawing, { isLog, showsAll }) {
      const isNewInterval = drawing.stepMs !== drawn.stepMs;
      const nextUnit = priceUnit(drawing);
      const changedSlot = nextUnit === unit ? firstChangedSlot(drawn, drawing) : null;
      [drawn, unit] = [drawing, nextUnit];
      if (isNewInterval) {
        shiftMs = originMs ?? new Date(startOf(drawn.bars.length)).getTimezoneOffset() * 60_000;
        clearPick();
      }
      // Any option that is applied lays the whole chart out again.
      const mode = PriceScaleMode[isLog ? 'Logarithmic' : 'Normal'];
      if (series.priceScale().options().mode !== mode) series.priceScale().applyOptions({ mode });
      if (changedSlot === null) series.setData(drawn.bars.map(itemOf));
      else
        drawn.bars
          .slice(changedSlot)
          .forEach((bar, index) => series.update(itemOf(bar, changedSlot + index)));
      drawOverlays(drawn, unit);
      frame(drawn.bars.length, showsAll, isNewInterval);
      reportView();
    },
    remove() {
      sizes.disconnect();
      chart.remove();
    },
  };
}
