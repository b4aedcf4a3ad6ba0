import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { palette } from '@/ui/shared/styles/palette';
import {
  buy,
  byId,
  count,
  pass,
  sees,
  sell,
  start,
  startHolding,
  tap,
  tapLabel,
  tapRow,
} from '@testing/screenDriver';
import { createStandInMarket, standInAddress } from '@testing/standInMarket';

test('shows the token, and copies its address in the given case', async () => {
  const app = await start();
  await tapLabel('Base');
  await tap('pool-row');
  const { tokenAddress, pairAddress } = app.market.pools('base')[0];
  expect(
    [
      'Pond Frog',
      'Base',
      tokenAddress,
      pairAddress,
      '$250K',
      '$5M',
      '+12.50%',
      '+0.40%',
      '-3.20%',
      '36d',
      'Sample data',
    ].filter(sees)
  ).toHaveLength(11);
  expect(byId('token-sell')).toBeDisabled();
  await tapLabel('Copy contract address');
  expect(setStringAsync).toHaveBeenCalledWith(tokenAddress);
});

test('the badge and a term explain themselves', async () => {
  await start();
  await tap('pool-row', 'token-badge');
  expect(['STALE', 'NO QUOTE', 'at most 60 seconds old'].filter(sees)).toHaveLength(3);
  await tap('dialog-cancel');
  await tapLabel(/^FDV/);
  expect(sees('Fully diluted value')).toBe(true);
});

test('polls every 20 s only while visible, and at once on return or reconnect', async () => {
  const app = await start();
  const asked = async (step) => {
    const before = app.market.calls.quote ?? 0;
    await step();
    return app.market.calls.quote - before;
  };
  const setForeground = (on) => (act(() => app.device.setForeground(on)), pass());
  expect(await asked(() => tap('pool-row'))).toBe(1);
  expect(await asked(() => pass(19_000))).toBe(0);
  expect(await asked(() => pass(22_000))).toBe(2);
  expect(byId('session-line')).toHaveAccessibleName(/3 quotes/);
  expect(await asked(() => setForeground(false).then(() => pass(120_000)))).toBe(0);
  expect(await asked(() => setForeground(true))).toBe(1);
  expect(await asked(() => app.setOnline(false).then(() => app.setOnline(true)))).toBe(1);
  expect(await asked(() => tapLabel('Your trades in this token').then(() => pass(60_000)))).toBe(0);
  expect(await asked(() => tap('nav-back'))).toBe(1);
});

test('a quote that aged in the background is STALE on return, before any reply', async () => {
  const app = await start();
  await tap('pool-row');
  act(() => app.device.setForeground(false));
  app.market.setCondition('slow');
  jest.setSystemTime(Date.now() + 300_000);
  act(() => app.device.setForeground(true));
  expect(byId('token-badge')).toHaveTextContent(/STALE · 300s/);
  expect(byId('token-buy')).toBeDisabled();
});

test('a 429 counts down, holds Retry, and asks again when the wait ends', async () => {
  const app = await start();
  app.market.setCondition('busy');
  await tap('pool-row');
  app.market.setCondition('ok');
  expect([sees('Data provider busy'), sees('Try again in 30s')]).toEqual([true, true]);
  await pass(25_000);
  expect([sees(/Try again in [56]s/), app.market.calls.quote]).toEqual([true, 1]);
  await pass(5100);
  expect(byId('token-buy')).toBeEnabled();
});

test('a pool with no price is NO QUOTE, in its row too', async () => {
  const market = createStandInMarket();
  market.setQuote({ priceUsd: null });
  await start({ market });
  expect(byId('pool-row')).toHaveTextContent(/NO QUOTE—/);
  await tap('pool-row');
  expect(byId('token-badge')).toHaveTextContent(/NO QUOTE/);
  expect(byId('token-buy')).toBeDisabled();
  expect(sees('no price for this pool')).toBe(true);
});

test('a price that is no longer given is called last known, with its age', async () => {
  const app = await start();
  await tap('pool-row');
  app.market.setQuote({ priceUsd: null });
  await pass(20_000);
  expect(byId('token-price')).toHaveTextContent('$0.50');
  expect([/last known price, age 20s/, '+12.50%', '+0.40%'].map(sees)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a drained pool says that it collapsed, and when', async () => {
  const market = createStandInMarket();
  const collapsedAt = new Date(2027, 0, 3, 9, 30).toISOString();
  const quote = async (...pool) => ({ ...(await market.quote(...pool)), collapsedAt });
  await start({ market: { ...market, quote } });
  await tap('pool-row');
  expect(['This pool collapsed', 'Jan 3, 09:30'].map(sees)).toEqual([true, true]);
});

test('a change that shows as 0.00% is neutral', async () => {
  const market = createStandInMarket();
  market.setPools([{ change24h: -0.004 }]);
  await start({ market });
  await tap('pool-row');
  expect(screen.getByText('0.00% 24h')).toHaveStyle({ color: palette.muted });
});

test('the first frame has a live Buy, and nothing of the rest', async () => {
  await start();
  fireEvent.press(byId('pool-row'));
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(byId('token-price')).toHaveTextContent('$0.50');
  expect(byId('token-buy')).toBeEnabled();
  expect(['price-chart', 'session-line', 'token-age'].filter(count)).toEqual([]);
});

test('the position’s result follows the quote', async () => {
  const app = await startHolding();
  app.market.setQuote({ priceUsd: '0.6' });
  await pass(20_000);
  expect(byId('position-result')).toHaveTextContent(/Value \$118\.51\+\$18\.51 \(\+18\.51%\)/);
});

test('a token’s second pool says so, and trades in the first', async () => {
  const market = createStandInMarket();
  market.setPools([
    {},
    { tokenAddress: standInAddress('solana', 'Ab', 1), priceUsd: '9', pairedWith: 'SOL' },
  ]);
  const app = await start({ market });
  await tap('pool-row');
  await buy('100');
  await tap('nav-back');
  await tapRow('pool-row', 1);
  const words = ['You hold this token through another pool', 'TOKEN / SOL', 'the USDC pair'];
  expect(words.filter(sees)).toEqual(words);
  await sell(100);
  expect(app.trades()[1]).toMatchObject({
    quotePriceUsd: '0.5',
    pairAddress: standInAddress('solana', 'Cd', 1),
  });
});
