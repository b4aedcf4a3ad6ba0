import { useEffect, useRef, useState } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import type { Refusal } from '@/lib/trading/refusals';
import type { PoolRef } from '@/types/market';

/** An answer that comes sooner is drawn at once, with no flash of a spinner before it. */
const BUSY_AFTER_MS = 150;

/** A refusal is shown as a notice, or beside a field, which then takes the focus. */
export interface Setback {
  refusal?: Refusal;
  focus?(): void;
}

export interface Confirmation extends Setback {
  isBusy: boolean;
  /** True from the very moment of Confirm, and for good once it has succeeded. */
  isPending(): boolean;
  begin(): void;
  end(setback?: Setback): void;
}

/** What stands between Confirm and its result, on a sheet that acts on a pool's quote. */
export function useConfirmation(pool: PoolRef): Confirmation {
  const { quotes, connection, clock } = useSimulator();
  const [state, setState] = useState<Setback & { isBusy: boolean }>({ isBusy: false });
  const busyTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(busyTimer.current), []);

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
    isPending: () => busyTimer.current !== undefined,
    begin() {
      busyTimer.current ??= setTimeout(() => setState({ isBusy: true }), BUSY_AFTER_MS);
    },
    end(setback) {
      clearTimeout(busyTimer.current);
      busyTimer.current = undefined;
      setState({ ...setback, isBusy: false });
    },
  };
}
