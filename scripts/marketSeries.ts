import { parseArgs } from 'node:util';

import { printCsv, readMoment } from './market/command';
import { seriesCsv } from './market/series';

const MAX_HOURS = 100_000;

printCsv('market:series -- --from 2027-01-06T00:00:00Z --hours 336', () => {
  const { values } = parseArgs({
    options: { from: { type: 'string' }, hours: { type: 'string' } },
  });
  const fromMs = readMoment('from', values.from);
  const hours = Number(values.hours);
  if (!/^\d+$/.test(values.hours ?? '') || hours > MAX_HOURS) {
    throw new Error(`--hours must be a whole number, at most ${MAX_HOURS}.`);
  }
  return seriesCsv(fromMs, hours);
});
