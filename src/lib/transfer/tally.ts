import { STARTING_CASH_CENTS } from '@/constants/limits';
import { poolKey, tokenKey } from '@/lib/market/identity';
import { cents } from '@/lib/money/cents';
import { compare, isPositive, usablePrice } from '@/lib/money/decimal';
import {
  buyFill,
  sellFill,
  sizeAfterBuy,
  sizeAfterSell,
  type Fill,
  type PositionSize,
  type SellFill,
} from '@/lib/trading/pricing';
import { demand } from '@/lib/transfer/fileProblem';
import type { Trade } from '@/types/records';

/** What a run of trades comes to, by the ledger's own arithmetic. */
export interface Tally {
  cash: number;
  realizedPnl: number;
  /** By token key. */
  held: Map<string, PositionSize & { pool: string }>;
}

export const newTally = (): Tally => ({
  cash: STARTING_CASH_CENTS,
  realizedPnl: 0,
  held: new Map(),
});

export const isSameFigure = (a: string | number | null, b: string | number | null): boolean =>
  a === b || (typeof a === 'string' && typeof b === 'string' && compare(a, b) === 0);

function demandFill<Made extends Fill>(trade: Trade, fill: Made | null, name: () => string): Made {
  demand(fill, () => `${name()} is too large to count.`);
  for (const field of Object.keys(fill) as (keyof Fill)[]) {
    demand(
      isSameFigure(trade[field], fill[field]),
      () => `${name()}: ${field} is ${trade[field]}, but the trading rules give ${fill[field]}.`
    );
  }
  return fill;
}

function demandTradable({ qty, quotePriceUsd }: Trade, name: () => string): void {
  demand(usablePrice(quotePriceUsd) !== null, () => `${name()}: quotePriceUsd is out of range.`);
  demand(isPositive(qty), () => `${name()}: qty is zero.`);
}

const checkedBuy = (trade: Trade, name: () => string): Fill =>
  demandFill(trade, buyFill(trade.grossCents, trade.quotePriceUsd), name);

const checkedSell = (trade: Trade, size: PositionSize, name: () => string): SellFill =>
  demandFill(trade, sellFill(size, trade.qty, trade.quotePriceUsd), name);

export function addTrade(tally: Tally, trade: Trade, name: () => string): void {
  const [token, pool] = [tokenKey(trade), poolKey(trade)];
  const held = tally.held.get(token);
  demandTradable(trade, name);
  demand(!held || held.pool === pool, () => `${name()} is in another pool than its position.`);

  if (trade.side === 'buy') {
    const fill = checkedBuy(trade, name);
    demand(fill.grossCents <= tally.cash, () => `${name()} spends more cash than there was.`);
    tally.cash -= fill.grossCents;
    tally.held.set(token, { ...sizeAfterBuy(held, fill), pool });
    return;
  }
  demand(held && compare(trade.qty, held.qty) <= 0, () => `${name()} sells more than was held.`);
  const fill = checkedSell(trade, held, name);
  tally.cash += fill.netCents;
  tally.realizedPnl += fill.realizedPnlCents;
  demand(
    Number.isSafeInteger(STARTING_CASH_CENTS + tally.realizedPnl),
    () => `${name()} is too large to count.`
  );
  const left = sizeAfterSell(held, fill);
  if (isPositive(left.qty)) tally.held.set(token, { ...left, pool });
  else tally.held.delete(token);
}

/** Where earlier trades are lost, a trade can only be held against its own figures. */
export function checkAlone(trade: Trade, name: () => string): void {
  demandTradable(trade, name);
  if (trade.side === 'buy') return void checkedBuy(trade, name);
  const basis = trade.netCents - (trade.realizedPnlCents ?? 0);
  demand(
    basis >= 0 && Number.isSafeInteger(basis),
    () => `${name()}: realizedPnlCents does not fit its proceeds.`
  );
  checkedSell(trade, { qty: trade.qty, costBasis: cents(basis) }, name);
}
