import { createContext, use } from 'react';

import { assert } from '@/lib/assert';
import type { Simulator } from '@/stores/simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  assert(simulator, 'screens sit inside SimulatorContext');
  return simulator;
}
