import type { Disk } from '@/lib/device/ports';

const PREFIX = 'memesim:';

export const ROOT_KEY = `${PREFIX}root`;
export const JOURNAL_KEY = `${PREFIX}journal`;
/** Format 1 kept its whole reserve under this key. Today's blocks add a number to it. */
export const RESERVE_KEY = `${PREFIX}reserve`;
export const QUOTES_KEY = `${PREFIX}cache:quotes`;
export const LISTS_KEY = `${PREFIX}cache:lists`;
export const PAGES_PREFIX = `${PREFIX}history:`;

export const pageKey = (generation: number, page: number): string =>
  `${PAGES_PREFIX}${generation}:${page}`;
export const roundKey = (generation: number, round: number): string =>
  `${PREFIX}round:${generation}:${round}`;
export const sideKey = (generation: number, name: string): string =>
  `${PREFIX}side:${generation}:${name}`;

/** Null for a key that outlives a Reset. */
export function generationOf(key: string): number | null {
  const match = /^memesim:(?:history|round|side):(\d+):/.exec(key);
  return match && Number(match[1]);
}

/** A value that can be fetched or worked out again. */
export const isDispensable = (key: string): boolean =>
  key === LISTS_KEY || /^memesim:side:\d+:cache:/.test(key);

/** A value that the second copy holds too. */
export const isCopied = (key: string): boolean =>
  key === ROOT_KEY || key === QUOTES_KEY || (generationOf(key) !== null && !isDispensable(key));

/** In a browser the origin may hold other apps' keys too. */
export async function appKeys(disk: Disk): Promise<string[]> {
  return (await disk.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}
