import { useState } from 'react';

import { useTask, type Task } from '@/hooks/useTask';

export type ProgressTask<Result> = Task<Result> & { percent: number };

/** Turns shares into whole percents, and passes on only those that differ from the last. */
export function inPercents(onPercent: (percent: number) => void): (share: number) => void {
  let last = -1;
  return (share) => {
    const percent = Math.floor(share * 100);
    if (percent !== last) onPercent((last = percent));
  };
}

export function useProgressTask<Result>(
  command: (onProgress: (share: number) => void) => Promise<Result>
): ProgressTask<Result> {
  const [percent, setPercent] = useState(0);
  const task = useTask(() => {
    setPercent(0);
    return command(inPercents(setPercent));
  });
  return { ...task, percent };
}
