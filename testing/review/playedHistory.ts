import { CHAIN_IDS } from '@/constants/chains';
import { applyTriggers } from '@/lib/exits/fills';
import { tokenKey } from '@/lib/market/identity';
import { freshPools } from '@/lib/market/sample/freshPools';
import { listingFor } from '@/lib/market/sample/listings';
import { pick, uniform } from '@/lib/market/sample/portableMath';
import { plainDecimal } from '@/lib/market/sample/prices';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { lastingPools } from '@/lib/market/sample/schedule';
import { encoded } from '@/lib/storage/format';
import { ROOT_KEY } from '@/lib/storage/keys';
import { laidOut } from '@/lib/storage/replacement';
import { newBook } from '@/lib/trading/book';
import { applyBuy, applySell } from '@/lib/trading/ledger';
import { portionOf } from '@/lib/trading/pricing';
import type { Book, Change, Entry, TradeEntry } from '@/types/book';
import type { Listing } from '@/types/market';

import { buyOrder, moment, NOW_MS, valueOf } from '../orders';

export const WEEK_MS = 7 * 86_400_000;

/** A book and its history, traded through the real ledger. */
export function createPlayer(packOwned = false) {
  const fresh = newBook('portfolio-played', 0);
  const player = {
    book: { ...fresh, settings: { ...fresh.settings, packOwned } } as Book,
    entries: [] as Entry[],
    trades: () => (player.entries as TradeEntry[]).map(({ trade }) => trade),
    held: (pool: Listing) => player.book.positions[tokenKey(pool)],
    take({ book, entries = [] }: Change) {
      player.book = book;
      player.entries.push(...entries);
    },
    buy(pool: Listing, spendCents: number, priceUsd: string, atMs: number, order = {}) {
      const buy = { ...buyOrder(spendCents, priceUsd, pool), ...order };
      player.take(valueOf(applyBuy(player.book, buy, moment(priceUsd, atMs))));
    },
    sell(pool: Listing, percent: number, priceUsd: string, atMs: number, quote = {}) {
      const order = { pool, qty: portionOf(player.held(pool).qty, percent) };
      player.take(valueOf(applySell(player.book, order, moment(priceUsd, atMs, quote))));
    },
  };
  return player;
}

export type Player = ReturnType<typeof createPlayer>;

interface Play {
  closed: number;
  /** Trips at the end that are left open. */
  open?: number;
  spanMs?: number;
  untilMs?: number;
  stakeCents?: number;
  packOwned?: boolean;
}

/** Seeded trips in random sample pools, one after another, with rebuys, partial sells and exits. */
export async function playTrips(play: Play): Promise<Player> {
  const { closed, open = 0, spanMs = WEEK_MS, untilMs = NOW_MS, stakeCents = 20_000 } = play;
  const market = createSampleMarket(() => untilMs);
  const player = createPlayer(play.packOwned);
  const slotMs = spanMs / (closed + open);
  for (let trip = 0; trip < closed + open; trip += 1) {
    const draw = (key: number) => uniform(trip, key);
    const entryMs = Math.round(untilMs - spanMs + trip * slotMs);
    const exitMs = Math.round(entryMs + slotMs * (0.02 + 0.9 * draw(1) ** 2));
    const middleMs = Math.round((entryMs + exitMs) / 2);
    const listed = (draw(2) < 0.25 ? freshPools : lastingPools)(pick(trip, 3, CHAIN_IDS), entryMs);
    const pool = listingFor(pick(trip, 4, listed));
    if (player.held(pool)) continue;
    const priceAt = async (atMs: number) => (await market.pastQuote!(pool, atMs)).priceUsd!;
    const spendCents = Math.round(stakeCents * (1 + draw(5)));
    const entryUsd = await priceAt(entryMs);
    const stopPriceUsd = plainDecimal(Number(entryUsd) * 0.8);
    const hasStop = draw(6) < 0.4 && trip < closed;
    const exits = { stopPriceUsd, targetPriceUsd: null, targetPercent: null };
    player.buy(pool, spendCents, entryUsd, entryMs, hasStop ? { exits } : {});

    const levels = { atOrBelowUsd: stopPriceUsd, atOrAboveUsd: null };
    const touch = hasStop && (await market.firstTouch!(pool, levels, entryMs, exitMs));
    if (touch) {
      const stop = { kind: 'stop', levelUsd: stopPriceUsd, percent: 100 } as const;
      const trigger = { ...touch, ...stop, positionId: tokenKey(pool) };
      player.take(applyTriggers(player.book, [trigger], 'sample'));
      continue;
    }
    if (draw(7) < 0.2) player.buy(pool, stakeCents, await priceAt(middleMs), middleMs);
    if (draw(7) > 0.8) player.sell(pool, 50, await priceAt(middleMs), middleMs);
    if (trip < closed) player.sell(pool, 100, await priceAt(exitMs), exitMs);
  }
  return player;
}

/** Makes a player's history the open record, as an import does. */
export const replacementOf = ({ book, entries }: Player) => ({
  book: () => book,
  entries,
  rounds: [],
  damagedPages: 0,
});

/** A player's history as stored values. */
export function storeOf(player: Player): Map<string, string> {
  const { root, values } = laidOut(player.book, replacementOf(player));
  return new Map(values.map(([key, text]) => [key, text()])).set(ROOT_KEY, encoded(root));
}
