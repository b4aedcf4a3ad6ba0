import type * as z from 'zod/mini';

import type { Root } from '@/lib/storage/format';
import { isDispensable, sideKey } from '@/lib/storage/keys';
import type { RootFile } from '@/lib/storage/rootFile';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import { readSideValue, valueText } from '@/lib/storage/sideValues';
import { SUPERSEDED, type RecordQueue, type Saved } from '@/stores/recordQueue';

/**
 * Named JSON values beside the record, which Reset, Erase and import end with it. One whose name
 * starts with `cache:` may vanish at any time.
 */
export interface SideValues {
  /** Null for one that is missing or damaged. Rejects if the disk fails, unless it is a cache. */
  read<Value>(root: Root, name: string, schema: z.ZodMiniType<Value>): Promise<Value | null>;
  /** True for a damaged one too. Rejects if the disk fails. */
  has(root: Root, name: string): Promise<boolean>;
  /** `onlyIf` is asked in the write's own turn, so no other tab comes between. False is `superseded`. */
  write(root: Root, name: string, value: unknown, onlyIf?: () => Promise<boolean>): Promise<Saved>;
  remove(root: Root, name: string): Promise<Saved>;
}

export function createSideValues(
  disk: SafeDisk,
  rootFile: RootFile,
  queue: RecordQueue
): SideValues {
  return {
    read: (root, name, schema) => readSideValue(disk, root, name, schema),
    has: async (root, name) => (await disk.getItem(sideKey(root.book.generation, name))) !== null,

    async write(root, name, value, onlyIf) {
      const key = sideKey(root.book.generation, name);
      const write = (): Promise<void> => disk.setItem(key, valueText(value));
      const saved = await queue.runFor(root, async () => {
        if (onlyIf && !(await onlyIf())) return false;
        await (isDispensable(key) ? write() : rootFile.growBeside(write));
        return true;
      });
      return saved.ok && !saved.value ? SUPERSEDED : saved;
    },

    remove: (root, name) =>
      queue.runFor(root, () => disk.multiRemove([sideKey(root.book.generation, name)])),
  };
}
