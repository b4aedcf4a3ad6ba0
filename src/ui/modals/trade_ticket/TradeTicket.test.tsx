import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { NOTES } from '@testing/orders';
import {
  byId,
  buy,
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

async function readyToBuy() {
  const app = await start();
  await tap('pool-row');
  await fillBuy('100');
  return app;
}

test('shows the whole contract, the true cost and a namesake, and needs the box ticked', async () => {
  const app = await start();
  await tap('pool-row', 'token-buy', 'ticket-preset-usd-100');
  const { tokenAddress } = app.market.pools('solana')[0];
  expect(
    [tokenAddress, '$97.53', '$0.512662', '1.00%', 'shares the symbol FROG'].filter(sees)
  ).toHaveLength(5);
  expect(byId('ticket-confirm')).toBeDisabled();
  expect(count('ticket-thin')).toBe(0);
  await tap('ticket-preset-max');
  expect(byId('ticket-amount')).toHaveDisplayValue('10000.00');
  expect(byId('ticket-thin')).toHaveTextContent(/about \$9,259.26 of tokens for \$10,000.00/);
});

test.each([
  ['abc', 'Use digits only'],
  ['10.005', 'two decimals at most'],
  ['0.99', 'The smallest buy is $1.'],
  ['10,000.01', 'Not enough cash: you have $10,000.00.'],
])('%s is refused beside the field, and kept', async (text, message) => {
  const app = await readyToBuy();
  await type('ticket-amount', text);
  await tap('ticket-confirm');
  expect([sees(message), app.trades()]).toEqual([true, []]);
  expect(byId('ticket-amount')).toHaveDisplayValue(text);
});

test.each([
  ['unreachable', 'out of reach'],
  ['busy', 'Data provider busy'],
  ['slow', 'did not answer in time'],
  ['failing', 'sent an error'],
])(
  'a provider that is %s at Confirm makes no trade, and the cause shows',
  async (condition, cause) => {
    const app = await readyToBuy();
    app.market.setCondition(condition);
    await tap('ticket-confirm');
    await pass(10_000);
    expect([sees('Quote no longer recent'), sees(cause), app.trades()]).toEqual([true, true, []]);
    expect(byId('ticket-amount')).toHaveDisplayValue('100');
  }
);

test.each([{ ageSec: 61 }, { priceUsd: null }, { priceUsd: '0' }])(
  'an answer of %j at Confirm makes no trade',
  async (quote) => {
    const app = await readyToBuy();
    app.market.setQuote(quote);
    await tap('ticket-confirm');
    expect([sees('Quote no longer recent'), app.trades()]).toEqual([true, []]);
  }
);

test('a price that moved updates the preview and waits for another Confirm', async () => {
  const app = await readyToBuy();
  app.market.setQuote({ priceUsd: '0.55' });
  await tap('ticket-confirm');
  expect([sees('Price moved'), sees('+10.00%'), app.trades()]).toEqual([true, true, []]);
  expect(byId('ticket-estimate')).toHaveTextContent('179.568');
  await tap('ticket-confirm');
  expect(app.trades()).toMatchObject([{ quotePriceUsd: '0.55' }]);
});

test('two taps during a slow re-fetch make one trade, and close only the ticket', async () => {
  const app = await readyToBuy();
  app.market.setDelay(3000);
  fireEvent.press(byId('ticket-confirm'));
  fireEvent.press(byId('ticket-confirm'));
  await pass(4000);
  expect([app.book().portfolio.cash, count('token-buy')]).toEqual([990_000, 1]);
});

test('the back button closes the ticket, and cancels a buy that is waiting', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const app = await readyToBuy();
  app.market.setDelay(3000);
  await tap('ticket-confirm');
  act(() => void listen.mock.calls.at(-1)[1]());
  await pass(4000);
  expect([count('ticket-confirm'), count('token-buy'), app.trades()]).toEqual([0, 1, []]);
});

test('an open ticket locks when its quote ages out, and unlocks on a fresh one', async () => {
  const app = await readyToBuy();
  app.market.setCondition('slow');
  await pass(59_000);
  expect(byId('ticket-confirm')).toBeEnabled();
  await pass(2000);
  expect(byId('ticket-confirm')).toBeDisabled();
  app.market.setCondition('ok');
  await tapLabel('Retry');
  expect(byId('ticket-confirm')).toBeEnabled();
});

test('a failed save says so, shows no trade and keeps the ticket', async () => {
  const app = await readyToBuy();
  const write = jest.spyOn(app.device.disk, 'setItem').mockRejectedValue(new Error('disk full'));
  await tap('ticket-confirm');
  expect([sees('Not saved'), count('toast'), app.trades()]).toEqual([true, 0, []]);
  write.mockRestore();
  await tap('ticket-confirm');
  expect(app.trades()).toHaveLength(1);
});

test('a worthless holding says so, and sells without waiting for the provider', async () => {
  const app = await startHolding();
  app.market.setQuote({ priceUsd: '0.00000001' });
  await tap('token-sell', 'ticket-preset-100', 'ticket-verified');
  expect(sees('brings in $0.00')).toBe(true);
  app.market.setCondition('slow');
  await tap('ticket-confirm');
  expect(app.trades()[1]).toMatchObject({ netCents: 0, realizedPnlCents: -10_000 });
});

test('notes are required, outlive a closed ticket, and return on the position and the sell ticket', async () => {
  await start();
  await purchasePack();
  await tap('tab-discover', 'pool-row');
  await fillBuy('100');
  await type('ticket-invalidation', 'short');
  await tap('ticket-confirm');
  expect(screen.getAllByText('Write at least 10 characters.')).toHaveLength(1);
  await tap('ticket-close', 'token-buy');
  expect(byId('ticket-thesis')).toHaveDisplayValue(NOTES.thesis);
  await tap('ticket-close');
  await buy('100');
  expect(sees(NOTES.invalidation)).toBe(true);
  await tap('token-sell');
  expect(sees(NOTES.thesis)).toBe(true);
  await tap('ticket-side-buy');
  expect(byId('ticket-thesis')).toHaveDisplayValue('');
});
