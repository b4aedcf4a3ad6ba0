import { Readable } from 'node:stream';
import { parseArgs } from 'node:util';

import { seriesCsv } from './market/series';

const MAX_HOURS = 100_000;

function readArguments(): { fromMs: number; hours: number } {
  const { values } = parseArgs({
    options: { from: { type: 'string' }, hours: { type: 'string' } },
  });
  const fromMs = Date.parse(values.from ?? '');
  if (Number.isNaN(fromMs)) throw new Error('--from must be an ISO date or time.');
  const hours = Number(values.hours);
  if (!/^\d+$/.test(values.hours ?? '') || hours > MAX_HOURS) {
    throw new Error(`--hours must be a whole number, at most ${MAX_HOURS}.`);
  }
  return { fromMs, hours };
}

// A reader that stops early, such as head, is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  const { fromMs, hours } = readArguments();
  Readable.from(seriesCsv(fromMs, hours)).pipe(process.stdout);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  console.error('Usage: npm run -s market:series -- --from 2027-01-06T00:00:00Z --hours 336');
  process.exitCode = 2;
}
