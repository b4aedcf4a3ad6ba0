import { freezeTime } from '@testing/model/fakeTime';
import { eventsMet } from '@testing/model/runModel';
import { anyStep } from '@testing/model/steps';
import { World } from '@testing/model/world';

const STEPS = Number(process.env.MODEL_STEPS ?? 30_000);

/** A run that never met one of these would prove less than it claims. */
const EVENTS = [
  ...['buy', 'sell', 'sell at the last known price', 'restart with several pages'],
  ...['paused', 'quote-not-recent', 'price-moved', 'cap-reached', 'notes', 'other-pool'],
  ...['below-minimum', 'more-than-cash', 'no-position', 'not-positive', 'more-than-held'],
  ...['superseded', 'not-saved', 'reset during a re-fetch', 'erase during a re-fetch'],
  ...[
    'tap on a ticket that is waiting',
    'tap on a ticket that is used',
    'clock accepted',
    'replay round',
  ],
];

freezeTime();

test(
  `the stores agree with an independent auditor after each of ${STEPS} random steps`,
  async () => {
    const events = await eventsMet(STEPS, {
      anyStep,
      maxRunLength: 2000,
      run: (steps, tally) => new World(tally).run(steps),
    });
    expect(events).toEqual([...EVENTS].sort());
  },
  Math.max(300_000, STEPS * 10)
);
