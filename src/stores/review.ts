import { briefOf } from '@/lib/review/briefTrades';
import type { Pace } from '@/lib/review/pace';
import { packed, packedTradesSchema, unpacked } from '@/lib/review/packedTrades';
import { createTripSorter, type TripSorter } from '@/lib/review/trips';
import { PAGE_SIZE, type Root } from '@/lib/storage/format';
import { createQueue } from '@/lib/queue';
import { resetKey } from '@/lib/trading/book';
import type { RecordStore } from '@/stores/record';
import { isTradeEntry } from '@/types/book';
import type { BriefTrade, Trip } from '@/types/review';

/** History is cached in runs of this many entries. A full run never changes, so it is written once. */
const RUN_LENGTH = 16 * PAGE_SIZE;

const runName = (sequence: number): string => `cache:review:${Math.floor(sequence / RUN_LENGTH)}`;

export interface AllTrips {
  /** Closed trips in the order that they closed, then the open ones. */
  trips: Trip[];
  damagedPages: number;
  /** How much history they come from. */
  entryCount: number;
}

/** The trips of the whole history. It does nothing until it is asked, and goes on from where it stopped. */
export interface Review {
  trips(root: Root, pace: Pace): Promise<AllTrips>;
}

interface Reading {
  sorter: TripSorter;
  nextSequence: number;
  damagedPages: number;
  /** The trades of the run that is being read. */
  run: BriefTrade[];
}

export function createReview(record: RecordStore): Review {
  const queue = createQueue();
  let kept: { key: string; reading: Reading } | null = null;
  record.store.subscribe(({ root }) => {
    if (kept && kept.key !== (root && resetKey(root.book))) kept = null;
  });

  async function takeCachedRun(root: Root, reading: Reading): Promise<boolean> {
    const { nextSequence, sorter } = reading;
    if (nextSequence % RUN_LENGTH > 0) return false;
    if (nextSequence + RUN_LENGTH > root.book.counts.entries) return false;
    const stored = await record.side.read(root, runName(nextSequence), packedTradesSchema);
    const trades = stored && unpacked(stored);
    if (!trades) return false;
    trades.forEach(sorter.add);
    reading.nextSequence += RUN_LENGTH;
    return true;
  }

  /** Reads history up to the end of the run, or of the root. */
  async function readRun(root: Root, reading: Reading, pace: Pace): Promise<void> {
    const name = runName(reading.nextSequence);
    for await (const page of record.history.forward(root, reading.nextSequence)) {
      for (const { trade } of page.entries.filter(isTradeEntry)) {
        const brief = briefOf(trade, reading.sorter.latestIn(trade));
        reading.sorter.add(brief);
        reading.run.push(brief);
      }
      reading.nextSequence = page.nextSequence;
      reading.damagedPages += page.damagedPages;
      if (page.nextSequence % RUN_LENGTH === 0) {
        // What is held after a damaged page is a guess, and the page may yet be read.
        if (reading.damagedPages === 0) await record.side.write(root, name, packed(reading.run));
        reading.run = [];
        return;
      }
      await pace(page.nextSequence / root.book.counts.entries);
    }
  }

  async function catchUp(root: Root, pace: Pace): Promise<AllTrips> {
    const key = resetKey(root.book);
    const total = root.book.counts.entries;
    const canGoOn =
      kept?.key === key && kept.reading.nextSequence <= total && !kept.reading.damagedPages;
    const reading =
      kept && canGoOn
        ? kept.reading
        : { sorter: createTripSorter(), nextSequence: 0, damagedPages: 0, run: [] };
    const current = record.root();
    if (current && resetKey(current.book) === key) kept = { key, reading };
    while (reading.nextSequence < total) {
      await pace(reading.nextSequence / total);
      if (!(await takeCachedRun(root, reading))) await readRun(root, reading, pace);
    }
    return { trips: reading.sorter.trips(), damagedPages: reading.damagedPages, entryCount: total };
  }

  return { trips: (root, pace) => queue(() => catchUp(root, pace)) };
}
