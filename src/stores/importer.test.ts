import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { pauseLeftMs } from '@/lib/discipline/pauses';
import { tokenKey } from '@/lib/market/identity';
import { cents } from '@/lib/money/cents';
import { pageKey, ROOT_KEY } from '@/lib/storage/keys';
import { portionOf } from '@/lib/trading/pricing';
import { memoryDisk } from '@testing/fakeDevice';
import { fillRecord } from '@testing/model/busyRecord';
import { freezeTime, pass, shiftClock } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, valueOf } from '@testing/orders';
import { exportedText, finishedRound, importText } from '@testing/transfer';

freezeTime();

const MINUTE = 60_000;
const LEVELS = { stopPriceUsd: '0.3', targetPriceUsd: '0.8', targetPercent: 50 } as const;
const exported = async (app: App) => JSON.parse(await exportedText(app));

async function busyApp(disk = memoryDisk()) {
  const app = await enterApp({ disk });
  await fillRecord(app);
  return app;
}

const pool = fc.integer({ min: 1, max: 3 }).map((index) => listing(index));
const note = fc.string({ unit: 'binary', maxLength: 30 }).map((text) => `Reason: ${text} it is`);
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      buy: pool,
      spendCents: fc.integer({ min: 100, max: 60_000 }),
      thesis: note,
      hasExits: fc.boolean(),
    }),
  },
  { weight: 3, arbitrary: fc.record({ sell: pool, percent: fc.constantFrom(25, 50, 100) }) },
  {
    weight: 2,
    arbitrary: fc.record({ priceUsd: fc.constantFrom('0.5', '0.25', '0.9', '0.4321') }),
  },
  fc.record({ capCents: fc.integer({ min: 100, max: 80_000 }), pauses: fc.boolean() }),
  fc.record({ watch: pool }),
  fc.record({ round: fc.nat(1000) }),
  fc.record({ shiftMs: fc.constantFrom(-2 * MINUTE, -60 * MINUTE, 20 * MINUTE) })
);

async function take(app: App, next) {
  if (next.buy) {
    await app.quotes.refresh([next.buy]);
    const order = buyOrder(next.spendCents, app.state(next.buy).priceUsd!, next.buy);
    const notes = { ...order.notes, thesis: next.thesis };
    await app.openTicket().buy({ ...order, notes, ...(next.hasExits && { exits: LEVELS }) });
  } else if (next.sell) {
    const held = app.book().positions[tokenKey(next.sell)];
    if (held) await app.sell(portionOf(held.qty, next.percent), next.sell);
  } else if (next.priceUsd) {
    app.market.setQuote(next);
  } else if (next.capCents) {
    const { capCents, pauses } = next;
    await app.usePack({ capCents, lossPauseOn: pauses, rapidOn: pauses, rapidPauseMin: 1 });
  } else if (next.watch) {
    await app.setWatched(next.watch, true);
  } else if (next.shiftMs) {
    shiftClock(next.shiftMs);
    await app.acceptClock();
  } else {
    const id = `round-${app.root().roundCount}`;
    valueOf(await app.record.rounds.add(app.root(), finishedRound(id, 100 + next.round)));
  }
  await pass(25_000);
  await app.exits.settle();
}

test('Export, Erase, Import, Export gives the same record', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      const app = await enterApp();
      for (const next of steps) await take(app, next);
      const [text, entries, book] = [await exportedText(app), await app.entries(), app.book()];

      valueOf(await app.record.erase());
      valueOf(await app.record.confirmAge());
      if (book.settings.packOwned) valueOf(await app.pack.restore());
      valueOf(await importText(app, text));
      await settled();

      expect(await exported(app)).toEqual(JSON.parse(text));
      expect(await app.entries()).toEqual(entries);
      expect([app.book().positions, app.book().counts]).toEqual([book.positions, book.counts]);
      app.stop();
    }),
    { numRuns: 40 }
  ));

test('an export made by release 1.0.1 comes in whole, and goes out the same', async () => {
  const text = readFileSync('testing/fixtures/export-v1.json', 'utf8');
  const { formatVersion: _version, exportedAt: _at, ...old } = JSON.parse(text);
  const app = await enterApp();
  await app.usePack();
  valueOf(await importText(app, text));

  const first = await exported(app);
  expect(first).toMatchObject({ ...old, replayRounds: [] });
  expect(first.trades.every(({ trigger }) => trigger === 'manual')).toBe(true);
  valueOf(await importText(app, JSON.stringify(first)));
  expect(await exported(app)).toEqual(first);
});

