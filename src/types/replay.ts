import * as z from 'zod/mini';

import { listingSchema, roundKindSchema } from '@/types/market';
import { centsSchema, countSchema, instantSchema } from '@/types/primitives';
import { tradeSchema } from '@/types/records';

/** A finished replay. Its start, end and trades are dated in the round's own time. */
export const replayRoundSchema = z.extend(listingSchema, {
  id: z.string(),
  kind: roundKindSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  /** When the user finished it. */
  playedAt: instantSchema,
  resultCents: centsSchema,
  costsCents: countSchema,
  drawdownCents: countSchema,
  /** The result of holding the first buy to the round's full length. Zero with no buy. */
  holdingCents: centsSchema,
  trades: z.array(tradeSchema),
});
export type ReplayRound = z.infer<typeof replayRoundSchema>;

export const roundInProgressSchema = z.object({
  id: z.string(),
  kind: roundKindSchema,
  pool: listingSchema,
  startMs: z.int(),
  /** How many candles have been played. */
  step: countSchema,
  /** Set from the moment that the user finishes it, so that a kill cannot undo that. */
  isFinishing: z.boolean(),
  /** The round's own record, as its simulator stored it. */
  values: z.record(z.string(), z.string()),
});
export type RoundInProgress = z.infer<typeof roundInProgressSchema>;
