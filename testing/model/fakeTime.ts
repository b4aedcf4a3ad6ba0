import { NOW_MS } from '../orders';
import { settled } from './runningApp';

/** Gives each test of the file a clock that moves only when told. */
export function freezeTime(): void {
  beforeEach(() => void jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick'] }));
  afterEach(() => void jest.useRealTimers());
}

/** Lets time pass, with its timers. */
export async function pass(ms: number): Promise<void> {
  await settled();
  jest.advanceTimersByTime(ms);
  await settled();
}

/** Changes the device's clock, which runs no timer. */
export const shiftClock = (ms: number): void => jest.setSystemTime(Date.now() + ms);
