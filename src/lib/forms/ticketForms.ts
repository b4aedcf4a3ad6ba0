import * as z from 'zod/mini';

import { typedField } from '@/lib/forms/typedField';
import { parseQuantity, parseUsd } from '@/lib/money/typedAmount';

// The forms only read what was typed. The ledger judges it, so that refusals come in its order.

export const buyFormSchema = z.object({
  amount: typedField(parseUsd),
  thesis: z.string(),
  invalidation: z.string(),
});
export type BuyFields = z.input<typeof buyFormSchema>;
export type BuyValues = z.output<typeof buyFormSchema>;

export const sellFormSchema = z.object({ quantity: typedField(parseQuantity) });
export type SellFields = z.input<typeof sellFormSchema>;
export type SellValues = z.output<typeof sellFormSchema>;
