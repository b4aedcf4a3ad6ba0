import { INTERVAL_MS, type Interval } from '@/constants/intervals';
import type { RoundKind } from '@/types/market';

interface KindOfRound {
  name: string;
  summary: string;
  interval: Interval;
  candles: number;
}

export const ROUND_KINDS: Record<RoundKind, KindOfRound> = {
  fresh: {
    name: 'Fresh launch',
    summary: '2 hours, a minute a candle',
    interval: '1m',
    candles: 120,
  },
  young: {
    name: 'Young pool',
    summary: '24 hours, 15 minutes a candle',
    interval: '15m',
    candles: 96,
  },
  established: {
    name: 'Established',
    summary: '5 days, an hour a candle',
    interval: '1h',
    candles: 120,
  },
};

export function playedMs(kind: RoundKind, candles = ROUND_KINDS[kind].candles): number {
  return candles * INTERVAL_MS[ROUND_KINDS[kind].interval];
}

export interface Stretch {
  kind: RoundKind;
  startMs: number;
}

/** The last millisecond of the candles played, so that the next one has not begun. All by default. */
export const playheadMs = ({ kind, startMs }: Stretch, candles?: number): number =>
  startMs + playedMs(kind, candles) - 1;

export const candlesPlayed = (stretch: Stretch, atMs: number): number =>
  (atMs - playheadMs(stretch, 0)) / playedMs(stretch.kind, 1);
