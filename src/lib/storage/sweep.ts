import type { Root } from '@/lib/storage/format';
import { appKeys, generationOf, pageKey, ROOT_KEY } from '@/lib/storage/keys';
import type { SafeDisk } from '@/lib/storage/safeDisk';

export async function sweep(
  disk: SafeDisk,
  isDoomed: (key: string) => boolean,
  orphanKeys: string[] = []
): Promise<void> {
  const listed = (await appKeys(disk)).filter(isDoomed);
  const unlisted = [...new Set([...orphanKeys, ...(await disk.unlistedKeys())])].filter(isDoomed);
  if (listed.length + unlisted.length > 0) await disk.purge(listed, unlisted);
}

/** Removes what a Reset or an import left behind. */
export function sweepOtherGenerations(disk: SafeDisk, { book, orphanKeys }: Root): Promise<void> {
  const isOther = (key: string): boolean =>
    (generationOf(key) ?? book.generation) !== book.generation;
  return sweep(disk, isOther, orphanKeys ?? []);
}

/** The root goes last: while it is there, a launch knows that the work is unfinished. */
export async function sweepEverything(disk: SafeDisk, orphanKeys: string[]): Promise<void> {
  await sweep(disk, (key) => key !== ROOT_KEY, orphanKeys);
  await sweep(disk, () => true);
}

/** The keys of a record that iOS may hold without listing them. */
export async function orphanKeysOf(disk: SafeDisk, root: Root | null): Promise<string[]> {
  const listed = new Set(await disk.storedKeys());
  // Release 1.0.1 kept no journal, so every page is a candidate, the half-written next one too.
  const pages = root
    ? Array.from({ length: root.pageCount + 1 }, (_, page) => pageKey(root.book.generation, page))
    : [];
  const candidates = [...pages, ...(await disk.unlistedKeys()), ...(await appKeys(disk))];
  return [
    ...new Set([...(root?.orphanKeys ?? []), ...candidates.filter((key) => !listed.has(key))]),
  ];
}

/** Later than the record's, and than any that an import which was cut short has used. */
export async function nextGeneration(disk: SafeDisk, root: Root | null): Promise<number> {
  const keys = [...(await appKeys(disk)), ...(await disk.unlistedKeys())];
  const latest = root?.book.generation ?? 0;
  return 1 + keys.reduce((highest, key) => Math.max(highest, generationOf(key) ?? 0), latest);
}
