import type { Medium, MediumMaker } from '@testing/disks/medium';
import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { wholeRecord } from '@testing/disks/restart';
import storeV1 from '@testing/fixtures/store-v1.json';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, valueOf } from '@testing/orders';
import { seedReplacement, seedRound, seedStore } from '@testing/seedStore';
import * as z from 'zod/mini';

import { tokenKey } from '@/lib/market/identity';
import { PAGE_SIZE } from '@/lib/storage/format';
import { LISTS_KEY, RESERVE_KEY } from '@/lib/storage/keys';
import { portionOf } from '@/lib/trading/pricing';

freezeTime();

const NOT_SAVED = { ok: false, refusal: { reason: 'not-saved' } };

async function appOn(medium: Medium): Promise<App> {
  const app = await enterApp({ disk: medium.boot() });
  app.market.setPools(Array.from({ length: 300 }, () => ({})));
  return app;
}

async function fillUp(medium: Medium): Promise<void> {
  await settled();
  medium.capacity = medium.used();
}

async function buyUntilRefused(app: App, tokens: number): Promise<number> {
  let buys = 0;
  while ((await app.buy(100, listing(1 + (buys % tokens)))).ok) buys += 1;
  return buys;
}

const isNearlyFull = (app: App): boolean => app.record.store.getState().isNearlyFull;

/** As full as it gets: buys have stopped, and something else has taken what they left. */
async function fullWith(makeMedium: MediumMaker, positions: number) {
  const pools = Array.from({ length: positions }, (_, index) => listing(index + 1));
  const values = seedStore({ trades: positions, pools });
  // Buying through the blocks that give the warning would only take longer.
  const blocks = [...values.keys()].filter((key) => key.startsWith(RESERVE_KEY));
  for (const key of blocks.slice(-4)) values.delete(key);
  const medium = makeMedium(values);
  const app = await appOn(medium);
  await fillUp(medium);
  await buyUntilRefused(app, positions);
  await fillUp(medium);
  return { medium, app, pools };
}

async function expectAllSold(medium: Medium, app: App): Promise<void> {
  for (const held of Object.values(app.book().positions)) valueOf(await app.sell(held.qty, held));
  const restarted = await launchApp({ disk: medium.boot() });
  expect(restarted.book().positions).toEqual({});
  expect(await restarted.entries()).toHaveLength(app.book().counts.entries);
}

