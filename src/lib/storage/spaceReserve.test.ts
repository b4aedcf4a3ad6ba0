import type { Medium } from '@testing/disks/medium';
import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { freezeTime } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, valueOf } from '@testing/orders';
import { seedStore } from '@testing/seedStore';

import { PAGE_SIZE } from '@/lib/storage/format';
import { LISTS_KEY } from '@/lib/storage/keys';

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

  test('stops buys while every position can still be sold', async () => {
    const medium = makeMedium();
    medium.capacity = 600_000;
    const app = await appOn(medium);
    let buys = 0;
    const buyNext = () => app.buy(100, listing(1 + (buys % 150)));
    while ((await buyNext()).ok) buys += 1;

    expect(buys).toBeGreaterThan(100);
    expect(await buyNext()).toEqual(NOT_SAVED);
    expect(app.book().counts.trades).toBe(buys);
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
    const medium = makeMedium();
    const app = await appOn(medium);
    for (let index = 1; index <= 20; index += 1) valueOf(await app.buy(100, listing(index)));
    await fillUp(medium);
    valueOf(await app.sell());

    expect(await app.buy(100)).toEqual(NOT_SAVED);
    expect(await app.setWatched(listing(), true)).toEqual(NOT_SAVED);
    await app.catalog.poolPage('solana', 'trending', 1);
    await app.quotes.refresh(app.market.pools('solana'));
    await expectAllSold(medium, app);
  });

  test.each(['reset', 'erase'] as const)('allows %s, after which buys work again', async (wipe) => {
    const medium = makeMedium(seedStore({ trades: 200 }));
    const app = await appOn(medium);
    valueOf(await app.buy());
    await fillUp(medium);
    expect(await app.buy()).toEqual(NOT_SAVED);

    expect(await app.record[wipe]()).toEqual({ ok: true, value: { swept: true } });
    valueOf(await app.record.confirmAge());
    valueOf(await app.buy());
    expect((await launchApp({ disk: medium.boot() })).book().counts.trades).toBe(1);
  });
});
