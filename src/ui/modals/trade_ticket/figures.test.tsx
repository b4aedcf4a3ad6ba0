import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { TICKET_POLL_MS } from '@/constants/limits';
import {
  buy,
  byId,
  count,
  fillBuy,
  pass,
  purchasePack,
  sees,
  start,
  startHolding,
  tap,
  tapLabel,
  type,
} from '@testing/screenDriver';

const alerts = () => screen.queryAllByRole('alert').map(({ props }) => props.children);

test('adding to a position previews the whole position after the buy', async () => {
  const app = await start();
  await tap('pool-row');
  await buy('1000');
  app.market.setQuote({ priceUsd: '0.25' });
  await fillBuy('100');
  const texts = ['Your position after this buy', '$0.46994', '$585.18'];
  expect(texts.filter(sees)).toEqual(texts);
  expect(byId('ticket-share')).toHaveTextContent('1.05%');
});

test('the holding as shown sells all of it, and its toast leads to the trip', async () => {
  const app = await startHolding();
  await tap('token-sell', 'ticket-verified');
  expect([sees('You hold 197.5248'), count('ticket-preset-max')]).toEqual([true, 0]);
  await type('ticket-quantity', '197.5248');
  expect(byId('ticket-preset-100')).toBeChecked();
  await tap('ticket-confirm');
  expect(app.book().positions).toEqual({});
  await tap('toast-action');
  expect(byId('trip-result')).toHaveTextContent(/-\$2.47/);
});

test('a preset shows no long decimals, and sells its exact share', async () => {
  const app = await startHolding();
  await tap('token-sell', 'ticket-preset-25', 'ticket-verified');
  expect(byId('ticket-quantity')).toHaveDisplayValue('25%');
  expect([sees('49.3812'), sees(/\.\d{7}/)]).toEqual([true, false]);
  await tap('ticket-confirm');
  expect(app.trades()[1].qty).toBe('49.381188118811881188');
});

test('a sell says what is wrong as it is typed, and offers 100% in place of dust', async () => {
  const app = await startHolding();
  await tap('token-sell', 'ticket-verified', 'ticket-confirm');
  expect(alerts()).toEqual(['Enter an amount.']);
  await type('ticket-quantity', '0');
  expect(alerts()).toEqual(['Enter a quantity above zero.']);
  await type('ticket-quantity', '200');
  expect(alerts()).toEqual([expect.stringContaining('more than you hold')]);
  await type('ticket-quantity', '197.52');
  expect([alerts(), sees('leaves tokens worth less than a cent')]).toEqual([[], true]);
  await tapLabel('Sell 100%');
  await tap('ticket-confirm');
  expect(app.book().positions).toEqual({});
});

test('a refused quote is one notice, which clears for good when the quote recovers', async () => {
  const app = await start();
  await tap('pool-row');
  await fillBuy('100');
  app.market.setQuote({ ageSec: 90 });
  await tap('ticket-confirm');
  expect(alerts()).toEqual(['Quote no longer recent']);
  app.market.setQuote({ ageSec: 0 });
  await pass(TICKET_POLL_MS);
  expect(alerts()).toEqual([]);
  app.market.setQuote({ ageSec: 90 });
  await pass(TICKET_POLL_MS);
  expect(alerts()).toEqual(['Quote not recent']);
});

test('a slow provider is being asked, and only its answer makes the feed lag', async () => {
  const app = await startHolding();
  app.market.setQuote({ ageSec: 90 });
  await pass(20_000);
  app.market.setDelay(2000);
  await tap('token-sell');
  expect(alerts()).toEqual(['Asking the provider for a price']);
  expect(sees('last known price, age')).toBe(true);
  for (let second = 0; second < 3; second += 1) {
    await pass(2000);
    expect(alerts()).toEqual(['This pool’s feed is lagging']);
  }
});

test('Max at a full cap names the cap, and focuses the field once it has unlocked', async () => {
  const app = await start();
  await purchasePack();
  await act(() => app.simulator.pack.saveRules({ capCents: 10_000 }));
  await tap('tab-discover', 'pool-row');
  await buy('100');
  await fillBuy('1');
  await tap('ticket-preset-max');
  expect(alerts()).toEqual(['Cap reached: $0 left']);
  const lockedAtFocus = [];
  jest.spyOn(TextInput.prototype, 'focus').mockImplementation(function focus() {
    lockedAtFocus.push([this.props.testID, this.props.readOnly]);
  });
  app.market.setDelay(1000);
  await tap('ticket-confirm');
  await pass(500);
  expect(byId('ticket-amount').props.readOnly).toBe(true);
  await pass(500);
  expect(alerts()).toEqual(['Cap reached: $0 left']);
  expect(lockedAtFocus).toEqual([['ticket-amount', false]]);
});

test.each([
  ['a one-character symbol', 'X', 'X'],
  ['an invisible character', 'FROG', 'FR\u200bOG'],
])('a namesake is named through %s', async (_name, symbol, other) => {
  const app = await start();
  // Whole pools, or each other chain would list a plain namesake too.
  const [first, second] = app.market.pools('solana');
  app.market.setPools([
    { ...first, symbol },
    { ...second, symbol: other, name: symbol },
  ]);
  await app.restart();
  await tap('pool-row', 'token-buy');
  expect(sees(`shares the symbol ${symbol}`)).toBe(true);
});

test('a clock set back blocks buying until its notice is accepted', async () => {
  const app = await startHolding();
  jest.setSystemTime(Date.now() - 86_400_000);
  await pass(1000);
  expect([sees('clock was set back'), byId('token-buy').props.accessibilityState.disabled]).toEqual(
    [true, true]
  );
  await tap('nav-back', 'tab-portfolio');
  await tapLabel('Accept');
  expect([sees('clock was set back'), app.book().clockChanges]).toEqual([false, 1]);
  await tap('position-row');
  expect(byId('token-buy')).toBeEnabled();
});
