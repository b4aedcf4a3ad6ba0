import { createStore, type StoreApi } from 'zustand/vanilla';

import { chunksOf } from '@/lib/collections';
import { createYielder } from '@/lib/delay';
import type { Disk } from '@/lib/device/ports';
import { poolKey } from '@/lib/market/identity';
import { faultOf, type MarketFault } from '@/lib/market/marketData';
import { afterReply, boundedQuotes, type LastKnownQuotes } from '@/lib/quotes/lastKnown';
import { withSample } from '@/lib/quotes/samples';
import { quoteState, type QuoteState } from '@/lib/quotes/quoteState';
import { readQuotes, writeQuotes } from '@/lib/storage/caches';
import { pinnedPools } from '@/lib/trading/book';
import type { Clock } from '@/stores/clock';
import type { Connection } from '@/stores/connection';
import { samePortfolio, type RecordStore } from '@/stores/record';
import type { PoolRef, PricePoint, Quote } from '@/types/market';

const REQUESTS_AT_ONCE = 25;

export interface QuotesState {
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
  /** Asks the provider. Resolves to the fault of a request that failed, or to null. */
  refresh(pools: readonly PoolRef[], signal?: AbortSignal): Promise<MarketFault | null>;
  fault(): MarketFault | null;
  state(pool: PoolRef, nowMs: number): QuoteState;
  forget(): void;
}

interface Answer {
  key: string;
  request: number;
  quote?: Quote;
  fault: MarketFault | null;
}

export function createQuotes(
  disk: Disk,
  connection: Connection,
  record: RecordStore,
  clock: Clock
): Quotes {
  const store = createStore<QuotesState>(() => ({ held: {}, samples: {}, fault: null }));
  const save = record.cacheWriter(() => writeQuotes(disk, store.getState().held));
  // Replies can come out of order. The later request wins, for each pool and for the fault.
  const quotedBy = new Map<string, number>();
  let faultBy = 0;
  let requests = 0;

  function ask(pool: PoolRef): Promise<Answer> {
    const asked = { key: poolKey(pool), request: (requests += 1) };
    return connection.market.quote(pool.chainId, pool.pairAddress).then(
      (quote) => ({ ...asked, quote, fault: null }),
      (error: unknown) => ({ ...asked, fault: faultOf(error) })
    );
  }

  function bounded(held: LastKnownQuotes): LastKnownQuotes {
    const root = record.root();
    return root ? boundedQuotes(held, pinnedPools(root.book)) : held;
  }

  function takeIn(answers: Answer[]): void {
    const before = store.getState();
    const next = { ...before, held: { ...before.held }, samples: { ...before.samples } };
    for (const { key, request, quote, fault } of answers) {
      // Being offline is the connection's to say, so that it ends the moment the device reconnects.
      if (request > faultBy && fault !== 'offline') [faultBy, next.fault] = [request, fault];
      if (!quote || request < (quotedBy.get(key) ?? 0)) continue;
      quotedBy.set(key, request);
      const held = afterReply(next.held[key], quote);
      if (!held) continue;
      delete next.held[key];
      next.held[key] = held;
      next.samples[key] = withSample(next.samples[key], held);
    }
    if (answers.some(({ key }) => !before.held[key])) {
      next.held = bounded(next.held);
      for (const key of Object.keys(next.samples)) if (!next.held[key]) delete next.samples[key];
    }
    clock.tick();
    store.setState(next);
  }

  const fault = (): MarketFault | null =>
    connection.store.getState().online ? store.getState().fault : 'offline';

  return {
    store,
    fault,
    state: (pool, nowMs) => quoteState(store.getState().held[poolKey(pool)], fault(), nowMs),

    async load() {
      const isCurrent = samePortfolio(record);
      const stored = await readQuotes(disk);
      if (!isCurrent()) return;
      const { held } = store.getState();
      const newer = Object.entries(stored).filter(([key, { fetchedAt }]) => {
        const ours = held[key];
        return !ours || Date.parse(fetchedAt) > Date.parse(ours.fetchedAt);
      });
      store.setState({ held: bounded({ ...held, ...Object.fromEntries(newer) }) });
    },

    async refresh(pools, signal) {
      const isCurrent = samePortfolio(record);
      const yieldToScreen = createYielder();
      const answers: Answer[] = [];
      for (const batch of chunksOf(pools, REQUESTS_AT_ONCE)) {
        if (answers.length > 0) await yieldToScreen();
        if (signal?.aborted) break;
        const replies = await Promise.all(batch.map(ask));
        if (!isCurrent()) return null;
        takeIn(replies);
        answers.push(...replies);
      }
      if (answers.some(({ quote }) => quote)) save();
      return answers.find((answer) => answer.fault)?.fault ?? null;
    },

    forget() {
      quotedBy.clear();
      store.setState(store.getInitialState());
    },
  };
}
