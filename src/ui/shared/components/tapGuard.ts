import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { afterFrame } from '@/lib/delay';

/** Longer than a double tap, and shorter than reading what has appeared. */
const GUARD_MS = 400;
/** How far a second tap may drift and still be the same gesture. */
export const GUARD_REACH = 28;

export type TapEvent = {
  nativeEvent: Partial<Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY'>>;
};

/** Where the finger has just been. */
export const guardedSpot = createStore<{ x: number; y: number } | null>(() => null);

/**
 * False for the second half of a double tap, which would land on whatever the first half showed.
 * Only that spot is guarded, so a tap anywhere else works at once, as does a keyboard.
 */
export function admitTap(event?: TapEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return true;
  const last = guardedSpot.getState();
  if (last && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < GUARD_REACH) return false;

  const spot = { x, y };
  guardedSpot.setState(spot, true);
  const lift = (): void =>
    void (guardedSpot.getState() === spot && guardedSpot.setState(null, true));
  // Counted from the drawing, so that a slow screen does not use the time up.
  void afterFrame().then(() => setTimeout(lift, GUARD_MS));
  return true;
}
