import type { Disk } from '@/lib/device/ports';

export const FAULTS = ['kill', 'one error', 'lasting errors'] as const;
export const READ_FAULTS = ['one failed read', 'lasting failed reads'] as const;
export type Fault = (typeof FAULTS)[number] | (typeof READ_FAULTS)[number];

/** Counts the steps that a back end takes on its medium, and breaks a chosen one. */
export function createSteps() {
  let planned: { fault: Fault; at: number } | null = null;
  const steps = {
    count: 0,
    /** Breaks the step `after` steps from now. */
    plan: (fault: Fault, after = 0) => void (planned = { fault, at: steps.count + after }),
    heal: () => void (planned = null),
    /** Takes a step, and says whether it fails. After a kill it throws, so nothing more happens. */
    fails(kind?: 'read'): boolean {
      const step = steps.count++;
      if (!planned || step < planned.at) return false;
      if (planned.fault === 'kill') throw new Error('The app was killed');
      if (planned.fault.includes('read') && kind !== 'read') return false;
      return planned.fault.startsWith('lasting') || step === planned.at;
    },
    take(kind?: 'read'): void {
      if (steps.fails(kind)) throw new Error('Disk error');
    },
  };
  return steps;
}

/** What outlives the app: its stored values, and the room for them. */
export interface Medium {
  /** Everything physically there, whether the back end lists it or not. */
  values: Map<string, string>;
  /** The files of the second copy, which a browser does not have. */
  copies: Map<string, string>;
  steps: ReturnType<typeof createSteps>;
  /** In the back end's own unit, as `used` is. */
  capacity: number;
  used(): number;
  /** The back end as a newly started app finds it. */
  boot(): Disk & { secondCopy?: Disk };
}

export type MediumMaker = (values?: Map<string, string>) => Medium;

/** Gives the size of the values as they stand, measuring only those that have changed. */
export function createScale(values: Map<string, string>, sizeOf: (text: string) => number) {
  const measured = new Map<string, { value: string; size: number }>();
  return (): number => {
    let total = 0;
    values.forEach((value, key) => {
      if (measured.get(key)?.value !== value)
        measured.set(key, { value, size: sizeOf(key) + sizeOf(value) });
      total += measured.get(key)!.size;
    });
    return total;
  };
}

export const hasRoom = (medium: Medium, size: number): boolean =>
  medium.capacity === Infinity || medium.used() + size <= medium.capacity;
