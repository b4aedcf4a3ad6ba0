import { withoutExits } from '@/lib/exits/fills';
import type { ExitKind, LevelsOrder } from '@/lib/exits/levels';
import { objectionSince } from '@/lib/trading/objection';
import type { Refusal } from '@/lib/trading/refusals';
import type { Connection } from '@/stores/connection';
import type { RecordStore } from '@/stores/record';
import { DISK_FAILED, SUPERSEDED, type Saved } from '@/stores/recordQueue';
import type { Settlement } from '@/stores/settlement';
import type { Trades } from '@/stores/trades';
import type { Change } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { done, type Outcome } from '@/types/outcome';
import type { Trade } from '@/types/records';

/** The commands for stops and targets. */
export interface ExitCommands {
  /** False where the provider cannot tell when a level was reached. */
  isOffered: boolean;
  /** Replaces both levels. It needs a RECENT quote, and no pause blocks it. */
  set(pool: PoolRef, levels: LevelsOrder): Promise<Outcome<unknown, Refusal>>;
  /** One level, or both. It needs no quote. An exit that is known to have triggered fills first. */
  remove(pool: PoolRef, kind?: ExitKind): Promise<Outcome<unknown, Refusal>>;
  /** Resolves to the fills made while it ran, oldest first. */
  settle(): Promise<Trade[]>;
  dismissAway(): Promise<Saved>;
}

export function createExits(
  record: RecordStore,
  { market }: Connection,
  trades: Trades,
  settlement: Settlement
): ExitCommands {
  return {
    isOffered: market.firstTouch !== undefined,

    set(pool, levels) {
      const before = record.root()?.book;
      return trades.setExits(pool, levels, (book) => objectionSince(before, book, pool));
    },

    async remove(pool, kind) {
      const before = record.root()?.book;
      const isSettled = await settlement.settleWithoutWaiting(pool);
      return record.commit<Change, Refusal>('routine', (book) => {
        if (objectionSince(before, book, pool)?.reason === 'superseded') return SUPERSEDED;
        return isSettled ? done({ book: withoutExits(book, pool, kind) }) : DISK_FAILED;
      });
    },

    async settle() {
      const made: Trade[] = [];
      const stop = settlement.onFill((fills) => made.push(...fills));
      await settlement.settle().finally(stop);
      return made;
    },

    dismissAway() {
      const seen = record.root()?.book.away?.count;
      // A fill that lands under the tap has not been seen, so the card then stays.
      return record.commit('routine', (book) =>
        done({ book: book.away && book.away.count === seen ? { ...book, away: null } : book })
      );
    },
  };
}
