import { uniqueBy } from '@/lib/collections';
import { createYielder } from '@/lib/delay';
import { poolRefOf, tokenKey } from '@/lib/market/identity';
import { PAGE_SIZE, sequenceOf, subjectOf, timeOf, type Root } from '@/lib/storage/format';
import { readPage } from '@/lib/storage/pages';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import { PART_PAGES, type TokenIndex } from '@/lib/storage/tokenIndex';
import { isTradeEntry, type Entry } from '@/types/book';
import type { PoolRef } from '@/types/market';

export interface HistoryQuery {
  token?: PoolRef;
  sinceMs?: number;
  tradesOnly?: boolean;
  /** Reading stops at the end of the page that brings this many. */
  atLeast?: number;
  /** The `next` of an earlier slice. */
  from?: number;
  signal?: AbortSignal;
}

export interface HistorySlice {
  /** Newest first, by sequence. */
  entries: Entry[];
  /** How many pages lack some or all of their entries. */
  damagedPages: number;
  next: number | null;
}

export interface HistoryStep {
  /** Oldest first. */
  entries: Entry[];
  damagedPages: number;
  nextSequence: number;
}

/** Reads the history that a root stands on. */
export interface History {
  /** Walks back from the newest entry, reading no more pages than the query needs. */
  slice(root: Root, query: HistoryQuery): Promise<HistorySlice>;
  /** Walks on to the newest entry, a page at a step. */
  forward(root: Root, fromSequence?: number, signal?: AbortSignal): AsyncIterable<HistoryStep>;
  entry(root: Root, sequence: number): Promise<Entry | null>;
  /** Every token ever traded, the latest first. */
  tokens(root: Root, signal?: AbortSignal): Promise<PoolRef[]>;
}

const pageAt = (root: Root, sequence: number): number =>
  Math.min(Math.floor(sequence / PAGE_SIZE), root.pageCount);

export function createHistory(disk: SafeDisk, index: TokenIndex): History {
  /** The latest page up to `from` that may hold the token since that time. */
  async function pageWith(
    root: Root,
    token: string,
    from: number,
    { sinceMs = -Infinity, signal }: HistoryQuery
  ): Promise<number | null> {
    for (let number = Math.floor(from / PART_PAGES); number >= 0; number -= 1) {
      const { tokens, damagedPages, olderUntilMs } = await index.part(root, number);
      const pages = [...(tokens[token]?.pages ?? []), ...damagedPages];
      const latest = Math.max(...pages.filter((page) => page <= from));
      if (latest >= 0) return latest;
      if ((olderUntilMs ?? Infinity) < sinceMs || signal?.aborted) break;
    }
    return null;
  }

  return {
    async slice(root, query) {
      const { sinceMs, tradesOnly, atLeast = Infinity, from = root.pageCount, signal } = query;
      const token = query.token && tokenKey(query.token);
      const isWanted = (entry: Entry): boolean =>
        (!tradesOnly || isTradeEntry(entry)) &&
        (!token || tokenKey(subjectOf(entry)) === token) &&
        (sinceMs === undefined || timeOf(entry) >= sinceMs);

      const yieldToScreen = createYielder();
      const entries: Entry[] = [];
      let damagedPages = from === root.pageCount && sinceMs === undefined ? root.lostPages : 0;
      let next: number | null = from;
      while (next !== null && entries.length < atLeast && !signal?.aborted) {
        if (token && next < root.pageCount) next = await pageWith(root, token, next, query);
        if (next === null) break;
        const page = await readPage(disk, root, next);
        entries.push(...page.entries.filter(isWanted).reverse());
        if (page.isDamaged) damagedPages += 1;
        const restIsTooOld = sinceMs !== undefined && (page.olderUntilMs ?? Infinity) < sinceMs;
        next = next === 0 || restIsTooOld ? null : next - 1;
        await yieldToScreen();
      }
      return { entries, damagedPages, next };
    },

    async *forward(root, fromSequence = 0, signal) {
      const yieldToScreen = createYielder();
      let lostPages = fromSequence === 0 ? root.lostPages : 0;
      for (let at = pageAt(root, fromSequence); at <= root.pageCount; at += 1) {
        if (signal?.aborted) return;
        const page = await readPage(disk, root, at);
        const entries = page.entries.filter((entry) => sequenceOf(entry) >= fromSequence);
        const nextSequence = Math.min((at + 1) * PAGE_SIZE, root.book.counts.entries);
        // A gap before `fromSequence` was reported by the walk that got that far.
        const hasGap = entries.length < nextSequence - Math.max(fromSequence, at * PAGE_SIZE);
        yield { entries, damagedPages: lostPages + Number(hasGap), nextSequence };
        lostPages = 0;
        await yieldToScreen();
      }
    },

    async entry(root, sequence) {
      const { entries } = await readPage(disk, root, pageAt(root, sequence));
      return entries.find((entry) => sequenceOf(entry) === sequence) ?? null;
    },

    async tokens(root, signal) {
      const yieldToScreen = createYielder();
      const recent = Object.values(root.recent).filter(isTradeEntry);
      const pools = recent.map(({ trade }) => poolRefOf(trade)).reverse();
      const partCount = Math.ceil(root.pageCount / PART_PAGES);
      for (let number = partCount - 1; number >= 0 && !signal?.aborted; number -= 1) {
        const { tokens } = await index.part(root, number);
        for (const { pool } of Object.values(tokens).reverse()) if (pool) pools.push(pool);
        await yieldToScreen();
      }
      return uniqueBy(pools, tokenKey);
    },
  };
}
