import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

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

export const momentText = (at: string | number): string =>
  lightFormat(new Date(at), 'yyyy-MM-dd HH:mm');

export const exactMomentText = (at: string): string =>
  lightFormat(new Date(at), 'yyyy-MM-dd HH:mm:ss');

export const isoOf = (atMs: number): string => new Date(atMs).toISOString();
