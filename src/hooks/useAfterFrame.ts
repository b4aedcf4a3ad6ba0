import { useEffect, useState } from 'react';

import { afterFrame } from '@/lib/delay';

/** Follows a value one frame late, so that what depends on it lets the screen draw and take taps first. */
export function useAfterFrame<Value>(value: Value, first: Value = value): Value {
  const [late, setLate] = useState(first);
  useEffect(() => {
    let isWanted = !Object.is(value, late);
    if (isWanted) void afterFrame().then(() => isWanted && setLate(value));
    return () => void (isWanted = false);
  }, [value, late]);
  return late;
}
