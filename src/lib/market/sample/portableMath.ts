// Math.exp, log and pow differ between engines in their last bits. Everything here is built from
// integer operations and + − × ÷ √, which are exact, so every device computes the same price.

const { floor, imul, sqrt } = Math;

/** 32 well-mixed bits from two 32-bit integers. */
export function hash(seed: number, key: number): number {
  let bits = imul(key ^ 0x5bd1e995, 0x9e3779b1);
  bits = imul(bits ^ (bits >>> 15) ^ seed, 0x85ebca6b);
  bits = imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  bits = imul(bits ^ (bits >>> 16), 0x7feb352d);
  return (bits ^ (bits >>> 15)) >>> 0;
}

/** Uniform between 0 and 1, and never either. */
export function uniform(seed: number, key: number): number {
  return (hash(seed, key) + 0.5) / 0x1_0000_0000;
}

export function between(seed: number, key: number, low: number, high: number): number {
  return low + (high - low) * uniform(seed, key);
}

export function pick<Item>(seed: number, key: number, items: readonly Item[]): Item {
  return itemAt(items, floor(uniform(seed, key) * items.length));
}

export function itemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No item at index ${index}`);
  return item;
}

/** Tukey's lambda quantile at 1/8, scaled to unit variance: a normal draw from square roots. */
export function normal(seed: number, key: number): number {
  const below = uniform(seed, key);
  return 5.386733 * (sqrt(sqrt(sqrt(below))) - sqrt(sqrt(sqrt(1 - below))));
}

/** e to the given power: a short series for a 4096th of it, squared twelve times. */
export function exponential(power: number): number {
  const part = power / 4096;
  let result = 1 + part * (1 + (part / 2) * (1 + (part / 3) * (1 + part / 4)));
  for (let round = 0; round < 12; round++) result *= result;
  return result;
}

/** The natural logarithm to about three digits, from the 4096th root. */
export function logarithm(value: number): number {
  let root = value;
  for (let round = 0; round < 12; round++) root = sqrt(root);
  return 4096 * (root - 1);
}

/** Even on a log scale, so small values are the more common. */
export function logBetween(seed: number, key: number, low: number, high: number): number {
  return high * exponential(logarithm(low / high) * uniform(seed, key));
}
