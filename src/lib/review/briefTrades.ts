import { poolRefOf, tokenKey } from '@/lib/market/identity';
import { isPositive, minus, plus } from '@/lib/money/decimal';
import { slippageCentsOf } from '@/lib/review/costs';
import { cashChangeOf } from '@/lib/trading/ledger';
import type { Trade } from '@/types/records';
import type { BriefTrade } from '@/types/review';

export const NONE_HELD = '0';

function heldAfter(heldQty: string, { side, qty }: Trade): string {
  if (side === 'buy') return plus(heldQty, qty);
  const left = minus(heldQty, qty);
  // Below zero only where a buy was on a damaged page.
  return isPositive(left) ? left : NONE_HELD;
}

/** `previous` is the trade before this one in the same token. */
export function briefOf(trade: Trade, previous: BriefTrade | undefined): BriefTrade {
  const isOpening = !previous || previous.heldQty === NONE_HELD;
  const madeAtMs = Date.parse(trade.createdAt);
  return {
    id: trade.id,
    pool: isOpening ? poolRefOf(trade) : previous.pool,
    atMs: isOpening ? madeAtMs : Math.max(madeAtMs, previous.atMs),
    cashCents: cashChangeOf(trade),
    realizedCents: trade.realizedPnlCents,
    feeCents: trade.feeCents,
    slippageCents: slippageCentsOf(trade),
    heldQty: heldAfter(previous?.heldQty ?? NONE_HELD, trade),
    hasStop: trade.stopPriceUsd !== undefined || trade.trigger === 'stop',
    trigger: trade.trigger,
  };
}

/** For trades that start from nothing held, oldest first. */
export function briefsOf(trades: readonly Trade[]): BriefTrade[] {
  const latest = new Map<string, BriefTrade>();
  return trades.map((trade) => {
    const brief = briefOf(trade, latest.get(tokenKey(trade)));
    latest.set(tokenKey(trade), brief);
    return brief;
  });
}
