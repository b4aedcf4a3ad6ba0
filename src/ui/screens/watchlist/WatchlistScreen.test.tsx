import { act, fireEvent, screen } from '@testing-library/react-native';

import { QUOTES_KEY } from '@/lib/storage/keys';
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

async function startWatching(pools) {
  const app = await start();
  app.market.setPools(pools);
  for (const pool of app.market.pools('solana')) {
    await act(() => app.simulator.setWatched(pool, true));
    await pass();
  }
  await tap('tab-watchlist');
  return app;
}

const rowAt = (index: number) => screen.getAllByTestId('watch-row')[index];

test('Undo puts a removed row back in its place', async () => {
  const app = await startWatching([{ symbol: 'A' }, { symbol: 'B' }, { symbol: 'C' }]);
  const before = app.book().watchlist;
  fireEvent(rowAt(1), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await pass();
  expect([count('watch-row'), sees('Removed B')]).toEqual([2, true]);
  await tap('toast-action');
  expect(rowAt(1)).toHaveTextContent(/^BSOL/);
  expect(app.book().watchlist).toEqual(before);
});

test('tokens of one symbol and name each show their address', async () => {
  await startWatching([{}, {}, { symbol: 'YAK' }]);
  expect(['…1Sim', '…2Sim', '…3Sim'].filter(sees)).toEqual(['…1Sim', '…2Sim']);
});

test('a stored symbol cannot reverse its row or leave it blank', async () => {
  await startWatching([{ symbol: 'שלום' }, { symbol: '\u200e' }, { symbol: '\u202eFROG' }]);
  expect(rowAt(0)).toHaveTextContent(/^FROGSOL/);
  expect(rowAt(1)).toHaveTextContent(/^AbFFFF…2SimSOL/);
  expect(rowAt(2)).toHaveTextContent(/^\u2068שלום\u2069SOL/);
});

test('the badge is one word while RECENT, and NO QUOTE dates the last known price', async () => {
  const { market } = await startWatching([{}]);
  expect(rowAt(0)).toHaveTextContent(/RECENT\$0\.50/);
  market.setQuote({ priceUsd: null });
  await pass(21_000);
  expect(rowAt(0)).toHaveTextContent(/NO QUOTE\$0\.50.*last known price, age 2\ds/);
});

test('one refresh of 30 rows saves the quotes once', async () => {
  const { device } = await startWatching(Array.from({ length: 30 }, () => ({})));
  const setItem = jest.spyOn(device.disk, 'setItem');
  await pass(21_000);
  expect(setItem.mock.calls.filter(([key]) => key === QUOTES_KEY)).toHaveLength(1);
});
