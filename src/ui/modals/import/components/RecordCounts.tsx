import type { ReactNode } from 'react';
import { View } from 'react-native';

import { exactQuantityText, NO_FIGURE, usdText } from '@/lib/money/display';
import type { Root } from '@/lib/storage/format';
import { styles } from '@/ui/modals/import/styles/RecordCounts.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';

type Counted = Pick<Root, 'book' | 'roundCount'>;

const figure = (count: number): string => exactQuantityText(String(count));

const ROWS: Record<string, (record: Counted) => string> = {
  Cash: ({ book }) => usdText(book.portfolio.cash),
  Positions: ({ book }) => figure(Object.keys(book.positions).length),
  Trades: ({ book }) => figure(book.counts.trades),
  Notes: ({ book }) => figure(book.counts.notes),
  Watchlist: ({ book }) => figure(Object.keys(book.watchlist).length),
  Replays: ({ roundCount }) => figure(roundCount),
};

/** The record on this device beside the one in the file. */
export function RecordCounts({ here, file }: { here: Counted | null; file: Counted }): ReactNode {
  return (
    <View testID="import-counts" style={layout.tight}>
      <View aria-hidden style={layout.row}>
        <View style={styles.label} />
        {['Here now', 'In the file'].map((heading) => (
          <AppText key={heading} variant="caption" tone="muted" style={styles.figure}>
            {heading}
          </AppText>
        ))}
      </View>
      {Object.entries(ROWS).map(([label, textOf]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${here ? textOf(here) : 'unknown'} here now, ${textOf(file)} in the file`}
          style={layout.row}
        >
          <AppText tone="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="value" style={styles.figure}>
            {here ? textOf(here) : NO_FIGURE}
          </AppText>
          <AppText variant="value" tone="mint" style={styles.figure}>
            {textOf(file)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
