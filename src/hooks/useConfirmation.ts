import { useEffect, useState } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import type { Refusal } from '@/lib/trading/refusals';
import type { PoolRef } from '@/types/market';

/** A refusal is shown as a notice, or beside a field, which then takes the focus. */
export interface Setback {
  refusal?: Refusal;
  focus?(): void;
}

export interface Confirmation extends Setback {
  isBusy: boolean;
  begin(): void;
  end(setback?: Setback): void;
}

/** What stands between Confirm and its result, on a sheet that acts on a pool's quote. */
export function useConfirmation(pool: PoolRef): Confirmation {
  const { quotes, connection, clock } = useSimulator();
  const [state, setState] = useState<Setback & { isBusy: boolean }>({ isBusy: false });

  // A phone ignores focus on a read-only field, so this waits until the fields are drawn unlocked.
  useEffect(() => state.focus?.(), [state]);

  useEffect(() => {
    if (state.refusal?.reason !== 'quote-not-recent') return;
    const clearOnRecovery = (): void => {
      const isWell = quotes.fault() === null && quotes.state(pool, clock.now()).cause === null;
      if (isWell) setState({ isBusy: false });
    };
    const stops = [quotes, connection].map(({ store }) => store.subscribe(clearOnRecovery));
    return () => stops.forEach((stop) => stop());
  }, [state, pool, quotes, connection, clock]);

  return {
    ...state,
    begin: () => setState({ isBusy: true }),
    end: (setback) => setState({ ...setback, isBusy: false }),
  };
}
