import * as fc from 'fast-check';

import { freezeTime } from '@testing/model/fakeTime';
import { anyStep } from '@testing/model/steps';
import { World } from '@testing/model/world';

const STEPS = Number(process.env.MODEL_STEPS ?? 30_000);
const MAX_RUN_LENGTH = 2000;

/** A run that never met one of these would prove less than it claims. */
const EVENTS = [
  ...['buy', 'sell', 'sell at the last known price', 'restart with several pages'],
  ...['paused', 'quote-not-recent', 'price-moved', 'cap-reached', 'notes', 'other-pool'],
  ...['below-minimum', 'more-than-cash', 'no-position', 'not-positive', 'more-than-held'],
  ...['superseded', 'not-saved', 'reset during a re-fetch', 'erase during a re-fetch'],
  ...['tap on a ticket that is waiting', 'tap on a ticket that is used', 'clock accepted'],
];

freezeTime();

test(
  `the stores agree with an independent auditor after each of ${STEPS} random steps`,
  async () => {
    const counts: Record<string, number> = {};
    const tally = (event: string) => void (counts[event] = (counts[event] ?? 0) + 1);
    let taken = 0;
    const agrees = fc.asyncProperty(
      fc.array(anyStep, { maxLength: MAX_RUN_LENGTH, size: 'max' }),
      async (steps) => {
        await new World(tally).run(steps);
        taken += steps.length;
      }
    );
    for (let seed = fc.readConfigureGlobal().seed!; taken < STEPS; seed += 1) {
      await fc.assert(agrees, { seed, numRuns: 1, unbiased: true });
    }

    if (process.env.MODEL_STEPS) console.table({ steps: taken, ...counts });
    expect(Object.keys(counts).sort()).toEqual([...EVENTS].sort());
  },
  Math.max(300_000, STEPS * 10)
);
