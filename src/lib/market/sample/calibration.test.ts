import { PRICE_MOVE_RATE, QUOTE_POLL_MS } from '@/constants/limits';
import { logReturnAt } from '@/lib/market/sample/prices';
import { listedPools } from '@/lib/market/sample/schedule';
import { HOUR_MS } from '@/lib/market/sample/time';
import { FIGURES, isInBand, measureFortnight } from '@testing/market/calibration';
import { DAY_ONE_MS } from '@testing/market/dates';
import { quantile } from '@testing/market/statistics';

import { seriesCsv } from '../../../../scripts/market/series';

it.each(['2015-08-19T06:20:00Z', '2027-01-06T00:00:00Z', '2036-11-30T17:45:00Z'])(
  'behaves like real meme tokens in the fortnight from %s',
  (from) => {
    const measured = measureFortnight(Date.parse(from));
    const outside = FIGURES.filter((figure) => !isInBand(figure, measured[figure]));
    expect(outside.map((figure) => `${figure}: ${measured[figure]}`)).toEqual([]);
  }
);

it('writes a row for each pool and hour, empty where there is no price', () => {
  const [header, ...rows] = [...seriesCsv(DAY_ONE_MS, 2)].join('').trim().split('\n');
  expect(header).toBe('chainId,pairAddress,tier,time,priceUsd');
  expect(rows.filter((row) => !row.includes(',fresh,'))).toHaveLength(4 * 140 * 3);
  expect(rows.filter((row) => row.includes(',fresh,')).length).toBeGreaterThan(20 * 3);
  expect(rows[2]).toMatch(/^solana,\w{44},established,2027-01-06T14:00:00.000Z,[\d.]+$/);
  expect(rows.some((row) => row.endsWith(','))).toBe(true);
});

it('usually moves a launch by less than the ticket allows between two polls', () => {
  const moves = Array.from({ length: 48 }, (_, hour) => DAY_ONE_MS + hour * HOUR_MS).flatMap(
    (atMs) =>
      listedPools('solana', atMs)
        .filter((pool) => pool.slot.tier === 'launch')
        .map((pool) => Math.abs(logReturnAt(pool, atMs + QUOTE_POLL_MS) - logReturnAt(pool, atMs)))
  );
  expect(quantile(moves, 0.1)).toBeGreaterThan(0);
  expect(quantile(moves, 0.5)).toBeLessThan(+PRICE_MOVE_RATE / 3);
  expect(quantile(moves, 0.85)).toBeLessThan(+PRICE_MOVE_RATE);
});
