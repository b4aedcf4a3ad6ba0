import * as z from 'zod/mini';

import { without } from '@/lib/collections';
import type { Disk } from '@/lib/device/ports';
import { usablePrice } from '@/lib/money/decimal';
import type { LastKnownQuotes } from '@/lib/quotes/lastKnown';
import { decoded, encoded } from '@/lib/storage/format';
import { LISTS_KEY, QUOTES_KEY } from '@/lib/storage/keys';
import { lastKnownQuoteSchema } from '@/types/market';

const cachedListSchema = z.object({ json: z.string(), fetchedAtMs: z.number() });
export type CachedList = z.infer<typeof cachedListSchema>;
/** Pool pages, searches and charts, least recently fetched first. */
export type CachedLists = Record<string, CachedList>;

const MAX_LISTS_LENGTH = 120_000;

const cacheSchema = z.object({ items: z.record(z.string(), z.unknown()) });
const usableQuoteSchema = lastKnownQuoteSchema.check(
  z.refine(({ priceUsd }) => usablePrice(priceUsd) !== null)
);

/** Whatever is damaged is dropped quietly, item by item. */
async function readCache<Item>(
  disk: Disk,
  key: string,
  schema: z.ZodMiniType<Item>
): Promise<Record<string, Item>> {
  const items = Object.entries(decoded(await disk.getItem(key), cacheSchema)?.items ?? {});
  return Object.fromEntries(
    items.flatMap(([name, raw]) => {
      const item = schema.safeParse(raw).data;
      return item ? [[name, item]] : [];
    })
  );
}

/** Null where the read failed. The prices are still there, and must not be written over. */
export const savedQuotes = (disk: Disk): Promise<LastKnownQuotes | null> =>
  readCache(disk, QUOTES_KEY, usableQuoteSchema).catch(() => null);

export const readLists = (disk: Disk): Promise<CachedLists> =>
  readCache(disk, LISTS_KEY, cachedListSchema).catch(() => ({}));

export const writeQuotes = (disk: Disk, items: LastKnownQuotes): Promise<void> =>
  disk.setItem(QUOTES_KEY, encoded({ items }));

export const writeLists = (disk: Disk, items: CachedLists): Promise<void> =>
  disk.setItem(LISTS_KEY, encoded({ items }));

const lengthOf = (key: string, { json }: CachedList): number => key.length + json.length + 50;

/** Adds a list, and drops the oldest ones that no longer fit. One too long to keep drops none. */
export function withList(lists: CachedLists, key: string, list: CachedList): CachedLists {
  if (lengthOf(key, list) > MAX_LISTS_LENGTH) return lists;
  let length = 0;
  const kept = Object.entries({ ...without(lists, key), [key]: list })
    .reverse()
    .filter((named) => (length += lengthOf(...named)) <= MAX_LISTS_LENGTH);
  return Object.fromEntries(kept.reverse());
}
