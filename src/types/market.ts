import * as z from 'zod/mini';

import { decimalSchema, instantSchema } from '@/types/primitives';

const chainIdSchema = z.enum(['solana', 'base', 'ethereum', 'bsc']);
export type ChainId = z.infer<typeof chainIdSchema>;

const addressSchema = z.string().check(z.regex(/^[0-9A-Za-z]{1,80}$/));

/** What identifies a pool and its token. The symbol is only a caption. */
export const poolRefSchema = z.object({
  chainId: chainIdSchema,
  tokenAddress: addressSchema,
  pairAddress: addressSchema,
  symbol: z.string(),
});
export type PoolRef = z.infer<typeof poolRefSchema>;

export const listingSchema = z.extend(poolRefSchema, { name: z.string() });
export type Listing = z.infer<typeof listingSchema>;

const marketFigures = {
  priceUsd: z.nullable(decimalSchema),
  liquidityUsd: z.nullable(z.number()),
  /** In percent: 12.5 is +12.5%. */
  change24h: z.nullable(z.number()),
};

export const poolSchema = z.extend(listingSchema, {
  ...marketFigures,
  /** The other side of the pair, such as SOL. */
  pairedWith: z.string(),
  /** When the price was true. */
  pricedAt: instantSchema,
  createdAt: z.nullable(instantSchema),
});
export type Pool = z.infer<typeof poolSchema>;

export const poolPageSchema = z.object({ pools: z.array(poolSchema), hasMore: z.boolean() });
export type PoolPage = z.infer<typeof poolPageSchema>;

export type Segment = 'trending' | 'new' | 'all';

export const quoteSchema = z.object({
  ...marketFigures,
  fdv: z.nullable(z.number()),
  change5m: z.nullish(z.number()),
  change1h: z.nullish(z.number()),
  pairedWith: z.nullish(z.string()),
  /** When the pool was launched. */
  createdAt: z.nullish(instantSchema),
  /** When the pool was drained, if it has been. */
  collapsedAt: z.nullish(instantSchema),
  /** When the price was true, which for a lagging feed is well before the reply. */
  fetchedAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

/** The last quote that had a price. `priceMissing` says that a later reply had none. */
export const lastKnownQuoteSchema = z.extend(quoteSchema, {
  priceUsd: decimalSchema,
  priceMissing: z.boolean(),
  /** The device's time at the latest reply, and the book's `clockEpoch` then. */
  heard: z.optional(z.object({ atMs: z.number(), clockEpoch: z.number() })),
});
export type LastKnownQuote = z.infer<typeof lastKnownQuoteSchema>;

export const quoteStatusSchema = z.enum(['RECENT', 'STALE', 'NO_QUOTE']);
export type QuoteStatus = z.infer<typeof quoteStatusSchema>;

const pricePointSchema = z.object({ atMs: z.number(), priceUsd: decimalSchema });
export type PricePoint = z.infer<typeof pricePointSchema>;

/** The first, highest, lowest and last quoted price of the interval that starts at `atMs`. */
export const candleSchema = z.object({
  atMs: z.number(),
  open: decimalSchema,
  high: decimalSchema,
  low: decimalSchema,
  close: decimalSchema,
});
export type Candle = z.infer<typeof candleSchema>;

export type PriceRange = Pick<Candle, 'low' | 'high'>;

/** Null for a side that is not watched. */
export interface Levels {
  atOrBelowUsd: string | null;
  atOrAboveUsd: string | null;
}

/** The quote that first reached a level. */
export const touchSchema = z.extend(pricePointSchema, { liquidityUsd: marketFigures.liquidityUsd });
export type Touch = z.infer<typeof touchSchema>;

export const roundKindSchema = z.enum(['fresh', 'young', 'established']);
export type RoundKind = z.infer<typeof roundKindSchema>;
