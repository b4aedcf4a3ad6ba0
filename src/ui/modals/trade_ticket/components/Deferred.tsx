import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and redraws its children only after the urgent part of the screen has been drawn. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
