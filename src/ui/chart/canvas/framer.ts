import type { ITimeScaleApi, Time } from 'lightweight-charts';

const CANDLE_WIDTH = { usual: 6, widest: 16 };
const PRICE_AXIS_WIDTH = 88;
/** Keeps the last candle clear of the lines' titles. */
const RIGHT_ROOM = 48;
/** Of a whole span, on each side, for the word beside a first or last fill. */
const MARGIN_SHARE = 0.08;

export type Frame = (barCount: number, showsAll: boolean, isNewInterval: boolean) => void;

/** Chooses what is in view. A young pool's few candles are wide, and narrow as more come. */
export function createFramer(host: HTMLElement, timeScale: ITimeScaleApi<Time>): Frame {
  let framed = { barCount: 0, barSpacing: 0, rightOffset: 0 };

  return (barCount, showsAll, isNewInterval) => {
    if (!isNewInterval && barCount === framed.barCount) return;
    if (showsAll) {
      const margin = Math.max(1, barCount * MARGIN_SHARE);
      // The price axis takes its width only after this.
      timeScale.applyOptions({ lockVisibleTimeRangeOnResize: true });
      timeScale.setVisibleLogicalRange({ from: -margin, to: barCount - 1 + margin });
      framed = { ...framed, barCount };
      return;
    }
    const isMovedByUser =
      timeScale.options().barSpacing !== framed.barSpacing ||
      Math.abs(timeScale.scrollPosition() - framed.rightOffset) > 1;
    if (isMovedByUser && !isNewInterval) return;
    const fitting = (host.clientWidth - PRICE_AXIS_WIDTH - RIGHT_ROOM) / barCount;
    const barSpacing = Math.min(CANDLE_WIDTH.widest, Math.max(CANDLE_WIDTH.usual, fitting));
    const isSame = !isNewInterval && barSpacing === framed.barSpacing;
    framed = { barCount, barSpacing, rightOffset: RIGHT_ROOM / barSpacing };
    if (!isSame) timeScale.applyOptions({ barSpacing, rightOffset: framed.rightOffset });
  };
}
