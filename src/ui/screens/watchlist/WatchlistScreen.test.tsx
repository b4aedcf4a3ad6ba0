import { fireEvent } from '@testing-library/react-native';

import { byId, count, pass, sees, start, tap, tapLabel, tapRow } from '@testing/screenDriver';

test('two tokens called FROG are starred apart, and an accessibility action removes one', async () => {
  await start();
  await tap('pool-row', 'token-star', 'nav-back');
  await tapRow('pool-row', 2);
  expect(byId('token-star')).not.toBeChecked();
  await tap('token-star', 'nav-back', 'tab-watchlist');
  expect(count('watch-row')).toBe(2);
  fireEvent(byId('watch-row'), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await pass();
  expect([count('watch-row'), sees('Pond Frog')]).toEqual([1, true]);
});

test('a star that is not saved says so and stays off', async () => {
  const { device } = await start();
  await tap('pool-row');
  jest.spyOn(device.disk, 'setItem').mockRejectedValue(new Error('disk full'));
  await tap('token-star');
  expect(byId('toast')).toHaveTextContent(/Not saved/);
  expect(byId('token-star')).not.toBeChecked();
});

test('Refresh brings a new price before the next poll', async () => {
  const { market } = await start();
  await tap('pool-row', 'token-star', 'nav-back', 'tab-watchlist');
  market.setQuote({ priceUsd: '0.6' });
  await pass(1000);
  expect(byId('watch-row')).toHaveTextContent(/\$0\.50/);
  await tapLabel('Refresh');
  expect(byId('watch-row')).toHaveTextContent(/\$0\.60/);
});
