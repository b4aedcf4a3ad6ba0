import * as z from 'zod/mini';

import { fromFormatOne } from '@/lib/storage/upgrade';
import { isBalanced } from '@/lib/trading/book';
import { bookSchema, entrySchema, type Entry } from '@/types/book';
import { countSchema } from '@/types/primitives';
import type { CapHit, Trade } from '@/types/records';

const FORMAT_VERSION = 2;
/** Part of the format: an entry's sequence number gives its page. */
export const PAGE_SIZE = 32;
/** iOS gives a value its own file, replaced atomically, only above 1,024 characters. */
const MIN_VALUE_LENGTH = 1025;

/** By id, oldest first. */
export type EntriesById = Record<string, Entry>;
/** Entries are validated one at a time, so that a bad one hides only itself. */
const uncheckedEntries = z.record(z.string(), z.unknown());

/** The latest time of any entry in the pages before, which tells a reader when to stop. */
const olderUntilMs = z.nullable(z.number());
/** Keys that an unfinished Reset, Erase or import has yet to clear, and the disk may not list. */
const orphanKeys = z.array(z.string());

const rootSchema = z.object({
  book: bookSchema,
  /** The entries after the last full page. */
  recent: uncheckedEntries,
  pageCount: countSchema,
  olderUntilMs,
  /** Damaged pages that an imported file reported beyond those that its gaps show. */
  lostPages: z._default(countSchema, 0),
  roundCount: z._default(countSchema, 0),
  lastRoundId: z.optional(z.string()),
  /** Null once nothing is left of an earlier generation. */
  orphanKeys: z.nullable(orphanKeys),
});
export type Root = Omit<z.infer<typeof rootSchema>, 'recent'> & { recent: EntriesById };

export const pageSchema = z.object({ olderUntilMs, entries: uncheckedEntries });

const versionSchema = z.object({ formatVersion: z.int().check(z.positive()) });
const erasingSchema = z.object({ erasing: z.literal(true), orphanKeys });
export type Erasing = z.infer<typeof erasingSchema>;

export type RootProblem = 'unreadable' | 'damaged' | 'newer';

export function encoded(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value }).padEnd(MIN_VALUE_LENGTH);
}

export function jsonOf(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

const versionOf = (json: unknown): number => versionSchema.safeParse(json).data?.formatVersion ?? 0;

/** Null for a value that is damaged, or of a format that this release does not know. */
export function decoded<Value>(text: string | null, schema: z.ZodMiniType<Value>): Value | null {
  const json = jsonOf(text);
  const version = versionOf(json);
  if (version !== 1 && version !== FORMAT_VERSION) return null;
  return schema.safeParse(version === 1 ? fromFormatOne(json) : json).data ?? null;
}

export const subjectOf = (entry: Entry): Trade | CapHit =>
  entry.kind === 'trade' ? entry.trade : entry.capHit;

export const timeOf = (entry: Entry): number => Date.parse(subjectOf(entry).createdAt);

/** An entry's place in the history, with which its id ends. */
export const sequenceOf = (entry: Entry): number => Number(/\d+$/.exec(subjectOf(entry).id)?.[0]);

/** The valid entries of a page, oldest first. */
export function soundEntries(byId: Record<string, unknown>, page: number): Entry[] {
  return Object.entries(byId).flatMap(([id, raw]) => {
    const entry = entrySchema.safeParse(raw).data;
    const belongs =
      entry && subjectOf(entry).id === id && Math.floor(sequenceOf(entry) / PAGE_SIZE) === page;
    return belongs ? [entry] : [];
  });
}

export function decodedRoot(text: string): Root | Erasing | RootProblem {
  const root = decoded(text, rootSchema);
  if (!root) {
    return (
      decoded(text, erasingSchema) ??
      (versionOf(jsonOf(text)) > FORMAT_VERSION ? 'newer' : 'damaged')
    );
  }
  const { book, pageCount } = root;
  const recent = soundEntries(root.recent, pageCount);
  const recentCount = book.counts.entries - pageCount * PAGE_SIZE;
  const addsUp =
    recentCount >= 0 &&
    recentCount <= PAGE_SIZE &&
    recent.every((entry) => sequenceOf(entry) < book.counts.entries);
  if (!addsUp || !isBalanced(book)) return 'damaged';
  return { ...root, recent: Object.fromEntries(recent.map((kept) => [subjectOf(kept).id, kept])) };
}
