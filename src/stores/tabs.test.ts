import { createOrigin } from '@testing/disks/tabs';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';

freezeTime();

async function twoTabs() {
  const origin = createOrigin();
  const [left, right] = [await enterApp(origin.openTab()), await enterApp(origin.openTab())];
  async function hear() {
    await settled();
    origin.deliverEvents();
    await settled();
  }
  return { origin, left, right, hear };
}

test('tabs that trade at once, unaware of each other, lose no trade across several pages', async () => {
  const { origin, left, right } = await twoTabs();
  for (let round = 0; round < 40; round += 1)
    (await Promise.all([left.buy(100), right.buy(200, listing(2))])).forEach(valueOf);

  const fresh = await launchApp(origin.openTab());
  expect(fresh.book().portfolio.cash).toBe(1_000_000 - 40 * 300);
  expect(await fresh.entries()).toMatchObject(
    Array.from({ length: 80 }, (_, index) => ({ trade: { id: `trade-${index}` } }))
  );
});

test('two tabs cannot spend the same cash or sell the same tokens', async () => {
  const { left, right } = await twoTabs();
  const [bought, second] = await Promise.all([left.buy(600_000), right.buy(600_000)]);
  expect(second).toMatchObject({ refusal: { reason: 'more-than-cash' } });

  const { qty } = valueOf(bought);
  expect(await Promise.all([left.sell(qty), right.sell(qty)])).toMatchObject([
    { ok: true },
    { refusal: { reason: 'no-position' } },
  ]);
});

test('a tab shows the other’s trade, and can sell it offline at the other’s quote', async () => {
  const { left, right, hear } = await twoTabs();
  right.device.setOnline(false);
  valueOf(await left.buy());
  await hear();
  expect(right.book()).toEqual(left.book());
  expect(valueOf(await right.sell())).toMatchObject({ quotePriceUsd: '0.5', usedLastKnown: true });
});

test('a second age gate does not replace the record that the first began', async () => {
  const origin = createOrigin();
  const late = await launchApp(origin.openTab());
  valueOf(await (await enterApp(origin.openTab())).buy());
  valueOf(await late.record.confirmAge());
  expect(late.book().portfolio.cash).toBe(990_000);
});

test.each(['reset', 'erase'] as const)('%s in one tab cancels a buy in the other', async (wipe) => {
  const { left, right } = await twoTabs();
  right.market.setDelay(3000);
  const result = right.buy();
  valueOf(await left.record[wipe]());
  await pass(3000);
  expect(await result).toMatchObject({ refusal: { reason: 'superseded' } });
});

test('a tab that has not yet heard of an Erase writes nothing, and forgets what it knew', async () => {
  const { origin, left, right } = await twoTabs();
  valueOf(await right.buy());
  valueOf(await left.record.erase());
  await Promise.all([
    right.quotes.refresh([listing()]),
    right.catalog.search('frog'),
    right.sell(),
  ]);
  await settled();
  expect([origin.disk.values.size, right.phase()]).toEqual([0, 'gate']);
  expect(right.quotes.store.getState().held).toEqual({});
});

test('the quotes that a tab takes in from another stay bounded', async () => {
  const { left, right, hear } = await twoTabs();
  left.market.setPools(Array.from({ length: 300 }, () => ({})));
  for (const from of [0, 100, 200]) {
    await left.quotes.refresh(left.market.pools('solana').slice(from, from + 100));
    await hear();
  }
  expect(Object.keys(right.quotes.store.getState().held)).toHaveLength(100);
});
