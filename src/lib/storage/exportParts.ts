import { createYielder } from '@/lib/delay';
import type { Disk } from '@/lib/device/ports';
import { pageCountOf, type Root } from '@/lib/storage/format';
import { readPage } from '@/lib/storage/history';
import { appKeys } from '@/lib/storage/keys';
import { isoOf } from '@/lib/text/time';

const EXPORT_VERSION = 1;

export interface ExportParts {
  /** Joined, these are one JSON object. */
  parts: string[];
  damagedPages: number;
}

/** Pages never change, so one root gives one consistent moment however long the reading takes. */
export async function exportParts(
  disk: Disk,
  root: Root,
  nowMs: number,
  onProgress: (share: number) => void
): Promise<ExportParts> {
  const lists = { trades: [''], notes: [''], pauseEvents: [''], capHits: [''] };
  const add = (list: string[], record?: object): void => {
    if (record) list.push((list.length > 1 ? ',\n' : '\n') + JSON.stringify(record));
  };

  const yieldToScreen = createYielder();
  const lastPage = pageCountOf(root);
  let damagedPages = 0;
  for (let index = 0; index <= lastPage; index += 1) {
    const page = await readPage(disk, root, index);
    if (!page) damagedPages += 1;
    for (const entry of page?.entries ?? []) {
      if (entry.kind === 'capHit') {
        add(lists.capHits, entry.capHit);
      } else {
        add(lists.trades, entry.trade);
        add(lists.notes, entry.note);
        add(lists.pauseEvents, entry.pause);
      }
    }
    onProgress(index / (lastPage + 1));
    await yieldToScreen();
  }

  const { portfolio, settings, positions, watchlist } = root.book;
  const head = JSON.stringify({
    formatVersion: EXPORT_VERSION,
    exportedAt: isoOf(nowMs),
    damagedPages: damagedPages || undefined,
    portfolio,
    settings: { ...settings, purchaseToken: undefined },
    positions: Object.values(positions).map((position) => ({ ...position, noteAt: undefined })),
    watchlist: Object.values(watchlist),
  });
  const arrays = Object.entries(lists).map(([name, list]) => `,\n"${name}":[${list.join('')}]`);
  return { parts: [head.slice(0, -1), ...arrays, '}\n'], damagedPages };
}

/** Every stored value as it stands, for a record that cannot be opened. Null marks an unreadable one. */
export async function rawParts(disk: Disk): Promise<string[]> {
  const values: Record<string, string | null> = {};
  for (const key of await appKeys(disk)) values[key] = await disk.getItem(key).catch(() => null);
  return [JSON.stringify(values, null, 1)];
}
