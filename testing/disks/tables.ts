import { createScale, createSteps, hasRoom, type Medium, type MediumMaker } from './medium';
import { secondCopyOn } from './secondCopy';

interface Traits {
  capacity: number;
  sizeOf(text: string): number;
  maxReadableSize: number;
  removesAtomically: boolean;
  hasSecondCopy: boolean;
}

/** A back end that keeps one table and replaces a value whole or not at all. */
function tableMedium({
  capacity,
  sizeOf,
  maxReadableSize,
  removesAtomically,
  hasSecondCopy,
}: Traits): MediumMaker {
  return (initial = new Map()) => {
    const values = new Map(initial);
    const steps = createSteps();
    const medium: Medium = {
      values,
      copies: new Map(),
      steps,
      capacity,
      used: createScale(values, sizeOf),
      boot: () => ({
        secondCopy: hasSecondCopy ? secondCopyOn(medium) : undefined,
        async getItem(key) {
          steps.take('read');
          if (sizeOf(values.get(key) ?? '') > maxReadableSize) throw new Error('Row too big');
          return values.get(key) ?? null;
        },
        async setItem(key, value) {
          steps.take();
          const old = values.get(key);
          const growth = sizeOf(value) - (old === undefined ? -sizeOf(key) : sizeOf(old));
          if (growth > 0 && !hasRoom(medium, growth)) throw new Error('Storage is full');
          values.set(key, value);
        },
        async multiRemove(keys) {
          const batches = removesAtomically ? [keys] : keys.map((key) => [key]);
          // One removal that fails does not stop the others.
          const failures = batches.filter((batch) => {
            if (steps.fails()) return true;
            batch.forEach((key) => values.delete(key));
            return false;
          });
          if (failures.length > 0) throw new Error('Disk error');
        },
        async getAllKeys() {
          steps.take('read');
          return [...values.keys()];
        },
      }),
    };
    return medium;
  };
}

/** AsyncStorage on Android: SQLite at its default size, read through a 2 MB window. */
export const androidMedium = tableMedium({
  capacity: 6 * 2 ** 20,
  sizeOf: Buffer.byteLength,
  maxReadableSize: 2 * 2 ** 20,
  removesAtomically: true,
  hasSecondCopy: true,
});

/** localStorage: a quota in characters, which every key of the origin shares. */
export const browserMedium = tableMedium({
  capacity: 5 * 2 ** 20,
  sizeOf: (text) => text.length,
  maxReadableSize: Infinity,
  removesAtomically: false,
  hasSecondCopy: false,
});
