import { Readable } from 'node:stream';

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** `Date.parse` alone would take "1" and 30 February. */
export function readMoment(name: string, text = ''): number {
  const iso = text.trim().toUpperCase();
  const atMs = Date.parse(iso);
  if (Number.isNaN(atMs) || !isValid(parseISO(iso))) {
    throw new Error(`--${name} must be an ISO date or time.`);
  }
  return atMs;
}

/** Prints the text that `start` gives, or the reason that it throws for refusing to. */
export function printCsv(usage: string, start: () => Iterable<string>): void {
  // A reader that stops early, such as head, is not a failure.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  try {
    Readable.from(start()).pipe(process.stdout);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    console.error(`Usage: npm run -s ${usage}`);
    process.exitCode = 2;
  }
}
