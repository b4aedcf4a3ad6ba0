import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { androidMedium } from '@testing/disks/tables';
import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';
import { seedStore } from '@testing/seedStore';

import { PAGE_SIZE } from '@/lib/storage/format';
import { LISTS_KEY, pageKey, QUOTES_KEY, ROOT_KEY } from '@/lib/storage/keys';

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
  ['wrong in one field', (text) => text.replace('"side":"buy"', '"side":"hold"')],
  ['short of an entry', (text) => text.replace('"trade-33":', '"trade-34":')],
])('a page that is %s costs only that page', async (_how, damage) => {
  const app = await launchApp({ disk: diskWith(pageKey(0, 1), damage) });
  const slice = await app.history.slice(app.root(), {});
  expect([slice.damagedPages, slice.entries.length]).toEqual([1, TRADES - PAGE_SIZE]);
  expect(slice.entries.at(-1)).toMatchObject({ trade: { id: 'trade-0' } });
  expect(await app.history.entry(app.root(), PAGE_SIZE)).toBeNull();

  expect(valueOf(await app.exporter.record(() => {}))).toEqual({ damagedPages: 1 });
  const { damagedPages, trades } = JSON.parse(app.device.exportFile.text!);
  expect([damagedPages, trades.length]).toEqual([1, TRADES - PAGE_SIZE]);
  expect((await app.buy()).ok).toBe(true);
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

    expect(record.store.getState()).toEqual({ phase: 'recovery', root: null, problem });
    expect([disk.log.writes, disk.values]).toEqual([[], before]);
  });

  test('can be saved raw, and then erased', async () => {
    const disk = diskWith(ROOT_KEY, damage);
    const app = await launchApp({ disk });
    valueOf(await app.exporter.raw());
    expect(JSON.parse(app.device.exportFile.text!)).toEqual(Object.fromEntries(disk.values));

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
  test('settings out of range and a malformed watch item', async () => {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    const results = [
      await app.pack.saveRules({ ...app.book().settings, rapidCount: 0 }),
      await app.setWatched(listing(1, { tokenAddress: 'not an address' }), true),
    ];
    expect(results).toEqual(Array(2).fill({ ok: false, refusal: { reason: 'not-saved' } }));
    expect((await launchApp({ disk })).phase()).toBe('ready');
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
