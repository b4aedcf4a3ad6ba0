import { FAULTS, type Fault, type Medium, type MediumMaker } from '@testing/disks/medium';
import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { freezeTime } from '@testing/model/fakeTime';
import { launchApp, settled, type App } from '@testing/model/runningApp';
import { listing, NOTES, valueOf } from '@testing/orders';
import { seedStore } from '@testing/seedStore';

import { PAGE_SIZE } from '@/lib/storage/format';
import type { Outcome } from '@/types/outcome';

freezeTime();
// The age gate draws the portfolio's id.
beforeEach(() => void jest.spyOn(Math, 'random').mockReturnValue(0.5));
afterEach(() => void jest.restoreAllMocks());

const FOREIGN = new Map([
  ['other-app:small', 'kept'],
  ['other-app:large', 'kept'.repeat(500)],
]);

interface Change {
  /** Null for a device on which the app has never run. */
  trades: number | null;
  make(app: App): Promise<Outcome<unknown, unknown>>;
}

const CHANGES: Record<string, Change> = {
  'a buy': { trades: PAGE_SIZE + 3, make: (app) => app.buy(5000, listing(2)) },
  'a sell': { trades: PAGE_SIZE + 3, make: (app) => app.sell() },
  'a buy that fills a page': { trades: PAGE_SIZE * 2, make: (app) => app.buy() },
  'a sell that fills the first page': { trades: PAGE_SIZE, make: (app) => app.sell() },
  'a Reset': { trades: PAGE_SIZE * 2 + 3, make: (app) => app.record.reset() },
  'an Erase': { trades: PAGE_SIZE * 2 + 3, make: (app) => app.record.erase() },
  'the age gate': { trades: null, make: (app) => app.record.confirmAge() },
};

const seeds = new Map<number, Map<string, string>>();
function storeOf(trades: number | null): Map<string, string> {
  if (trades === null) return FOREIGN;
  const settings = { packOwned: true };
  if (!seeds.has(trades)) seeds.set(trades, seedStore({ trades, settings }));
  return new Map([...FOREIGN, ...seeds.get(trades)!]);
}

function restart(medium: Medium): Promise<App> {
  medium.steps.heal();
  return launchApp({ disk: medium.boot() });
}

const inMemory = (app: App) => ({ phase: app.phase(), book: app.record.root()?.book });

async function whole(app: App) {
  const root = app.record.root();
  return { ...inMemory(app), history: root && (await app.history.slice(root, {})) };
}

/** Makes a change with one of its steps broken, or with none. */
async function attempt(medium: Medium, { make }: Change, fault?: Fault, step?: number) {
  const app = await restart(medium);
  await app.catalog.poolPage('solana', 'trending', 1);
  await settled();
  const first = medium.steps.count;
  if (fault) medium.steps.plan(fault, step);
  const { ok } = await make(app);
  await settled();
  medium.steps.heal();
  return { app, ok, stepCount: medium.steps.count - first };
}

async function statesAround(makeMedium: MediumMaker, change: Change) {
  const medium = makeMedium(storeOf(change.trades));
  const before = await whole(await restart(medium));
  const { ok, stepCount } = await attempt(medium, change);
  const after = await whole(await restart(medium));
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

const holdsNotes = (medium: Medium): boolean =>
  [...medium.values.values()].some((value) => value.includes(NOTES.thesis));

describe.each(PLATFORMS)('on %s', (_platform, makeMedium) => {
  describe.each(Object.entries(CHANGES))('%s', (_name, change) => {
    test.each(FAULTS)('is all or nothing, with %s at any step', async (fault) => {
      const { before, after, steps } = await statesAround(makeMedium, change);
      for (const step of steps) {
        const medium = makeMedium(storeOf(change.trades));
        const { app, ok } = await attempt(medium, change, fault, step);
        const restarted = await restart(medium);
        const state = await whole(restarted);

        expect([step, state]).toEqual([step, ok ? after : before]);
        expect(inMemory(app)).toEqual(inMemory(restarted));
        if (!restarted.record.root()?.book.counts.notes) expect(holdsNotes(medium)).toBe(false);
        await expectErasable(medium, restarted);
      }
    });

    test('can be made again after errors at any step, without a restart', async () => {
      const { after, steps } = await statesAround(makeMedium, change);
      for (const step of steps) {
        const medium = makeMedium(storeOf(change.trades));
        const { app, ok } = await attempt(medium, change, 'lasting errors', step);
        if (!ok) valueOf(await change.make(app));
        expect([step, await whole(await restart(medium))]).toEqual([step, after]);
      }
    });

    test('leaves a record that takes further trades after errors at any step', async () => {
      for (const step of (await statesAround(makeMedium, change)).steps) {
        const medium = makeMedium(storeOf(change.trades));
        const { app } = await attempt(medium, change, 'lasting errors', step);
        valueOf(await app.record.confirmAge());
        valueOf(await app.buy());
        valueOf(await app.sell());

        expect(await app.entries()).toHaveLength(app.book().counts.entries);
        expect(await whole(await restart(medium))).toEqual(await whole(app));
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
          const medium = makeMedium(storeOf(rollOver.trades));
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
    const medium = makeMedium(storeOf(PAGE_SIZE * 2 + 3));
    const app = await restart(medium);
    medium.steps.plan('one error');
    expect((await app.history.slice(app.root(), {})).damagedPages).toBe(1);

    valueOf(await app.record[wipe]());
    expect(holdsNotes(medium)).toBe(false);
  });

  test('a second launch in one process does not show a trade that failed to save', async () => {
    const medium = makeMedium(storeOf(3));
    const { app, ok } = await attempt(medium, CHANGES['a sell'], 'lasting errors', 0);
    await app.launch();
    expect([ok, app.book().counts.trades]).toEqual([false, 3]);
  });
});