test('the record is replaced and not merged, survives a restart, and takes new trades', async () => {
  const text = await exportedText(await busyApp());
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  valueOf(await app.buy(700, listing(4)));
  valueOf(await importText(app, text));

  const restarted = await launchApp({ disk });
  expect((await exported(restarted)).trades).toEqual(JSON.parse(text).trades);
  expect(valueOf(await restarted.sell()).id).toBe('trade-72');
});

test('a file neither grants the pack nor takes it away', async () => {
  const [owner, other] = [await busyApp(), await enterApp()];
  const [withPack, without] = [await exported(owner), await exportedText(other)];
  withPack.settings.purchaseToken = 'forged';
  valueOf(await importText(other, JSON.stringify(withPack)));
  valueOf(await importText(owner, without));
  expect(other.book().settings).toMatchObject({ packOwned: false, purchaseToken: null });
  expect(owner.book().settings).toMatchObject({ packOwned: true, purchaseToken: 'receipt-token' });
});

test('a pause that starts while the dialog is open outlasts the import', async () => {
  const app = await enterApp();
  await app.usePack({ lossPauseOn: true });
  valueOf(await app.buy());
  app.device.importFile.content = await exportedText(app);
  const file = valueOf((await app.importer.choose(() => {}))!);
  valueOf(await app.sell('100'));
  valueOf(await app.importer.replaceWith(file, () => {}));
  expect(pauseLeftMs(app.book(), Date.now())).toBe(15 * MINUTE);
});

test('a pause in a file lasts no longer than any pause can', async () => {
  const file = await exported(await busyApp());
  file.settings.pauseUntil = '2999-01-01T00:00:00.000Z';
  const app = await enterApp();
  valueOf(await importText(app, JSON.stringify(file)));
  expect(pauseLeftMs(app.book(), Date.now())).toBe(1440 * MINUTE);
});

test('imported positions are quoted at once, and a stop passed since the export fills', async () => {
  const app = await enterApp();
  valueOf(await app.openTicket().buy({ ...buyOrder(10_000), exits: LEVELS }));
  valueOf(await app.buy(10_000, listing(2)));
  const text = await exportedText(app);
  valueOf(await app.record.erase());
  await pass(MINUTE);
  app.market.setQuote({ priceUsd: '0.2' });
  await pass(MINUTE);
  app.market.setQuote({ priceUsd: '0.6' });
  await pass(MINUTE);

  valueOf(await app.record.confirmAge());
  valueOf(await importText(app, text));
  await settled();
  expect(app.state(listing(2))).toMatchObject({ status: 'RECENT', priceUsd: '0.6' });
  expect((await exported(app)).trades.slice(2)).toMatchObject([
    { trigger: 'stop', quotePriceUsd: '0.2' },
  ]);
});

test('an export with a damaged page keeps its ids and stays marked', async () => {
  const disk = memoryDisk();
  const source = await busyApp(disk);
  disk.values.set(pageKey(0, 0), 'garbage');
  const file = await exported(source);
  expect([file.damagedPages, file.trades.length]).toEqual([1, 39]);

  const app = await enterApp();
  await app.usePack();
  valueOf(await importText(app, JSON.stringify(file)));
  expect(await exported(app)).toEqual(file);
  expect((await app.history.slice(app.root(), {})).damagedPages).toBe(1);

  file.portfolio.cash += 1;
  expect(await importText(app, JSON.stringify(file))).toMatchObject({
    refusal: expect.stringContaining('do not balance'),
  });
});

test('a record that does not open can be replaced', async () => {
  const disk = memoryDisk();
  const text = await exportedText(await busyApp(disk));
  disk.values.set(ROOT_KEY, '{"formatVersion":2,"book":');
  const app = await launchApp({ disk });
  expect(app.phase()).toBe('recovery');
  valueOf(await importText(app, text));
  expect((await exported(app)).trades).toEqual(JSON.parse(text).trades);
});

test('a refused file, a closed chooser and a broken one write nothing', async () => {
  const disk = memoryDisk();
  const app = await busyApp(disk);
  const file = await exported(app);
  file.portfolio.cash = cents(5_000_000);
  const before = new Map(disk.values);

  expect(await app.importer.choose(() => {})).toBeNull();
  expect((await importText(app, JSON.stringify(file))).ok).toBe(false);
  jest.spyOn(app.device.importFile, 'choose').mockRejectedValue(new Error('No access'));
  expect(await importText(app, '')).toMatchObject({
    refusal: expect.stringContaining('could not be read'),
  });
  expect(disk.values).toEqual(before);
});
