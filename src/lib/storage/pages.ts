import { assert } from '@/lib/assert';
import { ignoreDiskError } from '@/lib/storage/diskError';
import {
  decoded,
  encoded,
  PAGE_SIZE,
  pageSchema,
  sequenceOf,
  soundEntries,
  subjectOf,
  timeOf,
  type EntriesById,
  type Root,
} from '@/lib/storage/format';
import { pageKey } from '@/lib/storage/keys';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import type { Book, Entry } from '@/types/book';

export interface Page {
  index: number;
  /** Oldest first. */
  entries: Entry[];
  /** Infinity where the page could not say. */
  olderUntilMs: number | null;
  /** Some or all of its entries are missing. */
  isDamaged: boolean;
}

const byId = (entries: Entry[]): EntriesById =>
  Object.fromEntries(entries.map((entry) => [subjectOf(entry).id, entry]));

const pageOf = (index: number, entries: Entry[], olderUntilMs: number | null): Page => ({
  index,
  entries,
  olderUntilMs,
  isDamaged: entries.length < PAGE_SIZE,
});

export const pageText = ({ olderUntilMs, entries }: Page): string =>
  encoded({ olderUntilMs, entries: byId(entries) });

export const emptyRoot = (book: Book): Root => ({
  book,
  recent: {},
  pageCount: 0,
  olderUntilMs: null,
  lostPages: 0,
  roundCount: 0,
  orphanKeys: null,
});

/** The root that ends with these entries, and the pages that they fill. Null is a lost entry. */
export function appended(
  before: Root,
  book: Book,
  entries: readonly (Entry | null)[]
): { root: Root; pages: Page[] } {
  const pages: Page[] = [];
  let { pageCount, olderUntilMs } = before;
  let recent = Object.values(before.recent);
  let sequence = book.counts.entries - entries.length;
  for (const entry of entries) {
    if (sequence === (pageCount + 1) * PAGE_SIZE) {
      pages.push(pageOf(pageCount, recent, olderUntilMs));
      if (recent.length > 0)
        olderUntilMs = Math.max(olderUntilMs ?? -Infinity, ...recent.map(timeOf));
      pageCount += 1;
      recent = [];
    }
    assert(!entry || sequenceOf(entry) === sequence, 'an id ends with its place in the history');
    if (entry) recent.push(entry);
    sequence += 1;
  }
  return { root: { ...before, book, recent: byId(recent), pageCount, olderUntilMs }, pages };
}

/** The root's own entries are the last page. */
export function lastPage({ book, recent, pageCount, olderUntilMs }: Root): Page {
  const entries = Object.values(recent);
  const isDamaged = pageCount * PAGE_SIZE + entries.length < book.counts.entries;
  return { index: pageCount, entries, olderUntilMs, isDamaged };
}

export async function readPage(disk: SafeDisk, root: Root, index: number): Promise<Page> {
  if (index === root.pageCount) return lastPage(root);
  function pageIn(text: string | null): Page {
    const stored = decoded(text, pageSchema);
    return stored
      ? pageOf(index, soundEntries(stored.entries, index), stored.olderUntilMs)
      : pageOf(index, [], Infinity);
  }

  const key = pageKey(root.book.generation, index);
  const page = pageIn(await disk.getItem(key).catch(ignoreDiskError));
  if (!page.isDamaged) return page;
  const fuller = await disk.restore(key, (text) => {
    const copied = pageIn(text);
    return copied.entries.length > page.entries.length ? copied : null;
  });
  return fuller ?? page;
}
