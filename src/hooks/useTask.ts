import { useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

export interface Task<Result> {
  isRunning: boolean;
  /** The latest run's result, until the next run starts. */
  result: Result | null;
  run(): void;
}

/** A command started by a tap. Unlike a mutation, it is never paused or replayed. */
export function useTask<Result>(command: () => Promise<Result>): Task<Result> {
  const [state, setState] = useState<Omit<Task<Result>, 'run'>>({ isRunning: false, result: null });
  const { showBoundary } = useErrorBoundary();
  return {
    ...state,
    run() {
      if (state.isRunning) return;
      setState({ isRunning: true, result: null });
      void command().then((result) => setState({ isRunning: false, result }), showBoundary);
    },
  };
}
