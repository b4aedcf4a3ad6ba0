import * as z from 'zod/mini';

import { typedField } from '@/lib/forms/typedField';
import { parseUsd } from '@/lib/money/typedAmount';

/**
 * Only reads what was typed. The ledger judges it, so that refusals come in its order. A sell's
 * quantity means nothing without its holding, so `parseSellSize` reads that.
 */
export const ticketFormSchema = z.object({
  amount: typedField(parseUsd),
  quantity: z.string(),
  thesis: z.string(),
  invalidation: z.string(),
});
export type TicketFields = z.input<typeof ticketFormSchema>;
export type TicketValues = z.output<typeof ticketFormSchema>;
