import * as z from 'zod/mini';

import { decimalSchema, instantSchema } from '@/types/primitives';

export const chainIdSchema = z.enum(['solana', 'base', 'ethereum', 'bsc']);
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

export type Segment = 'trending' | 'all';

export const quoteSchema = z.object({
  ...marketFigures,
  fdv: z.nullable(z.number()),
  /** When the price was true, which for a lagging feed is well before the reply. */
  fetchedAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

/** The last quote that had a price. `withdrawn` says that a later reply had none. */
export const heldQuoteSchema = z.extend(quoteSchema, {
  priceUsd: decimalSchema,
  withdrawn: z.boolean(),
});
export type HeldQuote = z.infer<typeof heldQuoteSchema>;

export const quoteStatusSchema = z.enum(['RECENT', 'STALE', 'NO_QUOTE']);
export type QuoteStatus = z.infer<typeof quoteStatusSchema>;

export const pricePointSchema = z.object({ atMs: z.number(), priceUsd: decimalSchema });
export type PricePoint = z.infer<typeof pricePointSchema>;
