import type { FileKind } from '@/constants/files';
import type { Device } from '@/lib/device/ports';
import type { Root } from '@/lib/storage/format';
import type { HistoryStep } from '@/lib/storage/history';
import { createQueue } from '@/lib/queue';
import { resetKey } from '@/lib/trading/book';
import { writeTradesCsv } from '@/lib/transfer/exportCsv';
import { writeRecord, type Gaps, type Write } from '@/lib/transfer/exportJson';
import { writeRawValues } from '@/lib/transfer/recoveryFile';
import type { RecordStore } from '@/stores/record';
import { done, refused, type Outcome } from '@/types/outcome';
import type { Now } from '@/types/primitives';

/** Each piece is one call to the platform. */
const PIECE_LENGTH = 128_000;

export type Exported = Outcome<Gaps, 'failed' | 'superseded'>;
type OnProgress = (share: number) => void;
type Export = (onProgress?: OnProgress) => Promise<Exported>;

export interface Exporter {
  record: Export;
  csv: Export;
  /** For the recovery screen. */
  raw: Export;
}

export function createExporter({ exportFile }: Device, record: RecordStore, now: Now): Exporter {
  // Two exports at once would write into one file.
  const inTurn = createQueue();

  function recordKey(): string {
    const { root, phase } = record.store.getState();
    return root ? resetKey(root.book) : phase;
  }

  function share(kind: FileKind, fill: (write: Write) => Promise<Gaps>): Promise<Exported> {
    const key = recordKey();
    // A Reset, an Erase or an import takes pages away, and after an Erase no file may appear.
    const isCurrent = (): boolean => recordKey() === key;
    return inTurn(async (): Promise<Exported> => {
      if (!isCurrent()) return refused('superseded');
      const draft = exportFile.create(kind);
      let piece = '';
      const flush = (): void => {
        if (isCurrent()) draft.append(piece);
        piece = '';
      };
      const gaps = await fill((text) => void ((piece += text).length > PIECE_LENGTH && flush()));
      flush();
      if (!isCurrent()) return exportFile.remove().then(() => refused('superseded'));
      await draft.share();
      return done(gaps);
    }).catch(() => refused('failed'));
  }

  /** Pages never change, so one root gives one consistent moment however long the reading takes. */
  function ofHistory(
    kind: FileKind,
    fill: (root: Root, steps: AsyncIterable<HistoryStep>, write: Write) => Promise<Gaps>
  ): Export {
    async function* stepsOf(root: Root, onProgress?: OnProgress): AsyncIterable<HistoryStep> {
      for await (const step of record.history.forward(root)) {
        yield step;
        onProgress?.(step.nextSequence / Math.max(1, root.book.counts.entries));
      }
    }
    return async (onProgress) => {
      const root = record.root();
      if (!root) return refused('superseded');
      return share(kind, (write) => fill(root, stepsOf(root, onProgress), write));
    };
  }

  return {
    record: ofHistory('record', (root, steps, write) =>
      writeRecord({ root, steps, rounds: () => record.rounds.list(root), nowMs: now() }, write)
    ),
    csv: ofHistory('trades', (_root, steps, write) => writeTradesCsv(steps, write)),
    raw: async (onProgress = () => {}) =>
      recordKey() === 'recovery'
        ? share('recovery', (write) => writeRawValues(record.disk, write, onProgress))
        : refused('superseded'),
  };
}
