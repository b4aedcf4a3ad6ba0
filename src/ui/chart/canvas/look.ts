import type {
  CandlestickSeriesPartialOptions,
  ChartOptions,
  DeepPartial,
} from 'lightweight-charts';

import type { LevelKind } from '@/lib/chart/drawing';
import { palette } from '@/ui/shared/styles/palette';

/** A phone's WebView has none of the app's fonts, and falls back on the system's. */
export const FONT = 'Inter-Regular, system-ui, sans-serif';

const crosshairLine = { color: palette.muted, labelBackgroundColor: palette.hairline };

export const CHART_LOOK: DeepPartial<ChartOptions> = {
  layout: {
    background: { color: palette.page },
    textColor: palette.muted,
    fontFamily: FONT,
    fontSize: 12,
    // The logo is a link to another host. Settings carries the credit instead.
    attributionLogo: false,
  },
  grid: { vertLines: { visible: false }, horzLines: { color: palette.hairline } },
  crosshair: { vertLine: crosshairLine, horzLine: crosshairLine },
  rightPriceScale: {
    borderVisible: false,
    entireTextOnly: true,
    minimumWidth: 56,
    scaleMargins: { top: 0, bottom: 0 },
  },
  timeScale: {
    borderColor: palette.hairline,
    timeVisible: true,
    allowBoldLabels: false,
    maxBarSpacing: 32,
    tickMarkMaxCharacterLength: 6,
  },
  // An upright drag scrolls the page.
  handleScroll: { vertTouchDrag: false },
  handleScale: { axisPressedMouseMove: { time: true, price: false } },
};

export const CANDLE_LOOK: CandlestickSeriesPartialOptions = {
  upColor: palette.mint,
  wickUpColor: palette.mint,
  downColor: palette.rose,
  wickDownColor: palette.rose,
  borderVisible: false,
  // Mint and rose lines are the target and the stop.
  priceLineColor: palette.text,
};

export const LEVEL_LOOKS: Record<
  LevelKind,
  { title: string; color: string; axisLabelColor: string }
> = {
  average: { title: 'Avg', color: palette.muted, axisLabelColor: palette.hairline },
  stop: { title: 'Stop', color: palette.rose, axisLabelColor: palette.warningFill },
  target: { title: 'Target', color: palette.mint, axisLabelColor: palette.teal },
};
