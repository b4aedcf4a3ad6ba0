import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSnapshot } from './market/buildSnapshot';

const FILE = join(__dirname, '../src/lib/market/sample/snapshot.json');

// A line for each slot and each section keeps the file small and its diffs readable.
const text = JSON.stringify(buildSnapshot()).replace(/\{"tier"|"chains"|"factorSeeds"/g, '\n$&');
writeFileSync(FILE, `${text}\n`);
console.log(`Wrote ${FILE}`);
