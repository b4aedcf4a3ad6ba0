import { MAX_IMPORT_MB } from '@/constants/files';
import { createYielder } from '@/lib/delay';
import type { ChosenFile } from '@/lib/device/filePorts';
import { audit } from '@/lib/transfer/audit';
import { entriesOf } from '@/lib/transfer/fileEntries';
import { exportJsonIn } from '@/lib/transfer/fileJson';
import { demand, FileProblem } from '@/lib/transfer/fileProblem';
import { recordsIn } from '@/lib/transfer/fileRecords';
import { bookOf } from '@/lib/transfer/importedBook';
import type { Book, Entry } from '@/types/book';
import { done, refused, type Outcome } from '@/types/outcome';
import type { ReplayRound } from '@/types/replay';

const BYTES_IN_MB = 1_000_000;

export const UNREADABLE = 'It could not be read. Save it on this device, and choose it again.';

/** A file that is fit to become the record. */
export interface CheckedFile {
  exportedAt: string;
  book: Book;
  entries: (Entry | null)[];
  rounds: ReplayRound[];
  damagedPages: number;
}

/** The refusal names the cause, in words for the user. */
export type Checked = Outcome<CheckedFile, string>;

async function jsonIn(file: ChosenFile): Promise<unknown> {
  demand(
    file.sizeBytes <= MAX_IMPORT_MB * BYTES_IN_MB,
    () => `It is too large: over ${MAX_IMPORT_MB} MB, the most that can be imported.`
  );
  const bytes = await file.bytes().catch(() => null);
  demand(bytes, () => UNREADABLE);
  return exportJsonIn(bytes);
}

export async function checkFile(
  chosen: ChosenFile,
  onProgress: (share: number) => void
): Promise<Checked> {
  const yieldToScreen = createYielder();
  const half = (from: number) => (share: number) => {
    onProgress(from + share / 2);
    return yieldToScreen();
  };
  try {
    const file = await recordsIn(await jsonIn(chosen), half(0));
    await audit(file, half(0.5));
    const entries = entriesOf(file);
    const { exportedAt, replayRounds: rounds, damagedPages } = file;
    return done({ exportedAt, book: bookOf(file, entries), entries, rounds, damagedPages });
  } catch (error) {
    if (error instanceof FileProblem) return refused(error.message);
    throw error;
  }
}
