import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass } from '@testing/model/fakeTime';
import { enterApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, valueOf } from '@testing/orders';

import { cents } from '@/lib/money/cents';

freezeTime();

const frog = listing();

describe('confirming a buy', () => {
  test.each<[string, (app: App) => void]>([
    ['offline', (app) => app.device.setOnline(false)],
    ['unreachable', (app) => app.market.setCondition('unreachable')],
    ['timeout', (app) => app.market.setCondition('slow')],
    ['busy', (app) => app.market.setCondition('busy')],
    ['failed', (app) => app.market.setCondition('failing')],
    ['lagging', (app) => app.market.setQuote({ ageSec: 61 })],
    ['clock', (app) => app.market.setQuote({ ageSec: -60 })],
    ['no-price', (app) => app.market.setQuote({ priceUsd: null })],
  ])('is refused with the cause %s, though the quote shown was RECENT', async (cause, spoil) => {
    const app = await enterApp();
    await app.quotes.refresh([frog]);
    const before = app.root();
    spoil(app);
    const result = app.buy();
    await pass(10_000);
    expect(await result).toEqual({ ok: false, refusal: { reason: 'quote-not-recent', cause } });
    expect(app.root()).toBe(before);
  });

  test.each(['0.49', '0.51'])('fills at %s, within 2%% of the preview', async (priceUsd) => {
    const app = await enterApp();
    await app.quotes.refresh([frog]);
    app.market.setQuote({ priceUsd });
    expect(valueOf(await app.buy()).quotePriceUsd).toBe(priceUsd);
  });

  test.each(['0.4899', '0.5101'])('waits for another Confirm at %s', async (toUsd) => {
    const app = await enterApp();
    const ticket = app.openTicket();
    app.market.setQuote({ priceUsd: toUsd });
    expect(await ticket.buy(buyOrder(10_000, '0.5'))).toMatchObject({
      refusal: { reason: 'price-moved', fromUsd: '0.5', toUsd },
    });
    expect([app.book().counts.trades, app.state().priceUsd]).toEqual([0, toUsd]);
    expect(valueOf(await ticket.buy(buyOrder(10_000, toUsd))).quotePriceUsd).toBe(toUsd);
  });

  test('makes one trade of two taps during a slow re-fetch, and of a third after it', async () => {
    const app = await enterApp();
    app.market.setDelay(3000);
    const ticket = app.openTicket();
    const taps = [ticket.buy(buyOrder(10_000)), ticket.buy(buyOrder(10_000))];
    await pass(3000);
    taps.push(ticket.buy(buyOrder(10_000)));
    await pass(3000);

    const ids = (await Promise.all(taps)).map((result) => valueOf(result).id);
    expect(new Set(ids).size).toBe(1);
    expect(app.book().portfolio.cash).toBe(990_000);
  });

  test.each(['close', 'reset', 'erase'] as const)(
    'makes no trade after a %s during the re-fetch',
    async (action) => {
      const app = await enterApp();
      app.market.setDelay(3000);
      const ticket = app.openTicket();
      const result = ticket.buy(buyOrder(10_000));
      await (action === 'close' ? ticket.close() : app.record[action]());
      await app.record.confirmAge();
      await pass(3000);
      expect(await result).toEqual({ ok: false, refusal: { reason: 'superseded' } });
      expect(app.book().counts.trades).toBe(0);
    }
  );

  test('weighs two tickets against the cash that is left when each is saved', async () => {
    const app = await enterApp();
    const [first, second] = await Promise.all([app.buy(600_000), app.buy(600_000, listing(2))]);
    expect(first.ok).toBe(true);
    expect(second).toMatchObject({ refusal: { reason: 'more-than-cash', cashCents: 400_000 } });
  });

  test('can be repeated on the same ticket after a failed save', async () => {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    const ticket = app.openTicket();
    const failing = jest.spyOn(disk, 'setItem').mockRejectedValue(new Error('Disk error'));
    expect(await ticket.buy(buyOrder(10_000))).toMatchObject({ refusal: { reason: 'not-saved' } });
    expect(app.book().counts.trades).toBe(0);

    failing.mockRestore();
    valueOf(await ticket.buy(buyOrder(10_000)));
    expect(app.book().portfolio.cash).toBe(990_000);
  });
});

describe('confirming a sell', () => {
  test('never waits for the network, and records the status and age of its price', async () => {
    const app = await enterApp();
    valueOf(await app.buy());
    app.market.setCondition('slow');
    await pass(125_000);
    expect(valueOf(await app.sell())).toMatchObject({
      quotePriceUsd: '0.5',
      quoteStatus: 'STALE',
      quoteAgeSec: 125,
      usedLastKnown: true,
    });
    expect(app.market.calls.quote).toBe(1);
  });

  test('fills at the price on screen, not one that lands while the queue is busy', async () => {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    valueOf(await app.buy());
    let finishWrite = () => {};
    jest
      .spyOn(disk, 'setItem')
      .mockImplementationOnce(() => new Promise((resolve) => (finishWrite = resolve)));
    void app.setWatched(frog, true);

    const result = app.sell();
    app.market.setQuote({ priceUsd: '0.1' });
    await app.quotes.refresh([frog]);
    await settled();
    finishWrite();
    expect(valueOf(await result).quotePriceUsd).toBe('0.5');
  });

  test('makes one trade of a double tap', async () => {
    const app = await enterApp();
    valueOf(await app.buy());
    const ticket = app.openTicket();
    await Promise.all([1, 2].map(() => ticket.sell({ pool: frog, qty: '1' })));
    expect(app.book().counts.trades).toBe(2);
  });
});

test('a ticket records one cap hit however often it is refused, and can then buy up to the cap', async () => {
  const app = await enterApp();
  await app.usePack({ capCents: cents(15_000) });
  valueOf(await app.buy(10_000));
  const ticket = app.openTicket();
  for (const spend of [5001, 9000]) {
    expect(await ticket.buy(buyOrder(spend))).toMatchObject({
      refusal: { reason: 'cap-reached', roomCents: 5000 },
    });
  }
  valueOf(await ticket.buy(buyOrder(5000)));
  await app.buy(100);

  expect(await app.entries()).toMatchObject([
    { trade: { grossCents: 10_000 } },
    { capHit: { attemptedCents: 5001, capCents: 15_000 } },
    { trade: { grossCents: 5000 } },
    { capHit: { attemptedCents: 100 } },
  ]);
});
