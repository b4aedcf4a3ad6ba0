import * as z from 'zod/mini';

import { INTERVALS } from '@/constants/intervals';
import { centsSchema, countSchema } from '@/types/primitives';
import {
  capHitSchema,
  decisionNoteSchema,
  pauseEventSchema,
  portfolioSchema,
  positionSchema,
  settingsSchema,
  tradeSchema,
  watchItemSchema,
} from '@/types/records';

const tradeEntrySchema = z.object({
  kind: z.literal('trade'),
  trade: tradeSchema,
  note: z.optional(decisionNoteSchema),
  pause: z.optional(pauseEventSchema),
});
export type TradeEntry = z.infer<typeof tradeEntrySchema>;

/** One line of history: a trade with all that it caused, or a buy that the cap refused. */
export const entrySchema = z.discriminatedUnion('kind', [
  tradeEntrySchema,
  z.object({ kind: z.literal('capHit'), capHit: capHitSchema }),
]);
export type Entry = z.infer<typeof entrySchema>;

export const isTradeEntry = (entry: Entry): entry is TradeEntry => entry.kind === 'trade';

/** Exits that filled unseen. The totals cover them all, and `trades` are the latest, oldest first. */
const awaySchema = z.object({
  count: countSchema,
  realizedPnlCents: centsSchema,
  trades: z.array(tradeSchema),
});

const chartChoiceSchema = z.object({ interval: z.enum(INTERVALS), poolKey: z.string() });

/** All that the rules need to decide a trade. Its size does not depend on the history's. */
export const bookSchema = z.object({
  portfolio: portfolioSchema,
  settings: settingsSchema,
  /** By token key. `noteAt` is the sequence number of the position's latest note. */
  positions: z.record(z.string(), z.extend(positionSchema, { noteAt: z.optional(countSchema) })),
  watchlist: z.record(z.string(), watchItemSchema),
  /** `entries` is also the next entry's sequence number. */
  counts: z.object({ entries: countSchema, trades: countSchema, notes: countSchema }),
  /** When the buys that count toward the next rapid-buy pause were made. */
  buyTimesMs: z.array(z.number()),
  /** The running pause's full length, which bounds it if the clock is set back. */
  pauseLengthMs: countSchema,
  /** Names the stored history. Storage raises it at each Reset and import. */
  generation: z._default(countSchema, 0),
  away: z._default(z.nullable(awaySchema), null),
  /** The latest time of any trade since the clock was last accepted. */
  latestTradeMs: z._default(z.number(), 0),
  /** How often a clock that was set back has been accepted since the last Reset. */
  clockChanges: z._default(countSchema, 0),
  /** The same count over every Reset, as the stored quotes that it dates outlive those. */
  clockEpoch: z._default(countSchema, 0),
  /** The chart's interval as last chosen, and the pool that it was chosen on. */
  chartChoice: z._default(z.nullable(chartChoiceSchema), null),
});
export type Book = z.infer<typeof bookSchema>;
export type Holding = Book['positions'][string];

/** The book after a command, with the lines that the command adds to history. */
export interface Change {
  book: Book;
  entries?: readonly Entry[];
}
