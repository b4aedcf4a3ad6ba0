import type { Disk } from '@/lib/device/ports';
import { encoded, resetCount, type Root } from '@/lib/storage/format';
import { appKeys, resetPrefix, PAGES_PREFIX, ROOT_KEY } from '@/lib/storage/keys';

async function sweep(
  disk: Disk,
  isDoomed: (key: string) => boolean,
  orphanKeys: string[]
): Promise<void> {
  const doomed = (await appKeys(disk)).filter(isDoomed);
  if (doomed.length > 0) await disk.multiRemove(doomed);
  // A kill can leave iOS with a file that its index lacks. Writing the key again lists it.
  for (const key of orphanKeys) {
    await disk.setItem(key, encoded({}));
    await disk.multiRemove([key]);
  }
}

/** Removes the history that a Reset left behind. */
export function sweepOldPages(disk: Disk, { book, orphanKeys }: Root): Promise<void> {
  const current = resetPrefix(resetCount(book));
  return sweep(disk, (key) => key.startsWith(PAGES_PREFIX) && !key.startsWith(current), orphanKeys);
}

/** The root goes last: while it is there, a launch knows that the work is unfinished. */
export async function sweepEverything(disk: Disk, orphanKeys: string[]): Promise<void> {
  await sweep(disk, (key) => key !== ROOT_KEY, orphanKeys);
  await sweep(disk, (key) => key === ROOT_KEY, []);
}
