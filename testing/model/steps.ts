import * as fc from 'fast-check';

import type { PackRules } from '@/types/records';

import { listing } from '../orders';
import { priceOf, priceText } from './arithmetic';

/** Two namesakes, a token on an EVM chain, and a second pool of the first token. */
export const POOLS = [
  { token: 0, usual: '0.5', listing: listing(1) },
  { token: 1, usual: '0.00000921', listing: listing(2, { symbol: 'FROG' }) },
  { token: 2, usual: '0.0000000000122', listing: listing(3, { chainId: 'base' }) },
  { token: 0, usual: '0.52', listing: listing(1, { pairAddress: listing(4).pairAddress }) },
];

/** `level` is in ten-thousandths of the pool's usual price. */
export const priceAt = (pool: number, level: number): bigint =>
  (priceOf(POOLS[pool].usual) * BigInt(level)) / 10_000n;

export const priceTextAt = (pool: number, level: number): string => priceText(priceAt(pool, level));

export type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

export const weighted = <Choices extends [number, fc.Arbitrary<unknown>][]>(...choices: Choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary }))) as fc.Arbitrary<
    ValueOf<Choices[number][1]>
  >;
export const mostly = <Value>(usual: Value, odds: number, ...others: Value[]) =>
  fc.oneof(
    { weight: odds, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...others) }
  );
export const step = <const Kind, Fields>(
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> }
) => fc.record(fields).map((values) => ({ kind, ...(values as Fields) }));

const pool = fc.constantFrom(0, 0, 0, 1, 1, 2, 2, 3);
const level = mostly(10_000, 2, 10_037, 10_200, 10_201, 9800, 9799, 4321, 25_000);
const ageMs = mostly(0, 4, 59_000, 60_000, 60_001, 900_000, -5000, -5001);
const badPrice = fc.constantFrom<unknown>(null, '0', '-1', 'abc', NaN, '1e13', '1e-25', {});

const reply = weighted(
  [30, step('price', { level, ageMs })],
  [2, step('bad price', { priceUsd: badPrice })],
  [1, step('bad body', { body: fc.constantFrom<unknown>(null, '<html>', { priceUsd: '0.5' }) })],
  [3, step('error', { fault: fc.constantFrom('unreachable', 'unreachable', 'busy', 'failed') })]
);
/** With null the request stays open, for a later step to answer or to time out. */
const replyOrNone = fc.option(reply, { freq: 4 });

const confirming = {
  pool,
  /** Null opens a new ticket. A number goes back to a recent one. */
  ticket: mostly<number | null>(null, 4, 0, 0, 1, 2),
  taps: mostly(1, 3, 2, 3),
  diskFails: mostly(false, 30, true),
};

const rules = fc.record({
  capCents: fc.constantFrom(null, null, 15_000, 100_000),
  lossPauseOn: fc.boolean(),
  lossPauseMin: fc.constantFrom(1, 2),
  rapidOn: fc.boolean(),
  rapidCount: fc.constantFrom(2, 3, 5),
  rapidWindowMin: fc.constantFrom(1, 5),
  rapidPauseMin: fc.constantFrom(1, 3),
}) as fc.Arbitrary<PackRules>;

/** A reply that lands in the same instant as the step. */
const racing = { reply: fc.option(reply, { freq: 2 }) };

export const anyStep = weighted(
  [
    130,
    step('buy', {
      ...confirming,
      spend: weighted(
        [3, fc.integer({ min: 100, max: 20_000 })],
        [1, fc.constantFrom(99, 100, 200, 5000, 'cap room', 'cap room + 1', 'cash', 'cash + 1')]
      ),
      previewLevel: mostly(10_000, 9, 4321, 25_000),
      hasNotes: mostly(true, 9, false),
      reply: replyOrNone,
    }),
  ],
  [70, step('sell', { ...confirming, percent: fc.constantFrom(0, 1, 25, 25, 50, 50, 100, 101) })],
  [35, step('poll', { pool, reply: replyOrNone })],
  [35, step('answer', { request: fc.nat(3), reply })],
  [45, step('wait', { ms: fc.constantFrom(1, 1000, 9999, 10_000, 29_999, 30_000, 60_001) })],
  [12, step('set clock', { ms: fc.constantFrom(6000, 3_600_000, -4000, -45_000, -86_400_000) })],
  [25, step('accept clock', {})],
  [12, step('network', { online: mostly(true, 4, false) })],
  [8, step('close ticket', { ticket: fc.nat(2), ...racing })],
  [5, step('watch', { pool, on: fc.boolean() })],
  [5, step('rules', { rules })],
  [3, step('purchase', { outcome: fc.constantFrom('paid', 'cancelled', 'unreachable') })],
  [6, step('restart', {})],
  [1, step('replay round', { seed: fc.nat() })],
  [1, step('reset', racing)],
  [1, step('erase', racing)],
  [35, step('age gate', {})]
);

export type Reply = ValueOf<typeof reply>;
export type Step = ValueOf<typeof anyStep>;
export type StepOf<Kind> = Extract<Step, { kind: Kind }>;
