import { showsAsChange } from '@/lib/money/display';

export const palette = {
  page: '#0b0f13',
  card: '#0f1a1f',
  hairline: '#1b262c',
  tabBar: '#000000',
  scrim: 'rgba(0, 0, 0, 0.85)',
  text: '#e4e7e7',
  muted: '#949e9c',
  mint: '#6dcabe',
  selection: 'rgba(109, 202, 190, 0.4)',
  teal: '#17453f',
  noticeFill: '#03251f',
  rose: '#d35a71',
  warning: '#f3d3d8',
  warningFill: '#6a112f',
  amber: '#f0b35a',
  amberFill: '#3d2c10',
  star: '#ffd700',
} as const;

export type Tone = keyof typeof palette;

/** The colour of a gain or a loss. */
export function toneOf(change: number | bigint | null | undefined): Tone {
  if (!change) return 'muted';
  return change > 0 ? 'mint' : 'rose';
}

export const changeTone = (percent: number | null | undefined): Tone =>
  toneOf(percent && showsAsChange(percent) ? percent : 0);

export const SIDE_TONES = { buy: 'mint', sell: 'rose' } as const;
