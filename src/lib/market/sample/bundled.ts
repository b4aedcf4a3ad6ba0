import data from '@/lib/market/sample/snapshot.json';
import type { Snapshot } from '@/lib/market/sample/types';

/** JSON widens the unions to strings. The script that writes the file is typed as `Snapshot`. */
export const snapshot = data as Snapshot;
