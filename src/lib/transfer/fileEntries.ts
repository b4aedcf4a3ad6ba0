import { PAGE_SIZE, sequenceOf } from '@/lib/storage/format';
import { demand, recordName } from '@/lib/transfer/fileProblem';
import type { FileRecords } from '@/lib/transfer/fileRecords';
import type { Entry, TradeEntry } from '@/types/book';

/** Gives each trade its note and the pause that it started. */
function tradeEntries({ trades, notes, pauseEvents }: FileRecords): TradeEntry[] {
  const byId = new Map(
    trades.map((trade): [string, TradeEntry] => [trade.id, { kind: 'trade', trade }])
  );
  notes.forEach((note, index) => {
    const name = (): string => recordName('Note', index, note);
    const entry = byId.get(note.tradeId);
    demand(entry?.trade.side === 'buy', () => `${name()} belongs to no buy in the file.`);
    demand(!entry.note, () => `${name()} is a second note on one buy.`);
    entry.note = note;
  });
  pauseEvents.forEach((pause, index) => {
    const entry = byId.get(pause.id.replace(/^pause-/, 'trade-'));
    demand(entry, () => `${recordName('Pause', index, pause)} belongs to no trade in the file.`);
    entry.pause = pause;
  });
  return [...byId.values()];
}

/** Times can step back, so only the ids tell where a cap hit stood among the trades. */
function merged(trades: Entry[], capHits: Entry[]): Entry[] {
  const entries: Entry[] = [];
  let next = 0;
  for (const trade of trades) {
    for (let hit = capHits[next]; hit && sequenceOf(hit) < sequenceOf(trade); hit = capHits[next]) {
      entries.push(hit);
      next += 1;
    }
    entries.push(trade);
  }
  return entries.concat(capHits.slice(next));
}

function numbered(entry: Entry, sequence: number): Entry {
  if (entry.kind === 'capHit')
    return { ...entry, capHit: { ...entry.capHit, id: `cap-${sequence}` } };
  const { trade, note, pause } = entry;
  const id = `trade-${sequence}`;
  return {
    kind: 'trade',
    trade: { ...trade, id },
    ...(note && { note: { ...note, id: `note-${sequence}`, tradeId: id } }),
    ...(pause && { pause: { ...pause, id: `pause-${sequence}` } }),
  };
}

/**
 * The file's history, each entry at its sequence number. An export keeps its ids, with null where
 * damage left a gap. Any other gap is closed, so that no later trade can take an id that is in use.
 */
export function entriesOf(file: FileRecords): (Entry | null)[] {
  const capHits = file.capHits.map((capHit): Entry => ({ kind: 'capHit', capHit }));
  const entries: (Entry | null)[] = [];
  let mayBeLost = file.damagedPages * PAGE_SIZE;
  for (const entry of merged(tradeEntries(file), capHits)) {
    const gap = sequenceOf(entry) - entries.length;
    if (gap > 0 && gap <= mayBeLost) {
      mayBeLost -= gap;
      for (let lost = 0; lost < gap; lost += 1) entries.push(null);
    }
    entries.push(numbered(entry, entries.length));
  }
  return entries;
}
