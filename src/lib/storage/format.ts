import * as z from 'zod/mini';

import { upgraded } from '@/lib/storage/upgrade';
import { isBalanced } from '@/lib/trading/book';
import { bookSchema, entrySchema, type Book, type Entry } from '@/types/book';
import type { CapHit, Trade } from '@/types/records';

const FORMAT_VERSION = 2;
/** Part of the format: an entry's sequence number gives its page. */
export const PAGE_SIZE = 32;
/** iOS gives a value its own file, replaced atomically, only above 1,024 characters. */
const MIN_VALUE_LENGTH = 1025;

/** By id, oldest first. */
export const entriesSchema = z.record(z.string(), entrySchema);

/** The latest time of any entry in the pages before, which tells a reader when to stop. */
const olderUntilMs = z.nullable(z.number());
/** Keys that an unfinished Reset or Erase has yet to clear, and that the disk may not list. */
const orphanKeys = z.array(z.string());

const rootSchema = z.object({ book: bookSchema, recent: entriesSchema, olderUntilMs, orphanKeys });
export type Root = z.infer<typeof rootSchema>;

export const pageSchema = z.object({ olderUntilMs, entries: z.unknown() });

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

export const subjectOf = (entry: Entry): Trade | CapHit =>
  entry.kind === 'trade' ? entry.trade : entry.capHit;

export const timeOf = (entry: Entry): number => Date.parse(subjectOf(entry).createdAt);

export const resetCount = (book: Book): number => book.portfolio.resetCount;

export function pageCountOf({ book, recent }: Root): number {
  return (book.counts.entries - Object.keys(recent).length) / PAGE_SIZE;
}

export function decodedRoot(text: string): Root | Erasing | RootProblem {
  const json = upgraded(jsonOf(text));
  const version = versionSchema.safeParse(json).data?.formatVersion;
  if (version === undefined) return 'damaged';
  if (version > FORMAT_VERSION) return 'newer';
  const root = rootSchema.safeParse(json).data;
  if (!root) return erasingSchema.safeParse(json).data ?? 'damaged';
  const pageCount = pageCountOf(root);
  return isBalanced(root.book) && Number.isInteger(pageCount) && pageCount >= 0 ? root : 'damaged';
}
