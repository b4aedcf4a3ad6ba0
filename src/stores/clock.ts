import { createStore, type StoreApi } from 'zustand/vanilla';

const TICK_MS = 1000;

/** The time that screens draw with. Rules read the real time instead. */
export interface Clock {
  store: StoreApi<{ nowMs: number }>;
  tick(): void;
  setRunning(running: boolean): void;
}

export function createClock(): Clock {
  const store = createStore(() => ({ nowMs: Date.now() }));
  const tick = (): void => store.setState({ nowMs: Date.now() });
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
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
