import * as fc from 'fast-check';

import { candlesPlayed, playheadMs, ROUND_KINDS } from '@/lib/replay/kinds';
import { sideKey } from '@/lib/storage/keys';
import { createPlayer } from '@/stores/replay/player';
import { openRound } from '@/stores/replay/round';
import { hasRound, startRound } from '@/stores/replay/storedRound';
import { createOrigin } from '@testing/disks/tabs';
import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled } from '@testing/model/runningApp';
import { valueOf } from '@testing/orders';
import { auditRound, placeOrder, seededRandom } from '@testing/replay';

freezeTime();
// The player waits for frames, which Node lacks.
globalThis.requestAnimationFrame = (draw) => setTimeout(draw, 16);

async function begin(kind = 'fresh', seed = 1) {
  const disk = memoryDisk();
  const app = await enterApp({ disk });
  valueOf(await startRound(app, kind, seededRandom(seed)));
  return { app, disk, round: valueOf(await openRound(app)) };
}

const pastRounds = async (app) => (await app.record.rounds.list(app.root())).rounds;

const order = fc.oneof(
  fc.record({
    spendCents: fc.integer({ min: 100, max: 400_000 }),
    stop: fc.constantFrom(null, '0.98', '0.8'),
    target: fc.constantFrom(null, '1.02', '1.3'),
  }),
  fc.record({ percent: fc.constantFrom(25, 50, 100) })
);
const script = fc.record({
  kind: fc.constantFrom('fresh', 'young', 'established'),
  seed: fc.integer(),
  turns: fc.array(fc.record({ order, candles: fc.integer({ min: 0, max: 9 }) }), {
    minLength: 3,
    maxLength: 10,
  }),
});

const stepOf = (round) => candlesPlayed(round, round.simulator.clock.now());

/** Each way of letting candles pass gives the round to go on with. */
const WAYS = {
  async stepped({ round }, candles) {
    for (let count = 0; count < candles; count += 1) valueOf(await round.advance());
    return round;
  },
  async 'killed after each candle'({ round, disk }, candles) {
    for (let count = 0; count < candles; count += 1) {
      valueOf(await round.advance());
      const app = await launchApp({ disk });
      app.stop();
      round = valueOf(await openRound(app));
    }
    return round;
  },
  async 'played at changing speeds'({ round }, candles) {
    const player = createPlayer(round, () => expect('a refusal').toBe('none'));
    const untilMs = round.simulator.clock.now() + playheadMs(round, candles) - playheadMs(round, 0);
    for (let count = 0; count < candles % 3; count += 1) player.nextSpeed();
    while (round.simulator.clock.now() < untilMs) {
      if (!player.store.getState().isPlaying) player.play();
      await pass(250);
    }
    player.pause();
    return round;
  },
};

test('the same orders give the same round however its time passes, and the auditor agrees', async () => {
  const triggers = new Set();
  await fc.assert(
    fc.asyncProperty(script, async ({ kind, seed, turns }) => {
      const results = [];
      for (const way of Object.values(WAYS)) {
        const run = await begin(kind, seed);
        for (const turn of turns) {
          await placeOrder(run.round, turn.order);
          run.round = await way(run, turn.candles);
        }
        const { finished } = valueOf(await run.round.finish());
        run.app.stop();
        results.push({ ...finished, id: null, playedAt: null });
        await auditRound(finished);
        finished.trades.forEach(({ trigger }) => triggers.add(trigger));
      }
      expect(results).toEqual([results[0], results[0], results[0]]);
    }),
    { numRuns: 12 }
  );
  expect([...triggers].sort()).toEqual(['manual', 'stop', 'target']);
});

test('a round needs no connection, ignores the pack, and leaves the portfolio alone', async () => {
  const { app, round } = await begin('established');
  await app.usePack({ capCents: 100, lossPauseOn: true });
  valueOf(await app.buy(100));
  app.device.setOnline(false);
  const [book, entries, quotes] = [
    app.book(),
    await app.entries(),
    app.quotes.store.getState().held,
  ];

  for (const placed of [{ spendCents: 50_000 }, { percent: 100 }, { spendCents: 50_000 }])
    valueOf(await placeOrder(round, placed));
  const { finished } = valueOf(await round.finish());
  expect(finished.trades.map(({ side }) => side)).toEqual(['buy', 'sell', 'buy', 'sell']);
  expect([app.book(), await app.entries(), app.quotes.store.getState().held]).toEqual([
    book,
    entries,
    quotes,
  ]);
});

test('the last candle ends the round, where holding throughout equals holding the first buy', async () => {
  const { app, round } = await begin('young');
  valueOf(await placeOrder(round, { spendCents: 100_000 }));
  await WAYS.stepped({ round }, ROUND_KINDS.young.candles);
  const [finished] = await pastRounds(app);
  expect([finished.trades.length, finished.holdingCents, await hasRound(app)]).toEqual([
    2,
    finished.resultCents,
    false,
  ]);
});

