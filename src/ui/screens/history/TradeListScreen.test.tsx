import { act, screen } from '@testing-library/react-native';

import { FlatList } from 'react-native';

import { pageKey, PAGES_PREFIX } from '@/lib/storage/keys';
import { exactMomentText, isoOf } from '@/lib/text/time';
import { listing, NOTES, NOW_MS } from '@testing/orders';
import { createPlayer, storeOf } from '@testing/review/playedHistory';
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
  type,
} from '@testing/screenDriver';
import { seedStore } from '@testing/seedStore';

const pagesRead = ({ device }) =>
  device.disk.log.reads.filter((key) => key.startsWith(PAGES_PREFIX)).length;
const tradeList = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;
const listed = () => tradeList().data.filter(({ kind }) => kind === 'trade').length;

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
    /^FROGSOLSELL\$48\.77\d\d:\d\dRealized -\$1\.2398\.76238 at \$0\.495Fee \$0\.12At the last known price$/
  );
  expect(byId('history-day')).toHaveTextContent('TodayRealized -$1.23');
  await tap('trade-row');
  expect(
    ['98.762376237623762376', '$48.89', '$48.77', '-$1.23', 'STALE', /^0s$/].filter(sees)
  ).toHaveLength(6);
  expect(byId('trade-last-known')).toHaveTextContent('Yes');
  await tap('nav-back');
  await tapLabel(/^FROG · SOL .*3Sim/);
  expect(count('trade-row')).toBe(1);
  await tap('trade-row');
  expect([sees('$20.00'), sees(NOTES.thesis)]).toEqual([true, true]);
});

test('reads only the first pages of a long history, and more on scrolling', async () => {
  const app = await launch({
    values: seedStore({ trades: 2000, pools: [listing(1), listing(2)] }),
  });
  expect(pagesRead(app)).toBe(0);
  await tap('tab-portfolio');
  app.device.disk.log.reads.length = 0;
  await tap('portfolio-history');
  expect([count('trade-row') > 0, pagesRead(app) <= 2]).toEqual([true, true]);
  const shown = listed();
  act(() => tradeList().onEndReached());
  await pass();
  expect(listed()).toBe(shown + 32);
});

test('any token ever traded can be found and chosen, however long ago it was closed', async () => {
  const player = createPlayer();
  for (let index = 1; index <= 300; index += 1) {
    player.buy(listing(index), 200, '0.5', NOW_MS);
    player.sell(listing(index), 100, '0.5', NOW_MS);
  }
  await launch({ values: storeOf(player) });
  await tap('tab-portfolio', 'portfolio-history', 'history-find');
  await type('history-find-input', 'toad');
  expect(sees('You have traded no such token')).toBe(true);
  await type('history-find-input', ' $frog ');
  await tapLabel('FROG');
  expect([listed(), count('history-find-input')]).toEqual([2, 0]);
  expect(screen.getByLabelText('FROG')).toBeChecked();
});

test('Trade Detail gives an old quote’s age in hours, and when buying really resumes', async () => {
  const player = createPlayer();
  player.buy(listing(), 10_000, '0.5', NOW_MS);
  player.sell(listing(), 100, '0.4', NOW_MS, { status: 'STALE', ageMs: 91_413_000 });
  const [startedAt, endsAt, resumesAt] = [0, 1, 60].map((minutes) =>
    isoOf(NOW_MS + minutes * 60_000)
  );
  player.entries[1].pause = { id: 'pause-1', reason: 'loss', startedAt, endsAt, resumesAt };
  await launch({ values: storeOf(player) });
  await tap('tab-portfolio', 'portfolio-history', 'trade-row');
  expect([/^25h$/, exactMomentText(resumesAt), exactMomentText(endsAt)].map(sees)).toEqual([
    true,
    true,
    false,
  ]);
});

test('a damaged page costs only that page, and History says so', async () => {
  const values = seedStore({ trades: 66 }).set(pageKey(0, 1), '{"broken');
  await launch({ values });
  await tap('tab-portfolio', 'portfolio-history');
  expect([sees('1 page of history could not be read'), listed()]).toEqual([true, 34]);
});
