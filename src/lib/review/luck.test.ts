import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { freshPools } from '@/lib/market/sample/freshPools';
import { listingFor } from '@/lib/market/sample/listings';
import { pick } from '@/lib/market/sample/portableMath';
import { priceAt } from '@/lib/market/sample/prices';
import { lastingPools } from '@/lib/market/sample/schedule';
import { briefsOf } from '@/lib/review/briefTrades';
import { luckOf, peerResults, PICKERS, spreadOf } from '@/lib/review/luck';
import { tripsOf } from '@/lib/review/trips';
import { listing, NOW_MS } from '@testing/orders';
import { unpaced } from '@testing/review/auditReview';
import { createPlayer, playTrips } from '@testing/review/playedHistory';

const HOUR_MS = 3_600_000;
const market = createSampleMarket(() => NOW_MS);
const tripsBy = (player) => tripsOf(briefsOf(player.trades()));

/** Traders share these moments, so that each pool's peers are priced once. */
const OUTINGS = Array.from({ length: 12 }, (_, index) => {
  const entryMs = NOW_MS - (index + 1) * 40 * HOUR_MS;
  const exitMs = entryMs + (1 + (index % 5)) * HOUR_MS;
  const listed = (index % 4 ? lastingPools : freshPools)('solana', entryMs);
  const pools = listed.map((pool) => ({
    listing: listingFor(pool),
    prices: [entryMs, exitMs].map((atMs) => priceAt(pool, atMs)),
  }));
  return { entryMs, exitMs, pools };
}).reverse();

const known = new Map();
function peerPrices(pool, momentsMs) {
  const key = `${pool.pairAddress} ${momentsMs}`;
  if (!known.has(key)) known.set(key, market.peerPrices(pool, momentsMs));
  return known.get(key);
}

function luckOfTrader(choose) {
  const player = createPlayer();
  OUTINGS.forEach(({ entryMs, exitMs, pools }, index) => {
    const { listing: pool, prices } = choose(pools, index);
    player.buy(pool, 10_000 + 1000 * index, prices[0], entryMs);
    player.sell(pool, 100, prices[1], exitMs);
  });
  return luckOf(tripsBy(player), peerPrices, unpaced);
}

test('of 1,000 random traders, 3 to 7% land in each outer 5%', async () => {
  const places = [];
  for (let trader = 0; trader < 1000; trader += 1) {
    const luck = await luckOfTrader((pools, index) => pick(7_000_000 + trader, index, pools));
    places.push(luck);
  }
  for (const isOuter of [(luck) => luck.betterCount > 950, (luck) => luck.worseCount > 950]) {
    expect(places.filter(isOuter).length).toBeGreaterThanOrEqual(30);
    expect(places.filter(isOuter).length).toBeLessThanOrEqual(70);
  }
});

test('a trader with foresight lands at the top, and its opposite at the bottom', async () => {
  const gain = ({ prices }) => prices[1] / prices[0];
  const ranked = (pools) => [...pools].sort((a, b) => gain(b) - gain(a));
  const best = await luckOfTrader((pools) => ranked(pools)[0]);
  const worst = await luckOfTrader((pools) => ranked(pools).at(-1));
  expect([best.worseCount, worst.betterCount]).toEqual([PICKERS, PICKERS]);
  expect([spreadOf(best, 10).place, spreadOf(worst, 10).place]).toEqual([1, 0]);
});

test('takes the latest 100 trips, and gives the same answer on any later day', async () => {
  const trips = tripsBy(await playTrips({ closed: 104, stakeCents: 2000 }));
  const luck = await luckOf(trips, market.peerPrices);
  const later = createSampleMarket(() => NOW_MS + 1000 * HOUR_MS);
  expect(await luckOf(trips.slice(4), later.peerPrices)).toEqual(luck);
  expect([luck.tripCount, luck.leftOutCount]).toEqual([100, 0]);
});

test('a picker in the user’s own pool gets the ledger’s result, through a long trip', async () => {
  const [player, pool] = [createPlayer(), listing()];
  const priceFor = (atMs) => String(1 + (atMs % 7) / 4);
  for (let atMs = 0; atMs < 70; atMs += 1) {
    if (atMs % 3 < 2) player.buy(pool, 1234 + atMs, priceFor(atMs), atMs);
    else player.sell(pool, 25, priceFor(atMs), atMs);
  }
  player.sell(pool, 100, priceFor(70), 70);
  const [trip] = tripsBy(player);
  const firstMoments = new Set();
  const own = async (_, momentsMs) => {
    firstMoments.add(momentsMs[0]);
    return [momentsMs.map(priceFor)];
  };
  const [resultCents] = await peerResults(trip, own, unpaced);
  expect(Math.abs(resultCents - Number(trip.realizedCents))).toBeLessThanOrEqual(2);
  expect([...firstMoments]).toEqual([0]);
});

test('a trip dated after the present is left out of both sides', async () => {
  const trips = tripsBy(await playTrips({ closed: 12 }));
  const earlier = createSampleMarket(() => trips[10].last.atMs);
  const luck = await luckOf(trips, earlier.peerPrices);
  expect(luck).toEqual({
    ...(await luckOf(trips.slice(0, 11), market.peerPrices)),
    leftOutCount: 1,
  });
});
