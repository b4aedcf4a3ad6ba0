import type { TradeFigures } from '@/hooks/useSummary';
import type { TripHabits } from '@/lib/discipline/summary';
import { NO_FIGURE, quantityText, shareText, signedUsdText } from '@/lib/money/display';
import { durationText } from '@/lib/text/time';
import type { Figure } from '@/ui/screens/process_summary/components/WeekTable';

const count = (value: number): string => quantityText(String(value));
const share = (percent: number | null): string =>
  percent === null ? NO_FIGURE : shareText(percent).replace(/\.00%$/, '%');
const result = (amountCents: number | bigint | null): string =>
  amountCents === null ? NO_FIGURE : signedUsdText(amountCents);
const length = (lengthMs: number | null): string =>
  lengthMs === null ? NO_FIGURE : durationText(lengthMs);

export const TRADE_FIGURES: Figure<TradeFigures>[] = [
  ['Trades', ({ tradeCount }) => count(tradeCount)],
  ['Win rate on sells', ({ winPercent }) => share(winPercent)],
  ['Realized P&L', ({ realizedCents }) => result(realizedCents)],
  ['Buys with a thesis', ({ thesisPercent }) => share(thesisPercent)],
  ['Cooldown triggers', ({ pauseCount }) => count(pauseCount)],
  ['Cap hits', ({ capHitCount }) => count(capHitCount)],
  ['Largest loss', ({ largestLossCents }) => result(largestLossCents)],
  ['Average win', ({ averageWinCents }) => result(averageWinCents)],
  ['Average loss', ({ averageLossCents }) => result(averageLossCents)],
];

export const TRIP_FIGURES: Figure<TripHabits>[] = [
  ['Winners held for', ({ winnersHeldMs }) => length(winnersHeldMs)],
  ['Losers held for', ({ losersHeldMs }) => length(losersHeldMs)],
  ['With a stop', ({ stopPercent }) => share(stopPercent)],
];
