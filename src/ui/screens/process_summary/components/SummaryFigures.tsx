import type { ReactNode } from 'react';

import type { ProcessSummary } from '@/lib/discipline/summary';
import { NO_FIGURE, quantityText, shareText, signedUsdText } from '@/lib/money/display';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';

const count = (value: number): string => quantityText(String(value));
const share = (percent: number | null): string =>
  percent === null ? NO_FIGURE : shareText(percent).replace(/\.00%$/, '%');

const FIGURES: [string, (summary: ProcessSummary) => string][] = [
  ['Trades', ({ tradeCount }) => count(tradeCount)],
  ['Win rate on sells', ({ winPercent }) => share(winPercent)],
  ['Realized P&L', ({ realizedCents }) => signedUsdText(realizedCents)],
  ['Buys with a thesis', ({ thesisPercent }) => share(thesisPercent)],
  ['Cooldown triggers', ({ pauseCount }) => count(pauseCount)],
  ['Cap hits', ({ capHitCount }) => count(capHitCount)],
  [
    'Largest loss',
    ({ largestLossCents }) =>
      largestLossCents === null ? NO_FIGURE : signedUsdText(largestLossCents),
  ],
];

/** A null summary is the locked preview. */
export function SummaryFigures({ summary }: { summary: ProcessSummary | null }): ReactNode {
  return (
    <FactCard title="Last 7 days">
      {FIGURES.map(([label, textOf], index) => (
        <FactRow
          key={label}
          testID={`summary-figure-${index}`}
          label={label}
          value={summary ? textOf(summary) : 'Locked'}
          tone={summary ? 'text' : 'muted'}
        />
      ))}
    </FactCard>
  );
}
