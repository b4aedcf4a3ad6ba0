import { memoryDisk } from '@testing/fakeDevice';
import { launchApp } from '@testing/model/runningApp';
import { listing, NOW_MS, valueOf } from '@testing/orders';
import { seedStore } from '@testing/seedStore';

import { subjectOf } from '@/lib/storage/format';
import type { HistoryQuery } from '@/lib/storage/history';
import { pageKey, PAGES_PREFIX, QUOTES_KEY, ROOT_KEY } from '@/lib/storage/keys';

const TRADES = 50_000;
const HOUR_MS = 3_600_000;
const WEEK_AGO_MS = NOW_MS - 168 * HOUR_MS;
/** Ten minutes apart, up to now: pages 0 to 1,561, and 16 more trades in the root. */
const STORE = seedStore({ trades: TRADES, pools: [1, 2, 3, 4].map((index) => listing(index)) });

const countDown = (from: number, to: number): number[] =>
  Array.from({ length: from - to + 1 }, (_, index) => from - index);
const ids = (from: number, to: number) => countDown(from, to).map((index) => `trade-${index}`);
const pages = (from: number, to: number) => countDown(from, to).map((page) => pageKey(0, page));

// Long reads pause on real timers, so only the date is faked.
const setClock = (nowMs: number) => jest.spyOn(Date, 'now').mockReturnValue(nowMs);
afterEach(() => void jest.restoreAllMocks());

async function longHistory() {
  const disk = memoryDisk(new Map(STORE));
  const app = await launchApp({ disk });
  app.stop();
  async function read(query: HistoryQuery) {
    disk.log.reads.length = 0;
    const { entries, next } = await app.history.slice(app.root(), query);
    const pagesRead = disk.log.reads.filter((key) => key.startsWith(PAGES_PREFIX));
    return { ids: entries.map((entry) => subjectOf(entry).id), pagesRead, next };
  }
  return { app, disk, read };
}

describe('with 50,000 trades', () => {
  test('launch reads the root and the quotes, and writes nothing', async () => {
    const { app, disk } = await longHistory();
    expect(app.book().counts.trades).toBe(TRADES);
    expect(disk.log).toEqual({ reads: [ROOT_KEY, QUOTES_KEY], writes: [] });
  });

  test('each slice reads only its own pages, and the next goes on from there', async () => {
    const { read } = await longHistory();
    const first = await read({ atLeast: 40 });
    expect(first).toEqual({ ids: ids(49_999, 49_952), pagesRead: pages(1561, 1561), next: 1560 });
    expect(await read({ atLeast: 40, from: first.next! })).toMatchObject({
      ids: ids(49_951, 49_888),
      pagesRead: pages(1560, 1559),
    });
  });

  test('a slice of one token holds only that token', async () => {
    const { read } = await longHistory();
    expect(await read({ token: listing(4), atLeast: 10 })).toMatchObject({
      ids: ids(49_999, 49_952).filter((_, index) => index % 4 === 0),
      pagesRead: pages(1561, 1561),
    });
  });

  test('the last 168 hours read only the pages that hold them', async () => {
    const { read } = await longHistory();
    expect(await read({ sinceMs: WEEK_AGO_MS })).toEqual({
      ids: ids(49_999, 48_991),
      pagesRead: pages(1561, 1530),
      next: null,
    });
  });

  test('the last 168 hours are found behind pages made while the clock was set back', async () => {
    const { app, read } = await longHistory();
    setClock(NOW_MS - 1000 * HOUR_MS);
    valueOf(await app.acceptClock());
    for (let count = 0; count < 100; count += 1) valueOf(await app.buy(100));
    setClock(NOW_MS);
    valueOf(await app.buy(100));

    expect(await read({ sinceMs: WEEK_AGO_MS })).toEqual({
      ids: ['trade-50100', ...ids(49_999, 48_991)],
      pagesRead: pages(1564, 1530),
      next: null,
    });
    expect((await read({ atLeast: 110 })).ids.slice(0, 110)).toEqual(ids(50_100, 49_991));
  });

  test('a clock set back a day adds only that day’s pages to the last 168 hours', async () => {
    const { app, read } = await longHistory();
    setClock(NOW_MS - 24 * HOUR_MS);
    valueOf(await app.acceptClock());
    valueOf(await app.buy(100));
    expect(await read({ sinceMs: WEEK_AGO_MS - 24 * HOUR_MS })).toMatchObject({
      ids: ids(50_000, 48_847),
      pagesRead: pages(1561, 1526),
    });
  });

  test('an aborted read stops', async () => {
    const { read } = await longHistory();
    expect((await read({ signal: AbortSignal.abort() })).pagesRead).toEqual([]);
  });

  test('the export holds every trade, oldest first, and reports its progress', async () => {
    const { app } = await longHistory();
    const shares: number[] = [];
    valueOf(await app.exporter.record((share) => shares.push(share)));

    const { trades } = JSON.parse(app.device.exportFile.text!);
    expect(trades.map(({ id }: { id: string }) => id)).toEqual(ids(TRADES - 1, 0).reverse());
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBeCloseTo(1);
  });
});
