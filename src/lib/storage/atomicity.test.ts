import { FAULTS, type Fault, type Medium, type MediumMaker } from '@testing/disks/medium';
import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { holdsText, inMemory, restart, wholeRecord } from '@testing/disks/restart';
import storeV1 from '@testing/fixtures/store-v1.json';
import { freezeTime, shiftClock } from '@testing/model/fakeTime';
import { launchApp, settled, type App } from '@testing/model/runningApp';
import { listing, NOTES, valueOf } from '@testing/orders';
import { seedReplacement, seedRound, seedStore } from '@testing/seedStore';

import { PAGE_SIZE } from '@/lib/storage/format';
import { generationOf, ROOT_KEY } from '@/lib/storage/keys';
import type { Outcome } from '@/types/outcome';

freezeTime();
// The store from release 1.0.1 was last used just before this.
beforeEach(() => void jest.setSystemTime(new Date('2027-01-06T21:03:30.000Z')));
// The age gate draws the portfolio's id.
beforeEach(() => void jest.spyOn(Math, 'random').mockReturnValue(0.5));
afterEach(() => void jest.restoreAllMocks());

const PAUSES_OVER_MS = 86_400_000;
const FOREIGN = new Map([
  ['other-app:small', 'kept'],
  ['other-app:large', 'kept'.repeat(500)],
]);

interface Change {
  store: () => Map<string, string>;
  make(app: App): Promise<Outcome<unknown, unknown>>;
}

const seeds = new Map<number, Map<string, string>>();
const withTrades = (trades: number) => () => {
  if (!seeds.has(trades)) seeds.set(trades, seedStore({ trades, settings: { packOwned: true } }));
  return seeds.get(trades)!;
};
const LONG = withTrades(PAGE_SIZE * 2 + 3);
const FROM_1_0_1 = () => new Map(Object.entries(storeV1));

// It has the same portfolio id and reset count as the record that it replaces, and no notes.
const FILE = seedReplacement({ trades: PAGE_SIZE * 2 + 1, pools: [listing(2), listing(3)] });
const importFile = (app: App) => app.record.replace(FILE);

const CHANGES: Record<string, Change> = {
  'a buy': { store: withTrades(PAGE_SIZE + 3), make: (app) => app.buy(5000, listing(2)) },
  'a sell': { store: withTrades(PAGE_SIZE + 3), make: (app) => app.sell() },
  'a buy that fills a page': { store: withTrades(PAGE_SIZE * 2), make: (app) => app.buy() },
  'a sell that fills the first page': { store: withTrades(PAGE_SIZE), make: (app) => app.sell() },
  'a finished round': {
    store: LONG,
    make: (app) => app.record.rounds.add(app.root(), seedRound()),
  },
  'a round in progress': {
    store: LONG,
    make: (app) => app.record.side.write(app.root(), 'round', { atMs: 1 }),
  },
  'a Reset': { store: LONG, make: (app) => app.record.reset() },
  'an Erase': { store: LONG, make: (app) => app.record.erase() },
  'an import': { store: LONG, make: importFile },
  'the age gate': { store: () => new Map(), make: (app) => app.record.confirmAge() },
  'the first sell after the upgrade': { store: FROM_1_0_1, make: (app) => app.sell() },
  'a Reset after the upgrade': { store: FROM_1_0_1, make: (app) => app.record.reset() },
};

const mediumFor = (makeMedium: MediumMaker, { store }: Change): Medium =>
  makeMedium(new Map([...FOREIGN, ...store()]));

/** Makes a change with one of its steps broken, or with none. */
async function attempt(medium: Medium, { make }: Change, fault?: Fault, step?: number) {
  const app = await restart(medium);
  await app.catalog.poolPage('solana', 'trending', 1);
  await app.record.keepUp();
  await settled();
  const first = medium.steps.count;
  if (fault) medium.steps.plan(fault, step);
  const { ok } = await make(app);
  await settled();
  medium.steps.heal();
  return { app, ok, stepCount: medium.steps.count - first };
}

async function statesAround(makeMedium: MediumMaker, change: Change) {
  const medium = mediumFor(makeMedium, change);
  const before = await wholeRecord(await restart(medium));
  const { ok, stepCount } = await attempt(medium, change);
  const after = await wholeRecord(await restart(medium));
  expect(ok).toBe(true);
  expect(after).not.toEqual(before);
  return { before, after, steps: Array.from({ length: stepCount }, (_, step) => step) };
}

/** Whatever went before, a finished Erase leaves the other apps' values and nothing else. */
async function expectErasable(medium: Medium, app: App): Promise<void> {
  valueOf(await app.record.confirmAge());
  expect(await app.record.erase()).toEqual({ ok: true, value: { swept: true } });
  expect(await tracesOn(medium)).toEqual([]);
  for (const [key, value] of FOREIGN) expect(await medium.boot().getItem(key)).toBe(value);
}

const holdsNotes = (medium: Medium): boolean => holdsText(medium, NOTES.thesis);

