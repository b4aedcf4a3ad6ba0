import { withCapHit } from '@/lib/discipline/cap';
import { objectionSince } from '@/lib/trading/objection';
import type { BuyOrder, SellOrder } from '@/lib/trading/ledger';
import type { RecordStore } from '@/stores/record';
import type { Confirmed, Objection, Trades } from '@/stores/trades';
import type { PoolRef } from '@/types/market';
import { done, refused } from '@/types/outcome';
import type { Now } from '@/types/primitives';

/** One visit to the trade ticket. It makes at most one trade. */
export interface Ticket {
  buy(order: BuyOrder): Promise<Confirmed>;
  sell(order: SellOrder): Promise<Confirmed>;
  /** Cancels a buy that is still waiting for its quote. */
  close(): void;
}

export function openTicket(record: RecordStore, trades: Trades, now: Now): Ticket {
  const opened = record.root()?.book;
  let closed = false;
  let capHitRecorded = false;
  let lock: Promise<Confirmed> | null = null;

  const objectionTo =
    (pool: PoolRef): Objection =>
    (book) =>
      closed ? { reason: 'superseded' } : objectionSince(opened, book, pool);

  /** A second tap gets the first one's result. Only a refusal frees the ticket again. */
  function once(confirm: () => Promise<Confirmed>): Promise<Confirmed> {
    return (lock ??= confirm().then((result) => {
      if (!result.ok) lock = null;
      return result;
    }));
  }

  async function buy(order: BuyOrder): Promise<Confirmed> {
    const objection = objectionTo(order.pool);
    const result = await trades.buy(order, objection);
    if (!result.ok && result.refusal.reason === 'cap-reached' && !capHitRecorded) {
      const amounts = { attemptedCents: order.spendCents, capCents: result.refusal.capCents };
      const hit = await record.commit('growth', (book) =>
        objection(book) ? refused('superseded') : done(withCapHit(book, order.pool, amounts, now()))
      );
      capHitRecorded = hit.ok;
    }
    return result;
  }

  return {
    buy: (order) => once(() => buy(order)),
    sell: (order) => once(() => trades.sell(order, objectionTo(order.pool))),
    close() {
      closed = true;
    },
  };
}
