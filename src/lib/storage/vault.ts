import { assert } from '@/lib/assert';
import type { Disk } from '@/lib/device/ports';
import {
  decodedRoot,
  encoded,
  resetCount,
  PAGE_SIZE,
  pageCountOf,
  subjectOf,
  timeOf,
  type Root,
  type RootProblem,
} from '@/lib/storage/format';
import {
  appKeys,
  LISTS_KEY,
  pageKey,
  PAGES_PREFIX,
  QUOTES_KEY,
  RESERVE_KEY,
  ROOT_KEY,
} from '@/lib/storage/keys';
import { createSpaceReserve, type WritePriority } from '@/lib/storage/spaceReserve';
import { sweepEverything, sweepOldPages } from '@/lib/storage/sweep';
import { isBalanced, resetBook } from '@/lib/trading/book';
import { bookSchema, entrySchema, type Book, type Change } from '@/types/book';

export type Stored =
  | { phase: 'gate'; root: null; erasingKeys: string[] | null }
  | { phase: 'ready'; root: Root }
  | { phase: 'recovery'; root: null; problem: RootProblem };

/**
 * The record on disk. Each change takes effect in one write of the root, and a method that rejects
 * has changed nothing. Callers run one method at a time.
 */
export interface Vault {
  /** Writes nothing. An unchanged root is not parsed again, and comes back as the same object. */
  read(): Promise<Stored>;
  create(book: Book): Promise<Stored>;
  commit(root: Root, change: Change, priority: WritePriority): Promise<Stored>;
  reset(root: Root): Promise<Stored>;
  erase(root: Root | null): Promise<Stored>;
  /** Clears what a Reset or an Erase left behind. Safe to repeat. */
  tidy(stored: Stored): Promise<Stored>;
  saveCache(write: () => Promise<void>): Promise<void>;
}

const EMPTY = { phase: 'gate', root: null, erasingKeys: null } satisfies Stored;
const inRecovery = (problem: RootProblem): Stored => ({ phase: 'recovery', root: null, problem });

const nextPageKey = (root: Root): string => pageKey(resetCount(root.book), pageCountOf(root));
const emptyRoot = (book: Book, orphanKeys: string[]): Root => ({
  book,
  recent: {},
  olderUntilMs: null,
  orphanKeys,
});

function storedFrom(text: string): Stored {
  const decoded = decodedRoot(text);
  if (typeof decoded === 'string') return inRecovery(decoded);
  return 'erasing' in decoded
    ? { ...EMPTY, erasingKeys: decoded.orphanKeys }
    : { phase: 'ready', root: decoded };
}

export function createVault(disk: Disk): Vault {
  const reserve = createSpaceReserve(disk);
  let latest: { text: string; stored: Stored } | null = null;
  // iOS reports a value that it once failed to read as missing, until the app is restarted.
  let wasUnreadable = false;

  async function writeRoot(
    root: Root,
    priority: WritePriority,
    first?: () => Promise<void>
  ): Promise<Stored> {
    const text = encoded(root);
    await reserve.withRoom(priority, async () => {
      if (priority === 'growth') await reserve.reserveFor(text, root.book);
      await first?.();
      await disk.setItem(ROOT_KEY, text);
    });
    latest = { text, stored: { phase: 'ready', root } };
    return latest.stored;
  }

  async function writePage(root: Root): Promise<void> {
    // After a failed write, iOS believes that the key is already in its saved index.
    await disk.multiRemove([nextPageKey(root)]);
    await disk.setItem(
      nextPageKey(root),
      encoded({ olderUntilMs: root.olderUntilMs, entries: root.recent })
    );
  }

  /** The pages that iOS may hold without listing them: unreadable ones, and one half written. */
  async function orphanKeysOf(root: Root): Promise<string[]> {
    const listed = new Set(await appKeys(disk));
    const pages = Array.from({ length: pageCountOf(root) }, (_, index) =>
      pageKey(resetCount(root.book), index)
    );
    return [...root.orphanKeys, ...pages.filter((key) => !listed.has(key)), nextPageKey(root)];
  }

  return {
    async read() {
      try {
        const text = await disk.getItem(ROOT_KEY);
        if (wasUnreadable && text === null) return inRecovery('unreadable');
        wasUnreadable = false;
        if (latest?.text === text) return latest.stored;
        reserve.forgetReserve();
        latest = text === null ? null : { text, stored: storedFrom(text) };
        if (latest) return latest.stored;
        return (await appKeys(disk)).some((key) => key.startsWith(PAGES_PREFIX))
          ? inRecovery('damaged')
          : EMPTY;
      } catch {
        wasUnreadable = true;
        return inRecovery('unreadable');
      }
    },

    create: (book) => writeRoot(emptyRoot(book, []), 'routine', () => sweepEverything(disk, [])),

    async commit(root, { book, entries = [] }, priority) {
      // What could not be read back must never be written.
      assert(isBalanced(book), 'cash plus cost basis equals starting cash plus realized P&L');
      const fits =
        bookSchema.safeParse(book).success &&
        entries.every((entry) => entrySchema.safeParse(entry).success);
      assert(fits, 'every change fits the stored format');

      const fullRoots: Root[] = [];
      let next = root;
      for (const entry of entries) {
        const recent = Object.values(next.recent);
        if (recent.length === PAGE_SIZE) {
          fullRoots.push(next);
          const olderUntilMs = Math.max(next.olderUntilMs ?? -Infinity, ...recent.map(timeOf));
          next = { ...next, recent: {}, olderUntilMs };
        }
        const counts = { ...next.book.counts, entries: next.book.counts.entries + 1 };
        next = {
          ...next,
          book: { ...next.book, counts },
          recent: { ...next.recent, [subjectOf(entry).id]: entry },
        };
      }
      return writeRoot({ ...next, book }, priority, async () => {
        for (const full of fullRoots) await writePage(full);
      });
    },

    reset: async (root) =>
      writeRoot(emptyRoot(resetBook(root.book), await orphanKeysOf(root)), 'exit'),

    async erase(root) {
      const orphanKeys = [
        QUOTES_KEY,
        LISTS_KEY,
        RESERVE_KEY,
        ...(root ? await orphanKeysOf(root) : []),
      ];
      await reserve.withRoom('exit', () =>
        disk.setItem(ROOT_KEY, encoded({ erasing: true, orphanKeys }))
      );
      reserve.forgetReserve();
      latest = null;
      wasUnreadable = false;
      return { ...EMPTY, erasingKeys: orphanKeys };
    },

    async tidy(stored) {
      if (stored.phase === 'gate' && stored.erasingKeys) {
        await sweepEverything(disk, stored.erasingKeys);
        return EMPTY;
      }
      if (!stored.root?.orphanKeys.length) return stored;
      await sweepOldPages(disk, stored.root);
      // The next commit saves this. Until then a launch only repeats the sweep.
      const swept: Stored = { phase: 'ready', root: { ...stored.root, orphanKeys: [] } };
      latest &&= { text: latest.text, stored: swept };
      return swept;
    },

    saveCache: (write) => reserve.withRoom('routine', write),
  };
}
