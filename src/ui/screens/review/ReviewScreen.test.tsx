import { screen } from '@testing-library/react-native';

import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { signedUsdText } from '@/lib/money/display';
import { pageKey } from '@/lib/storage/keys';
import { listing, NOTES } from '@testing/orders';
import { createPlayer, playTrips, storeOf, WEEK_MS } from '@testing/review/playedHistory';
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
  startHolding,
  tap,
  tapRow,
  type,
} from '@testing/screenDriver';

const HOUR_MS = 3_600_000;
const openReview = () => tap('tab-portfolio', 'portfolio-review');
const onSample = (player) =>
  launch({ values: storeOf(player), market: createSampleMarket(() => Date.now()) });

async function quote({ market }, priceUsd: string) {
  market.setQuote({ priceUsd });
  await pass(20_000);
}

test('with no trades, Review says what will appear', async () => {
  await start();
  await openReview();
  expect([sees('Nothing to review yet'), count('review-realized')]).toEqual([true, 0]);
});

test('a realized gain does not hide a loser that is still held', async () => {
  const app = await startHolding();
  await quote(app, '0.6');
  await sell(100);
  await buy('1000');
  await quote(app, '0.3');
  await tap('nav-back');
  await openReview();
  expect(byId('review-realized')).toHaveTextContent('+$17.04');
  expect(byId('review-result')).toHaveTextContent('down $489.15');
  expect(byId('review-costs')).toHaveTextContent('$15.10');
  expect(byId('review-drawdown')).toHaveTextContent(/^\$50\d\.\d\d$/);
  expect(['Too few trips', 'No trip had a stop', 'no pattern to find'].map(sees)).toEqual([
    true,
    true,
    true,
  ]);
  expect(count('trip-row')).toBe(1);
  await tap('trip-row');
  expect(byId('trip-result')).toHaveTextContent('+$17.04');
});

test('the drawdown counts a peak of seconds in a position held for months', async () => {
  const app = await startHolding();
  await quote(app, '1.5');
  await quote(app, '0.5');
  await tap('nav-back');
  jest.setSystemTime(Date.now() + 20 * WEEK_MS);
  await openReview();
  expect(byId('review-drawdown')).toHaveTextContent('$197.53');
});

test('a trip that a stop ended shows the level and the fill', async () => {
  const app = await start();
  await tap('pool-row', 'token-buy', 'ticket-exits', 'ticket-verified');
  await type('ticket-amount', '100');
  await type('exit-stop', '20');
  await tap('ticket-confirm');
  await quote(app, '0.02');
  await tap('token-trip');
  expect(byId('trip-ending')).toHaveTextContent('Stop at $0.40');
  expect(byId('trip-fill')).toHaveTextContent('$0.0198');
});

test('a trip opens so far while held, from the sell that closes it, and from any trade', async () => {
  const app = await start();
  await purchasePack();
  await tap('tab-discover', 'pool-row');
  expect(count('token-trip')).toBe(0);
  await buy('100');
  await quote(app, '0.6');
  await sell(50);
  await tap('token-trip');
  expect(byId('trip-result')).toHaveTextContent('+$17.77');
  expect([sees('still open'), sees(NOTES.thesis)]).toEqual([true, true]);

  await tap('nav-back');
  await quote(app, '0.4');
  await sell(100);
  await tap('toast-action');
  expect(byId('trip-result')).toHaveTextContent('-$2.48');
  expect(byId('trip-best')).toHaveTextContent('$0.60 (+20.00%)');
  expect(byId('trip-worst')).toHaveTextContent('$0.40 (-20.00%)');
  expect(sees('1 hour later')).toBe(false);
  await pass(HOUR_MS + 60_000);
  expect([sees('1 hour later'), sees('24 hours later')]).toEqual([true, false]);

  await tap('nav-back');
  await buy('10');
  await tap('nav-back', 'tab-portfolio', 'portfolio-history');
  await tapRow('trade-row', 2);
  await tap('trade-trip');
  expect(byId('trip-result')).toHaveTextContent('-$2.48');
});

test('a sell at the last known price shows what the true price would have paid', async () => {
  const app = await startHolding();
  await app.setOnline(false);
  await quote(app, '0.01');
  await sell(100);
  await app.setOnline(true);
  await tap('token-trip');
  expect(sees('would have paid about $1.96, not $97.53')).toBe(true);
});

test('lists trips newest first, compares them with luck the same way twice, and narrows to a range', async () => {
  const player = await playTrips({ closed: 12, untilMs: Date.now() });
  await onSample(player);
  await openReview();
  const luck = () => screen.getByText(/random pickers did/).props.children;
  const first = luck();
  expect(byId('review-realized')).toHaveTextContent(
    signedUsdText(player.book.portfolio.realizedPnl)
  );
  expect(byId('trip-row')).toHaveTextContent(player.trades().at(-1).symbol, { exact: false });
  await tap('range-24h');
  expect([count('trip-row') < 4, sees('Too few trips')]).toEqual([true, true]);
  await tap('nav-back', 'portfolio-review');
  expect([luck(), byId('range-All').props.accessibilityState.selected]).toEqual([first, true]);
});

test('says that figures are incomplete over a damaged page, and that the clock was changed', async () => {
  const player = await playTrips({ closed: 40, untilMs: Date.now() });
  player.book.clockChanges = 1;
  const values = storeOf(player).set(pageKey(0, 1), '{"broken');
  await launch({ values, market: createSampleMarket(() => Date.now()) });
  await openReview();
  const words = [
    '1 page of history could not be read',
    'some trades could not be read',
    'some prices or trades are missing',
    'The clock was changed',
  ];
  expect(words.filter(sees)).toEqual(words);
});

test('Process Summary stands beside the week before', async () => {
  const player = createPlayer(true);
  for (const [agoMs, exitUsd] of [
    [1.5 * WEEK_MS, '0.25'],
    [5 * HOUR_MS, '0.6'],
  ] as const) {
    player.buy(listing(), 10_000, '0.5', Date.now() - agoMs);
    player.sell(listing(), 100, exitUsd, Date.now() - agoMs + 2 * HOUR_MS);
  }
  await launch({ values: storeOf(player) });
  await tap('tab-portfolio', 'portfolio-summary');
  for (const figure of [
    'Win rate on sells: 100% in the last 7 days, 0% in the 7 before',
    'Average win: +$17.04 in the last 7 days, — in the 7 before',
    'Losers held for: — in the last 7 days, 2h in the 7 before',
  ]) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
});
