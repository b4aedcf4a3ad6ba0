import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { holdsText, restart } from '@testing/disks/restart';
import { memoryDisk } from '@testing/fakeDevice';
import cutShort from '@testing/fixtures/store-v1-cut-short.json';
import storeV1 from '@testing/fixtures/store-v1.json';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { launchApp } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';

import { ROOT_KEY } from '@/lib/storage/keys';
import type { Trade } from '@/types/records';

// Users hold stores like this one. Neither the file nor these figures may ever be changed.

freezeTime();

async function openFixture(disk = memoryDisk(new Map(Object.entries(storeV1)))) {
  jest.setSystemTime(new Date('2027-01-06T21:03:30.000Z'));
  const app = await launchApp({ disk });
  valueOf(await app.exporter.record(() => {}));
  return { app, disk, data: JSON.parse(app.device.exportFile.text!) };
}

describe('a store written by format version 1', () => {
  test('keeps its portfolio, settings, positions and watchlist', async () => {
    const { app, data } = await openFixture();
    expect(data.portfolio).toMatchObject({
      startingCash: 1_000_000,
      cash: 932_948,
      realizedPnl: 902,
      createdAt: '2027-01-06T12:00:00.000Z',
      resetCount: 1,
    });
    expect(app.book().settings).toMatchObject({
      ageConfirmed: true,
      packOwned: true,
      purchaseToken: 'receipt-token',
      capCents: 100_000,
      lossPauseOn: true,
      lossPauseMin: 5,
      rapidOn: true,
      rapidCount: 3,
      rapidWindowMin: 5,
      rapidPauseMin: 10,
      pauseUntil: '2027-01-06T21:07:30.000Z',
      pauseReason: 'loss',
    });
    expect(data.positions).toMatchObject([
      { name: 'Lamp Moth 🦋', qty: '7095276740788.832981658821619867', costBasis: 8765 },
      { name: 'Pond Frog', qty: '655.841584158415841576', costBasis: 33_202 },
      { name: 'Other Frog', qty: '27881776.448328871975145408', costBasis: 25_987 },
    ]);
    expect(data.watchlist).toMatchObject([{ symbol: 'YAK' }, { symbol: 'MOTH' }]);
  });

  test('keeps every trade, note, pause event and cap hit', async () => {
    const { damagedPages, trades, notes, pauseEvents, capHits } = (await openFixture()).data;
    const total = (field: string) =>
      trades.reduce((sum: number, trade: Record<string, number>) => sum + trade[field], 0);

    expect(damagedPages).toBeUndefined();
    expect([trades.length, notes.length, pauseEvents.length]).toEqual([107, 66, 23]);
    expect(['grossCents', 'feeCents', 'realizedPnlCents'].map(total)).toEqual([124_070, 294, 902]);
    expect(trades[0]).toMatchObject({
      id: 'trade-0',
      side: 'buy',
      chainId: 'base',
      tokenAddress: '0xAbFFFFF2AbFFFFF2AbFFFFF2AbFFFFF2AbFFFFF2',
      pairAddress: '0xCdFFFFF2CdFFFFF2CdFFFFF2CdFFFFF2CdFFFFF2',
      symbol: 'MOTH',
      source: 'stand-in',
      qty: '8095276740788.832981658821619867',
      quotePriceUsd: '0.0000000000122',
      effectivePriceUsd: '0.000000000012322',
      netCents: 9975,
      realizedPnlCents: null,
      createdAt: '2027-01-06T12:01:00.000Z',
    });
    expect(trades[106]).toMatchObject({
      side: 'sell',
      quoteStatus: 'STALE',
      quoteAgeSec: 32_490,
      usedLastKnown: true,
    });
    expect(notes[0]).toMatchObject({
      tradeId: 'trade-1',
      thesis: 'Round 0: volume is climbing 🐸',
      invalidation: 'It loses the "morning" low.\nThen I sell.',
    });
    expect(pauseEvents.slice(0, 2)).toMatchObject([
      { reason: 'loss', startedAt: '2027-01-06T12:21:00.000Z', endsAt: '2027-01-06T12:26:00.000Z' },
      { reason: 'rapid', endsAt: '2027-01-06T12:51:00.000Z' },
    ]);
    expect(capHits).toMatchObject([{ symbol: 'FROG', attemptedCents: 99_000, capCents: 100_000 }]);
  });

  test('keeps a position’s note, the last known prices and the saved lists', async () => {
    const { app } = await openFixture();
    const { noteAt } = Object.values(app.book().positions)[1];
    expect(await app.history.entry(app.root(), noteAt!)).toMatchObject({
      note: { thesis: 'One last add before the close.' },
    });

    app.device.setOnline(false);
    expect(app.state(listing(3))).toMatchObject({ priceUsd: '0.00000921', ageMs: 1_350_000 });
    expect(await app.catalog.poolPage('solana', 'all', 1)).toMatchObject({
      fault: 'offline',
      data: { pools: [{ symbol: 'FROG' }, { symbol: 'MOTH' }, { symbol: 'FROG' }] },
    });
  });

  test('lists its tokens, and knows when its last trade was', async () => {
    const { app, data } = await openFixture();
    const traded = new Set(data.trades.map((trade: Trade) => trade.tokenAddress).reverse());
    const tokens = await app.history.tokens(app.root());
    expect(tokens.map(({ tokenAddress }) => tokenAddress)).toEqual([...traded]);
    expect(app.book().latestTradeMs).toBe(Date.parse(data.trades[106].createdAt));
  });

  test('loses only the entry that is damaged', async () => {
    const values = new Map(Object.entries(storeV1));
    const key = 'memesim:history:1:0';
    values.set(key, values.get(key)!.replace('"side":"buy"', '"side":null'));
    expect((await openFixture(memoryDisk(values))).data.trades).toHaveLength(106);
  });

  test('serves out its pause, and goes on into a new page', async () => {
    const { app, disk, data } = await openFixture();
    expect(await app.buy()).toMatchObject({ refusal: { reason: 'paused' } });
    await pass(240_000);
    valueOf(await app.buy());
    for (let count = 0; count < 40; count += 1) valueOf(await app.sell());

    const { trades } = (await openFixture(disk)).data;
    expect([trades.length, trades.slice(0, 107)]).toEqual([148, data.trades]);
  });
});

describe.each(PLATFORMS)('on %s, a store that version 1 was killed in', (_platform, makeMedium) => {
  const NOTE = 'volume is climbing';
  const killedIn = (wipe: keyof typeof cutShort) =>
    makeMedium(new Map(Object.entries(storeV1)).set(ROOT_KEY, cutShort[wipe]));

  test('during a Reset finishes it', async () => {
    const medium = killedIn('reset');
    expect(holdsText(medium, NOTE)).toBe(true);
    const app = await restart(medium);
    expect(app.book().portfolio).toMatchObject({ cash: 1_000_000, resetCount: 2 });
    expect(Object.keys(app.book().watchlist)).toHaveLength(2);
    expect([await app.entries(), holdsText(medium, NOTE)]).toEqual([[], false]);
  });

  test('during an Erase finishes it', async () => {
    const medium = killedIn('erase');
    expect([(await restart(medium)).phase(), await tracesOn(medium)]).toEqual(['gate', []]);
  });
});
