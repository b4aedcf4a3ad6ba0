import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const INTERVAL_MS = {
  '1m': millisecondsInMinute,
  '5m': 5 * millisecondsInMinute,
  '15m': 15 * millisecondsInMinute,
  '1h': millisecondsInHour,
  '4h': 4 * millisecondsInHour,
  '1d': millisecondsInDay,
};
export type Interval = keyof typeof INTERVAL_MS;

export const INTERVALS = Object.keys(INTERVAL_MS) as Interval[];