describe.each(PLATFORMS)('full storage on %s', (_platform, makeMedium) => {
  test('drops the saved lists, and saves both the buy and its price', async () => {
    const medium = makeMedium();
    const app = await appOn(medium);
    for (let index = 1; index <= 8; index += 1) valueOf(await app.buy(100, listing(index)));
    await app.catalog.poolPage('solana', 'trending', 1);
    await settled();
    expect(await tracesOn(medium)).toContain(LISTS_KEY);

    await fillUp(medium);
    valueOf(await app.buy(100, listing(9)));
    expect(await tracesOn(medium)).not.toContain(LISTS_KEY);
    const restarted = await launchApp({ disk: medium.boot() });
    restarted.device.setOnline(false);
    expect((await restarted.sell('1', listing(9))).ok).toBe(true);
  });

  test('drops a cache beside the record, but no round', async () => {
    const medium = makeMedium();
    const app = await appOn(medium);
    const { side, rounds } = app.record;
    valueOf(await app.buy());
    valueOf(await rounds.add(app.root(), seedRound()));
    for (const name of ['round', 'cache:review']) valueOf(await side.write(app.root(), name, 1));
    await fillUp(medium);
    expect(await side.write(app.root(), 'cache:more', 1)).toEqual(NOT_SAVED);
    valueOf(await rounds.add(app.root(), seedRound('round-1')));

    const read = (name: string) => side.read(app.root(), name, z.number());
    expect([await read('round'), await read('cache:review')]).toEqual([1, null]);
    expect((await rounds.list(app.root())).rounds).toHaveLength(2);
  });

  test('warns hundreds of trades before it stops buys, and again after a restart', async () => {
    const medium = makeMedium();
    medium.capacity = 700_000;
    const app = await appOn(medium);
    while (!isNearlyFull(app)) valueOf(await app.buy(100));
    expect(app.book().counts.trades).toBeGreaterThan(100);
    expect(await buyUntilRefused(app, 1)).toBeGreaterThan(300);
    expect(await app.buy(100)).toEqual(NOT_SAVED);

    const restarted = await launchApp({ disk: medium.boot() });
    await restarted.record.keepUp();
    expect(isNearlyFull(restarted)).toBe(true);
    await expectAllSold(medium, restarted);
  });

  test('gives no warning for a write that merely failed once', async () => {
    const medium = makeMedium(seedStore({ trades: 3 }));
    const app = await appOn(medium);
    medium.steps.plan('one error');
    valueOf(await app.sell());
    expect(isNearlyFull(app)).toBe(false);
  });

  test('sells 200 positions in steps of 25, 25, 50, 50 and 100%', async () => {
    const { medium, app, pools } = await fullWith(makeMedium, 200);
    for (const percent of [25, 25, 50, 50]) {
      for (const pool of pools) {
        const { qty } = app.book().positions[tokenKey(pool)];
        valueOf(await app.sell(portionOf(qty, percent), pool));
      }
    }
    await expectAllSold(medium, app);
  });

  test('refuses endless partial sells before they take the room to close', async () => {
    const { medium, app } = await fullWith(makeMedium, 20);
    let sells = 0;
    while ((await app.sell('0.001')).ok) sells += 1;
    expect(sells).toBeGreaterThan(125);

    await app.catalog.poolPage('solana', 'trending', 1);
    await app.record.keepUp();
    await fillUp(medium);
    await expectAllSold(medium, app);
  });

  test('refuses rounds before they take the room to sell', async () => {
    const { medium, app } = await fullWith(makeMedium, 20);
    const { side, rounds } = app.record;
    let length = 0;
    const playOn = async () =>
      (await side.write(app.root(), 'round', ' '.repeat(length + 8000))).ok && (length += 8000);

    while ((await rounds.add(app.root(), seedRound(`round-${app.root().roundCount}`))).ok);
    let sells = 0;
    do while (await playOn());
    while ((await app.sell('0.001')).ok && (sells += 1));
    expect(sells).toBeGreaterThan(125);
    await expectAllSold(medium, app);
  });

  test('fills the target and then the stop of every position', async () => {
    const medium = makeMedium();
    const app = await appOn(medium);
    const exits = { stopPriceUsd: '0.4', targetPriceUsd: '0.6', targetPercent: 50 } as const;
    const pools = Array.from({ length: 40 }, (_, index) => listing(index + 1));
    for (const pool of pools)
      valueOf(await app.openTicket().buy({ ...buyOrder(100, '0.5', pool), exits }));
    await fillUp(medium);
    while ((await app.sell('0.001')).ok);
    await fillUp(medium);

    for (const priceUsd of ['0.7', '0.3']) {
      await pass(6000);
      app.market.setQuote({ priceUsd, ageSec: 0 });
      await pass(6000);
      await app.quotes.refresh(pools);
    }
    expect((await launchApp({ disk: medium.boot() })).book().positions).toEqual({});
  });

  test('closes every position of a store from release 1.0.1', async () => {
    const medium = makeMedium(new Map(Object.entries(storeV1)));
    const app = await appOn(medium);
    await fillUp(medium);
    while ((await app.sell('0.001')).ok);
    await expectAllSold(medium, app);
  });

  test('refuses an import that does not fit, and holds its reserve again', async () => {
    const { medium, app } = await fullWith(makeMedium, 20);
    const before = await wholeRecord(app);
    expect(await app.record.replace(seedReplacement({ trades: 1000 }))).toEqual(NOT_SAVED);
    expect(await wholeRecord(app)).toEqual(before);
    await fillUp(medium);
    await expectAllSold(medium, app);
  });

  test('has room for a sell that turns the longest notes into a page', async () => {
    const medium = makeMedium();
    const app = await appOn(medium);
    await app.usePack();
    const notes = { thesis: '🐸'.repeat(500), invalidation: '🐸'.repeat(500) };
    for (let count = 0; count < PAGE_SIZE; count += 1)
      valueOf(await app.openTicket().buy({ ...buyOrder(100), notes }));
    await fillUp(medium);
    await expectAllSold(medium, app);
  });

  test('lets neither buys nor watch items take the room that a sell has freed', async () => {
    const { medium, app } = await fullWith(makeMedium, 20);
    for (let count = 0; count < 10; count += 1) valueOf(await app.sell('0.001'));

    await buyUntilRefused(app, 300);
    let watched = 0;
    while ((await app.setWatched(listing((watched += 1)), true)).ok);
    await app.catalog.poolPage('solana', 'trending', 1);
    await app.quotes.refresh(app.market.pools('solana'));
    await expectAllSold(medium, app);
  });

  test.each(['reset', 'erase'] as const)('allows %s, after which buys work again', async (wipe) => {
    const { medium, app } = await fullWith(makeMedium, 20);

    expect(await app.record[wipe]()).toEqual({ ok: true, value: { swept: true } });
    valueOf(await app.record.confirmAge());
    valueOf(await app.buy());
    expect((await launchApp({ disk: medium.boot() })).book().counts.trades).toBe(1);
  });
});
