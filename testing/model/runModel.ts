import * as fc from 'fast-check';

interface Model<Step> {
  anyStep: fc.Arbitrary<Step>;
  maxRunLength: number;
  run(steps: Step[], tally: (event: string) => void): Promise<void>;
}

/** Plays seeded runs until `total` steps are taken, and gives the kinds of event that they met. */
export async function eventsMet<Step>(total: number, model: Model<Step>): Promise<string[]> {
  const counts: Record<string, number> = {};
  const tally = (event: string) => void (counts[event] = (counts[event] ?? 0) + 1);
  let taken = 0;
  const agrees = fc.asyncProperty(
    fc.array(model.anyStep, { maxLength: model.maxRunLength, size: 'max' }),
    async (steps) => {
      await model.run(steps, tally);
      taken += steps.length;
    }
  );
  for (let seed = fc.readConfigureGlobal().seed!; taken < total; seed += 1) {
    await fc.assert(agrees, { seed, numRuns: 1, unbiased: true });
  }
  if (process.env.MODEL_STEPS) console.table({ steps: taken, ...counts });
  return Object.keys(counts).sort();
}
