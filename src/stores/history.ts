import type { Device } from '@/lib/device/ports';
import type { Root } from '@/lib/storage/format';
import {
  readEntry,
  readHistorySlice,
  type HistoryQuery,
  type HistorySlice,
} from '@/lib/storage/history';
import type { Entry } from '@/types/book';

/** Reads the history that a root stands on. */
export interface History {
  slice(root: Root, query: HistoryQuery): Promise<HistorySlice>;
  entry(root: Root, sequence: number): Promise<Entry | null>;
}

export function createHistory({ disk }: Device): History {
  return {
    slice: (root, query) => readHistorySlice(disk, root, query),
    entry: (root, sequence) => readEntry(disk, root, sequence),
  };
}
