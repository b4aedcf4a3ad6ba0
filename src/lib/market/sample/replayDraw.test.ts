import { CHAIN_IDS } from '@/constants/chains';
import { uniform } from '@/lib/market/sample/portableMath';
import { isRugged, logReturnAt } from '@/lib/market/sample/prices';
import { DRAW_SPAN_MS, drawRound, kindOf } from '@/lib/market/sample/replayDraw';
import { listedPools } from '@/lib/market/sample/schedule';
import { DAY_MS, HOUR_MS, wrap } from '@/lib/market/sample/time';
import { DAY_ONE_MS } from '@testing/market/dates';
import { mean, standardError } from '@testing/market/statistics';

const DRAWS = 5000;
const CENSUS_MOMENTS = 120;

const moments = Array.from({ length: CENSUS_MOMENTS }, (_, index) => {
  const atMs = DAY_ONE_MS - ((index + uniform(2, index)) / CENSUS_MOMENTS) * DRAW_SPAN_MS;
  return Math.floor(atMs / HOUR_MS) * HOUR_MS;
});
const census = moments.map((startMs) =>
  CHAIN_IDS.flatMap((chainId) => listedPools(chainId, startMs)).map((pool) => ({ pool, startMs }))
);

it.each([
  ['fresh', 2 * HOUR_MS],
  ['young', DAY_MS],
  ['established', 5 * DAY_MS],
])('draws %s pools that fare as all such pools do', (kind, lengthMs) => {
  const drawn = Array.from({ length: DRAWS }, (_, index) =>
    drawRound(kind, DAY_ONE_MS, () => uniform(1, index))
  );
  const isFair = ({ pool, startMs }) =>
    kindOf(pool, startMs) === kind &&
    pool.listedAtMs <= startMs &&
    startMs < pool.delistedAtMs &&
    startMs <= DAY_ONE_MS &&
    wrap(startMs, HOUR_MS) === 0;
  expect(drawn.filter((round) => !isFair(round))).toEqual([]);

  const outcomeOf = ({ pool, startMs }) => {
    const move = logReturnAt(pool, startMs + lengthMs) - logReturnAt(pool, startMs);
    const rugs = +isRugged(pool, startMs + lengthMs);
    return {
      move,
      size: Math.abs(move),
      rises: +(move > 0),
      rugs,
      solana: +(pool.chainId === 'solana'),
    };
  };
  const outcomes = drawn.map(outcomeOf);
  const byMoment = census.map((rounds) => rounds.filter(isFair).map(outcomeOf));
  for (const figure of Object.keys(outcomes[0])) {
    const values = outcomes.map((outcome) => outcome[figure]);
    // Pools of one moment move together, so the census has an error of its own.
    const means = byMoment.map((group) => mean(group.map((outcome) => outcome[figure])));
    const error = Math.hypot(standardError(values), standardError(means));
    expect([figure, Math.abs(mean(values) - mean(means)) <= 3.5 * error]).toEqual([figure, true]);
  }
});
