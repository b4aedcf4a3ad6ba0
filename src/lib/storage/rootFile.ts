import { DiskError, ignoreDiskError } from '@/lib/storage/diskError';
import { decodedRoot, encoded, type Root, type RootProblem } from '@/lib/storage/format';
import { generationOf, ROOT_KEY } from '@/lib/storage/keys';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import { createSpaceReserve, needsOf } from '@/lib/storage/spaceReserve';

export type Stored =
  | { phase: 'gate'; root: null; erasingKeys: string[] | null }
  | { phase: 'ready'; root: Root }
  | { phase: 'recovery'; root: null; problem: RootProblem };

/** The room that a write must leave behind. */
export type Leaving = 'nothing' | 'closing' | 'partialSells';

export const EMPTY = { phase: 'gate', root: null, erasingKeys: null } satisfies Stored;
const inRecovery = (problem: RootProblem): Stored => ({ phase: 'recovery', root: null, problem });

/** The one value whose write makes a change take effect, and the room that is held for it. */
export interface RootFile {
  /** Writes nothing. An unchanged root is not parsed again, and comes back as the same object. */
  read(): Promise<Stored>;
  /** `first` writes the values that the root stands on. */
  write(root: Root, leaving: Leaving, first?: () => Promise<void>): Promise<Stored>;
  writeErasing(orphanKeys: string[]): Promise<Stored>;
  /** Changes the root in memory. The next write saves it. */
  amend(root: Root): Stored;
  /** Makes another write, and makes room for it if it fails. */
  beside(leaving: Leaving, write: () => Promise<void>): Promise<void>;
  /** Makes another write that, like a buy, must leave all the room for selling in place. */
  growBeside(write: () => Promise<void>): Promise<void>;
  /** Holds all the room that the root should have, or as much as fits. */
  refill(): Promise<void>;
  /** Brings the second copy's root up to date. */
  copy(): Promise<void>;
  isNearlyFull(): boolean;
}

interface Latest {
  text: string;
  stored: Stored;
}

function latestFrom(text: string): Latest {
  const root = decodedRoot(text);
  if (typeof root === 'string') return { text, stored: inRecovery(root) };
  if ('erasing' in root) return { text, stored: { ...EMPTY, erasingKeys: root.orphanKeys } };
  return { text, stored: { phase: 'ready', root } };
}

const isDamaged = ({ stored }: Latest): boolean =>
  stored.phase === 'recovery' && stored.problem === 'damaged';

export function createRootFile(disk: SafeDisk): RootFile {
  const reserve = createSpaceReserve(disk);
  let latest: Latest | null = null;

  async function orItsCopy(found: Latest): Promise<Latest> {
    if (!isDamaged(found)) return found;
    const restored = await disk.restore(ROOT_KEY, (text) => {
      const copied = latestFrom(text);
      return copied.stored.root ? copied : null;
    });
    return restored ?? found;
  }

  async function read(): Promise<Stored> {
    const text = await disk.getItem(ROOT_KEY);
    if (latest?.text === text) return latest.stored;
    reserve.forget();
    latest = text === null ? null : await orItsCopy(latestFrom(text));
    if (latest) return latest.stored;
    const hasHistory = (await disk.storedKeys()).some((key) => generationOf(key) !== null);
    return hasHistory ? inRecovery('damaged') : EMPTY;
  }

  const blocksFor = (purpose: Leaving | 'warning'): number =>
    latest?.stored.root ? needsOf(latest.text, latest.stored.root)[purpose] : 0;

  return {
    read: async () => (await read().catch(ignoreDiskError)) ?? inRecovery('unreadable'),
    refill: () => reserve.refill(blocksFor('warning')),
    isNearlyFull: () => Boolean(latest?.stored.root) && reserve.isShort(),

    async write(root, leaving, first) {
      const text = encoded(root);
      const needs = needsOf(text, root);
      const isGrowth = leaving === 'partialSells';
      if (isGrowth && needs.isRootFull) throw new DiskError('The root is full');
      await reserve.withRoom(needs[leaving], async () => {
        await first?.();
        await disk.setItem(ROOT_KEY, text);
      });
      latest = { text, stored: { phase: 'ready', root } };
      if (isGrowth) await reserve.refill(needs.warning);
      return latest.stored;
    },

    async writeErasing(orphanKeys) {
      const text = encoded({ erasing: true, orphanKeys });
      await reserve.withRoom(0, () => disk.setItem(ROOT_KEY, text));
      reserve.forget();
      latest = null;
      return { ...EMPTY, erasingKeys: orphanKeys };
    },

    amend(root) {
      const stored: Stored = { phase: 'ready', root };
      latest &&= { text: latest.text, stored };
      return stored;
    },

    async beside(leaving, write) {
      const hasFailed = (await write().catch(ignoreDiskError)) === null;
      if (hasFailed) await reserve.withRoom(blocksFor(leaving), write);
    },

    growBeside: (write) => reserve.withRoom(blocksFor('partialSells'), write),

    copy: async () => (latest?.stored.root ? disk.copyRoot(latest.text) : undefined),
  };
}
