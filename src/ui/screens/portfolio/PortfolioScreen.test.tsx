import { act, screen } from '@testing-library/react-native';

import { RefreshControl } from 'react-native';

import { byId, pass, start, startHolding, tap, tapLabel } from '@testing/screenDriver';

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
