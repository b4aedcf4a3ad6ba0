import { createYielder } from '@/lib/delay';

/** Awaited at each step of long work, with the share done. It rejects once the work is unwanted. */
export type Pace = (shareDone: number) => Promise<void>;

export function createPace(signal?: AbortSignal, onProgress?: (share: number) => void): Pace {
  const yieldToScreen = createYielder();
  return async (shareDone) => {
    onProgress?.(shareDone);
    await yieldToScreen();
    if (signal?.aborted) throw new Error('The work was stopped');
  };
}
