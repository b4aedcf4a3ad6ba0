import * as z from 'zod/mini';

import { isArmed } from '@/lib/exits/triggers';
import { tokenKey } from '@/lib/market/identity';
import { faultOf, type MarketFault } from '@/lib/market/marketData';
import { withoutFigures } from '@/lib/market/unpriced';
import type { SearchTerms } from '@/lib/search/query';
import { RESULTS_TO_ASK } from '@/lib/search/results';
import { readLists, withList, writeLists, type CachedLists } from '@/lib/storage/caches';
import { jsonOf } from '@/lib/storage/format';
import type { Connection } from '@/stores/connection';
import type { Quotes } from '@/stores/quotes';
import { samePortfolio, type RecordStore } from '@/stores/record';
import type { Settlement } from '@/stores/settlement';
import type { Holding } from '@/types/book';
import {
  listingSchema,
  poolPageSchema,
  type ChainId,
  type Listing,
  type Pool,
  type PoolPage,
  type Segment,
} from '@/types/market';
import type { Now } from '@/types/primitives';

export interface Fetched<Data> {
  data: Data;
  /** Null for what a bundled provider lists offline, which has no prices to date. */
  fetchedAtMs: number | null;
  /** Why the data is not the provider's latest. */
  fault: MarketFault | null;
}

/** Provider data that is read but never traded on. Each falls back on its saved copy. */
export interface Catalog {
  /** Asks, and saves the reply under `key`. Offline, or if asking fails, gives the saved copy. */
  fetched<Data>(
    key: string,
    schema: z.ZodMiniType<Data>,
    ask: () => Promise<Data>
  ): Promise<Fetched<Data>>;
  poolPage(chain: ChainId, segment: Segment, page: number): Promise<Fetched<PoolPage>>;
  search(...terms: SearchTerms): Promise<Fetched<Listing[]>>;
  forget(): void;
}

const listingsSchema = z.array(listingSchema);

export function createCatalog(
  record: RecordStore,
  { market, store: connection }: Connection,
  quotes: Quotes,
  settlement: Settlement,
  now: Now
): Catalog {
  const { disk } = record;
  // Read on first use, so that launch does not wait for it.
  let cache: Promise<CachedLists> | null = null;
  const cached = (): Promise<CachedLists> => (cache ??= readLists(disk));
  const save = record.cacheWriter(async () => writeLists(disk, await cached()));

  async function fetched<Data>(
    key: string,
    schema: z.ZodMiniType<Data>,
    ask: () => Promise<Data>
  ): Promise<Fetched<Data>> {
    const isCurrent = samePortfolio(record);
    const savedCopy = async (fault: MarketFault): Promise<Fetched<Data> | null> => {
      const list = isCurrent() ? (await cached())[key] : undefined;
      const data = list && schema.safeParse(jsonOf(list.json)).data;
      return list && data ? { data, fetchedAtMs: list.fetchedAtMs, fault } : null;
    };

    const offlineCopy = connection.getState().online ? null : await savedCopy('offline');
    if (offlineCopy) return offlineCopy;
    try {
      const data = await ask();
      if (!connection.getState().online)
        return (await savedCopy('offline')) ?? { data, fetchedAtMs: null, fault: 'offline' };
      const fetchedAtMs = now();
      if (isCurrent()) {
        cache = cached().then((lists) =>
          withList(lists, key, { json: JSON.stringify(data), fetchedAtMs })
        );
        save();
      }
      return { data, fetchedAtMs, fault: null };
    } catch (error) {
      const copy = await savedCopy(faultOf(error));
      if (!copy) throw error;
      return copy;
    }
  }

  const heldIn = (pool: Pool): Holding | undefined => record.root()?.book.positions[tokenKey(pool)];

  /** A position whose exits could not be settled is given no later price, in a list as anywhere. */
  async function withHeldSettled(listed: Pool[]): Promise<Pool[]> {
    const held = listed.flatMap((pool) => heldIn(pool) ?? []);
    if (held.length === 0) return listed;
    // Otherwise a collapse seen in a list could be sold offline at the price from before it.
    void quotes.refresh(held);
    const fault = await settlement.settlePools(held);
    return listed.map((pool) => (fault && isArmed(heldIn(pool)) ? withoutFigures(pool) : pool));
  }

  return {
    fetched,
    poolPage: (chain, segment, page) =>
      fetched(`${chain}:${segment}:${page}`, poolPageSchema, async () => {
        const reply =
          segment === 'trending'
            ? { pools: await market.trending(chain), hasMore: false }
            : await market.listPools(chain, segment, page);
        return { ...reply, pools: await withHeldSettled(reply.pools) };
      }),
    search: (...terms) =>
      fetched(`search:${terms.join(' ')}`, listingsSchema, async () =>
        (await Promise.all(terms.map((term) => market.search(term))))
          .flat()
          .slice(0, RESULTS_TO_ASK)
      ),
    forget() {
      cache = null;
    },
  };
}
