import type { ReactNode } from 'react';

import { useAfterFrame } from '@/hooks/useAfterFrame';

/** Mounts and redraws its children only after the urgent part of the screen has been drawn. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useAfterFrame(children, null);
}
