import type { Disk } from '@/lib/device/ports';
import { ignoreDiskError, withDiskErrors } from '@/lib/storage/diskError';
import { guardIndex, IndexHeldError } from '@/lib/storage/indexGuard';
import { appKeys, isCopied, isDispensable, ROOT_KEY } from '@/lib/storage/keys';

/**
 * The store and its second copy as one disk, on which a failed read costs nothing. A value is
 * written to the store first, and removed from the copy first. It rejects only with a DiskError.
 */
export interface SafeDisk extends Disk {
  /** The keys of the store alone. */
  storedKeys(): Promise<string[]>;
  unlistedKeys(): Promise<string[]>;
  purge(listed: string[], unlisted: string[]): Promise<void>;
  /** The copy of a damaged value, if `decode` accepts it. The next write puts it back. */
  restore<Value>(key: string, decode: (text: string) => Value | null): Promise<Value | null>;
  /** Stops waiting for the values that neither place can give. */
  giveUpLost(): Promise<void>;
  copyRoot(text: string): Promise<void>;
  /** Leaves the root in the store alone, so that the record cannot come back once it is ended. */
  uncopyRoot(): Promise<void>;
  /** The keys that only one of the two places holds. */
  unevenKeys(): Promise<string[]>;
  even(key: string): Promise<void>;
}

export function createSafeDisk(disk: Disk, secondCopy?: Disk): SafeDisk {
  const store = guardIndex(withDiskErrors(disk));
  const copy = secondCopy && withDiskErrors(secondCopy);
  const toPutBack = new Set<string>();

  const fromCopy = async (key: string): Promise<string | null> =>
    copy && isCopied(key) ? copy.getItem(key) : null;
  const fromCopyIfReadable = (key: string): Promise<string | null> =>
    fromCopy(key).catch(ignoreDiskError);

  async function toCopy(key: string, value: string): Promise<void> {
    if (!copy || !isCopied(key)) return;
    // An earlier root is still a true record. An earlier page may be one that was never committed.
    await copy
      .setItem(key, value)
      .catch(() => (key === ROOT_KEY ? undefined : copy.multiRemove([key])))
      .catch(ignoreDiskError);
  }

  async function putBack(key: string): Promise<void> {
    const text = await fromCopy(key);
    if (text !== null) await store.setItem(key, text);
    toPutBack.delete(key);
  }

  async function mend(): Promise<void> {
    for (const key of store.lostKeys()) {
      if ((await fromCopyIfReadable(key)) === null) continue;
      store.giveUp(key);
      toPutBack.add(key);
    }
    try {
      for (const key of toPutBack) await putBack(key);
    } catch (error) {
      // The copy goes on serving them.
      ignoreDiskError(error);
    }
  }

  async function getItem(key: string): Promise<string | null> {
    let text: string | null;
    try {
      text = await store.getItem(key);
    } catch (error) {
      if (isDispensable(key)) store.giveUp(key);
      // The copy's root may be a trade behind the one that is only out of reach.
      const copied = key === ROOT_KEY ? null : await fromCopyIfReadable(key);
      if (copied === null) throw error;
      return copied;
    }
    if (text === null && (text = await fromCopy(key)) !== null) toPutBack.add(key);
    return text;
  }

  async function beforeRemoving(keys: readonly string[]): Promise<void> {
    await copy?.multiRemove(keys.filter(isCopied));
    await mend();
  }

  return {
    getItem,
    storedKeys: () => appKeys(store),
    unlistedKeys: store.unlistedKeys,
    getAllKeys: async () => [
      ...new Set([...(await store.getAllKeys()), ...((await copy?.getAllKeys()) ?? [])]),
    ],

    async setItem(key, value) {
      await mend();
      try {
        await store.setItem(key, value);
      } catch (error) {
        if (!(error instanceof IndexHeldError && copy && isCopied(key))) throw error;
        // The store takes no new key until the next launch, which puts this one back.
        return copy.setItem(key, value);
      }
      toPutBack.delete(key);
      await toCopy(key, value);
    },

    multiRemove: (keys) => beforeRemoving(keys).then(() => store.multiRemove(keys)),
    purge: (listed, unlisted) => beforeRemoving(listed).then(() => store.purge(listed, unlisted)),

    async restore(key, decode) {
      const text = await fromCopyIfReadable(key);
      const value = text === null ? null : decode(text);
      if (value !== null) toPutBack.add(key);
      return value;
    },

    giveUpLost: () => mend().then(() => store.lostKeys().forEach(store.giveUp)),
    copyRoot: (text) => toCopy(ROOT_KEY, text),

    async uncopyRoot() {
      if (toPutBack.has(ROOT_KEY)) await putBack(ROOT_KEY);
      await copy?.multiRemove([ROOT_KEY]);
    },

    async unevenKeys() {
      if (!copy) return [];
      const [stored, copied] = [new Set(await appKeys(store)), new Set(await appKeys(copy))];
      // Putting back comes first, since a read that fails afterwards would hold it up.
      return [...copied, ...stored].filter(
        (key) => isCopied(key) && stored.has(key) !== copied.has(key)
      );
    },

    async even(key) {
      const text = await getItem(key);
      if (toPutBack.has(key)) await mend();
      else if (text !== null && key !== ROOT_KEY) await toCopy(key, text);
    },
  };
}
