import { priceText, rowQuantityText, signedUsdText, usdText } from '@/lib/money/display';
import { shortSymbolText } from '@/lib/text/symbol';
import { exitFillText } from '@/lib/trading/exitWords';
import type { Trade } from '@/types/records';

export function fillWords(trade: Trade): { title: string; detail: string } {
  const tokens = `${rowQuantityText(trade.qty)} ${shortSymbolText(trade)}`;
  const at = `at ${priceText(trade.effectivePriceUsd)}`;
  if (trade.realizedPnlCents === null) {
    return {
      title: `Bought ${tokens}`,
      detail: `${usdText(trade.grossCents)} ${at}, fee ${usdText(trade.feeCents)}`,
    };
  }
  const realized = `realized ${signedUsdText(trade.realizedPnlCents)}`;
  if (trade.trigger === 'manual') {
    return { title: `Sold ${tokens}`, detail: `${usdText(trade.netCents)} ${at}, ${realized}` };
  }
  return {
    title: `Your ${trade.trigger} sold ${tokens}`,
    detail: `${exitFillText(trade)}, ${realized}`,
  };
}
