import { act, screen } from '@testing-library/react-native';

import { RefreshControl } from 'react-native';

import { listing } from '@testing/orders';
import {
  byId,
  count,
  pass,
  sees,
  sell,
  start,
  startHolding,
  tap,
  tapLabel,
} from '@testing/screenDriver';

test('marks a position, and its totals equal the rows', async () => {
  const { market } = await startHolding();
  await tap('nav-back', 'tab-portfolio');
  market.setQuote({ priceUsd: '0.6' });
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await pass();
  expect(byId('position-row')).toHaveTextContent(
    /\$118\.51Qty 197\.5248\+\$18\.51 \(\+18\.51%\)Avg \$0\.506266Mark \$0\.60/
  );
  expect(byId('portfolio-positions')).toHaveTextContent('$118.51');
  expect(byId('portfolio-unrealized')).toHaveTextContent('+$18.51');
  expect(byId('portfolio-equity')).toHaveTextContent('$10,018.51');
});

test('after a network error, equity keeps the last known price with STALE', async () => {
  const { market } = await startHolding();
  market.setCondition('unreachable');
  await tap('nav-back', 'tab-portfolio');
  expect(byId('portfolio-equity')).toHaveTextContent('$9,998.76');
  expect(byId('position-row')).toHaveTextContent(/STALE/);
});

test.each(['tab-portfolio', 'tab-watchlist'])('an empty %s points to Discover', async (tab) => {
  await start();
  await tap(tab);
  await tapLabel('Go to Discover');
  expect(byId('tab-discover')).toBeSelected();
});

test('the curve ends at the equity shown, and the change follows the range', async () => {
  const app = await startHolding();
  app.market.setQuote({ priceUsd: '0.25' });
  await tap('nav-back');
  jest.setSystemTime(Date.now() + 2 * 86_400_000);
  await pass(1000);
  app.market.setQuote({ priceUsd: '0.3' });
  await tap('tab-portfolio');
  expect(byId('portfolio-equity')).toHaveTextContent('$9,959.26');
  expect(byId('equity-curve')).toHaveAccessibleName(
    /\$10,000\.00 to \$9,959\.26.*lowest \$9,949\.38/
  );
  expect(byId('portfolio-change')).toHaveTextContent('-$40.74 (-0.41%)');
  await tap('range-24h');
  expect(byId('portfolio-change')).toHaveTextContent('+$9.88 (+0.10%)');

  await tap('tab-settings', 'settings-reset', 'dialog-confirm', 'tab-portfolio');
  expect([count('equity-curve'), count('range-24h')]).toEqual([0, 0]);
  expect(byId('portfolio-change')).toHaveTextContent('$0.00 (0.00%)');
});

test('offline, the curve says why it is missing, and comes back with the connection', async () => {
  const app = await startHolding();
  await pass(10_000);
  await app.setOnline(false);
  await tap('nav-back', 'tab-portfolio');
  expect([count('equity-curve'), sees('Past prices are needed for the curve')]).toEqual([0, true]);
  await app.setOnline(true);
  expect(count('equity-curve')).toBe(1);
});

test('shows a position’s exits on its row, and a running pause', async () => {
  const app = await startHolding();
  const levels = { stopPriceUsd: '0.4', targetPriceUsd: '0.75', targetPercent: 50 };
  await act(async () => {
    await app.simulator.exits.set(listing(), levels);
    await app.simulator.record.commit('routine', (book) => {
      const settings = { ...book.settings, packOwned: true, lossPauseOn: true };
      return { ok: true, value: { book: { ...book, settings } } };
    });
  });
  await sell(25);
  await tap('nav-back', 'tab-portfolio');
  expect(byId('position-row')).toHaveTextContent(/Stop \$0\.40 · Target \$0\.75 \(50%\)/);
  expect(sees(/paused/i)).toBe(true);
});
