import { startTransition, useEffect, useState } from 'react';

import { afterFrame } from '@/lib/delay';

/** Follows a value one frame late, and at a priority that a tap interrupts. */
export function useAfterFrame<Value>(value: Value, first: Value = value): Value {
  const [late, setLate] = useState(first);
  useEffect(() => {
    let isWanted = !Object.is(value, late);
    if (isWanted) void afterFrame().then(() => isWanted && startTransition(() => setLate(value)));
    return () => void (isWanted = false);
  }, [value, late]);
  return late;
}
