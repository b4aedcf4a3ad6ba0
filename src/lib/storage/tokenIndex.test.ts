import { memoryDisk } from '@testing/fakeDevice';
import { enterApp, launchApp, settled, type App } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';
import { seedRecord, seedStore } from '@testing/seedStore';
import * as fc from 'fast-check';

import { poolRefOf, tokenKey } from '@/lib/market/identity';
import { sequenceOf } from '@/lib/storage/format';
import { isDispensable, pageKey, PAGES_PREFIX } from '@/lib/storage/keys';
import type { Entry } from '@/types/book';

const RARE = listing(9);

/** Storage does not check entries against the book, so a trade can simply be given another token. */
const inToken = (entry: Entry, pool = RARE): Entry =>
  entry.kind === 'trade' ? { ...entry, trade: { ...entry.trade, ...poolRefOf(pool) } } : entry;

async function imported({ book, entries }: ReturnType<typeof seedRecord>) {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  app.stop();
  valueOf(await app.record.replace({ book: () => book, entries, rounds: [], damagedPages: 0 }));
  return disk.values;
}

async function opened(values: Map<string, string>) {
  const disk = memoryDisk(values);
  const app = await launchApp({ disk });
  app.stop();
  return { app, pagesRead: () => disk.log.reads.filter((key) => key.startsWith(PAGES_PREFIX)) };
}

const withoutIndex = (values: Map<string, string>) =>
  new Map([...values].filter(([key]) => !isDispensable(key)));

const sequencesIn = async (app: App, token = RARE) =>
  (await app.history.slice(app.root(), { token })).entries.map(sequenceOf);

test('a token traded once in 5,000 trades costs one page, after an import or an upgrade', async () => {
  const record = seedRecord({ trades: 5000, pools: [listing(1), listing(2)] });
  record.entries[40] = inToken(record.entries[40]);
  const afterImport = await imported(record);
  const afterUpgrade = withoutIndex(afterImport);
  await (await opened(afterUpgrade)).app.record.keepUp();
  await settled();

  for (const values of [afterImport, afterUpgrade]) {
    const { app, pagesRead } = await opened(values);
    expect(await app.history.tokens(app.root())).toEqual(
      [2, 1, 9].map((n) => poolRefOf(listing(n)))
    );
    expect([await sequencesIn(app), pagesRead()]).toEqual([[40], [pageKey(1, 1)]]);
  }
});

test('the index follows new pages, and lists tokens that were closed long ago', async () => {
  const { app } = await opened(seedStore({ trades: 1000 }));
  await app.history.tokens(app.root());
  valueOf(await app.sell(valueOf(await app.buy(100, listing(2))).qty, listing(2)));
  for (let count = 0; count < 70; count += 1) valueOf(await app.buy(100));
  expect(await app.history.tokens(app.root())).toMatchObject(
    [listing(1), listing(2)].map(poolRefOf)
  );
  expect(await sequencesIn(app, listing(2))).toEqual([1001, 1000]);
});

test('a page that could not be read while indexing is looked at again', async () => {
  const record = seedRecord({ trades: 100 });
  record.entries[40] = inToken(record.entries[40]);
  const values = withoutIndex(await imported(record));
  const page = values.get(pageKey(1, 1))!;
  values.delete(pageKey(1, 1));
  const { app } = await opened(values);
  expect(await app.history.slice(app.root(), { token: RARE })).toMatchObject({ damagedPages: 1 });
  await settled();

  values.set(pageKey(1, 1), page);
  const later = (await opened(values)).app;
  expect([await later.history.tokens(later.root()), await sequencesIn(later)]).toEqual([
    [listing(1), RARE].map(poolRefOf),
    [40],
  ]);
});

test('slices by token, page after page, give what a filter of the whole history gives', async () => {
  const { book, entries: plain } = seedRecord({ trades: 1100 });
  const places = fc.uniqueArray(fc.nat(1099), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(places, fc.boolean(), async (rare, isIndexed) => {
      const entries = plain.map((entry, at) => (rare.includes(at) ? inToken(entry) : entry));
      const values = await imported({ book, entries, quotes: {} });
      const { app } = await opened(isIndexed ? values : withoutIndex(values));
      const found: number[] = [];
      for (let from: number | undefined, isDone = false; !isDone;) {
        const slice = await app.history.slice(app.root(), { token: RARE, atLeast: 1, from });
        found.push(...slice.entries.map(sequenceOf));
        [from, isDone] = [slice.next ?? undefined, slice.next === null];
      }
      expect(found).toEqual([...rare].sort((a, b) => b - a));
      const tokens = (await app.history.tokens(app.root())).map(tokenKey);
      expect(tokens.includes(tokenKey(RARE))).toBe(rare.length > 0);
    }),
    { numRuns: 15 }
  );
});
