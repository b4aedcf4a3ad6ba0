import * as z from 'zod/mini';

import { createYielder } from '@/lib/delay';
import { ignoreDiskError } from '@/lib/storage/diskError';
import { decoded, encoded, type Root } from '@/lib/storage/format';
import { isDispensable, roundKey, sideKey } from '@/lib/storage/keys';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import { replayRoundSchema, type ReplayRound } from '@/types/replay';

const wrapperSchema = z.object({ value: z.unknown() });

export const valueText = (value: unknown): string => encoded({ value });

async function readValue<Value>(
  disk: SafeDisk,
  key: string,
  schema: z.ZodMiniType<Value>
): Promise<Value | null> {
  const valueIn = (text: string): Value | null =>
    schema.safeParse(decoded(text, wrapperSchema)?.value).data ?? null;
  const text = await disk.getItem(key);
  return text === null ? null : (valueIn(text) ?? disk.restore(key, valueIn));
}

/** Null for one that is missing or damaged. Rejects if the disk fails, unless it is a cache. */
export function readSideValue<Value>(
  disk: SafeDisk,
  { book }: Root,
  name: string,
  schema: z.ZodMiniType<Value>
): Promise<Value | null> {
  const key = sideKey(book.generation, name);
  const read = readValue(disk, key, schema);
  return isDispensable(key) ? read.catch(ignoreDiskError) : read;
}

export interface RoundList {
  /** Oldest first. */
  rounds: ReplayRound[];
  /** How many could not be read. */
  damaged: number;
}

export async function readRounds(disk: SafeDisk, { book, roundCount }: Root): Promise<RoundList> {
  const yieldToScreen = createYielder();
  const rounds: ReplayRound[] = [];
  for (let index = 0; index < roundCount; index += 1) {
    const key = roundKey(book.generation, index);
    const round = await readValue(disk, key, replayRoundSchema).catch(ignoreDiskError);
    if (round) rounds.push(round);
    await yieldToScreen();
  }
  return { rounds, damaged: roundCount - rounds.length };
}
