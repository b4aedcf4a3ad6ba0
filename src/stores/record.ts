import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/lib/device/ports';
import type { Root } from '@/lib/storage/format';
import { createQueue } from '@/lib/storage/queue';
import type { WritePriority } from '@/lib/storage/spaceReserve';
import { createVault, type Stored } from '@/lib/storage/vault';
import { newBook } from '@/lib/trading/book';
import type { Book, Change } from '@/types/book';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';

export type RecordState = Stored | { phase: 'loading'; root: null };

/** `superseded`: the record that the command was meant for is gone. */
export type WriteRefusal = { reason: 'not-saved' } | { reason: 'superseded' };
export type Saved = Outcome<unknown, WriteRefusal>;
/** Until it is `swept`, the old data is out of reach but still on the disk. */
export type Wiped = Outcome<{ swept: boolean }, WriteRefusal>;

/** The user's record. Every write passes through one queue, and memory changes only after it. */
export interface RecordStore {
  store: StoreApi<RecordState>;
  root(): Root | null;
  /** Reads the disk again: at launch, on Retry, and when another tab has written. */
  load(): Promise<void>;
  /** Finishes a Reset or an Erase that was cut short. */
  tidy(): Promise<unknown>;
  confirmAge(): Promise<Saved>;
  /** `decide` runs inside the queue, against the book at that moment. */
  commit<Made extends Change, Refusal>(
    priority: WritePriority,
    decide: (book: Book) => Outcome<Made, Refusal>
  ): Promise<Outcome<Made, Refusal | WriteRefusal>>;
  reset(): Promise<Wiped>;
  erase(): Promise<Wiped>;
  /** Gives a function that queues one cache write, unless one is waiting or the record is gone. */
  cacheWriter(write: () => Promise<void>): () => void;
}

export function createRecordStore({ disk, otherTabs }: Device, now: Now): RecordStore {
  const store = createStore<RecordState>(() => ({ phase: 'loading', root: null }));
  const vault = createVault(disk);
  const queue = createQueue();
  const adopt = (stored: Stored): void => store.setState(stored, true);
  let hasFailedWrite = false;

  async function read(): Promise<void> {
    // On iOS a read shows a write that failed. With no other tabs, memory is then the truth.
    if (otherTabs || !hasFailedWrite) adopt(await vault.read());
  }

  function inQueue<Result>(task: (state: RecordState) => Promise<Result>): Promise<Result> {
    const run = (): Promise<Result> => task(store.getState());
    return queue(otherTabs ? () => otherTabs.inTurn(() => read().then(run)) : run);
  }

  function saved(write: Promise<Stored>): Promise<Saved> {
    return write.then(
      (stored) => done(adopt(stored)),
      () => {
        hasFailedWrite = true;
        return refused({ reason: 'not-saved' });
      }
    );
  }

  async function sweep(): Promise<boolean> {
    const state = store.getState();
    return state.phase === 'loading' || (await saved(vault.tidy(state))).ok;
  }

  async function wiped(write: Promise<Stored>): Promise<Wiped> {
    const result = await saved(write);
    return result.ok ? done({ swept: await sweep() }) : result;
  }

  const superseded = refused({ reason: 'superseded' });

  return {
    store,
    root: () => store.getState().root,
    load: () => queue(read),
    tidy: () => inQueue(sweep),

    confirmAge: () =>
      inQueue(async (state) => {
        if (state.phase !== 'gate') return state.root ? done(null) : superseded;
        const book = newBook(`portfolio-${Math.random().toString(36).slice(2)}`, now());
        return saved(vault.tidy(state).then(() => vault.create(book)));
      }),

    commit: (priority, decide) =>
      inQueue(async ({ root }) => {
        if (!root) return superseded;
        const decision = decide(root.book);
        if (!decision.ok || decision.value.book === root.book) return decision;
        const result = await saved(vault.commit(root, decision.value, priority));
        return result.ok ? decision : result;
      }),

    reset: () => inQueue(async ({ root }) => (root ? wiped(vault.reset(root)) : superseded)),

    erase: () =>
      inQueue(async ({ phase, root }) =>
        phase === 'gate' ? superseded : wiped(vault.erase(root))
      ),

    cacheWriter(write) {
      let waiting = false;
      return () => {
        if (waiting) return;
        waiting = true;
        void inQueue(async ({ root }) => {
          waiting = false;
          // A cache that cannot be saved still serves from memory.
          if (root) await vault.saveCache(write).catch(() => undefined);
        });
      };
    },
  };
}

/** Identifies one life of the record, from the age gate to Erase. */
export const portfolioId = ({ root }: RecordState): string | null =>
  root?.book.portfolio.id ?? null;

/** Gives a check that the record of this moment has not since been erased. */
export function samePortfolio({ store }: RecordStore): () => boolean {
  const life = portfolioId(store.getState());
  return () => life !== null && life === portfolioId(store.getState());
}
