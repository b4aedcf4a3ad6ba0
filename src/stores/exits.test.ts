import { memoryDisk } from '@testing/fakeDevice';
import { freezeTime, pass, shiftClock } from '@testing/model/fakeTime';
import { enterApp, launchApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, NOW_MS, valueOf } from '@testing/orders';
import { createStandInMarket } from '@testing/standInMarket';

import { tokenKey } from '@/lib/market/identity';
import { MarketError } from '@/lib/market/marketData';
import { isoOf } from '@/lib/text/time';
import { isTradeEntry } from '@/types/book';
import type { ExitLevels } from '@/types/records';

freezeTime();

const frog = listing();
const MINUTE_MS = 60_000;
const BOTH: ExitLevels = { stopPriceUsd: '0.4', targetPriceUsd: '0.75', targetPercent: 50 };

const buyWith = (app: App, exits: ExitLevels = BOTH, pool = frog) =>
  app.openTicket().buy({ ...buyOrder(10_000, '0.5', pool), exits });
const heldIn = (app: App) => app.book().positions[tokenKey(frog)];
const tradesIn = async (app: App) =>
  (await app.entries()).filter(isTradeEntry).map(({ trade }) => trade);
const toastIn = (app: App) => app.toasts.store.getState().toast;

/** A position of $100 from $0.50, on a disk and a market that outlive the app. */
async function armed(exits = BOTH) {
  const [disk, market] = [memoryDisk(), createStandInMarket()];
  const app = await enterApp({ disk, provider: market });
  valueOf(await buyWith(app, exits));
  await settled();
  return {
    app,
    disk,
    market,
    /** Each price holds for a second, and no timer runs. Gives the time of the first. */
    quote(...prices: string[]): string {
      const firstAt = isoOf(Date.now() + 1000);
      for (const priceUsd of prices) {
        shiftClock(1000);
        market.setQuote({ priceUsd });
      }
      shiftClock(1000);
      return firstAt;
    },
    async relaunch() {
      const next = await launchApp({ disk, provider: market });
      await pass(0);
      return next;
    },
  };
}

describe('setting exits', () => {
  test('happens in the one write of the buy, which records its stop and liquidity', async () => {
    const { app, disk } = await armed();
    disk.log.writes.length = 0;
    const trade = valueOf(await buyWith(app, { ...BOTH, stopPriceUsd: '0.3' }, listing(2)));
    expect(trade).toMatchObject({ trigger: 'manual', stopPriceUsd: '0.3', liquidityUsd: 250_000 });
    expect(disk.log.writes.filter((key) => key.endsWith('root'))).toHaveLength(1);
    expect(heldIn(app).exits).toEqual({ ...BOTH, placedAt: isoOf(NOW_MS) });
  });

  test.each([
    [{ stopPriceUsd: '0.5' }, 'stop', /below the quote/],
    [{ stopPriceUsd: '0' }, 'stop', /No quote can reach/],
    [{ targetPriceUsd: '0.5' }, 'target', /above the quote/],
    [{ targetPercent: null }, 'target', /how much/],
  ])('%j is refused beside its field, and nothing is written', async (bad, field, message) => {
    const { app } = await armed();
    const before = app.root();
    const refusal = { reason: 'levels', problems: { [field]: expect.stringMatching(message) } };
    expect(await buyWith(app, { ...BOTH, ...bad })).toMatchObject({ refusal });
    expect(await app.exits.set(frog, { ...BOTH, ...bad })).toMatchObject({ refusal });
    expect(app.root()).toBe(before);
  });

  test('a share of the quote is taken from the quote that the buy fills at', async () => {
    const app = await enterApp();
    app.market.setQuote({ priceUsd: '0.49' });
    const exits = (price: string) => ({ ...BOTH, stopPriceUsd: (+price * 0.99).toFixed(4) });
    valueOf(await app.trades.buy({ ...buyOrder(10_000), exits }));
    expect(heldIn(app).exits?.stopPriceUsd).toBe('0.4851');
  });

  test('adding to a position keeps its exits', async () => {
    const { app } = await armed();
    expect(valueOf(await app.buy()).stopPriceUsd).toBe('0.4');
    expect(heldIn(app).exits).toMatchObject(BOTH);
  });

  test('needs a RECENT quote but no end to a pause, and removing needs neither', async () => {
    const { app, market } = await armed();
    await app.usePack({ lossPauseOn: true });
    valueOf(await app.sell('1'));
    valueOf(await app.exits.set(frog, { ...BOTH, stopPriceUsd: '0.3' }));
    market.setQuote({ ageSec: 90 });
    expect(await app.exits.set(frog, BOTH)).toMatchObject({
      refusal: { reason: 'quote-not-recent' },
    });

    app.device.setOnline(false);
    valueOf(await app.exits.remove(frog, 'target'));
    expect(heldIn(app).exits).toMatchObject({
      stopPriceUsd: '0.3',
      targetPriceUsd: null,
      targetPercent: null,
    });
    valueOf(await app.exits.remove(frog));
    expect(heldIn(app).exits).toBeNull();
  });

  test('is not offered by a provider that cannot tell when a level was reached', async () => {
    const app = await enterApp({ provider: { ...createStandInMarket(), firstTouch: undefined } });
    expect([app.exits.isOffered, (await enterApp()).exits.isOffered]).toEqual([false, true]);
  });
});

