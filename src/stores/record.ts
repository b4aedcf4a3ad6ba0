import type { StoreApi } from 'zustand/vanilla';

import type { Device, Disk } from '@/lib/device/ports';
import { ignoreDiskError } from '@/lib/storage/diskError';
import type { Root } from '@/lib/storage/format';
import { createHistory, type History } from '@/lib/storage/history';
import type { Replacement } from '@/lib/storage/replacement';
import { createRootFile, type Stored } from '@/lib/storage/rootFile';
import { createSafeDisk } from '@/lib/storage/safeDisk';
import { readRounds, type RoundList } from '@/lib/storage/sideValues';
import type { WritePriority } from '@/lib/storage/spaceReserve';
import { createTokenIndex } from '@/lib/storage/tokenIndex';
import { createVault } from '@/lib/storage/vault';
import { newBook } from '@/lib/trading/book';
import {
  createRecordQueue,
  SUPERSEDED,
  type RecordState,
  type Saved,
  type WriteRefusal,
} from '@/stores/recordQueue';
import { keepUp } from '@/stores/recordUpkeep';
import { createSideValues, type SideValues } from '@/stores/side';
import type { Book, Change } from '@/types/book';
import { done, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';
import type { ReplayRound } from '@/types/replay';

/** Until it is `swept`, the old data is out of reach but still on the disk. */
export type Wiped = Outcome<{ swept: boolean }, WriteRefusal>;

const UPKEEP_DELAY_MS = 2000;

/** The user's record. Every write passes through one queue, and memory changes only after it. */
export interface RecordStore {
  store: StoreApi<RecordState>;
  /** What the caches read and write, in place of the device's own. */
  disk: Disk;
  history: History;
  side: SideValues;
  /** Finished replays. */
  rounds: {
    /** Adding the latest one again changes nothing. */
    add(root: Root, round: ReplayRound): Promise<Saved>;
    list(root: Root): Promise<RoundList>;
  };
  root(): Root | null;
  /** Reads the disk again: at launch, on Retry, and when another tab has written. */
  load(): Promise<void>;
  /** Finishes a Reset, an Erase or an import that was cut short. */
  tidy(): Promise<unknown>;
  /** Levels the second copy, the reserve and the token index with the record. */
  keepUp(signal?: AbortSignal): Promise<void>;
  /** Runs `keepUp` once launch is over, unless the returned function is called. */
  startUpkeep(): () => void;
  confirmAge(): Promise<Saved>;
  /** `decide` runs inside the queue, against the book at that moment. */
  commit<Made extends Change, Refusal>(
    priority: WritePriority,
    decide: (book: Book) => Outcome<Made, Refusal>
  ): Promise<Outcome<Made, Refusal | WriteRefusal>>;
  reset(): Promise<Wiped>;
  /** Import: all or nothing, also from recovery. */
  replace(by: Replacement, onProgress?: (share: number) => void): Promise<Wiped>;
  erase(): Promise<Wiped>;
  /** Gives a function that queues one cache write, unless one is waiting or the record is gone. */
  cacheWriter(write: () => Promise<void>): () => void;
  dismissBug(): void;
}

export function createRecordStore(device: Device, now: Now): RecordStore {
  const disk = createSafeDisk(device.disk, device.secondCopy);
  const rootFile = createRootFile(disk);
  const vault = createVault(disk, rootFile);
  const queue = createRecordQueue(rootFile, device.otherTabs);
  const { store, adopt, run, runFor } = queue;
  const side = createSideValues(disk, rootFile, queue);
  const index = createTokenIndex(disk, (...saved) => void side.write(...saved));
  const history = createHistory(disk, index);
  store.subscribe(({ root }, before) => {
    if (root?.book.generation !== before.root?.book.generation) index.forget();
  });

  async function wiped(stored: Stored): Promise<Wiped> {
    adopt(stored);
    const swept = await vault.tidy(stored).catch(ignoreDiskError);
    if (swept) adopt(swept);
    return done({ swept: swept !== null });
  }

  const record: RecordStore = {
    store,
    disk,
    history,
    side,
    rounds: {
      add: (since, round) =>
        runFor(since, async (root) => {
          if (root.lastRoundId !== round.id) adopt(await vault.addRound(root, round));
        }),
      list: (root) => readRounds(disk, root),
    },
    root: () => store.getState().root,
    load: queue.load,

    tidy: () =>
      run(async (state) => {
        if (state.phase === 'loading') return SUPERSEDED;
        const tidied = await vault.tidy(state);
        return done(tidied === state ? undefined : adopt(tidied));
      }),

    keepUp: (signal) => keepUp(disk, rootFile, queue, history, signal),

    startUpkeep() {
      const stopper = new AbortController();
      const timer = setTimeout(() => void record.keepUp(stopper.signal), UPKEEP_DELAY_MS);
      return () => {
        clearTimeout(timer);
        stopper.abort();
      };
    },

    confirmAge: () =>
      run(async (state) => {
        if (state.phase !== 'gate') return state.root ? done(undefined) : SUPERSEDED;
        const book = newBook(`portfolio-${Math.random().toString(36).slice(2)}`, now());
        await vault.tidy(state);
        return done(adopt(await vault.create(book)));
      }),

    commit: <Made extends Change, Refusal>(
      priority: WritePriority,
      decide: (book: Book) => Outcome<Made, Refusal>
    ) =>
      run<Made, Refusal | WriteRefusal>(async ({ root }) => {
        if (!root) return SUPERSEDED;
        const decision = decide(root.book);
        if (decision.ok && decision.value.book !== root.book)
          adopt(await vault.commit(root, decision.value, priority));
        return decision;
      }),

    reset: () => run(async ({ root }) => (root ? wiped(await vault.reset(root)) : SUPERSEDED)),

    replace: (by, onProgress = () => {}) =>
      run(async ({ phase, root }) => {
        if (phase !== 'ready' && phase !== 'recovery') return SUPERSEDED;
        const result = await wiped(await vault.replace(root, by, onProgress));
        await rootFile.refill();
        return result;
      }),

    erase: () =>
      run(async ({ phase, root }) =>
        phase === 'gate' ? SUPERSEDED : wiped(await vault.erase(root))
      ),

    cacheWriter(write) {
      let waiting = false;
      return () => {
        if (waiting) return;
        waiting = true;
        // A cache that cannot be saved still serves from memory.
        void run(async ({ root }) => {
          waiting = false;
          return root ? done(await rootFile.beside('closing', write)) : SUPERSEDED;
        });
      };
    },

    dismissBug: () => store.setState({ bug: null }),
  };
  return record;
}

/** Identifies one life of the record, from the age gate to Erase. */
export const portfolioId = ({ root }: RecordState): string | null =>
  root?.book.portfolio.id ?? null;

/** Gives a check that the record of this moment has not since been erased. */
export function samePortfolio({ store }: RecordStore): () => boolean {
  const life = portfolioId(store.getState());
  return () => life !== null && life === portfolioId(store.getState());
}
