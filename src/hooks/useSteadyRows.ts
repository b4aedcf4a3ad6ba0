import { useMemo, useState } from 'react';

import { inPlacesOf, type ListedPool } from '@/lib/lists/rows';

interface Steady {
  rows: ListedPool[] | null;
  waiting: number;
  /** Shows the latest rows, in their own order. */
  takeIn(): void;
}

/**
 * Keeps rows in their places while their figures change, from when a list has loaded until the user
 * asks for more. `name` tells one list from another, and a null one is not held.
 */
export function useSteadyRows(
  name: string | null,
  latest: ListedPool[] | null,
  isFetching: boolean
): Steady {
  const [held, setHeld] = useState<{ name: string; rows: ListedPool[] } | null>(null);
  const steady = useMemo(
    () => (latest && held?.name === name ? inPlacesOf(held.rows, latest) : null),
    [held, latest, name]
  );
  if (held && !steady) setHeld(null);
  else if (!held && name !== null && latest?.length && !isFetching) setHeld({ name, rows: latest });
  return { ...(steady ?? { rows: latest, waiting: 0 }), takeIn: () => setHeld(null) };
}