describe('a fill', () => {
  test('is at the quote and time of the trigger, straight through a gap', async () => {
    const { app, quote } = await armed();
    const createdAt = quote('0.01', '0.5');
    expect(await app.exits.settle()).toMatchObject([
      { trigger: 'stop', levelUsd: '0.4', stopPriceUsd: '0.4', quotePriceUsd: '0.01', createdAt },
    ]);
    expect((await tradesIn(app))[1]).toMatchObject({
      quoteStatus: 'RECENT',
      quoteAgeSec: 0,
      usedLastKnown: false,
      liquidityUsd: 250_000,
      realizedPnlCents: -9804,
    });
    expect([heldIn(app), await app.exits.settle()]).toEqual([undefined, []]);
  });

  test('spends a partial target and keeps the stop, which fills in the same write', async () => {
    const { app, disk, quote } = await armed();
    quote('0.75', '0.9', '0.4');
    disk.log.writes.length = 0;
    expect(await app.exits.settle()).toMatchObject([
      { trigger: 'target', quotePriceUsd: '0.75', qty: '98.762376237623762376' },
      { trigger: 'stop', quotePriceUsd: '0.4', qty: '98.762376237623762376' },
    ]);
    expect(disk.log.writes.filter((key) => key.endsWith('root'))).toHaveLength(1);
  });

  test('of a share that rounds to nothing spends the target and makes no trade', async () => {
    const { app, quote } = await armed({ ...BOTH, targetPercent: 25 });
    valueOf(await app.sell('197.524752475247524751'));
    quote('0.8');
    expect(await app.exits.settle()).toEqual([]);
    expect(heldIn(app).exits).toMatchObject({ stopPriceUsd: '0.4', targetPriceUsd: null });
  });

  test('at a loss pauses buying from its own time, before the next buy is judged', async () => {
    const { app, quote } = await armed();
    await app.usePack({ lossPauseOn: true });
    const filledAtMs = Date.parse(quote('0.3', '0.5'));
    shiftClock(10 * MINUTE_MS);
    expect(await app.buy(10_000, listing(2))).toMatchObject({ refusal: { reason: 'paused' } });
    expect(app.book().settings.pauseUntil).toBe(isoOf(filledAtMs + 15 * MINUTE_MS));
  });

  test('inside a longer pause records when buying resumed, though the app was closed', async () => {
    const { app, quote, relaunch } = await armed();
    await app.usePack({
      lossPauseOn: true,
      lossPauseMin: 1,
      rapidOn: true,
      rapidCount: 2,
      rapidPauseMin: 60,
    });
    [await app.buy(), await app.buy()].forEach(valueOf);
    app.stop();
    quote('0.3');
    shiftClock(120 * MINUTE_MS);
    const next = await relaunch();
    expect((await next.entries()).at(-1)).toMatchObject({
      pause: { reason: 'loss', resumesAt: isoOf(NOW_MS + 60 * MINUTE_MS) },
    });
    expect(next.book().settings.pauseUntil).toBeNull();
  });

  test('long ago never shortens a pause that is running', async () => {
    const { app, quote } = await armed();
    valueOf(await app.buy(10_000, listing(2)));
    await app.usePack({ lossPauseOn: true, lossPauseMin: 1 });
    app.device.setOnline(false);
    quote('0.3', '0.5');
    shiftClock(60 * MINUTE_MS);
    valueOf(await app.sell('1', listing(2)));
    valueOf(await app.pack.saveRules({ lossPauseMin: 15 }));
    app.device.setOnline(true);
    await settled();
    expect([heldIn(app), app.book().settings.pauseUntil]).toEqual([
      undefined,
      isoOf(Date.now() + MINUTE_MS),
    ]);
  });
});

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

