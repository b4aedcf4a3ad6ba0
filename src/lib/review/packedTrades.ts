import * as z from 'zod/mini';

import { poolKey } from '@/lib/market/identity';
import { poolRefSchema, type PoolRef } from '@/types/market';
import { decimalSchema } from '@/types/primitives';
import { tradeSchema } from '@/types/records';
import type { BriefTrade } from '@/types/review';

const whole = z.int();

/** Brief trades as rows of values, with each pool named once. It is a seventh of their history. */
export const packedTradesSchema = z.object({
  pools: z.array(poolRefSchema),
  rows: z.array(
    z.tuple([
      z.string(),
      whole,
      whole,
      whole,
      z.nullable(whole),
      whole,
      whole,
      decimalSchema,
      z.boolean(),
      tradeSchema.shape.trigger,
    ])
  ),
});
export type PackedTrades = z.infer<typeof packedTradesSchema>;

export function packed(trades: readonly BriefTrade[]): PackedTrades {
  const pools: PoolRef[] = [];
  const places = new Map<string, number>();
  function placeOf(pool: PoolRef): number {
    const key = `${poolKey(pool)} ${pool.symbol}`;
    const place = places.get(key) ?? pools.push(pool) - 1;
    places.set(key, place);
    return place;
  }
  const rows = trades.map((trade): PackedTrades['rows'][number] => [
    trade.id,
    placeOf(trade.pool),
    trade.atMs,
    trade.cashCents,
    trade.realizedCents,
    trade.feeCents,
    trade.slippageCents,
    trade.heldQty,
    trade.hasStop,
    trade.trigger,
  ]);
  return { pools, rows };
}

/** Null where a row names no pool. */
export function unpacked({ pools, rows }: PackedTrades): BriefTrade[] | null {
  const trades: BriefTrade[] = [];
  for (const row of rows) {
    const [id, place, atMs, cashCents, realizedCents, feeCents, slippageCents, ...rest] = row;
    const [heldQty, hasStop, trigger] = rest;
    const pool = pools[place];
    if (!pool) return null;
    const amounts = { cashCents, realizedCents, feeCents, slippageCents };
    trades.push({ id, pool, atMs, ...amounts, heldQty, hasStop, trigger });
  }
  return trades;
}
