import { withCapHit } from '@/lib/discipline/cap';
import { withPauseSettled } from '@/lib/discipline/pauses';
import { poolKey } from '@/lib/market/identity';
import type { MarketFault } from '@/lib/market/marketData';
import { quoteStanding, type Standing } from '@/lib/quotes/standing';
import { eraOf } from '@/lib/trading/book';
import {
  applyBuy,
  applySell,
  type BuyOrder,
  type SellOrder,
  type Traded,
} from '@/lib/trading/ledger';
import type { Refusal } from '@/lib/trading/refusals';
import type { Quotes } from '@/stores/quotes';
import type { RecordStore } from '@/stores/record';
import type { Book } from '@/types/book';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Trade } from '@/types/records';

export type Confirmed = Outcome<Trade, Refusal>;

/** One visit to the trade ticket. It makes at most one trade. */
export interface Ticket {
  buy(order: BuyOrder): Promise<Confirmed>;
  sell(order: SellOrder): Promise<Confirmed>;
  /** Cancels a buy that is still waiting for its quote. */
  close(): void;
}

export function openTicket(record: RecordStore, quotes: Quotes, source: string): Ticket {
  const opened = record.root();
  let closed = false;
  let capHitRecorded = false;
  let lock: Promise<Confirmed> | null = null;

  const isOpenOn = (book: Book): boolean =>
    !closed && opened !== null && eraOf(opened.book) === eraOf(book);

  /** A second tap gets the first one's result. Only a refusal frees the ticket again. */
  function once(confirm: () => Promise<Confirmed>): Promise<Confirmed> {
    return (lock ??= confirm().then((result) => {
      if (!result.ok) lock = null;
      return result;
    }));
  }

  async function trade(
    claim: 'growth' | 'exit',
    apply: (book: Book, nowMs: number) => Traded
  ): Promise<Confirmed> {
    const result = await record.commit(claim, (book): Traded => {
      const nowMs = Date.now();
      return isOpenOn(book)
        ? apply(withPauseSettled(book, nowMs), nowMs)
        : refused({ reason: 'withdrawn' });
    });
    return result.ok ? done(result.value.entry.trade) : result;
  }

  /** A failed re-fetch refuses the buy, however young the held price is. */
  function standingAfter(fault: MarketFault | null, { pool }: BuyOrder, nowMs: number): Standing {
    const standing = quotes.standing(pool, nowMs);
    return fault ? { ...standing, status: 'STALE', cause: fault } : standing;
  }

  async function buy(order: BuyOrder): Promise<Confirmed> {
    const fault = await quotes.refresh([order.pool]);
    const result = await trade('growth', (book, nowMs) =>
      applyBuy(book, order, { nowMs, source, quote: standingAfter(fault, order, nowMs) })
    );
    if (!result.ok && result.refusal.reason === 'cap-reached' && !capHitRecorded) {
      const amounts = { attemptedCents: order.spendCents, capCents: result.refusal.capCents };
      const hit = await record.commit('growth', (book) =>
        isOpenOn(book)
          ? done(withCapHit(book, order.pool, amounts, Date.now()))
          : refused('withdrawn')
      );
      capHitRecorded = hit.ok;
    }
    return result;
  }

  function sell(order: SellOrder): Promise<Confirmed> {
    // The price on screen now, not one that arrives while the queue is busy.
    const [shown, fault] = [quotes.store.getState().held[poolKey(order.pool)], quotes.fault()];
    return trade('exit', (book, nowMs) =>
      applySell(book, order, { nowMs, source, quote: quoteStanding(shown, fault, nowMs) })
    );
  }

  return {
    buy: (order) => once(() => buy(order)),
    sell: (order) => once(() => sell(order)),
    close() {
      closed = true;
    },
  };
}
