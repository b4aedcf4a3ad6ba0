import * as fc from 'fast-check';

import { mostly, step, weighted, type ValueOf } from './steps';

const pool = fc.nat(2);
const tab = fc.nat(1);

/** In percent of the quote. 100 is on the wrong side for both. */
const plan = fc.record({
  stop: fc.constantFrom(null, 50, 80, 80, 90, 95, 95, 100),
  target: fc.constantFrom(null, 100, 105, 105, 110, 120, 200),
  percent: fc.constantFrom(25 as const, 50 as const, 100 as const),
});

export const anyExitStep = weighted(
  [
    40,
    step('buy', {
      pool,
      tab,
      spend: fc.integer({ min: 100, max: 20_000 }),
      plan: fc.option(plan, { freq: 4 }),
    }),
  ],
  [8, step('sell', { pool, tab, percent: fc.constantFrom(25, 50, 100) })],
  [8, step('set', { pool, tab, plan })],
  [
    4,
    step('remove', {
      pool,
      tab,
      which: fc.constantFrom(undefined, 'stop' as const, 'target' as const),
    }),
  ],
  [60, step('wait', { ms: fc.constantFrom(1, 2999, 3000, 19_000, 45_000, 120_000, 400_000) })],
  [14, step('close', {})],
  [10, step('kill', { afterWrites: fc.nat(1) })],
  [12, step('open tab', {})],
  [16, step('poll every tab', { pool, diskFails: mostly(false, 5, true) })],
  [8, step('wake both tabs', { pool, diskFails: mostly(false, 3, true) })],
  [5, step('hear other tab', {})],
  [6, step('network', { tab, on: fc.boolean() })],
  [6, step('foreground', { tab, on: fc.boolean() })],
  [4, step('export', { tab })],
  [2, step('import', {})],
  [1, step('replay round', { seed: fc.nat() })],
  [2, step('reset', { tab })],
  [2, step('erase', { tab })]
);

export type TypedPlan = ValueOf<typeof plan>;
export type ExitStep = ValueOf<typeof anyExitStep>;
export type ExitStepOf<Kind> = Extract<ExitStep, { kind: Kind }>;
