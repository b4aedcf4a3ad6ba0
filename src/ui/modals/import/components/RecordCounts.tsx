import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countText, usdText } from '@/lib/money/display';
import type { Root } from '@/lib/storage/format';
import { styles } from '@/ui/modals/import/styles/RecordCounts.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';

type Counted = Pick<Root, 'book' | 'roundCount'>;

const linesOf = ({ book, roundCount }: Counted): string[] => [
  `${usdText(book.portfolio.cash)} cash`,
  countText(Object.keys(book.positions).length, 'position'),
  countText(book.counts.trades, 'trade'),
  countText(book.counts.notes, 'note'),
  countText(Object.keys(book.watchlist).length, 'watchlist item'),
  countText(roundCount, 'replay round'),
];

/** The record on this device beside the one in the file. */
export function RecordCounts({ here, file }: { here: Counted | null; file: Counted }): ReactNode {
  const columns = [
    { title: 'Here now', testID: 'import-here', lines: here ? linesOf(here) : ['Not readable'] },
    { title: 'In the file', testID: 'import-file', lines: linesOf(file) },
  ];
  return (
    <View style={styles.columns}>
      {columns.map(({ title, testID, lines }) => (
        <View key={title} testID={testID} style={[layout.fill, layout.tight]}>
          <SectionHeading text={title} />
          {lines.map((line) => (
            <AppText key={line} variant="value">
              {line}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
