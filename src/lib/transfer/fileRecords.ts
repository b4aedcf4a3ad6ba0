import * as z from 'zod/mini';

import { MAX_POSITIONS, MAX_WATCH_ITEMS, NOTE_LENGTH } from '@/constants/limits';
import { isoOf } from '@/lib/text/time';
import { demand, FileProblem, recordName } from '@/lib/transfer/fileProblem';
import { countSchema, instantSchema } from '@/types/primitives';
import {
  capHitSchema,
  decisionNoteSchema,
  pauseEventSchema,
  portfolioSchema,
  positionSchema,
  settingsSchema,
  tradeSchema,
  watchItemSchema,
} from '@/types/records';
import { replayRoundSchema } from '@/types/replay';

/** In UTF-16 units, of which a character has at most two. */
const MAX_TEXT_LENGTH = 200;
const MAX_NOTE_LENGTH = NOTE_LENGTH.max * 2;
/** More than the largest file could have lost. */
const MAX_DAMAGED_PAGES = 10_000;

const TIME_FIELD = /(?:At|Until)$/;
/** A time without its zone would mean another moment on each device. */
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d{1,9})?)(?:Z|([+-]\d\d):?(\d\d))$/;

function timeIn(text: string): number {
  const [, day, time, hours = '+00', minutes = '00'] = ISO_TIME.exec(text) ?? [];
  return day ? Date.parse(`${day}T${time}${hours}:${minutes}`) : NaN;
}

const list = z.array(z.unknown());
const headSchema = z.object({
  exportedAt: instantSchema,
  portfolio: portfolioSchema,
  settings: z.omit(settingsSchema, { ageConfirmed: true, packOwned: true, purchaseToken: true }),
  clockChanges: z._default(countSchema, 0),
  damagedPages: z._default(countSchema.check(z.lte(MAX_DAMAGED_PAGES)), 0),
});
const listsSchema = z.object({
  positions: list.check(z.maxLength(MAX_POSITIONS)),
  watchlist: list.check(z.maxLength(MAX_WATCH_ITEMS)),
  trades: list,
  notes: list,
  pauseEvents: list,
  capHits: list,
  replayRounds: z._default(list, []),
});

const RECORDS = {
  positions: ['Position', positionSchema],
  watchlist: ['Watchlist item', watchItemSchema],
  trades: ['Trade', tradeSchema],
  notes: ['Note', decisionNoteSchema],
  pauseEvents: ['Pause', pauseEventSchema],
  capHits: ['Cap hit', capHitSchema],
  replayRounds: ['Replay round', replayRoundSchema],
} as const;
type ListName = keyof typeof RECORDS;

export type FileRecords = z.infer<typeof headSchema> & {
  [Name in ListName]: z.infer<(typeof RECORDS)[Name][1]>[];
};

/** Bounds what the stored schemas take on trust, and writes each time as the app does. */
function tidy(record: Record<string, unknown>, name: () => string): void {
  for (const [field, value] of Object.entries(record)) {
    if (typeof value === 'object' && value !== null) {
      tidy(value as Record<string, unknown>, name);
    } else if (typeof value === 'number') {
      demand(field !== 'liquidityUsd' || value >= 0, () => `${name()}: ${field} is negative.`);
    } else if (typeof value === 'string' && TIME_FIELD.test(field)) {
      const atMs = timeIn(value);
      demand(atMs >= 0, () => `${name()}: ${field} is not an ISO time with its zone.`);
      record[field] = isoOf(atMs);
    } else if (typeof value === 'string') {
      const isNote = field === 'thesis' || field === 'invalidation';
      const fits = value.length <= (isNote ? MAX_NOTE_LENGTH : MAX_TEXT_LENGTH);
      demand(fits, () => `${name()}: ${field} is too long.`);
    }
  }
}

function parsed<Value>(schema: z.ZodMiniType<Value>, raw: unknown, name: () => string): Value {
  const result = schema.safeParse(raw);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const field = issue?.path.join('.');
  const fault =
    issue?.code === 'too_big' && issue.origin === 'array'
      ? `has more than ${issue.maximum} items`
      : 'is missing or not valid';
  throw new FileProblem(field ? `${name()}: ${field} ${fault}.` : `${name()} is not a record.`);
}

/** The file's records with only the fields that the app knows. `onRecord` gets the share done. */
export async function recordsIn(
  json: unknown,
  onRecord: (share: number) => Promise<void>
): Promise<FileRecords> {
  const fileName = (): string => 'The file';
  const head = parsed(headSchema, json, fileName);
  tidy(head, fileName);
  const lists = parsed(listsSchema, json, fileName);
  const total = Object.values(lists).reduce((sum, { length }) => sum + length, 0);
  let count = 0;

  for (const listName of Object.keys(RECORDS) as ListName[]) {
    const [kind, schema] = RECORDS[listName];
    const items = lists[listName];
    const ids = new Set<string>();
    for (const [index, raw] of items.entries()) {
      const name = (): string => recordName(kind, index, raw);
      const record = parsed<{ id: string }>(schema, raw, name);
      tidy(record, name);
      demand(!ids.has(record.id), () => `${name()} is in the file twice.`);
      ids.add(record.id);
      items[index] = record;
      await onRecord((count += 1) / total);
    }
  }
  return { ...head, ...lists } as FileRecords;
}
