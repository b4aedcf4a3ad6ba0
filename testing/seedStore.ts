import { poolKey } from '@/lib/market/identity';
import { cents } from '@/lib/money/cents';
import { encoded } from '@/lib/storage/format';
import { QUOTES_KEY, ROOT_KEY } from '@/lib/storage/keys';
import { laidOut, type Replacement } from '@/lib/storage/replacement';
import { BLOCK, blockKey, needsOf } from '@/lib/storage/spaceReserve';
import { newBook, watched } from '@/lib/trading/book';
import { applyBuy, applySell } from '@/lib/trading/ledger';
import { portionOf } from '@/lib/trading/pricing';
import type { Entry } from '@/types/book';
import type { Listing } from '@/types/market';
import type { Settings } from '@/types/records';
import type { ReplayRound } from '@/types/replay';

import { buyOrder, listing, moment, NOW_MS, valueOf } from './orders';

const LIQUIDITY_USD = 250_000;

interface Seed {
  trades: number;
  /** Traded in turn, and all still held at the end. */
  pools?: (Listing & { priceUsd?: string | null })[];
  watch?: Listing[];
  /** When the last trade was made. */
  untilMs?: number;
  gapMs?: number;
  settings?: Partial<Settings>;
}

/** A long history made by the real ledger. Rounds of $2 buys alternate with rounds that sell half. */
export function seedRecord(seed: Seed) {
  const { trades, watch = [], untilMs = NOW_MS, gapMs = 600_000, settings } = seed;
  const pools: NonNullable<Seed['pools']> = seed.pools ?? [listing()];
  let book = newBook('portfolio-seed', untilMs - trades * gapMs);
  book = { ...book, settings: { ...book.settings, ...settings } };
  for (const pool of watch) book = valueOf(watched(book, pool, untilMs));

  const entries: Entry[] = [];
  const quotes: Record<string, object> = {};
  for (let index = 0; index < trades; index += 1) {
    const pool = pools[index % pools.length];
    const priceUsd = pool.priceUsd ?? '0.5';
    const atMs = untilMs - (trades - 1 - index) * gapMs;
    const at = { ...moment(priceUsd, atMs), liquidityUsd: LIQUIDITY_USD };
    const sells = Math.floor(index / pools.length) % 2 === 1;
    const held =
      sells && Object.values(book.positions).find((p) => p.tokenAddress === pool.tokenAddress);
    const change = valueOf(
      held
        ? applySell(book, { pool, qty: portionOf(held.qty, 50) }, at)
        : applyBuy(book, buyOrder(200, priceUsd, pool), at)
    );
    book = change.book;
    entries.push(change.entries[0]);
    const { createdAt: fetchedAt } = change.entries[0].trade;
    quotes[poolKey(pool)] = {
      priceUsd,
      liquidityUsd: LIQUIDITY_USD,
      fdv: null,
      change24h: 0,
      fetchedAt,
      priceMissing: false,
    };
  }

  return { book, entries, quotes };
}

/** The stored values of such a history. */
export function seedStore(seed: Seed): Map<string, string> {
  const { book, entries, quotes } = seedRecord(seed);
  const values = new Map([[QUOTES_KEY, encoded({ items: quotes })]]);
  const { root, values: lazy } = laidOut(book, { entries, rounds: [], damagedPages: 0 });
  for (const [key, text] of lazy) values.set(key, text());
  const rootText = encoded(root);
  const blocks = seed.trades > 0 ? needsOf(rootText, root).warning : 0;
  for (let index = 0; index < blocks; index += 1) values.set(blockKey(index), BLOCK);
  return values.set(ROOT_KEY, rootText);
}

export function seedRound(id = 'round-0'): ReplayRound {
  const at = new Date(NOW_MS).toISOString();
  return {
    ...listing(),
    id,
    kind: 'fresh',
    startedAt: at,
    endedAt: at,
    playedAt: at,
    resultCents: cents(-250),
    costsCents: 250,
    drawdownCents: 250,
    holdingCents: cents(0),
    trades: [],
  };
}

/** Such a history and one round, as an import hands them to storage. */
export function seedReplacement(seed: Seed): Replacement {
  const { book, entries } = seedRecord(seed);
  return { book: () => book, entries, rounds: [seedRound()], damagedPages: 0 };
}
