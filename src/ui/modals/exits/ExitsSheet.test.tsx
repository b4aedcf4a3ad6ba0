import { screen } from '@testing-library/react-native';

import { TICKET_POLL_MS } from '@/constants/limits';
import {
  buy,
  byId,
  count,
  fillBuy,
  pass,
  sees,
  start,
  startHolding,
  tap,
  tapLabel,
  type,
} from '@testing/screenDriver';

const exitsOf = (app) => Object.values(app.book().positions)[0]?.exits;

async function typeExits(stop, target) {
  await fillBuy('100');
  await tap('ticket-exits');
  await type('exit-stop', stop);
  await type('exit-target', target);
}

/** On Token Detail, holding $100 bought at $0.50, with a stop at $0.40 and a target at $0.75. */
async function startArmed() {
  const app = await start();
  await tap('pool-row');
  await typeExits('20', '50');
  await tap('exit-share-50', 'ticket-confirm');
  return app;
}

test('a buy previews its exits, and measures them from the quote that it fills at', async () => {
  const app = await start();
  await tap('pool-row');
  await typeExits('-20%', '50');
  await tap('exit-share-50');
  expect(byId('exit-stop-result')).toHaveTextContent('Realizes -$21.98, 0.22% of equity');
  expect(byId('exit-target-result')).toHaveTextContent('Realizes +$23.15, 0.23% of equity');
  expect(sees('far lower')).toBe(true);
  await tap('exit-unit-price');
  expect(byId('exit-stop')).toHaveDisplayValue('0.4');
  await type('exit-stop', '20%');
  await tap('ticket-exits');
  expect(byId('ticket-exits')).toHaveTextContent(/Stop \$0.40 · Target \$0.75 \(50%\)/);
  app.market.setQuote({ priceUsd: '0.505' });
  await tap('ticket-confirm');
  expect(exitsOf(app)).toMatchObject({
    stopPriceUsd: '0.404',
    targetPriceUsd: '0.75',
    targetPercent: 50,
  });
});

test('a wrong level writes nothing, and unfolds to show its message', async () => {
  const app = await start();
  await tap('pool-row');
  await typeExits('100', '-5');
  await tap('ticket-exits', 'ticket-confirm');
  expect([sees('less than 100%'), sees('must be above'), app.trades()]).toEqual([true, true, []]);
});

test('a plain buy and an edit of one level each leave the other exits alone', async () => {
  const app = await startArmed();
  const before = exitsOf(app);
  app.market.setQuote({ priceUsd: '0.6' });
  await buy('50');
  expect(exitsOf(app)).toEqual(before);
  await tap('position-exits');
  expect(byId('exit-stop')).toHaveDisplayValue('33.33');
  await type('exit-target', '100');
  expect(byId('ticket-confirm')).toBeDisabled();
  await tap('ticket-verified', 'ticket-confirm');
  expect(byId('position-exits')).toHaveTextContent(/Stop \$0.40 · Target \$1.20 \(50%\)/);
});

test('setting a level needs a RECENT quote', async () => {
  const app = await startHolding();
  await tap('position-exits', 'exit-stop-20', 'ticket-verified');
  app.market.setQuote({ ageSec: 90 });
  await tap('ticket-confirm');
  expect([sees('Quote no longer recent'), exitsOf(app)]).toEqual([true, null]);
  expect(byId('ticket-confirm')).toBeDisabled();
});

test('offline, exits wait, and each can still be removed', async () => {
  const app = await startArmed();
  await app.setOnline(false);
  expect(byId('position-exits')).toHaveTextContent(/Offline, exits wait/);
  await tap('position-exits', 'exit-remove-target');
  expect(exitsOf(app)).toMatchObject({ stopPriceUsd: '0.4', targetPriceUsd: null });
  await tap('position-exits');
  await type('exit-stop', '');
  await tap('ticket-confirm');
  expect(exitsOf(app)).toBeNull();
});

test.each([
  ['ticket', ['token-sell', 'ticket-preset-100']],
  ['sheet', ['position-exits']],
])('an open %s says that an exit has changed its position', async (_name, taps) => {
  const app = await startArmed();
  await tap(...taps, 'ticket-verified');
  app.market.setQuote({ priceUsd: '0.8' });
  await pass(TICKET_POLL_MS);
  expect(sees('An exit has just changed this position')).toBe(true);
  expect(byId('ticket-confirm')).toBeDisabled();
  expect(count('toast')).toBe(0);
  await tap('ticket-close');
  expect(byId('toast')).toHaveTextContent(/Your target sold.*Target \$0.75, filled at \$0.792/);
});

test('the away card shows level, fill and result, opens the trip, and stays until dismissed', async () => {
  const app = await startArmed();
  screen.unmount();
  app.market.setQuote({ priceUsd: '0.02' });
  jest.setSystemTime(Date.now() + 3_600_000);
  await app.restart();
  expect(byId('away-card')).toHaveTextContent(/FROG.*-\$96.10.*Stop \$0.40, filled at \$0.0198/);
  await tap('away-row');
  expect(byId('trip-result')).toHaveTextContent(/-\$96.10/);
  await app.restart();
  await tapLabel('Dismiss');
  await app.restart();
  expect(count('away-card')).toBe(0);
});
