import { screen } from '@testing-library/react-native';

import { refused } from '@/types/outcome';
import {
  buy,
  byId,
  count,
  pass,
  passGate,
  purchasePack,
  sees,
  sell,
  start,
  startHolding,
  tap,
  type,
} from '@testing/screenDriver';

test('shows the disclaimer, the model limits, the credits and the demo label', async () => {
  await start();
  await tap('tab-settings');
  expect(
    [
      'never connects a wallet',
      'MEV',
      'Pool discovery',
      'Quotes and pair',
      'nothing is charged',
      'TradingView Lightweight Charts™',
    ].filter(sees)
  ).toHaveLength(6);
});

test('after Erase the pack is off until Restore', async () => {
  const app = await start();
  await purchasePack();
  await tap('settings-erase');
  await type('erase-input', 'ERASE');
  await tap('dialog-confirm');
  await passGate();
  expect(app.book().settings.packOwned).toBe(false);
  await tap('tab-settings', 'settings-restore');
  await pass(500);
  expect([app.book().settings.packOwned, count('rules-capCents')]).toEqual([true, 1]);
});

test.each([
  [async () => refused('cancelled'), /cancelled/],
  [async () => refused('refused'), /refused/],
  [() => Promise.reject(new Error('no route')), /out of reach/],
])('a purchase that fails changes nothing (%#)', async (answer, message) => {
  const billing = { notice: '', isOwned: async () => false, purchasePack: answer, restore: answer };
  const app = await start({ billing });
  const before = app.book();
  await purchasePack();
  expect(byId('toast')).toHaveTextContent(message);
  expect(app.book()).toBe(before);
});

test('the summary is a locked preview until bought, then shows its figures', async () => {
  await startHolding();
  await tap('nav-back', 'tab-portfolio', 'portfolio-summary');
  const figures = () =>
    screen.getAllByTestId(/^summary-figure-\d+$/).map(({ props }) => props.children);
  expect(figures()).toEqual(Array(9).fill('Locked'));
  await tap('summary-purchase');
  await pass(500);
  await tap('nav-back', 'tab-settings');
  await type('rules-capCents', '150');
  await tap('rules-lossPauseOn', 'tab-discover', 'pool-row');
  await buy('60');
  await tap('ticket-confirm');
  await type('ticket-amount', '50');
  await tap('ticket-confirm');
  await sell(50);
  await tap('nav-back', 'tab-portfolio', 'portfolio-summary');
  expect(figures()).toEqual(['3', '0%', '-$1.85', '50%', '1', '1', '-$1.85', '—', '-$1.85']);
});

test('a Reset that cannot be saved says so and changes nothing', async () => {
  const app = await startHolding();
  await tap('nav-back', 'tab-settings', 'settings-reset');
  jest.spyOn(app.device.disk, 'setItem').mockRejectedValue(new Error('disk error'));
  await tap('dialog-confirm');
  expect([sees('Could not reset'), app.trades().length]).toEqual([true, 1]);
});
