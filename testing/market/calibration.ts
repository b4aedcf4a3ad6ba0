import { itemAt } from '@/lib/market/sample/portableMath';
import { HOUR_MS } from '@/lib/market/sample/time';
import type { Tier } from '@/lib/market/sample/types';
import { LAUNCH_BANDS, measureLaunches } from '@testing/market/launches';
import {
  absoluteAutocorrelation,
  autocorrelation,
  correlation,
  excessKurtosis,
  mean,
  median,
  standardDeviation,
  worstDrawdown,
} from '@testing/market/statistics';

import { seriesCsv } from '../../scripts/market/series';

const { log } = Math;

export const FORTNIGHT_HOURS = 336;
/** Launches are short-lived, so their returns are measured over the first three days only. */
const LAUNCH_HOURS = 72;

/** The range of each figure that real meme tokens set. Shares and SDs are fractions. */
const SERIES_BANDS = {
  'established share': [0.13, 0.17],
  'established SD': [0.01, 0.025],
  'established kurtosis': [3, Infinity],
  'established AC': [-0.08, 0.08],
  'established absolute AC': [0.1, 0.45],
  'established correlation': [0.5, 0.82],
  'small share': [0.32, 0.38],
  'small SD': [0.03, 0.12],
  'small kurtosis': [3, Infinity],
  'small AC': [-0.08, 0.08],
  'small absolute AC': [0.1, 0.45],
  'launch share': [0.47, 0.53],
  'launch SD': [0.1, 0.3],
  'launch kurtosis': [2, Infinity],
  'launch AC': [-0.08, 0.08],
  'launch absolute AC': [0.1, 0.45],
  'launch collapses': [0.45, 0.85],
} as const;

export const BANDS = { ...SERIES_BANDS, ...LAUNCH_BANDS };

type SeriesFigure = keyof typeof SERIES_BANDS;
export type Figure = keyof typeof BANDS;
export const FIGURES = Object.keys(BANDS) as Figure[];

interface Series {
  tier: string;
  prices: (number | null)[];
}

function parseSeries(csv: string): Series[] {
  const byPool = new Map<string, Series>();
  for (const line of csv.trim().split('\n').slice(1)) {
    const [chainId, pairAddress, tier = '', , price] = line.split(',');
    const key = `${chainId}:${pairAddress}`;
    const series = byPool.get(key) ?? { tier, prices: [] };
    series.prices.push(price ? +price : null);
    byPool.set(key, series);
  }
  return [...byPool.values()];
}

/** Hours with no price at either end are skipped. */
function logReturns({ prices }: Series, hours: number): number[] {
  return prices.slice(1, hours + 1).flatMap((price, hour) => {
    const before = prices[hour];
    return price && before ? [log(price / before)] : [];
  });
}

/** From nothing but a fortnight of `market:series` output. */
function measureSeries(csv: string): Record<SeriesFigure, number> {
  // Fresh pools live for hours, so `measureLaunches` reads them by the minute.
  const all = parseSeries(csv).filter(({ tier }) => tier !== 'fresh');
  const inTier = (tier: Tier): Series[] => all.filter((series) => series.tier === tier);
  const tierFigures = (tier: Tier, hours: number): Record<string, number> => {
    const returns = inTier(tier).map((series) => logReturns(series, hours));
    return {
      [`${tier} share`]: returns.length / all.length,
      [`${tier} SD`]: median(returns.map(standardDeviation)),
      [`${tier} kurtosis`]: median(returns.map(excessKurtosis)),
      [`${tier} AC`]: median(returns.map(autocorrelation)),
      [`${tier} absolute AC`]: median(returns.map(absoluteAutocorrelation)),
    };
  };
  const established = inTier('established').map((series) => logReturns(series, FORTNIGHT_HOURS));
  const drawdowns = inTier('launch').map(({ prices }) =>
    worstDrawdown(prices.filter((price) => price !== null))
  );
  return {
    ...tierFigures('established', FORTNIGHT_HOURS),
    ...tierFigures('small', FORTNIGHT_HOURS),
    ...tierFigures('launch', LAUNCH_HOURS),
    'established correlation': median(
      established.slice(1).map((returns, index) => correlation(returns, itemAt(established, index)))
    ),
    'launch collapses': mean(drawdowns.map((drawdown) => (drawdown >= 0.9 ? 1 : 0))),
  } as Record<SeriesFigure, number>;
}

export function measureFortnight(fromMs: number): Record<Figure, number> {
  return {
    ...measureSeries([...seriesCsv(fromMs, FORTNIGHT_HOURS)].join('')),
    ...measureLaunches(fromMs, fromMs + FORTNIGHT_HOURS * HOUR_MS),
  };
}

export function isInBand(figure: Figure, value: number): boolean {
  const [low, high] = BANDS[figure];
  return value >= low && value <= high;
}
