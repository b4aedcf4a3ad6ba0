import type { Device } from '@/lib/device/ports';
import { checkFile, UNREADABLE, type Checked, type CheckedFile } from '@/lib/transfer/checkFile';
import { bookOnDevice } from '@/lib/transfer/importedBook';
import type { Quotes } from '@/stores/quotes';
import type { RecordStore, Wiped } from '@/stores/record';
import { refused } from '@/types/outcome';
import type { Now } from '@/types/primitives';

export interface Importer {
  /** Opens the file chooser and checks the file, changing nothing. Null where none was chosen. */
  choose(onProgress: (share: number) => void): Promise<Checked | null>;
  /** All or nothing. */
  replaceWith(file: CheckedFile, onProgress: (share: number) => void): Promise<Wiped>;
}

export function createImporter(
  { importFile }: Device,
  record: RecordStore,
  quotes: Quotes,
  now: Now
): Importer {
  return {
    async choose(onProgress) {
      const chosen = await importFile.choose().catch(() => 'failed' as const);
      if (chosen === 'failed') return refused(UNREADABLE);
      if (!chosen) return null;
      onProgress(0);
      return checkFile(chosen, onProgress).finally(chosen.release);
    },

    async replaceWith(file, onProgress) {
      const result = await record.replace(
        { ...file, book: (current) => bookOnDevice(file.book, current, now()) },
        onProgress
      );
      // A file holds no prices, and a position needs one to be sold offline. This settles exits too.
      if (result.ok) void quotes.refresh(Object.values(file.book.positions));
      return result;
    },
  };
}
