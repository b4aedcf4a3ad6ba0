import { createStore, type StoreApi } from 'zustand/vanilla';

import { REQUESTS_AT_ONCE } from '@/constants/limits';
import { chunksOf } from '@/lib/collections';
import { createYielder } from '@/lib/delay';
import { isArmed } from '@/lib/exits/triggers';
import { poolKey, tokenKey } from '@/lib/market/identity';
import { faultOf, type MarketFault } from '@/lib/market/marketData';
import { offlineOr } from '@/lib/offline';
import { isClockBack, latestQuoteMs } from '@/lib/quotes/clockBack';
import { afterReply, boundedQuotes, merged, type LastKnownQuotes } from '@/lib/quotes/lastKnown';
import { quoteState, type QuoteState } from '@/lib/quotes/quoteState';
import { withSample } from '@/lib/quotes/samples';
import { savedQuotes, writeQuotes } from '@/lib/storage/caches';
import { pinnedPools } from '@/lib/trading/book';
import type { Clock } from '@/stores/clock';
import type { Connection } from '@/stores/connection';
import { samePortfolio, type RecordStore } from '@/stores/record';
import type { SettleFault, Settlement } from '@/stores/settlement';
import type { PoolRef, PricePoint, Quote } from '@/types/market';

interface QuotesState {
  held: LastKnownQuotes;
  /** The prices seen since launch, by pool key. */
  samples: Record<string, PricePoint[]>;
  /** How the latest request failed, if it did. */
  fault: MarketFault | null;
}

export interface Quotes {
  store: StoreApi<QuotesState>;
  /** Takes in stored quotes that are newer than those in memory. */
  load(): Promise<void>;
  /**
   * Asks the provider, and settles exits before its prices show. Resolves to what went wrong, or to
   * null. After `signal` aborts it sends no more requests.
   */
  refresh(pools: readonly PoolRef[], signal?: AbortSignal): Promise<SettleFault | null>;
  fault(): MarketFault | null;
  isClockBack(nowMs: number): boolean;
  state(pool: PoolRef, nowMs: number): QuoteState;
  /** A pool's quote as it is now, which later replies do not change. */
  shown(pool: PoolRef): { liquidityUsd: number | null; stateAt(nowMs: number): QuoteState };
  forget(): void;
}

interface Answer {
  pool: PoolRef;
  request: number;
  quote?: Quote;
  fault: MarketFault | null;
}

export function createQuotes(
  record: RecordStore,
  connection: Connection,
  clock: Clock,
  settlement: Settlement
): Quotes {
  const store = createStore<QuotesState>(() => ({ held: {}, samples: {}, fault: null }));
  // Replies can come out of order. The later request wins, for each pool and for the fault.
  const quotedBy = new Map<string, number>();
  let faultBy = 0;
  let requests = 0;
  let isLoaded = false;

  const clockEpoch = (): number => record.root()?.book.clockEpoch ?? 0;

  function isBack(nowMs: number, held = store.getState().held): boolean {
    const book = record.root()?.book;
    return book !== undefined && isClockBack(book, held, nowMs);
  }

  /** Nothing is evicted while the clock is back, as the latest quote may be the only sign of it. */
  function bounded(held: LastKnownQuotes): LastKnownQuotes {
    const root = record.root();
    return root && !isBack(clock.now(), held) ? boundedQuotes(held, pinnedPools(root.book)) : held;
  }

  async function load(): Promise<void> {
    const isCurrent = samePortfolio(record);
    const stored = await savedQuotes(record.disk);
    if (!stored || !isCurrent()) return;
    isLoaded = true;
    store.setState(({ held }) => ({ held: bounded(merged(held, stored, clockEpoch())) }));
  }

  // A cache that could not be read may hold the only price of a position.
  const save = record.cacheWriter(async () => {
    if (!isLoaded) await load();
    if (isLoaded) await writeQuotes(record.disk, store.getState().held);
  });

  function ask(pool: PoolRef): Promise<Answer> {
    const asked = { pool, request: (requests += 1) };
    return connection.market.quote(pool.chainId, pool.pairAddress).then(
      (quote) => ({ ...asked, quote, fault: null }),
      (error: unknown) => ({ ...asked, fault: faultOf(error) })
    );
  }

  /** A position whose exits could not be settled is given no later price. */
  function withheld(answer: Answer, fault: SettleFault): Answer {
    if (!answer.quote || !isArmed(record.root()?.book.positions[tokenKey(answer.pool)]))
      return answer;
    return { ...answer, quote: undefined, fault: fault === 'not-saved' ? null : fault };
  }

  function takeIn(answers: Answer[]): void {
    const before = store.getState();
    const next = { ...before, held: { ...before.held }, samples: { ...before.samples } };
    const atMs = Math.max(clock.now(), latestQuoteMs(before.held, clockEpoch()));
    const heard = { atMs, clockEpoch: clockEpoch() };
    const isPast = isBack(clock.now());
    for (const { pool, request, quote, fault } of answers) {
      const key = poolKey(pool);
      // Being offline is the connection's to say, so that it ends the moment the device reconnects.
      if (request > faultBy && fault !== 'offline') [faultBy, next.fault] = [request, fault];
      if (!quote || request < (quotedBy.get(key) ?? 0)) continue;
      quotedBy.set(key, request);
      // A clock set back must not bring back an old price to sell at.
      if (isPast && next.held[key]) continue;
      const held = afterReply(next.held[key], quote, heard);
      if (!held) continue;
      delete next.held[key];
      next.held[key] = held;
      next.samples[key] = withSample(next.samples[key], held);
    }
    if (answers.some(({ pool }) => !before.held[poolKey(pool)])) {
      next.held = bounded(next.held);
      for (const key of Object.keys(next.samples)) if (!next.held[key]) delete next.samples[key];
    }
    clock.tick();
    store.setState(next);
  }

  const fault = (): MarketFault | null =>
    offlineOr(store.getState().fault, connection.store.getState().online);

  return {
    store,
    load,
    fault,
    isClockBack: (nowMs) => isBack(nowMs),
    state: (pool, nowMs) =>
      quoteState(store.getState().held[poolKey(pool)], fault(), nowMs, isBack(nowMs)),

    shown(pool) {
      const [held, heldFault] = [store.getState().held[poolKey(pool)], fault()];
      return {
        liquidityUsd: held?.liquidityUsd ?? null,
        stateAt: (nowMs) => quoteState(held, heldFault, nowMs, isBack(nowMs)),
      };
    },

    async refresh(pools, signal) {
      const isCurrent = samePortfolio(record);
      const yieldToScreen = createYielder();
      let problem: SettleFault | null = null;
      let hasNews = false;
      for (const [index, batch] of chunksOf(pools, REQUESTS_AT_ONCE).entries()) {
        if (index > 0) await yieldToScreen();
        if (signal?.aborted) break;
        const replies = await Promise.all(batch.map(ask));
        const isAnswered = replies.some(({ quote }) => quote);
        const unsettled = isAnswered
          ? await (index === 0 ? settlement.settle() : settlement.settlePools(batch))
          : null;
        if (!isCurrent()) return null;
        takeIn(unsettled ? replies.map((reply) => withheld(reply, unsettled)) : replies);
        problem ??= replies.find((reply) => reply.fault)?.fault ?? unsettled;
        hasNews ||= isAnswered;
      }
      if (hasNews) save();
      return problem;
    },

    forget() {
      quotedBy.clear();
      isLoaded = false;
      store.setState(store.getInitialState());
    },
  };
}
