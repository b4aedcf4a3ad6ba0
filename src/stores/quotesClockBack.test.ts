import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, shiftClock } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled } from '@testing/model/runningApp';
import { buyOrder, listing, valueOf } from '@testing/orders';

freezeTime();

const frog = listing();
const DAY_MS = 86_400_000;
const BLOCKED = { refusal: { reason: 'quote-not-recent', cause: 'clock-back' } };

test('five minutes behind is allowed, and any more is not, however small the steps', async () => {
  const app = await enterApp();
  await app.quotes.refresh([frog]);
  for (const stepMs of [-200_000, -100_000]) {
    shiftClock(stepMs);
    await app.quotes.refresh([frog]);
    expect(app.state().status).toBe('RECENT');
  }
  shiftClock(-1);
  expect(await app.buy()).toMatchObject(BLOCKED);
});

test.each(['a trade', 'a stored quote'])(
  '%s blocks buys across restarts, until the clock is right',
  async (sign) => {
    const disk = memoryDisk();
    const first = await enterApp({ disk });
    await (sign === 'a trade' ? first.buy() : first.quotes.refresh([frog]));
    await settled();
    if (sign === 'a trade')
      await disk.multiRemove([...disk.values.keys()].filter((key) => key.includes('quotes')));
    shiftClock(-DAY_MS);
    for (let launch = 0; launch < 2; launch += 1) {
      const app = await launchApp({ disk });
      const others = Array.from({ length: 120 }, (_, index) => listing(index + 2));
      app.market.setPools(Array(121).fill({}));
      await app.quotes.refresh([frog, ...others]);
      expect(await app.buy()).toMatchObject(BLOCKED);
      expect(app.state(listing(2))).toMatchObject({ status: 'STALE', cause: 'clock-back' });
      await settled();
    }
    shiftClock(DAY_MS);
    valueOf(await (await launchApp({ disk })).buy());
  }
);

test('a sell goes on at the last known price, not at one from the past', async () => {
  const app = await enterApp();
  valueOf(await app.buy());
  shiftClock(-DAY_MS);
  app.market.setQuote({ priceUsd: '9' });
  await app.quotes.refresh([frog]);
  expect(valueOf(await app.sell())).toMatchObject({ quotePriceUsd: '0.5', usedLastKnown: true });
});

test('a provider’s date in the future does not count against the device', async () => {
  const app = await enterApp();
  app.market.setQuote({ ageSec: -3600 });
  await app.quotes.refresh([frog]);
  app.market.setQuote({ ageSec: 0 });
  valueOf(await app.buy());
});

describe('accepting the clock', () => {
  async function accepted() {
    const disk = memoryDisk();
    const app = await enterApp({ disk });
    const exits = { stopPriceUsd: '0.4', targetPriceUsd: null, targetPercent: null };
    valueOf(await app.trades.buy({ ...buyOrder(10_000), exits }));
    await app.quotes.refresh([listing(2)]);
    shiftClock(-DAY_MS);
    (await Promise.all([app.acceptClock(), app.acceptClock()])).forEach(valueOf);
    await settled();
    return { app, disk };
  }

  test('is counted once, and opens buying for good, also after a restart and a Reset', async () => {
    const { disk } = await accepted();
    const app = await launchApp({ disk });
    expect(app.book().clockChanges).toBe(1);
    valueOf(await app.buy());
    valueOf(await app.record.reset());
    valueOf(await app.buy());
    expect(app.book().clockChanges).toBe(0);
  });

  test('keeps a price from the future to sell at, until a new one comes', async () => {
    const { app } = await accepted();
    expect(app.state()).toMatchObject({ status: 'STALE', priceUsd: '0.5', cause: 'clock' });
    await app.quotes.refresh([frog]);
    await app.quotes.load();
    expect(app.state().status).toBe('RECENT');
  });

  test('leaves no exit waiting for its old date', async () => {
    const { app } = await accepted();
    shiftClock(1000);
    app.market.setQuote({ priceUsd: '0.3' });
    shiftClock(1000);
    expect(await app.exits.settle()).toMatchObject([{ trigger: 'stop', quotePriceUsd: '0.3' }]);
  });

  test('does not excuse the next time that it is set back', async () => {
    const { app } = await accepted();
    shiftClock(-DAY_MS);
    expect(await app.buy()).toMatchObject(BLOCKED);
  });
});