describe('a manual sell', () => {
  test('gives way to a trigger that no refresh has yet seen, and its ticket is then spent', async () => {
    const { app, quote } = await armed();
    const ticket = app.openTicket();
    quote('0.8', '0.5');
    const refusal = { reason: 'exit-filled' };
    expect(await ticket.sell({ pool: frog, qty: '1' })).toMatchObject({ refusal });
    expect(await ticket.buy(buyOrder(10_000))).toMatchObject({ refusal });
    expect((await tradesIn(app)).map(({ trigger }) => trigger)).toEqual(['manual', 'target']);
    valueOf(await app.sell('1'));
  });

  test('does not wait for a slow provider', async () => {
    const { app, market, quote } = await armed();
    quote('0.3');
    market.setCondition('slow');
    const sold = app.sell('1');
    await pass(0);
    expect(valueOf(await sold)).toMatchObject({ quotePriceUsd: '0.5', liquidityUsd: 250_000 });
  });

  test('made offline leaves the exits on the rest, counting from the sell', async () => {
    const { app, quote } = await armed();
    app.device.setOnline(false);
    quote('0.3', '0.2');
    const soldAtMs = Date.parse(valueOf(await app.sell('100')).createdAt);
    shiftClock(1000);
    app.device.setOnline(true);
    await settled();
    const [, , stop, ...others] = await tradesIn(app);
    expect([stop, others]).toMatchObject([
      { quotePriceUsd: '0.2', qty: '97.524752475247524752' },
      [],
    ]);
    expect(Date.parse(stop.createdAt)).toBeGreaterThan(soldAtMs);
  });

  test('of everything removes the exits, so that a new position inherits none', async () => {
    const { app, quote } = await armed();
    valueOf(await app.sell(heldIn(app).qty));
    valueOf(await app.buy());
    quote('0.01');
    expect([await app.exits.settle(), heldIn(app).exits]).toEqual([[], null]);
  });
});

test('removing a stop that has triggered unseen does not undo it', async () => {
  const { app, quote } = await armed();
  quote('0.3', '0.5');
  valueOf(await app.exits.remove(frog));
  expect((await tradesIn(app)).map(({ trigger }) => trigger)).toEqual(['manual', 'stop']);
});

test.each([
  ['a sell', (app: App) => app.sell('1')],
  ['removing it', (app: App) => app.exits.remove(frog)],
])('a stop whose fill could not be saved is not undone by %s', async (_, command) => {
  const { app, disk, quote } = await armed();
  const createdAt = quote('0.3', '0.5');
  const { setItem } = disk;
  const write = jest
    .spyOn(disk, 'setItem')
    .mockImplementation((key, value) =>
      value.includes('"levelUsd"') ? Promise.reject(new Error('Disk error')) : setItem(key, value)
    );
  expect(await command(app)).toMatchObject({ refusal: { reason: 'not-saved' } });
  await settled();
  write.mockRestore();
  expect(await app.exits.settle()).toMatchObject([{ trigger: 'stop', createdAt }]);
});
