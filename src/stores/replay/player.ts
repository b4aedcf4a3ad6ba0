import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WriteRefusal } from '@/stores/recordQueue';
import type { Played, Round, Stepped } from '@/stores/replay/round';

/** Candles a second. */
const SPEEDS = [1, 2, 4] as const;

interface PlayerState extends Omit<Stepped, 'hasFilled'> {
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
  const { step, finished } = round.opened;
  const store = createStore<PlayerState>(() => ({
    step,
    finished,
    isPlaying: false,
    speed: SPEEDS[0],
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
    const { hasFilled, ...shown } = played.value;
    if (hasFilled || shown.finished) pause();
    store.setState(shown);
  }

  /** A slow device skips a beat, so that no candle is waiting to be played after a pause. */
  async function beat(): Promise<void> {
    if (isStepping) return;
    isStepping = true;
    show(await round.advance());
    isStepping = false;
  }

  function play(): void {
    // A toast lies over the price, which is about to move.
    toasts.dismiss();
    clearInterval(timer);
    timer = setInterval(() => void beat(), 1000 / store.getState().speed);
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
