import { usablePrice } from '@/lib/money/decimal';
import { priceText } from '@/lib/money/display';
import {
  durationText,
  momentText,
  monthDayText,
  monthText,
  sinceText,
  timeOfDayText,
} from '@/lib/text/time';

/** Blank for what is no price, such as zero or less at the foot of a linear axis. */
export function priceLabel(price: number, digits: number): string {
  const priceUsd = usablePrice(price.toPrecision(12));
  return priceUsd === null ? '' : priceText(priceUsd, digits);
}

/** Names the largest unit of local time that is new in the candle that starts at `atMs`. */
export function axisTimeLabel(atMs: number, stepMs: number, originMs: number | null): string {
  if (originMs !== null) {
    if (atMs === originMs) return sinceText(atMs, originMs);
    return (atMs < originMs ? '-' : '') + durationText(Math.abs(atMs - originMs));
  }
  const [date, before] = [new Date(atMs), new Date(atMs - stepMs)];
  if (date.getFullYear() !== before.getFullYear()) return String(date.getFullYear());
  if (date.getMonth() !== before.getMonth()) return monthText(atMs);
  return date.getDate() === before.getDate() ? timeOfDayText(atMs) : monthDayText(atMs);
}

export const crosshairTimeLabel = (atMs: number, originMs: number | null): string =>
  originMs === null ? momentText(atMs) : sinceText(atMs, originMs);
