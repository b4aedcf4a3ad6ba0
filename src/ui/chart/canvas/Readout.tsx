import type { CSSProperties, ReactNode } from 'react';

import type { Drawing } from '@/lib/chart/drawing';
import { crosshairTimeLabel, priceLabel } from '@/lib/chart/labels';
import { FONT } from '@/ui/chart/canvas/look';
import { palette } from '@/ui/shared/styles/palette';

const DIGITS = 6;
const PARTS = ['O', 'H', 'L', 'C'];
const MAX_FILLS = 3;

const BOX: CSSProperties = {
  position: 'absolute',
  zIndex: 3,
  top: 0,
  left: 0,
  right: 0,
  display: 'flex',
  flexWrap: 'wrap',
  columnGap: 8,
  padding: '2px 16px',
  font: `11px/15px ${FONT}`,
  fontVariantNumeric: 'tabular-nums',
  color: palette.text,
  background: `${palette.page}d9`,
  pointerEvents: 'none',
};
const LABEL: CSSProperties = { color: palette.muted };

interface Props {
  drawing: Drawing;
  atMs: number;
  originMs: number | null;
}

/** The candle under the crosshair, and its fills. It lives beside the canvas to keep up with a finger. */
export function Readout({ drawing, atMs, originMs }: Props): ReactNode {
  const slot = (atMs - drawing.fromMs) / drawing.stepMs;
  const bar = drawing.bars[slot];
  if (bar === undefined) return null;
  const fills = drawing.marks.filter((mark) => mark.slot === slot);
  const figures = [
    ...(bar ?? []).map((price, part) => ({ label: PARTS[part], price })),
    ...fills.slice(0, MAX_FILLS).map(({ label, count, price }) => ({
      label: count > 1 ? `${label} ×${count}` : label,
      price,
    })),
  ];
  return (
    <div data-testid="chart-readout" style={BOX}>
      <span style={LABEL}>{crosshairTimeLabel(atMs, originMs)}</span>
      {!bar && <span>No quotes</span>}
      {figures.map(({ label, price }, index) => (
        <span key={index}>
          <span style={LABEL}>{label}</span> {priceLabel(price, DIGITS)}
        </span>
      ))}
      {fills.length > MAX_FILLS && <span style={LABEL}>and more</span>}
    </div>
  );
}
