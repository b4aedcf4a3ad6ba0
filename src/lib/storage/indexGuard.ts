import type { Disk } from '@/lib/device/ports';
import { createQueue } from '@/lib/queue';
import { DiskError, ignoreDiskError } from '@/lib/storage/diskError';
import { encoded } from '@/lib/storage/format';
import { JOURNAL_KEY } from '@/lib/storage/keys';

/** Few enough that iOS keeps the journal inside its index, and so saves both at once. */
const JOURNAL_LENGTH = 16;

/** Saving the index now would lose a value. */
export class IndexHeldError extends DiskError {}

/**
 * iOS keeps each value in a file, and lists the files in an index that it saves whenever a key is
 * added or removed. A failed read drops the key from that index, and a kill can leave a new file
 * out of it. The guard saves no index that lacks a value, and journals the files that may be left out.
 */
export interface IndexGuard extends Disk {
  /** Keys whose read failed. While there are any, no key can be added or removed. */
  lostKeys(): string[];
  /** Lets the index be saved without this key. */
  giveUp(key: string): void;
  /** Keys that may have a file without being listed. */
  unlistedKeys(): Promise<string[]>;
  /** Removes the listed keys, and the files of the unlisted ones. */
  purge(listed: string[], unlisted: string[]): Promise<void>;
}

export function guardIndex(disk: Disk): IndexGuard {
  if (disk.hasFragileIndex) return fragileIndexGuard(disk);
  return {
    ...disk,
    lostKeys: () => [],
    giveUp() {},
    unlistedKeys: async () => [],
    purge: (listed) => disk.multiRemove(listed),
  };
}

function fragileIndexGuard(disk: Disk): IndexGuard {
  // One call at a time, so that no read can fail between a check and the write that it allowed.
  const queue = createQueue();
  const lost = new Set<string>();
  const suspects = new Set<string>();
  let listed: Set<string> | null = null;
  let hasNewSuspect = false;

  async function listing(): Promise<Set<string>> {
    if (listed) return listed;
    const keys = new Set(await disk.getAllKeys());
    for (const key of (await disk.getItem(JOURNAL_KEY))?.split('\n') ?? [])
      if (!keys.has(key)) suspects.add(key);
    return (listed = keys);
  }

  function suspect(key: string): void {
    suspects.delete(key);
    suspects.add(key);
    hasNewSuspect = true;
  }

  function assertNotHeld(): void {
    if (lost.size > 0) throw new IndexHeldError('A value could not be read');
  }

  async function saveJournal(): Promise<void> {
    if (hasNewSuspect && suspects.size > 0)
      await disk.setItem(JOURNAL_KEY, [...suspects].slice(-JOURNAL_LENGTH).join('\n'));
    hasNewSuspect = false;
  }

  async function remove(keys: readonly string[]): Promise<void> {
    const known = await listing();
    assertNotHeld();
    // On a full disk, only the removal makes room for the journal.
    await saveJournal().catch(ignoreDiskError);
    for (const key of keys) known.delete(key);
    await disk.multiRemove(keys);
  }

  async function add(key: string, value: string): Promise<void> {
    assertNotHeld();
    suspect(key);
    await saveJournal();
    await disk.setItem(key, value).catch(async (error: unknown) => {
      // Otherwise the next index would list a value that was reported as not saved.
      await disk.multiRemove([key]).catch(ignoreDiskError);
      throw error;
    });
    suspects.delete(key);
    listed?.add(key);
  }

  function giveUp(key: string): void {
    if (lost.delete(key)) suspect(key);
  }

  return {
    getAllKeys: disk.getAllKeys,
    lostKeys: () => [...lost],
    giveUp,

    getItem: (key) =>
      queue(async () => {
        // iOS would now call it missing.
        if (lost.has(key)) throw new DiskError('The value could not be read');
        return disk.getItem(key).catch((error: unknown) => {
          lost.add(key);
          listed?.delete(key);
          throw error;
        });
      }),

    setItem: (key, value) =>
      queue(async () => {
        giveUp(key);
        await ((await listing()).has(key) ? disk.setItem(key, value) : add(key, value));
      }),

    multiRemove: (keys) =>
      queue(async () => {
        keys.forEach(giveUp);
        if (keys.length > 0) await remove(keys);
      }),

    unlistedKeys: () => queue(listing).then(() => [...lost, ...suspects]),

    purge: (listedKeys, unlistedKeys) =>
      queue(async () => {
        await listing();
        for (const key of [...listedKeys, ...unlistedKeys]) {
          lost.delete(key);
          suspects.delete(key);
        }
        await remove(listedKeys);
        // Writing a key again lists it, so that its file can be removed.
        for (const key of unlistedKeys) {
          await disk.setItem(key, encoded({}));
          await disk.multiRemove([key]);
        }
      }),
  };
}
