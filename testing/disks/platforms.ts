import { iosMedium } from './ios';
import type { Medium, MediumMaker } from './medium';
import { androidMedium, browserMedium } from './tables';

export const PLATFORMS: [string, MediumMaker][] = [
  ['iOS', iosMedium],
  ['Android', androidMedium],
  ['a browser', browserMedium],
];

/** The app's keys that are listed, and its files that are there without being listed. */
export async function tracesOn(medium: Medium): Promise<string[]> {
  const listed = await medium.boot().getAllKeys();
  const names = new Set([...listed, ...medium.values.keys(), ...medium.copies.keys()]);
  return [...names].filter((name) => name.startsWith('memesim:')).sort();
}
