import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { androidMedium } from '@testing/disks/tables';
import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp } from '@testing/model/runningApp';
import { listing, moment, valueOf } from '@testing/orders';
import { seedStore } from '@testing/seedStore';

import { tokenKey } from '@/lib/market/identity';
import { PAGE_SIZE } from '@/lib/storage/format';
import { LISTS_KEY, pageKey, QUOTES_KEY, ROOT_KEY } from '@/lib/storage/keys';
import { watched } from '@/lib/trading/book';
import { applySell } from '@/lib/trading/ledger';
import type { Book, Change } from '@/types/book';
import { done, refused } from '@/types/outcome';

freezeTime();

const TRADES = PAGE_SIZE * 3 + 4;
const STORE = seedStore({ trades: TRADES, pools: [listing(1), listing(2)] });

/** Null removes the value. */
type Damage = (text: string) => string | null;

function diskWith(key: string, damage: Damage) {
  const values = new Map(STORE);
  const text = damage(values.get(key) ?? '');
  if (text === null) values.delete(key);
  else values.set(key, text);
  return memoryDisk(values);
}

const ANY_VALUE: [string, Damage][] = [
  ['missing', () => null],
  ['cut short', (text) => text.slice(0, 100)],
  ['not JSON', () => '<html>'],
  ['JSON of another shape', () => '[null]'],
];

describe('a cache', () => {
  test.each(ANY_VALUE)('of quotes that is %s is dropped quietly', async (_how, damage) => {
    const app = await launchApp({ disk: diskWith(QUOTES_KEY, damage) });
    expect([app.phase(), app.state().status]).toEqual(['ready', 'NO_QUOTE']);
    expect(await app.sell()).toMatchObject({ refusal: { reason: 'no-price' } });
    expect((await app.buy()).ok).toBe(true);
  });

  test.each(['"0"', '"1e9999999"', '0.5'])('loses only the quote priced %s', async (price) => {
    const disk = diskWith(QUOTES_KEY, (text) => text.replace('"0.5"', price));
    const app = await launchApp({ disk });
    expect([1, 2].map((index) => app.state(listing(index)).priceUsd)).toEqual([null, '0.5']);
  });

  test.each<[string, Damage]>([
    ...ANY_VALUE,
    ['bad rows', () => '{"items":{"search:frog":{"json":"[{}]","fetchedAtMs":1}}}'],
  ])('of lists that is %s gives way to the provider', async (_how, damage) => {
    const app = await launchApp({ disk: diskWith(LISTS_KEY, damage) });
    app.device.setOnline(false);
    expect((await app.catalog.search('frog')).data[0].symbol).toBe('FROG');
  });
});

test.each<[string, Damage]>([
  ...ANY_VALUE,
  ['of a newer format', (text) => text.replace('"formatVersion":2', '"formatVersion":3')],
  ['of no format', (text) => text.replace('"formatVersion":2,', '')],
  ['a copy of another', () => STORE.get(pageKey(0, 0))!],
])('a page that is %s costs only that page', async (_how, damage) => {
  const app = await launchApp({ disk: diskWith(pageKey(0, 1), damage) });
  const slice = await app.history.slice(app.root(), {});
  expect([slice.damagedPages, slice.entries.length]).toEqual([1, TRADES - PAGE_SIZE]);
  expect(slice.entries.at(-1)).toMatchObject({ trade: { id: 'trade-0' } });
  expect(await app.history.entry(app.root(), PAGE_SIZE)).toBeNull();

  expect(valueOf(await app.exporter.record(() => {}))).toMatchObject({ damagedPages: 1 });
  const { damagedPages, trades } = JSON.parse(app.device.exportFile.text!);
  expect([damagedPages, trades.length]).toEqual([1, TRADES - PAGE_SIZE]);
  expect((await app.buy()).ok).toBe(true);
});

describe.each([
  ['a page', pageKey(0, 1), 33],
  ['the root', ROOT_KEY, 97],
])('an entry of %s', (_where, key, sequence) => {
  const id = `trade-${sequence}`;
  test.each<[string, Damage]>([
    ['wrong in one field', (text) => text.replace(`"id":"${id}"`, '"id":null')],
    ['of an unknown kind', (text) => text.replace(`"${id}":{"kind":"trade"`, `"${id}":{"kind":1`)],
    ['under the next one’s id', (text) => text.replace(`"${id}":`, `"trade-${sequence + 1}":`)],
  ])('that is %s hides only itself', async (_how, damage) => {
    const app = await launchApp({ disk: diskWith(key, damage) });
    for (let count = 0; count < PAGE_SIZE; count += 1) valueOf(await app.buy(100));

    const { entries, damagedPages } = await app.history.slice(app.root(), {});
    expect([damagedPages, entries.length]).toEqual([1, TRADES + PAGE_SIZE - 1]);
    expect(await app.history.entry(app.root(), sequence)).toBeNull();
    expect(await app.history.entry(app.root(), sequence + 1)).toMatchObject({
      trade: { id: `trade-${sequence + 1}` },
    });
  });
});

