import { assert } from '@/lib/assert';
import { isBalanced } from '@/lib/trading/book';
import { bookSchema, entrySchema, type Book, type Change } from '@/types/book';

function changedIn<Item>(
  items: Record<string, Item>,
  before?: Record<string, Item>
): Record<string, Item> {
  if (items === before) return {};
  return Object.fromEntries(Object.entries(items).filter(([key, item]) => item !== before?.[key]));
}

/** Positions and watch items that `before` holds too were checked when it was. */
export function assertSoundBook(book: Book, before?: Book): void {
  const positions = changedIn(book.positions, before?.positions);
  const watchlist = changedIn(book.watchlist, before?.watchlist);
  assert(
    bookSchema.safeParse({ ...book, positions, watchlist }).success,
    'the book fits the stored format'
  );
  assert(isBalanced(book), 'cash plus cost basis equals starting cash plus realized P&L');
}

/** What could not be read back must never be written. */
export function assertSoundChange({ book, entries = [] }: Change, before: Book): void {
  assertSoundBook(book, before);
  assert(
    entries.every((entry) => entrySchema.safeParse(entry).success),
    'every entry fits the stored format'
  );
  assert(book.counts.entries === before.counts.entries + entries.length, 'every entry is counted');
  assert(book.generation === before.generation, 'only storage starts a generation');
}
