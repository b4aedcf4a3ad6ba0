import * as z from 'zod/mini';

import { listOf } from '@/lib/market/bulkReplies';
import { MarketError } from '@/lib/market/marketData';
import { isBeyond } from '@/lib/market/series';
import { emptyQuote } from '@/lib/market/unpriced';
import { usablePrice } from '@/lib/money/decimal';
import { safeText } from '@/lib/text/symbol';
import {
  listingSchema,
  poolSchema,
  quoteSchema,
  touchSchema,
  type Levels,
  type Listing,
  type Pool,
  type PoolPage,
  type Quote,
  type Touch,
} from '@/types/market';
import { instantSchema } from '@/types/primitives';

const MAX_ROWS = 500;
const MAX_FIGURE = 1e18;

// A bad optional field becomes null. Only a row that cannot be identified is dropped.
const price = z.catch(z.pipe(z.unknown(), z.transform(usablePrice)), null);
const figureFrom = (min: number): z.ZodMiniType<number | null> =>
  z.catch(z.nullable(z.number().check(z.gte(min), z.lte(MAX_FIGURE))), null);
const caption = z.pipe(z.catch(z.string(), ''), z.transform(safeText));
const instant = z.catch(z.nullable(instantSchema), null);
const captions = { symbol: caption, name: caption };
const figures = { priceUsd: price, liquidityUsd: figureFrom(0), change24h: figureFrom(-100) };

const listingReply = z.extend(listingSchema, captions);
const poolReply = z.extend(poolSchema, {
  ...captions,
  ...figures,
  pairedWith: caption,
  createdAt: instant,
});
const quoteReply = z.extend(quoteSchema, {
  ...figures,
  fdv: figureFrom(0),
  change5m: z.optional(figures.change24h),
  change1h: z.optional(figures.change24h),
  pairedWith: z.nullish(caption),
  createdAt: z.optional(instant),
  collapsedAt: z.optional(instant),
});
const touchReply = z.extend(touchSchema, {
  priceUsd: z.pipe(price, z.string()),
  liquidityUsd: figures.liquidityUsd,
});
const pageReply = z.object({ pools: z.unknown(), hasMore: z.boolean() });

function rowsOf<Row>(schema: z.ZodMiniType<Row>, reply: unknown): Row[] {
  return listOf(reply)
    .slice(0, MAX_ROWS)
    .flatMap((row) => schema.safeParse(row).data ?? []);
}

export const readPools = (reply: unknown): Pool[] => rowsOf(poolReply, reply);

export const readListings = (reply: unknown): Listing[] => rowsOf(listingReply, reply);

export function readPoolPage(reply: unknown): PoolPage {
  const page = pageReply.safeParse(reply).data;
  return { pools: readPools(page?.pools), hasMore: page?.hasMore ?? false };
}

/** A price with no readable timestamp is no price. */
export function readQuote(reply: unknown, nowMs: number): Quote {
  return quoteReply.safeParse(reply).data ?? emptyQuote(nowMs);
}

/** A trade is made from a touch, so one that is not what was asked for is an error. */
export function readTouch(
  reply: unknown,
  levels: Levels,
  afterMs: number,
  untilMs: number
): Touch | null {
  if (reply === null) return null;
  const touch = touchReply.safeParse(reply).data;
  const isInSpan = touch && afterMs < touch.atMs && touch.atMs <= untilMs;
  if (isInSpan && isBeyond(levels, touch.priceUsd)) return touch;
  throw new MarketError('failed');
}
