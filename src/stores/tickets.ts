import { withCapHit } from '@/lib/discipline/cap';
import { withPauseSettled } from '@/lib/discipline/pauses';
import { poolKey } from '@/lib/market/identity';
import type { MarketFault } from '@/lib/market/marketData';
import { quoteState, type QuoteState } from '@/lib/quotes/quoteState';
import { resetKey } from '@/lib/trading/book';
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
import type { Now } from '@/types/primitives';
import type { Trade } from '@/types/records';

export type Confirmed = Outcome<Trade, Refusal>;

/** One visit to the trade ticket. It makes at most one trade. */
export interface Ticket {
  buy(order: BuyOrder): Promise<Confirmed>;
  sell(order: SellOrder): Promise<Confirmed>;
  /** Cancels a buy that is still waiting for its quote. */
  close(): void;
}

export function openTicket(record: RecordStore, quotes: Quotes, source: string, now: Now): Ticket {
  const opened = record.root();
  let closed = false;
  let capHitRecorded = false;
  let lock: Promise<Confirmed> | null = null;

  const isOpenOn = (book: Book): boolean =>
    !closed && opened !== null && resetKey(opened.book) === resetKey(book);

  /** A second tap gets the first one's result. Only a refusal frees the ticket again. */
  function once(confirm: () => Promise<Confirmed>): Promise<Confirmed> {
    return (lock ??= confirm().then((result) => {
      if (!result.ok) lock = null;
      return result;
    }));
  }

  async function trade(
    priority: 'growth' | 'exit',
    apply: (book: Book, nowMs: number) => Traded
  ): Promise<Confirmed> {
    const result = await record.commit(priority, (book): Traded => {
      const nowMs = now();
      return isOpenOn(book)
        ? apply(withPauseSettled(book, nowMs), nowMs)
        : refused({ reason: 'superseded' });
    });
    return result.ok ? done(result.value.entries[0].trade) : result;
  }

  /** A failed re-fetch refuses the buy, however young the held price is. */
  function stateAfter(fault: MarketFault | null, { pool }: BuyOrder, nowMs: number): QuoteState {
    const state = quotes.state(pool, nowMs);
    return fault ? { ...state, status: 'STALE', cause: fault } : state;
  }

  async function buy(order: BuyOrder): Promise<Confirmed> {
    const fault = await quotes.refresh([order.pool]);
    const result = await trade('growth', (book, nowMs) =>
      applyBuy(book, order, { nowMs, source, quote: stateAfter(fault, order, nowMs) })
    );
    if (!result.ok && result.refusal.reason === 'cap-reached' && !capHitRecorded) {
      const amounts = { attemptedCents: order.spendCents, capCents: result.refusal.capCents };
      const hit = await record.commit('growth', (book) =>
        isOpenOn(book) ? done(withCapHit(book, order.pool, amounts, now())) : refused('superseded')
      );
      capHitRecorded = hit.ok;
    }
    return result;
  }

  function sell(order: SellOrder): Promise<Confirmed> {
    // The price on screen now, not one that arrives while the queue is busy.
    const [shown, fault] = [quotes.store.getState().held[poolKey(order.pool)], quotes.fault()];
    return trade('exit', (book, nowMs) =>
      applySell(book, order, { nowMs, source, quote: quoteState(shown, fault, nowMs) })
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
