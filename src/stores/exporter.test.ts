import { memoryDisk } from '@testing/fakeDevice';
import { fillRecord } from '@testing/model/busyRecord';
import { freezeTime } from '@testing/model/fakeTime';
import { enterApp, settled, type App } from '@testing/model/runningApp';
import { NOTES, valueOf } from '@testing/orders';

freezeTime();

const POOL = 'id chainId tokenAddress pairAddress symbol';
const FIELDS = {
  portfolio: 'id startingCash cash realizedPnl createdAt resetCount',
  settings:
    'ageConfirmed packOwned capCents lossPauseOn lossPauseMin rapidOn rapidCount rapidWindowMin ' +
    'rapidPauseMin pauseUntil pauseReason',
  positions: `${POOL} name source qty costBasis openedAt updatedAt`,
  trades:
    `${POOL} source side qty quotePriceUsd effectivePriceUsd grossCents feeCents netCents ` +
    'realizedPnlCents quoteStatus quoteAgeSec usedLastKnown createdAt',
  notes: 'id tradeId thesis invalidation createdAt',
  watchlist: `${POOL} name addedAt`,
  pauseEvents: 'id reason startedAt endsAt',
  capHits: `${POOL} attemptedCents capCents createdAt`,
};

async function exported(app: App) {
  valueOf(await app.exporter.record(() => {}));
  return JSON.parse(app.device.exportFile.text!);
}

/** An export that has read nothing yet, and goes on when it is released. */
async function stalledExport() {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  await fillRecord(app);
  let release = () => {};
  jest.spyOn(disk, 'getItem').mockImplementationOnce(async (key) => {
    await new Promise<void>((resolve) => (release = resolve));
    return disk.values.get(key) ?? null;
  });
  const result = app.exporter.record(() => {});
  await settled();
  return { app, result, release };
}

test('the export has exactly the documented parts and fields', async () => {
  const app = await enterApp();
  await fillRecord(app);
  const { formatVersion, exportedAt, ...parts } = await exported(app);

  expect([formatVersion, exportedAt]).toEqual([1, '2027-01-06T12:00:00.000Z']);
  expect(Object.keys(parts).sort()).toEqual(Object.keys(FIELDS).sort());
  for (const [part, fields] of Object.entries(FIELDS))
    expect(Object.keys([parts[part]].flat()[0]).sort()).toEqual(fields.split(' ').sort());
  expect(app.device.exportFile.text).not.toContain(app.book().settings.purchaseToken);
});

test('the export holds every record, with trades oldest first', async () => {
  const app = await enterApp();
  await fillRecord(app);
  const { trades, notes, positions, pauseEvents, capHits, watchlist } = await exported(app);

  const lists = [trades, notes, positions, pauseEvents, capHits, watchlist];
  expect(lists.map(({ length }) => length)).toEqual([71, 70, 2, 1, 1, 1]);
  expect(trades[0]).toMatchObject({ id: 'trade-0', side: 'buy', source: 'stand-in' });
  expect(trades[70]).toMatchObject({ id: 'trade-71', side: 'sell' });
  expect(notes[69]).toMatchObject({ tradeId: 'trade-69', ...NOTES });
});

test('a new record exports empty arrays', async () => {
  expect(await exported(await enterApp())).toMatchObject({ trades: [], notes: [], capHits: [] });
});

test('trades made during an export are not in it', async () => {
  const { app, result, release } = await stalledExport();
  const { cash } = app.book().portfolio;
  for (let count = 0; count < 40; count += 1) valueOf(await app.sell());
  release();
  valueOf(await result);

  const { portfolio, trades } = JSON.parse(app.device.exportFile.text!);
  expect([portfolio.cash, trades.length]).toEqual([cash, 71]);
});

test.each(['reset', 'erase'] as const)('an export overtaken by %s makes no file', async (wipe) => {
  const { app, result, release } = await stalledExport();
  valueOf(await app.record[wipe]());
  release();
  expect(await result).toEqual({ ok: false, refusal: 'superseded' });
  expect(app.device.exportFile.text).toBeNull();
});

test('a file that cannot be written is reported', async () => {
  const app = await enterApp();
  jest.spyOn(app.device.exportFile, 'share').mockRejectedValue(new Error('No room'));
  expect(await app.exporter.record(() => {})).toEqual({ ok: false, refusal: 'failed' });
});

test('a launch removes the previous export file', async () => {
  const app = await enterApp();
  await exported(app);
  await app.launch();
  expect(app.device.exportFile.text).toBeNull();
});
