import { poolRefOf, tokenKey } from '@/lib/market/identity';
import { cents } from '@/lib/money/cents';
import { isoOf } from '@/lib/text/time';
import type { Book, Change } from '@/types/book';
import type { PoolRef } from '@/types/market';
import type { Cents } from '@/types/primitives';
import type { CapHit } from '@/types/records';

/** How much more may go into this token, or null where no cap applies. */
export function capRoomCents({ settings, positions }: Book, pool: PoolRef): Cents | null {
  if (!settings.packOwned || settings.capCents === null) return null;
  return cents(Math.max(0, settings.capCents - (positions[tokenKey(pool)]?.costBasis ?? 0)));
}

export function withCapHit(
  book: Book,
  pool: PoolRef,
  amounts: Pick<CapHit, 'attemptedCents' | 'capCents'>,
  nowMs: number
): Change {
  const { counts } = book;
  const capHit = {
    id: `cap-${counts.entries}`,
    ...poolRefOf(pool),
    ...amounts,
    createdAt: isoOf(nowMs),
  };
  return {
    book: { ...book, counts: { ...counts, entries: counts.entries + 1 } },
    entries: [{ kind: 'capHit', capHit }],
  };
}
