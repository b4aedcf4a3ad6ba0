import { armed, BOTH, buyWith, frog, heldIn, tradesIn } from '@testing/model/armedApp';
import { freezeTime, pass, shiftClock } from '@testing/model/fakeTime';
import { launchApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, valueOf } from '@testing/orders';
import { exportedText, importText } from '@testing/transfer';

import { MarketError } from '@/lib/market/marketData';

freezeTime();

const toastIn = (app: App) => app.toasts.store.getState().toast;

describe('settling', () => {
  test('gives a toast while the app is open, even under a screen with no quotes', async () => {
    const { app, quote } = await armed();
    quote('0.3');
    await pass(20_000);
    expect([toastIn(app)?.title, app.book().away]).toEqual([expect.stringMatching(/stop/i), null]);
  });

  test('after a launch fills the away card instead, until it is dismissed', async () => {
    const { app, quote, relaunch } = await armed();
    app.stop();
    quote('0.3', '0.5');
    const next = await relaunch();
    expect(toastIn(next)).toBeNull();
    expect((await relaunch()).book().away).toMatchObject({
      count: 1,
      realizedPnlCents: -4149,
      trades: [{ levelUsd: '0.4', quotePriceUsd: '0.3' }],
    });
    valueOf(await next.exits.dismissAway());
    expect((await relaunch()).book().away).toBeNull();
  });

  test('on return from the background keeps the latest 20 fills, and totals for all', async () => {
    const { app, market, quote } = await armed();
    market.setPools(Array(25).fill({}));
    for (let index = 2; index <= 25; index += 1) valueOf(await buyWith(app, BOTH, listing(index)));
    app.device.setForeground(false);
    quote('0.3');
    app.device.setForeground(true);
    await pass(0);
    expect(app.book().away).toMatchObject({
      count: 25,
      realizedPnlCents: 25 * -4149,
    });
    expect(app.book().away?.trades).toEqual((await tradesIn(app)).slice(-20));
  });

  test('does not hold up a launch', async () => {
    const { app, disk, market, quote } = await armed();
    app.stop();
    quote('0.3');
    market.setCondition('slow');
    expect(heldIn(await launchApp({ disk, provider: market })).exits).toMatchObject(BOTH);
  });

  test('that fails shows no later price and lets no buy through', async () => {
    const { app, market, quote } = await armed();
    quote('0.3');
    jest.spyOn(market, 'firstTouch').mockRejectedValue(new MarketError('failed'));
    const next = await launchApp({ disk: app.device.disk, provider: market });
    expect(await next.quotes.refresh([frog, listing(2)])).toBe('failed');
    expect([next.state().priceUsd, next.state(listing(2)).priceUsd]).toEqual(['0.5', '0.3']);
    expect(await next.trades.buy(buyOrder(100, '0.3', listing(2)))).toMatchObject({
      refusal: { reason: 'quote-not-recent', cause: 'failed' },
    });
  });

  test('that cannot be saved says so, and fills at the same tick later', async () => {
    const { app, disk, quote } = await armed();
    const createdAt = quote('0.3', '0.5');
    const write = jest.spyOn(disk, 'setItem').mockRejectedValue(new Error('Disk error'));
    expect(await app.quotes.refresh([frog])).toBe('not-saved');
    expect(toastIn(app)).toMatchObject({ title: 'An exit could not be saved', isProblem: true });
    await settled();
    write.mockRestore();
    shiftClock(1000);
    expect(await app.exits.settle()).toMatchObject([{ quotePriceUsd: '0.3', createdAt }]);
  });

  test('comes before a list that shows the position', async () => {
    const { app, market, quote } = await armed();
    quote('0.3', '0.9');
    market.setDelay(100);
    const heldWhenListed = app.catalog.poolPage('solana', 'trending', 1).then(() => heldIn(app));
    for (let reply = 0; reply < 4; reply += 1) await pass(100);
    expect(await heldWhenListed).toBeUndefined();
  });

  test('that fails leaves the position’s row in a list without a price', async () => {
    const { app, market, quote } = await armed();
    valueOf(await app.buy(10_000, listing(2)));
    quote('0.3');
    jest.spyOn(market, 'firstTouch').mockRejectedValue(new MarketError('failed'));
    const next = await launchApp({ disk: app.device.disk, provider: market });
    const { data } = await next.catalog.poolPage('solana', 'all', 1);
    expect(data.pools.map(({ priceUsd }) => priceUsd)).toEqual([null, '0.3', '0.3']);
  });

  test.each([
    ['a refresh', (app: App) => app.quotes.refresh([frog])],
    ['a list', (app: App) => app.catalog.poolPage('solana', 'trending', 1)],
  ])('for %s starts again on a record that is imported meanwhile', async (_, show) => {
    const { app, market, quote } = await armed();
    const file = await exportedText(app);
    valueOf(await app.exits.set(frog, { ...BOTH, stopPriceUsd: '0.1' }));
    app.stop();
    const createdAt = quote('0.3', '0.5');
    const { firstTouch } = market;
    let imported: Promise<unknown> | undefined;
    market.firstTouch = async (...asked) => {
      await (imported ??= importText(next, file));
      return firstTouch(...asked);
    };
    const next = await launchApp({ disk: app.device.disk, provider: market });

    await show(next);
    expect(await tradesIn(next)).toMatchObject([{ side: 'buy' }, { trigger: 'stop', createdAt }]);
    await pass(20_000);
    expect(await tradesIn(next)).toHaveLength(2);
  });

  test('asks only about the time since it last asked', async () => {
    const { app, disk, market } = await armed();
    app.stop();
    const asked = jest.spyOn(market, 'firstTouch');
    const next = await launchApp({ disk, provider: market });
    for (const stepMs of [30 * 86_400_000, 3000, 0]) {
      shiftClock(stepMs);
      await Promise.all([next.quotes.refresh([frog]), next.quotes.refresh([listing(2)])]);
    }
    const spans = asked.mock.calls.map(([, , afterMs, untilMs]) => untilMs - afterMs);
    expect(spans).toEqual([30 * 86_400_000, 3000]);
  });
});
