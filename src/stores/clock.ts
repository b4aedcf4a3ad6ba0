import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Now } from '@/types/primitives';

const TICK_MS = 1000;

/** Screens draw with the store, which ticks once a second. Rules read `now`. */
export interface Clock {
  now: Now;
  /** Set where dates are hidden, so that a moment reads as the time since this one. */
  originMs: number | null;
  store: StoreApi<{ nowMs: number }>;
  tick(): void;
  setRunning(running: boolean): void;
}

export function createClock(now: Now, originMs: number | null): Clock {
  const store = createStore(() => ({ nowMs: now() }));
  const tick = (): void => store.setState({ nowMs: now() });
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    now,
    originMs,
    store,
    tick,
    setRunning(running) {
      clearInterval(timer);
      if (!running) return;
      tick();
      timer = setInterval(tick, TICK_MS);
    },
  };
}
