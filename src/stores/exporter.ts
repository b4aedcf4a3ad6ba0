import type { Device } from '@/lib/device/ports';
import { exportParts, rawParts } from '@/lib/storage/exportParts';
import { resetKey } from '@/lib/trading/book';
import type { RecordStore } from '@/stores/record';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';

export type Exported = Outcome<{ damagedPages: number }, 'failed' | 'superseded'>;

export interface Exporter {
  record(onProgress: (share: number) => void): Promise<Exported>;
  /** For the recovery screen. */
  raw(): Promise<Exported>;
}

export function createExporter(
  { disk, exportFile }: Device,
  record: RecordStore,
  now: Now
): Exporter {
  const failed = (): Exported => refused('failed');

  async function exportRecord(onProgress: (share: number) => void): Promise<Exported> {
    const root = record.root();
    if (!root) return refused('superseded');
    const { parts, damagedPages } = await exportParts(disk, root, now(), onProgress);
    // A Reset or an Erase meanwhile took pages away, and after an Erase no file may appear.
    const latest = record.root();
    if (!latest || resetKey(latest.book) !== resetKey(root.book)) return refused('superseded');
    await exportFile.share(parts);
    return done({ damagedPages });
  }

  async function exportRaw(): Promise<Exported> {
    const parts = await rawParts(disk);
    if (record.store.getState().phase !== 'recovery') return refused('superseded');
    await exportFile.share(parts);
    return done({ damagedPages: 0 });
  }

  return {
    record: (onProgress) => exportRecord(onProgress).catch(failed),
    raw: () => exportRaw().catch(failed),
  };
}
