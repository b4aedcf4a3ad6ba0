import type { Billing } from '@/lib/billing/billing';
import type { Device } from '@/lib/device/ports';
import type { MarketData, MarketSource } from '@/lib/market/marketData';
import { withClockAccepted } from '@/lib/quotes/clockBack';
import type { History } from '@/lib/storage/history';
import { QUOTES_KEY, ROOT_KEY } from '@/lib/storage/keys';
import { resetKey, unwatched, watched } from '@/lib/trading/book';
import { createCatalog, type Catalog } from '@/stores/catalog';
import { createClock, type Clock } from '@/stores/clock';
import { createConnection, type Connection } from '@/stores/connection';
import { createExits, type ExitCommands } from '@/stores/exits';
import { createExporter, type Exporter } from '@/stores/exporter';
import { createImporter, type Importer } from '@/stores/importer';
import { createPack, type Pack } from '@/stores/pack';
import { createQuotes, type Quotes } from '@/stores/quotes';
import { createRecordStore, portfolioId, type RecordStore } from '@/stores/record';
import type { RecordState, Saved, WriteRefusal } from '@/stores/recordQueue';
import { createReview, type Review } from '@/stores/review';
import { createSettlement } from '@/stores/settlement';
import { openTicket, type Ticket } from '@/stores/tickets';
import { createToasts, type Toasts } from '@/stores/toasts';
import { createTrades, type Trades } from '@/stores/trades';
import type { Listing } from '@/types/market';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';
import type { NoteText } from '@/types/records';

export interface Services {
  market: MarketData;
  billing: Billing;
  device: Device;
  now: Now;
  /** See `Clock`. */
  originMs?: number;
}

/** The whole app below its screens. */
export interface Simulator {
  source: MarketSource;
  clock: Clock;
  connection: Connection;
  record: RecordStore;
  history: History;
  quotes: Quotes;
  trades: Trades;
  exits: ExitCommands;
  catalog: Catalog;
  pack: Pack;
  review: Review;
  exporter: Exporter;
  importer: Importer;
  toasts: Toasts;
  /** Notes typed into a ticket that was closed without a trade, by token key. */
  drafts: Map<string, NoteText>;
  openTicket(): Ticket;
  setWatched(
    listing: Listing,
    on: boolean,
    addedAtMs?: number
  ): Promise<Outcome<unknown, WriteRefusal | { reason: 'watchlist-full' }>>;
  /** Takes the present time as right, after the device's clock was set back. */
  acceptClock(): Promise<Saved>;
  /** Opens the stored record. Also Retry on the recovery screen. */
  launch(): Promise<void>;
  /** Follows the device and the clock until the returned function is called. */
  listen(): () => void;
}

export function createSimulator({ market, billing, device, now, originMs }: Services): Simulator {
  const { otherTabs, signals, exportFile } = device;
  const clock = createClock(now, originMs ?? null);
  const connection = createConnection(market, clock);
  const record = createRecordStore(device, now);
  const toasts = createToasts();
  const settlement = createSettlement(record, connection, clock, toasts);
  const quotes = createQuotes(record, connection, clock, settlement);
  const trades = createTrades(record, quotes, settlement, market.source.id, now);
  const catalog = createCatalog(record, connection, quotes, settlement, now);
  const pack = createPack(billing, record, now);
  const drafts = new Map<string, NoteText>();

  // If this fails, the next launch tries again.
  const removeExport = (): void => void exportFile.remove().catch(() => undefined);
  const resetKeyIn = ({ root }: RecordState): string | null => root && resetKey(root.book);

  /** A pause that has ended is kept while an exit may yet fill inside it, and record its end. */
  function settlePause(): void {
    const pauseUntil = record.root()?.book.settings.pauseUntil;
    if (!pauseUntil) return;
    const endMs = Date.parse(pauseUntil);
    if (endMs > now() || settlement.isSettledUntil(endMs)) pack.settlePause();
  }

  // Memory follows the record, so an Erase in another tab clears this one too.
  record.store.subscribe((state, before) => {
    if (before.phase === 'loading') return;
    if (resetKeyIn(state) !== resetKeyIn(before)) {
      drafts.clear();
      settlement.resume();
    }
    if (portfolioId(state) === portfolioId(before) && state.phase === before.phase) return;
    quotes.forget();
    catalog.forget();
    toasts.dismiss();
    removeExport();
    // An import may have brought back a record whose prices are still stored.
    if (state.root) void quotes.load();
  });

  return {
    source: market.source,
    clock,
    connection,
    record,
    history: record.history,
    quotes,
    trades,
    exits: createExits(record, connection, trades, settlement),
    catalog,
    pack,
    review: createReview(record),
    exporter: createExporter(device, record, now),
    importer: createImporter(device, record, quotes, now),
    toasts,
    drafts,
    openTicket: () => openTicket(record, trades, now),

    setWatched: (listing, on, addedAtMs = now()) =>
      record.commit(on ? 'growth' : 'routine', (book) => {
        const next = on ? watched(book, listing, addedAtMs) : done(unwatched(book, listing));
        return next.ok ? done({ book: next.value }) : refused({ reason: next.refusal });
      }),

    acceptClock: () =>
      record.commit('routine', (book) =>
        done({ book: quotes.isClockBack(now()) ? withClockAccepted(book, now()) : book })
      ),

    async launch() {
      removeExport();
      await record.load();
      await quotes.load();
      await record.tidy();
      settlePause();
      settlement.resume();
    },

    listen() {
      const stops = [
        signals.onOnline((online) => {
          const hasReconnected = online && !connection.store.getState().online;
          connection.store.setState({ online });
          if (hasReconnected) void settlement.settle();
        }),
        signals.onForeground((foreground) => {
          if (foreground && !connection.store.getState().foreground) settlement.resume();
          connection.store.setState({ foreground });
          clock.setRunning(foreground);
        }),
        clock.store.subscribe(settlePause),
        clock.store.subscribe(settlement.settleIfDue),
        record.startUpkeep(),
        otherTabs?.onWrite((key) => {
          if (key === ROOT_KEY || key === null) void record.load();
          if (key === QUOTES_KEY) void quotes.load();
        }),
      ];
      return () => {
        stops.forEach((stop) => stop?.());
        clock.setRunning(false);
      };
    },
  };
}
