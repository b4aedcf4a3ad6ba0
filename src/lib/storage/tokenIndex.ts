import * as z from 'zod/mini';

import { chunksOf } from '@/lib/collections';
import { createYielder } from '@/lib/delay';
import { poolRefOf, tokenKey } from '@/lib/market/identity';
import { createQueue } from '@/lib/queue';
import { subjectOf, type Root } from '@/lib/storage/format';
import { readPage, type Page } from '@/lib/storage/pages';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import { readSideValue } from '@/lib/storage/sideValues';
import { resetKey } from '@/lib/trading/book';
import { poolRefSchema } from '@/types/market';

/** The index is cut into parts of this many pages, so that no value grows with the history. */
export const PART_PAGES = 32;

const partSchema = z.object({
  /** The first page that it does not cover yet. */
  nextPage: z.int(),
  /** Of its first page. Null too where that page could not say. */
  olderUntilMs: z.nullable(z.number()),
  /** These may hold any token. */
  damagedPages: z.array(z.int()),
  /** By token key, latest traded last. A token that only hit the cap has no `pool`. */
  tokens: z.record(
    z.string(),
    z.object({ pool: z.optional(poolRefSchema), pages: z.array(z.int()) })
  ),
});
export type IndexPart = z.infer<typeof partSchema>;

export const partName = (part: number): string => `cache:tokens:${part}`;

const emptyPart = (part: number): IndexPart => ({
  nextPage: part * PART_PAGES,
  olderUntilMs: null,
  damagedPages: [],
  tokens: {},
});

function withPages(before: IndexPart, pages: Page[]): IndexPart {
  const part = { ...before, tokens: { ...before.tokens } };
  for (const { index, entries, olderUntilMs, isDamaged } of pages) {
    if (index % PART_PAGES === 0 && olderUntilMs !== Infinity) part.olderUntilMs = olderUntilMs;
    part.nextPage = Math.max(part.nextPage, index + 1);
    part.damagedPages = part.damagedPages.filter((damaged) => damaged !== index);
    if (isDamaged) part.damagedPages.push(index);
    for (const entry of entries) {
      const key = tokenKey(subjectOf(entry));
      const { pool, pages: seenOn = [] } = part.tokens[key] ?? {};
      if (entry.kind === 'trade') delete part.tokens[key];
      part.tokens[key] = {
        pool: entry.kind === 'trade' ? poolRefOf(entry.trade) : pool,
        pages: seenOn.includes(index) ? seenOn : [...seenOn, index],
      };
    }
  }
  return part;
}

/** The index of a whole history, given from its first page. */
export const indexParts = (pages: Page[]): IndexPart[] =>
  chunksOf(pages, PART_PAGES).map((chunk, part) => withPages(emptyPart(part), chunk));

/** Which pages hold which tokens. It is a cache, which readers extend and commits never touch. */
export interface TokenIndex {
  part(root: Root, part: number): Promise<IndexPart>;
  forget(): void;
}

export function createTokenIndex(
  disk: SafeDisk,
  save: (root: Root, name: string, part: IndexPart) => void
): TokenIndex {
  // Two readers never index the same pages twice.
  const queue = createQueue();
  const known = new Map<string, IndexPart>();

  async function upToDate(root: Root, number: number): Promise<IndexPart> {
    const id = `${resetKey(root.book)}/${number}`;
    const before =
      known.get(id) ??
      (await readSideValue(disk, root, partName(number), partSchema)) ??
      emptyPart(number);
    const endPage = Math.min(root.pageCount, (number + 1) * PART_PAGES);
    const unread = before.damagedPages.filter((index) => index < endPage);
    for (let index = before.nextPage; index < endPage; index += 1) unread.push(index);

    const yieldToScreen = createYielder();
    const pages: Page[] = [];
    for (const index of unread) {
      pages.push(await readPage(disk, root, index));
      await yieldToScreen();
    }
    const part = pages.length > 0 ? withPages(before, pages) : before;
    known.set(id, part);
    if (part.nextPage > before.nextPage || part.damagedPages.length < before.damagedPages.length)
      save(root, partName(number), part);
    return part;
  }

  return {
    part: (root, number) => queue(() => upToDate(root, number)),
    forget: () => known.clear(),
  };
}
