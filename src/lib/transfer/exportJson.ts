import type { Root } from '@/lib/storage/format';
import type { HistoryStep } from '@/lib/storage/history';
import type { RoundList } from '@/lib/storage/sideValues';
import { isoOf } from '@/lib/text/time';

export const EXPORT_VERSION = 2;

export type Write = (text: string) => void;

/** What could not be read, and so is not in a file. */
export interface Gaps {
  damagedPages: number;
  damagedRounds: number;
}

export interface RecordSource {
  root: Root;
  steps: AsyncIterable<HistoryStep>;
  rounds(): Promise<RoundList>;
  nowMs: number;
}

/** Opens an array of the file's object. Gives a function that writes an item on a line of its own. */
function openList(name: string, write: Write): (item?: object) => void {
  let separator = '\n';
  write(`,\n"${name}":[`);
  return (item) => {
    if (!item) return;
    write(separator + JSON.stringify(item));
    separator = ',\n';
  };
}

function writeList(name: string, items: readonly object[], write: Write): void {
  items.forEach(openList(name, write));
  write(']');
}

/** Trades go out as they are read. Only the shorter lists beside them wait in memory. */
export async function writeRecord(source: RecordSource, write: Write): Promise<Gaps> {
  const { portfolio, settings, positions, watchlist, clockChanges } = source.root.book;
  const head = {
    formatVersion: EXPORT_VERSION,
    exportedAt: isoOf(source.nowMs),
    portfolio,
    settings: { ...settings, purchaseToken: undefined },
    clockChanges: clockChanges || undefined,
  };
  write(JSON.stringify(head).slice(0, -1));
  const held = Object.values(positions).map((position) => ({ ...position, noteAt: undefined }));
  writeList('positions', held, write);
  writeList('watchlist', Object.values(watchlist), write);

  const waiting: string[][] = [];
  function listForLater(name: string): (item?: object) => void {
    const lines: string[] = [];
    waiting.push(lines);
    return openList(name, (text) => lines.push(text));
  }
  const addTrade = openList('trades', write);
  const addNote = listForLater('notes');
  const addPause = listForLater('pauseEvents');
  const addCapHit = listForLater('capHits');
  let damagedPages = 0;
  for await (const step of source.steps) {
    damagedPages += step.damagedPages;
    for (const entry of step.entries) {
      if (entry.kind === 'capHit') {
        addCapHit(entry.capHit);
      } else {
        addTrade(entry.trade);
        addNote(entry.note);
        addPause(entry.pause);
      }
    }
  }
  write(']');
  for (const lines of waiting) {
    lines.splice(0).forEach((line) => write(line));
    write(']');
  }

  const { rounds, damaged } = await source.rounds();
  writeList('replayRounds', rounds, write);
  const gaps = { damagedPages, damagedRounds: damaged };
  for (const [name, count] of Object.entries(gaps)) if (count > 0) write(`,\n"${name}":${count}`);
  write('}\n');
  return gaps;
}
