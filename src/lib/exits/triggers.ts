import { withoutLevel, type ExitKind } from '@/lib/exits/levels';
import { poolKey } from '@/lib/market/identity';
import type { MarketData } from '@/lib/market/marketData';
import { compare } from '@/lib/money/decimal';
import type { Book, Holding } from '@/types/book';
import type { Touch } from '@/types/market';
import type { Exits } from '@/types/records';

export type FirstTouch = NonNullable<MarketData['firstTouch']>;

/** A position with a stop or a target. */
export type Armed = Holding & { exits: Exits };

/** The quote that reached one of a position's levels, and the share of it that is then sold. */
export interface Trigger extends Touch {
  positionId: string;
  kind: ExitKind;
  levelUsd: string;
  percent: number;
}

export const isArmed = (held: Holding | undefined): held is Armed => Boolean(held?.exits);

export const armedIn = ({ positions }: Book): Armed[] => Object.values(positions).filter(isArmed);

/** Only quotes after this moment can trigger a position's exits. */
export function armedSinceMs({ exits, updatedAt }: Armed): number {
  return Math.max(Date.parse(exits.placedAt), Date.parse(updatedAt));
}

/** Differs for any two states of a position that the same quotes could trigger differently. */
export function armingKey(held: Armed): string {
  const { stopPriceUsd, targetPriceUsd, targetPercent } = held.exits;
  return [poolKey(held), stopPriceUsd, targetPriceUsd, targetPercent, armedSinceMs(held)].join();
}

function triggerOf({ id: positionId, exits }: Armed, touch: Touch): Trigger | null {
  const { stopPriceUsd, targetPriceUsd, targetPercent } = exits;
  if (stopPriceUsd !== null && compare(touch.priceUsd, stopPriceUsd) <= 0) {
    return { ...touch, positionId, kind: 'stop', levelUsd: stopPriceUsd, percent: 100 };
  }
  if (targetPriceUsd !== null && compare(touch.priceUsd, targetPriceUsd) >= 0) {
    const percent = targetPercent ?? 100;
    return { ...touch, positionId, kind: 'target', levelUsd: targetPriceUsd, percent };
  }
  return null;
}

/** What fires in (afterMs, untilMs]: nothing, one exit, or a partial target and then the stop. */
export async function findTriggers(
  firstTouch: FirstTouch,
  held: Armed,
  afterMs: number,
  untilMs: number
): Promise<Trigger[]> {
  const levels = { atOrBelowUsd: held.exits.stopPriceUsd, atOrAboveUsd: held.exits.targetPriceUsd };
  const touch = await firstTouch(held, levels, afterMs, untilMs);
  const trigger = touch && touch.atMs > afterMs && triggerOf(held, touch);
  if (!trigger) return [];
  const rest = { ...held, exits: withoutLevel(held.exits, 'target') };
  if (trigger.percent === 100 || !isArmed(rest)) return [trigger];
  return [trigger, ...(await findTriggers(firstTouch, rest, trigger.atMs, untilMs))];
}
