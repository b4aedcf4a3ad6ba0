import type { Billing } from '@/lib/billing/billing';
import type { Device } from '@/lib/device/ports';
import type { MarketData, MarketSource } from '@/lib/market/marketData';
import { QUOTES_KEY, ROOT_KEY } from '@/lib/storage/keys';
import { resetKey, unwatched, watched } from '@/lib/trading/book';
import { createClock, type Clock } from '@/stores/clock';
import { createExporter, type Exporter } from '@/stores/exporter';
import { createConnection, type Connection } from '@/stores/connection';
import { createCatalog, type Catalog } from '@/stores/catalog';
import { createHistory, type History } from '@/stores/history';
import { createPack, type Pack } from '@/stores/pack';
import { createQuotes, type Quotes } from '@/stores/quotes';
import {
  createRecordStore,
  portfolioId,
  type RecordState,
  type RecordStore,
  type WriteRefusal,
} from '@/stores/record';
import { openTicket, type Ticket } from '@/stores/tickets';
import { createToasts, type Toasts } from '@/stores/toasts';
import type { Listing } from '@/types/market';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';
import type { NoteText } from '@/types/records';

export interface Services {
  market: MarketData;
  billing: Billing;
  device: Device;
  now: Now;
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
  catalog: Catalog;
  pack: Pack;
  exporter: Exporter;
  toasts: Toasts;
  /** Notes typed into a ticket that was closed without a trade, by token key. */
  drafts: Map<string, NoteText>;
  openTicket(): Ticket;
  setWatched(
    listing: Listing,
    on: boolean,
    addedAtMs?: number
  ): Promise<Outcome<unknown, WriteRefusal | { reason: 'watchlist-full' }>>;
  /** Opens the stored record. Also Retry on the recovery screen. */
  launch(): Promise<void>;
  /** Follows the device and the clock until the returned function is called. */
  listen(): () => void;
}

export function createSimulator({ market, billing, device, now, originMs }: Services): Simulator {
  const { disk, otherTabs, signals, exportFile } = device;
  const clock = createClock(now, originMs ?? null);
  const connection = createConnection(market, clock);
  const record = createRecordStore(device, now);
  const quotes = createQuotes(disk, connection, record, clock);
  const catalog = createCatalog(disk, connection, record, now, quotes);
  const pack = createPack(billing, record, now);
  const toasts = createToasts();
  const drafts = new Map<string, NoteText>();

  // If this fails, the next launch tries again.
  const removeExport = (): void => void exportFile.remove().catch(() => undefined);
  const resetKeyIn = ({ root }: RecordState): string | null => root && resetKey(root.book);

  // Memory follows the record, so an Erase in another tab clears this one too.
  record.store.subscribe((state, before) => {
    if (before.phase === 'loading') return;
    if (resetKeyIn(state) !== resetKeyIn(before)) drafts.clear();
    if (portfolioId(state) === portfolioId(before) && state.phase === before.phase) return;
    quotes.forget();
    catalog.forget();
    toasts.dismiss();
    removeExport();
  });

  return {
    source: market.source,
    clock,
    connection,
    record,
    history: createHistory(device),
    quotes,
    catalog,
    pack,
    exporter: createExporter(device, record, now),
    toasts,
    drafts,
    openTicket: () => openTicket(record, quotes, market.source.id, now),

    setWatched: (listing, on, addedAtMs = now()) =>
      record.commit(on ? 'growth' : 'routine', (book) => {
        const next = on ? watched(book, listing, addedAtMs) : done(unwatched(book, listing));
        return next.ok ? done({ book: next.value }) : refused({ reason: next.refusal });
      }),

    async launch() {
      removeExport();
      await record.load();
      await quotes.load();
      await record.tidy();
      pack.settlePause();
    },

    listen() {
      const stops = [
        signals.onOnline((online) => connection.store.setState({ online })),
        signals.onForeground((foreground) => {
          clock.setRunning(foreground);
          connection.store.setState({ foreground });
        }),
        clock.store.subscribe(pack.settlePause),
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
