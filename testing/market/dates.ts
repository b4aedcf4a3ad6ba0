import { DAY_MS } from '@/lib/market/sample/time';

export const YEAR_MS = 365.25 * DAY_MS;
export const DAY_ONE_MS = Date.parse('2027-01-06T12:00:00Z');
