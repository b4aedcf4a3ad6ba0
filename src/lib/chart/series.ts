import * as z from 'zod/mini';

import { createYielder } from '@/lib/delay';
import { compare } from '@/lib/money/decimal';
import { candleSchema, type Candle, type PricePoint } from '@/types/market';

/** How many candles are asked for at once. */
export const PAGE_CANDLES = 120;

/** Every candle from `fromMs`, a candle's start, up to and including the moment `toMs`. */
export const seriesSchema = z.object({
  stepMs: z.number().check(z.positive()),
  fromMs: z.number(),
  toMs: z.number(),
  candles: z.array(candleSchema),
});
export type Series = z.infer<typeof seriesSchema>;
export type Span = Omit<Series, 'candles'>;

/** Gives the candles that start in [fromMs, toMs). */
export type AskCandles = (fromMs: number, toMs: number) => Promise<Candle[]>;

export const candleStartMs = (atMs: number, stepMs: number): number =>
  Math.floor(atMs / stepMs) * stepMs;

const higher = (a: string, b: string): string => (compare(a, b) > 0 ? a : b);
const lower = (a: string, b: string): string => (compare(a, b) < 0 ? a : b);

/** Drops every candle that may hold a price from after `toMs`. */
export function upTo(series: Series, toMs: number): Series | null {
  if (series.toMs <= toMs) return series;
  const cutMs = candleStartMs(toMs, series.stepMs);
  if (cutMs <= series.fromMs) return null;
  return { ...series, toMs: cutMs - 1, candles: series.candles.filter(({ atMs }) => atMs < cutMs) };
}

export function latestPart(series: Series, count: number): Series {
  const { stepMs, toMs, candles } = series;
  const fromMs = Math.max(series.fromMs, candleStartMs(toMs, stepMs) - (count - 1) * stepMs);
  return { ...series, fromMs, candles: candles.filter(({ atMs }) => atMs >= fromMs) };
}

/** Closes the last candle at the quote that the series was fetched up to. */
export function closedAt(series: Series, { atMs: quotedMs, priceUsd }: PricePoint): Series {
  const atMs = candleStartMs(quotedMs, series.stepMs);
  const last = series.candles.at(-1);
  const running = last?.atMs === atMs ? last : undefined;
  const candle = {
    atMs,
    open: running?.open ?? priceUsd,
    high: higher(running?.high ?? priceUsd, priceUsd),
    low: lower(running?.low ?? priceUsd, priceUsd),
    close: priceUsd,
  };
  return { ...series, candles: [...series.candles.slice(0, running ? -1 : undefined), candle] };
}

/** Brings a series to cover `wanted`, and asks only for what it lacks at either end. */
export async function covering(
  held: Series | undefined,
  wanted: Span,
  ask: AskCandles
): Promise<Series> {
  const { stepMs, fromMs, toMs } = wanted;
  const yieldToScreen = createYielder();
  async function inPages(startMs: number, endMs: number): Promise<Candle[]> {
    const candles: Candle[] = [];
    for (let atMs = startMs; atMs < endMs; atMs += PAGE_CANDLES * stepMs) {
      candles.push(...(await ask(atMs, Math.min(endMs, atMs + PAGE_CANDLES * stepMs))));
      await yieldToScreen();
    }
    return candles;
  }

  const kept = held && upTo(held, toMs);
  if (!kept || kept.toMs < fromMs) return { ...wanted, candles: await inPages(fromMs, toMs + 1) };
  // The candle that was still running is asked for again.
  const tailMs = kept.toMs === toMs ? Infinity : candleStartMs(kept.toMs + 1, stepMs);
  return {
    ...wanted,
    fromMs: Math.min(fromMs, kept.fromMs),
    candles: [
      ...(await inPages(fromMs, kept.fromMs)),
      ...kept.candles.filter(({ atMs }) => atMs < tailMs),
      ...(await inPages(tailMs, toMs + 1)),
    ],
  };
}
