import { exponential, hash, normal } from '@/lib/market/sample/portableMath';
import { TICKS_PER_DAY, TICKS_PER_HOUR } from '@/lib/market/sample/time';
import { progressAt, wholeWalk } from '@/lib/market/sample/walk';
import {
  correlation,
  excessKurtosis,
  mean,
  standardDeviation,
  standardError,
} from '@testing/market/statistics';

const walk = (seed, hourlySd, lengthTicks, tick) =>
  progressAt(wholeWalk(seed, hourlySd, lengthTicks), tick);

const seeds = Array.from({ length: 20_000 }, (_, index) => hash(7, index));

it('draws normal numbers', () => {
  const draws = seeds.map((_, index) => normal(7, index));
  expect(Math.abs(mean(draws))).toBeLessThan(0.03);
  expect(Math.abs(standardDeviation(draws) - 1)).toBeLessThan(0.02);
  expect(Math.abs(excessKurtosis(draws))).toBeLessThan(0.2);
});

it.each([-50, -3, 0, 0.001, 1, 25])('raises e to %d', (power) => {
  expect(exponential(power) / Math.exp(power)).toBeCloseTo(1, 7);
});

it('starts at zero and rests after its end', () => {
  expect([walk(1, 0.1, 1000, -5).logReturn, walk(1, 0.1, 1000, 0).logReturn]).toEqual([0, 0]);
  expect(walk(1, 0.1, 1000, 5000)).toEqual(walk(1, 0.1, 1000, 1000));
});

it.each([1, 9, 20])('gives no expected gain after a rise or a fall up to hour %d', (hour) => {
  const at = (seed: number, hours: number): number =>
    walk(seed, 0.1, TICKS_PER_DAY, hours * TICKS_PER_HOUR).logReturn;
  const paths = seeds.map((seed) => ({
    past: at(seed, hour),
    gain: exponential(at(seed, hour + 4) - at(seed, hour)) - 1,
  }));
  for (const side of [1, -1]) {
    const gains = paths.filter(({ past }) => past * side > 0).map(({ gain }) => gain);
    expect(Math.abs(mean(gains))).toBeLessThan(3.5 * standardError(gains));
  }
  const connection = correlation(
    paths.map(({ past }) => past),
    paths.map(({ gain }) => gain)
  );
  expect(Math.abs(connection)).toBeLessThan(0.03);
});
