import { parse } from 'papaparse';

import { ROOT_KEY } from '@/lib/storage/keys';
import { memoryDisk } from '@testing/fakeDevice';
import { fillRecord } from '@testing/model/busyRecord';
import { freezeTime } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, NOTES, valueOf } from '@testing/orders';
import { seedStore } from '@testing/seedStore';
import { exportedText, finishedRound } from '@testing/transfer';

freezeTime();

const POOL = 'id chainId tokenAddress pairAddress symbol';
const FIELDS = {
  portfolio: 'id startingCash cash realizedPnl createdAt resetCount',
  settings:
    'ageConfirmed packOwned capCents lossPauseOn lossPauseMin rapidOn rapidCount rapidWindowMin ' +
    'rapidPauseMin pauseUntil pauseReason',
  positions: `${POOL} name source qty costBasis openedAt updatedAt exits`,
  trades:
    `${POOL} source side qty quotePriceUsd effectivePriceUsd grossCents feeCents netCents ` +
    'realizedPnlCents quoteStatus quoteAgeSec usedLastKnown trigger liquidityUsd createdAt',
  notes: 'id tradeId thesis invalidation createdAt',
  watchlist: `${POOL} name addedAt`,
  pauseEvents: 'id reason startedAt endsAt',
  capHits: `${POOL} attemptedCents capCents createdAt`,
  replayRounds:
    `${POOL} name kind startedAt endedAt playedAt resultCents costsCents drawdownCents ` +
    'holdingCents trades',
};

const exported = async (app: App) => JSON.parse(await exportedText(app));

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
  valueOf(await app.record.rounds.add(app.root(), finishedRound('round-1')));
  const { formatVersion, exportedAt, ...parts } = await exported(app);

  expect([formatVersion, exportedAt]).toEqual([2, '2027-01-06T12:00:00.000Z']);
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
  jest.spyOn(app.device.exportFile, 'create').mockImplementation(() => {
    throw new Error('No room');
  });
  expect(await app.exporter.record(() => {})).toEqual({ ok: false, refusal: 'failed' });
});

test('a launch removes the previous export file', async () => {
  const app = await enterApp();
  await exported(app);
  await app.launch();
  expect(app.device.exportFile.text).toBeNull();
});

test('a long history is written as it is read, in small pieces', async () => {
  const disk = memoryDisk(seedStore({ trades: 1500 }));
  const app = await launchApp({ disk });
  const pieces: [length: number, readsSoFar: number][] = [];
  jest.spyOn(app.device.exportFile, 'create').mockReturnValue({
    append: ({ length }) => void pieces.push([length, disk.log.reads.length]),
    share: async () => {},
  });
  valueOf(await app.exporter.record());
  expect(Math.max(...pieces.map(([length]) => length))).toBeLessThan(130_000);
  expect(new Set(pieces.map(([, reads]) => reads)).size).toBeGreaterThan(4);
});

test('the CSV keeps text as text and sums as numbers', async () => {
  const app = await enterApp();
  await app.usePack();
  const notes = { thesis: '=SUM(A1), "déjà vu" 🐸', invalidation: '-20% from here\nor less' };
  const pool = listing(1, { symbol: '@FROG' });
  valueOf(await app.openTicket().buy({ ...buyOrder(10_000, '0.5', pool), notes }));
  valueOf(await app.sell('100', pool));
  valueOf(await app.exporter.csv());

  const { kind, text } = app.device.exportFile;
  expect([kind, text![0], text!.split('\r\n').length]).toEqual(['trades', '\ufeff', 4]);
  expect(parse(text!, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      createdAt: '2027-01-06T12:00:00.000Z',
      symbol: "'@FROG",
      qty: '197.524752475247524752',
      grossUsd: '100.00',
      realizedPnlUsd: '',
      thesis: `'${notes.thesis}`,
      invalidation: `'${notes.invalidation}`,
    },
    { side: 'sell', trigger: 'manual', realizedPnlUsd: '-1.25', thesis: '' },
  ]);
});

test.each([
  ['is whole', (root: string) => root.replace('"cash":', '"cash":-')],
  ['is cut short', (root: string) => root.slice(0, root.indexOf('receipt-token') + 11)],
])('the recovery file has its own name, and leaves out a token that %s', async (_, damage) => {
  const disk = memoryDisk();
  await fillRecord(await enterApp({ disk }));
  disk.values.set(ROOT_KEY, damage(disk.values.get(ROOT_KEY)!));
  const app = await launchApp({ disk });
  valueOf(await app.exporter.raw());

  const { kind, text } = app.device.exportFile;
  expect(kind).toBe('recovery');
  expect(text).not.toContain('receipt-');
  expect(Object.keys(JSON.parse(text!))).toEqual([...disk.values.keys()]);
});
