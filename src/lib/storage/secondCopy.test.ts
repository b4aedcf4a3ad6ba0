import { iosMedium } from '@testing/disks/ios';
import { FAULTS } from '@testing/disks/medium';
import { tracesOn } from '@testing/disks/platforms';
import { holdsText, restart, wholeRecord } from '@testing/disks/restart';
import { androidMedium } from '@testing/disks/tables';
import storeV1 from '@testing/fixtures/store-v1.json';
import { fillRecord } from '@testing/model/busyRecord';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, settled, type App } from '@testing/model/runningApp';
import { listing, NOTES, valueOf } from '@testing/orders';
import { seedReplacement, seedRound } from '@testing/seedStore';

import { pageKey, ROOT_KEY } from '@/lib/storage/keys';

freezeTime();

async function usedPhone(makeMedium = androidMedium) {
  const medium = makeMedium();
  const app = await enterApp({ disk: medium.boot() });
  await fillRecord(app);
  valueOf(await app.record.rounds.add(app.root(), seedRound()));
  valueOf(await app.record.side.write(app.root(), 'round', 'in progress'));
  await settled();
  app.stop();
  return { medium, app, record: await wholeRecord(app) };
}

const FILE = seedReplacement({ trades: 40, pools: [listing(2)] });
const ENDINGS = {
  Erase: (app: App) => app.record.erase(),
  Reset: (app: App) => app.record.reset(),
  'an import': (app: App) => app.record.replace(FILE),
};

describe('when Android deletes the database', () => {
  test('the record and its last known prices come back, and go on', async () => {
    const { medium, record } = await usedPhone();
    medium.values.clear();
    const app = await restart(medium);
    expect(await wholeRecord(app)).toEqual(record);
    app.device.setOnline(false);
    valueOf(await app.sell());
    expect(await (await restart(medium)).entries()).toHaveLength(record.book!.counts.entries + 1);
  });

  test.each(FAULTS)('it is rebuilt from the copy, despite %s at any step', async (fault) => {
    const { medium, record } = await usedPhone();
    const copies = new Map(medium.copies);
    for (let step = 0, isReached = true; isReached; step += 1) {
      medium.values.clear();
      medium.copies = new Map(copies);
      const app = await restart(medium);
      const first = medium.steps.count;
      medium.steps.plan(fault, step);
      await app.record.keepUp();
      isReached = first + step < medium.steps.count;

      await (await restart(medium)).record.keepUp();
      medium.copies.clear();
      expect([step, await wholeRecord(await restart(medium))]).toEqual([step, record]);
    }
  });

  test('a record from release 1.0.1 comes back, though it has only been opened', async () => {
    jest.setSystemTime(new Date('2027-01-06T21:03:30.000Z'));
    const medium = androidMedium(new Map(Object.entries(storeV1)));
    const record = await wholeRecord(await restart(medium));
    await pass(2000);
    medium.values.clear();
    expect(await wholeRecord(await restart(medium))).toEqual(record);
  });

  describe.each(Object.entries(ENDINGS))('a record ended by %s', (_name, end) => {
    test.each(FAULTS)('never comes back, with %s at any step', async (fault) => {
      const used = (await usedPhone()).medium;
      for (let step = 0, isReached = true; isReached; step += 1) {
        const medium = Object.assign(androidMedium(used.values), { copies: new Map(used.copies) });
        const app = await restart(medium);
        const first = medium.steps.count;
        medium.steps.plan(fault, step);
        const { ok } = await end(app);
        isReached = first + step < medium.steps.count;
        if (!ok) continue;

        medium.values.clear();
        const restarted = await restart(medium);
        expect([step, restarted.record.root()?.book.counts.notes ?? 0]).toEqual([step, 0]);
        valueOf(await restarted.record.confirmAge());
        await restarted.record.keepUp();
        expect([step, holdsText(medium, NOTES.thesis)]).toEqual([step, false]);
      }
    });
  });

  test('an Erase that fails leaves the record that came back', async () => {
    const { medium, record } = await usedPhone();
    medium.values.clear();
    const app = await restart(medium);
    medium.capacity = 0;
    expect((await app.record.erase()).ok).toBe(false);
    expect(await wholeRecord(await restart(medium))).toEqual(record);
  });
});

describe.each([
  ['iOS', iosMedium],
  ['Android', androidMedium],
])('on %s', (_platform, makeMedium) => {
  test.each([ROOT_KEY, pageKey(0, 0)])('a damaged %s is mended from the copy', async (key) => {
    const { medium, record } = await usedPhone(makeMedium);
    medium.values.set(key, medium.values.get(key)!.slice(0, 2000));
    const app = await restart(medium);
    expect(await wholeRecord(app)).toEqual(record);

    valueOf(await app.record.side.write(app.root(), 'cache:any', 1));
    medium.copies.clear();
    expect(await wholeRecord(await restart(medium))).toEqual(record);
  });

  test('a root of a newer release is not replaced by its copy', async () => {
    const { medium } = await usedPhone(makeMedium);
    medium.values.set(ROOT_KEY, '{"formatVersion":3}');
    expect((await restart(medium)).record.store.getState()).toMatchObject({ problem: 'newer' });
  });

  test('Reset clears the history from the copy, and Erase clears it all', async () => {
    const { medium, app } = await usedPhone(makeMedium);
    valueOf(await app.record.reset());
    const left = [NOTES.thesis, seedRound().id, 'in progress'].filter((it) =>
      holdsText(medium, it)
    );
    expect([left, medium.copies.has(ROOT_KEY)]).toEqual([[], true]);
    valueOf(await app.record.erase());
    expect(await tracesOn(medium)).toEqual([]);
  });
});
