import type { Disk } from '@/lib/device/ports';

const PREFIX = 'memesim:';

export const ROOT_KEY = `${PREFIX}root`;
export const RESERVE_KEY = `${PREFIX}reserve`;
export const QUOTES_KEY = `${PREFIX}cache:quotes`;
export const LISTS_KEY = `${PREFIX}cache:lists`;
export const PAGES_PREFIX = `${PREFIX}history:`;

export const resetPrefix = (resets: number): string => `${PAGES_PREFIX}${resets}:`;
export const pageKey = (resets: number, page: number): string => resetPrefix(resets) + page;

/** In a browser the origin may hold other apps' keys too. */
export async function appKeys(disk: Disk): Promise<string[]> {
  return (await disk.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}
