import { wasChangedByExit } from '@/lib/exits/levels';
import { tokenKey } from '@/lib/market/identity';
import { resetKey } from '@/lib/trading/book';
import type { Refusal } from '@/lib/trading/refusals';
import type { Book } from '@/types/book';
import type { PoolRef } from '@/types/market';

/** Why an order that was prepared on the book `before` no longer stands, if so. */
export function objectionSince(
  before: Book | undefined,
  book: Book,
  pool: PoolRef
): Refusal | null {
  if (!before || resetKey(before) !== resetKey(book)) return { reason: 'superseded' };
  const id = tokenKey(pool);
  return wasChangedByExit(before.positions[id], book.positions[id])
    ? { reason: 'exit-filled' }
    : null;
}
