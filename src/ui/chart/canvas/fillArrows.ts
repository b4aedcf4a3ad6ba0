import type { IChartApi, IPrimitivePaneView, ISeriesApi, Logical } from 'lightweight-charts';

import type { FillMark } from '@/lib/chart/drawing';
import { FONT } from '@/ui/chart/canvas/look';
import { palette } from '@/ui/shared/styles/palette';

/** Past this many, words beside the arrows would hide the candles. */
const MAX_LABELLED_MARKS = 12;
/** In pixels, with the tip at the fill's price. A buy points up at it, and a sell down. */
const ARROW = { halfWidth: 6, length: 10, wordAt: 20 };
const WAY = { buy: 1, sell: -1 };

function drawArrow(pen: CanvasRenderingContext2D, x: number, y: number, way: number): void {
  pen.beginPath();
  pen.moveTo(x, y);
  pen.lineTo(x + ARROW.halfWidth, y + way * ARROW.length);
  pen.lineTo(x - ARROW.halfWidth, y + way * ARROW.length);
  pen.closePath();
  pen.stroke();
  pen.fill();
}

/**
 * Gives the way to set the fills, whose prices are in the series' unit. The library's own markers
 * lay out the whole chart, and paint it twice, for each new candle.
 */
export function attachFillArrows(
  chart: IChartApi,
  series: ISeriesApi<'Candlestick'>
): (marks: FillMark[]) => void {
  let marks: FillMark[] = [];
  let repaint: () => void;

  function draw({ context: pen }: { context: CanvasRenderingContext2D }): void {
    pen.font = `12px ${FONT}`;
    pen.textAlign = 'center';
    pen.textBaseline = 'middle';
    pen.fillStyle = palette.text;
    // An outline keeps them readable over candles.
    pen.strokeStyle = palette.page;
    pen.lineWidth = 3;
    pen.lineJoin = 'round';
    const labelled = new Set<string>();
    for (const { slot, side, label, price } of marks) {
      const x = chart.timeScale().logicalToCoordinate(slot as Logical);
      const y = series.priceToCoordinate(price);
      if (x === null || y === null) continue;
      drawArrow(pen, x, y, WAY[side]);
      const place = `${slot} ${side}`;
      if (marks.length > MAX_LABELLED_MARKS || labelled.has(place)) continue;
      labelled.add(place);
      const wordY = y + WAY[side] * ARROW.wordAt;
      pen.strokeText(label, x, wordY);
      pen.fillText(label, x, wordY);
    }
  }

  const views: IPrimitivePaneView[] = [
    {
      renderer: () => ({ draw: (target) => target.useMediaCoordinateSpace(draw) }),
    },
  ];
  series.attachPrimitive({
    attached: ({ requestUpdate }) => void (repaint = requestUpdate),
    paneViews: () => views,
  });
  return (next) => {
    marks = next;
    repaint();
  };
}
