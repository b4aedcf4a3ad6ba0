import { assert } from '@/lib/assert';
import type { Cents } from '@/types/primitives';

export function cents(amount: number): Cents {
  assert(Number.isSafeInteger(amount), 'cents are safe integers');
  // Adding zero turns -0 into 0.
  return (amount + 0) as Cents;
}

export function fitsCents(amount: bigint): boolean {
  return Number.isSafeInteger(Number(amount));
}