describe.each(PLATFORMS)('on %s', (_platform, makeMedium) => {
  describe.each(Object.entries(CHANGES))('%s', (_name, change) => {
    test.each(FAULTS)('is all or nothing, with %s at any step', async (fault) => {
      const { before, after, steps } = await statesAround(makeMedium, change);
      for (const step of steps) {
        const medium = mediumFor(makeMedium, change);
        const { app, ok } = await attempt(medium, change, fault, step);
        const restarted = await restart(medium);
        const state = await wholeRecord(restarted);

        expect([step, state]).toEqual([step, ok ? after : before]);
        expect(inMemory(app)).toEqual(inMemory(restarted));
        if (!restarted.record.root()?.book.counts.notes) expect(holdsNotes(medium)).toBe(false);
        await expectErasable(medium, restarted);
      }
    });

    test('can be made again after errors at any step, without a restart', async () => {
      const { after, steps } = await statesAround(makeMedium, change);
      for (const step of steps) {
        const medium = mediumFor(makeMedium, change);
        const { app, ok } = await attempt(medium, change, 'lasting errors', step);
        if (!ok) valueOf(await change.make(app));
        expect([step, await wholeRecord(await restart(medium))]).toEqual([step, after]);
      }
    });

    test('leaves a record that takes further trades after errors at any step', async () => {
      for (const step of (await statesAround(makeMedium, change)).steps) {
        const medium = mediumFor(makeMedium, change);
        const { app } = await attempt(medium, change, 'lasting errors', step);
        valueOf(await app.record.confirmAge());
        shiftClock(PAUSES_OVER_MS);
        valueOf(await app.buy());
        valueOf(await app.sell());

        expect(await app.entries()).toHaveLength(app.book().counts.entries);
        const restarted = await restart(medium);
        expect([restarted.book(), await restarted.entries()]).toEqual([
          app.book(),
          await app.entries(),
        ]);
        await expectErasable(medium, app);
      }
    });
  });

  test.each(['a Reset', 'an Erase'])(
    '%s removes the notes of a half-written page, wherever either is killed',
    async (name) => {
      const rollOver = CHANGES['a buy that fills a page'];
      for (const first of (await statesAround(makeMedium, rollOver)).steps) {
        for (let second = 0, isCutShort = true; isCutShort; second += 1) {
          const medium = mediumFor(makeMedium, rollOver);
          await attempt(medium, rollOver, 'kill', first);
          const { ok, stepCount } = await attempt(medium, CHANGES[name], 'kill', second);
          await restart(medium);
          expect([first, second, holdsNotes(medium)]).toEqual([first, second, !ok]);
          isCutShort = second < stepCount;
        }
      }
    }
  );

  test.each(['reset', 'erase'] as const)('%s removes a page that failed to read', async (wipe) => {
    const medium = makeMedium(LONG());
    const app = await restart(medium);
    medium.steps.plan('one failed read');
    expect((await app.history.slice(app.root(), {})).damagedPages).toBe(1);

    valueOf(await app.record[wipe]());
    expect(holdsNotes(medium)).toBe(false);
  });

  test.each(FAULTS)(
    'an import from recovery is all or nothing, with %s at any step',
    async (fault) => {
      const change = {
        store: () => new Map(LONG()).set(ROOT_KEY, '{"formatVersion":2,'),
        make: importFile,
      };
      const { before, after, steps } = await statesAround(makeMedium, change);
      expect(before.phase).toBe('recovery');
      for (const step of steps) {
        const medium = mediumFor(makeMedium, change);
        const { ok } = await attempt(medium, change, fault, step);
        const restarted = await restart(medium);
        expect([step, await wholeRecord(restarted)]).toEqual([step, ok ? after : before]);
        expect([step, holdsNotes(medium)]).toEqual([step, !ok]);
        valueOf(await restarted.record.erase());
        expect([step, await tracesOn(medium)]).toEqual([step, []]);
      }
    }
  );

  test.each(FAULTS)('the first launch after the upgrade loses nothing to %s', async (fault) => {
    const record = await wholeRecord(await restart(makeMedium(FROM_1_0_1())));
    for (let step = 0, isReached = true; isReached; step += 1) {
      const medium = makeMedium(new Map([...FOREIGN, ...FROM_1_0_1()]));
      medium.steps.plan(fault, step);
      await (await launchApp({ disk: medium.boot() })).record.keepUp();
      await settled();
      isReached = step < medium.steps.count;

      const restarted = await restart(medium);
      expect([step, await wholeRecord(restarted)]).toEqual([step, record]);
      await expectErasable(medium, restarted);
    }
  });

  test('what a killed import wrote is cleared, and never joins a later record', async () => {
    const change = CHANGES['an import'];
    for (const step of (await statesAround(makeMedium, change)).steps) {
      const [cleared, reset] = [mediumFor(makeMedium, change), mediumFor(makeMedium, change)];
      const { ok } = await attempt(cleared, change, 'kill', step);
      await (await restart(cleared)).record.keepUp();
      const generations = new Set((await tracesOn(cleared)).map(generationOf));
      expect([step, generations]).toEqual([step, new Set([null, ok ? 1 : 0])]);

      await attempt(reset, change, 'kill', step);
      valueOf(await (await restart(reset)).record.reset());
      const left = (await tracesOn(reset)).filter((key) => generationOf(key) !== null);
      expect([step, left]).toEqual([step, []]);
    }
  });

  test('a second launch in one process does not show a trade that failed to save', async () => {
    const medium = makeMedium(withTrades(3)());
    const { app, ok } = await attempt(medium, CHANGES['a sell'], 'lasting errors', 0);
    await app.launch();
    expect([ok, app.book().counts.trades]).toEqual([false, 3]);
  });
});
