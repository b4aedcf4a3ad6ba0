import { useStore } from 'zustand';

import { useSimulator } from '@/hooks/useSimulator';

/** Throws what a save threw, so that a bug reaches the error screen. */
export function useSaveBug(): void {
  const bug = useStore(useSimulator().record.store, (state) => state.bug);
  if (bug) throw bug;
}