describe.each<[string, Damage, string?]>([
  ...ANY_VALUE,
  ['out of balance', (text) => text.replace('"cash":', '"cash":1')],
  ['holding a bad quantity', (text) => text.replace('"qty":"', '"qty":"-')],
  ['miscounting its history', (text) => text.replace(`"entries":${TRADES}`, '"entries":7')],
  ['from a newer version', () => '{"formatVersion":3,"ledger":[]}', 'newer'],
])('a root that is %s', (...[_how, damage, problem = 'damaged']) => {
  test('opens recovery, where no command writes', async () => {
    const disk = diskWith(ROOT_KEY, damage);
    const before = new Map(disk.values);
    const app = await launchApp({ disk });
    const { record, pack } = app;
    const commands = [record.confirmAge(), record.reset(), pack.purchase(), app.buy(), app.sell()];
    for (const result of await Promise.all([...commands, app.setWatched(listing(), true)]))
      expect(result).toMatchObject({ refusal: { reason: 'superseded' } });
    await Promise.all([app.catalog.search('frog'), app.launch()]);
    await pass(60_000);

    expect(record.store.getState()).toMatchObject({ phase: 'recovery', root: null, problem });
    expect([disk.log.writes, disk.values]).toEqual([[], before]);
  });

  test('can be saved raw, and then erased', async () => {
    const disk = diskWith(ROOT_KEY, damage);
    const app = await launchApp({ disk });
    valueOf(await app.exporter.raw());
    const file = JSON.parse(app.device.exportFile.text!);
    for (const key of [ROOT_KEY, pageKey(0, 0), pageKey(0, 2)])
      expect(file[key]).toBe(disk.values.get(key)?.trimEnd());

    valueOf(await app.record.erase());
    expect([app.phase(), disk.values.size, app.device.exportFile.text]).toEqual(['gate', 0, null]);
  });
});

describe.each(PLATFORMS)('a root that fails to read on %s', (platform, makeMedium) => {
  async function unreadable() {
    // With no page yet, only the root says that there is a record.
    const medium = makeMedium(seedStore({ trades: 3 }));
    medium.steps.plan('one error');
    return { medium, app: await launchApp({ disk: medium.boot() }) };
  }

  test('is never replaced by a fresh record, and opens on Retry or after a restart', async () => {
    const { medium, app } = await unreadable();
    const before = new Map(medium.values);
    expect(app.record.store.getState()).toMatchObject({ problem: 'unreadable' });

    await app.launch();
    expect(app.phase()).toBe(platform === 'iOS' ? 'recovery' : 'ready');
    await app.record.confirmAge();
    expect(medium.values).toEqual(before);
    expect((await launchApp({ disk: medium.boot() })).book().counts.trades).toBe(3);
  });

  test('can be erased', async () => {
    const { medium, app } = await unreadable();
    valueOf(await app.record.erase());
    await app.launch();
    expect([app.phase(), await tracesOn(medium)]).toEqual(['gate', []]);
  });
});

describe('what could not be read back is not written', () => {
  const withSell = (book: Book) =>
    valueOf(applySell(book, { pool: listing(), qty: '1' }, moment('0.5')));

  test.each<[string, (book: Book) => Change]>([
    [
      'settings out of range',
      (book) => ({ book: { ...book, settings: { ...book.settings, rapidCount: 0 } } }),
    ],
    [
      'a malformed watch item',
      (book) => ({ book: valueOf(watched(book, listing(1, { tokenAddress: '?' }), 0)) }),
    ],
    [
      'an invalid position beside a valid entry',
      (book) => {
        const { book: after, entries } = withSell(book);
        const id = tokenKey(listing());
        const positions = { ...after.positions, [id]: { ...after.positions[id], qty: '1e-7' } };
        return { book: { ...after, positions }, entries };
      },
    ],
    [
      'an invalid entry',
      (book) => {
        const { book: after, entries } = withSell(book);
        return {
          book: after,
          entries: [{ ...entries[0], trade: { ...entries[0].trade, qty: '' } }],
        };
      },
    ],
    [
      'an entry that is not counted',
      (book) => ({ book: { ...book }, entries: withSell(book).entries }),
    ],
    ['a book out of balance', (book) => ({ book: { ...book, positions: {} } })],
    [
      'a change that throws',
      () => {
        throw new TypeError('A bug');
      },
    ],
  ])('%s is a bug for the error screen, and never full storage', async (_what, change) => {
    const disk = memoryDisk(new Map(STORE));
    const { record } = await launchApp({ disk });
    const result = await record.commit('routine', (book) => done(change(book)));
    expect([result, disk.log.writes]).toEqual([refused({ reason: 'superseded' }), []]);
    expect(record.store.getState().bug).toBeInstanceOf(Error);

    record.dismissBug();
    valueOf(await record.commit('routine', (book) => done(withSell(book))));
    expect(record.store.getState().bug).toBeNull();
  });

  test('a root too large for Android', async () => {
    const medium = androidMedium();
    const app = await enterApp({ disk: medium.boot() });
    const name = '蛙'.repeat(100_000);
    let saved = 0;
    for (let index = 1; index <= 10; index += 1)
      saved += Number((await app.setWatched(listing(index, { name }), true)).ok);

    const restarted = await launchApp({ disk: medium.boot() });
    expect([saved, Object.keys(restarted.book().watchlist).length]).toEqual([5, 5]);
  });
});
