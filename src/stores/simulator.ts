import type { Billing } from '@/lib/billing/billing';
import type { Device } from '@/lib/device/ports';
import type { MarketData, MarketSource } from '@/lib/market/marketData';
import type { Root } from '@/lib/storage/format';
import {
  readEntry,
  readHistorySlice,
  type HistoryQuery,
  type HistorySlice,
} from '@/lib/storage/history';
import { QUOTES_KEY, ROOT_KEY } from '@/lib/storage/keys';
import { eraOf, unwatched, watched } from '@/lib/trading/book';
import { createClock, type Clock } from '@/stores/clock';
import { createExporter, type Exporter } from '@/stores/exporter';
import { createMarketLink, type MarketLink } from '@/stores/link';
import { createLists, type Lists } from '@/stores/lists';
import { createPack, type Pack } from '@/stores/pack';
import { createQuotes, type Quotes } from '@/stores/quotes';
import {
  createRecordStore,
  lifeOf,
  type RecordState,
  type RecordStore,
  type WriteRefusal,
} from '@/stores/record';
import { openTicket, type Ticket } from '@/stores/tickets';
import { createToasts, type Toasts } from '@/stores/toasts';
import type { Entry } from '@/types/book';
import type { Listing } from '@/types/market';
import { done, refused, type Outcome } from '@/types/outcome';
import type { NoteText } from '@/types/records';

export interface Services {
  market: MarketData;
  billing: Billing;
  device: Device;
}

/** The whole app below its screens. */
export interface Simulator {
  source: MarketSource;
  clock: Clock;
  link: MarketLink;
  record: RecordStore;
  quotes: Quotes;
  lists: Lists;
  pack: Pack;
  exporter: Exporter;
  toasts: Toasts;
  /** Notes typed into a ticket that was closed without a trade, by token key. */
  drafts: Map<string, NoteText>;
  openTicket(): Ticket;
  setWatched(
    listing: Listing,
    on: boolean
  ): Promise<Outcome<unknown, WriteRefusal | { reason: 'watchlist-full' }>>;
  readHistory(root: Root, query: HistoryQuery): Promise<HistorySlice>;
  readEntry(root: Root, sequence: number): Promise<Entry | null>;
  /** Opens the stored record. Also Retry on the recovery screen. */
  launch(): Promise<void>;
  /** Follows the device and the clock until the returned function is called. */
  listen(): () => void;
}

export function createSimulator({ market, billing, device }: Services): Simulator {
  const { disk, peers, signals, exportFile } = device;
  const clock = createClock();
  const link = createMarketLink(market, clock.tick);
  const record = createRecordStore(device);
  const quotes = createQuotes(disk, link, record, clock);
  const lists = createLists(disk, link, record);
  const pack = createPack(billing, record);
  const toasts = createToasts();
  const drafts = new Map<string, NoteText>();

  // If this fails, the next launch tries again.
  const removeExport = (): void => void exportFile.remove().catch(() => undefined);
  const eraIn = ({ root }: RecordState): string | null => root && eraOf(root.book);

  // Memory follows the record, so an Erase in another tab clears this one too.
  record.store.subscribe((state, before) => {
    if (before.phase === 'loading') return;
    if (eraIn(state) !== eraIn(before)) drafts.clear();
    if (lifeOf(state) === lifeOf(before) && state.phase === before.phase) return;
    quotes.forget();
    lists.forget();
    toasts.dismiss();
    removeExport();
  });

  return {
    source: market.source,
    clock,
    link,
    record,
    quotes,
    lists,
    pack,
    exporter: createExporter(device, record),
    toasts,
    drafts,
    openTicket: () => openTicket(record, quotes, market.source.id),
    readHistory: (root, query) => readHistorySlice(disk, root, query),
    readEntry: (root, sequence) => readEntry(disk, root, sequence),

    setWatched: (listing, on) =>
      record.commit(on ? 'growth' : 'routine', (book) => {
        const next = on ? watched(book, listing, Date.now()) : done(unwatched(book, listing));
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
        signals.onOnline((online) => link.store.setState({ online })),
        signals.onForeground((foreground) => {
          clock.setRunning(foreground);
          link.store.setState({ foreground });
        }),
        clock.store.subscribe(pack.settlePause),
        peers?.onWrite((key) => {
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
