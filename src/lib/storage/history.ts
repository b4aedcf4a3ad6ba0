import { createYielder } from '@/lib/delay';
import type { Disk } from '@/lib/device/ports';
import { tokenKey } from '@/lib/market/identity';
import {
  entriesSchema,
  resetCount,
  jsonOf,
  PAGE_SIZE,
  pageCountOf,
  pageSchema,
  subjectOf,
  timeOf,
  type Root,
} from '@/lib/storage/format';
import { pageKey } from '@/lib/storage/keys';
import { upgraded } from '@/lib/storage/upgrade';
import { isTradeEntry, type Entry } from '@/types/book';
import type { PoolRef } from '@/types/market';

export interface Page {
  /** Oldest first. */
  entries: Entry[];
  olderUntilMs: number | null;
}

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
  damagedPages: number;
  next: number | null;
}

/**
 * Null for a page that is missing or damaged. The root's own entries are the last page. A page that
 * lacks `mention` comes back empty, which spares validating it.
 */
export async function readPage(
  disk: Disk,
  root: Root,
  index: number,
  mention?: RegExp
): Promise<Page | null> {
  if (index === pageCountOf(root))
    return { entries: Object.values(root.recent), olderUntilMs: root.olderUntilMs };
  const text = await disk.getItem(pageKey(resetCount(root.book), index)).catch(() => null);
  const page = pageSchema.safeParse(upgraded(jsonOf(text))).data;
  if (!page || text === null) return null;
  if (mention && !mention.test(text)) return { ...page, entries: [] };
  const entries = Object.values(entriesSchema.safeParse(page.entries).data ?? {});
  return entries.length === PAGE_SIZE ? { ...page, entries } : null;
}

export async function readEntry(disk: Disk, root: Root, sequence: number): Promise<Entry | null> {
  const page = await readPage(disk, root, Math.floor(sequence / PAGE_SIZE));
  return page?.entries[sequence % PAGE_SIZE] ?? null;
}

/** Walks back from the newest entry, reading no more pages than the query needs. */
export async function readHistorySlice(
  disk: Disk,
  root: Root,
  query: HistoryQuery
): Promise<HistorySlice> {
  const {
    token,
    sinceMs,
    tradesOnly,
    atLeast = Infinity,
    from = pageCountOf(root),
    signal,
  } = query;
  const wantedToken = token && tokenKey(token);
  // An address holds only letters and digits, so it is its own pattern.
  const mention = token && new RegExp(token.tokenAddress, 'i');
  const isWanted = (entry: Entry): boolean =>
    (!tradesOnly || isTradeEntry(entry)) &&
    (!wantedToken || tokenKey(subjectOf(entry)) === wantedToken) &&
    (sinceMs === undefined || timeOf(entry) >= sinceMs);

  const yieldToScreen = createYielder();
  const slice: HistorySlice = { entries: [], damagedPages: 0, next: from };
  while (slice.next !== null && slice.entries.length < atLeast && !signal?.aborted) {
    const page = await readPage(disk, root, slice.next, mention);
    if (page) slice.entries.push(...page.entries.filter(isWanted).reverse());
    else slice.damagedPages += 1;
    const restIsTooOld =
      page && sinceMs !== undefined && (page.olderUntilMs ?? -Infinity) < sinceMs;
    slice.next = slice.next === 0 || restIsTooOld ? null : slice.next - 1;
    await yieldToScreen();
  }
  return slice;
}
