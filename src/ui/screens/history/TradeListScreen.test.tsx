import { act, screen } from '@testing-library/react-native';

import { FlatList } from 'react-native';

import { pageKey, PAGES_PREFIX } from '@/lib/storage/keys';
import { listing, NOTES } from '@testing/orders';
import {
  buy,
  byId,
  count,
  launch,
  pass,
  purchasePack,
  sees,
  sell,
  start,
  tap,
  tapLabel,
  tapRow,
} from '@testing/screenDriver';
import { seedStore } from '@testing/seedStore';

const pagesRead = ({ device }) =>
  device.disk.log.reads.filter((key) => key.startsWith(PAGES_PREFIX)).length;
const tradeList = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;

test('lists newest first, filters namesakes apart, and opens every recorded figure', async () => {
  const app = await start();
  await purchasePack();
  await tap('tab-discover');
  await tapRow('pool-row', 2);
  await buy('20');
  await tap('nav-back', 'pool-row');
  await buy('100');
  await app.setOnline(false);
  await sell(50);
  await tap('nav-back', 'tab-portfolio', 'portfolio-history');
  expect(byId('trade-row')).toHaveTextContent(
    /^FROGSOLSELL\$0\.495Qty 98\.76238Realized -\$1\.232027-01-0.*Fee \$0\.12$/
  );
  await tap('trade-row');
  expect(
    ['98.762376237623762376', '$48.89', '$48.77', '-$1.23', 'STALE', '0 seconds'].filter(sees)
  ).toHaveLength(6);
  expect(byId('trade-last-known')).toHaveTextContent('Yes');
  await tap('nav-back');
  await tapLabel(/^FROG · SOL .*3Sim/);
  expect(count('trade-row')).toBe(1);
  await tap('trade-row');
  expect([sees('$20.00'), sees(NOTES.thesis)]).toEqual([true, true]);
});

test('with 50,000 trades, History reads only its first pages and the summary only its seven days', async () => {
  const values = seedStore({
    trades: 50_000,
    pools: [listing(1), listing(2)],
    settings: { packOwned: true },
  });
  const app = await launch({ values });
  expect(pagesRead(app)).toBe(0);
  await tap('tab-portfolio', 'portfolio-history');
  expect([count('trade-row') > 0, pagesRead(app) <= 1]).toEqual([true, true]);
  const shown = tradeList().data.length;
  act(() => tradeList().onEndReached());
  await pass();
  expect(tradeList().data).toHaveLength(shown + 32);

  await tap('nav-back');
  const before = pagesRead(app);
  await tap('portfolio-summary');
  // One trade every ten minutes, in pages of 32.
  expect(byId('summary-figure-0')).toHaveTextContent('1,008');
  expect(pagesRead(app) - before).toBeLessThanOrEqual(33);
});

test('a damaged page costs only that page, and History says so', async () => {
  const values = seedStore({ trades: 66 }).set(pageKey(0, 1), '{"broken');
  await launch({ values });
  await tap('tab-portfolio', 'portfolio-history');
  expect([sees('1 page of history could not be read'), tradeList().data.length]).toEqual([
    true,
    34,
  ]);
});
