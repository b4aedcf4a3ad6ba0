import { QUOTE_POLL_MS, RECENT_MS } from '@/constants/limits';
import { delay } from '@/lib/delay';
import { withPauseSettled } from '@/lib/discipline/pauses';
import { applyTriggers, withAway, type Filled } from '@/lib/exits/fills';
import { fillsToast } from '@/lib/exits/news';
import { armedIn, isArmed, type Armed } from '@/lib/exits/triggers';
import { tokenKey } from '@/lib/market/identity';
import type { MarketFault } from '@/lib/market/marketData';
import { createQueue } from '@/lib/queue';
import { NOT_SAVED } from '@/lib/trading/refusals';
import type { Clock } from '@/stores/clock';
import type { Connection } from '@/stores/connection';
import { createExitChecks } from '@/stores/exitChecks';
import type { RecordStore } from '@/stores/record';
import type { Toasts } from '@/stores/toasts';
import type { Book } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { done } from '@/types/outcome';
import type { Trade } from '@/types/records';

/** Why exits could not be settled. */
export type SettleFault = MarketFault | 'not-saved';

/** Fills the stops and targets that the feed has reached. */
export interface Settlement {
  /** Fills all that is due by now, in time order and in one commit. */
  settle(): Promise<SettleFault | null>;
  /** The same, but it looks at the other positions only if one of these has triggered. */
  settlePools(pools: readonly PoolRef[]): Promise<SettleFault | null>;
  /**
   * Fills what the provider can tell at once, for a command that must not wait for it. False where
   * the pool's exit has triggered and could not be saved, so that the command would undo it.
   */
  settleWithoutWaiting(pool: PoolRef): Promise<boolean>;
  /** True where no exit can still fill at or before this moment. */
  isSettledUntil(atMs: number): boolean;
  onFill(listener: (fills: readonly Trade[]) => void): () => void;
  /** Marks the moment from which the user is watching, and settles what came before. */
  resume(): void;
  /** Settles unless that was done lately, so that exits also fill under a screen with no quotes. */
  settleIfDue(): void;
}

export function createSettlement(
  record: RecordStore,
  connection: Connection,
  clock: Clock,
  toasts: Toasts
): Settlement {
  const { firstTouch = async () => null, source } = connection.market;
  const checks = createExitChecks(firstTouch);
  const queue = createQueue();
  const listeners = new Set<(fills: readonly Trade[]) => void>();
  let waiting: Promise<SettleFault | null> | null = null;
  let openSinceMs = clock.now();
  let startedAtMs = clock.now();
  let isStuck = false;

  function armed(pools?: readonly PoolRef[]): Armed[] {
    const book = record.root()?.book;
    if (!book) return [];
    return pools?.map((pool) => book.positions[tokenKey(pool)]).filter(isArmed) ?? armedIn(book);
  }

  const isDue = (untilMs: number, pools?: readonly PoolRef[]): boolean =>
    checks.found(armed(pools), untilMs).length > 0;

  const wasOpenAt = ({ createdAt }: Trade): boolean =>
    connection.store.getState().foreground && Date.parse(createdAt) >= openSinceMs;

  /** A device can sleep, or be offline for hours, with the app still open. */
  const wasMissed = (fill: Trade): boolean =>
    !wasOpenAt(fill) || clock.now() - Date.parse(fill.createdAt) > RECENT_MS;

  function withFound(book: Book, untilMs: number): Filled {
    const filled = applyTriggers(book, checks.found(armedIn(book), untilMs), source.id);
    const missed = filled.entries.map(({ trade }) => trade).filter(wasMissed);
    return { ...filled, book: withPauseSettled(withAway(filled.book, missed), clock.now()) };
  }

  /** `decide` sees the stored book, so a trigger that another tab has filled is no longer found. */
  async function commit(decide: (book: Book) => Filled): Promise<boolean> {
    clock.tick();
    const result = await record.commit('routine', (book) => done(decide(book)));
    const wasStuck = isStuck;
    isStuck = !result.ok && result.refusal.reason === 'not-saved';
    if (isStuck && !wasStuck) {
      toasts.show({ ...NOT_SAVED, title: 'An exit could not be saved', isProblem: true });
    }
    if (!result.ok) return false;
    const fills = result.value.entries.map(({ trade }) => trade);
    const toast = fillsToast(fills.filter(wasOpenAt));
    if (toast) toasts.show(toast);
    listeners.forEach((listener) => listener(fills));
    return true;
  }

  /** A position can change while the provider is asked, and is then asked about afresh. */
  async function check(untilMs: number, pools?: readonly PoolRef[]): Promise<MarketFault | null> {
    const fault = await checks.run(armed(pools), untilMs);
    return fault ?? (checks.covers(armed(pools), untilMs) ? null : check(untilMs, pools));
  }

  async function settleUntil(untilMs: number): Promise<SettleFault | null> {
    checks.keepOnly(armed(), clock.now());
    for (;;) {
      const fault = await check(untilMs);
      if (fault || !isDue(untilMs)) return fault;
      const isSaved = await commit((book) =>
        checks.covers(armedIn(book), untilMs) ? withFound(book, untilMs) : { book, entries: [] }
      );
      if (!isSaved) return 'not-saved';
    }
  }

  async function settle(): Promise<SettleFault | null> {
    startedAtMs = clock.now();
    if (armed().length === 0) {
      checks.keepOnly([], startedAtMs);
      return null;
    }
    // Callers that arrive during one settlement share the next.
    return (waiting ??= queue(() => {
      waiting = null;
      return settleUntil(clock.now());
    }));
  }

  return {
    settle,

    async settlePools(pools) {
      const untilMs = clock.now();
      return (await check(untilMs, pools)) ?? (isDue(untilMs, pools) ? settle() : null);
    },

    async settleWithoutWaiting(pool) {
      if (armed().length === 0) return true;
      const untilMs = clock.now();
      await Promise.race([Promise.all([checks.run(armed([pool]), untilMs), settle()]), delay(0)]);
      return isDue(untilMs, [pool]) ? commit((book) => withFound(book, untilMs)) : true;
    },

    isSettledUntil: (atMs) => checks.covers(armed(), atMs) && !isDue(atMs),

    onFill(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    resume() {
      openSinceMs = clock.now();
      // The screen draws first.
      void (armed().length > 0 ? delay(0).then(settle) : settle());
    },

    settleIfDue() {
      if (Math.abs(clock.now() - startedAtMs) >= QUOTE_POLL_MS) void settle();
    },
  };
}
