import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { poolKey } from '@/lib/market/identity';
import type { MarketData } from '@/lib/market/marketData';
import { sumCents } from '@/lib/review/costs';
import { createPace, type Pace } from '@/lib/review/pace';
import type { Trip } from '@/types/review';

export interface TripGroup {
  name: string;
  tripCount: number;
  resultCents: bigint;
}

const AGES = [
  { name: 'Under an hour old', underMs: millisecondsInHour },
  { name: '1 to 24 hours old', underMs: millisecondsInDay },
  { name: '1 to 30 days old', underMs: 30 * millisecondsInDay },
  { name: 'Over 30 days old', underMs: Infinity },
];
export const UNKNOWN_AGE = 'Age unknown';
const [WITH_STOP, WITHOUT_STOP] = ['With a stop', 'Without a stop'];

function grouped(
  trips: readonly Trip[],
  names: string[],
  nameOf: (trip: Trip) => string
): TripGroup[] {
  const named = trips.map(nameOf);
  return names.map((name) => {
    const members = trips.filter((_, index) => named[index] === name);
    const resultCents = sumCents(members, (trip) => trip.realizedCents);
    return { name, tripCount: members.length, resultCents };
  });
}

export function byStop(closed: readonly Trip[]): TripGroup[] {
  return grouped(closed, [WITH_STOP, WITHOUT_STOP], ({ hasStop }) =>
    hasStop ? WITH_STOP : WITHOUT_STOP
  );
}

/** By the pool's age at entry, youngest first. Ages with no trip are left out. */
export async function byPoolAge(
  closed: readonly Trip[],
  pastQuote: NonNullable<MarketData['pastQuote']>,
  pace: Pace = createPace()
): Promise<TripGroup[]> {
  const launches = new Map<string, string | null | undefined>();
  for (const [index, { first }] of closed.entries()) {
    const key = poolKey(first.pool);
    if (launches.has(key)) continue;
    await pace(index / closed.length);
    launches.set(key, (await pastQuote(first.pool, first.atMs)).createdAt);
  }
  const ageOf = ({ first }: Trip): string => {
    const ageMs = first.atMs - Date.parse(launches.get(poolKey(first.pool)) ?? '');
    return AGES.find(({ underMs }) => ageMs < underMs)?.name ?? UNKNOWN_AGE;
  };
  const names = [...AGES.map(({ name }) => name), UNKNOWN_AGE];
  return grouped(closed, names, ageOf).filter(({ tripCount }) => tripCount > 0);
}
