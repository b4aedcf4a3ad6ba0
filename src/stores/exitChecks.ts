import { REQUESTS_AT_ONCE } from '@/constants/limits';
import { chunksOf } from '@/lib/collections';
import { createYielder } from '@/lib/delay';
import {
  armedSinceMs,
  armingKey,
  findTriggers,
  type Armed,
  type FirstTouch,
  type Trigger,
} from '@/lib/exits/triggers';
import { faultOf, type MarketFault } from '@/lib/market/marketData';

/** Remembers how far each position was checked, so that a refresh asks only about the time since. */
export interface ExitChecks {
  /** Asks the provider what is not yet known. Resolves to the fault that stopped it, or to null. */
  run(positions: readonly Armed[], untilMs: number): Promise<MarketFault | null>;
  covers(positions: readonly Armed[], untilMs: number): boolean;
  /** The triggers found so far. */
  found(positions: readonly Armed[], untilMs: number): Trigger[];
  /** Forgets all other positions, and checks that reach past `nowMs` because the clock went back. */
  keepOnly(positions: readonly Armed[], nowMs: number): void;
}

interface Checked {
  untilMs: number;
  triggers: Trigger[];
}

export function createExitChecks(firstTouch: FirstTouch): ExitChecks {
  let known = new Map<string, Checked>();

  const checkedOf = (held: Armed): Checked =>
    known.get(armingKey(held)) ?? { untilMs: armedSinceMs(held), triggers: [] };

  async function check(held: Armed, untilMs: number): Promise<MarketFault | null> {
    const before = checkedOf(held);
    if (before.untilMs >= untilMs) return null;
    // A trigger that could not be saved is found again, with whatever has followed it.
    const afterMs = before.triggers[0] ? before.triggers[0].atMs - 1 : before.untilMs;
    try {
      const triggers = await findTriggers(firstTouch, held, afterMs, untilMs);
      if (untilMs > checkedOf(held).untilMs) known.set(armingKey(held), { untilMs, triggers });
      return null;
    } catch (error) {
      return faultOf(error);
    }
  }

  return {
    async run(positions, untilMs) {
      const yieldToScreen = createYielder();
      for (const batch of chunksOf(positions, REQUESTS_AT_ONCE)) {
        const asked: Promise<MarketFault | null>[] = [];
        for (const held of batch) {
          asked.push(check(held, untilMs));
          await yieldToScreen();
        }
        const fault = (await Promise.all(asked)).find((result) => result !== null);
        if (fault) return fault;
      }
      return null;
    },

    covers: (positions, untilMs) => positions.every((held) => checkedOf(held).untilMs >= untilMs),

    found: (positions, untilMs) =>
      positions.flatMap((held) => checkedOf(held).triggers).filter(({ atMs }) => atMs <= untilMs),

    keepOnly(positions, nowMs) {
      const keys = new Set(positions.map(armingKey));
      known = new Map([...known].filter(([key, { untilMs }]) => keys.has(key) && untilMs <= nowMs));
    },
  };
}