test('a sell at the top falls from the equity that was on screen, by its costs', async () => {
  for (let seed = 1; ; seed += 1) {
    const { round } = await begin('fresh', seed);
    const bought = valueOf(await placeOrder(round, { spendCents: 100_000 }));
    valueOf(await round.advance());
    const { trades, drawdownCents } = valueOf(await round.finish()).finished;
    const sold = trades.at(-1);
    if (sold.realizedPnlCents <= 0) continue;
    const shownCents = Math.round(Number(bought.qty) * Number(sold.quotePriceUsd) * 100);
    return expect(drawdownCents).toBe(shownCents - sold.netCents);
  }
});

test('a finish that fails at any write counts once, at the next opening', async () => {
  for (let failAt = 0, hasFailed = true; hasFailed; failAt += 1) {
    const { app, disk, round } = await begin();
    valueOf(await placeOrder(round, { spendCents: 100_000 }));
    const { setItem, multiRemove } = disk;
    let writes = 0;
    const failing =
      (write) =>
      (...args) =>
        (writes += 1) > failAt ? Promise.reject(new Error('killed')) : write(...args);
    Object.assign(disk, { setItem: failing(setItem), multiRemove: failing(multiRemove) });
    await round.finish();
    hasFailed = writes > failAt;
    app.stop();

    const again = await launchApp({ disk: memoryDisk(disk.values) });
    const opened = await openRound(again);
    if (opened.ok) valueOf(await opened.value.finish());
    expect((await pastRounds(again)).map(({ trades }) => trades.length)).toEqual([2]);
    expect(await hasRound(again)).toBe(false);
  }
});

test('starting again does not throw the round away', async () => {
  const { app, round } = await begin();
  valueOf(await round.advance());
  valueOf(await startRound(app, 'young'));
  const resumed = valueOf(await openRound(app));
  expect([resumed.pool, stepOf(resumed)]).toEqual([round.pool, 1]);
});

test('of two rounds started at once, the first stands', async () => {
  const { round: first } = await begin('young', 3);
  const app = await enterApp();
  const starts = [startRound(app, 'young', seededRandom(3)), startRound(app, 'fresh')];
  (await Promise.all(starts)).forEach(valueOf);
  expect(valueOf(await openRound(app)).pool).toEqual(first.pool);
});

test('of two tabs that play at once, the later is refused and undoes nothing', async () => {
  const origin = createOrigin();
  const [left, right] = [await enterApp(origin.openTab()), await enterApp(origin.openTab())];
  valueOf(await startRound(left, 'established', seededRandom(1)));
  const rounds = [valueOf(await openRound(left)), valueOf(await openRound(right))];
  const buys = await Promise.all(rounds.map((round) => placeOrder(round, { spendCents: 1000 })));
  expect(buys.map(({ ok }) => ok)).toEqual([true, false]);
});

test('a second tab cannot turn time back', async () => {
  const { app, round } = await begin();
  const behind = valueOf(await openRound(app));
  await WAYS.stepped({ round }, 5);
  expect((await behind.advance()).refusal).toEqual({ reason: 'superseded' });
  expect((await placeOrder(behind, { spendCents: 1000 })).ok).toBe(false);
  expect(stepOf(valueOf(await openRound(app)))).toBe(5);
});

test.each(['reset', 'erase'])(
  '%s clears every round, and an open one writes nothing after it',
  async (wipe) => {
    const { app, disk, round: first } = await begin();
    valueOf(await first.finish());
    valueOf(await startRound(app, 'fresh'));
    const round = valueOf(await openRound(app));
    valueOf(await app.record[wipe]());
    expect([(await round.advance()).ok, (await round.finish()).ok]).toEqual([false, false]);
    await settled();
    expect([...disk.values.keys()].filter((key) => key.includes('round'))).toEqual([]);
  }
);

test.each([
  ['is not JSON', () => '{'],
  ['lacks a field', (text) => text.replace('"step"', '"stop"')],
  ['holds a book out of balance', (text) => text.replace('900000', '900001')],
])('a stored round that %s is dropped, and costs nothing else', async (_, damage) => {
  const { app, disk, round: first } = await begin();
  valueOf(await first.finish());
  valueOf(await startRound(app, 'established', seededRandom(2)));
  valueOf(await placeOrder(valueOf(await openRound(app)), { spendCents: 100_000 }));
  const key = sideKey(app.book().generation, 'round');
  disk.values.set(key, damage(disk.values.get(key)));

  expect((await openRound(app)).refusal).toEqual({ reason: 'dropped' });
  expect([await hasRound(app), (await pastRounds(app)).length, app.phase()]).toEqual([
    false,
    1,
    'ready',
  ]);
});
