import { assert } from '@/lib/assert';
import { assertSoundBook } from '@/lib/storage/checks';
import type { Root } from '@/lib/storage/format';
import { pageKey, roundKey, sideKey } from '@/lib/storage/keys';
import { appended, emptyRoot, lastPage, pageText } from '@/lib/storage/pages';
import { valueText } from '@/lib/storage/sideValues';
import { indexParts, partName } from '@/lib/storage/tokenIndex';
import type { Book, Entry } from '@/types/book';
import type { ReplayRound } from '@/types/replay';

/** A whole record. The caller has validated its entries and rounds. */
export interface Replacement {
  /** Given the book that it replaces, which is null in recovery. */
  book(current: Book | null): Book;
  /** Each at its sequence number. Null for one that was lost before the export. */
  entries: readonly (Entry | null)[];
  rounds: readonly ReplayRound[];
  damagedPages: number;
}

/** A key, and a way to make its text only when it is due to be written. */
export type LazyValue = [key: string, text: () => string];

/** The root of a whole record, and the values that it stands on. */
export function laidOut(
  book: Book,
  { entries, rounds, damagedPages }: Omit<Replacement, 'book'>
): { root: Root; values: LazyValue[] } {
  assertSoundBook(book);
  assert(book.counts.entries === entries.length, 'every entry is counted');
  const { generation } = book;
  const { root, pages } = appended(emptyRoot(book), book, entries);
  const pagesWithGaps = [...pages, lastPage(root)].filter(({ isDamaged }) => isDamaged).length;
  return {
    root: {
      ...root,
      lostPages: Math.max(0, damagedPages - pagesWithGaps),
      roundCount: rounds.length,
    },
    values: [
      ...pages.map((page): LazyValue => [pageKey(generation, page.index), () => pageText(page)]),
      ...rounds.map((round, at): LazyValue => [roundKey(generation, at), () => valueText(round)]),
      ...indexParts(pages).map((part, at): LazyValue => [
        sideKey(generation, partName(at)),
        () => valueText(part),
      ]),
    ],
  };
}
