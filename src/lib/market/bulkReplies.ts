// These replies hold thousands of prices, so they are read by hand and not through a schema.
import { MarketError } from '@/lib/market/marketData';
import { usablePrice } from '@/lib/money/decimal';
import type { Candle, PriceRange } from '@/types/market';

const { max, min } = Math;

/** A price that `usablePrice` would return unchanged, told without decimal arithmetic. */
const PLAIN_PRICE = /^(?:[1-9]\d{0,11}|0(?=\.0{0,23}[1-9]))(?:\.\d{0,59}[1-9])?$/;

function priceOf(raw: unknown): string | null {
  return typeof raw === 'string' && PLAIN_PRICE.test(raw) ? raw : usablePrice(raw);
}

export function listOf(reply: unknown): unknown[] {
  if (!Array.isArray(reply)) throw new MarketError('failed');
  return reply;
}

const fieldsOf = (raw: unknown): Record<string, unknown> => Object(raw);

function rangeFrom(raw: unknown): PriceRange | null {
  const [low, high] = [priceOf(fieldsOf(raw).low), priceOf(fieldsOf(raw).high)];
  return low && high && +low <= +high ? { low, high } : null;
}

function candleFrom(raw: unknown): Candle | null {
  const fields = fieldsOf(raw);
  const [open, close, range] = [priceOf(fields.open), priceOf(fields.close), rangeFrom(raw)];
  if (typeof fields.atMs !== 'number' || !open || !close || !range) return null;
  const holdsEnds = +range.low <= min(+open, +close) && max(+open, +close) <= +range.high;
  return holdsEnds ? { atMs: fields.atMs, open, high: range.high, low: range.low, close } : null;
}

/** Oldest first and one to a moment, however many there are. An unreadable one is a gap. */
export function readCandles(reply: unknown, fromMs: number, toMs: number): Candle[] {
  const byStart = new Map<number, Candle>();
  for (const candle of listOf(reply).map(candleFrom)) {
    if (candle && fromMs <= candle.atMs && candle.atMs < toMs) byStart.set(candle.atMs, candle);
  }
  return [...byStart.values()].sort((a, b) => a.atMs - b.atMs);
}

export function readRange(reply: unknown): PriceRange | null {
  const range = rangeFrom(reply);
  if (!range && reply !== null) throw new MarketError('failed');
  return range;
}

/** One price for each moment asked about, or the reply cannot be lined up with them. */
export function readPrices(reply: unknown, count: number): (string | null)[] {
  const prices = listOf(reply);
  if (prices.length !== count) throw new MarketError('failed');
  return Array.from(prices, priceOf);
}

/** A peer that lacks a price is left out. */
export function readPeerPrices(reply: unknown, count: number): string[][] {
  return listOf(reply)
    .map((row) => readPrices(row, count))
    .filter((prices): prices is string[] => !prices.includes(null));
}
