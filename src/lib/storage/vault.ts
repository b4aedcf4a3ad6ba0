import { assert } from '@/lib/assert';
import { createYielder } from '@/lib/delay';
import { tokenKey } from '@/lib/market/identity';
import { assertSoundChange } from '@/lib/storage/checks';
import { ignoreDiskError } from '@/lib/storage/diskError';
import type { Root } from '@/lib/storage/format';
import {
  generationOf,
  LISTS_KEY,
  pageKey,
  QUOTES_KEY,
  RESERVE_KEY,
  roundKey,
} from '@/lib/storage/keys';
import { appended, emptyRoot, pageText } from '@/lib/storage/pages';
import { laidOut, type Replacement } from '@/lib/storage/replacement';
import { EMPTY, type Leaving, type RootFile, type Stored } from '@/lib/storage/rootFile';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import { valueText } from '@/lib/storage/sideValues';
import type { WritePriority } from '@/lib/storage/spaceReserve';
import {
  nextGeneration,
  orphanKeysOf,
  sweep,
  sweepEverything,
  sweepOtherGenerations,
} from '@/lib/storage/sweep';
import { resetBook } from '@/lib/trading/book';
import { isTradeEntry, type Book, type Change } from '@/types/book';
import { replayRoundSchema, type ReplayRound } from '@/types/replay';

/**
 * The changes to the record on disk. Each takes effect in one write of the root, and a method that
 * rejects has changed nothing. Callers run one method at a time.
 */
export interface Vault {
  create(book: Book): Promise<Stored>;
  commit(root: Root, change: Change, priority: WritePriority): Promise<Stored>;
  addRound(root: Root, round: ReplayRound): Promise<Stored>;
  reset(root: Root): Promise<Stored>;
  replace(root: Root | null, by: Replacement, onProgress: (share: number) => void): Promise<Stored>;
  erase(root: Root | null): Promise<Stored>;
  /** Clears what a Reset, an Erase or an import left behind. Safe to repeat. */
  tidy(stored: Stored): Promise<Stored>;
}

/** A user can make any number of partial sells, so those never take the room for closing. */
function leavingOf({ book, entries = [] }: Change, priority: WritePriority): Leaving {
  if (priority === 'growth') return 'partialSells';
  const isPartialSell = entries
    .filter(isTradeEntry)
    .some(({ trade }) => trade.trigger === 'manual' && tokenKey(trade) in book.positions);
  return isPartialSell ? 'closing' : 'nothing';
}

export function createVault(disk: SafeDisk, rootFile: RootFile): Vault {
  /** Puts a record of a later generation in the place of `before`. */
  async function switchTo(root: Root, before: Root | null, leaving: Leaving): Promise<Stored> {
    const orphanKeys = (await orphanKeysOf(disk, before)).filter(
      (key) => (generationOf(key) ?? Infinity) < root.book.generation
    );
    await disk.uncopyRoot();
    return rootFile.write({ ...root, orphanKeys }, leaving);
  }

  return {
    create: (book) => rootFile.write(emptyRoot(book), 'nothing', () => sweepEverything(disk, [])),

    async commit(before, change, priority) {
      assertSoundChange(change, before.book);
      const { root, pages } = appended(before, change.book, change.entries ?? []);
      return rootFile.write(root, leavingOf(change, priority), async () => {
        for (const page of pages)
          await disk.setItem(pageKey(root.book.generation, page.index), pageText(page));
      });
    },

    async addRound(root, round) {
      assert(replayRoundSchema.safeParse(round).success, 'a round fits the stored format');
      const after = { ...root, roundCount: root.roundCount + 1, lastRoundId: round.id };
      return rootFile.write(after, 'partialSells', () =>
        disk.setItem(roundKey(root.book.generation, root.roundCount), valueText(round))
      );
    },

    async reset(root) {
      const book = { ...resetBook(root.book), generation: await nextGeneration(disk, root) };
      return switchTo(emptyRoot(book), root, 'nothing');
    },

    async replace(before, replacement, onProgress) {
      const generation = await nextGeneration(disk, before);
      const book = { ...replacement.book(before?.book ?? null), generation };
      const { root, values } = laidOut(book, replacement);
      // An unreadable root would keep iOS from taking any new key.
      if (!before) await disk.giveUpLost();
      const yieldToScreen = createYielder();
      try {
        for (const [at, [key, text]] of values.entries()) {
          await rootFile.beside('nothing', () => disk.setItem(key, text()));
          onProgress((at + 1) / (values.length + 1));
          await yieldToScreen();
        }
        return await switchTo(root, before, 'closing');
      } catch (error) {
        await sweep(disk, (key) => generationOf(key) === generation).catch(ignoreDiskError);
        throw error;
      }
    },

    async erase(root) {
      const orphanKeys = [QUOTES_KEY, LISTS_KEY, RESERVE_KEY, ...(await orphanKeysOf(disk, root))];
      if (!root) await disk.giveUpLost();
      await disk.uncopyRoot();
      return rootFile.writeErasing(orphanKeys);
    },

    async tidy(stored) {
      if (stored.phase === 'gate' && stored.erasingKeys) {
        await sweepEverything(disk, stored.erasingKeys);
        return EMPTY;
      }
      if (!stored.root?.orphanKeys) return stored;
      await sweepOtherGenerations(disk, stored.root);
      // Until the next commit saves this, a launch only repeats the sweep.
      return rootFile.amend({ ...stored.root, orphanKeys: null });
    },
  };
}
