import { createStore, type StoreApi } from 'zustand/vanilla';

import { afterFrame } from '@/lib/delay';
import type { WriteRefusal } from '@/stores/recordQueue';
import type { Played, Round, Stepped } from '@/stores/replay/round';

/** Candles a second. */
const SPEEDS = [0.5, 1, 2] as const;

interface PlayerState extends Pick<Stepped, 'finished'> {
  isPlaying: boolean;
  speed: number;
}

/** The controls of a round. It starts paused. */
export interface Player {
  store: StoreApi<PlayerState>;
  play(): void;
  pause(): void;
  /** Pauses, and plays one candle. */
  step(): Promise<void>;
  nextSpeed(): void;
  finish(): Promise<void>;
}

export function createPlayer(round: Round, onRefusal: (refusal: WriteRefusal) => void): Player {
  const { toasts } = round.simulator;
  const store = createStore<PlayerState>(() => ({
    finished: round.finishedOnOpening,
    isPlaying: false,
    speed: 1,
  }));
  let timer: ReturnType<typeof setInterval> | undefined;
  let isStepping = false;

  function pause(): void {
    clearInterval(timer);
    store.setState({ isPlaying: false });
  }

  function show(played: Played): void {
    if (!played.ok) {
      pause();
      return onRefusal(played.refusal);
    }
    const { hasFilled, finished } = played.value;
    if (hasFilled || finished) pause();
    if (finished) store.setState({ finished });
  }

  /** A slow device skips a beat, so that no candle is waiting to be played after a pause. */
  async function beat(): Promise<void> {
    if (isStepping || !store.getState().isPlaying) return;
    isStepping = true;
    show(await round.advance());
    isStepping = false;
  }

  function play(): void {
    // A toast lies over the price, which is about to move.
    toasts.dismiss();
    clearInterval(timer);
    // Just after a frame, a candle has the most time before the next.
    timer = setInterval(() => void afterFrame().then(beat), 1000 / store.getState().speed);
    store.setState({ isPlaying: true });
  }

  function pausedFor(command: () => Promise<Played>): Promise<void> {
    pause();
    toasts.dismiss();
    return command().then(show);
  }

  return {
    store,
    play,
    pause,
    step: () => pausedFor(round.advance),
    finish: () => pausedFor(round.finish),
    nextSpeed() {
      const { speed, isPlaying } = store.getState();
      store.setState({ speed: SPEEDS.find((faster) => faster > speed) ?? SPEEDS[0] });
      if (isPlaying) play();
    },
  };
}
