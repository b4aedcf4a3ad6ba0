import { memoryDisk } from '@testing/fakeDevice';
import { fillRecord } from '@testing/model/busyRecord';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled } from '@testing/model/runningApp';
import { listing, NOTES, valueOf } from '@testing/orders';

import { PAGES_PREFIX, ROOT_KEY } from '@/lib/storage/keys';

freezeTime();

async function busyApp() {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  await fillRecord(app);
  app.drafts.set('token', NOTES);
  return { app, disk };
}

describe('Reset', () => {
  test('clears money, positions, history, notes, pause events and cap hits', async () => {
    const { app, disk } = await busyApp();
    expect(await app.record.reset()).toEqual({ ok: true, value: { swept: true } });

    const { portfolio, positions } = app.book();
    expect(portfolio).toMatchObject({ cash: 1_000_000, realizedPnl: 0, resetCount: 1 });
    expect([positions, await app.entries(), app.drafts.size]).toEqual([{}, [], 0]);
    expect([...disk.values.keys()].filter((key) => key.startsWith(PAGES_PREFIX))).toEqual([]);
    expect([...disk.values.values()].join()).not.toContain(NOTES.thesis);
  });

  test('keeps the watchlist, the settings and a running pause', async () => {
    const { app, disk } = await busyApp();
    const { watchlist, settings } = app.book();
    valueOf(await app.record.reset());

    const restarted = await launchApp({ disk });
    expect(restarted.book()).toMatchObject({ watchlist, settings });
    expect(await restarted.buy()).toMatchObject({ refusal: { reason: 'paused' } });
  });
});

describe('Erase', () => {
  test('leaves no key, export file or memory, whatever was in flight', async () => {
    const { app, disk } = await busyApp();
    valueOf(await app.exporter.record(() => {}));
    app.toasts.show({ title: 'Sold 100 FROG' });
    app.market.setDelay(3000);
    const inFlight = [
      app.buy(),
      app.quotes.refresh([listing(), listing(4)]),
      app.catalog.search('moth'),
      app.catalog.poolPage('base', 'all', 1),
    ];

    const erased = app.record.erase();
    const queuedBehind = [
      app.sell(),
      app.setWatched(listing(), true),
      app.exporter.record(() => {}),
    ];
    valueOf(await erased);
    disk.log.writes.length = 0;
    await pass(3000);
    await pass(3_600_000);
    await Promise.all([...inFlight, ...queuedBehind]);

    expect([disk.values.size, disk.log.writes]).toEqual([0, []]);
    expect(app.device.exportFile.text).toBeNull();
    expect(app.record.store.getState()).toMatchObject({ phase: 'gate', root: null });
    expect(app.quotes.store.getState()).toEqual({ held: {}, samples: {}, fault: null });
    expect([app.drafts.size, app.toasts.store.getState().toast]).toEqual([0, null]);
  });

  test('lets nothing from before into the next record, from memory or from a late reply', async () => {
    const { app, disk } = await busyApp();
    app.market.setDelay(3000);
    void app.quotes.refresh([listing()]);
    void app.catalog.search('moth');
    valueOf(await app.record.erase());
    valueOf(await app.record.confirmAge());
    await pass(3000);
    expect([...disk.values.keys()]).toEqual([ROOT_KEY]);
    expect(app.state().priceUsd).toBeNull();

    app.market.setDelay(0);
    app.market.setCondition('unreachable');
    await expect(app.catalog.search('frog')).rejects.toThrow('unreachable');
    await expect(app.catalog.search('moth')).rejects.toThrow('unreachable');
  });

  test('shows the age gate before the old data is swept, and a launch finishes the sweep', async () => {
    const { app, disk } = await busyApp();
    valueOf(await app.exporter.record(() => {}));
    const stuck = jest.spyOn(disk, 'multiRemove').mockReturnValue(new Promise(() => {}));
    void app.record.erase();
    await settled();
    expect([app.phase(), app.device.exportFile.text]).toEqual(['gate', null]);

    stuck.mockRestore();
    expect([(await launchApp({ disk })).phase(), disk.values.size]).toEqual(['gate', 0]);
  });

  test('says so when old data could not be removed yet', async () => {
    const { app, disk } = await busyApp();
    jest.spyOn(disk, 'multiRemove').mockRejectedValue(new Error('Disk error'));
    expect(await app.record.erase()).toEqual({ ok: true, value: { swept: false } });
  });
});

describe('the age gate', () => {
  test('writes nothing until it is confirmed', async () => {
    const disk = memoryDisk();
    const app = await launchApp({ disk });
    await Promise.all([app.quotes.refresh([listing()]), app.catalog.search('frog'), app.buy()]);
    await pass(60_000);
    expect([app.phase(), disk.log.writes]).toEqual(['gate', []]);
  });

  test('is one write, and is safe to repeat', async () => {
    const disk = memoryDisk();
    const app = await launchApp({ disk });
    await Promise.all([app.record.confirmAge(), app.record.confirmAge()]);
    expect(disk.log.writes).toEqual([ROOT_KEY]);

    valueOf(await app.buy());
    valueOf(await app.record.confirmAge());
    expect(app.book().portfolio.cash).toBe(990_000);
  });
});
