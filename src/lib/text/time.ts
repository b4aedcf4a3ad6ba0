import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Each unit takes over once two of it have passed. */
const UNITS = [
  ['y', 365 * millisecondsInDay],
  ['d', millisecondsInDay],
  ['h', millisecondsInHour],
  ['m', millisecondsInMinute],
] as const;

export function ageText(ageMs: number): string {
  const [unit, unitMs] = UNITS.find(([, ms]) => ageMs >= 2 * ms) ?? ['s', millisecondsInSecond];
  return `${Math.floor(Math.max(0, ageMs) / unitMs)}${unit}`;
}

export const secondsLeft = (leftMs: number): number => Math.ceil(leftMs / millisecondsInSecond);

/** 14:59, or 1:14:59 past an hour. */
export function countdownText(seconds: number): string {
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

/** The two largest units, as in 3h 20m. */
export function durationText(lengthMs: number): string {
  const units = [...UNITS.slice(1), ['s', millisecondsInSecond] as const];
  const counts = units.map(([unit, unitMs], index) => ({
    unit,
    count: Math.floor((Math.max(0, lengthMs) % (units[index - 1]?.[1] ?? Infinity)) / unitMs),
  }));
  const first = counts.findIndex(({ count }) => count > 0);
  if (first < 0) return '0s';
  return counts
    .slice(first, first + 2)
    .flatMap(({ unit, count }) => (count ? `${count}${unit}` : []))
    .join(' ');
}

/** A moment as the time since an origin, for where dates are hidden. */
export function sinceText(at: Time, originMs: number): string {
  const sinceMs = Math.round((new Date(at).getTime() - originMs) / 1000) * 1000;
  if (sinceMs === 0) return 'Start';
  return `${durationText(Math.abs(sinceMs))} ${sinceMs < 0 ? 'before' : 'in'}`;
}

type Time = string | number;

export const monthText = (at: Time): string => MONTHS[new Date(at).getMonth()] ?? '';
export const timeOfDayText = (at: Time): string => lightFormat(new Date(at), 'HH:mm');
export const monthDayText = (at: Time): string => `${monthText(at)} ${new Date(at).getDate()}`;
const dateText = (at: Time): string => `${monthDayText(at)}, ${new Date(at).getFullYear()}`;

/** Today, Yesterday, Jan 6, or Jan 6, 2026 in another year. */
export function dayText(at: Time, nowMs: number): string {
  const near = ['Today', 'Yesterday'][differenceInCalendarDays(nowMs, at)];
  return near ?? (isSameYear(at, nowMs) ? monthDayText(at) : dateText(at));
}

export const momentText = (at: Time, nowMs?: number): string =>
  `${nowMs === undefined ? dateText(at) : dayText(at, nowMs)}, ${timeOfDayText(at)}`;
export const exactMomentText = (at: Time): string =>
  `${dateText(at)}, ${lightFormat(new Date(at), 'HH:mm:ss')}`;

export const isoOf = (atMs: number): string => new Date(atMs).toISOString();
