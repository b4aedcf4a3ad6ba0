import { withPauseSettled } from '@/lib/discipline/pauses';
import { applyLevels } from '@/lib/exits/fills';
import type { LevelsOrder } from '@/lib/exits/levels';
import type { WritePriority } from '@/lib/storage/spaceReserve';
import {
  applyBuy,
  applySell,
  type BuyOrder,
  type SellOrder,
  type TradeContext,
  type Traded,
} from '@/lib/trading/ledger';
import type { Refusal } from '@/lib/trading/refusals';
import type { Quotes } from '@/stores/quotes';
import type { RecordStore } from '@/stores/record';
import { DISK_FAILED } from '@/stores/recordQueue';
import type { Settlement } from '@/stores/settlement';
import type { Book, Change } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';
import type { Trade } from '@/types/records';

export type Confirmed = Outcome<Trade, Refusal>;

/** Asked inside the write queue, just before the ledger: why the order no longer stands, if so. */
export type Objection = (book: Book) => Refusal | null;

/** Takes orders to the ledger, each with the quote that it must be judged on. */
export interface Trades {
  /** Asks the provider again, which also settles exits. */
  buy(order: BuyOrder, objection?: Objection): Promise<Confirmed>;
  /** Fills at the price on screen, and never waits for the provider. */
  sell(order: SellOrder, objection?: Objection): Promise<Confirmed>;
  /** Passes the same quote gate as a buy. */
  setExits(
    pool: PoolRef,
    levels: LevelsOrder,
    objection?: Objection
  ): Promise<Outcome<unknown, Refusal>>;
}

type Rule<Made> = (book: Book, context: TradeContext) => Outcome<Made, Refusal>;

const tradeOf = (result: Traded): Confirmed =>
  result.ok ? done(result.value.entries[0].trade) : result;

export function createTrades(
  record: RecordStore,
  quotes: Quotes,
  settlement: Settlement,
  source: string,
  now: Now
): Trades {
  function commit<Made extends Change>(
    priority: WritePriority,
    objection: Objection | undefined,
    decide: (book: Book, nowMs: number) => Outcome<Made, Refusal>
  ): Promise<Outcome<Made, Refusal>> {
    return record.commit(priority, (book) => {
      const nowMs = now();
      const refusal = objection?.(book);
      return refusal ? refused(refusal) : decide(withPauseSettled(book, nowMs), nowMs);
    });
  }

  async function onNewQuote<Made extends Change>(
    pool: PoolRef,
    objection: Objection | undefined,
    rule: Rule<Made>
  ): Promise<Outcome<Made, Refusal>> {
    const fault = await quotes.refresh([pool]);
    return commit('growth', objection, (book, nowMs) => {
      if (fault === 'not-saved') return DISK_FAILED;
      const { liquidityUsd, stateAt } = quotes.shown(pool);
      // A failed re-fetch refuses the order, however young the held price is.
      const quote = { ...stateAt(nowMs), ...(fault && { status: 'STALE' as const, cause: fault }) };
      return rule(book, { nowMs, source, quote, liquidityUsd });
    });
  }

  return {
    buy: (order, objection) =>
      onNewQuote(order.pool, objection, (book, context) => applyBuy(book, order, context)).then(
        tradeOf
      ),

    async sell(order, objection) {
      // The price on screen now, not one that arrives while the queue is busy.
      const { liquidityUsd, stateAt } = quotes.shown(order.pool);
      // A sell starts the position's exits afresh, so one that has triggered goes first.
      const isSettled = await settlement.settleWithoutWaiting(order.pool);
      return commit('routine', objection, (book, nowMs) =>
        isSettled
          ? applySell(book, order, { nowMs, source, quote: stateAt(nowMs), liquidityUsd })
          : DISK_FAILED
      ).then(tradeOf);
    },

    setExits: (pool, levels, objection) =>
      onNewQuote(pool, objection, (book, context) => applyLevels(book, pool, levels, context)),
  };
}
