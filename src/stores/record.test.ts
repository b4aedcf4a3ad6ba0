import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp, type App } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';
import { seedReplacement, seedRound, seedStore } from '@testing/seedStore';
import * as z from 'zod/mini';

import { sequenceOf } from '@/lib/storage/format';
import { generationOf } from '@/lib/storage/keys';
import { resetKey } from '@/lib/trading/book';

freezeTime();

const SUPERSEDED = { ok: false, refusal: { reason: 'superseded' } };
const FILE = seedReplacement({ trades: 100, pools: [listing(1), listing(2)] });
const range = (from: number, to: number) => Array.from({ length: to - from }, (_, n) => from + n);

async function readOn(app: App, fromSequence: number) {
  const read = { sequences: [] as number[], damagedPages: 0, nextSequence: 0 };
  for await (const step of app.history.forward(app.root(), fromSequence)) {
    read.sequences.push(...step.entries.map(sequenceOf));
    read.damagedPages += step.damagedPages;
    read.nextSequence = step.nextSequence;
  }
  return read;
}

test.each([0, 31, 32, 97, 100])('history reads forward from entry %i', async (from) => {
  const app = await launchApp({ disk: memoryDisk(seedStore({ trades: 100 })) });
  const sequences = range(from, 100);
  expect(await readOn(app, from)).toEqual({ sequences, damagedPages: 0, nextSequence: 100 });
});

describe('replacing the record', () => {
  test('keeps the file’s portfolio, yet is a new record each time', async () => {
    const app = await enterApp();
    const keys = new Set([resetKey(app.book())]);
    for (let count = 0; count < 2; count += 1) {
      expect(await app.record.replace(FILE)).toEqual({ ok: true, value: { swept: true } });
      keys.add(resetKey(app.book()));
    }
    expect([keys.size, app.book().portfolio]).toEqual([3, FILE.book(null).portfolio]);
    expect(await app.entries()).toEqual(FILE.entries);
    expect(await app.record.rounds.list(app.root())).toEqual({ rounds: FILE.rounds, damaged: 0 });
  });

  test('cancels a buy that was waiting for its quote', async () => {
    const app = await launchApp({ disk: memoryDisk(seedStore({ trades: 3 })) });
    app.market.setDelay(3000);
    const buy = app.buy();
    valueOf(await app.record.replace(FILE));
    await pass(3000);
    expect(await buy).toEqual(SUPERSEDED);
  });

  test('writes nothing after an Erase that came first', async () => {
    const disk = memoryDisk();
    const { record } = await enterApp({ disk });
    const [, result] = await Promise.all([record.erase(), record.replace(FILE)]);
    expect([result, disk.values.size]).toEqual([SUPERSEDED, 0]);
  });

  test.each([
    { lost: range(32, 64), marked: 1, reported: 1 },
    { lost: [0, 99], marked: 1, reported: 2 },
    { lost: [40], marked: 3, reported: 3 },
    { lost: [], marked: 2, reported: 2 },
  ])('keeps gaps and stays marked: %j', async ({ lost, marked, reported }) => {
    const disk = memoryDisk();
    const entries = FILE.entries.map((entry, at) => (lost.includes(at) ? null : entry));
    const { record } = await enterApp({ disk });
    valueOf(await record.replace({ ...FILE, entries, damagedPages: marked }));

    const app = await launchApp({ disk });
    expect(valueOf(await app.buy()).id).toBe('trade-100');
    expect(await readOn(app, 0)).toMatchObject({
      sequences: range(0, 101).filter((at) => !lost.includes(at)),
      damagedPages: reported,
    });
    expect((await app.history.slice(app.root(), {})).damagedPages).toBe(reported);
    expect((await readOn(app, 100)).damagedPages).toBe(0);
  });
});

describe('what is kept beside the record', () => {
  test('survives a restart, and leaves the book as it was', async () => {
    const disk = memoryDisk();
    const { record, root } = await enterApp({ disk });
    const { book } = root();
    for (const id of ['a', 'b', 'b']) valueOf(await record.rounds.add(root(), seedRound(id)));
    for (const name of ['kept', 'removed']) valueOf(await record.side.write(root(), name, name));
    valueOf(await record.side.remove(root(), 'removed'));
    expect(root().book).toBe(book);

    const { side, rounds } = (await launchApp({ disk })).record;
    expect((await rounds.list(root())).rounds.map(({ id }) => id)).toEqual(['a', 'b']);
    expect(await side.read(root(), 'kept', z.string())).toBe('kept');
    expect(await side.read(root(), 'kept', z.number())).toBeNull();
    expect(await side.read(root(), 'removed', z.string())).toBeNull();
  });

  test.each<[string, (app: App) => Promise<unknown>]>([
    ['Reset', ({ record }) => record.reset()],
    ['Erase', ({ record }) => record.erase().then(record.confirmAge)],
    ['an import', ({ record }) => record.replace({ ...FILE, rounds: [] })],
  ])('ends with %s, and no late write brings it back', async (_name, end) => {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    const { side, rounds } = app.record;
    const old = app.root();
    const save = () => Promise.all([rounds.add(old, seedRound()), side.write(old, 'round', 1)]);
    (await save()).forEach(valueOf);
    await end(app);

    expect(await save()).toEqual([SUPERSEDED, SUPERSEDED]);
    expect([...disk.values.keys()].filter((key) => generationOf(key) === 0)).toEqual([]);
    expect(await rounds.list(app.root())).toEqual({ rounds: [], damaged: 0 });
  });
});
