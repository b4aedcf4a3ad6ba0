'use dom';

import type { DOMProps } from 'expo/dom';
import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
  type WheelEvent,
} from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { ChartView, Drawing } from '@/lib/chart/drawing';
import { afterFrame } from '@/lib/delay';
import { createCandleChart, type CandleChart, type Framing } from '@/ui/chart/canvas/candleChart';
import { Readout } from '@/ui/chart/canvas/Readout';

/** The view is reported once it has rested and been painted, and this often during a drag. */
const [VIEW_REST_MS, VIEW_EVERY_MS] = [60, 250];
const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

interface Props extends Framing {
  /** Null until there are candles, so that a phone's WebView loads meanwhile. */
  drawing: Drawing | null;
  /** Where it is set, times read as the time since it. */
  originMs: number | null;
  onView(view: ChartView): void;
  dom?: DOMProps;
}

/** A plain wheel scrolls the page. A trackpad's pinch arrives as a wheel with the control key. */
function leaveWheelToPage(event: WheelEvent): void {
  if (!event.ctrlKey && Math.abs(event.deltaY) > Math.abs(event.deltaX)) event.stopPropagation();
}

/** On a phone this file and its imports are a bundle of their own, shown in a WebView. */
export default function CandleCanvas(props: Props): ReactNode {
  const { drawing, originMs, isLog, showsAll } = props;
  const host = useRef<HTMLDivElement>(null);
  const chart = useRef<CandleChart>(null);
  const [pickedMs, onPick] = useState<number | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const onView = useDebouncedCallback(props.onView, VIEW_REST_MS, { maxWait: VIEW_EVERY_MS });

  useEffect(() => {
    function draw(): void {
      if (!host.current || !drawing) return;
      // Made with the first candles, since even an empty chart is costly to paint.
      chart.current ??= createCandleChart(host.current, originMs, { onView, onPick });
      chart.current.draw(drawing, { isLog, showsAll });
    }
    // Rendering and painting together would overrun one frame.
    afterFrame().then(draw).catch(setFailure);
  }, [drawing, originMs, isLog, showsAll, onView]);

  useEffect(
    () => () => {
      // Taking a chart apart is slow, so the screen under it is drawn first.
      void afterFrame().then(chart.current?.remove);
      chart.current = null;
    },
    []
  );

  if (failure) throw failure;
  return (
    <div
      aria-hidden
      style={{ ...FILL, opacity: drawing ? 1 : 0 }}
      onWheelCapture={leaveWheelToPage}
    >
      <div ref={host} style={FILL} />
      {drawing && pickedMs !== null && (
        <Readout drawing={drawing} atMs={pickedMs} originMs={originMs} />
      )}
    </div>
  );
}
