import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OtherTabs } from '@/lib/device/ports';
import { createQueue } from '@/lib/queue';
import { DiskError } from '@/lib/storage/diskError';
import type { Root } from '@/lib/storage/format';
import type { RootFile, Stored } from '@/lib/storage/rootFile';
import { resetKey } from '@/lib/trading/book';
import { done, refused, type Outcome } from '@/types/outcome';

type Contents = Stored | { phase: 'loading'; root: null };

export type RecordState = Contents & {
  /** Buys will soon be refused, or already are. Positions can still be sold. */
  isNearlyFull: boolean;
  /** What a save threw, other than a disk's failure. It belongs on the error screen. */
  bug: Error | null;
};

/** `superseded`: the record that the command was meant for is gone. */
export type WriteRefusal = { reason: 'not-saved' } | { reason: 'superseded' };
export type Saved = Outcome<unknown, WriteRefusal>;

export const DISK_FAILED = refused({ reason: 'not-saved' });
export const SUPERSEDED = refused({ reason: 'superseded' });

/** Runs every write in turn, also across tabs, and never rejects. */
export interface RecordQueue {
  store: StoreApi<RecordState>;
  load(): Promise<void>;
  adopt(stored: Stored): void;
  run<Value, Refusal>(
    task: (state: RecordState) => Promise<Outcome<Value, Refusal>>
  ): Promise<Outcome<Value, Refusal | WriteRefusal>>;
  /** Runs the task unless a Reset, an Erase or an import has ended `since`. */
  runFor(since: Root, task: (root: Root) => Promise<unknown>): Promise<Saved>;
}

export function createRecordQueue(rootFile: RootFile, otherTabs: OtherTabs | null): RecordQueue {
  const store = createStore<RecordState>(() => ({
    phase: 'loading',
    root: null,
    isNearlyFull: false,
    bug: null,
  }));
  const queue = createQueue();
  let adopted: Stored | null = null;
  let hasFailedWrite = false;

  function adopt(stored: Stored): void {
    if (stored === adopted) return;
    adopted = stored;
    const { isNearlyFull, bug } = store.getState();
    store.setState({ ...stored, isNearlyFull, bug }, true);
  }

  async function read(): Promise<void> {
    // On iOS a read shows a write that failed. With no other tabs, memory is then the truth.
    if (otherTabs || !hasFailedWrite) adopt(await rootFile.read());
  }

  function failure(error: unknown): Outcome<never, WriteRefusal> {
    if (error instanceof DiskError) {
      hasFailedWrite = true;
      return DISK_FAILED;
    }
    store.setState({ bug: error instanceof Error ? error : new Error(String(error)) });
    return SUPERSEDED;
  }

  async function checkRoom(): Promise<void> {
    if (rootFile.isNearlyFull()) await rootFile.refill();
    const isNearlyFull = rootFile.isNearlyFull();
    if (isNearlyFull !== store.getState().isNearlyFull) store.setState({ isNearlyFull });
  }

  const run: RecordQueue['run'] = (task) => {
    const turn = (): ReturnType<typeof task> => task(store.getState()).finally(checkRoom);
    return queue(otherTabs ? () => otherTabs.inTurn(() => read().then(turn)) : turn).catch(failure);
  };

  return {
    store,
    adopt,
    run,
    load: () => queue(read),
    runFor: (since, task) =>
      run(async ({ root }) =>
        root && resetKey(root.book) === resetKey(since.book) ? done(await task(root)) : SUPERSEDED
      ),
  };
}
