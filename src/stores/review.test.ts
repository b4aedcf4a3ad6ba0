import { createPace } from '@/lib/review/pace';
import { pageKey, PAGES_PREFIX } from '@/lib/storage/keys';
import { memoryDisk } from '@testing/fakeDevice';
import storeV1 from '@testing/fixtures/store-v1.json';
import { enterApp, launchApp } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';
import { auditReview, unpaced } from '@testing/review/auditReview';
import { playTrips, replacementOf } from '@testing/review/playedHistory';

const played = playTrips({ closed: 500, open: 3, stakeCents: 500 });
const isCache = (key: string) => key.includes('cache:review');
const pagesRead = (disk) => disk.log.reads.filter((key) => key.startsWith(PAGES_PREFIX)).length;
const tripsOn = (app, pace = unpaced) => app.review.trips(app.root(), pace);

/** Over a thousand trades, put in place as an import does. */
async function withHistory() {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  app.stop();
  valueOf(await app.record.replace(replacementOf(await played)));
  return { app, disk };
}

async function relaunched(disk) {
  const app = await launchApp({ disk });
  app.stop();
  disk.log.reads.length = 0;
  return app;
}

test('agrees with the auditor after an import, more trades and a Reset', async () => {
  const { app } = await withHistory();
  await auditReview(app);
  for (let round = 0; round < 20; round += 1) {
    valueOf(await app.buy(200));
    valueOf(await app.sell(round % 3 ? '1' : Object.values(app.book().positions).at(-1).qty));
    if (round % 8 === 0) await auditReview(app);
  }
  await app.record.reset();
  valueOf(await app.buy(200, listing(2)));
  await auditReview(app);
  expect((await tripsOn(app)).trips).toHaveLength(1);
});

test('agrees with the auditor on a store of format version 1', async () => {
  const app = await relaunched(memoryDisk(new Map(Object.entries(storeV1))));
  await auditReview(app);
  expect((await tripsOn(app)).trips.length).toBeGreaterThan(1);
});

test('writes no cache until it is asked, then reads little history', async () => {
  const { app, disk } = await withHistory();
  valueOf(await app.buy());
  expect([...disk.values.keys()].filter(isCache)).toEqual([]);
  const whole = await tripsOn(app);
  expect([...disk.values.keys()].filter(isCache)).toHaveLength(2);
  expect(await tripsOn(await relaunched(disk))).toEqual(whole);
  expect(pagesRead(disk)).toBeLessThan(16);
});

test.each([
  ['deleting all of it', (values, keys) => keys.forEach((key) => values.delete(key))],
  ['deleting its first part', (values, keys) => values.delete(keys[0])],
  ['cutting it short', (values, keys) => values.set(keys[1], values.get(keys[1]).slice(0, 999))],
])('the cache changes no figure: %s', async (_, harm) => {
  const { app, disk } = await withHistory();
  const whole = await tripsOn(app);
  harm(disk.values, [...disk.values.keys()].filter(isCache));
  expect(await tripsOn(await relaunched(disk))).toEqual(whole);
});

test('stops when it is unwanted, and goes on from there', async () => {
  const { disk } = await withHistory();
  const app = await relaunched(disk);
  const controller = new AbortController();
  const pace = createPace(controller.signal, (share) => share > 0.3 && controller.abort());
  await expect(tripsOn(app, pace)).rejects.toThrow('stopped');
  expect(pagesRead(disk)).toBeLessThan(app.root().pageCount / 2);
  await tripsOn(app);
  expect(pagesRead(disk)).toBe(app.root().pageCount);
  await auditReview(app);
});

test('a page that cannot be read is reported, never cached, and counted once it can be', async () => {
  const { disk } = await withHistory();
  const app = await relaunched(disk);
  const key = pageKey(app.book().generation, 3);
  const page = disk.values.get(key);
  disk.values.set(key, '{"broken');
  expect((await tripsOn(app)).damagedPages).toBe(1);
  expect([...disk.values.keys()].filter(isCache)).toEqual([]);
  disk.values.set(key, page);
  expect((await tripsOn(app)).damagedPages).toBe(0);
  await auditReview(app);
});

test('Reset and Erase leave none of the cache', async () => {
  for (const wipe of ['reset', 'erase']) {
    const { app, disk } = await withHistory();
    await tripsOn(app);
    await app.record[wipe]();
    expect([...disk.values.keys()].filter(isCache)).toEqual([]);
  }
});
