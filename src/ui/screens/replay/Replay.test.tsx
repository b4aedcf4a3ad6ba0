import { act, screen } from '@testing-library/react-native';

import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { sideKey } from '@/lib/storage/keys';
import CandleCanvas from '@/ui/chart/CandleCanvas.dom';
import { seededRandom } from '@testing/replay';
import { buy, byId, count, fillBuy, pass, sees, start, tap, type } from '@testing/screenDriver';
import { createStandInMarket } from '@testing/standInMarket';

beforeEach(() => void jest.spyOn(Math, 'random').mockImplementation(seededRandom(3)));
afterEach(() => jest.restoreAllMocks());

async function startRound(options = {}) {
  const app = await start(options);
  await tap('replay-open', 'replay-kind-established', 'replay-start');
  return app;
}

test('it starts paused, and a ticket and the background each pause it until Play', async () => {
  const app = await startRound();
  await pass(5000);
  expect([sees('Replay'), sees('Start of 5d')]).toEqual([true, true]);
  const interruptions = [
    () => tap('token-buy', 'ticket-close'),
    async () => [false, true].forEach((isShown) => act(() => app.device.setForeground(isShown))),
  ];
  for (const [index, interrupt] of interruptions.entries()) {
    await tap('replay-play');
    await pass(2000);
    await interrupt();
    await pass(5000);
    expect(byId('replay-time')).toHaveTextContent(`${2 * (index + 1)}h of 5d`);
  }
});

test('an exit’s fill pauses it, and says so', async () => {
  await startRound();
  await fillBuy('1000');
  await tap('ticket-exits');
  await type('exit-stop', '0.1');
  await type('exit-target', '0.1');
  await tap('ticket-confirm', 'replay-play');
  await pass(3000);
  expect([sees('Pause'), sees('1h of 5d'), count('toast')]).toEqual([false, true, 1]);
});

test('finishing early sells, debriefs, counts, and leads to the next round', async () => {
  const app = await startRound();
  await buy('1000');
  await tap('replay-finish', 'dialog-confirm');
  await pass();
  // $1,000 in and straight out pays slippage and the fee twice.
  expect(byId('replay-result')).toHaveTextContent('-$24.69');
  expect([sees('Holding the first buy'), sees('Not trading'), app.book().portfolio.cash]).toEqual([
    true,
    true,
    1_000_000,
  ]);
  await tap('replay-start');
  expect(sees('Start of 5d')).toBe(true);
  await tap('replay-finish', 'dialog-confirm');
  await pass();
  await tap('replay-past');
  expect([count('round-row'), sees('2 rounds')]).toEqual([2, true]);
  expect(byId('replay-total')).toHaveTextContent('-$24.69');
});

test('the portfolio’s toast waits until the round is left', async () => {
  const app = await startRound();
  act(() => app.simulator.toasts.show({ title: 'Your stop sold 5 FROG' }));
  await pass(10_000);
  expect(count('toast')).toBe(0);
  await tap('nav-back');
  expect(sees('Your stop sold 5 FROG')).toBe(true);
});

test('a round that cannot be read is dropped with a message', async () => {
  const app = await start();
  app.device.disk.values.set(sideKey(app.book().generation, 'round'), '{');
  await tap('replay-open');
  expect([sees('could not be read'), count('replay-start')]).toEqual([true, 1]);
});

test('a provider that cannot be replayed offers no rounds', async () => {
  await start({ market: { ...createStandInMarket(), replay: undefined } });
  expect(count('replay-open')).toBe(0);
});

test('other prices after the playhead change nothing that the screen is given', async () => {
  const STEPS = 5;
  /** Tells whatever it is asked, future included, so only the round can keep a secret. */
  function market(isSwapped: boolean) {
    const real = createSampleMarket(Date.now).replay;
    let playheadMs = Infinity;
    const on = (now) => {
      const present = real.on(now);
      const knowing = real.on(Date.now);
      const reachesPast = (args) =>
        args.flat().some((arg) => typeof arg === 'number' && arg > playheadMs + 1);
      const answer =
        (name) =>
        (pool, ...args) =>
          knowing[name](isSwapped && reachesPast(args) ? other : pool, ...args);
      const names = ['candles', 'firstTouch', 'priceRange', 'pricesAt', 'pastQuote', 'peerPrices'];
      return { ...present, ...Object.fromEntries(names.map((name) => [name, answer(name)])) };
    };
    const other = real.draw('established', 0, seededRandom(9)).pool;
    const draw = (kind, lengthMs) => {
      const drawn = real.draw(kind, lengthMs, seededRandom(4));
      playheadMs = drawn.startMs + STEPS * 3_600_000 - 1;
      return drawn;
    };
    return { ...createStandInMarket(), replay: { draw, on } };
  }

  async function shown(isSwapped: boolean) {
    const views = [];
    const note = () =>
      views.push(
        JSON.stringify(screen.toJSON(), (key, value) =>
          key === 'props' ? [value.accessibilityLabel, value['aria-label']] : value
        ),
        JSON.stringify(CandleCanvas.mock.lastCall?.[0])
      );
    await startRound({ market: market(isSwapped) });
    await fillBuy('1000');
    await tap('ticket-exits');
    await type('exit-stop', '50');
    await tap('ticket-confirm');
    for (let step = 0; step < STEPS; step += 1)
      await tap('replay-step')
        .then(() => pass(6000))
        .then(note);
    await tap('token-sell', 'ticket-preset-50').then(note);
    screen.unmount();
    return views;
  }

  const honest = await shown(false);
  expect(honest.at(-1)).toContain('"bars":[');
  expect(await shown(true)).toEqual(honest);
});
