import { memoryDisk, memoryReceipt } from '@testing/fakeDevice';
import { freezeTime, pass, shiftClock } from '@testing/model/fakeTime';
import { enterApp, launchApp, promptBilling, type App } from '@testing/model/runningApp';
import { valueOf } from '@testing/orders';

import { createLocalBilling } from '@/lib/billing/localBilling';
import { refused } from '@/types/outcome';

freezeTime();

const MINUTE_MS = 60_000;
const PAUSED = { ok: false, refusal: { reason: 'paused' } };

describe('the purchase', () => {
  async function unlock(app: App, way: 'purchase' | 'restore') {
    const result = app.pack[way]();
    await pass(1000);
    return result;
  }

  test.each(['restore', 'purchase'] as const)(
    'is off after Erase, until %s brings back the same receipt',
    async (way) => {
      const app = await enterApp({ billing: createLocalBilling(memoryReceipt()) });
      valueOf(await unlock(app, 'purchase'));
      const { purchaseToken } = app.book().settings;
      valueOf(await app.record.erase());
      valueOf(await app.record.confirmAge());
      expect(app.book().settings).toMatchObject({ packOwned: false, purchaseToken: null });

      valueOf(await unlock(app, way));
      expect(app.book().settings).toMatchObject({ packOwned: true, purchaseToken });
    }
  );

  test.each([
    ['cancelled', async () => refused('cancelled')],
    ['refused', async () => refused('refused')],
    ['unreachable', async () => refused('unreachable')],
    ['unreachable', () => Promise.reject(new Error('No store'))],
  ])('changes nothing when billing is %s', async (reason, answer) => {
    const disk = memoryDisk();
    const billing = { ...promptBilling, purchasePack: answer, restore: answer };
    const app = await enterApp({ disk, billing });
    const [root, values] = [app.root(), new Map(disk.values)];
    expect(await app.pack.purchase()).toEqual(refused({ reason }));
    expect(await app.pack.restore()).toEqual(refused({ reason }));
    expect([app.root(), disk.values]).toEqual([root, values]);
  });

  test('does not reach a record begun after an Erase that overtook it', async () => {
    const app = await enterApp({ billing: createLocalBilling(memoryReceipt()) });
    const result = app.pack.purchase();
    valueOf(await app.record.erase());
    valueOf(await app.record.confirmAge());
    await pass(1000);
    expect(await result).toEqual(refused({ reason: 'superseded' }));
    expect(app.book().settings.packOwned).toBe(false);
  });
});

describe('a pause', () => {
  async function pausedApp(disk = memoryDisk()) {
    const app = await enterApp({ disk });
    await app.usePack({ lossPauseOn: true, lossPauseMin: 15 });
    valueOf(await app.buy());
    valueOf(await app.sell('50'));
    return app;
  }

  async function expectEndIn(app: App, ms: number) {
    valueOf(await app.acceptClock());
    await pass(ms - 1);
    expect(await app.buy()).toEqual(PAUSED);
    await pass(1);
    expect((await app.buy()).ok).toBe(true);
  }

  test('survives a restart and ends on time', async () => {
    const disk = memoryDisk();
    (await pausedApp(disk)).stop();
    await pass(10 * MINUTE_MS);
    await expectEndIn(await launchApp({ disk }), 5 * MINUTE_MS);
  });

  test('lasts no longer than its length after the clock is set back', async () => {
    const app = await pausedApp();
    shiftClock(-1440 * MINUTE_MS);
    await pass(1000);
    await expectEndIn(app, 15 * MINUTE_MS);
  });

  test('lasts no longer than its length after the clock is set back between launches', async () => {
    const disk = memoryDisk();
    (await pausedApp(disk)).stop();
    shiftClock(-1440 * MINUTE_MS);
    await expectEndIn(await launchApp({ disk }), 15 * MINUTE_MS);
  });

  test('that has ended is not revived by a clock set back', async () => {
    const app = await pausedApp();
    await pass(15 * MINUTE_MS);
    shiftClock(-10 * MINUTE_MS);
    expect((await app.buy()).ok).toBe(true);
  });

  test('stands when its rule is switched off, and never blocks a sell or an export', async () => {
    const app = await pausedApp();
    valueOf(await app.pack.saveRules({ ...app.book().settings, lossPauseOn: false }));
    expect(await app.buy()).toEqual(PAUSED);
    expect((await app.sell()).ok).toBe(true);
    expect((await app.exporter.record(() => {})).ok).toBe(true);
  });
});
