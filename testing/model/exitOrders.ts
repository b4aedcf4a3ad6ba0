import type { Outcome } from '@/types/outcome';
import type { ExitLevels } from '@/types/records';

import { buyOrder } from '../orders';
import type { Account, Plan } from './account';
import { halfEven, priceText, quantityText } from './arithmetic';
import type { ExitStepOf, TypedPlan } from './exitSteps';
import type { KnownQuote } from './marketView';
import type { App } from './runningApp';
import { POOLS } from './steps';

interface Order {
  /** The reason for refusing it, if any. */
  expected: string | null;
  send(app: App): Promise<Outcome<unknown, { reason: string }>>;
}

export type Command = ExitStepOf<'buy' | 'sell' | 'set' | 'remove'>;

function planAt(price: bigint, { stop, target, percent }: TypedPlan): Plan {
  const level = (share: number | null) => (share === null ? null : (price * BigInt(share)) / 100n);
  return { stop: level(stop), target: level(target), percent };
}

const levelsOf = ({ stop, target, percent }: Plan): ExitLevels => ({
  stopPriceUsd: stop === null ? null : priceText(stop),
  targetPriceUsd: target === null ? null : priceText(target),
  targetPercent: percent,
});

const levelRefusal = (plan: TypedPlan | null) =>
  plan?.stop === 100 || plan?.target === 100 ? 'levels' : null;

/** Books a command with the auditor, and gives the same command for an app. */
export function booked(account: Account, step: Command, quote: KnownQuote): Order {
  const { pool } = step;
  const { listing } = POOLS[pool];
  const held = account.positionIn(pool);
  switch (step.kind) {
    case 'buy': {
      const buy = { pool, spend: BigInt(step.spend), preview: quote.price, hasNotes: true };
      const plan = step.plan && planAt(quote.price, step.plan);
      const exits = plan ? levelsOf(plan) : undefined;
      const order = { ...buyOrder(step.spend, priceText(quote.price), listing), exits };
      const expected = account.buyRefusal(buy, quote) ?? levelRefusal(step.plan);
      if (!expected) account.buy(buy, quote);
      if (!expected && plan) account.positionIn(pool)!.plan = plan;
      return { expected, send: (app) => app.trades.buy(order) };
    }
    case 'sell': {
      const qty = halfEven((held?.qty ?? 100n) * BigInt(step.percent), 100n);
      const expected = account.sellRefusal(pool, qty, quote);
      if (!expected) account.sell(pool, qty, quote);
      const order = { pool: listing, qty: quantityText(qty) };
      return { expected, send: (app) => app.openTicket().sell(order) };
    }
    case 'set': {
      const plan = planAt(quote.price, step.plan);
      const expected = held ? levelRefusal(step.plan) : 'no-position';
      if (held && !expected) held.plan = plan;
      return { expected, send: (app) => app.exits.set(listing, levelsOf(plan)) };
    }
    case 'remove':
      if (held?.plan) held.plan = step.which && { ...held.plan, [step.which]: null };
      return { expected: null, send: (app) => app.exits.remove(listing, step.which) };
  }
}
