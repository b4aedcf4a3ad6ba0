import { anyExitStep } from '@testing/model/exitSteps';
import { ExitWorld } from '@testing/model/exitWorld';
import { freezeTime } from '@testing/model/fakeTime';
import { eventsMet } from '@testing/model/runModel';

const STEPS = Number(process.env.MODEL_STEPS ?? 30_000) / 15;

/** A run that never met one of these would prove less than it claims. */
const EVENTS = [
  ...['stop', 'target', 'partial target', 'levels', 'paused', 'no-position'],
  ...['killed while filling', 'two tabs race to fill', 'a fill that could not be saved'],
  ...['reset while exits are due', 'erase while exits are due', 'exits due in an imported file'],
];

freezeTime();

test(
  `an app that is closed and killed makes the exits of an open one, over ${STEPS} random steps`,
  async () => {
    const events = await eventsMet(STEPS, {
      anyStep: anyExitStep,
      maxRunLength: 600,
      run: (steps, tally) => new ExitWorld(tally).run(steps),
    });
    expect(events).toEqual([...EVENTS].sort());
  },
  Math.max(300_000, STEPS * 100)
);
