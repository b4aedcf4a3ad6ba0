import * as z from 'zod/mini';

import { launchApp, type App } from '../model/runningApp';
import type { Medium } from './medium';

export function restart(medium: Medium): Promise<App> {
  medium.steps.heal();
  return launchApp({ disk: medium.boot() });
}

/** Leaves out the generation, which counts the attempts at an import too. */
export function inMemory(app: App) {
  const book = app.record.root()?.book;
  return { phase: app.phase(), book: book && { ...book, generation: 0 } };
}

/** All that the user would miss. */
export async function wholeRecord(app: App) {
  const { history, rounds, side } = app.record;
  const root = app.record.root();
  return {
    ...inMemory(app),
    history: root && (await history.slice(root, {})),
    tokens: root && (await history.tokens(root)),
    rounds: root && (await rounds.list(root)),
    roundInProgress: root && (await side.read(root, 'round', z.unknown())),
  };
}

/** Whether the text is in any file, listed or not. */
export const holdsText = ({ values, copies }: Medium, text: string): boolean =>
  [...values.values(), ...copies.values()].some((value) => value.includes(text));
