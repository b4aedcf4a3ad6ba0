import * as z from 'zod/mini';

import { PAUSE_MINUTES, RAPID_BUYS } from '@/constants/limits';
import { listingSchema, poolRefSchema, quoteStatusSchema } from '@/types/market';
import { centsSchema, countSchema, decimalSchema, instantSchema } from '@/types/primitives';

const id = z.string();
const unsignedCents = centsSchema.check(z.nonnegative());
const within = ({ min, max }: { min: number; max: number }): z.ZodMiniNumberFormat =>
  z.int().check(z.gte(min), z.lte(max));

export const portfolioSchema = z.object({
  id,
  startingCash: unsignedCents,
  cash: unsignedCents,
  realizedPnl: centsSchema,
  createdAt: instantSchema,
  resetCount: countSchema,
});
export type Portfolio = z.infer<typeof portfolioSchema>;

const targetPercentSchema = z.literal([25, 50, 100]);

/** A position's stop and target. Null for a level that is not set. */
const exitsSchema = z.object({
  stopPriceUsd: z.nullable(decimalSchema),
  targetPriceUsd: z.nullable(decimalSchema),
  /** How much of the holding the target sells. */
  targetPercent: z.nullable(targetPercentSchema),
  placedAt: instantSchema,
});
export type Exits = z.infer<typeof exitsSchema>;
export type ExitLevels = Omit<Exits, 'placedAt'>;

export const positionSchema = z.extend(listingSchema, {
  id,
  source: z.string(),
  qty: decimalSchema,
  costBasis: unsignedCents,
  openedAt: instantSchema,
  updatedAt: instantSchema,
  exits: z._default(z.nullable(exitsSchema), null),
});
export type Position = z.infer<typeof positionSchema>;

export const tradeSchema = z.extend(poolRefSchema, {
  id,
  source: z.string(),
  side: z.enum(['buy', 'sell']),
  qty: decimalSchema,
  quotePriceUsd: decimalSchema,
  effectivePriceUsd: decimalSchema,
  grossCents: unsignedCents,
  feeCents: unsignedCents,
  netCents: unsignedCents,
  realizedPnlCents: z.nullable(centsSchema),
  quoteStatus: quoteStatusSchema,
  quoteAgeSec: z.nullable(countSchema),
  usedLastKnown: z.boolean(),
  trigger: z._default(z.enum(['manual', 'stop', 'target']), 'manual'),
  /** The level that a stop or target was set at. */
  levelUsd: z.optional(decimalSchema),
  /** The position's stop as it stood when the trade was made, a buy's own included. */
  stopPriceUsd: z.optional(decimalSchema),
  /** The pool's, at the trade. */
  liquidityUsd: z.optional(z.number()),
  createdAt: instantSchema,
});
export type Trade = z.infer<typeof tradeSchema>;
export type Side = Trade['side'];

export const decisionNoteSchema = z.object({
  id,
  tradeId: id,
  thesis: z.string(),
  invalidation: z.string(),
  createdAt: instantSchema,
});
export type DecisionNote = z.infer<typeof decisionNoteSchema>;
export type NoteText = Pick<DecisionNote, 'thesis' | 'invalidation'>;

export const watchItemSchema = z.extend(listingSchema, { id, addedAt: instantSchema });
export type WatchItem = z.infer<typeof watchItemSchema>;

const pauseReasonSchema = z.enum(['loss', 'rapid']);
export type PauseReason = z.infer<typeof pauseReasonSchema>;

export const pauseEventSchema = z.object({
  id,
  reason: pauseReasonSchema,
  startedAt: instantSchema,
  endsAt: instantSchema,
  /** When buying resumes, where a longer pause was already running. */
  resumesAt: z.optional(instantSchema),
});
export type PauseEvent = z.infer<typeof pauseEventSchema>;

export const capHitSchema = z.extend(poolRefSchema, {
  id,
  attemptedCents: unsignedCents,
  capCents: unsignedCents,
  createdAt: instantSchema,
});
export type CapHit = z.infer<typeof capHitSchema>;

export const settingsSchema = z.object({
  ageConfirmed: z.boolean(),
  packOwned: z.boolean(),
  purchaseToken: z.nullable(z.string()),
  capCents: z.nullable(unsignedCents),
  lossPauseOn: z.boolean(),
  lossPauseMin: within(PAUSE_MINUTES),
  rapidOn: z.boolean(),
  rapidCount: within(RAPID_BUYS),
  rapidWindowMin: within(PAUSE_MINUTES),
  rapidPauseMin: within(PAUSE_MINUTES),
  pauseUntil: z.nullable(instantSchema),
  pauseReason: z.nullable(pauseReasonSchema),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The settings that the user edits. */
export type PackRules = Omit<
  Settings,
  'ageConfirmed' | 'packOwned' | 'purchaseToken' | 'pauseUntil' | 'pauseReason'
>;
