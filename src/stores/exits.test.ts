import { armed, BOTH, buyWith, frog, heldIn, tradesIn } from '@testing/model/armedApp';
import { freezeTime, pass, shiftClock } from '@testing/model/fakeTime';
import { enterApp, settled, type App } from '@testing/model/runningApp';
import { buyOrder, listing, NOW_MS, valueOf } from '@testing/orders';
import { createStandInMarket } from '@testing/standInMarket';

import { isoOf } from '@/lib/text/time';

freezeTime();

const MINUTE_MS = 60_000;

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
